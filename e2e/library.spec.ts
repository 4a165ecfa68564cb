import { expect, type Page, test } from '@playwright/test';
import { expectRows } from './support/database';
import { PHONE_VIEWPORT } from './support/environment';
import {
  chooseItemAction,
  createNote,
  getDocumentTile,
  importPdf,
  openApp,
  openDocument,
  openFolder,
  returnToLibrary,
} from './support/library';
import { createPdfFile } from './support/pdfFiles';
import { convertToScreen, drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { pollInkAt } from './support/pixels';

async function createFolder(page: Page, name: string) {
  await page.getByRole('button', { name: 'New folder' }).click();
  await page.getByRole('textbox', { name: 'Folder name' }).fill(name);
  await page.getByRole('button', { name: 'Create folder' }).click();
  await page.getByRole('button', { name }).first().waitFor();
}

async function createClosedNote(page: Page, title: string) {
  await createNote(page, { title });
  await returnToLibrary(page);
}

test.beforeEach(({ page }) => openApp(page));

test('a fresh install shows the empty state with its three buttons', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();
  for (const name of ['Import PDF', 'New note', 'Past papers']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('an imported PDF is listed with its page count and opens in the reader', async ({ page }) => {
  await importPdf(page, await createPdfFile('Cell Biology.pdf', { pageCount: 10 }));
  await expect(getDocumentTile(page, 'Cell Biology')).toContainText('10 pages');

  await openDocument(page, 'Cell Biology');
  await expect(getDocumentPage(getPane(page), 1)).toHaveAccessibleName('Page 1 of 10');
});

test('a grid note keeps its stroke after a restart', async ({ page }) => {
  await createNote(page, { title: 'Lecture 12', template: 'Grid' });
  await expectRows(page, 'select template_id from pages').toEqual([{ template_id: 'grid' }]);
  const notePage = getDocumentPage(getPane(page), 1);
  await drawOnPage(notePage, interpolateLine({ x: 0.2, y: 0.1 }, { x: 0.4, y: 0.3 }));
  await expectRows(page, 'select id from strokes').toHaveLength(1);

  await openApp(page);
  await openDocument(page, 'Lecture 12');
  const [midpoint] = await convertToScreen(notePage, [{ x: 0.3, y: 0.2 }]);
  await pollInkAt(page, midpoint!).toBe(true);
});

test('a deleted folder is restored from Trash with its documents', async ({ page }) => {
  await createFolder(page, 'Biology');
  await openFolder(page, 'Biology');
  await createClosedNote(page, 'Enzymes');

  await chooseItemAction(page, 'Biology', 'Delete');
  await page.getByRole('button', { name: 'Move to Trash' }).click();
  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Trash 1 item' }).click();
  await page.getByRole('button', { name: 'Restore Biology' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await openFolder(page, 'Biology');
  await expect(getDocumentTile(page, 'Enzymes')).toBeVisible();
});

test('a renamed document takes its position in natural name order', async ({ page }) => {
  await createClosedNote(page, 'Week 2');
  await createClosedNote(page, 'Draft');
  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('radio', { name: 'Name' }).click();

  await chooseItemAction(page, 'Draft', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Week 10');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Week/ })).toHaveText([/Week 2/, /Week 10/]);
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE_VIEWPORT });

  test('selected documents move into a folder', async ({ page }) => {
    await createClosedNote(page, 'Enzymes');
    await createClosedNote(page, 'Genetics');
    await createFolder(page, 'Biology');

    await page.getByRole('button', { name: 'Select', exact: true }).click();
    await page.getByRole('button', { name: 'Select all' }).click();
    await page.getByRole('button', { name: 'Move' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Biology' }).click();

    await page.getByRole('button', { name: 'Biology, 2 documents' }).click();
    await expect(page.getByRole('navigation', { name: 'Folder path' })).toContainText('All documents');
    await expect(getDocumentTile(page, 'Genetics')).toBeVisible();
  });
});
