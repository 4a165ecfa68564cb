import { getDistance } from '@galpi/mobile/src/domain/geometry';
import { expect, type Page, test } from '@playwright/test';
import { degrees, rgb } from 'pdf-lib';
import { importPdf, openApp, openDocument, returnToLibrary } from './support/library';
import { buildPdf, createInputFile, createPdfFile, type InputFile } from './support/pdfFiles';
import {
  convertToScreen,
  dragFingers,
  drawOnPage,
  drawWithPen,
  getDocumentPage,
  getPane,
  interpolateLine,
  waitForSettledBox,
} from './support/pen';
import { findInkCentroid, pollInkAt, readPixelLevels } from './support/pixels';
import { openSplitView, pressButton } from './support/reader';
import { openBlankNote } from './support/tools';

async function openPdf(page: Page, file: InputFile) {
  await openApp(page);
  await openDocument(page, await importPdf(page, file));
  await expect(page.getByTestId('pdf-page').first()).toHaveAttribute('data-sharp', 'true');
  await waitForSettledBox(getDocumentPage(getPane(page), 1));
}

test('displays each saved stroke when a note is reopened', async ({ page }) => {
  await openBlankNote(page);
  const paths = [300, 600].map((x) => interpolateLine({ x, y: 300 }, { x: x + 100, y: 400 }, 4));
  for (const path of paths) await drawWithPen(page, path);
  await returnToLibrary(page);

  await openDocument(page, 'Notes');
  for (const path of paths) await pollInkAt(page, path[2]!).toBe(true);
});

test('reopens a document at its last position after a restart', async ({ page }) => {
  await openPdf(page, await createPdfFile('Workbook.pdf', { pageCount: 10 }));
  const fourthPage = getDocumentPage(getPane(page), 4);
  await getPane(page).hover();
  await page.mouse.wheel(0, 5400);
  await expect(fourthPage).toBeInViewport();
  const lastBox = await waitForSettledBox(fourthPage);
  await returnToLibrary(page);
  await expect(page.getByText('Page 4 of 10')).toBeVisible();

  await openApp(page);
  await openDocument(page, 'Workbook');
  expect((await waitForSettledBox(fourthPage)).y).toBeCloseTo(lastBox.y, 0);
});

test('displays ink within 1 pt of its target on an asymmetric crop box at every rotation', async ({ page }) => {
  // A ring is printed 60 pt from the left of the crop box and 48 pt from its bottom. `target` is its displayed centre.
  const cases = [
    { rotation: 90, target: { x: 0.4, y: 0.3 }, widthPt: 120 },
    { rotation: 180, target: { x: 0.7, y: 0.4 }, widthPt: 200 },
    { rotation: 270, target: { x: 0.6, y: 0.7 }, widthPt: 120 },
  ];
  const file = await createPdfFile('Rotated.pdf', {
    pageCount: cases.length,
    drawPage(pdfPage, pageIndex) {
      pdfPage.setCropBox(30, 110, 200, 120);
      pdfPage.setRotation(degrees(cases[pageIndex]!.rotation));
      pdfPage.drawCircle({ x: 30 + 60, y: 110 + 48, size: 10, borderWidth: 2, borderColor: rgb(0, 0, 0) });
    },
  });
  await openPdf(page, file);
  await pressButton(page, 'Page layout');
  await page.getByRole('radio', { name: '4 pages' }).click();

  for (const [pageIndex, { target, widthPt }] of cases.entries()) {
    const pdfPage = getDocumentPage(getPane(page), pageIndex + 1);
    await drawOnPage(pdfPage, [target]);

    const pixelsPerPoint = (await waitForSettledBox(pdfPage)).width / widthPt;
    const center = (await convertToScreen(pdfPage, [target]))[0]!;
    const measureErrorPt = async () => {
      const dotCenter = await findInkCentroid(page, center, 5 * pixelsPerPoint);
      const ringCenter = await findInkCentroid(page, center, 20 * pixelsPerPoint);
      return getDistance(dotCenter, ringCenter) / pixelsPerPoint;
    };
    await pollInkAt(page, { x: center.x + 10 * pixelsPerPoint, y: center.y }).toBe(true);
    await expect.poll(measureErrorPt).toBeLessThan(1);
  }
});

test('6 pt text is sharp after a pinch to 400%', async ({ page }) => {
  const file = await createPdfFile('Small print.pdf', {
    drawPage: (pdfPage, _pageIndex, font) => pdfPage.drawText('HEMOGLOBIN', { x: 280, y: 670, size: 6, font }),
  });
  await openPdf(page, file);
  await dragFingers(
    page,
    interpolateLine({ x: 550, y: 400 }, { x: 400, y: 400 }, 3),
    interpolateLine({ x: 650, y: 400 }, { x: 800, y: 400 }, 3),
  );

  async function measureBlurRatio() {
    const levels = await readPixelLevels(page, { x: 500, y: 370, width: 200, height: 80 });
    const inkLevels = levels.filter((level) => level < 215);
    return inkLevels.filter((level) => level > 40).length / inkLevels.length;
  }
  await expect.poll(measureBlurRatio).toBeLessThan(0.4);
});

test('a stroke in one pane appears in the other pane of the same document', async ({ page }) => {
  const leftPage = await openBlankNote(page);
  const rightPage = getDocumentPage(getPane(page, 1), 1);
  await openSplitView(page, 'Notes');

  await drawOnPage(leftPage, interpolateLine({ x: 0.2, y: 0.2 }, { x: 0.4, y: 0.4 }, 4));
  const [midpoint] = await convertToScreen(rightPage, [{ x: 0.3, y: 0.3 }]);
  await pollInkAt(page, midpoint!).toBe(true);
});

test.describe('dark theme', () => {
  test.use({ colorScheme: 'dark' });

  test('keeps the colours of a page that another app annotated', async ({ page }) => {
    const pdf = await buildPdf();
    const rect = [250, 620, 350, 720];
    const appearance = pdf.context.register(
      pdf.context.stream('0 g 250 620 100 100 re f', { Subtype: 'Form', BBox: rect }),
    );
    const annotation = pdf.context.obj({ Type: 'Annot', Subtype: 'Square', Rect: rect, F: 4, AP: { N: appearance } });
    pdf.getPage(0).node.addAnnot(pdf.context.register(annotation));
    await openPdf(page, createInputFile('Annotated.pdf', await pdf.save()));

    const levels = await readPixelLevels(page, { x: 400, y: 400, width: 200, height: 1 });
    expect({ paper: levels[0], annotation: levels.at(-1) }).toEqual({ paper: 255, annotation: 0 });
  });
});
