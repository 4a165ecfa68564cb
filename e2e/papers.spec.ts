import { expect, test } from '@playwright/test';
import { completeSignIn, createEmailAddress, createWrongCode, enterCode, signIn, submitEmail } from './support/account';
import { API_URL } from './support/environment';
import { getDocumentTile, openApp, openFolder } from './support/library';
import { downloadPaper, getPaperButton, LIFE_SCIENCE_TITLE, openPastPapers } from './support/papers';

test.beforeEach(({ page }) => openApp(page));

test('prompts a guest to sign in, then saves a download in the Past papers folder', async ({ page }) => {
  await openPastPapers(page);
  await expect(page.getByRole('heading', { name: 'Sign in to download past papers' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await completeSignIn(page);
  await downloadPaper(page);

  await page.getByRole('tab', { name: 'Library' }).click();
  await openFolder(page, 'Past papers');
  await expect(getDocumentTile(page, LIFE_SCIENCE_TITLE)).toBeVisible();
});

test('shows a banner and only the downloaded papers while offline', async ({ page, context }) => {
  await signIn(page);
  await downloadPaper(page);
  await openApp(page);

  await context.setOffline(true);
  await openPastPapers(page);

  await expect(page.getByText('You’re offline. Showing downloaded papers only.')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([new RegExp(LIFE_SCIENCE_TITLE)]);
});

test('narrows the list by category, year and search', async ({ page }) => {
  await signIn(page);
  await openPastPapers(page);

  await page.getByRole('radio', { name: 'Mock tests' }).click();
  await expect(page.getByRole('listitem')).toHaveCount(3);
  await page.getByRole('button', { name: 'Any year' }).click();
  await page.getByRole('radio', { name: '2026' }).click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await page.getByRole('searchbox', { name: 'Search by exam or subject' }).fill('화학');

  await expect(page.getByRole('listitem')).toHaveText([/과학탐구 \(화학\)/]);
});

test('accepts the right code after a wrong one', async ({ page }) => {
  await openPastPapers(page);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const code = await submitEmail(page, createEmailAddress());

  await enterCode(page, createWrongCode(code));
  await expect(page.getByText('That code isn’t right. Check it and try again.')).toBeVisible();
  await page.keyboard.type(code);

  await expect(getPaperButton(page, 'Download')).toBeVisible();
});

test('gives up on a failing download with a toast, and resumes it after a restart', async ({ page }) => {
  await signIn(page);
  await openPastPapers(page);
  await page.route(`${API_URL}/files/*`, (route) => route.abort());

  await getPaperButton(page, 'Download').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Couldn’t download' })).toBeVisible();
  await page.unrouteAll();
  await openApp(page);
  await openPastPapers(page);

  await expect(getPaperButton(page, 'Open')).toBeVisible();
});

test('keeps downloaded papers after the account is deleted', async ({ page }) => {
  const email = await signIn(page);
  await downloadPaper(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: email }).click();
  await page.getByRole('menuitem', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await openPastPapers(page);

  await expect(page.getByText('Sign in to download more papers.')).toBeVisible();
  await expect(getPaperButton(page, 'Open')).toBeVisible();
});
