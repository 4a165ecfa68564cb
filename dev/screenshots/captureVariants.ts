import { join } from 'node:path';
import { groupByKey } from '@galpi/mobile/src/domain/collections';
import type { Page } from '@playwright/test';
import { TABLET_VIEWPORT } from '../../e2e/support/environment';
import type { Variant } from './variants';

const STABLE_FRAME_COUNT = 12;

/** Ink is recorded on timers that leave shorter gaps than this. */
const MIN_IDLE_PERIOD_MS = 8;
/** A browser does not guarantee an idle period. */
const IDLE_TIMEOUT_MS = 5000;

/** For a state that a resize closes or misplaces, such as a popover. Both steps run once for each display. */
export interface CaptureSteps {
  setUp?(): Promise<unknown>;
  tearDown?(): Promise<unknown>;
}

/** Waits until every PDF page, stroke and image has been rendered, and the DOM has stopped changing. */
async function waitUntilStable(page: Page): Promise<void> {
  await page.locator('[data-sharp="false"]').first().waitFor({ state: 'detached' });
  await page.evaluate(
    async ({ frameCount, idlePeriodMs, timeout }) => {
      let remainingCount = frameCount;
      const observer = new MutationObserver(() => (remainingCount = frameCount));
      observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['data-sharp', 'src'] });
      while (remainingCount-- > 0) await new Promise(requestAnimationFrame);
      observer.disconnect();
      const endTime = performance.now() + timeout;
      let deadline: IdleDeadline;
      do {
        deadline = await new Promise<IdleDeadline>((resolve) => requestIdleCallback(resolve, { timeout }));
      } while (deadline.timeRemaining() < idlePeriodMs && performance.now() < endTime);
      await new Promise(requestAnimationFrame);
      await Promise.allSettled([...document.images].map((image) => image.decode()));
    },
    { frameCount: STABLE_FRAME_COUNT, idlePeriodMs: MIN_IDLE_PERIOD_MS, timeout: IDLE_TIMEOUT_MS },
  );
}

/** Emulates the system's font scale, which a browser lacks. As on a device, icons and drawings keep their size. */
async function setTextScale(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    // A filled animation overrides the styles without touching the attributes that React owns.
    const id = 'textScale';
    for (const animation of document.getAnimations()) if (animation.id === id) animation.cancel();
    if (scale === 1) return;
    const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')];
    // Nested text comes first, so that it does not inherit a size that is already scaled.
    for (const element of elements.reverse()) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes('material-community')) continue;
      const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
      element.animate(
        { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: scaledLineHeight },
        { id, fill: 'forwards' },
      );
    }
  }, textScale);
}

/** Writes one picture of the current state for each variant, and returns to the landscape tablet. */
export async function captureVariants(
  page: Page,
  variants: readonly Variant[],
  outputDirectory: string,
  { setUp, tearDown }: CaptureSteps = {},
): Promise<void> {
  for (const [display, displayVariants] of groupByKey(variants, (variant) => variant.display)) {
    await page.setViewportSize(display.viewport);
    await waitUntilStable(page);
    await setUp?.();
    for (const { name, colorScheme } of displayVariants) {
      await page.emulateMedia({ colorScheme });
      await setTextScale(page, display.textScale);
      await waitUntilStable(page);
      await page.screenshot({ path: join(outputDirectory, `${name}.png`) });
    }
    await setTextScale(page, 1);
    await tearDown?.();
  }
  await page.setViewportSize(TABLET_VIEWPORT);
  await waitUntilStable(page);
}
