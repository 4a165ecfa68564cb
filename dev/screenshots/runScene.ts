import { cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Language } from '@galpi/mobile/src/domain/settings';
import { createI18n } from '@galpi/mobile/src/i18n/createI18n';
import { chromium, type Page } from '@playwright/test';
import { APP_URL, BACKEND_CONFIG, getLaunchOptions, TABLET_VIEWPORT } from '../../e2e/support/environment';
import { openApp } from '../../e2e/support/library';
import { createFakeBackend } from '../fakeBackend/createFakeBackend';
import { serveFakeBackend } from '../fakeBackend/serveFakeBackend';
import { captureVariants } from './captureVariants';
import type { Scene } from './scene';
import type { Variant } from './variants';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const SAMPLE_PROFILE_DIRECTORY = resolve(__dirname, '../.data/screenshots/sample-profile');
const SCENE_PROFILE_DIRECTORY = resolve(__dirname, '../.data/screenshots/scene-profile');

const LOCALES: Record<Language, string> = { en: 'en-GB', ko: 'ko-KR' };
const SAMPLE_LOAD_TIMEOUT_MS = 300_000;
const VISIBLE_THUMBNAIL_COUNT = 10;

interface BrowserOptions {
  language: Language;
  pixelRatio: number;
}

interface SceneOptions extends BrowserOptions {
  variants: readonly Variant[];
}

async function runInBrowser(
  profileDirectory: string,
  { language, pixelRatio }: BrowserOptions,
  operation: (page: Page) => Promise<void>,
): Promise<void> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    baseURL: APP_URL,
    viewport: TABLET_VIEWPORT,
    deviceScaleFactor: pixelRatio,
    locale: LOCALES[language],
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  context.on('weberror', (webError) => console.error(webError.error()));
  context.on('console', (message) => message.type() === 'error' && console.error(message.text()));
  try {
    await operation(context.pages()[0] ?? (await context.newPage()));
  } finally {
    await context.close();
  }
}

/** Loads the sample library and its thumbnails once, into a browser profile that each scene copies. */
export async function createSampleProfile(): Promise<void> {
  await rm(SAMPLE_PROFILE_DIRECTORY, { recursive: true, force: true });
  await runInBrowser(SAMPLE_PROFILE_DIRECTORY, { language: 'en', pixelRatio: 1 }, async (page) => {
    await page.goto('/?sample-library');
    const lastThumbnail = page.locator('img').nth(VISIBLE_THUMBNAIL_COUNT - 1);
    await lastThumbnail.waitFor({ state: 'attached', timeout: SAMPLE_LOAD_TIMEOUT_MS });
  });
}

/** Writes screenshots/<scene>/<state>/<variant>.png, or <scene>/failure-<language>.png when a step fails. */
export async function runScene(scene: Scene, { variants, ...browserOptions }: SceneOptions): Promise<void> {
  const sceneDirectory = join(OUTPUT_DIRECTORY, scene.name);
  const failurePath = join(sceneDirectory, `failure-${browserOptions.language}.png`);
  await rm(failurePath, { force: true });
  await rm(SCENE_PROFILE_DIRECTORY, { recursive: true, force: true });
  if (scene.library === 'sample') await cp(SAMPLE_PROFILE_DIRECTORY, SCENE_PROFILE_DIRECTORY, { recursive: true });

  let signInCode = '';
  const backend = createFakeBackend({ sendMail: ({ code }) => (signInCode = code) });
  const server = serveFakeBackend(backend, { port: BACKEND_CONFIG.apiPort, hostname: 'localhost' });

  await runInBrowser(SCENE_PROFILE_DIRECTORY, browserOptions, async (page) => {
    try {
      await openApp(page);
      await scene.runSteps({
        page,
        t: createI18n(browserOptions.language).t,
        backend,
        getSignInCode: () => signInCode,
        captureState: (stateName, steps) => captureVariants(page, variants, join(sceneDirectory, stateName), steps),
      });
    } catch (error) {
      await page.screenshot({ path: failurePath });
      throw error;
    }
  }).finally(() => server.close());
}
