import { expect, test } from '@playwright/test';
import { getDocumentTile, openApp, openDocument } from './support/library';
import { createInputFile, createPdfFile } from './support/pdfFiles';
import {
  createEncryptedFile,
  enterPassword,
  getSharpPdfPage,
  importEncryptedPdf,
  startImport,
} from './support/pdfImport';

test.beforeEach(({ page }) => openApp(page));

test('judges each file by its content, and says why any was refused', async ({ page }) => {
  const pdf = await createPdfFile('EXAM.PDF', { pageCount: 10 });

  await startImport(page, [
    pdf,
    await createPdfFile('no extension', { pageCount: 2 }),
    createInputFile('photo.pdf', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)),
    createInputFile('half.pdf', pdf.buffer.subarray(0, pdf.buffer.length / 2)),
  ]);

  const sheet = page.getByRole('dialog', { name: '2 files weren’t imported' });
  await expect(sheet.getByText(/^\d+ pages$/)).toHaveText(['10 pages', '2 pages']);
  await expect(sheet.getByRole('alert')).toHaveText(['Only PDF files can be imported', /^This file is damaged/]);
});

test('shows progress while a file is read', async ({ page }) => {
  // The PDF worker's page never loads, so the import stays in progress.
  await page.route('**/pdfWorker*.html', () => undefined);
  await openApp(page);

  await startImport(page, [await createPdfFile('Atlas.pdf')]);

  await expect(page.getByRole('progressbar', { name: 'Importing Atlas' })).toBeVisible();
});

test('imports 5,000 pages', async ({ page }) => {
  await startImport(page, [await createPdfFile('Atlas.pdf', { pageCount: 5000, drawPage: () => {} })]);

  await expect(getDocumentTile(page, 'Atlas')).toHaveAccessibleName(/5,?000 pages/);
});

test('an encrypted PDF opens after a restart without a second prompt', async ({ page }) => {
  const title = await importEncryptedPdf(page);

  await openApp(page);
  await openDocument(page, title);

  await expect(getSharpPdfPage(page)).toBeVisible();
});

test('three wrong passwords cancel the import', async ({ page }) => {
  await startImport(page, [await createEncryptedFile()]);

  for (const message of ['2 attempts left', '1 attempt left', 'Import cancelled after three wrong passwords']) {
    await enterPassword(page, 'wrong');
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('a PDF with only an owner password imports without a prompt', async ({ page }) => {
  await startImport(page, [await createEncryptedFile('')]);

  await expect(getDocumentTile(page, 'Protected')).toBeVisible();
});

test('a file from another app is imported and opened', async ({ page }) => {
  const { buffer } = await createPdfFile('Handout.pdf');
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], 'Handout.pdf'));
      return transfer;
    },
    [...buffer],
  );

  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await expect(getSharpPdfPage(page)).toBeVisible();
});
