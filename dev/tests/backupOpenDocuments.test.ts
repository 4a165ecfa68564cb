import { deletePermanently } from '@galpi/mobile/src/services/library/deletePermanently';
import { listTrashEntries, moveToTrash } from '@galpi/mobile/src/services/library/trash';
import { buildStroke } from '@galpi/mobile/test/strokeFixtures';
import { type BackupDevice, readLibrary, setUpSharedNote, syncInOrder } from './support/backupDevice';

async function trashDocument(device: BackupDevice, documentId: string) {
  await moveToTrash(device, { folderIds: [], documentIds: [documentId] });
}

async function deleteDocument(device: BackupDevice, documentId: string) {
  await trashDocument(device, documentId);
  await deletePermanently(device, await listTrashEntries(device.database));
}

describe.each([
  ['permanently deleted', deleteDocument],
  ['moved to Trash', trashDocument],
])('an open document that another device has %s', (_description, removeDocument) => {
  /** The phone has the note open, and has since received its removal. */
  async function setUpOpenNote() {
    const { tablet, phone, document, pages } = await setUpSharedNote();
    const store = phone.documentRegistry.getStore(document.id);
    const closeNote = phone.documentRegistry.retainStore(store);
    await removeDocument(tablet, document.id);
    await syncInOrder(tablet, phone);
    return { tablet, phone, pages, store, closeNote };
  }

  test('returns to the library with the stroke that was in progress', async () => {
    const { tablet, phone, pages, store } = await setUpOpenNote();
    store.applyEdit({ before: {}, after: { strokes: [buildStroke(pages[0].id)] } });
    await store.flushEdits();
    await syncInOrder(phone, tablet);
    const { documents } = await readLibrary(tablet);
    expect(documents.filter(({ deletedAt }) => deletedAt === null)).toMatchObject([{ title: 'Note', strokes: [{}] }]);
  });

  test('is removed once it has been closed without an edit', async () => {
    const { tablet, phone, closeNote } = await setUpOpenNote();
    closeNote();
    await phone.syncNow();
    expect(await readLibrary(phone)).toEqual(await readLibrary(tablet));
  });
});
