import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildClip, buildLink, createTestNote } from '../../../test/fixtures';
import { createTestServices } from '../../../test/testServices';
import { deleteDocuments, updateDocument } from '../../db/repositories/documentRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { getItemAt } from '../../domain/collections';
import { NO_ANNOTATIONS } from '../../domain/documentContent';
import { createPageMove } from '../../domain/pageEdits';
import type { PageRange } from '../../domain/pageNumbers';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import { preparePageDeletion } from '../documents/preparePageDeletion';
import { prepareMerge } from '../merge/prepareMerge';
import { findTappedLink } from './findTappedLink';

const LINK_RECT = { x: 0.1, y: 0.2, w: 0.3, h: 0.05 };
const POINT_IN_LINK = { x: 0.2, y: 0.22 };

/** Stores a note and a 3-page textbook, whose second page is the target. */
async function createLinkFixture() {
  const services = await createTestServices();
  const page = getItemAt((await createTestNote(services)).pages, 0);
  const targetPage = getItemAt((await createTestNote(services, { pageCount: 3 })).pages, 1);
  const link = { ...buildLink(page.id, targetPage), ...LINK_RECT };
  const tapPage = (point = POINT_IN_LINK) =>
    findTappedLink(services, { page, point, annotations: { links: [link], clips: [] } });
  return { services, page, targetPage, tapPage };
}

/** Stores a PDF whose first page links to its third, and a note to merge it into. */
async function createPdfLinkFixture() {
  const services = await createTestServices();
  const links = [{ ...LINK_RECT, targetSourcePageIndex: 2, targetOffsetY: 0.4 }];
  const pdf = await createTestPdfDocument(services, { pages: [{ links }, {}, {}] });
  const noteId = (await createTestNote(services)).document.id;
  return {
    services,
    pdf,
    noteId,
    async prependPdf(sourceRange?: PageRange) {
      const request = { sourceDocumentId: pdf.document.id, targetDocumentId: noteId, insertionIndex: 0, sourceRange };
      await applyDocumentEdit(services, await prepareMerge(services, request));
    },
    async tapPage(documentId: string, pageIndex: number) {
      const page = getItemAt(await listPages(services.database, documentId), pageIndex);
      return findTappedLink(services, { page, point: POINT_IN_LINK, annotations: NO_ANNOTATIONS });
    },
  };
}

test('finds no link outside the link rectangle', async () => {
  const { tapPage } = await createLinkFixture();

  expect(await tapPage({ x: 0.9, y: 0.9 })).toBeNull();
});

test('leads to the same page after the target pages are reordered', async () => {
  const { services, targetPage, tapPage } = await createLinkFixture();

  await applyDocumentEdit(services, createPageMove(targetPage, 2));

  expect(await tapPage()).toMatchObject({ target: { page: { id: targetPage.id, index: 2 } } });
});

test('has no target after the page is deleted', async () => {
  const { services, targetPage, tapPage } = await createLinkFixture();

  await applyDocumentEdit(services, await preparePageDeletion(services, targetPage));

  expect(await tapPage()).toMatchObject({ target: null });
});

test('has no target after the document is deleted permanently', async () => {
  const { services, targetPage, tapPage } = await createLinkFixture();

  await deleteDocuments(services.database, [targetPage.documentId]);

  expect(await tapPage()).toMatchObject({ target: null });
});

test('has no target only while the document is in Trash', async () => {
  const { services, targetPage, tapPage } = await createLinkFixture();

  await updateDocument(services.database, targetPage.documentId, { deletedAt: 1 });
  expect(await tapPage()).toMatchObject({ target: null });

  await updateDocument(services.database, targetPage.documentId, { deletedAt: null });
  expect(await tapPage()).toMatchObject({ target: { page: targetPage } });
});

test('leads from a clip to its sourceRect', async () => {
  const { services, page, targetPage } = await createLinkFixture();
  const clip = buildClip(page.id, { ...LINK_RECT, fromPageId: targetPage.id, sourceRect: { ...LINK_RECT, y: 0.6 } });

  const link = await findTappedLink(services, {
    page,
    point: POINT_IN_LINK,
    annotations: { links: [], clips: [clip] },
  });

  expect(link).toMatchObject({ target: { page: targetPage }, offsetY: 0.6 });
});

test('follows an internal PDF link to a page that has moved', async () => {
  const { services, pdf, tapPage } = await createPdfLinkFixture();

  await applyDocumentEdit(services, createPageMove(getItemAt(pdf.pages, 2), 1));

  expect(await tapPage(pdf.document.id, 0)).toMatchObject({ target: { page: { index: 1 } }, offsetY: 0.4 });
});

test('keeps an internal PDF link within its copy of a file that was merged twice', async () => {
  const { noteId, prependPdf, tapPage } = await createPdfLinkFixture();

  await prependPdf();
  await prependPdf();

  expect(await tapPage(noteId, 3)).toMatchObject({ target: { page: { documentId: noteId, index: 5 } } });
});

test('follows an internal PDF link to the source when its target was not merged', async () => {
  const { pdf, noteId, prependPdf, tapPage } = await createPdfLinkFixture();

  await prependPdf({ firstIndex: 0, lastIndex: 1 });

  expect(await tapPage(noteId, 0)).toMatchObject({ target: { page: getItemAt(pdf.pages, 2) } });
});
