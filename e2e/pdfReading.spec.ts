import { expect } from '@playwright/test';
import { degrees, PDFDocument, PDFHexString, PDFName } from 'pdf-lib';
import { getDistance } from '../mobile/src/domain/geometry';
import { buildPdf } from './support/pdfFiles';
import { findInkCenter, test } from './support/pdfWorker';

test('reports the displayed size of each page', async ({ pdfTools }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage([595, 842]);
  pdf.addPage([600, 800]).setCropBox(50, 20, 516, 729);
  pdf.addPage([842, 1191]).setRotation(degrees(90));
  pdf.addPage([1800, 3600]).node.set(PDFName.of('UserUnit'), pdf.context.obj(10));

  expect(await pdfTools.client.getPageSizes(await pdfTools.addFile(await pdf.save()))).toEqual([
    { width: 595, height: 842 },
    { width: 516, height: 729 },
    { width: 1191, height: 842 },
    { width: 1800, height: 3600 },
  ]);
});

test('positions text where it renders on a cropped, rotated page with a UserUnit', async ({ pdfTools }) => {
  const pdf = await buildPdf({
    drawPage(page, _pageIndex, font) {
      page.drawText('HHHH', { x: 100, y: 150, size: 10, font });
      page.setCropBox(40, 70, 200, 300);
      page.setRotation(degrees(90));
      page.node.set(PDFName.of('UserUnit'), page.doc.context.obj(2));
    },
  });
  const filePath = await pdfTools.addFile(await pdf.save());

  const { x, y, w, h } = (await pdfTools.client.getText({ filePath, sourcePageIndex: 0 })).runs[0]!;

  const inkCenter = findInkCenter(await pdfTools.renderPage(filePath));
  expect(getDistance({ x: x + w / 2, y: y + h / 2 }, inkCenter)).toBeLessThan(1);
});

test('reads Korean text in a font that the file does not embed', async ({ pdfTools }) => {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage();
  const descendantFont = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: 'HYSMyeongJo-Medium',
    FontDescriptor: { Type: 'FontDescriptor', FontName: 'HYSMyeongJo-Medium', Flags: 6 },
    CIDSystemInfo: {
      Registry: PDFHexString.fromText('Adobe'),
      Ordering: PDFHexString.fromText('Korea1'),
      Supplement: 1,
    },
  };
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    Encoding: 'UniKS-UCS2-H',
    DescendantFonts: [descendantFont],
  });
  node.setFontDictionary(PDFName.of('Korean'), context.register(font));
  node.addContentStream(context.register(context.stream('BT /Korean 12 Tf 72 700 Td <AD6DC5B4> Tj ET')));

  expect(await pdfTools.readTexts(await pdfTools.addFile(await pdf.save()))).toEqual(['국어']);
});

test('lists an outline heading that has no destination at the page of its first child', async ({ pdfTools }) => {
  const pdf = await buildPdf({ pageCount: 3 });
  const { context } = pdf;
  const child = context.obj({ Title: PDFHexString.fromText('미분'), Dest: [pdf.getPage(2).ref, 'Fit'] });
  const heading = context.obj({ Title: PDFHexString.fromText('수학'), First: context.register(child) });
  pdf.catalog.set(PDFName.of('Outlines'), context.obj({ First: context.register(heading) }));

  expect(await pdfTools.client.getOutline(await pdfTools.addFile(await pdf.save()))).toEqual([
    { title: '수학', depth: 0, sourcePageIndex: 2 },
    { title: '미분', depth: 1, sourcePageIndex: 2 },
  ]);
});

test('lists an internal link with its rectangle and target position', async ({ pdfTools }) => {
  const pdf = await PDFDocument.create();
  const sourcePage = pdf.addPage([400, 800]);
  const targetPage = pdf.addPage([400, 800]);
  const link = { Subtype: 'Link', Rect: [100, 400, 300, 600], Dest: [targetPage.ref, 'XYZ', 0, 200, null] };
  sourcePage.node.addAnnot(pdf.context.register(pdf.context.obj(link)));
  const filePath = await pdfTools.addFile(await pdf.save());

  expect(await pdfTools.client.getLinks({ filePath, sourcePageIndex: 0 })).toEqual([
    { x: 0.25, y: 0.25, w: 0.5, h: 0.25, targetSourcePageIndex: 1, targetOffsetY: 0.75 },
  ]);
});

test('fills the image with the requested region', async ({ pdfTools }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage([400, 400]).drawCircle({ x: 250, y: 50, size: 5 });
  const filePath = await pdfTools.addFile(await pdf.save());
  const size = { width: 400, height: 400 };
  const region = { x: 0.5, y: 0.5, w: 0.5, h: 0.5 };

  const png = await pdfTools.client.renderImage({ filePath, sourcePageIndex: 0 }, { ...size, region, format: 'png' });

  const image = { x: 0, y: 0, w: 400, h: 400, imagePath: await pdfTools.addFile(png) };
  const imagePdfPath = await pdfTools.writeFile([size], [{ pageSize: size, images: [image] }]);
  expect(getDistance(findInkCenter(await pdfTools.renderPage(imagePdfPath)), { x: 100, y: 300 })).toBeLessThan(1);
});
