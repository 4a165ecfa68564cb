import { EventEmitter, once } from 'node:events';
import type { ExecuteSql } from '@galpi/mobile/src/db/database';
import { listClipsFromSource } from '@galpi/mobile/src/db/repositories/clipRepository';
import { listDocumentSummaries } from '@galpi/mobile/src/db/repositories/libraryRepository';
import { listArrivingDocuments } from '@galpi/mobile/src/db/repositories/remoteChangeRepository';
import { strokes } from '@galpi/mobile/src/db/schema/annotations';
import type { Page } from '@galpi/mobile/src/domain/entities/page';
import { PAGES_PER_BATCH } from '@galpi/mobile/src/services/backup/discardStagedRows';
import { applyDocumentEdit } from '@galpi/mobile/src/services/documents/applyDocumentEdit';
import { deletePermanently } from '@galpi/mobile/src/services/library/deletePermanently';
import { listTrashEntries, moveToTrash } from '@galpi/mobile/src/services/library/trash';
import { resolvePageTarget } from '@galpi/mobile/src/services/links/resolvePageTarget';
import { storeBytes } from '@galpi/mobile/src/services/storedFiles';
import { buildClip, createTestNote } from '@galpi/mobile/test/fixtures';
import { createSqlExecutor, createTestDatabase } from '@galpi/mobile/test/testDatabase';
import {
  type BackupDevice,
  countStrokesByTitle,
  createBackupBackend,
  createBackupDevice,
  drawStroke,
  readLibrary,
  syncInOrder,
} from './support/backupDevice';

const PAGE_COUNT = 3 * PAGES_PER_BATCH;
const STROKE_INSERTION = 'insert into "strokes"';

async function drawOnEveryPage(device: BackupDevice, pages: Page[]) {
  for (const page of pages) await drawStroke(device, page);
}

async function addClip(device: BackupDevice, { id, documentId }: Page) {
  const clip = buildClip(id, { imagePath: await storeBytes(device, Uint8Array.of(1), 'png') });
  await applyDocumentEdit(device, { documentId, before: {}, after: { clips: [clip] } });
  return clip;
}

/** The server has a note with one stroke on each page. `onStatement` is called before each statement of the phone. */
async function setUpBackedUpNote() {
  const backend = createBackupBackend();
  const tablet = await createBackupDevice(backend);
  const { document, pages } = await createTestNote(tablet, { pageCount: PAGE_COUNT });
  await drawOnEveryPage(tablet, pages);
  await tablet.syncNow();

  const executeSql = await createSqlExecutor();
  const onStatement = jest.fn();
  const database = await createTestDatabase(async (sql, parameters) => {
    await onStatement(sql);
    return executeSql(sql, parameters);
  });
  const phone = await createBackupDevice(backend, { database });
  return { tablet, phone, document, pages, executeSql, onStatement };
}

/** Syncs `phone`, and returns the largest number of strokes that one transaction or lone statement added or deleted. */
async function measureLargestWrite(setup: { phone: BackupDevice; executeSql: ExecuteSql; onStatement: jest.Mock }) {
  const strokeCounts: number[] = [];
  let isInTransaction = false;
  setup.onStatement.mockImplementation(async (sql) => {
    if (!isInTransaction) strokeCounts.push((await setup.executeSql('SELECT id FROM strokes', [])).length);
    if (sql === 'BEGIN' || sql === 'COMMIT') isInTransaction = sql === 'BEGIN';
  });
  await setup.phone.syncNow();
  return Math.max(...strokeCounts.slice(1).map((count, index) => Math.abs(count - strokeCounts[index])));
}

test('a restore writes one page at a time', async () => {
  expect(await measureLargestWrite(await setUpBackedUpNote())).toBe(1);
});

test('a permanent deletion removes one batch of pages at a time', async () => {
  const { tablet, document, ...setup } = await setUpBackedUpNote();
  await setup.phone.syncNow();
  await moveToTrash(tablet, { folderIds: [], documentIds: [document.id] });
  await deletePermanently(tablet, await listTrashEntries(tablet.database));
  await tablet.syncNow();

  expect(await measureLargestWrite(setup)).toBe(PAGES_PER_BATCH);
});

