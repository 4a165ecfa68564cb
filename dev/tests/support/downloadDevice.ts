import { findDocument } from '@galpi/mobile/src/db/repositories/documentRepository';
import { listPaperCopies } from '@galpi/mobile/src/db/repositories/paperCopyRepository';
import { listPendingDownloads } from '@galpi/mobile/src/db/repositories/pendingDownloadRepository';
import type { DownloadRequest } from '@galpi/mobile/src/domain/papers/paperFile';
import { refreshCatalogue } from '@galpi/mobile/src/services/papers/catalogue';
import { DOWNLOADS_DIRECTORY, SEGMENT_SIZE_BYTES } from '@galpi/mobile/src/services/papers/partialFile';
import { createDownloadStore } from '@galpi/mobile/src/stores/downloadStore';
import { hashBytesSync } from '@galpi/mobile/test/memoryStorage';
import { createFakeBackend } from '../../fakeBackend/createFakeBackend';
import { publishPaper } from '../../fakeBackend/paperRoutes';
import { createTestDevice, signInDevice } from './testDevice';
import { buildPaperFile, buildPaperSource } from './testPapers';

export const REQUEST: DownloadRequest = {
  paperId: 'korean',
  fileKind: 'questions',
  title: 'Korean',
  folderName: 'Past papers',
};
export const TWO_SEGMENT_FILE = buildPaperFile({ sizeBytes: SEGMENT_SIZE_BYTES + 1000 });
export const FIRST_RANGE = `bytes=0-${SEGMENT_SIZE_BYTES - 1}`;
export const SECOND_RANGE = `bytes=${SEGMENT_SIZE_BYTES}-${TWO_SEGMENT_FILE.length - 1}`;

export function getStoredPath(file: Uint8Array) {
  return `files/${hashBytesSync(file)}.pdf`;
}

/** Returns a signed-in device whose catalogue offers the paper of `REQUEST`, and switches Jest to fake timers. */
export async function setUpDownload() {
  const backend = createFakeBackend();
  const requestedRanges: string[] = [];
  const failures: unknown[] = [];
  /** Answers the requests for the second segment. It forwards them to the backend unless a test says otherwise. */
  const fetchSecondSegment = jest.fn(backend.fetch);
  const device = await createTestDevice(
    (request) => {
      const range = request.headers.get('Range');
      if (range) requestedRanges.push(range);
      return range === SECOND_RANGE ? fetchSecondSegment(request) : backend.fetch(request);
    },
    { reportError: jest.fn() },
  );
  device.events.on('downloadFailed', ({ error }) => failures.push(error));
  const store = createDownloadStore(device);
  publishPaper(backend.state, {
    ...buildPaperSource('korean', TWO_SEGMENT_FILE),
    explanationFile: buildPaperFile({ pageCount: 5 }),
  });
  await signInDevice(device, backend);
  await refreshCatalogue(device);
  jest.useFakeTimers();

  /** Runs a download to its end, skipping the delays between retries. */
  async function runDownload(request = REQUEST) {
    const result = store.getState().startDownload(request);
    await jest.runAllTimersAsync();
    const documentId = await result;
    return documentId === null ? null : findDocument(device.database, documentId);
  }

  async function expectNothingStored() {
    expect((await listPaperCopies(device.database)).size).toBe(0);
    expect(await listPendingDownloads(device.database)).toEqual([]);
    expect(await device.fileStorage.listFiles(DOWNLOADS_DIRECTORY)).toEqual([]);
    expect(store.getState().progressByFileId.size).toBe(0);
  }

  return { backend, device, store, requestedRanges, failures, fetchSecondSegment, runDownload, expectNothingStored };
}
