import { randomUUID } from 'node:crypto';
import { listConflictCopies } from '@galpi/mobile/src/db/repositories/documentRepository';
import { listDocumentSummaries } from '@galpi/mobile/src/db/repositories/libraryRepository';
import { listPages } from '@galpi/mobile/src/db/repositories/pageRepository';
import { applyDocumentEdit } from '@galpi/mobile/src/services/documents/applyDocumentEdit';
import { createFolder } from '@galpi/mobile/src/services/library/createFolder';
import { deletePermanently } from '@galpi/mobile/src/services/library/deletePermanently';
import { loadLibraryOverview } from '@galpi/mobile/src/services/library/loadLibraryOverview';
import { moveItems } from '@galpi/mobile/src/services/library/moveItems';
import { listTrashEntries, moveToTrash } from '@galpi/mobile/src/services/library/trash';
import { resolvePageTarget } from '@galpi/mobile/src/services/links/resolvePageTarget';
import { buildPage } from '@galpi/mobile/test/fixtures';
import {
  countStrokesByTitle,
  countSyncRequests,
  drawDuringRequest,
  drawStroke,
  dropRequest,
  getServerBackup,
  interceptAfter,
  interceptRoute,
  readLibrary,
  setUpSharedNote,
  syncInOrder,
} from './support/backupDevice';

const TEN_MINUTES_MS = 600_000;

const moveFolder = (device, folder, destination) =>
  moveItems(device, [{ folderIds: [folder.id], documentIds: [], destinationId: destination?.id ?? null }]);

/** The tablet draws one stroke. The phone, whose clock is ten minutes ahead, draws two. */
async function setUpOfflineEdits() {
  const setup = await setUpSharedNote();
  await drawStroke(setup.tablet, setup.pages[0]);
  setup.phone.clock.advanceTime(TEN_MINUTES_MS);
  for (const page of setup.pages) await drawStroke(setup.phone, page);
  return setup;
}

describe('two offline edits', () => {
  test('both survive, the older as the conflict copy', async () => {
    const { tablet, phone } = await setUpOfflineEdits();
    await syncInOrder(phone, tablet);
    expect(await countStrokesByTitle(tablet)).toEqual({ Note: 2, 'Note (conflict copy)': 1 });
  });

  test('leave the same rows on both devices', async () => {
    const { tablet, phone } = await setUpOfflineEdits();
    await syncInOrder(tablet, phone, tablet);
    expect(await readLibrary(tablet)).toEqual(await readLibrary(phone));
  });

  test('tell the user about the copy', async () => {
    const { tablet, phone } = await setUpOfflineEdits();
    const listener = jest.fn();
    tablet.events.on('conflictCopyReceived', listener);
    await syncInOrder(phone, tablet);
    expect(listener.mock.calls).toEqual([[{ title: 'Note (conflict copy)' }]]);
  });

  test('keep a link to a page that exists only in the copy', async () => {
    const { tablet, phone, document } = await setUpOfflineEdits();
    const linkedPage = buildPage(document.id, 2);
    await applyDocumentEdit(tablet, { documentId: document.id, before: {}, after: { pages: [linkedPage] } });
    await syncInOrder(phone, tablet);
    expect(await resolvePageTarget(tablet, linkedPage.id)).toMatchObject({
      document: { title: 'Note (conflict copy)' },
      page: { index: 2 },
    });
  });
});

describe('a device with a slow clock that keeps writing after it has lost', () => {
  /** The tablet's stroke during the download keeps the phone's version from replacing its own. */
  async function loseConflict() {
    const setup = await setUpOfflineEdits();
    const syncWhileDrawing = () =>
      setup.tablet.syncNow(drawDuringRequest('GET /backup/chunks', setup.tablet, setup.pages[0]));
    await setup.phone.syncNow();
    await syncWhileDrawing();
    return { ...setup, syncWhileDrawing };
  }

  async function countStrokesOfCopies(device) {
    const { documents } = await readLibrary(device);
    const copies = documents.filter(({ conflictSourceId, deletedAt }) => conflictSourceId && deletedAt === null);
    return copies.map(({ strokes }) => strokes.length).sort();
  }

  test('gets one copy, with every stroke', async () => {
    const { tablet, syncWhileDrawing } = await loseConflict();
    await syncWhileDrawing();
    await tablet.syncNow();
    expect(await countStrokesOfCopies(tablet)).toEqual([3]);
  });

  test('keeps only the copy of the other device once its own edit is the later one', async () => {
    const { tablet, pages } = await loseConflict();
    tablet.clock.advanceTime(2 * TEN_MINUTES_MS);
    await drawStroke(tablet, pages[0]);
    await tablet.syncNow();
    expect(await countStrokesOfCopies(tablet)).toEqual([2]);
  });

  test('finds a page that it then deleted in the earlier copy, in Trash', async () => {
    const { tablet, document, pages } = await loseConflict();
    await applyDocumentEdit(tablet, { documentId: document.id, before: { pages: [pages[0]] }, after: {} });
    await tablet.syncNow();
    const { documents } = await readLibrary(tablet);
    expect(documents.filter(({ deletedAt }) => deletedAt !== null)).toMatchObject([{ strokes: [{}] }]);
  });

  test('keeps an earlier copy that another device has edited', async () => {
    const { tablet, phone } = await loseConflict();
    await phone.syncNow();
    const [copy] = await listConflictCopies(phone.database);
    for (const page of await listPages(phone.database, copy.id)) await drawStroke(phone, page);
    await syncInOrder(phone, tablet);
    expect(await countStrokesOfCopies(tablet)).toEqual([2, 3]);
  });

  test('keeps the copy when it moves the original to Trash', async () => {
    const { tablet, document } = await loseConflict();
    await moveToTrash(tablet, { folderIds: [], documentIds: [document.id] });
    await tablet.syncNow();
    expect(await countStrokesOfCopies(tablet)).toEqual([1]);
  });

  test('keeps the copy when it edits the winner', async () => {
    const { tablet, pages } = await loseConflict();
    await tablet.syncNow();
    await drawStroke(tablet, pages[0]);
    await tablet.syncNow();
    expect(await countStrokesOfCopies(tablet)).toEqual([2]);
  });
});

