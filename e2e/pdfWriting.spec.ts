import { expect } from '@playwright/test';
import { degrees, PDFHexString, PDFName } from 'pdf-lib';
import { decodeBase64, encodeBase64 } from '../mobile/src/domain/base64';
import { PAPER_DIMENSIONS } from '../mobile/src/domain/entities/page';
import type { InkShape, TextLine } from '../mobile/src/domain/export/pageGraphics';
import { getDistance, type Point, type Size } from '../mobile/src/domain/geometry';
import { encodePoints } from '../mobile/src/domain/ink/strokeCodec';
import { buildLinePoints } from '../mobile/test/strokeFixtures';
import { buildPdf, buildPdfWithContent, drawImageObject, encryptPdf, registerNoiseImage } from './support/pdfFiles';
import { findInkCenter, getBrightness, listDarkPoints, selectPages, test } from './support/pdfWorker';

const { A4 } = PAPER_DIMENSIONS;
const DASH_CENTER = { x: 80, y: 300 };

function buildInk(corners: Point[], pageSize: Size, fields: Partial<InkShape> = {}): InkShape {
  const points = corners.slice(1).flatMap((corner, index) => buildLinePoints(corners[index]!, corner));
  const encodedPoints = encodeBase64(encodePoints(points, pageSize));
  return { tool: 'pen', color: '#000000', width: 2, opacity: 1, encodedPoints, ...fields };
}

function buildDash(pageSize: Size = A4): InkShape {
  const endPoints = [-20, 20].map((offsetX) => ({ x: DASH_CENTER.x + offsetX, y: DASH_CENTER.y }));
  return buildInk(endPoints, pageSize);
}

function buildTextLine(text: string): TextLine {
  const width = 20 * [...text].length;
  return { text, x: 0, baselineY: 50, width, fontSize: 24, fontWeight: 'regular', color: '#000000' };
}

test('places ink within 1 pt on an asymmetric crop box at every rotation', async ({ pdfTools }) => {
  const pdf = await buildPdf({
    pageCount: 4,
    drawPage(page, pageIndex) {
      page.setCropBox(30, 110, 400, 500);
      page.setRotation(degrees(pageIndex * 90));
    },
  });
  const sourcePath = await pdfTools.addFile(await pdf.save());
  const graphics = (await pdfTools.client.getPageSizes(sourcePath)).map((pageSize) => ({
    pageSize,
    inkShapes: [buildDash(pageSize)],
  }));

  const outputPath = await pdfTools.writeFile(selectPages(sourcePath, [0, 1, 2, 3]), graphics);

  for (const pageIndex of graphics.keys()) {
    const inkCenter = findInkCenter(await pdfTools.renderPage(outputPath, pageIndex));
    expect(getDistance(inkCenter, DASH_CENTER)).toBeLessThan(1);
  }
});

test('draws a self-crossing highlight in one even colour that leaves black content black', async ({ pdfTools }) => {
  const pdf = await buildPdf({ drawPage: (page) => page.drawCircle({ x: 130, y: A4.height - 200, size: 4 }) });
  const sourcePath = await pdfTools.addFile(await pdf.save());
  const corners = [
    { x: 100, y: 200 },
    { x: 300, y: 200 },
    { x: 200, y: 100 },
    { x: 200, y: 300 },
  ];
  const highlight = buildInk(corners, A4, { tool: 'highlighter', color: '#00AAFF', width: 14, opacity: 0.4 });

  const outputPath = await pdfTools.writeFile(selectPages(sourcePath, [0]), [{ pageSize: A4, inkShapes: [highlight] }]);

  const raster = await pdfTools.renderPage(outputPath);
  expect(getBrightness(raster, { x: 160, y: 200 })).toBeLessThan(240);
  expect(getBrightness(raster, { x: 200, y: 200 })).toBe(getBrightness(raster, { x: 160, y: 200 }));
  expect(getBrightness(raster, { x: 130, y: 200 })).toBe(0);
});

test('draws every glyph of a Korean memo', async ({ pdfTools }) => {
  const line = buildTextLine('오답노트다시풀기똠뷁쀍');

  const outputPath = await pdfTools.writeFile([A4], [{ pageSize: A4, memoLines: [line] }]);

  const darkPoints = listDarkPoints(await pdfTools.renderPage(outputPath));
  const glyphShapes = [...line.text].map((_, index) =>
    darkPoints
      .filter(({ x }) => Math.floor(x / 20) === index)
      .map(({ x, y }) => [x % 20, y])
      .join(),
  );
  expect(glyphShapes).not.toContain('');
  // Missing glyphs would all be the same box.
  expect(new Set(glyphShapes).size).toBe(glyphShapes.length);
});

test('draws a character that the typeface lacks with a system font', async ({ pdfTools }) => {
  const outputPath = await pdfTools.writeFile([A4], [{ pageSize: A4, memoLines: [buildTextLine('א')] }]);

  expect(listDarkPoints(await pdfTools.renderPage(outputPath))).not.toHaveLength(0);
  expect(await pdfTools.readTexts(outputPath)).toEqual(['']);
});

