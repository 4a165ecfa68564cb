import type { Rect } from '../geometry';
import { findInkBands } from './inkRows';
import type { PageInk } from './pageInk';

const WORD_GAP_EM = 0.33;
/** Wide enough for "100." in bold type. */
const MAX_NUMBER_WIDTH_EM = 2.6;
/** Workbooks print numbers at up to twice the size of the text. Taller ink is the side of a box or a figure. */
const MAX_NUMBER_HEIGHT_EM = 1.8;
const MIN_NUMBER_HEIGHT_EM = 0.5;
const MAX_DIGIT_WIDTH_EM = 0.65;
/** A period lies below this share of the digits' height. */
const PERIOD_TOP_RATIO = 0.62;
const CIRCLE_TOLERANCE_PX = 1.3;

/** The shape of a block's first word, which stands in for its text on a scan. */
export type TokenShape = 'numberWithPeriod' | 'circled' | 'short' | 'other';

/** The rows that hold ink in pixel column `x`, from `top` up to, and not including, `bottom`. */
interface InkSlice {
  x: number;
  top: number;
  bottom: number;
}

/** Returns the words of `line`, each as its pixel columns from left to right. */
function findWords({ raster, threshold }: PageInk, line: Rect, em: number): InkSlice[][] {
  const words: InkSlice[][] = [];
  let previousX = -Infinity;
  for (let x = line.x; x < line.x + line.w; x++) {
    let slice: InkSlice | undefined;
    for (let y = line.y; y < line.y + line.h; y++) {
      if (raster.pixels[y * raster.width + x]! < threshold) slice = { x, top: slice?.top ?? y, bottom: y + 1 };
    }
    if (!slice) continue;
    if (x - previousX - 1 >= WORD_GAP_EM * em) words.push([]);
    words.at(-1)?.push(slice);
    previousX = x;
  }
  return words;
}

function getWordBounds(word: readonly InkSlice[]): Rect {
  const x = word[0]?.x ?? 0;
  const y = Math.min(...word.map((slice) => slice.top));
  return { x, y, w: (word.at(-1)?.x ?? 0) + 1 - x, h: Math.max(...word.map((slice) => slice.bottom)) - y };
}

function endsWithPeriod(word: readonly InkSlice[], em: number): boolean {
  const { x, y, w, h } = getWordBounds(word);
  const isLow = ({ top, bottom }: InkSlice): boolean => top >= y + PERIOD_TOP_RATIO * h && bottom >= y + 0.75 * h;
  const digitEndIndex = word.findLastIndex((slice) => !isLow(slice));
  const periodWidth = word.length - 1 - digitEndIndex;
  // One low pixel column that touches the digit is the foot of a "2".
  const overhangWidth = x + w - 1 - (word[digitEndIndex]?.x ?? x);
  const isPeriod = overhangWidth >= 2 && periodWidth <= MAX_DIGIT_WIDTH_EM * em;
  return isPeriod && h >= MIN_NUMBER_HEIGHT_EM * em && w <= MAX_NUMBER_WIDTH_EM * em;
}

/** The stem may follow the period without a space, so each gap inside `word` is tried as the end of the number. */
function startsWithNumberAndPeriod(word: readonly InkSlice[], em: number): boolean {
  return word.some(
    (slice, index) => word[index + 1]?.x !== slice.x + 1 && endsWithPeriod(word.slice(0, index + 1), em),
  );
}

function isCircled(word: readonly InkSlice[], em: number): boolean {
  const { x, y, w, h } = getWordBounds(word);
  if (Math.abs(w - h) > 0.2 * h || h < 0.75 * em) return false;
  const outlineSlices = word.filter((slice) => {
    const inset = (h / 2) * (1 - Math.sqrt(1 - ((2 * (slice.x + 0.5 - x)) / w - 1) ** 2));
    const error = Math.max(Math.abs(slice.top + 0.5 - y - inset), Math.abs(y + h + 0.5 - slice.bottom - inset));
    return error <= CIRCLE_TOLERANCE_PX;
  });
  return outlineSlices.length >= 0.7 * w;
}

export function classifyLeadingToken(ink: PageInk, block: Rect, em: number): TokenShape {
  // A fraction or a figure beside the number can make the block start higher than its first word.
  const [firstGlyph] = findInkBands(ink.rows, { ...block, w: Math.ceil(MAX_DIGIT_WIDTH_EM * em) });
  if (!firstGlyph || firstGlyph.h > MAX_NUMBER_HEIGHT_EM * em) return 'other';
  const margin = Math.max(1, Math.round(0.8 * em - firstGlyph.h));
  const top = Math.max(block.y, firstGlyph.y - margin);
  const bottom = Math.min(block.y + block.h, firstGlyph.y + firstGlyph.h + margin);
  const line = { x: block.x, y: top, w: Math.min(block.w, (MAX_NUMBER_WIDTH_EM + 0.5) * em), h: bottom - top };

  const [word = [], nextWord = []] = findWords(ink, line, em);
  const { w, h } = getWordBounds(word);
  if (isCircled(word, em)) return 'circled';
  // The space after a narrow "1" can be as wide as a word gap.
  if (startsWithNumberAndPeriod(w < 0.5 * em ? [...word, ...nextWord] : word, em)) return 'numberWithPeriod';
  return w <= MAX_NUMBER_WIDTH_EM * em && h >= MIN_NUMBER_HEIGHT_EM * em ? 'short' : 'other';
}
