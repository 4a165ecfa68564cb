import { millisecondsInDay } from 'date-fns/constants';
import { createTestNote } from '../../../test/fixtures';
import { buildItemIds } from '../../../test/libraryFixtures';
import { createTestServices } from '../../../test/testServices';
import { findDocument } from '../../db/repositories/documentRepository';
import { listFolders, saveFolders } from '../../db/repositories/folderRepository';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import { createFolder } from './createFolder';
import { deletePermanently, purgeExpiredTrash } from './deletePermanently';
import { loadLibraryOverview } from './loadLibraryOverview';
import { listTrashEntries, moveToTrash, restoreFromTrash } from './trash';

/** Creates Science/Lectures, which holds the notes "Week 1" and "Week 2". */
async function createLibrary() {
  const services = await createTestServices();
  const parent = await createFolder(services, { name: 'Science', parentId: null });
  const child = await createFolder(services, { name: 'Lectures', parentId: parent.id });
  const { document } = await createTestNote(services, { title: 'Week 1', folderId: child.id });
  await createTestNote(services, { title: 'Week 2', folderId: child.id });
  const parentItems = buildItemIds({ folders: [parent] });
  const documentItems = buildItemIds({ documents: [document] });
  return { services, database: services.database, parent, child, document, parentItems, documentItems };
}

test('deleting a folder removes its contents from the library', async () => {
  const { services, parentItems } = await createLibrary();
  await moveToTrash(services, parentItems);
  expect(await loadLibraryOverview(services)).toMatchObject({ folderTree: [], documentCount: 0 });
});

test('deleting one folder of a cycle keeps the other, which the Library displays beside it', async () => {
  const { services, database, parent, child, parentItems } = await createLibrary();
  await saveFolders(database, [{ ...parent, parentId: child.id }]);
  await moveToTrash(services, parentItems);
  expect(await loadLibraryOverview(services)).toMatchObject({ folderTree: [{ id: child.id }], documentCount: 2 });
});

test('lists a deleted folder and its contents as one entry', async () => {
  const { services, database, parentItems } = await createLibrary();
  await moveToTrash(services, parentItems);
  const twoIds = [expect.any(String), expect.any(String)];
  expect(await listTrashEntries(database)).toMatchObject([{ name: 'Science', folderIds: twoIds, documentIds: twoIds }]);
});

test('restoring a folder leaves a document that was deleted earlier in Trash', async () => {
  const { services, database, parentItems, documentItems } = await createLibrary();
  await moveToTrash(services, documentItems);
  services.clock.advanceTime(1000);
  await restoreFromTrash(services, await moveToTrash(services, parentItems));
  expect(await listTrashEntries(database)).toMatchObject([{ name: 'Week 1' }]);
});

test('restoring a document brings back its deleted folders without their other contents', async () => {
  const { services, parentItems, documentItems } = await createLibrary();
  await moveToTrash(services, documentItems);
  services.clock.advanceTime(1000);
  await moveToTrash(services, parentItems);
  await restoreFromTrash(services, documentItems);
  expect((await loadLibraryOverview(services)).folderTree).toMatchObject([
    { name: 'Science', documentCount: 1 },
    { name: 'Lectures', documentCount: 1 },
  ]);
});

test('keeps an entry until it is 30 days old', async () => {
  const { services, database, parentItems } = await createLibrary();
  await moveToTrash(services, parentItems);
  services.clock.advanceTime(30 * millisecondsInDay - 1);
  await purgeExpiredTrash(services);
  expect(await listTrashEntries(database)).toHaveLength(1);
});

test('purges an entry and its contents after 30 days', async () => {
  const { services, database, document, parentItems } = await createLibrary();
  await moveToTrash(services, parentItems);
  services.clock.advanceTime(30 * millisecondsInDay);
  await purgeExpiredTrash(services);
  expect(await listFolders(database)).toEqual([]);
  expect(await findDocument(database, document.id)).toBeNull();
});

test('marks a permanent deletion for backup', async () => {
  const { services, database, document, documentItems } = await createLibrary();
  await moveToTrash(services, documentItems);
  const previousVersion = await getVersion(database, 'document', document.id);
  await deletePermanently(services, await listTrashEntries(database));
  expect(await getVersion(database, 'document', document.id)).toBe(previousVersion + 1);
});

test('does not delete an entry that was restored after it was listed', async () => {
  const { services, database, document, documentItems } = await createLibrary();
  await moveToTrash(services, documentItems);
  const staleEntries = await listTrashEntries(database);
  await restoreFromTrash(services, documentItems);
  await deletePermanently(services, staleEntries);
  expect(await findDocument(database, document.id)).not.toBeNull();
});
