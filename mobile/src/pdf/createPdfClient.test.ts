import { createBirpc } from 'birpc';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../test/memoryStorage';
import { encodeBase64 } from '../domain/base64';
import { PAPER_DIMENSIONS } from '../domain/entities/page';
import { PdfError } from '../domain/pdfError';
import type { PdfWorkerHost } from '../platform/pdfWorkerHost';
import { createPdfClient } from './createPdfClient';
import { savePassword } from './pdfPasswords';
import type { AppFunctions, WorkerFunctions } from './protocol';
import { CANCELLATION_TIMEOUT_MS, WORKER_TIMEOUT_MS } from './workerConnection';

const FILE_PATH = 'files/book.pdf';
const EMPTY_TEXT = { width: 1, height: 1, runs: [] };

const getPage = (sourcePageIndex: number) => ({ filePath: FILE_PATH, sourcePageIndex });
const createPendingPromise = () => new Promise<never>(() => {});

interface WorkerContext {
  app: AppFunctions;
  crashWorker(): Promise<never>;
}

/** Creates a client whose worker runs the functions that `createFunctions` returns. */
async function createClient(createFunctions: (context: WorkerContext) => Partial<WorkerFunctions>) {
  const terminate = jest.fn();
  const pdfWorkerHost: PdfWorkerHost = {
    HostView: () => null,
    startWorker({ onMessage, onCrash }) {
      let postMessage!: (message: string) => void;
      const functions = {};
      const app = createBirpc<AppFunctions>(functions, {
        post: onMessage,
        on: (listener) => void (postMessage = listener),
        serialize: JSON.stringify,
        deserialize: JSON.parse,
        timeout: -1,
      });

      function crashWorker() {
        onCrash('process terminated');
        return createPendingPromise();
      }

      Object.assign(functions, createFunctions({ app, crashWorker }));
      void app.reportReady();
      return { postMessage, terminate };
    },
  };
  const fileStorage = createMemoryFileStorage(new Map([[FILE_PATH, Uint8Array.of(1, 2, 3, 4)]]));
  const secureStorage = createMemoryKeyValueStorage();
  return {
    client: createPdfClient({ pdfWorkerHost, fileStorage, secureStorage }),
    fileStorage,
    secureStorage,
    terminate,
  };
}

/** Creates a client whose worker records each `getText` page index, then runs `handlePage`. */
async function createRecordingClient(handlePage: (pageIndex: number, context: WorkerContext) => unknown = () => {}) {
  const requestedIndexes: number[] = [];
  const setup = await createClient((context) => ({
    async getText(_file, pageIndex) {
      requestedIndexes.push(pageIndex);
      await handlePage(pageIndex, context);
      return EMPTY_TEXT;
    },
  }));
  return { ...setup, requestedIndexes };
}

afterEach(() => jest.useRealTimers());

test('runs waiting requests in order of priority', async () => {
  const { client, requestedIndexes } = await createRecordingClient();

  await Promise.all([
    client.getText(getPage(0)),
    client.getText(getPage(1), { priority: 'background' }),
    client.getText(getPage(2)),
    client.getText(getPage(3), { priority: 'visible' }),
  ]);

  expect(requestedIndexes).toEqual([0, 3, 2, 1]);
});

test('never sends a request that is aborted while it waits', async () => {
  const { client, requestedIndexes } = await createRecordingClient();
  const controller = new AbortController();
  void client.getText(getPage(0));
  const abortedRequest = client.getText(getPage(1), { signal: controller.signal });

  controller.abort();

  await expect(abortedRequest).rejects.toMatchObject({ code: 'cancelled' });
  await client.getText(getPage(2));
  expect(requestedIndexes).toEqual([0, 2]);
});

test('restarts the worker when an aborted request keeps running', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const { client, terminate } = await createRecordingClient(() => {
    controller.abort();
    return createPendingPromise();
  });
  await expect(client.getText(getPage(0), { signal: controller.signal })).rejects.toThrow();

  await jest.advanceTimersByTimeAsync(CANCELLATION_TIMEOUT_MS);

  expect(terminate).toHaveBeenCalledTimes(1);
});

