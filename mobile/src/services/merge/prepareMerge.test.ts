import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildClip, buildMask, createTestNote } from '../../../test/fixtures';
import { buildStroke } from '../../../test/strokeFixtures';
import { createTestServices } from '../../../test/testServices';
import { listAnnotations } from '../../db/repositories/annotationRepository';
import { listOutlineEntries } from '../../db/repositories/attachmentRepository';
import { findDocument } from '../../db/repositories/documentRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { getItemAt } from '../../domain/collections';
import { type DocumentContent, invertEdit, PageLimitError } from '../../domain/documentEdit';
import { MAX_PAGE_COUNT } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import { arrangeOutline } from '../../domain/outline';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import { preparePageDeletion } from '../documents/preparePageDeletion';
import { STORED_FILES_DIRECTORY } from '../storedFiles';
import { type MergeRequest, prepareMerge } from './prepareMerge';

function buildOutlineEntry(page: Page, title: string, depth: number) {
  return { id: title, documentId: page.documentId, targetPageId: page.id, title, depth, sortOrder: depth };
}

/** Stores a 3-page PDF titled "Workbook" and a note to merge it into. */
async function createMergeFixture(targetPageCount = 2) {
  const services = await createTestServices();
  const { database } = services;
  const source = await createTestPdfDocument(services, { pages: [{}, {}, {}] });
  const target = await createTestNote(services, { pageCount: targetPageCount });
  const [sourceDocumentId, targetDocumentId] = [source.document.id, target.document.id];
  const listTargetPages = () => listPages(database, targetDocumentId);
  return {
    services,
    source,
    target,
    listTargetPages,
    getSourcePage: (index: number) => getItemAt(source.pages, index),
    addContent: (after: DocumentContent, documentId = sourceDocumentId) =>
      applyDocumentEdit(services, { documentId, before: {}, after }),
    async mergeSource(request: Partial<MergeRequest> = {}) {
      const defaults = { sourceDocumentId, targetDocumentId, insertionIndex: targetPageCount };
      return applyDocumentEdit(services, await prepareMerge(services, { ...defaults, ...request }));
    },
    async listTargetAnnotations() {
      const pageIds = (await listTargetPages()).map((page) => page.id);
      return listAnnotations(database, pageIds);
    },
    async listTargetOutline() {
      const outline = arrangeOutline(await listOutlineEntries(database, targetDocumentId), await listTargetPages());
      return outline.map(({ title, depth, pageIndex }) => ({ title, depth, pageIndex }));
    },
  };
}

test('appends the source pages in order', async () => {
  const { mergeSource, listTargetPages } = await createMergeFixture();

  await mergeSource();

  expect((await listTargetPages()).map((page) => page.sourcePageIndex)).toEqual([null, null, 0, 1, 2]);
});

test('inserts sourceRange at insertionIndex', async () => {
  const { mergeSource, listTargetPages } = await createMergeFixture();

  await mergeSource({ sourceRange: { firstIndex: 1, lastIndex: 2 }, insertionIndex: 1 });

  expect((await listTargetPages()).map((page) => page.sourcePageIndex)).toEqual([null, 1, 2, null]);
});

test('sets the kind of the target to merged', async () => {
  const { services, target, mergeSource } = await createMergeFixture();

  await mergeSource();

  expect(await findDocument(services.database, target.document.id)).toMatchObject({ kind: 'merged', pageCount: 5 });
});

test('stores one file for a PDF that is merged twice', async () => {
  const { services, source, mergeSource } = await createMergeFixture();

  await mergeSource();
  await mergeSource();

  expect(await services.fileStorage.listFiles(STORED_FILES_DIRECTORY)).toEqual([source.filePath]);
});

test('keeps the merged pages when a source page is deleted', async () => {
  const { services, mergeSource, getSourcePage, listTargetPages } = await createMergeFixture();
  await mergeSource();
  const expectedPages = await listTargetPages();

  await applyDocumentEdit(services, await preparePageDeletion(services, getSourcePage(0)));

  expect(await listTargetPages()).toEqual(expectedPages);
});

test('copies ink, except that of OMR attempts', async () => {
  const { addContent, mergeSource, getSourcePage, listTargetAnnotations } = await createMergeFixture();
  const pageId = getSourcePage(0).id;
  await addContent({
    strokes: [buildStroke(pageId, { color: '#111111' }), buildStroke(pageId, { omrSessionId: 'attempt' })],
  });

  await mergeSource();

  expect((await listTargetAnnotations()).strokes).toMatchObject([{ color: '#111111' }]);
});

