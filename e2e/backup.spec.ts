import { test as baseTest, expect, type Page } from '@playwright/test';
import { createEmailAddress } from './support/account';
import { enableBackup } from './support/backup';
import { expectRows } from './support/database';
import { createNote, getDocumentTile, importPdf, openApp, openDocument, returnToLibrary } from './support/library';
import { createPdfFile } from './support/pdfFiles';
import { convertToScreen, drawOnPage, getDocumentPage, getPane, interpolateLine } from './support/pen';
import { hasInkAt } from './support/pixels';

const STROKE_COUNTS_SQL = `
  SELECT title, count(*) AS strokeCount FROM strokes
  JOIN pages ON pages.id = page_id JOIN documents ON documents.id = document_id
  GROUP BY title ORDER BY title`;

const test = baseTest.extend<{ otherDevice: Page }>({
  async otherDevice({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

async function drawVerticalStroke(page: Page, x: number) {
  await drawOnPage(getDocumentPage(getPane(page), 1), interpolateLine({ x, y: 0.2 }, { x, y: 0.3 }, 4));
}

async function expectVerticalStroke(page: Page, x: number) {
  const [point] = await convertToScreen(getDocumentPage(getPane(page), 1), [{ x, y: 0.25 }]);
  await expect.poll(() => hasInkAt(page, point)).toBe(true);
}

async function linkDevices(...devices: Page[]) {
  const email = createEmailAddress();
  for (const device of devices) await enableBackup(device, email);
}

async function openSharedNote(page: Page, otherDevice: Page) {
  await createNote(page);
  await returnToLibrary(page);
  await linkDevices(page, otherDevice);
  for (const device of [page, otherDevice]) await openDocument(device, 'Notes');
}

test.beforeEach(({ page, otherDevice }) => Promise.all([openApp(page), openApp(otherDevice)]));

test('a new device restores a PDF with its ink', async ({ page, otherDevice }) => {
  await openDocument(page, await importPdf(page, await createPdfFile('Workbook.pdf')));
  await drawVerticalStroke(page, 0.8);
  await expectRows(page, STROKE_COUNTS_SQL).toEqual([{ title: 'Workbook', strokeCount: 1 }]);
  await returnToLibrary(page);

  await linkDevices(page, otherDevice);

  await openDocument(otherDevice, 'Workbook');
  await expectVerticalStroke(otherDevice, 0.8);
});

test('a stroke appears in the open note of another device', async ({ page, otherDevice }) => {
  await openSharedNote(page, otherDevice);

  await drawVerticalStroke(page, 0.5);

  await expectVerticalStroke(otherDevice, 0.5);
});

test('the older of two offline edits is kept as a conflict copy', async ({ page, otherDevice }) => {
  await openSharedNote(page, otherDevice);
  for (const device of [page, otherDevice]) await device.context().setOffline(true);
  await drawVerticalStroke(page, 0.3);
  await expectRows(page, STROKE_COUNTS_SQL).toEqual([{ title: 'Notes', strokeCount: 1 }]);
  await drawVerticalStroke(otherDevice, 0.5);
  await drawVerticalStroke(otherDevice, 0.7);
  await expectRows(otherDevice, STROKE_COUNTS_SQL).toEqual([{ title: 'Notes', strokeCount: 2 }]);
  await returnToLibrary(page);

  for (const device of [page, otherDevice]) await device.context().setOffline(false);

  await expect(getDocumentTile(page, 'Notes (conflict copy)')).toBeVisible();
  await expectRows(otherDevice, STROKE_COUNTS_SQL).toEqual([
    { title: 'Notes', strokeCount: 2 },
    { title: 'Notes (conflict copy)', strokeCount: 1 },
  ]);
});