test('replays a request after one crash', async () => {
  let attemptCount = 0;
  const { client } = await createRecordingClient((_, { crashWorker }) => ++attemptCount === 1 && crashWorker());

  expect(await client.getText(getPage(0))).toEqual(EMPTY_TEXT);
});

test('tries a page that crashes the worker twice, then skips it and continues with other pages', async () => {
  const { client, requestedIndexes } = await createRecordingClient(
    (index, { crashWorker }) => index === 0 && crashWorker(),
  );

  const results = await Promise.allSettled([0, 0, 1].map((index) => client.getText(getPage(index))));

  expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected', 'fulfilled']);
  expect(requestedIndexes).toEqual([0, 0, 1]);
});

test('fails a request that times out twice', async () => {
  jest.useFakeTimers();
  const { client } = await createRecordingClient(createPendingPromise);
  const failure = client.getText(getPage(0)).catch((error) => error);

  await jest.advanceTimersByTimeAsync(2 * WORKER_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'workerFailed' });
});

test("rejects with the code of the worker's error", async () => {
  const { client } = await createRecordingClient(() => Promise.reject(new PdfError('damaged', 'invalid xref')));

  await expect(client.getText(getPage(0))).rejects.toMatchObject({ code: 'damaged', message: 'invalid xref' });
});

test("sends the file's stored password", async () => {
  const getOutline = jest.fn(async () => []);
  const { client, secureStorage } = await createClient(() => ({ getOutline }));
  await savePassword(secureStorage, FILE_PATH, 'secret');

  await client.getOutline(FILE_PATH);

  expect(getOutline).toHaveBeenCalledWith({ filePath: FILE_PATH, byteCount: 4, password: 'secret' });
});

test('refuses to read a file that no request named', async () => {
  const { client } = await createRecordingClient((_, { app }) => app.readFile('files/other.pdf', 0, 4));

  await expect(client.getText(getPage(0))).rejects.toThrow('is not part of any request');
});

test('reports progress after each batch of page sizes', async () => {
  const { client } = await createClient(() => ({
    getFileInfo: async () => ({ pageCount: 500, isEncrypted: false }),
    getPageSizes: async (_file, startIndex, endIndex) => Array(endIndex - startIndex).fill(PAPER_DIMENSIONS.A4),
  }));
  const onProgress = jest.fn();

  expect(await client.getPageSizes(FILE_PATH, { onProgress })).toHaveLength(500);
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

describe('writePdf', () => {
  function createWritingClient(crashCount: number) {
    let attemptCount = 0;
    return createClient(({ app, crashWorker }) => ({
      async writePdf() {
        await app.writeOutput(0, encodeBase64(Uint8Array.of(7)), 2);
        if (++attemptCount <= crashCount) await crashWorker();
        await app.writeOutput(1, encodeBase64(Uint8Array.of(8)), 2);
        return 2;
      },
    }));
  }

  test('replaces the partial output of a crashed attempt', async () => {
    const { client, fileStorage } = await createWritingClient(1);

    await client.writePdf([getPage(0)], 'temporary/output');

    expect(await fileStorage.readBytes('temporary/output')).toEqual(Uint8Array.of(7, 8));
  });

  test('leaves no file when the disk is full', async () => {
    const { client, fileStorage } = await createWritingClient(0);
    jest.spyOn(fileStorage, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await expect(client.writePdf([getPage(0)], 'temporary/output')).rejects.toThrow('ENOSPC');
    expect(await fileStorage.listFiles('temporary')).toEqual([]);
  });

  test('leaves no file when it is aborted during the last chunk', async () => {
    const { client, fileStorage, terminate } = await createWritingClient(0);
    const termination = new Promise<void>((resolve) => terminate.mockImplementation(resolve));
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction === 1 && controller.abort();

    const request = client.writePdf([getPage(0)], 'temporary/output', { signal: controller.signal, onProgress });

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
    await termination;
    expect(await fileStorage.listFiles('temporary')).toEqual([]);
  });

  test('terminates the worker afterwards', async () => {
    const { client, terminate } = await createWritingClient(0);

    await client.writePdf([getPage(0)], 'temporary/output');

    expect(terminate).toHaveBeenCalledTimes(1);
  });
});
