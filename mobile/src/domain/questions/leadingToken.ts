import type { Rect } from '../geometry';
import type { GrayscaleRaster } from '../pageText';

const LINE_HEIGHT_EM = 1.5;
const WORD_GAP_EM = 0.42;
/** Wide enough for "100." in bold type. */
const MAX_NUMBER_WIDTH_EM = 2.6;
/** A period lies below this share of the digits' height. */
const PERIOD_TOP_RATIO = 0.62;

/** The shape of a block's first word, which stands in for its text on a scan. */
export type TokenShape = 'numberWithPeriod' | 'short' | 'long';

/** The rows that hold ink in one pixel column, from `top` up to, and not including, `bottom`. */
interface InkExtent {
  top: number;
  bottom: number;
}

function measureInkExtent(raster: GrayscaleRaster, threshold: number, x: number, line: Rect): InkExtent | null {
  let extent: InkExtent | null = null;
  for (let y = line.y; y < line.y + line.h; y++) {
    if (raster.pixels[y * raster.width + x]! >= threshold) continue;
    if (extent) extent.bottom = y + 1;
    else extent = { top: y, bottom: y + 1 };
  }
  return extent;
}

function endsWithPeriod(extents: readonly (InkExtent | null)[], em: number): boolean {
  const inked = extents.filter((extent) => extent !== null);
  const top = Math.min(...inked.map((extent) => extent.top));
  const bottom = Math.max(...inked.map((extent) => extent.bottom));
  const height = bottom - top;
  if (height < 0.55 * em || height > 1.35 * em) return false;

  const isLow = (extent: InkExtent | null | undefined): boolean =>
    Boolean(extent && extent.top >= top + PERIOD_TOP_RATIO * height && extent.bottom >= bottom - 0.25 * height);
  let periodWidth = 0;
  while (isLow(extents[extents.length - 1 - periodWidth])) periodWidth++;
  return periodWidth >= 0.1 * em && periodWidth <= 0.6 * em;
}

export function classifyLeadingToken(raster: GrayscaleRaster, threshold: number, block: Rect, em: number): TokenShape {
  const line = { ...block, h: Math.min(block.h, Math.round(LINE_HEIGHT_EM * em)) };
  const extents: (InkExtent | null)[] = [];
  let gapWidth = 0;
  for (let x = block.x; x < raster.width && extents.length - gapWidth <= MAX_NUMBER_WIDTH_EM * em; x++) {
    const extent = measureInkExtent(raster, threshold, x, line);
    gapWidth = extent ? 0 : gapWidth + 1;
    if (gapWidth === 1 && endsWithPeriod(extents, em)) return 'numberWithPeriod';
    if (gapWidth >= WORD_GAP_EM * em) return gapWidth > extents.length ? 'long' : 'short';
    extents.push(extent);
  }
  return 'long';
}
