import { expect, type Page } from '@playwright/test';
import { signIn } from './account';

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Signs in, turns backup on, waits for the first sync and returns to the Library. */
export async function enableBackup(page: Page, email: string) {
  await signIn(page, email);
  await page.getByRole('switch', { name: /^Backup/ }).click();
  await expect(page.getByText('Last synced just now')).toBeVisible();
  await openTab(page, 'Library');
}
