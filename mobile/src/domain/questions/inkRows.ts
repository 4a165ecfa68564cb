import type { Rect } from '../geometry';
import type { GrayscaleRaster } from '../pageText';

/** Pixels lighter than this share of the paper's brightness are blank, which leaves out watermarks and tints. */
const INK_BRIGHTNESS_RATIO = 0.82;
const PAPER_SAMPLE_STEP_PX = 499;
/** Gaps up to this width are inside a character or a word. */
const MAX_SPAN_GAP_PX = 2;

/** A horizontal run of ink from pixel `start` up to, and not including, pixel `end`. */
export interface InkSpan {
  start: number;
  end: number;
}

/** The spans of each raster row, from left to right. */
export type InkRows = readonly (readonly InkSpan[])[];

/** Returns the brightness below which a pixel is ink. Scanned paper is often grey. */
export function getInkThreshold({ pixels }: GrayscaleRaster): number {
  const samples = new Uint8Array(Math.ceil(pixels.length / PAPER_SAMPLE_STEP_PX))
    .map((_, index) => pixels[index * PAPER_SAMPLE_STEP_PX]!)
    .sort();
  return (samples[Math.floor(samples.length * 0.75)] ?? 255) * INK_BRIGHTNESS_RATIO;
}

/** The only pass over every pixel. Later steps read spans, of which a page has far fewer. */
export function findInkRows({ pixels, width, height }: GrayscaleRaster, threshold: number): InkRows {
  const rows: InkSpan[][] = [];
  for (let y = 0; y < height; y++) {
    const rowPixels = pixels.subarray(y * width, (y + 1) * width);
    const spans: InkSpan[] = [];
    let span: InkSpan | undefined;
    for (let x = 0; x < width; x++) {
      if (rowPixels[x]! >= threshold) continue;
      if (span && x - span.end <= MAX_SPAN_GAP_PX) {
        span.end = x + 1;
      } else {
        span = { start: x, end: x + 1 };
        spans.push(span);
      }
    }
    rows.push(spans);
  }
  return rows;
}

/** Returns the bounds of each run of consecutive rows that hold ink inside `area`, from top to bottom. */
export function findInkBands(rows: InkRows, area: Rect): Rect[] {
  const bands: Rect[] = [];
  const areaRight = area.x + area.w;
  let band: Rect | undefined;
  for (let y = area.y; y < area.y + area.h; y++) {
    const spans = rows[y] ?? [];
    let first = 0;
    let last = spans.length - 1;
    while (first <= last && spans[first]!.end <= area.x) first++;
    while (first <= last && spans[last]!.start >= areaRight) last--;
    if (first > last) {
      band = undefined;
      continue;
    }
    const left = Math.max(spans[first]!.start, area.x);
    const right = Math.min(spans[last]!.end, areaRight);
    if (band) {
      const bandRight = Math.max(band.x + band.w, right);
      band.x = Math.min(band.x, left);
      band.w = bandRight - band.x;
      band.h++;
    } else {
      band = { x: left, y, w: right - left, h: 1 };
      bands.push(band);
    }
  }
  return bands;
}

/** Returns, for each x, the number of rows whose spans cover it. */
export function countCoverage(rows: InkRows, width: number): Int32Array {
  const counts = new Int32Array(width + 1);
  for (const spans of rows) {
    for (const span of spans) {
      counts[span.start]!++;
      counts[span.end]!--;
    }
  }
  for (let x = 1; x <= width; x++) counts[x]! += counts[x - 1]!;
  return counts;
}
