import { ApiError } from './apiError';

/** Settles as `startOperation` does, or rejects with `cancelled` as soon as `signal` aborts. */
export function runUntilAborted<Result>(startOperation: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new ApiError('cancelled', 'signal was aborted'));
    if (signal?.aborted) return rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    void startOperation()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

interface RequestControl {
  /** Aborts on a timeout and on cancellation. */
  signal: AbortSignal;
  restartTimeout(): void;
}

/** Runs one network operation, and rejects with `timeout`, `cancelled` or `unreachable` when it does not complete. */
export async function runWithTimeout<Result>(
  startRequest: (control: RequestControl) => Promise<Result>,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  if (callerSignal?.aborted) abortRequest();
  callerSignal?.addEventListener('abort', abortRequest);
  try {
    return await runUntilAborted(() => startRequest({ signal: controller.signal, restartTimeout }), controller.signal);
  } catch (cause) {
    if (callerSignal?.aborted) throw new ApiError('cancelled', 'signal was aborted');
    if (controller.signal.aborted) throw new ApiError('timeout', `no response within ${timeoutMs} ms`);
    throw new ApiError('unreachable', `the request failed: ${String(cause)}`, { cause });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}
