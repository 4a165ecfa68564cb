import { expect, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { createPaperFile } from './clips';
import { createInputFile } from './pdfFiles';
import { pickDocument, pressButton } from './reader';

/** Returns a PDF of two pages, each with questions 1 to 4. */
export async function createWorkbookFile() {
  const { name, buffer } = await createPaperFile('Biology workbook.pdf', 1);
  const pdf = await PDFDocument.load(buffer);
  const [secondChapter] = await pdf.copyPages(pdf, [0]);
  pdf.addPage(secondChapter);
  return createInputFile(name, await pdf.save());
}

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
