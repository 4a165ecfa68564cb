import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PAPER_DIMENSIONS } from '../mobile/src/domain/entities/page';
import { getDistance } from '../mobile/src/domain/geometry';
import { denormalizePoint } from '../mobile/src/domain/pageSpace';
import { chooseItemAction, importPdf, openApp, openDocument } from './support/library';
import { createPdfFile } from './support/pdfFiles';
import { getSharpPdfPage, importEncryptedPdf } from './support/pdfImport';
import { findInkCenter, listDarkPoints, test } from './support/pdfWorker';
import { drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { chooseMoreAction, pressButton } from './support/reader';
import { openBlankNote, selectTool } from './support/tools';

const STROKE_POINTS = interpolateLine({ x: 0.3, y: 0.1 }, { x: 0.5, y: 0.3 });

/** Presses the button, and returns the bytes of the file that the app then shares. */
async function receiveSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path());
}

test('exports only the annotated page, with its stroke within 1 pt', async ({ page, pdfTools }) => {
  await openApp(page);
  await openDocument(
    page,
    await importPdf(page, await createPdfFile('Blank.pdf', { pageCount: 3, drawPage: () => {} })),
  );
  await getSharpPdfPage(page).waitFor();
  await drawOnPage(getDocumentPage(getPane(page), 1), STROKE_POINTS);

  await chooseMoreAction(page, 'Export PDF');
  await page.getByRole('radio', { name: 'Annotated' }).click();
  const filePath = await pdfTools.addFile(await receiveSharedFile(page, 'Export 1 page'));

  const expectedCenter = denormalizePoint({ x: 0.4, y: 0.2 }, PAPER_DIMENSIONS.A4);
  expect(getDistance(findInkCenter(await pdfTools.renderPage(filePath)), expectedCenter)).toBeLessThan(1);
});

test('leaves the ink out when annotations are switched off', async ({ page, pdfTools }) => {
  await drawOnPage(await openBlankNote(page), STROKE_POINTS);

  await chooseMoreAction(page, 'Export PDF');
  await page.getByRole('switch', { name: 'Include annotations' }).click();
  const filePath = await pdfTools.addFile(await receiveSharedFile(page, 'Export 1 page'));

  expect(listDarkPoints(await pdfTools.renderPage(filePath))).toEqual([]);
});

test('exports a Korean memo as selectable text', async ({ page, pdfTools }) => {
  const notePage = await openBlankNote(page);
  await selectTool(page, 'Memo');
  await drawOnPage(notePage, [{ x: 0.1, y: 0.2 }]);
  await page.getByRole('textbox', { name: 'Memo text' }).fill('오답 다시 풀기');
  await pressButton(page, 'Done');

  await chooseMoreAction(page, 'Export PDF');
  const filePath = await pdfTools.addFile(await receiveSharedFile(page, 'Export 1 page'));

  expect(await pdfTools.readTexts(filePath)).toEqual(['오답 다시 풀기']);
});

test('exports a page range from the Library with its original text', async ({ page, pdfTools }) => {
  await openApp(page);
  await chooseItemAction(
    page,
    await importPdf(page, await createPdfFile('Workbook.pdf', { pageCount: 6 })),
    'Export PDF',
  );

  await page.getByRole('radio', { name: 'Range' }).click();
  await page.getByRole('textbox', { name: 'Page numbers' }).fill('2~3, 6');
  const filePath = await pdfTools.addFile(await receiveSharedFile(page, 'Export 3 pages'));

  expect(await pdfTools.readTexts(filePath)).toEqual(['Page 2', 'Page 3', 'Page 6']);
});

test('asks before exporting a protected PDF without its password', async ({ page, pdfTools }) => {
  await openApp(page);
  await chooseItemAction(page, await importEncryptedPdf(page), 'Export PDF');

  await pressButton(page, 'Export 3 pages');
  await expect(page.getByRole('heading', { name: 'Export without a password?' })).toBeVisible();
  const filePath = await pdfTools.addFile(await receiveSharedFile(page, 'Export anyway'));

  expect(await pdfTools.client.getFileInfo(filePath)).toEqual({ pageCount: 3, isEncrypted: false });
});
