import { expect, type Page, test } from '@playwright/test';
import { createNote, deleteDocument, importPdf, openApp, openDocument, returnToLibrary } from './support/library';
import { createPdfFile } from './support/pdfFiles';
import { getSharpPdfPage, importEncryptedPdf } from './support/pdfImport';
import { chooseMoreAction, pickDocument, pressButton } from './support/reader';

async function mergeThirdPageIntoNote(page: Page, sourceTitle: string) {
  await createNote(page, { title: 'Summary' });
  await chooseMoreAction(page, 'Merge another document');
  await pickDocument(page, sourceTitle);
  await page.getByRole('radio', { name: 'Page range' }).click();
  await page.getByRole('textbox', { name: 'From page' }).fill('3');
  await page.getByRole('textbox', { name: 'To page' }).fill('3');
  await page.getByRole('radio', { name: 'At the start' }).click();
  await pressButton(page, 'Merge');
  await getSharpPdfPage(page, 2).waitFor();
  await returnToLibrary(page);
}

async function deletePermanently(page: Page, title: string) {
  await deleteDocument(page, title);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Trash 1 item' }).click();
  await pressButton(page, 'Empty Trash');
  await pressButton(page, 'Delete forever');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test.beforeEach(({ page }) => openApp(page));

test('a merged page shows from a file of its own after its source is deleted', async ({ page }) => {
  const sourceTitle = await importPdf(page, await createPdfFile('Workbook.pdf', { pageCount: 3 }));
  await mergeThirdPageIntoNote(page, sourceTitle);

  await deletePermanently(page, sourceTitle);
  await openApp(page);
  await openDocument(page, 'Summary');

  await expect(getSharpPdfPage(page, 0)).toBeVisible();
});

test('a merged page shows from the kept file after its encrypted source is deleted', async ({ page }) => {
  const sourceTitle = await importEncryptedPdf(page);
  await mergeThirdPageIntoNote(page, sourceTitle);

  await deletePermanently(page, sourceTitle);
  await openApp(page);
  await openDocument(page, 'Summary');

  await expect(getSharpPdfPage(page, 2)).toBeVisible();
});
