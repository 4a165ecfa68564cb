import { expect, type Page } from '@playwright/test';
import { signIn } from './account';

/** Signs in, turns backup on, waits for the first sync and returns to the Library. */
export async function enableBackup(page: Page, email: string) {
  await signIn(page, email);
  await page.getByRole('switch', { name: /^Backup/ }).click();
  await expect(page.getByText('Last synced just now')).toBeVisible();
  await page.getByRole('tab', { name: 'Library' }).click();
}
