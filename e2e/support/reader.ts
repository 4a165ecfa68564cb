import { expect, type Page } from '@playwright/test';
import { getPane } from './pen';

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function chooseMoreAction(page: Page, name: string) {
  await pressButton(page, 'More');
  await page.getByRole('menuitem', { name }).click();
}

/** Answers the open document picker. */
export async function pickDocument(page: Page, title: string) {
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
}

/** Opens a document, or "New error note", in the second pane. */
export async function openSplitView(page: Page, title: string) {
  await pressButton(page, 'Split view');
  await pickDocument(page, title);
  await expect(getPageIndicator(page, 1)).toBeVisible();
}

/** Locates the text that is like "3 / 10". */
export function getPageIndicator(page: Page, paneIndex = 0) {
  return getPane(page, paneIndex).getByText(/^[\d–]+ \/ \d+$/);
}
