import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildMask, createTestNote } from '../../../test/fixtures';
import { buildStroke } from '../../../test/strokeFixtures';
import { createTestServices } from '../../../test/testServices';
import type { Page } from '../../domain/entities/page';
import { PdfError } from '../../domain/pdfError';
import { savePassword } from '../../pdf/pdfPasswords';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import { prepareMerge } from '../merge/prepareMerge';
import type { Services } from '../services';
import { type ExportOptions, exportPages, PageTooLargeError, planExport } from './exportPages';
import { loadExportSource } from './loadExportSource';

let services: Services;

beforeEach(async () => {
  services = await createTestServices();
});

function exportParts(parts: Page[][], options: Partial<ExportOptions> = {}) {
  const defaults = { title: 'Notes', outline: [], includesAnnotations: true, describePage: jest.fn() };
  return exportPages(services, { parts, hasEncryptedSource: false }, { ...defaults, ...options });
}

/** Page 1 has the document's own stroke and an OMR attempt's, page 2 only an attempt's, and page 3 only a mask. */
async function createAnnotatedNote() {
  const { document, pages } = await createTestNote(services, { pageCount: 3 });
  const ownStroke = buildStroke(pages[0]!.id);
  const attemptStrokes = pages.slice(0, 2).map((page) => buildStroke(page.id, { omrSessionId: 'attempt' }));
  const after = { strokes: [ownStroke, ...attemptStrokes], masks: [buildMask(pages[2]!.id)] };
  await applyDocumentEdit(services, { documentId: document.id, before: {}, after });
  return { document, pages, ownStroke };
}

function limitOutputPageCount(maxPageCount: number) {
  const { writePdf } = services.pdfClient;
  services.pdfClient.writePdf = async (pages, ...parameters) => {
    if (pages.length > maxPageCount) throw new PdfError('outputTooLarge', 'too many pages');
    return writePdf(pages, ...parameters);
  };
}

test('counts as annotated only the pages that have something to export', async () => {
  const { document, pages } = await createAnnotatedNote();

  expect((await loadExportSource(services, document.id)).annotatedPages).toEqual([pages[0]]);
});

test("draws the document's own ink and not that of OMR attempts", async () => {
  const { pages, ownStroke } = await createAnnotatedNote();
  const describePage = jest.fn();

  await exportParts([pages], { describePage });

  expect(describePage.mock.calls.flatMap(([, annotations]) => annotations.strokes)).toEqual([ownStroke]);
});

test('draws the other ink of a page that has a damaged stroke', async () => {
  const { document, pages, ownStroke } = await createAnnotatedNote();
  const damagedStroke = { ...buildStroke(ownStroke.pageId), points: new Uint8Array(20) };
  await applyDocumentEdit(services, { documentId: document.id, before: {}, after: { strokes: [damagedStroke] } });
  const describePage = jest.fn();

  await exportParts([pages], { describePage });

  expect(describePage.mock.calls.flatMap(([, annotations]) => annotations.strokes)).toEqual([ownStroke]);
});

test('draws no ink when annotations are excluded', async () => {
  const { pages } = await createAnnotatedNote();
  const describePage = jest.fn();

  await exportParts([pages], { describePage, includesAnnotations: false });

  expect(describePage.mock.calls.map(([, annotations]) => annotations.strokes)).toEqual([[], [], []]);
});

test("writes the heading of a merged source to the file's outline", async () => {
  const sourceDocumentId = (await createTestPdfDocument(services, { pages: [{}] })).document.id;
  const targetDocumentId = (await createTestNote(services)).document.id;
  const mergeEdit = await prepareMerge(services, { sourceDocumentId, targetDocumentId, insertionIndex: 1 });
  await applyDocumentEdit(services, mergeEdit);
  const { pages, outline } = await loadExportSource(services, targetDocumentId);

  const [file] = await exportParts([pages], { outline });

  expect(await services.pdfClient.getOutline(file!.path)).toEqual([
    { title: 'Workbook', depth: 0, sourcePageIndex: 1 },
  ]);
});

test('splits a part that exceeds the output limit into numbered parts', async () => {
  const { pages } = await createTestNote(services, { pageCount: 5 });
  limitOutputPageCount(2);

  expect(await exportParts([pages])).toMatchObject([
    { fileName: 'Notes (1-3).pdf', pages: pages.slice(0, 2) },
    { fileName: 'Notes (2-3).pdf', pages: pages.slice(2, 3) },
    { fileName: 'Notes (3-3).pdf', pages: pages.slice(3) },
  ]);
});

test('does not move progress back when a part is split', async () => {
  const { pages } = await createTestNote(services, { pageCount: 2 });
  limitOutputPageCount(1);
  const { writePdf } = services.pdfClient;
  services.pdfClient.writePdf = (outputPages, outputPath, options) => {
    options?.onProgress?.(0.5);
    return writePdf(outputPages, outputPath, options);
  };
  const onProgress = jest.fn();

  await exportParts([pages], { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [0.75]]);
});

test('names a page that exceeds the output limit alone', async () => {
  const { pages } = await createTestNote(services, { pageCount: 2 });
  limitOutputPageCount(0);

  await expect(exportParts([pages.slice(1)])).rejects.toEqual(new PageTooLargeError(1));
});

test('stops after two attempts when no page fits the output limit', async () => {
  const { pages } = await createTestNote(services, { pageCount: 64 });
  limitOutputPageCount(0);
  const writePdf = jest.spyOn(services.pdfClient, 'writePdf');

  await expect(exportParts([pages])).rejects.toThrow(PageTooLargeError);
  expect(writePdf).toHaveBeenCalledTimes(2);
});

test('deletes the earlier parts when the disk fills up', async () => {
  const { pages } = await createTestNote(services);
  const { writeBytes } = services.fileStorage;
  jest
    .spyOn(services.fileStorage, 'writeBytes')
    .mockImplementationOnce(writeBytes)
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(exportParts([pages, pages])).rejects.toThrow('ENOSPC');
  expect(await services.fileStorage.listFiles('temporary')).toEqual([]);
});

test('reports an encrypted source among the selected pages', async () => {
  const { pages, filePath } = await createTestPdfDocument(services, { pages: [{}], password: 'secret' });
  await savePassword(services.secureStorage, filePath, 'secret');

  expect(await planExport(services, pages)).toMatchObject({ hasEncryptedSource: true });
});
