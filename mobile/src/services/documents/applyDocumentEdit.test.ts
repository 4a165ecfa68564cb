import { buildMask, buildPage, createTestNote } from '../../../test/fixtures';
import { createTestServices } from '../../../test/testServices';
import { listAnnotations } from '../../db/repositories/annotationRepository';
import { findDocument } from '../../db/repositories/documentRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import { invertEdit, PageLimitError } from '../../domain/documentEdit';
import { applyDocumentEdit, DocumentNotFoundError } from './applyDocumentEdit';

async function setUpNote() {
  const services = await createTestServices();
  const { document, pages } = await createTestNote(services, { pageCount: 3 });
  const applyEdit = (before, after) => applyDocumentEdit(services, { documentId: document.id, before, after });
  const listPageOrder = async () =>
    (await listPages(services.database, document.id)).map(({ index, id }) => [index, id]);
  return { services, document, pages, applyEdit, listPageOrder };
}

const toPageOrder = (pages) => pages.map((page, index) => [index, page.id]);

test('inserting a page shifts the later pages', async () => {
  const { document, pages, applyEdit, listPageOrder } = await setUpNote();
  const insertedPage = buildPage(document.id, 1);
  await applyEdit({}, { pages: [insertedPage] });
  expect(await listPageOrder()).toEqual(toPageOrder([pages[0], insertedPage, pages[1], pages[2]]));
});

test('moving a page renumbers the pages in between', async () => {
  const { pages, applyEdit, listPageOrder } = await setUpNote();
  await applyEdit({ pages: [pages[0]] }, { pages: [{ ...pages[0], index: 2 }] });
  expect(await listPageOrder()).toEqual(toPageOrder([pages[1], pages[2], pages[0]]));
});

test('moving a page keeps its annotations', async () => {
  const { services, pages, applyEdit } = await setUpNote();
  const mask = buildMask(pages[0].id);
  await applyEdit({}, { masks: [mask] });
  await applyEdit({ pages: [pages[0]] }, { pages: [{ ...pages[0], index: 2 }] });
  expect((await listAnnotations(services.database, [pages[0].id])).masks).toEqual([mask]);
});

test('deleting a page updates the page count', async () => {
  const { services, document, pages, applyEdit } = await setUpNote();
  await applyEdit({ pages: [pages[1]] }, {});
  expect(await findDocument(services.database, document.id)).toMatchObject({ pageCount: 2 });
});

test('the inverse of a page deletion restores its annotations', async () => {
  const { services, pages, applyEdit } = await setUpNote();
  const mask = buildMask(pages[1].id);
  await applyEdit({}, { masks: [mask] });
  const deletion = await applyEdit({ pages: [pages[1]] }, {});
  await applyDocumentEdit(services, invertEdit(deletion));
  expect((await listAnnotations(services.database, [pages[1].id])).masks).toEqual([mask]);
});

test('an annotation increments the version of its own page only', async () => {
  const { services, pages, applyEdit } = await setUpNote();
  await applyEdit({}, { masks: [buildMask(pages[1].id)] });
  const versions = await Promise.all(pages.map((page) => getVersion(services.database, 'page', page.id)));
  expect(versions).toEqual([0, 1, 0]);
});

test('an edit over the page limit changes nothing', async () => {
  const { document, pages, applyEdit, listPageOrder } = await setUpNote();
  const insertedPages = Array.from({ length: 4998 }, (_, index) => buildPage(document.id, index));
  await expect(applyEdit({}, { pages: insertedPages })).rejects.toThrow(PageLimitError);
  expect(await listPageOrder()).toEqual(toPageOrder(pages));
});

test('refuses an edit of a document that does not exist', async () => {
  const services = await createTestServices();
  const edit = { documentId: 'missing', before: {}, after: {} };
  await expect(applyDocumentEdit(services, edit)).rejects.toThrow(DocumentNotFoundError);
});
