import { expect, test } from '@playwright/test';
import { importPdf, openApp } from './support/library';
import { createPdfFile } from './support/pdfFiles';

/** Runs in the page. Returns the y coordinate of the next toast in each of its first `frameCount` frames. */
async function recordToastPositions(frameCount: number) {
  const positions: number[] = [];
  while (positions.length < frameCount) {
    await new Promise(requestAnimationFrame);
    const toast = document.querySelector('[role=alert]');
    if (toast) positions.push(toast.getBoundingClientRect().y);
  }
  return positions;
}

test('a toast does not move after it appears, so that a quick tap reaches its action', async ({ page }) => {
  await openApp(page);
  const positions = page.evaluate(recordToastPositions, 5);

  await importPdf(page, await createPdfFile('Biology.pdf', { pageCount: 1 }));

  expect(new Set(await positions).size).toBe(1);
});
