import { createTestNote } from '../../../test/fixtures';
import { createTestServices } from '../../../test/testServices';
import { updateDocument } from './documentRepository';
import { type DocumentListOptions, listDocuments } from './libraryRepository';

/** Creates "Week 10", "Week 2" (in a folder) and "Week 1", in that order, then opens "Week 10". */
async function listTitles(options: Partial<DocumentListOptions>) {
  const services = await createTestServices();
  const { document } = await createTestNote(services, { title: 'Week 10' });
  services.clock.advanceTime(1);
  await createTestNote(services, { title: 'Week 2', folderId: 'biology' });
  services.clock.advanceTime(1);
  await createTestNote(services, { title: 'Week 1' });
  await updateDocument(services.database, document.id, { lastOpenedAt: services.clock.getTime() + 1 });
  const documents = await listDocuments(services.database, { scope: { kind: 'all' }, sortOrder: 'name', ...options });
  return documents.map(({ title }) => title);
}

test('applies the limit after sorting by name', async () => {
  expect(await listTitles({ sortOrder: 'name', limit: 2 })).toEqual(['Week 1', 'Week 2']);
});

test('sorts an unopened document by its creation', async () => {
  expect(await listTitles({ sortOrder: 'lastOpened' })).toEqual(['Week 10', 'Week 1', 'Week 2']);
});

test('does not count opening as an edit', async () => {
  expect(await listTitles({ sortOrder: 'lastModified' })).toEqual(['Week 1', 'Week 2', 'Week 10']);
});

test('lists only opened documents under Recent', async () => {
  expect(await listTitles({ scope: { kind: 'recent' } })).toEqual(['Week 10']);
});

test('lists only the documents of a folder', async () => {
  expect(await listTitles({ scope: { kind: 'folder', folderId: 'biology' } })).toEqual(['Week 2']);
});