test('shows the page around a character that is drawn as an image', async ({ pdfTools }) => {
  const outputPath = await pdfTools.writeFile([A4], [{ pageSize: A4, memoLines: [buildTextLine('א')] }]);

  expect(getBrightness(await pdfTools.renderPage(outputPath), { x: 10, y: 26 })).toBe(255);
});

test('blends a PNG clip with its page by the alpha of each pixel', async ({ pdfTools }) => {
  // One row of three #404040 pixels, whose alpha is 0, 128 and 255.
  const pngBytes = decodeBase64(
    'iVBORw0KGgoAAAANSUhEUgAAAAMAAAABCAYAAAAb4BS0AAAAEklEQVR42mNwcHBgAOIGIP4PABNMA8BIMmI2AAAAAElFTkSuQmCC',
  );
  const image = { imagePath: await pdfTools.addFile(pngBytes), x: 0, y: 0, w: 300, h: 100 };

  const outputPath = await pdfTools.writeFile([A4], [{ pageSize: A4, backgroundColor: '#C0C0C0', images: [image] }]);

  const raster = await pdfTools.renderPage(outputPath);
  const expected = [0xc0, 0x80, 0x40].map((brightness) => expect.closeTo(brightness, -1));
  expect([50, 150, 250].map((x) => getBrightness(raster, { x, y: 50 }))).toEqual(expected);
});

test('orders repeated, blank and encrypted pages from several files as requested', async ({ pdfTools }) => {
  const encryptedPath = await pdfTools.addFile(await encryptPdf(await buildPdf({ pageCount: 3 }), 'secret'), 'secret');
  const plainPath = await pdfTools.addFile(await (await buildPdf({ pageCount: 9 })).save());

  const outputPath = await pdfTools.writeFile([
    ...selectPages(encryptedPath, [2, 0]),
    A4,
    ...selectPages(plainPath, [8, 6, 8]),
    ...selectPages(encryptedPath, [2]),
  ]);

  expect(await pdfTools.readTexts(outputPath)).toEqual([
    'Page 3',
    'Page 1',
    '',
    'Page 9',
    'Page 7',
    'Page 9',
    'Page 3',
  ]);
});

test('draws on only one of two copies of a page', async ({ pdfTools }) => {
  const sourcePath = await pdfTools.addFile(await (await buildPdf()).save());

  const outputPath = await pdfTools.writeFile(selectPages(sourcePath, [0, 0]), [
    { pageSize: A4, inkShapes: [buildDash()] },
  ]);

  expect(getBrightness(await pdfTools.renderPage(outputPath, 0), DASH_CENTER)).toBe(0);
  expect(getBrightness(await pdfTools.renderPage(outputPath, 1), DASH_CENTER)).toBe(255);
});

test('places ink on a page whose content never restores its graphics state', async ({ pdfTools }) => {
  const sourcePath = await pdfTools.addFile(await (await buildPdfWithContent('0.5 0 0 0.5 0 0 cm q q')).save());

  const outputPath = await pdfTools.writeFile(selectPages(sourcePath, [0]), [
    { pageSize: A4, inkShapes: [buildDash()] },
  ]);

  expect(getBrightness(await pdfTools.renderPage(outputPath), DASH_CENTER)).toBe(0);
});

test('keeps the visibility of each layer', async ({ pdfTools }) => {
  const pdf = await buildPdfWithContent('/OC /Shown BDC 0 0 100 842 re f EMC /OC /Hidden BDC 200 0 100 842 re f EMC');
  const { context } = pdf;
  const registerLayer = (name: string) =>
    context.register(context.obj({ Type: 'OCG', Name: PDFHexString.fromText(name) }));
  const layers = { Shown: registerLayer('문제'), Hidden: registerLayer('정답') };
  pdf.getPage(0).node.set(PDFName.Resources, context.obj({ Properties: layers }));
  pdf.catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: Object.values(layers), D: { OFF: [layers.Hidden] } }),
  );

  const outputPath = await pdfTools.writeFile(selectPages(await pdfTools.addFile(await pdf.save()), [0]));

  const raster = await pdfTools.renderPage(outputPath);
  expect([50, 250].map((x) => getBrightness(raster, { x, y: 300 }))).toEqual([0, 255]);
});

test('writes a nested outline', async ({ pdfTools }) => {
  const outline = [
    { title: '생명과학', depth: 0, sourcePageIndex: 0 },
    { title: '세포', depth: 1, sourcePageIndex: 0 },
    { title: '효소', depth: 1, sourcePageIndex: 1 },
    { title: 'Summary', depth: 0, sourcePageIndex: 2 },
  ];

  await pdfTools.client.writePdf([A4, A4, A4], 'temporary/output', { outline });

  expect(await pdfTools.client.getOutline('temporary/output')).toEqual(outline);
});

test('reports progress while it copies pages', async ({ pdfTools }) => {
  const pdf = await buildPdf({ pageCount: 4 });
  for (const page of pdf.getPages()) drawImageObject(page, registerNoiseImage(pdf, 100_000));
  const pages = selectPages(await pdfTools.addFile(await pdf.save()), pdf.getPageIndices());
  const fractions: number[] = [];

  await pdfTools.client.writePdf(pages, 'temporary/output', { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions[0]).toBeLessThan(0.25);
});
