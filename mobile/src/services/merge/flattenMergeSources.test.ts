import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { createTestNote } from '../../../test/fixtures';
import { createTestServices } from '../../../test/testServices';
import { deleteDocuments, findDocument } from '../../db/repositories/documentRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { recordVersions } from '../../db/schema/recordVersions';
import { isPdfPage } from '../../domain/entities/page';
import { savePassword } from '../../pdf/pdfPasswords';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import type { Services } from '../services';
import { flattenMergeSources } from './flattenMergeSources';

const SOURCE_PAGES = ['a', 'b', 'c', 'd'].map((text) => ({ runs: [{ text, x: 0, y: 0, w: 1, h: 1 }] }));

let services: Services;

beforeEach(async () => {
  services = await createTestServices({ reportError: jest.fn() });
});

function createSource(password?: string) {
  return createTestPdfDocument(services, { pages: SOURCE_PAGES, password });
}

async function listPdfPages(documentId: string) {
  return (await listPages(services.database, documentId)).filter(isPdfPage);
}

/** Creates a note that starts with the source's pages at `indexes`, and returns its id. */
async function mergeIntoNote(sourceId: string, indexes: number[]) {
  const documentId = (await createTestNote(services)).document.id;
  const sourcePages = await listPdfPages(sourceId);
  const pages = indexes.map((sourceIndex, index) => ({
    ...sourcePages[sourceIndex]!,
    id: services.createId(),
    documentId,
    index,
  }));
  await applyDocumentEdit(services, { documentId, before: {}, after: { pages } });
  return documentId;
}

async function flattenAndDelete(documentId: string) {
  await flattenMergeSources(services, [documentId]);
  await deleteDocuments(services.database, [documentId]);
}

async function readTexts(documentId: string) {
  const texts = await Promise.all((await listPdfPages(documentId)).map((page) => services.pdfClient.getText(page)));
  return texts.map(({ runs }) => runs[0]!.text);
}

test('moves the merged pages to a file that holds only them', async () => {
  const source = await createSource();
  const noteId = await mergeIntoNote(source.document.id, [3, 1, 3]);

  await flattenAndDelete(source.document.id);

  const [page] = await listPdfPages(noteId);
  expect(await services.pdfClient.getFileInfo(page!.filePath)).toMatchObject({ pageCount: 2 });
  expect(await readTexts(noteId)).toEqual(['d', 'b', 'd']);
});

test('keeps C whole when A is merged into B, B into C, and A and B are deleted', async () => {
  const firstId = (await createSource()).document.id;
  const secondId = await mergeIntoNote(firstId, [1, 2, 3]);
  const thirdId = await mergeIntoNote(secondId, [2, 0]);

  await flattenAndDelete(firstId);
  await flattenAndDelete(secondId);

  expect(await readTexts(thirdId)).toEqual(['d', 'b']);
});

test('keeps an encrypted source file as it is', async () => {
  const { document, filePath } = await createSource('secret');
  await savePassword(services.secureStorage, filePath, 'secret');
  const noteId = await mergeIntoNote(document.id, [1]);

  await flattenAndDelete(document.id);

  expect(await listPdfPages(noteId)).toMatchObject([{ filePath, sourcePageIndex: 1 }]);
});

test('keeps a file that another document was also imported from', async () => {
  const { document, filePath } = await createSource();
  await createSource();
  const noteId = await mergeIntoNote(document.id, [1]);

  await flattenAndDelete(document.id);

  expect(await listPdfPages(noteId)).toMatchObject([{ filePath }]);
});

test('discards a copy that renders differently', async () => {
  const { document, filePath } = await createSource();
  const noteId = await mergeIntoNote(document.id, [1]);
  jest
    .spyOn(services.pdfClient, 'renderGrayscale')
    .mockResolvedValueOnce({ width: 1, height: 1, pixels: Uint8Array.of(0) });

  await flattenAndDelete(document.id);

  expect(await listPdfPages(noteId)).toMatchObject([{ filePath }]);
  expect(await services.fileStorage.listFiles('temporary')).toEqual([]);
});

test('gives backup no change to upload', async () => {
  const { document } = await createSource();
  const noteId = await mergeIntoNote(document.id, [1]);
  const readBackupState = () =>
    Promise.all([findDocument(services.database, noteId), services.database.select().from(recordVersions)]);
  const stateBefore = await readBackupState();

  await flattenAndDelete(document.id);

  expect(await readBackupState()).toEqual(stateBefore);
});

test('tells an open copy of the merged document to reload', async () => {
  const { document } = await createSource();
  const noteId = await mergeIntoNote(document.id, [1]);
  const listener = jest.fn();
  services.events.on('documentReplaced', listener);

  await flattenAndDelete(document.id);

  expect(listener.mock.calls).toEqual([[{ documentId: noteId }]]);
});
