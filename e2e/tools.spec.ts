import { expect, type Locator, test } from '@playwright/test';
import { expectRows } from './support/database';
import { createNote, openApp, openDocument, returnToLibrary } from './support/library';
import { convertToScreen, drawOnPage, drawWithPen, interpolateLine, liftPen, movePen, pressPen } from './support/pen';
import { openBlankNote, selectTool } from './support/tools';

const DIAGONAL = interpolateLine({ x: 0.3, y: 0.15 }, { x: 0.4, y: 0.2 }, 4);
const LOOP_AROUND_DIAGONAL = [
  { x: 0.25, y: 0.1 },
  { x: 0.45, y: 0.1 },
  { x: 0.45, y: 0.25 },
  { x: 0.25, y: 0.25 },
];

async function dragHorizontally(locator: Locator, distance: number) {
  await expect(locator).toBeInViewport();
  const start = (await convertToScreen(locator, [{ x: 0.5, y: 0.5 }]))[0]!;
  await drawWithPen(locator.page(), interpolateLine(start, { ...start, x: start.x + distance }));
}

test('a held stroke becomes a highlight, and one undo restores the pen stroke', async ({ page }) => {
  await page.clock.install();
  const notePage = await openBlankNote(page);
  const points = await convertToScreen(notePage, interpolateLine({ x: 0.2, y: 0.2 }, { x: 0.4, y: 0.202 }, 4));

  await pressPen(page, points[0]!);
  await movePen(page, points);
  await page.clock.runFor(600);
  await liftPen(page, points.at(-1)!);
  await expectRows(page, 'SELECT tool FROM strokes').toEqual([{ tool: 'highlighter' }]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expectRows(page, 'SELECT tool FROM strokes').toEqual([{ tool: 'pen' }]);
});

test('the first stroke after a choice from the palette is drawn', async ({ page }) => {
  const notePage = await openBlankNote(page);
  await selectTool(page, 'Pen');
  await page.getByRole('radio', { name: 'Purple' }).click();

  await drawOnPage(notePage, DIAGONAL);

  await expectRows(page, 'SELECT color FROM strokes').toEqual([{ color: '#7C3AED' }]);
});

test('the pen keeps its colour and width after a restart', async ({ page }) => {
  const notePage = await openBlankNote(page);
  await selectTool(page, 'Pen');
  await page.getByRole('radio', { name: '0.7 mm' }).click();
  await selectTool(page, 'Pen');
  await page.getByRole('radio', { name: 'Purple' }).click();

  await openApp(page);
  await openDocument(page, 'Notes');
  await drawOnPage(notePage, DIAGONAL);

  await expectRows(page, 'SELECT color, width FROM strokes').toEqual([{ color: '#7C3AED', width: 2 }]);
});

test('the partial eraser splits a stroke', async ({ page }) => {
  const notePage = await openBlankNote(page);
  await drawOnPage(notePage, DIAGONAL);
  await selectTool(page, 'Eraser');
  await selectTool(page, 'Eraser');
  await page.getByRole('radio', { name: 'Part of a stroke' }).click();

  await drawOnPage(notePage, [
    { x: 0.3, y: 0.2 },
    { x: 0.4, y: 0.15 },
  ]);

  await expectRows(page, 'SELECT id FROM strokes').toHaveLength(2);
});

test('lassoed ink is pasted into another document', async ({ page }) => {
  const notePage = await openBlankNote(page);
  await drawOnPage(notePage, DIAGONAL);
  await selectTool(page, 'Lasso');
  await drawOnPage(notePage, LOOP_AROUND_DIAGONAL);
  await page.getByRole('button', { name: 'Copy' }).click();

  await returnToLibrary(page);
  await createNote(page, { title: 'Summary' });
  await drawOnPage(notePage, [{ x: 0.6, y: 0.3 }]);
  await page.getByRole('button', { name: 'Paste' }).click();

  await expectRows(page, 'SELECT DISTINCT page_id FROM strokes').toHaveLength(2);
});

test('a memo that is composed in Korean is saved and can be widened', async ({ page }) => {
  const notePage = await openBlankNote(page);
  await selectTool(page, 'Memo');
  await drawOnPage(notePage, [{ x: 0.1, y: 0.2 }]);
  await expect(page.getByRole('textbox', { name: 'Memo text' })).toBeFocused();

  const session = await page.context().newCDPSession(page);
  for (const compositionSteps of [
    ['ㅇ', '오'],
    ['ㄷ', '다', '답'],
  ]) {
    for (const text of compositionSteps) {
      await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
    await session.send('Input.insertText', { text: compositionSteps.at(-1)! });
  }
  await page.getByRole('button', { name: 'Done' }).click();
  await dragHorizontally(page.getByRole('img', { name: 'Resize handle' }), 300);

  await expectRows(page, 'SELECT text FROM memos WHERE w > 0.55').toEqual([{ text: '오답' }]);
});

test('the practice area follows the chosen sensitivity', async ({ page }) => {
  const sample = page.getByText('Underline this sentence.');
  const underline = [
    { x: 0, y: 1 },
    { x: 1, y: 1.1 },
  ];
  await page.clock.install({ time: 0 });
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Pen gesture sensitivity/ }).click();
  const points = await convertToScreen(sample, underline);

  // With the clock paused, a slow machine cannot turn the stroke into a hold.
  await page.clock.pauseAt(3_600_000);
  await drawWithPen(page, points);
  await page.clock.resume();
  await expect(page.getByText('Underlined')).toBeVisible();

  await page.getByRole('radio', { name: 'Off' }).click();
  await drawWithPen(page, await convertToScreen(sample, underline));
  await expect(page.getByText('Kept as handwriting')).toBeVisible();
});
