import { expect, type Page, test } from '@playwright/test';
import { openPaper, sendToNote, swipeQuestion } from './support/clips';
import { expectRows } from './support/database';
import { openApp, openDocument, returnToLibrary } from './support/library';
import { convertToScreen, drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { pollInkAt, readPixelLevels } from './support/pixels';
import { pressButton } from './support/reader';

/** The 0–1 position of the first "Reviewed" mark on an A4 error-note page. */
const FIRST_REVIEW_MARK = { x: 0.8967, y: 0.0487 };

async function rateAsGood(page: Page) {
  await pressButton(page, 'Show answer');
  await pressButton(page, 'Good, next review in 3 days');
  await expect(page.getByRole('heading', { name: 'That’s all for today' })).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openPaper(page);
  await swipeQuestion(page, 1);
  await sendToNote(page, 'New error note');
  await returnToLibrary(page);
  await page.getByRole('button', { name: '1 question to review today' }).click();
});

test('a rated question is no longer due in the Library', async ({ page }) => {
  await rateAsGood(page);
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Nothing to review today' })).toBeVisible();
});

test('a rating fills a Reviewed mark in the error note', async ({ page }) => {
  await rateAsGood(page);
  await pressButton(page, 'Done');
  await openDocument(page, 'Biology errors');

  const [mark] = await convertToScreen(getDocumentPage(getPane(page), 1), [FIRST_REVIEW_MARK]);
  await expect.poll(async () => (await readPixelLevels(page, { ...mark!, width: 1, height: 1 }))[0]).toBeLessThan(60);
});

test('undoing a rating returns to its question', async ({ page }) => {
  await rateAsGood(page);
  await pressButton(page, 'Undo rating');

  await expect(page.getByText('Biology · p. 1 · No. 1')).toBeVisible();
  await expectRows(page, 'SELECT id FROM review_ratings').toEqual([]);
});

test('the pen writes on the scratch page, and nothing is stored', async ({ page }) => {
  const scratchPage = getDocumentPage(page.getByRole('region', { name: 'Question and scratch space' }));
  await drawOnPage(scratchPage, interpolateLine({ x: 0.5, y: 0.35 }, { x: 0.6, y: 0.45 }, 4));

  const [midpoint] = await convertToScreen(scratchPage, [{ x: 0.55, y: 0.4 }]);
  await pollInkAt(page, midpoint!).toBe(true);
  await expectRows(page, 'SELECT id FROM strokes').toEqual([]);
});

test('a typed answer is saved with the question', async ({ page }) => {
  await pressButton(page, 'Show answer');
  await pressButton(page, 'Add answer');
  await page.getByRole('textbox', { name: 'Answer' }).fill('Volume decreases');
  await pressButton(page, 'Save');

  await expect(page.getByText('Volume decreases')).toBeVisible();
  await expectRows(page, 'SELECT answer FROM clips').toEqual([{ answer: 'Volume decreases' }]);
});

test('shows a solution that is written in the note', async ({ page }) => {
  await pressButton(page, 'Show answer');
  await pressButton(page, 'Open note');
  await drawOnPage(getDocumentPage(getPane(page), 1), interpolateLine({ x: 0.6, y: 0.12 }, { x: 0.7, y: 0.2 }, 4));
  await pressButton(page, 'Back');

  await expect(page.getByRole('img', { name: 'Your solution' })).toBeVisible();
});
