import { sql } from 'drizzle-orm';
import { buildClip, createTestNote } from '../../test/fixtures';
import { buildItemIds, createTextPdf } from '../../test/libraryFixtures';
import { createTestServices } from '../../test/testServices';
import { deleteDocuments } from '../db/repositories/documentRepository';
import { pageSearchKeys } from '../db/schema/pageTexts';
import { getItemAt } from '../domain/collections';
import { findPassword, savePassword } from '../pdf/pdfPasswords';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { applyDocumentEdit } from './documents/applyDocumentEdit';
import { moveToTrash } from './library/trash';
import { createTextIndexer } from './search/textIndexer';
import { createTemporaryPath, storeBytes, STORED_FILES_DIRECTORY } from './storedFiles';

test('deletes a file that an interrupted write left', async () => {
  const services = await createTestServices();
  const path = createTemporaryPath(services);
  await services.fileStorage.writeBytes(path, Uint8Array.of(1));
  await deleteUnusedFiles(services);
  expect(await services.fileStorage.getSize(path)).toBeNull();
});

test('deletes the file, password and text of a permanently deleted PDF', async () => {
  const services = await createTestServices();
  const { document, filePath } = await createTextPdf(services, ['enzyme']);
  await savePassword(services.secureStorage, filePath, 'secret');
  await createTextIndexer(services).indexPages();
  await deleteDocuments(services.database, [document.id]);
  await deleteUnusedFiles(services);
  expect(await services.fileStorage.getSize(filePath)).toBeNull();
  expect(await findPassword(services.secureStorage, filePath)).toBeNull();
  expect(await services.database.select().from(pageSearchKeys)).toEqual([]);
});

test('keeps the file of a document in Trash', async () => {
  const services = await createTestServices();
  const { document, filePath } = await createTextPdf(services, ['enzyme']);
  await moveToTrash(services, buildItemIds({ documents: [document] }));
  await deleteUnusedFiles(services);
  expect(await services.fileStorage.listFiles(STORED_FILES_DIRECTORY)).toEqual([filePath]);
});

test('keeps a file that only a merged page references', async () => {
  const services = await createTestServices();
  const source = await createTextPdf(services, ['enzyme']);
  const { document } = await createTestNote(services);
  const mergedPage = { ...getItemAt(source.pages, 0), id: 'merged', documentId: document.id };
  await applyDocumentEdit(services, { documentId: document.id, before: {}, after: { pages: [mergedPage] } });
  await deleteDocuments(services.database, [source.document.id]);
  await deleteUnusedFiles(services);
  expect(await services.fileStorage.listFiles(STORED_FILES_DIRECTORY)).toEqual([source.filePath]);
});

test('keeps the image of a clip', async () => {
  const services = await createTestServices();
  const { document, pages } = await createTestNote(services);
  const imagePath = await storeBytes(services, Uint8Array.of(1), 'png');
  const clip = { ...buildClip(getItemAt(pages, 0).id), imagePath };
  await applyDocumentEdit(services, { documentId: document.id, before: {}, after: { clips: [clip] } });
  await deleteUnusedFiles(services);
  expect(await services.fileStorage.listFiles(STORED_FILES_DIRECTORY)).toEqual([imagePath]);
});

test('the schema has no path column that filterUnreferencedPaths overlooks', async () => {
  const { database } = await createTestServices();
  const rows = await database.values<[string]>(sql`
    select tables.name || '.' || columns.name from sqlite_schema tables, pragma_table_info(tables.name) columns
    where tables.type = 'table' and columns.name like '%path'
  `);
  const referenceColumns = ['clips.image_path', 'documents.file_path', 'pages.file_path'];
  const cacheColumns = ['documents.thumb_path', 'file_chunks.path', 'page_texts.file_path', 'thumbnails.path'];
  expect(new Set(rows.flat())).toEqual(new Set([...referenceColumns, ...cacheColumns]));
});
