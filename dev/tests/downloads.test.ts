import { findDocument } from '@galpi/mobile/src/db/repositories/documentRepository';
import { findFolder } from '@galpi/mobile/src/db/repositories/folderRepository';
import { listPaperCopies } from '@galpi/mobile/src/db/repositories/paperCopyRepository';
import { listPendingDownloads } from '@galpi/mobile/src/db/repositories/pendingDownloadRepository';
import { PAST_PAPERS_FOLDER_ID } from '@galpi/mobile/src/domain/entities/folder';
import type { DownloadRequest } from '@galpi/mobile/src/domain/papers/paperFile';
import { moveToTrash } from '@galpi/mobile/src/services/library/trash';
import { refreshCatalogue } from '@galpi/mobile/src/services/papers/catalogue';
import { PaperUnavailableError } from '@galpi/mobile/src/services/papers/downloadErrors';
import { DOWNLOADS_DIRECTORY, SEGMENT_SIZE_BYTES } from '@galpi/mobile/src/services/papers/partialFile';
import type { Services } from '@galpi/mobile/src/services/services';
import { createDownloadStore, type DownloadStore } from '@galpi/mobile/src/stores/downloadStore';
import { hashBytesSync } from '@galpi/mobile/test/memoryStorage';
import { createFakeBackend, type FakeBackend } from '../fakeBackend/createFakeBackend';
import { publishPaper, unpublishPaper } from '../fakeBackend/paperRoutes';
import { createTestDevice, signInDevice } from './support/testDevice';
import { buildPaperFile, buildPaperSource } from './support/testPapers';

const REQUEST: DownloadRequest = {
  paperId: 'korean',
  fileKind: 'questions',
  title: 'Korean',
  folderName: 'Past papers',
};
const TWO_SEGMENT_FILE = buildPaperFile({ sizeBytes: SEGMENT_SIZE_BYTES + 1000 });
const FIRST_RANGE = `bytes=0-${SEGMENT_SIZE_BYTES - 1}`;
const SECOND_RANGE = `bytes=${SEGMENT_SIZE_BYTES}-${TWO_SEGMENT_FILE.length - 1}`;

let backend: FakeBackend;
let device: Services;
let store: DownloadStore;
let requestedRanges: string[];
let failures: unknown[];
/** Answers the requests for the second segment. It forwards them to the backend unless a test says otherwise. */
let fetchSecondSegment: jest.Mock<Promise<Response>, [Request]>;

beforeEach(async () => {
  backend = createFakeBackend();
  requestedRanges = [];
  failures = [];
  fetchSecondSegment = jest.fn(backend.fetch);
  device = await createTestDevice(
    (request) => {
      const range = request.headers.get('Range');
      if (range) requestedRanges.push(range);
      return range === SECOND_RANGE ? fetchSecondSegment(request) : backend.fetch(request);
    },
    { reportError: jest.fn() },
  );
  device.events.on('downloadFailed', ({ error }) => failures.push(error));
  store = createDownloadStore(device);
  publishPaper(backend.state, {
    ...buildPaperSource('korean', TWO_SEGMENT_FILE),
    explanationFile: buildPaperFile({ pageCount: 5 }),
  });
  await signInDevice(device, backend);
  await refreshCatalogue(device);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

/** Runs a download to its end, skipping the delays between retries. */
async function runDownload(request = REQUEST) {
  const result = store.getState().startDownload(request);
  await jest.runAllTimersAsync();
  const documentId = await result;
  return documentId === null ? null : findDocument(device.database, documentId);
}

function getStoredPath(file: Uint8Array) {
  return `files/${hashBytesSync(file)}.pdf`;
}

function replaceBody(transformBody: (body: Uint8Array<ArrayBuffer>) => Uint8Array<ArrayBuffer>) {
  return async (request: Request) => {
    const response = await backend.fetch(request);
    return new Response(transformBody(new Uint8Array(await response.arrayBuffer())), response);
  };
}

async function expectNothingStored() {
  expect((await listPaperCopies(device.database)).size).toBe(0);
  expect(await listPendingDownloads(device.database)).toEqual([]);
  expect(await device.fileStorage.listFiles(DOWNLOADS_DIRECTORY)).toEqual([]);
  expect(store.getState().progressByFileId.size).toBe(0);
}

describe('a download', () => {
  test('saves the paper in the Past papers folder', async () => {
    expect(await runDownload()).toMatchObject({
      title: 'Korean',
      kind: 'pastPaper',
      sourcePaperId: 'korean',
      folderId: PAST_PAPERS_FOLDER_ID,
      filePath: getStoredPath(TWO_SEGMENT_FILE),
    });
    expect(await findFolder(device.database, PAST_PAPERS_FOLDER_ID)).toMatchObject({ name: 'Past papers' });
  });

  test('saves the explanations as a document of their own', async () => {
    await runDownload();

    expect(await runDownload({ ...REQUEST, fileKind: 'explanations' })).toMatchObject({ kind: 'pdf', pageCount: 5 });
  });

  test('runs once when it is started twice', async () => {
    await Promise.all([store.getState().startDownload(REQUEST), runDownload()]);

    expect(requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE]);
  });

  test('returns the existing copy, also offline', async () => {
    const document = await runDownload();
    backend.setFault('offline');

    expect(await runDownload()).toMatchObject({ id: document?.id });
  });

  test('restores a copy that is in Trash', async () => {
    const document = await runDownload();
    await moveToTrash(device, { folderIds: [PAST_PAPERS_FOLDER_ID], documentIds: [] });

    expect(await runDownload()).toMatchObject({ id: document?.id, deletedAt: null });
  });

  test('restores the Past papers folder from Trash', async () => {
    await runDownload({ ...REQUEST, fileKind: 'explanations' });
    await moveToTrash(device, { folderIds: [PAST_PAPERS_FOLDER_ID], documentIds: [] });

    await runDownload();

    expect(await findFolder(device.database, PAST_PAPERS_FOLDER_ID)).toMatchObject({ deletedAt: null });
  });

  test('leaves nothing behind when it is cancelled', async () => {
    fetchSecondSegment.mockReturnValue(new Promise(() => {}));
    void store.getState().startDownload(REQUEST);
    await jest.advanceTimersByTimeAsync(1000);
    expect(requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE]);

    await store.getState().cancelDownload('korean');

    await expectNothingStored();
    expect(failures).toEqual([]);
  });
});

