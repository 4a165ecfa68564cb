import { expect } from '@playwright/test';
import { PDFName } from 'pdf-lib';
import { buildPdf, buildPdfWithContent, drawImageObject, registerNoiseImage } from './support/pdfFiles';
import { getBrightness, selectPages, test } from './support/pdfWorker';

const BLACK_IMAGE_OPERATORS = '600 0 0 900 0 0 cm/Black#20pixel Do';

test('keeps one copy of an image that 50 pages share', async ({ pdfTools }) => {
  const pdf = await buildPdf({ pageCount: 50 });
  const image = registerNoiseImage(pdf, 500_000);
  for (const page of pdf.getPages()) drawImageObject(page, image);
  const sourceBytes = await pdf.save();

  const outputPath = await pdfTools.writeFile(selectPages(await pdfTools.addFile(sourceBytes), pdf.getPageIndices()));

  expect(await pdfTools.fileStorage.getSize(outputPath)).toBeLessThan(sourceBytes.length * 1.1);
});

/** Returns a PDF whose page has `operators` as its content, and the image that `BLACK_IMAGE_OPERATORS` draws. */
async function buildPdfWithBlackImage(operators: string) {
  const pdf = await buildPdfWithContent(operators);
  const { context } = pdf;
  const { node } = pdf.getPage(0);
  const imageFields = { Subtype: 'Image', Width: 1, Height: 1, ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  node.setXObject(PDFName.of('Black pixel'), context.register(context.stream(Uint8Array.of(0), imageFields)));
  return { pdf, context, node };
}

test("keeps an image that a form draws from its page's resources", async ({ pdfTools }) => {
  const { pdf, context, node } = await buildPdfWithBlackImage('/Form Do');
  const form = context.stream(BLACK_IMAGE_OPERATORS, { Subtype: 'Form', BBox: [0, 0, 600, 900] });
  node.setXObject(PDFName.of('Form'), context.register(form));

  const outputPath = await pdfTools.writeFile(selectPages(await pdfTools.addFile(await pdf.save()), [0]));

  expect(getBrightness(await pdfTools.renderPage(outputPath), { x: 300, y: 300 })).toBe(0);
});

test("keeps an image that a Type 3 glyph draws from its page's resources", async ({ pdfTools }) => {
  const { pdf, context, node } = await buildPdfWithBlackImage('BT /Glyphs 1 Tf (a) Tj ET');
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, 0, 600, 900],
    FontMatrix: [1, 0, 0, 1, 0, 0],
    CharProcs: { a: context.register(context.stream(`600 0 d0 ${BLACK_IMAGE_OPERATORS}`)) },
    Encoding: { Differences: [97, 'a'] },
    FirstChar: 97,
    LastChar: 97,
    Widths: [600],
  });
  node.setFontDictionary(PDFName.of('Glyphs'), context.register(font));

  const outputPath = await pdfTools.writeFile(selectPages(await pdfTools.addFile(await pdf.save()), [0]));

  expect(getBrightness(await pdfTools.renderPage(outputPath), { x: 300, y: 300 })).toBe(0);
});

// This fails without patches/pdfjs-dist.
test('copies only the images that a page uses from a resource dictionary that all pages share', async ({
  pdfTools,
}) => {
  const pdf = await buildPdf({ pageCount: 5, drawPage: () => {} });
  const sharedResources = pdf.context.register(pdf.context.obj({}));
  for (const page of pdf.getPages()) {
    page.node.set(PDFName.Resources, sharedResources);
    drawImageObject(page, registerNoiseImage(pdf, 100_000));
  }

  const outputPath = await pdfTools.writeFile(selectPages(await pdfTools.addFile(await pdf.save()), [2]));

  expect((await pdfTools.fileStorage.getSize(outputPath))! / 100_000).toBeCloseTo(1, 1);
});

// This fails without patches/pdfjs-dist.
test('copies a page when the structure tree lies in a range that is not loaded', async ({ pdfTools }) => {
  const pdf = await buildPdf();
  const { context } = pdf;
  registerNoiseImage(pdf, 100_000);
  const classMap = context.register(context.obj({}));
  registerNoiseImage(pdf, 100_000);
  pdf.catalog.set(PDFName.of('StructTreeRoot'), context.obj({ Type: 'StructTreeRoot', ClassMap: classMap }));
  const sourcePath = await pdfTools.addFile(await pdf.save({ useObjectStreams: false }));

  expect(await pdfTools.readTexts(await pdfTools.writeFile(selectPages(sourcePath, [0])))).toEqual(['Page 1']);
});
