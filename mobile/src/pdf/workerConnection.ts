import { createBirpc } from 'birpc';
import { encodeBase64 } from '../domain/base64';
import { PdfError, type SerializedPdfError } from '../domain/pdfError';
import type { FileStorage } from '../platform/fileStorage';
import type { PdfWorkerHost } from '../platform/pdfWorkerHost';
import type { AppFunctions, OutputFunctions, WorkerFunctions } from './protocol';

/** A call fails when the worker sends no message for this long. */
export const WORKER_TIMEOUT_MS = 60_000;

/** How long a cancelled call may continue. Most end sooner, which costs less than restarting the worker. */
export const CANCELLATION_TIMEOUT_MS = 3000;

export interface WorkerCall<Result> {
  /** The files that the worker may read. */
  filePaths: readonly string[];
  signal?: AbortSignal;
  output?: OutputFunctions;
  invoke(worker: WorkerFunctions): Promise<Result>;
}

/** One instance of the worker. It takes one call at a time, and closes after a crash, a timeout or a failed read. */
export interface WorkerConnection {
  runCall<Result>(call: WorkerCall<Result>): Promise<Result>;
  isClosed(): boolean;
  closeConnection(): void;
}

export function openWorkerConnection(host: PdfWorkerHost, fileStorage: FileStorage): WorkerConnection {
  const readablePaths = new Set<string>();
  let isClosed = false;
  let activeCall: { reject(error: Error): void; restartTimeout(): void; output?: OutputFunctions } | null = null;
  let receiveMessage: (message: string) => void;
  let markReady: () => void;
  const ready = new Promise<void>((resolve) => (markReady = resolve));

  function closeConnection(): void {
    if (!isClosed) handle.terminate();
    isClosed = true;
  }

  function failConnection(error: Error): void {
    closeConnection();
    activeCall?.reject(error);
  }

  function reportCrash(reason: string): void {
    failConnection(new PdfError('workerFailed', reason));
  }

  const appFunctions: AppFunctions = {
    reportReady: () => markReady(),
    reportCrash,
    async readFile(filePath, offset, length) {
      if (!readablePaths.has(filePath)) throw new Error(`filePath ${filePath} is not part of any request`);
      return encodeBase64(await fileStorage.readBytes(filePath, { offset, length }));
    },
    reportCopyProgress: (copiedPageCount) => activeCall?.output?.reportCopyProgress(copiedPageCount),
    async loadGraphics(pageIndex) {
      const graphics = (await activeCall?.output?.loadGraphics(pageIndex)) ?? null;
      for (const { imagePath } of graphics?.images ?? []) readablePaths.add(imagePath);
      return graphics;
    },
    writeOutput: async (offset, chunk, totalByteCount) =>
      activeCall?.output?.writeOutput(offset, chunk, totalByteCount),
  };

  const worker = createBirpc<WorkerFunctions, AppFunctions>(appFunctions, {
    post: (message) => !isClosed && handle.postMessage(message),
    on: (listener) => void (receiveMessage = listener),
    serialize: JSON.stringify,
    deserialize: JSON.parse,
    timeout: -1,
    onFunctionError: failConnection,
  });

  const handle = host.startWorker({
    onMessage(message) {
      if (isClosed) return;
      activeCall?.restartTimeout();
      receiveMessage(message);
    },
    onCrash: reportCrash,
  });

  async function runCall<Result>({ filePaths, signal, output, invoke }: WorkerCall<Result>): Promise<Result> {
    let responseTimer: ReturnType<typeof setTimeout> | undefined;
    let cancellationTimer: ReturnType<typeof setTimeout> | undefined;

    function restartTimeout(): void {
      clearTimeout(responseTimer);
      responseTimer = setTimeout(() => reportCrash(`no message for ${WORKER_TIMEOUT_MS} ms`), WORKER_TIMEOUT_MS);
    }

    function startCancellationTimeout(): void {
      const error = new PdfError('cancelled', `call was still running ${CANCELLATION_TIMEOUT_MS} ms after its abort`);
      cancellationTimer = setTimeout(() => failConnection(error), CANCELLATION_TIMEOUT_MS);
    }

    for (const filePath of filePaths) readablePaths.add(filePath);
    restartTimeout();
    signal?.addEventListener('abort', startCancellationTimeout);
    try {
      return await new Promise<Result>((resolve, reject) => {
        activeCall = { reject, restartTimeout, output };
        ready
          .then(() => invoke(worker))
          .then(resolve, ({ code, message }: SerializedPdfError) => reject(new PdfError(code, message)));
      });
    } finally {
      activeCall = null;
      clearTimeout(responseTimer);
      clearTimeout(cancellationTimer);
      signal?.removeEventListener('abort', startCancellationTimeout);
    }
  }

  return { runCall, closeConnection, isClosed: () => isClosed };
}