describe('a conflict copy', () => {
  test('arrives before the winner replaces its content on the device', async () => {
    const { tablet, phone, pages } = await setUpSharedNote();
    await drawStroke(tablet, pages[0]);
    phone.clock.advanceTime(TEN_MINUTES_MS);
    await applyDocumentEdit(phone, { documentId: pages[0].documentId, before: { pages: [pages[0]] }, after: {} });
    await syncInOrder(tablet, phone);
    await tablet.syncNow(interceptRoute('GET /backup/chunks', interceptAfter(1, dropRequest)));
    expect(await countStrokesByTitle(tablet)).toEqual({ Note: 1 });
  });

  test('downloads only the page that another device has edited', async () => {
    const { tablet, phone } = await setUpOfflineEdits();
    await syncInOrder(tablet, phone, tablet);
    const [copy] = await listConflictCopies(phone.database);
    await drawStroke(phone, (await listPages(phone.database, copy.id))[1]);
    await phone.syncNow();
    expect(await countSyncRequests(tablet, 'GET /backup/chunks')).toBe(1);
  });

  describe('after the sync epoch changes', () => {
    async function rotateSyncEpoch() {
      const { backend, tablet, phone } = await setUpOfflineEdits();
      await syncInOrder(phone, tablet);
      getServerBackup(backend).syncEpoch = randomUUID();
      return { tablet, phone };
    }

    test('is not copied again', async () => {
      const { tablet } = await rotateSyncEpoch();
      await tablet.syncNow();
      expect(await countStrokesByTitle(tablet)).toEqual({ Note: 2, 'Note (conflict copy)': 1 });
    });

    test('uploads a stroke that the server lacks', async () => {
      const { tablet, phone } = await rotateSyncEpoch();
      const [copy] = await listConflictCopies(tablet.database);
      await drawStroke(tablet, (await listPages(tablet.database, copy.id))[0]);
      await syncInOrder(tablet, phone);
      expect(await countStrokesByTitle(phone)).toMatchObject({ 'Note (conflict copy)': 2 });
    });
  });
});

test('an edit stays in the library when another device deletes its folder', async () => {
  const { tablet, phone, document, pages } = await setUpSharedNote();
  const folder = await createFolder(tablet, { name: 'Biology', parentId: null });
  await moveItems(tablet, [{ folderIds: [], documentIds: [document.id], destinationId: folder.id }]);
  await syncInOrder(tablet, phone);
  await drawStroke(phone, pages[0]);
  tablet.clock.advanceTime(TEN_MINUTES_MS);
  await moveToTrash(tablet, { folderIds: [folder.id], documentIds: [] });
  await syncInOrder(phone, tablet);
  const { documents } = await readLibrary(tablet);
  expect(documents.find(({ id }) => id === document.id)).toMatchObject({ strokes: [{}] });
  expect(await listDocumentSummaries(tablet.database, { kind: 'all' })).toMatchObject([{ id: document.id }]);
});

test('an edit survives a permanent deletion on another device', async () => {
  const { tablet, phone, document, pages } = await setUpSharedNote();
  await drawStroke(phone, pages[0]);
  await moveToTrash(tablet, { folderIds: [], documentIds: [document.id] });
  await deletePermanently(tablet, await listTrashEntries(tablet.database));
  await syncInOrder(tablet, phone, tablet);
  expect(await countStrokesByTitle(tablet)).toEqual({ Note: 1 });
});

describe('folder moves', () => {
  async function setUpFolders() {
    const { tablet, phone } = await setUpSharedNote();
    const [x, y] = [
      await createFolder(tablet, { name: 'X', parentId: null }),
      await createFolder(tablet, { name: 'Y', parentId: null }),
    ];
    await syncInOrder(tablet, phone);
    await moveFolder(tablet, x, y);
    await tablet.syncNow();
    return { tablet, phone, x, y };
  }

  const listFolderDepths = async (device) =>
    (await loadLibraryOverview(device)).folderTree.map(({ name, ancestorIds }) => [name, ancestorIds.length]);

  test('X into Y and Y into X keep both folders reachable', async () => {
    const { phone, x, y } = await setUpFolders();
    await moveFolder(phone, y, x);
    await phone.syncNow();
    expect(await listFolderDepths(phone)).toEqual([
      ['Y', 0],
      ['X', 1],
    ]);
  });

  test('one device can swap a parent and its child', async () => {
    const { tablet, phone, x, y } = await setUpFolders();
    await moveFolder(tablet, x, null);
    await moveFolder(tablet, y, x);
    await syncInOrder(tablet, phone);
    expect(await listFolderDepths(phone)).toEqual([
      ['X', 0],
      ['Y', 1],
    ]);
  });
});
