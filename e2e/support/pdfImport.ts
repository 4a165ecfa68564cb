import { expect, type Page } from '@playwright/test';
import { getDocumentTile } from './library';
import { buildPdf, createInputFile, encryptPdf, type InputFile, pickFiles } from './pdfFiles';
import { pressButton } from './reader';

export const PDF_PASSWORD = 'secret';

export async function startImport(page: Page, files: InputFile[] | string[]) {
  await pickFiles(page.getByRole('button', { name: 'Import PDF' }).first(), files);
}

/** Returns "Protected.pdf", which has three pages. */
export async function createEncryptedFile(userPassword = PDF_PASSWORD) {
  return createInputFile('Protected.pdf', await encryptPdf(await buildPdf({ pageCount: 3 }), userPassword));
}

export async function enterPassword(page: Page, password: string) {
  await page.getByLabel('PDF password').fill(password);
  await pressButton(page, 'Unlock');
}

/** Imports the file of `createEncryptedFile`, and returns its title. */
export async function importEncryptedPdf(page: Page) {
  await startImport(page, [await createEncryptedFile()]);
  await enterPassword(page, PDF_PASSWORD);
  await expect(getDocumentTile(page, 'Protected')).toBeVisible();
  return 'Protected';
}

/** Locates the reader's rendered view of the page at `sourcePageIndex` of its file. */
export function getSharpPdfPage(page: Page, sourcePageIndex = 0) {
  return page.locator(`[data-testid="pdf-page"][data-page-index="${sourcePageIndex}"][data-sharp="true"]`);
}