test('leaves the annotations of the source unchanged', async () => {
  const { services, addContent, mergeSource, getSourcePage } = await createMergeFixture();
  const mask = buildMask(getSourcePage(0).id);
  await addContent({ masks: [mask] });

  await mergeSource();

  expect((await listAnnotations(services.database, [mask.pageId])).masks).toEqual([mask]);
});

test('points a link between inserted pages at the copy', async () => {
  const fixture = await createMergeFixture();
  const linkTarget = { targetDocId: fixture.source.document.id, targetPageId: fixture.getSourcePage(2).id };
  await fixture.addContent({ links: [{ ...buildMask(fixture.getSourcePage(0).id), ...linkTarget }] });

  await fixture.mergeSource();

  const copiedPage = getItemAt(await fixture.listTargetPages(), 4);
  expect((await fixture.listTargetAnnotations()).links).toMatchObject([
    { targetDocId: copiedPage.documentId, targetPageId: copiedPage.id },
  ]);
});

test('keeps the target of a link that leaves sourceRange', async () => {
  const fixture = await createMergeFixture();
  const linkTarget = { targetDocId: fixture.source.document.id, targetPageId: fixture.getSourcePage(2).id };
  await fixture.addContent({ links: [{ ...buildMask(fixture.getSourcePage(0).id), ...linkTarget }] });

  await fixture.mergeSource({ sourceRange: { firstIndex: 0, lastIndex: 1 } });

  expect((await fixture.listTargetAnnotations()).links).toMatchObject([linkTarget]);
});

test('keeps the reference between the clips of one question', async () => {
  const { addContent, mergeSource, getSourcePage, listTargetAnnotations } = await createMergeFixture();
  const firstClip = buildClip(getSourcePage(0).id);
  await addContent({ clips: [firstClip, buildClip(getSourcePage(1).id, { firstClipId: firstClip.id, createdAt: 2 })] });

  await mergeSource();

  const { clips } = await listTargetAnnotations();
  expect(getItemAt(clips, 1).firstClipId).toBe(getItemAt(clips, 0).id);
});

test('nests the source outline below one heading', async () => {
  const { addContent, mergeSource, getSourcePage, listTargetOutline } = await createMergeFixture();
  await addContent({
    outlineEntries: [
      buildOutlineEntry(getSourcePage(0), 'Cells', 0),
      buildOutlineEntry(getSourcePage(2), 'Enzymes', 1),
    ],
  });

  await mergeSource();

  expect(await listTargetOutline()).toEqual([
    { title: 'Workbook', depth: 0, pageIndex: 2 },
    { title: 'Cells', depth: 1, pageIndex: 2 },
    { title: 'Enzymes', depth: 2, pageIndex: 4 },
  ]);
});

test('gives the heading the depth of the section that follows it', async () => {
  const { target, addContent, mergeSource, listTargetOutline } = await createMergeFixture();
  const outlineEntries = target.pages.map((page) => buildOutlineEntry(page, `Level${page.index}`, page.index));
  await addContent({ outlineEntries }, target.document.id);

  await mergeSource({ insertionIndex: 1 });

  expect(await listTargetOutline()).toContainEqual({ title: 'Workbook', depth: 1, pageIndex: 1 });
});

test('is undone by one inverse edit', async () => {
  const { services, target, mergeSource } = await createMergeFixture();

  await applyDocumentEdit(services, invertEdit(await mergeSource()));

  expect(await findDocument(services.database, target.document.id)).toEqual(target.document);
});

test('restores a deleted merged page with its file on undo', async () => {
  const { services, mergeSource, listTargetPages } = await createMergeFixture();
  await mergeSource();
  const expectedPages = await listTargetPages();

  const deletion = await applyDocumentEdit(services, await preparePageDeletion(services, getItemAt(expectedPages, 3)));
  await applyDocumentEdit(services, invertEdit(deletion));

  expect(await listTargetPages()).toEqual(expectedPages);
});

test('accepts a merge that reaches the page limit', async () => {
  const { mergeSource, listTargetPages } = await createMergeFixture(MAX_PAGE_COUNT - 3);

  await mergeSource();

  expect(await listTargetPages()).toHaveLength(MAX_PAGE_COUNT);
});

test('refuses to prepare a merge over the page limit', async () => {
  const { services, source, target } = await createMergeFixture(MAX_PAGE_COUNT - 2);
  const request = { sourceDocumentId: source.document.id, targetDocumentId: target.document.id, insertionIndex: 0 };

  await expect(prepareMerge(services, request)).rejects.toThrow(PageLimitError);
});
