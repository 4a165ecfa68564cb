import { expect, type Locator, type Page } from '@playwright/test';
import { importPdf, openDocument } from './library';
import { createPdfFile } from './pdfFiles';
import {
  convertToScreen,
  drawOnPage,
  drawWithPen,
  getDocumentPage,
  getPane,
  interpolateLine,
  type ScreenPoint,
} from './pen';
import { pressButton } from './reader';
import { selectTool } from './tools';

const QUESTIONS_PER_PAGE = 4;
const QUESTION_LINES = [
  'and the temperature of the solution stays the same?',
  '(1) Its volume decreases.',
  '(2) Its wall thickens.',
  '(3) It takes up water.',
  '(4) It divides.',
];

/** Returns the 0–1 height of a question's first baseline on its page. */
export function getQuestionY(questionNumber: number) {
  return 0.12 + ((questionNumber - 1) % QUESTIONS_PER_PAGE) * 0.2;
}

export function createPaperFile(name = 'Biology.pdf', pageCount = 2) {
  return createPdfFile(name, {
    pageCount,
    drawPage(pdfPage, pageIndex, font) {
      for (let index = 0; index < QUESTIONS_PER_PAGE; index += 1) {
        const questionNumber = pageIndex * QUESTIONS_PER_PAGE + index + 1;
        const y = pdfPage.getHeight() * (1 - getQuestionY(questionNumber));
        const stem = `${questionNumber}. What happens to a plant cell that is placed in salt water,`;
        pdfPage.drawText(stem, { x: 60, y, size: 11, font });
        pdfPage.drawText(QUESTION_LINES.join('\n'), { x: 73, y: y - 17, size: 11, lineHeight: 17, font });
      }
    },
  });
}

/** Imports and opens the paper "Biology" from the Library, and selects the clip tool. */
export async function openPaper(page: Page) {
  await openDocument(page, await importPdf(page, await createPaperFile()));
  await selectTool(page, 'Clip');
}

export function getSelectionFrame(page: Page) {
  return page.getByRole('group', { name: /^Selected / });
}

/** Swipes over a question on the first page, and waits until it is selected. */
export async function swipeQuestion(page: Page, questionNumber: number) {
  const y = getQuestionY(questionNumber);
  await drawOnPage(getDocumentPage(getPane(page), 1), interpolateLine({ x: 0.2, y }, { x: 0.4, y: y + 0.04 }, 4));
  await expect(getSelectionFrame(page)).toHaveAccessibleName(`Selected question ${questionNumber}`);
}

/** `choice` is the name of a row of the "Send to note" sheet. */
export async function sendToNote(page: Page, choice: string) {
  await pressButton(page, 'Send to note');
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
  await expect(getSelectionFrame(page)).toBeHidden();
}

/** Returns the centre of `target` on the screen, once it has settled. */
export async function getCenterPoint(target: Locator) {
  const [center] = await convertToScreen(target, [{ x: 0.5, y: 0.5 }]);
  return center!;
}

/** Drags with the pen from the centre of `source` to a point on the screen. */
export async function dragWithPen(source: Locator, target: ScreenPoint) {
  await drawWithPen(source.page(), interpolateLine(await getCenterPoint(source), target, 6));
}
