import { expect, type Locator, test } from '@playwright/test';
import { expectRows } from './support/database';
import { openApp, openDocument } from './support/library';
import { convertToScreen, drawOnPage } from './support/pen';
import { readPixelLevels } from './support/pixels';
import { openTextbook, selectTool, SENTENCE_BASELINE_Y } from './support/tools';

const FIRST_WORD = { x: 0.18, y: SENTENCE_BASELINE_Y - 0.005 };
const SECOND_WORD = { ...FIRST_WORD, x: 0.55 };
/** Print is darker than this, and a mask is lighter. */
const MAX_TEXT_LEVEL = 90;

async function coverWord(pdfPage: Locator, { x, y }: typeof FIRST_WORD) {
  await drawOnPage(pdfPage, [
    { x: x - 0.05, y },
    { x: x + 0.05, y },
  ]);
}

/** Returns matchers for whether the first and the second word can be read on the screen. */
function expectLegibility(pdfPage: Locator) {
  return expect.poll(async () => {
    const results: boolean[] = [];
    for (const { x, y } of await convertToScreen(pdfPage, [FIRST_WORD, SECOND_WORD])) {
      const levels = await readPixelLevels(pdfPage.page(), { x: x - 30, y: y - 20, width: 60, height: 40 });
      results.push(levels.some((level) => level < MAX_TEXT_LEVEL));
    }
    return results;
  });
}

let pdfPage: Locator;

test.beforeEach(async ({ page }) => {
  pdfPage = await openTextbook(page);
  await selectTool(page, 'Mask');
  await coverWord(pdfPage, FIRST_WORD);
  await coverWord(pdfPage, SECOND_WORD);
  await expectRows(page, 'SELECT id FROM masks').toHaveLength(2);
});

test('a tap in read mode reveals one masked word, also after a restart', async ({ page }) => {
  await openApp(page);
  await openDocument(page, 'Textbook');
  await selectTool(page, 'Read');
  await expect(page.getByRole('button', { name: 'Show all' })).toBeVisible();

  await drawOnPage(pdfPage, [FIRST_WORD]);

  await expectLegibility(pdfPage).toEqual([true, false]);
});

test('every mask of the page is shown and hidden together', async ({ page }) => {
  await page.getByRole('button', { name: 'Show all' }).click();
  await expectLegibility(pdfPage).toEqual([true, true]);

  await page.getByRole('button', { name: 'Hide all' }).click();
  await expectLegibility(pdfPage).toEqual([false, false]);
});

test('a mask that is tapped with the mask tool can be deleted', async ({ page }) => {
  await drawOnPage(pdfPage, [SECOND_WORD]);
  await page.getByRole('button', { name: 'Delete' }).click();

  await expectLegibility(pdfPage).toEqual([false, true]);
});
