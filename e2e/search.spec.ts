import { expect, type Page, test } from '@playwright/test';
import { PageSizes } from 'pdf-lib';
import { importPdf, openApp, openDocument } from './support/library';
import { createPdfFile } from './support/pdfFiles';
import { getDocumentPage, getPane, waitForSettledBox } from './support/pen';

const TEXT_X_PT = 72;
const PAGE_TEXTS = [
  'Cells divide.',
  'An enzyme binds. The ENZYME is reused.',
  'Membranes fold.',
  'Mitochondria hold enzymes.',
];

async function importTextbook(page: Page) {
  const file = await createPdfFile('Biology.pdf', {
    pageCount: PAGE_TEXTS.length,
    drawPage: (pdfPage, pageIndex, font) =>
      pdfPage.drawText(PAGE_TEXTS[pageIndex]!, { x: TEXT_X_PT, y: 200, size: 14, font }),
  });
  return importPdf(page, file);
}

function searchLibrary(page: Page, text: string) {
  return page.getByRole('searchbox', { name: 'Search titles and text' }).fill(text);
}

async function searchDocument(page: Page, text: string) {
  await page.getByRole('button', { name: 'Search in document' }).click();
  await page.getByRole('searchbox', { name: 'Search in document' }).fill(text);
}

function getCurrentMark(page: Page) {
  return page.getByRole('img', { name: 'Current search match' });
}

test.beforeEach(({ page }) => openApp(page));

test('a library result shows its snippet and opens at the marked match', async ({ page }) => {
  await importTextbook(page);
  await searchLibrary(page, 'mito chondria');
  await page.getByRole('button', { name: 'Biology Mitochondria hold enzymes. p. 4' }).click();

  await expect(getCurrentMark(page)).toBeInViewport();
  const pageBox = await waitForSettledBox(getDocumentPage(getPane(page), 4));
  const markBox = await waitForSettledBox(getCurrentMark(page));
  const markX = ((markBox.x - pageBox.x) / pageBox.width) * PageSizes.A4[0];
  expect(Math.abs(markX - TEXT_X_PT)).toBeLessThan(3);
});

test('a decomposed Korean file name is shown composed and found by typed search', async ({ page }) => {
  await importPdf(page, await createPdfFile('수능 국어.pdf'.normalize('NFD')));
  await searchLibrary(page, '국어');
  await expect(page.getByRole('button', { name: '수능 국어 1 page' })).toBeVisible();
});

test('a search without results says what is searched', async ({ page }) => {
  await importTextbook(page);
  await searchLibrary(page, 'photosynthesis');
  await expect(page.getByRole('heading', { name: 'No results for “photosynthesis”' })).toBeVisible();
});

test('next and previous step through the matches of a document', async ({ page }) => {
  await openDocument(page, await importTextbook(page));
  await searchDocument(page, 'enzyme');
  await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Previous match' }).click();
  await expect(page.getByText('3 of 3', { exact: true })).toBeVisible();
  await expect(getDocumentPage(getPane(page), 4)).toBeInViewport();

  await page.getByRole('button', { name: 'Next match' }).click();
  await expect(getDocumentPage(getPane(page), 2)).toBeInViewport();
  await expect(getCurrentMark(page)).toBeInViewport();
});

test('a scan says that it has no text', async ({ page }) => {
  const scan = await createPdfFile('Scan.pdf', {
    drawPage: (pdfPage) => pdfPage.drawRectangle({ x: 72, y: 600, width: 300, height: 100 }),
  });
  await openDocument(page, await importPdf(page, scan));
  await searchDocument(page, 'enzyme');
  await expect(page.getByText('This PDF is a scan, so it has no text to search.')).toBeVisible();
});
