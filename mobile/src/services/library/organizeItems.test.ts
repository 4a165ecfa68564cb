import { createTestNote } from '../../../test/fixtures';
import { buildItemIds } from '../../../test/libraryFixtures';
import { createTestServices } from '../../../test/testServices';
import { findDocument } from '../../db/repositories/documentRepository';
import { findFolder, saveFolders } from '../../db/repositories/folderRepository';
import { listDocumentsByIds } from '../../db/repositories/libraryRepository';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import { createFolder } from './createFolder';
import { loadLibraryOverview } from './loadLibraryOverview';
import { FolderCycleError, moveItems } from './moveItems';
import { renameDocument, renameFolder } from './renameItems';

async function createLibrary() {
  const services = await createTestServices();
  const parent = await createFolder(services, { name: 'Science', parentId: null });
  const child = await createFolder(services, { name: 'Lectures', parentId: parent.id });
  const { document } = await createTestNote(services, { folderId: child.id });
  return { services, database: services.database, parent, child, document };
}

test('refuses a folder name of 61 characters', async () => {
  const { services } = await createLibrary();
  await expect(createFolder(services, { name: 'a'.repeat(61), parentId: null })).rejects.toThrow(RangeError);
});

test('stores a renamed folder with a normalised name', async () => {
  const { services, database, child } = await createLibrary();
  await renameFolder(services, child.id, ' 강의 '.normalize('NFD'));
  expect(await findFolder(database, child.id)).toMatchObject({ name: '강의' });
});

test('marks a renamed document for backup', async () => {
  const { services, database, document } = await createLibrary();
  services.clock.advanceTime(1000);
  await renameDocument(services, document.id, 'Enzymes');
  expect(await findDocument(database, document.id)).toMatchObject({
    title: 'Enzymes',
    updatedAt: services.clock.getTime(),
  });
  expect(await getVersion(database, 'document', document.id)).toBe(2);
});

test('moves a folder to the root', async () => {
  const { services, database, child } = await createLibrary();
  await moveItems(services, [{ ...buildItemIds({ folders: [child] }), destinationId: null }]);
  expect(await findFolder(database, child.id)).toMatchObject({ parentId: null });
});

test.each(['parent', 'child'] as const)('refuses to move the parent folder into the %s folder', async (destination) => {
  const library = await createLibrary();
  const move = { ...buildItemIds({ folders: [library.parent] }), destinationId: library[destination].id };
  await expect(moveItems(library.services, [move])).rejects.toThrow(FolderCycleError);
});

test('moves one folder of a cycle into the other, which the Library displays beside it', async () => {
  const { services, database, parent, child } = await createLibrary();
  await saveFolders(database, [{ ...parent, parentId: child.id }]);
  await moveItems(services, [{ ...buildItemIds({ folders: [child] }), destinationId: parent.id }]);
  expect((await loadLibraryOverview(services)).folderTree).toMatchObject([
    { id: parent.id, parentId: null },
    { id: child.id, parentId: parent.id },
  ]);
});

test('undoing a move returns each document to its own folder', async () => {
  const { services, database, parent, child, document } = await createLibrary();
  const items = buildItemIds({ documents: [document, (await createTestNote(services)).document] });
  const inverseMoves = await moveItems(services, [{ ...items, destinationId: parent.id }]);
  await moveItems(services, inverseMoves);
  expect(await listDocumentsByIds(database, items.documentIds)).toMatchObject([
    { folderId: child.id },
    { folderId: null },
  ]);
});
