import type { Rect } from '../geometry';
import { countCoverage, findInkBands, type InkRows, type InkSpan } from './inkRows';

/** Index tabs, page borders and scanner shadows lie within this share of the width from a side of the page. */
const SIDE_MARGIN_WIDTH = 0.09;
const MIN_BORDER_HEIGHT = 0.8;
const MIN_TAB_HEIGHT = 0.03;
const MAX_BORDER_WIDTH_PX = 4;
const MAX_SPECK_SIZE_PX = 3;
/** Punctuation is nearer than this to its word. */
const SPECK_CLEARANCE_PX = 12;

/** Drops ink along the sides of the page, which would join all the lines beside it into one band. */
export function removeSideInk(rows: InkRows, width: number): InkRows {
  const marginWidth = SIDE_MARGIN_WIDTH * width;
  const isInMargin = (span: InkSpan): boolean => span.end <= marginWidth || span.start >= width - marginWidth;
  const marginRows = rows.map((spans) => spans.filter(isInMargin));
  const coverage = countCoverage(marginRows, width);
  const hasTab = Math.max(coverage[0]!, coverage[width - 1]!) >= MIN_TAB_HEIGHT * rows.length;
  const isBorder = ({ start, end }: InkSpan): boolean =>
    end - start <= MAX_BORDER_WIDTH_PX && coverage[(start + end) >> 1]! >= MIN_BORDER_HEIGHT * rows.length;

  return rows.map((spans, y) => {
    if (marginRows[y]?.length === 0) return spans;
    const left = hasTab && spans[0]?.start === 0 ? coverage.findIndex((count) => count < coverage[0]! / 2) : 0;
    const right =
      hasTab && spans.at(-1)?.end === width
        ? coverage.subarray(0, width).findLastIndex((count) => count < coverage[width - 1]! / 2)
        : width;
    return spans.filter(
      (span) => !isInMargin(span) || (span.start >= left && span.end <= right + 1 && !isBorder(span)),
    );
  });
}

function isSpeck({ w, h }: Rect): boolean {
  return Math.max(w, h) <= MAX_SPECK_SIZE_PX;
}

/** Returns the bands of `area` without dust, which would otherwise widen a band or join two. */
export function findCleanBands(rows: InkRows, area: Rect): Rect[] {
  return findInkBands(rows, area).flatMap((band) => {
    if (band.w <= SPECK_CLEARANCE_PX) return isSpeck(band) ? [] : [band];
    const holdsOnlySpecks = (x: number): boolean => {
      const bands = findInkBands(rows, { ...band, x, w: SPECK_CLEARANCE_PX });
      // More marks than this are a dotted border.
      return bands.length <= 2 && bands.every(isSpeck);
    };
    const w = band.w - SPECK_CLEARANCE_PX;
    if (holdsOnlySpecks(band.x)) return findCleanBands(rows, { ...band, x: band.x + SPECK_CLEARANCE_PX, w });
    if (holdsOnlySpecks(band.x + w)) return findCleanBands(rows, { ...band, w });
    return [band];
  });
}
