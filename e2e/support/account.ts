import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { receiveSignInCode } from '../../dev/backend/mailbox';
import { BACKEND_CONFIG } from './environment';

/** Returns an address that no other test uses. */
export function createEmailAddress() {
  return `student-${randomUUID().slice(0, 8)}@example.com`;
}

export function createWrongCode(correctCode: string) {
  return correctCode === '000000' ? '111111' : '000000';
}

/** Submits the first step of the open sign-in sheet, and returns the code from the delivered mail. */
export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  return receiveSignInCode(BACKEND_CONFIG, email, () => page.getByRole('button', { name: 'Send code' }).click());
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Completes the open sign-in sheet. */
export async function completeSignIn(page: Page, email = createEmailAddress()) {
  await enterCode(page, await submitEmail(page, email));
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Signs in from any tab, stays on Settings, and returns the address. */
export async function signIn(page: Page, email = createEmailAddress()) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign in For past papers and backup' }).click();
  await completeSignIn(page, email);
  return email;
}
