import type { Page } from '@playwright/test';
import { createNote, importPdf, openApp, openDocument } from './library';
import { createPdfFile } from './pdfFiles';
import { getDocumentPage, getPane, waitForSettledBox } from './pen';

/** The 0–1 height of the baseline of the sentence in `openTextbook`. */
export const SENTENCE_BASELINE_Y = 0.15;

export async function selectTool(page: Page, name: string) {
  await page.getByRole('toolbar', { name: 'Tools' }).getByRole('radio', { name, exact: true }).click();
}

async function waitForFirstPage(page: Page) {
  const documentPage = getDocumentPage(getPane(page), 1);
  await waitForSettledBox(documentPage);
  return documentPage;
}

/** Starts the app, opens a new blank note, and returns its page. */
export async function openBlankNote(page: Page) {
  await openApp(page);
  await createNote(page);
  return waitForFirstPage(page);
}

/** Starts the app, opens a PDF that has one sentence, and returns its page. */
export async function openTextbook(page: Page) {
  const file = await createPdfFile('Textbook.pdf', {
    drawPage(pdfPage, _pageIndex, font) {
      const y = pdfPage.getHeight() * (1 - SENTENCE_BASELINE_Y);
      pdfPage.drawText('A competitive inhibitor resembles the substrate of the enzyme.', { x: 60, y, size: 14, font });
    },
  });
  await openApp(page);
  await openDocument(page, await importPdf(page, file));
  return waitForFirstPage(page);
}
