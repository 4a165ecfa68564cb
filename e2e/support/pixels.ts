import { expect, type Page } from '@playwright/test';

const MAX_INK_LEVEL = 160;

export interface ScreenRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the darkest channel of each pixel that the screen displays in `clip`, from 0 to 255. */
export async function readPixelLevels(page: Page, clip: ScreenRect): Promise<number[]> {
  const screenshot = await page.screenshot({ clip });
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d', { willReadFrequently: true })!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return Array.from({ length: data.length / 4 }, (_, index) => Math.min(...data.subarray(4 * index, 4 * index + 3)));
  }, screenshot.toString('base64'));
}

/** Returns the centroid of the dark or saturated pixels in the square that extends `radius` px from `center`. */
export async function findInkCentroid(page: Page, center: { x: number; y: number }, radius: number) {
  const size = Math.round(2 * radius);
  const clip = { x: Math.round(center.x - radius), y: Math.round(center.y - radius), width: size, height: size };
  const levels = await readPixelLevels(page, clip);
  const indexes = [...levels.keys()].filter((index) => levels[index]! < MAX_INK_LEVEL);
  const getMean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
  return {
    x: clip.x + 0.5 + getMean(indexes.map((index) => index % clip.width)),
    y: clip.y + 0.5 + getMean(indexes.map((index) => Math.floor(index / clip.width))),
  };
}

/** Returns whether dark or saturated ink is displayed within 4 px of `point`. */
export async function hasInkAt(page: Page, { x, y }: { x: number; y: number }): Promise<boolean> {
  const levels = await readPixelLevels(page, { x: x - 4, y: y - 4, width: 8, height: 8 });
  return levels.some((level) => level < MAX_INK_LEVEL);
}

export function pollInkAt(page: Page, point: { x: number; y: number }) {
  return expect.poll(() => hasInkAt(page, point));
}
