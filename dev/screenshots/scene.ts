import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { escapePattern } from '../../e2e/support/library';
import type { FakeBackend } from '../fakeBackend/createFakeBackend';
import type { CaptureSteps } from './captureVariants';

type Role = Parameters<Page['getByRole']>[0];

export interface SceneContext {
  page: Page;
  /** Translates into the language that the app displays. */
  t: TFunction;
  backend: FakeBackend;
  getSignInCode(): string;
  captureState(stateName: string, steps?: CaptureSteps): Promise<void>;
}

/** A path through the app that starts in the Library of a landscape tablet, with its own copy of the data. */
export interface Scene {
  name: string;
  library: 'empty' | 'sample';
  runSteps(context: SceneContext): Promise<void>;
}

/** Locates the topmost control whose name is `name`, or continues it after a comma or a space. */
export function getControl(page: Page, name: string, role: Role = 'button'): Locator {
  return page.getByRole(role, { name: new RegExp(`^${escapePattern(name)}([, ]|$)`) }).last();
}

export async function pressControl(page: Page, name: string, role?: Role): Promise<void> {
  await getControl(page, name, role).click();
}

export async function closeSheet({ page, t }: SceneContext): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close'), exact: true })
    .last()
    .click({ position: { x: 10, y: 10 } });
}

export async function waitForPages(page: Page): Promise<void> {
  await page.getByRole('region').getByRole('img').first().waitFor();
}

export async function openDocument({ page }: SceneContext, title: string): Promise<void> {
  await pressControl(page, `${title},`);
  await waitForPages(page);
}

export function getDocumentPage({ page, t }: SceneContext, pageNumber: number, pageCount: number): Locator {
  return page.getByRole('img', { name: t('pane.pageLabel', { pageNumber, pageCount }), exact: true });
}

/** Thumbnails are rendered in the background, after their control appears. */
export async function waitForImage(control: Locator): Promise<void> {
  await control.locator('img').first().waitFor({ state: 'attached' });
}
