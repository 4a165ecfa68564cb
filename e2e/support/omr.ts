import { expect, type Page } from '@playwright/test';
import { convertToScreen, getDocumentPage, getPane, type ScreenPoint } from './pen';
import { readPixelLevels } from './pixels';
import { pickDocument, pressButton } from './reader';

export function getBubble(page: Page, questionNumber: number, choice: number) {
  return page.getByRole('radio', { name: `Question ${questionNumber}, choice ${choice}`, exact: true });
}

/** Opens the setup of a new sheet from any tab. */
export async function openSetup(page: Page, paperTitle?: string) {
  await page.getByRole('tab', { name: 'OMR' }).click();
  await pressButton(page, 'New sheet');
  if (paperTitle === undefined) return;
  await page.getByRole('button', { name: 'Choose a paper' }).click();
  await pickDocument(page, paperTitle);
  await expect(page.getByRole('textbox', { name: 'Pages' })).toBeVisible();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Completes the open key editor. */
export async function saveKey(page: Page, keyText: string) {
  await fillField(page, 'Type or paste the key', keyText);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Marks `choices` from question 1 onwards. */
export async function markAnswers(page: Page, choices: readonly number[]) {
  for (const [index, choice] of choices.entries()) await getBubble(page, index + 1, choice).click();
}

export async function submitWithBlanks(page: Page) {
  await pressButton(page, 'Submit');
  await page.getByRole('dialog').getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByRole('heading', { name: 'All questions' })).toBeVisible();
}

export async function clipIntoNewNote(page: Page) {
  await pressButton(page, 'Clip wrong questions');
  await page.getByRole('button', { name: 'New error note' }).click();
}

/** Waits until the first page displays print around the 0–1 `point`, then taps there. */
export async function tapClip(page: Page, point: ScreenPoint) {
  const { x, y } = (await convertToScreen(getDocumentPage(getPane(page), 1), [point]))[0]!;
  const area = { x: x - 150, y: y - 30, width: 300, height: 60 };
  await expect.poll(async () => Math.min(...(await readPixelLevels(page, area)))).toBeLessThan(100);
  await page.touchscreen.tap(x, y);
}
