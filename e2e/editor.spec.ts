import { expect, type Page, test } from '@playwright/test';
import { expectRows } from './support/database';
import { PHONE_VIEWPORT } from './support/environment';
import { createNote, importPdf, openApp, openDocument } from './support/library';
import { createPdfFile } from './support/pdfFiles';
import {
  convertToScreen,
  drawOnPage,
  drawWithPen,
  getDocumentPage,
  getPane,
  interpolateLine,
  liftPen,
  movePen,
  pressPen,
} from './support/pen';
import { chooseMoreAction, getPageIndicator, pickDocument, pressButton } from './support/reader';

async function openWorkbook(page: Page, pageCount: number) {
  await openDocument(page, await importPdf(page, await createPdfFile('Workbook.pdf', { pageCount })));
  await expect(getPageIndicator(page)).toHaveText(`1 / ${pageCount}`);
}

async function expectFullyVisiblePages(page: Page, pageCount: number) {
  const documentPages = getDocumentPage(getPane(page));
  await expect(documentPages).toHaveCount(pageCount);
  for (const documentPage of await documentPages.all()) await expect(documentPage).toBeInViewport({ ratio: 0.99 });
}

async function openSidebar(page: Page) {
  await pressButton(page, 'Pages and outline');
  return page.getByRole('navigation', { name: 'Pages and outline' });
}

test.beforeEach(({ page }) => openApp(page));

test('saves a straight horizontal stroke on a PDF as an underline', async ({ page }) => {
  await page.clock.install({ time: 0 });
  await openApp(page);
  await openWorkbook(page, 1);
  const line = interpolateLine({ x: 0.11, y: 0.128 }, { x: 0.29, y: 0.131 });
  const screenPoints = await convertToScreen(getDocumentPage(getPane(page), 1), line);
  // With the clock paused, a slow machine cannot turn the stroke into a hold.
  await page.clock.pauseAt(3_600_000);

  await drawWithPen(page, screenPoints);
  await page.clock.resume();

  await expectRows(page, 'SELECT tool FROM strokes').toEqual([{ tool: 'underline' }]);
});

test('merges a 3-page PDF into a 2-page note in order', async ({ page }) => {
  await importPdf(page, await createPdfFile('Workbook.pdf', { pageCount: 3 }));
  await createNote(page);
  await (await openSidebar(page)).getByRole('button', { name: 'Add page' }).click();
  await expect(getPageIndicator(page)).toHaveText('2 / 2');

  await chooseMoreAction(page, 'Merge another document');
  await pickDocument(page, 'Workbook');
  await pressButton(page, 'Merge');

  await expect(getPageIndicator(page)).toHaveText('3 / 5');
  await expectRows(
    page,
    `SELECT source_page_index AS sourcePageIndex FROM pages
     WHERE document_id = (SELECT id FROM documents WHERE kind = 'merged') ORDER BY "index"`,
  ).toEqual([null, null, 0, 1, 2].map((sourcePageIndex) => ({ sourcePageIndex })));
});

test('shows four pages on a tablet in landscape, and two on a phone', async ({ page }) => {
  await openWorkbook(page, 8);

  await pressButton(page, 'Page layout');
  await page.getByRole('radio', { name: '4 pages' }).click();
  await expectFullyVisiblePages(page, 4);

  await page.setViewportSize(PHONE_VIEWPORT);
  await expectFullyVisiblePages(page, 2);
});

test('keeps the current page through a layout change', async ({ page }) => {
  await openWorkbook(page, 8);
  await chooseMoreAction(page, 'Go to page');
  await page.getByRole('textbox', { name: 'Page number' }).fill('6');
  await pressButton(page, 'Go');

  await pressButton(page, 'Page layout');
  await page.getByRole('radio', { name: '2 pages' }).click();

  await expect(getPageIndicator(page)).toHaveText('5–6 / 8');
});

test('leaves only the exit button and the pen in focus mode', async ({ page }) => {
  await createNote(page);

  await pressButton(page, 'Focus mode');
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(page.getByRole('button')).toHaveAccessibleName('Exit focus mode');
  await drawOnPage(getDocumentPage(getPane(page), 1), interpolateLine({ x: 0.2, y: 0.1 }, { x: 0.4, y: 0.3 }, 4));

  await expectRows(page, 'SELECT tool FROM strokes').toEqual([{ tool: 'pen' }]);
});

test('reorders a page by dragging its thumbnail', async ({ page }) => {
  await openWorkbook(page, 3);
  const sidebar = await openSidebar(page);
  const getCenter = async (name: string) =>
    (await convertToScreen(sidebar.getByRole('button', { name, exact: true }), [{ x: 0.5, y: 0.5 }]))[0]!;
  const [start, end] = [await getCenter('Page 1'), await getCenter('Page 3')];

  await pressPen(page, start);
  await expect(sidebar.getByRole('img', { name: 'Move page 1' })).toBeVisible();
  await movePen(page, interpolateLine(start, end, 4));
  await liftPen(page, end);

  await expectRows(page, 'SELECT source_page_index AS sourcePageIndex FROM pages ORDER BY "index"').toEqual(
    [1, 2, 0].map((sourcePageIndex) => ({ sourcePageIndex })),
  );
});
