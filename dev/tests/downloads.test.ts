import { findFolder } from '@galpi/mobile/src/db/repositories/folderRepository';
import { listPaperCopies } from '@galpi/mobile/src/db/repositories/paperCopyRepository';
import { listPendingDownloads } from '@galpi/mobile/src/db/repositories/pendingDownloadRepository';
import { PAST_PAPERS_FOLDER_ID } from '@galpi/mobile/src/domain/entities/folder';
import { moveToTrash } from '@galpi/mobile/src/services/library/trash';
import { SEGMENT_SIZE_BYTES } from '@galpi/mobile/src/services/papers/partialFile';
import { createDownloadStore } from '@galpi/mobile/src/stores/downloadStore';
import {
  FIRST_RANGE,
  getStoredPath,
  REQUEST,
  SECOND_RANGE,
  setUpDownload,
  TWO_SEGMENT_FILE,
} from './support/downloadDevice';

afterEach(() => jest.useRealTimers());

describe('a download', () => {
  test('saves the paper in the Past papers folder', async () => {
    const { device, runDownload } = await setUpDownload();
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
    const { runDownload } = await setUpDownload();
    await runDownload();

    expect(await runDownload({ ...REQUEST, fileKind: 'explanations' })).toMatchObject({ kind: 'pdf', pageCount: 5 });
  });

  test('runs once when it is started twice', async () => {
    const { store, requestedRanges, runDownload } = await setUpDownload();
    await Promise.all([store.getState().startDownload(REQUEST), runDownload()]);

    expect(requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE]);
  });

  test('returns the existing copy, also offline', async () => {
    const { backend, runDownload } = await setUpDownload();
    const document = await runDownload();
    backend.setFault('offline');

    expect(await runDownload()).toMatchObject({ id: document?.id });
  });

  test('restores a copy that is in Trash', async () => {
    const { device, runDownload } = await setUpDownload();
    const document = await runDownload();
    await moveToTrash(device, { folderIds: [PAST_PAPERS_FOLDER_ID], documentIds: [] });

    expect(await runDownload()).toMatchObject({ id: document?.id, deletedAt: null });
  });

  test('restores the Past papers folder from Trash', async () => {
    const { device, runDownload } = await setUpDownload();
    await runDownload({ ...REQUEST, fileKind: 'explanations' });
    await moveToTrash(device, { folderIds: [PAST_PAPERS_FOLDER_ID], documentIds: [] });

    await runDownload();

    expect(await findFolder(device.database, PAST_PAPERS_FOLDER_ID)).toMatchObject({ deletedAt: null });
  });

  test('leaves nothing behind when it is cancelled', async () => {
    const { store, requestedRanges, failures, fetchSecondSegment, expectNothingStored } = await setUpDownload();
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
    const { requestedRanges, fetchSecondSegment, runDownload } = await setUpDownload();
    fetchSecondSegment.mockRejectedValueOnce(new TypeError('connection reset'));

    await runDownload();

    expect(requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE, SECOND_RANGE]);
  });

  test('gives up after 3 retries and stays paused', async () => {
    const { store, failures, fetchSecondSegment, runDownload } = await setUpDownload();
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
    const { backend, device, requestedRanges, fetchSecondSegment, runDownload } = await setUpDownload();
    fetchSecondSegment.mockRejectedValue(new TypeError('connection reset'));
    await runDownload();
    fetchSecondSegment.mockImplementation(backend.fetch);
    requestedRanges.length = 0;

    await createDownloadStore(device).getState().resumeDownloads();
    await jest.runAllTimersAsync();

    expect(requestedRanges).toEqual([SECOND_RANGE]);
    expect((await listPaperCopies(device.database)).has('korean')).toBe(true);
  });

  test('waits for the next sign-in after a 401', async () => {
    const { backend, device, requestedRanges, runDownload } = await setUpDownload();
    backend.setFault('401');

    await runDownload();

    expect(requestedRanges).toEqual([FIRST_RANGE]);
    expect(await listPendingDownloads(device.database)).toEqual([REQUEST]);
  });

  test('frees its partial file when the disk is full', async () => {
    const { device, failures, runDownload, expectNothingStored } = await setUpDownload();
    jest.spyOn(device.fileStorage, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await runDownload();

    expect(failures).toEqual([new Error('ENOSPC')]);
    await expectNothingStored();
  });
});
