import { randomBytes } from 'node:crypto';
import { listArrivingDocuments } from '@galpi/mobile/src/db/repositories/remoteChangeRepository';
import { deleteUnusedFiles } from '@galpi/mobile/src/services/deleteUnusedFiles';
import { storeBytes } from '@galpi/mobile/src/services/storedFiles';
import { saveVersion } from '../fakeBackend/backupRecords';
import {
  countStrokesByTitle,
  countSyncRequests,
  createBackupDevice,
  createLargeDocument,
  drawDuringRequest,
  drawStroke,
  dropRequest,
  dropResponse,
  getServerBackup,
  interceptAfter,
  interceptRoute,
  setUpSharedNote,
  syncInOrder,
} from './support/backupDevice';

describe('an upload that is cut halfway', () => {
  async function cutUpload() {
    const setup = await setUpSharedNote();
    for (const page of setup.pages) await drawStroke(setup.tablet, page);
    setup.tablet.clock.advanceTime(1000);
    await setup.tablet.syncNow(interceptRoute('PUT', interceptAfter(1, dropRequest)));
    return setup;
  }

  test('leaves the old version on the server', async () => {
    const { phone } = await cutUpload();
    await phone.syncNow();
    expect(await countStrokesByTitle(phone)).toEqual({ Note: 0 });
  });

  test('leaves the last sync time unchanged', async () => {
    const { tablet } = await cutUpload();
    expect(tablet.settingsStore.getState().lastSyncAt).toBe(tablet.clock.getTime() - 1000);
  });

  test('resumes with the remaining chunk', async () => {
    const { tablet } = await cutUpload();
    expect(await countSyncRequests(tablet, 'PUT /backup/chunks')).toBe(1);
  });
});

describe('a download that is cut halfway', () => {
  async function cutDownload() {
    const { tablet, phone } = await setUpSharedNote();
    await createLargeDocument(tablet);
    await tablet.syncNow();
    await phone.syncNow(interceptRoute('GET /backup/chunks', interceptAfter(3, dropRequest)));
    return phone;
  }

  test('lists the document as arriving', async () => {
    expect(await listArrivingDocuments((await cutDownload()).database)).toEqual([{ id: 'book', title: 'Book' }]);
  });

  test('resumes with the remaining chunk', async () => {
    expect(await countSyncRequests(await cutDownload(), 'GET /backup/chunks')).toBe(1);
  });

  test('keeps a finished file through the clean-up at launch', async () => {
    const { tablet, phone } = await setUpSharedNote();
    await createLargeDocument(tablet, { filePath: await storeBytes(tablet, randomBytes(100), 'pdf') });
    await tablet.syncNow();
    await phone.syncNow(interceptRoute('GET /backup/chunks', interceptAfter(4, dropRequest)));
    await deleteUnusedFiles(phone);
    expect(await countSyncRequests(phone, 'GET /backup/chunks')).toBe(1);
  });
});

test('a stroke after a lost commit response makes no conflict copy', async () => {
  const { tablet, phone, pages } = await setUpSharedNote();
  await drawStroke(tablet, pages[0]);
  await tablet.syncNow(interceptRoute('PUT /backup/documents', dropResponse));
  await drawStroke(tablet, pages[0]);
  await syncInOrder(tablet, phone);
  expect(await countStrokesByTitle(phone)).toEqual({ Note: 2 });
});

test.each(['POST /backup/chunks/missing', 'PUT /backup/documents'])(
  'a stroke drawn during %s is backed up next',
  async (route) => {
    const { tablet, phone, pages } = await setUpSharedNote();
    await drawStroke(tablet, pages[0]);
    await tablet.syncNow(drawDuringRequest(route, tablet, pages[0]));
    await syncInOrder(tablet, phone);
    expect(await countStrokesByTitle(phone)).toEqual({ Note: 2 });
  },
);

test('a stroke drawn during a download is backed up next', async () => {
  const { tablet, phone, pages } = await setUpSharedNote();
  await drawStroke(tablet, pages[0]);
  await tablet.syncNow();
  await phone.syncNow(drawDuringRequest('GET /backup/chunks', phone, pages[0]));
  await syncInOrder(phone, tablet);
  expect(await countStrokesByTitle(tablet)).toEqual({ Note: 1, 'Note (conflict copy)': 1 });
});

test('everything is uploaded again after the server is reset', async () => {
  const { backend, tablet, phone, pages } = await setUpSharedNote();
  await drawStroke(tablet, pages[0]);
  await syncInOrder(tablet, phone);
  backend.state.backupsByAccountId.clear();
  const newDevice = await createBackupDevice(backend);
  await syncInOrder(tablet, phone, newDevice);
  expect(await countStrokesByTitle(newDevice)).toEqual({ Note: 1 });
});

test('a corrupted chunk changes nothing', async () => {
  const { backend } = await setUpSharedNote();
  const newDevice = await createBackupDevice(backend, { reportError: jest.fn() });
  await newDevice.syncNow(interceptRoute('GET /backup/chunks', async () => new Response('<html>Wi-Fi login</html>')));
  expect(await countStrokesByTitle(newDevice)).toEqual({});
});

describe('a record from a newer app', () => {
  async function setUpNewerRecord() {
    const setup = await setUpSharedNote();
    const backup = getServerBackup(setup.backend);
    const [record] = backup.recordsByKey.values();
    saveVersion(backup, { ...record, manifest: { version: 2, entries: {} } });
    return setup;
  }

  test('asks for an app update', async () => {
    const { phone } = await setUpNewerRecord();
    expect((await phone.syncNow()).failure).toBe('updateRequired');
  });

  test('is not overwritten by a local edit', async () => {
    const { phone, pages } = await setUpNewerRecord();
    await drawStroke(phone, pages[0]);
    expect(await countSyncRequests(phone, 'PUT')).toBe(0);
  });
});
