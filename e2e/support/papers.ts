import { expect, type Page } from '@playwright/test';

/** The sample with 20 questions, an answer key and explanations. */
export const LIFE_SCIENCE_TITLE = 'Sample CSAT Life Science';

export async function openPastPapers(page: Page) {
  await page.getByRole('tab', { name: 'Past papers' }).click();
}

export function getPaperButton(page: Page, action: string, title = LIFE_SCIENCE_TITLE) {
  return page.getByRole('button', { name: `${action}: ${title}`, exact: true });
}

/** Downloads a paper as a signed-in user, and stays on the Past papers tab. */
export async function downloadPaper(page: Page, title = LIFE_SCIENCE_TITLE) {
  await openPastPapers(page);
  await getPaperButton(page, 'Download', title).click();
  await expect(getPaperButton(page, 'Open', title)).toBeVisible();
}
