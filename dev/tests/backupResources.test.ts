import { CHUNK_SIZE_BYTES } from '@galpi/mobile/src/domain/backup/backupRecord';
import { RESERVED_STORAGE_BYTES, RESTORE_DIRECTORY } from '@galpi/mobile/src/services/backup/downloadEntries';
import {
  countStrokesByTitle,
  countSyncRequests,
  createLargeDocument,
  drawStroke,
  interceptAfter,
  interceptRoute,
  setUpSharedNote,
  syncInOrder,
} from './support/backupDevice';

describe('a document over the quota', () => {
  /** Two of the document's three chunks would fit. */
  async function exceedQuota() {
    const setup = await setUpSharedNote();
    setup.backend.state.backupQuotaBytes = 2.25 * CHUNK_SIZE_BYTES;
    await createLargeDocument(setup.tablet);
    return setup;
  }

  test('is reported', async () => {
    const { tablet } = await exceedQuota();
    expect((await tablet.syncNow()).failure).toBe('quotaExceeded');
  });

  test('uploads none of its chunks', async () => {
    const { tablet } = await exceedQuota();
    expect(await countSyncRequests(tablet, 'PUT /backup/chunks')).toBe(0);
  });

  test('does not block other documents', async () => {
    const { tablet, phone, pages } = await exceedQuota();
    await drawStroke(tablet, pages[0]);
    await syncInOrder(tablet, phone);
    expect(await countStrokesByTitle(phone)).toEqual({ Note: 1 });
  });

  test('does not keep the downloads of other documents on disk', async () => {
    const { tablet, phone, pages } = await exceedQuota();
    await drawStroke(phone, pages[0]);
    await syncInOrder(phone, tablet);
    expect(await tablet.fileStorage.listFiles(RESTORE_DIRECTORY)).toEqual([]);
  });
});

describe('a document that does not fit on the device', () => {
  async function setUpDevice(freeBytes) {
    const { tablet, phone } = await setUpSharedNote();
    await createLargeDocument(tablet);
    await tablet.syncNow();
    jest.spyOn(phone.fileStorage, 'getFreeBytes').mockResolvedValue(freeBytes);
    return phone;
  }

  test('is reported', async () => {
    const phone = await setUpDevice(RESERVED_STORAGE_BYTES + 2 * CHUNK_SIZE_BYTES);
    expect((await phone.syncNow()).failure).toBe('storageFull');
  });

  test('downloads nothing when it is retried', async () => {
    const phone = await setUpDevice(RESERVED_STORAGE_BYTES + 2 * CHUNK_SIZE_BYTES);
    await phone.syncNow();
    expect(await countSyncRequests(phone, 'GET /backup/chunks')).toBe(0);
  });

  test('frees its partial file when the disk fills up meanwhile', async () => {
    const phone = await setUpDevice(Infinity);
    const fillDisk = (_request, forwardRequest) => {
      jest.spyOn(phone.fileStorage, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));
      return forwardRequest();
    };
    await phone.syncNow(interceptRoute('GET /backup/chunks', interceptAfter(2, fillDisk)));
    expect(await phone.fileStorage.listFiles(RESTORE_DIRECTORY)).not.toContainEqual(expect.stringMatching(/\.part$/));
  });
});
