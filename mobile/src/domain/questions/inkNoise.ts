import type { Rect } from '../geometry';
import { countCoverage, findInkBands, type InkRows, type InkSpan } from './inkRows';

/** Index tabs, page borders and scanner shadows lie within this share of the width from a side of the page. */
const SIDE_MARGIN_WIDTH_RATIO = 0.09;
const MIN_BORDER_HEIGHT_RATIO = 0.8;
const MIN_TAB_HEIGHT_RATIO = 0.03;
const MAX_BORDER_WIDTH_PX = 4;
/** Levelling a scan moves its shadow this far from the edge. */
const EDGE_TOLERANCE_PX = 8;
const MAX_SPECK_SIZE_PX = 3;
/** Punctuation is nearer than this to its word. */
const SPECK_CLEARANCE_PX = 12;

/** Returns, for each row, how far a tab or a shadow reaches in from one side. `outerSpans` are measured from it. */
function measureTabWidths(outerSpans: readonly (InkSpan | undefined)[]): Uint16Array {
  const tabWidths = new Uint16Array(outerSpans.length);
  let top = 0;
  let tabWidth = 0;
  for (let y = 0; y <= outerSpans.length; y++) {
    const span = outerSpans[y];
    if (span && span.start <= EDGE_TOLERANCE_PX) {
      tabWidth = Math.max(tabWidth, span.end);
    } else {
      if (y - top >= MIN_TAB_HEIGHT_RATIO * outerSpans.length) tabWidths.fill(tabWidth, top, y);
      top = y + 1;
      tabWidth = 0;
    }
  }
  return tabWidths;
}

/** Drops ink along the sides of the page, which would join all the lines beside it into one band. */
export function removeSideInk(rows: InkRows, width: number): InkRows {
  const marginWidth = SIDE_MARGIN_WIDTH_RATIO * width;
  const marginRows = rows.map((spans) =>
    spans.filter(({ start, end }) => end <= marginWidth || start >= width - marginWidth),
  );
  const coverage = countCoverage(marginRows, width);
  const isBorder = ({ start, end }: InkSpan): boolean =>
    end - start <= MAX_BORDER_WIDTH_PX &&
    coverage[Math.floor((start + end) / 2)]! >= MIN_BORDER_HEIGHT_RATIO * rows.length;
  const mirrorSpan = (span?: InkSpan): InkSpan | undefined =>
    span && { start: width - span.end, end: width - span.start };
  const leftWidths = measureTabWidths(marginRows.map((spans) => spans[0]));
  const rightWidths = measureTabWidths(marginRows.map((spans) => mirrorSpan(spans.at(-1))));

  return rows.map((spans, y) => {
    const isSideInk = (span: InkSpan): boolean =>
      span.end <= leftWidths[y]! || span.start >= width - rightWidths[y]! || isBorder(span);
    return marginRows[y]?.some(isSideInk) ? spans.filter((span) => !isSideInk(span)) : spans;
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
