import { expect, type Page, test } from '@playwright/test';
import { createNote, deleteDocument, importPdf, openApp, openDocument, returnToLibrary } from './support/library';
import { createPdfFile } from './support/pdfFiles';
import { convertToScreen, drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { getPageIndicator, pickDocument, pressButton } from './support/reader';
import { selectTool } from './support/tools';

test.beforeEach(({ page }) => openApp(page));

test.describe('a link from a note to page 3 of a textbook', () => {
  const getNotePage = (page: Page) => getDocumentPage(getPane(page), 1);

  async function tapLink(page: Page) {
    const [point] = await convertToScreen(getNotePage(page), [{ x: 0.3, y: 0.15 }]);
    await page.touchscreen.tap(point!.x, point!.y);
  }

  test.beforeEach(async ({ page }) => {
    await importPdf(page, await createPdfFile('Textbook.pdf', { pageCount: 5 }));
    await createNote(page, { title: 'Summary' });
    await selectTool(page, 'Link');
    await drawOnPage(getNotePage(page), interpolateLine({ x: 0.2, y: 0.1 }, { x: 0.4, y: 0.2 }, 4));
    await pickDocument(page, 'Textbook');
    await pressButton(page, 'Page 3');
    await selectTool(page, 'Read');
  });

  test('opens the target page, and the back chip returns', async ({ page }) => {
    await tapLink(page);
    await expect(getPageIndicator(page)).toHaveText('3 / 5');

    await pressButton(page, 'Back to Summary, p. 1');
    await expect(getPane(page)).toHaveAccessibleName('Pages of Summary');
  });

  test('reports that a deleted target no longer exists', async ({ page }) => {
    await returnToLibrary(page);
    await deleteDocument(page, 'Textbook');
    await openDocument(page, 'Summary');

    // The page is displayed before its annotations have loaded.
    await expect(async () => {
      await tapLink(page);
      await expect(page.getByText('Linked page no longer exists')).toBeVisible({ timeout: 3000 });
    }).toPass();
  });
});
