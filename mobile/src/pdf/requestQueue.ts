import { PdfError, throwIfCancelled } from '../domain/pdfError';
import type { PdfRequestOptions, RequestPriority } from './pdfClient';

export type RequestQueue = <Result>(
  runRequest: () => Promise<Result>,
  options: Pick<PdfRequestOptions, 'priority' | 'signal'>,
) => Promise<Result>;

/**
 * Runs one request at a time, by priority and then in order of arrival, so that a crash has a single cause. An aborted
 * request rejects at once. If it has already started, the next request still waits for it to end.
 */
export function createRequestQueue(): RequestQueue {
  const pendingTasks: Record<RequestPriority, (() => Promise<void>)[]> = { visible: [], normal: [], background: [] };
  let isRunning = false;

  async function runPendingTasks(): Promise<void> {
    if (isRunning) return;
    const task = pendingTasks.visible.shift() ?? pendingTasks.normal.shift() ?? pendingTasks.background.shift();
    if (!task) return;
    isRunning = true;
    await task();
    isRunning = false;
    void runPendingTasks();
  }

  return (runRequest, { priority = 'normal', signal }) =>
    new Promise((resolve, reject) => {
      throwIfCancelled(signal);
      const rejectAsCancelled = (): void => reject(new PdfError('cancelled', 'signal was aborted'));
      signal?.addEventListener('abort', rejectAsCancelled);
      pendingTasks[priority].push(async () => {
        if (!signal?.aborted) await runRequest().then(resolve, reject);
        signal?.removeEventListener('abort', rejectAsCancelled);
      });
      void runPendingTasks();
    });
}