describe('a restore that is cancelled after its first page', () => {
  async function cancelRestore() {
    const { tablet, phone, pages, onStatement } = await setUpBackedUpNote();
    const clip = await addClip(tablet, pages[0]);
    await tablet.syncNow();

    const { syncNow, cancelSync } = phone.createStore().getState();
    onStatement.mockImplementation((sql) => sql.startsWith(STROKE_INSERTION) && cancelSync());
    await syncNow();
    expect(await phone.database.select().from(strokes)).toHaveLength(1);
    return { tablet, phone, clip };
  }

  test('lists the document as arriving', async () => {
    const { phone } = await cancelRestore();
    expect(await listArrivingDocuments(phone.database)).toMatchObject([{ title: 'Note' }]);
  });

  test('adds nothing to the library or Trash', async () => {
    const { phone } = await cancelRestore();
    expect(await listDocumentSummaries(phone.database, { kind: 'all' })).toEqual([]);
    expect(await listTrashEntries(phone.database)).toEqual([]);
  });

  test('offers no page as the target of a link', async () => {
    const { phone, clip } = await cancelRestore();
    expect(await resolvePageTarget(phone, clip.pageId)).toBeNull();
  });

  test('offers no clip to the correction of an answer key', async () => {
    const { phone, clip } = await cancelRestore();
    expect(await listClipsFromSource(phone.database, clip.fromDocId)).toEqual([]);
  });

  test('completes in the next sync', async () => {
    const { tablet, phone } = await cancelRestore();
    await phone.syncNow();
    expect(await readLibrary(phone)).toEqual(await readLibrary(tablet));
  });
});

describe('a stroke that begins while many pages are being replaced', () => {
  async function drawDuringReplacement() {
    const { tablet, phone, pages, onStatement } = await setUpBackedUpNote();
    const otherNote = await createTestNote(phone, { title: 'Other' });
    await phone.syncNow();
    await drawOnEveryPage(tablet, pages);

    let countsAtSave: Promise<unknown> | undefined;
    onStatement.mockImplementation((sql) => {
      if (countsAtSave || !sql.startsWith(STROKE_INSERTION)) return;
      jest.spyOn(phone.inputActivity, 'isIdle').mockReturnValueOnce(false);
      countsAtSave = drawStroke(phone, otherNote.pages[0]).then(() => countStrokesByTitle(phone));
      jest.spyOn(phone.inputActivity, 'waitUntilIdle').mockReturnValueOnce(countsAtSave);
    });
    await syncInOrder(tablet, phone);
    return { phone, countsAtSave: await countsAtSave };
  }

  test('is saved before the replacement', async () => {
    const { countsAtSave } = await drawDuringReplacement();
    expect(countsAtSave).toEqual({ Note: PAGE_COUNT, Other: 1 });
  });

  test('delays the replacement only until the pen is idle', async () => {
    const { phone } = await drawDuringReplacement();
    expect(await countStrokesByTitle(phone)).toEqual({ Note: 2 * PAGE_COUNT, Other: 1 });
  });
});

// Android mounts the app again for a new font size, so a new store can start before the cancelled run has ended.
test('a cancelled run does not delete the staged strokes of the next run', async () => {
  const { tablet, phone, pages, onStatement } = await setUpBackedUpNote();
  await phone.syncNow();
  await drawStroke(tablet, pages[0]);
  const { imagePath } = await addClip(tablet, pages[0]);
  await tablet.syncNow();

  const steps = new EventEmitter();
  const { moveFile } = phone.fileStorage;
  jest.spyOn(phone.fileStorage, 'moveFile').mockImplementation(async (sourcePath, destinationPath) => {
    await moveFile(sourcePath, destinationPath);
    if (destinationPath !== imagePath) return;
    steps.emit('imageStored');
    await once(steps, 'strokesStaged');
  });
  const { syncNow, cancelSync } = phone.createStore().getState();
  const cancelledRun = syncNow();
  await once(steps, 'imageStored');
  cancelSync();

  onStatement.mockImplementation((sql) => {
    if (!sql.startsWith('insert into "staged_strokes"')) return;
    jest.spyOn(phone.inputActivity, 'waitUntilIdle').mockImplementationOnce(() => {
      steps.emit('strokesStaged');
      return cancelledRun;
    });
  });
  await phone.syncNow();

  expect(await countStrokesByTitle(phone)).toEqual({ Note: PAGE_COUNT + 1 });
});
