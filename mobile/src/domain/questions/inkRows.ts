import type { Rect } from '../geometry';
import type { GrayscaleRaster } from '../pageText';

/** Pixels lighter than this share of the paper's brightness are blank, which leaves out watermarks and tints. */
const INK_BRIGHTNESS_RATIO = 0.82;
const PAPER_SAMPLE_STEP_PX = 499;
/** Gaps up to this width are inside a character or a word. */
const MAX_SPAN_GAP_PX = 2;
const PIXELS_PER_WORD = 4;
/** Four bytes of 255, read as a signed integer. */
const WHITE_WORD = -1;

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

/** `words` is a view of `pixels`. Most of a page is white, and without a JIT it pays to skip four pixels at once. */
function findRowSpans(pixels: Uint8Array, words: Int32Array, threshold: number): InkSpan[] {
  const spans: InkSpan[] = [];
  const wordCount = words.length;
  let start = 0;
  let end = 0;
  for (let wordIndex = 0; wordIndex < wordCount; wordIndex++) {
    if (words[wordIndex] === WHITE_WORD) continue;
    for (let x = wordIndex * PIXELS_PER_WORD, wordEnd = x + PIXELS_PER_WORD; x < wordEnd; x++) {
      if (pixels[x]! >= threshold) continue;
      if (end === 0 || x - end > MAX_SPAN_GAP_PX) {
        if (end > 0) spans.push({ start, end });
        start = x;
      }
      end = x + 1;
    }
  }
  if (end > 0) spans.push({ start, end });
  return spans;
}

/** The only pass over every pixel. Later steps read spans, of which a page has far fewer. */
export function findInkRows({ pixels, width, height }: GrayscaleRaster, threshold: number): InkRows {
  const rowPixels = new Uint8Array(Math.ceil(width / PIXELS_PER_WORD) * PIXELS_PER_WORD).fill(255);
  const rowWords = new Int32Array(rowPixels.buffer);
  return Array.from({ length: height }, (_, y) => {
    rowPixels.set(pixels.subarray(y * width, (y + 1) * width));
    return findRowSpans(rowPixels, rowWords, threshold);
  });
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

export function countInkedRows(rows: InkRows): number {
  return rows.filter((spans) => spans.length > 0).length;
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
