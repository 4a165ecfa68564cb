import { listAnnotations } from '@galpi/mobile/src/db/repositories/annotationRepository';
import { listFolders } from '@galpi/mobile/src/db/repositories/folderRepository';
import { listPages } from '@galpi/mobile/src/db/repositories/pageRepository';
import { documents } from '@galpi/mobile/src/db/schema/library';
import { applyDocumentEdit } from '@galpi/mobile/src/services/documents/applyDocumentEdit';
import { createFolder } from '@galpi/mobile/src/services/library/createFolder';
import { deletePermanently } from '@galpi/mobile/src/services/library/deletePermanently';
import { FolderCycleError, moveItems } from '@galpi/mobile/src/services/library/moveItems';
import { renameDocument } from '@galpi/mobile/src/services/library/renameItems';
import { listTrashEntries, moveToTrash } from '@galpi/mobile/src/services/library/trash';
import { buildPage, createTestNote } from '@galpi/mobile/test/fixtures';
import { buildStroke } from '@galpi/mobile/test/strokeFixtures';
import { isNull, sql } from 'drizzle-orm';
import { type BackupDevice, createBackupBackend, createBackupDevice, syncInOrder } from './backupDevice';

const chooseItem = (items, choice) => items[choice % items.length];

/** A conflict copy gives a stroke a new id, so strokes are identified by a serial number in `createdAt`. */
export async function listStrokeNumbers({ database }) {
  return (await database.all(sql`SELECT created_at FROM strokes`)).flat();
}

/** What a user can do on one device. `choice` selects the target; `serialNumber` is unique per step. */
export const USER_ACTIONS = {
  drawStroke: ({ device, page, applyEdit, serialNumber }) =>
    applyEdit({}, { strokes: [buildStroke(page.id, { id: device.createId(), createdAt: serialNumber })] }),
  async eraseStroke({ device, page, applyEdit }) {
    const { strokes } = await listAnnotations(device.database, [page.id]);
    await applyEdit({ strokes: strokes.slice(-1) }, {});
  },
  addPage: ({ device, page, applyEdit }) =>
    applyEdit({}, { pages: [{ ...buildPage(page.documentId, page.index), id: device.createId() }] }),
  movePage: ({ page, applyEdit }) => applyEdit({ pages: [page] }, { pages: [{ ...page, index: 0 }] }),
  deletePage: ({ document, page, applyEdit }) => document.pageCount > 1 && applyEdit({ pages: [page] }, {}),
  createNote: ({ device }) => createTestNote(device),
  renameDocument: ({ device, document, serialNumber }) => renameDocument(device, document.id, `Note ${serialNumber}`),
  trashDocument: ({ device, document }) => moveToTrash(device, { folderIds: [], documentIds: [document.id] }),
  trashFolder: ({ device, folder }) => folder && moveToTrash(device, { folderIds: [folder.id], documentIds: [] }),
  emptyTrash: async ({ device }) => deletePermanently(device, await listTrashEntries(device.database)),
  skewClock: ({ device, choice }) => device.clock.advanceTime((choice - 50) * 60_000),
  async moveFolder({ device, folder, otherFolder }) {
    try {
      if (folder) await moveItems(device, [{ folderIds: [folder.id], documentIds: [], destinationId: otherFolder.id }]);
    } catch (error) {
      if (!(error instanceof FolderCycleError)) throw error;
    }
  },
};

/** Returns three devices that share two folders and two notes, and a record of the strokes that must survive. */
export async function createSyncSimulation() {
  const backend = createBackupBackend();
  const expectedStrokeNumbers = new Set<number>();
  const reportedErrors: unknown[] = [];
  let serialNumber = 0;
  const overrides = { createId: () => `id-${(serialNumber += 1)}`, reportError: (error) => reportedErrors.push(error) };

  const devices: BackupDevice[] = [];
  while (devices.length < 3) devices.push(await createBackupDevice(backend, overrides));
  for (const name of ['X', 'Y']) {
    const folder = await createFolder(devices[0], { name, parentId: null });
    await createTestNote(devices[0], { pageCount: 2, folderId: folder.id });
  }
  await syncInOrder(...devices);

  async function runUserAction(device, actionName, choice) {
    const numbersBefore = await listStrokeNumbers(device);
    const document = chooseItem(
      await device.database.select().from(documents).where(isNull(documents.deletedAt)),
      choice,
    );
    const folders = (await listFolders(device.database)).filter(({ deletedAt }) => deletedAt === null);
    device.clock.advanceTime(1000);
    await USER_ACTIONS[document ? actionName : 'createNote']({
      device,
      document,
      choice,
      serialNumber: (serialNumber += 1),
      page: document && chooseItem(await listPages(device.database, document.id), Math.floor(choice / 4)),
      folder: chooseItem(folders, choice),
      otherFolder: chooseItem(folders, choice + 1),
      applyEdit: (before, after) => applyDocumentEdit(device, { documentId: document.id, before, after }),
    });

    const numbersAfter = await listStrokeNumbers(device);
    const countOccurrences = (numbers, number) => numbers.filter((candidate) => candidate === number).length;
    for (const number of numbersAfter) if (!numbersBefore.includes(number)) expectedStrokeNumbers.add(number);
    for (const number of numbersBefore) {
      if (countOccurrences(numbersAfter, number) < countOccurrences(numbersBefore, number))
        expectedStrokeNumbers.delete(number);
    }
  }

  return { backend, devices, expectedStrokeNumbers, reportedErrors, runUserAction };
}
