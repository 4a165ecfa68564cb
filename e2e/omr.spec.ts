import { expect, type Page, test } from '@playwright/test';
import { lifeScience } from '../dev/samplePapers/content/lifeScience';
import { signIn } from './support/account';
import { createPaperFile } from './support/clips';
import { expectRows, readRows } from './support/database';
import { importPdf, openApp } from './support/library';
import {
  clipIntoNewNote,
  fillField,
  getBubble,
  markAnswers,
  openSetup,
  saveKey,
  submitWithBlanks,
} from './support/omr';
import { downloadPaper, getPaperButton, LIFE_SCIENCE_TITLE } from './support/papers';
import { convertToScreen, drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { hasInkAt, pollInkAt } from './support/pixels';
import { getPageIndicator, pressButton } from './support/reader';
import { selectTool } from './support/tools';

/** Downloads the 20-question sample, answers its first 15 questions correctly, and submits. */
async function takeSamplePaper(page: Page) {
  await openApp(page);
  await signIn(page);
  await downloadPaper(page);
  await getPaperButton(page, 'Practise').click();
  await pressButton(page, 'Start');
  await markAnswers(
    page,
    lifeScience.questions.slice(0, 15).map((question) => question.answer),
  );
  await submitWithBlanks(page);
}

async function startTimedSheet(page: Page, minutes: number) {
  await page.clock.install();
  await openApp(page);
  await openSetup(page);
  await page.getByRole('switch', { name: 'Timer' }).click();
  await fillField(page, 'Minutes', String(minutes));
  await pressButton(page, 'Start');
  await markAnswers(page, [2]);
  await expectRows(page, 'SELECT answers ->> 0 AS answer FROM omr_sessions').toEqual([{ answer: 2 }]);
}

/** Starts a sheet for an imported paper that has four questions. */
async function startOwnPaper(page: Page, questionCount: number) {
  await openApp(page);
  await openSetup(page, await importPdf(page, await createPaperFile('Biology.pdf', 1)));
  await fillField(page, 'Questions', String(questionCount));
  await pressButton(page, 'Start');
}

test('15 correct answers and 5 blanks score 75, and list 5 wrong numbers', async ({ page }) => {
  await takeSamplePaper(page);

  await expect(page.getByLabel('Score 75', { exact: true })).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([16, 17, 18, 19, 20].map((number) => `Question ${number}`));
});

test('a 1-minute timer submits the sheet and makes it read-only', async ({ page }) => {
  await startTimedSheet(page, 1);

  await page.clock.fastForward('01:00');

  await expectRows(page, 'SELECT state FROM omr_sessions').toEqual([{ state: 'submitted' }]);
  await expect(getBubble(page, 1, 2)).toBeChecked();
  await expect(getBubble(page, 1, 3)).toBeDisabled();
});

test('a deadline that passes while the app is closed submits the sheet at launch', async ({ page }) => {
  await startTimedSheet(page, 30);
  await page.goto('about:blank');
  await page.clock.fastForward('30:00');

  await openApp(page);

  await expectRows(page, 'SELECT submitted_at - started_at AS elapsedMs FROM omr_sessions').toEqual([
    { elapsedMs: 30 * 60_000 },
  ]);
});

test('a clipped wrong question leads back to its page in the paper', async ({ page }) => {
  await takeSamplePaper(page);

  await clipIntoNewNote(page);
  await expectRows(page, 'SELECT DISTINCT question_number AS number FROM clips ORDER BY number').toEqual(
    [16, 17, 18, 19, 20].map((number) => ({ number })),
  );
  const [clip] = await readRows<{ x: number; y: number; pageNumber: number }>(
    page,
    `SELECT x + w / 2 AS x, y + h / 2 AS y, pages."index" + 1 AS pageNumber
     FROM clips JOIN pages ON pages.id = from_page_id WHERE question_number = 16`,
  );
  await selectTool(page, 'Read');
  await drawOnPage(getDocumentPage(getPane(page), 1), [clip!]);

  await expect(getPane(page)).toHaveAccessibleName(new RegExp(`${LIFE_SCIENCE_TITLE}$`));
  await expect(getPageIndicator(page)).toContainText(`${clip!.pageNumber} /`);
});

test('the catalogue’s explanations open beside the paper', async ({ page }) => {
  await takeSamplePaper(page);

  await pressButton(page, 'Explanations');
  await page.getByRole('button', { name: 'Download this paper’s explanations' }).click();

  await expect(getPane(page, 1)).toHaveAccessibleName(/explanations/i);
});

test('a question that was not found is clipped with a lasso', async ({ page }) => {
  await startOwnPaper(page, 5);
  await markAnswers(page, [1, 3, 2, 4]);
  await submitWithBlanks(page);
  await pressButton(page, 'Add answer key');
  await saveKey(page, '①③②④②');

  await clipIntoNewNote(page);
  await expect(page.getByRole('heading', { name: 'Find question 5' })).toBeVisible();
  const loop = Array.from({ length: 25 }, (_, index) => ({
    x: 0.4 + 0.3 * Math.cos((index * Math.PI) / 12),
    y: 0.16 + 0.08 * Math.sin((index * Math.PI) / 12),
  }));
  await drawOnPage(getDocumentPage(getPane(page), 1), loop);
  await pressButton(page, 'Add as question 5');

  await expectRows(page, 'SELECT question_number AS number, answer FROM clips').toEqual([{ number: 5, answer: '2' }]);
});

test('the next attempt starts without the ink of the last', async ({ page }) => {
  await startOwnPaper(page, 4);
  const documentPage = getDocumentPage(getPane(page), 1);
  const drawLine = (x: number) => drawOnPage(documentPage, interpolateLine({ x, y: 0.2 }, { x, y: 0.3 }));
  const [firstPoint, secondPoint] = await convertToScreen(documentPage, [
    { x: 0.8, y: 0.25 },
    { x: 0.9, y: 0.25 },
  ]);
  await drawLine(0.8);
  await pollInkAt(page, firstPoint!).toBe(true);
  await submitWithBlanks(page);

  await pressButton(page, 'Try again');
  await pressButton(page, 'Start');
  await drawLine(0.9);

  await pollInkAt(page, secondPoint!).toBe(true);
  expect(await hasInkAt(page, firstPoint!)).toBe(false);
});
