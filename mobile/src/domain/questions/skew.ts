import { getBoundingRect, type Point, type Rect, type Size } from '../geometry';
import type { GrayscaleRaster } from '../pageText';
import type { InkRows } from './inkRows';

/** A skew is the slope of the text lines. This one is about 3°. */
const MAX_SKEW = 0.05;
const SEARCH_STEPS = [0.008, 0.004, 0.002];
const STRIP_COUNT = 16;
/** A smaller gain in sharpness can be a coincidence of the layout. */
const MIN_SHARPNESS_GAIN = 1.02;
/** The steeper a real skew, the more it blurs the lines. */
const MIN_GAIN_PER_SKEW = 25;

/** Returns, for each vertical strip of the page, how much more ink each row has than the row above it. */
function measureStripEdges(rows: InkRows, width: number): Int16Array[] {
  const strips = Array.from({ length: STRIP_COUNT }, () => new Int16Array(rows.length + 1));
  const stripWidth = Math.ceil(width / STRIP_COUNT);
  for (const [y, spans] of rows.entries()) {
    for (const { start, end } of spans) {
      for (let index = Math.floor(start / stripWidth); index * stripWidth < end; index++) {
        const inkWidth = Math.min(end, (index + 1) * stripWidth) - Math.max(start, index * stripWidth);
        strips[index]![y]! += inkWidth;
        strips[index]![y + 1]! -= inkWidth;
      }
    }
  }
  return strips;
}

/** Measures how well the edges of the lines coincide across the strips, when they are followed at slope `skew`. */
function measureSharpness(strips: readonly Int16Array[], skew: number, { width, height }: Size): number {
  const totals = new Int32Array(height);
  for (const [index, edges] of strips.entries()) {
    const offset = Math.round(skew * width * ((index + 0.5) / STRIP_COUNT - 0.5));
    const end = Math.min(height, height - offset);
    for (let y = Math.max(0, -offset); y < end; y++) totals[y]! += edges[y + offset]!;
  }
  return totals.reduce((sharpness, total) => sharpness + total * total, 0);
}

/** Returns the slope of the text lines, which is 0 unless the page was scanned at an angle. */
export function estimateSkew(rows: InkRows, size: Size): number {
  const strips = measureStripEdges(rows, size.width);
  const levelSharpness = measureSharpness(strips, 0, size);
  let best = { skew: 0, sharpness: levelSharpness };
  for (const step of SEARCH_STEPS.flatMap((distance) => [distance, -distance])) {
    for (let skew = best.skew + step; Math.abs(skew) <= MAX_SKEW; skew += step) {
      const sharpness = measureSharpness(strips, skew, size);
      if (sharpness <= best.sharpness * MIN_SHARPNESS_GAIN) break;
      best = { skew, sharpness };
    }
  }
  return best.sharpness >= levelSharpness * (1 + MIN_GAIN_PER_SKEW * Math.abs(best.skew)) ? best.skew : 0;
}

/** Rotates `point` about the centre of the page by the small angle `skew`. */
export function skewPoint({ x, y }: Point, skew: number, { width, height }: Size): Point {
  return { x: x - skew * (y - height / 2), y: y + skew * (x - width / 2) };
}

/** Returns the bounds on the scanned page of `rect`, a rectangle of the deskewed page. */
export function skewRect({ x, y, w, h }: Rect, skew: number, size: Size): Rect {
  const corners = [x, x + w].flatMap((cornerX) => [y, y + h].map((cornerY) => ({ x: cornerX, y: cornerY })));
  return getBoundingRect(corners.map((corner) => skewPoint(corner, skew, size)));
}

/** Levels the lines of `raster`. Pixels move in runs, since a small rotation shifts a whole run equally. */
export function deskewRaster(raster: GrayscaleRaster, skew: number): GrayscaleRaster {
  const { width, height } = raster;
  const pixels = new Uint8Array(width * height).fill(255);
  const runLength = Math.ceil(1 / Math.abs(skew));
  for (let left = 0; left < width; left += runLength) {
    const right = Math.min(width, left + runLength);
    const offsetY = Math.round((skew * (left + right - width)) / 2);
    for (let y = Math.max(0, -offsetY); y < Math.min(height, height - offsetY); y++) {
      const offsetX = Math.round(-skew * (y - height / 2));
      const start = Math.max(left, -offsetX);
      const end = Math.min(right, width - offsetX);
      const sourceOffset = (y + offsetY) * width + offsetX;
      if (start < end) pixels.set(raster.pixels.subarray(sourceOffset + start, sourceOffset + end), y * width + start);
    }
  }
  return { width, height, pixels };
}
