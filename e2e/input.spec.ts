import { expect, type Page, test } from '@playwright/test';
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
  liftPen,
  movePen,
  pressPen,
  type ScreenPoint,
  sendTouchEvent,
} from './support/pen';
import { hasInkAt, readPixelLevels } from './support/pixels';
import { openBlankNote } from './support/tools';

const PEN_PATH = interpolateLine({ x: 300, y: 300 }, { x: 400, y: 400 }, 4);
const PEN_MIDPOINT = { x: 350, y: 350 };
const FINGER_PATH = interpolateLine({ x: 800, y: 700 }, { x: 800, y: 400 }, 4);

const getFirstPage = (page: Page, paneIndex = 0) => getDocumentPage(getPane(page, paneIndex), 1);
const pollInkAt = (page: Page, point: ScreenPoint) => expect.poll(() => hasInkAt(page, point));

async function openPdf(page: Page, file: InputFile) {
  await openApp(page);
  await openDocument(page, await importPdf(page, file));
  await expect(page.getByTestId('pdf-page').first()).toHaveAttribute('data-sharp', 'true');
}

for (const firstContact of ['palm', 'pen']) {
  test(`draws one stroke without scrolling when the ${firstContact} lands first`, async ({ page }) => {
    await openBlankNote(page);
    const initialBox = await getFirstPage(page).boundingBox();

    if (firstContact === 'pen') await pressPen(page, PEN_PATH[0]!);
    await sendTouchEvent(page, 'touchStart', [FINGER_PATH[0]!]);
    if (firstContact === 'palm') await pressPen(page, PEN_PATH[0]!);
    for (const [index, point] of PEN_PATH.entries()) {
      await movePen(page, [point]);
      await sendTouchEvent(page, 'touchMove', [FINGER_PATH[index]!]);
    }
    await liftPen(page, PEN_PATH.at(-1)!);
    await sendTouchEvent(page, 'touchEnd');

    await pollInkAt(page, PEN_MIDPOINT).toBe(true);
    expect(await getFirstPage(page).boundingBox()).toEqual(initialBox);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
}

test('a finger draws until a stylus is used, and then scrolls', async ({ page }) => {
  await openBlankNote(page);
  await dragFingers(page, FINGER_PATH);
  await pollInkAt(page, FINGER_PATH[2]!).toBe(true);

  await drawWithPen(page, PEN_PATH);
  // A touch immediately after a pen stroke counts as the writing hand.
  await expect(async () => {
    await dragFingers(page, FINGER_PATH);
    expect((await getFirstPage(page).boundingBox())?.y).toBeLessThan(0);
  }).toPass();
});

test('a two-finger tap undoes a stroke', async ({ page }) => {
  await openBlankNote(page);
  await dragFingers(page, PEN_PATH);
  await pollInkAt(page, PEN_MIDPOINT).toBe(true);

  const fingers = [
    { x: 700, y: 500 },
    { x: 780, y: 500 },
  ];
  await Promise.all([sendTouchEvent(page, 'touchStart', fingers), sendTouchEvent(page, 'touchEnd')]);
  await pollInkAt(page, PEN_MIDPOINT).toBe(false);
});

test('reopens a document at its last position after a restart', async ({ page }) => {
  await openPdf(page, await createPdfFile('Workbook.pdf', { pageCount: 10 }));
  const fourthPage = getDocumentPage(getPane(page), 4);
  await getPane(page).hover();
  await page.mouse.wheel(0, 5400);
  await expect(fourthPage).toBeInViewport();
  const lastBox = await fourthPage.boundingBox();
  await returnToLibrary(page);
  await expect(page.getByText('Page 4 of 10')).toBeVisible();

  await openApp(page);
  await openDocument(page, 'Workbook');
  await expect(fourthPage).toBeInViewport();
  expect((await fourthPage.boundingBox())?.y).toBeCloseTo(lastBox!.y, 0);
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
  await openBlankNote(page);
  await page.getByRole('button', { name: 'Split view' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Notes/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getFirstPage(page, 1)).toBeInViewport();

  await drawOnPage(getFirstPage(page), interpolateLine({ x: 0.2, y: 0.2 }, { x: 0.4, y: 0.4 }, 4));
  const [midpoint] = await convertToScreen(getFirstPage(page, 1), [{ x: 0.3, y: 0.3 }]);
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