describe('an interrupted download', () => {
  test('continues from the segment that failed', async () => {
    fetchSecondSegment.mockRejectedValueOnce(new TypeError('connection reset'));

    await runDownload();

    expect(requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE, SECOND_RANGE]);
  });

  test('gives up after 3 retries and stays paused', async () => {
    fetchSecondSegment.mockRejectedValue(new TypeError('connection reset'));

    await runDownload();

    expect(fetchSecondSegment).toHaveBeenCalledTimes(4);
    expect(failures).toMatchObject([{ code: 'unreachable' }]);
    expect(store.getState().progressByFileId.get('korean')).toEqual({
      receivedBytes: SEGMENT_SIZE_BYTES,
      isPaused: true,
    });
  });

  test('resumes after a restart', async () => {
    fetchSecondSegment.mockRejectedValue(new TypeError('connection reset'));
    await runDownload();
    fetchSecondSegment.mockImplementation(backend.fetch);
    requestedRanges = [];

    await createDownloadStore(device).getState().resumeDownloads();
    await jest.runAllTimersAsync();

    expect(requestedRanges).toEqual([SECOND_RANGE]);
    expect((await listPaperCopies(device.database)).has('korean')).toBe(true);
  });

  test('waits for the next sign-in after a 401', async () => {
    backend.setFault('401');

    await runDownload();

    expect(requestedRanges).toEqual([FIRST_RANGE]);
    expect(await listPendingDownloads(device.database)).toEqual([REQUEST]);
  });

  test('frees its partial file when the disk is full', async () => {
    jest.spyOn(device.fileStorage, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await runDownload();

    expect(failures).toEqual([new Error('ENOSPC')]);
    await expectNothingStored();
  });
});

describe.each([
  ['a short body', replaceBody((body) => body.slice(0, 10))],
  ['an empty body', replaceBody(() => new Uint8Array())],
  ['a corrupted body', replaceBody((body) => body.fill(0x20))],
  ['an empty 200 response', async () => new Response(null, { status: 200 })],
])('%s', (_description, sendFaultyResponse) => {
  test('yields the correct file when it occurs once', async () => {
    fetchSecondSegment.mockImplementationOnce(sendFaultyResponse);

    expect((await runDownload())?.filePath).toBe(getStoredPath(TWO_SEGMENT_FILE));
  });

  test('yields an error and no document when it persists', async () => {
    fetchSecondSegment.mockImplementation(sendFaultyResponse);

    await runDownload();

    expect(failures).toHaveLength(1);
    expect((await listPaperCopies(device.database)).size).toBe(0);
  });
});

test('accepts the whole file in answer to a range request', async () => {
  fetchSecondSegment.mockResolvedValueOnce(new Response(TWO_SEGMENT_FILE));

  expect((await runDownload())?.filePath).toBe(getStoredPath(TWO_SEGMENT_FILE));
  expect(requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE]);
});

test.each([
  ['the same size', TWO_SEGMENT_FILE.length],
  ['a smaller size', 500],
  ['a larger size', TWO_SEGMENT_FILE.length + 500],
])('downloads the new file when one of %s replaces it mid-download', async (_description, sizeBytes) => {
  const newFile = buildPaperFile({ pageCount: 3, sizeBytes, padding: 'xyz' });
  fetchSecondSegment.mockImplementationOnce((request) => {
    publishPaper(backend.state, buildPaperSource('korean', newFile));
    return backend.fetch(request);
  });

  expect((await runDownload())?.filePath).toBe(getStoredPath(newFile));
});

test('reports a paper that was unpublished after the catalogue was cached', async () => {
  unpublishPaper(backend.state, 'korean');

  await runDownload();

  expect(failures).toEqual([expect.any(PaperUnavailableError)]);
  await expectNothingStored();
});
