import { clampValue, getUnionRect, type Rect, type Size } from '../geometry';
import type { GrayscaleRaster } from '../pageText';

/** Body text on an exam paper is then about 10 pixels tall. */
const RASTER_PIXEL_COUNT = 800_000;
/** Neighbouring pixels that differ by this much are on the edge of a glyph. */
const MIN_EDGE_CONTRAST = 36;
const MIN_ROW_EDGE_COUNT = 2;
/** A row is text when its edge count is this far from that of a blank row towards the region's highest. */
const TEXT_ROW_THRESHOLD_RATIO = 0.15;
const BLANK_ROW_QUANTILE = 0.12;
const MAX_ASCENT_RATIO = 0.45;
const MAX_DESCENT_RATIO = 0.35;
const MIN_LINE_HEIGHT_PX = 5;
/** A taller band is a figure. */
const MAX_LINE_HEIGHT_PX = 36;
/** An em box exceeds its glyphs by about this fraction of their height on each side. */
const EM_BOX_MARGIN_RATIO = 0.04;

/** One row of pixels, from its first edge to its last. */
interface RowProfile extends Rect {
  edgeCount: number;
}

/** Edges are counted instead of dark pixels, so that tinted boxes and horizontal rules are not taken for text. */
function profileRow({ pixels, width }: GrayscaleRaster, y: number, left: number, right: number): RowProfile {
  const row = { x: left, y, w: 0, h: 1, edgeCount: 0 };
  let previousValue = pixels[y * width + left] ?? 0;
  for (let x = left + 1; x < right; x++) {
    const value = pixels[y * width + x] ?? 0;
    if (value - previousValue >= MIN_EDGE_CONTRAST || previousValue - value >= MIN_EDGE_CONTRAST) {
      if (row.edgeCount === 0) row.x = x;
      row.w = x - row.x;
      row.edgeCount += 1;
    }
    previousValue = value;
  }
  return row;
}

/** Adds the sparse rows of Latin ascenders and descenders to `band`. */
function extendBand(band: Rect, inkedRowYs: ReadonlySet<number>): Rect {
  let ascent = 0;
  let descent = 0;
  while (ascent + 1 <= band.h * MAX_ASCENT_RATIO && inkedRowYs.has(band.y - ascent - 1)) ascent += 1;
  while (descent + 1 <= band.h * MAX_DESCENT_RATIO && inkedRowYs.has(band.y + band.h + descent)) descent += 1;
  return { ...band, y: band.y - ascent, h: ascent + band.h + descent };
}

function findTextBands(rows: readonly RowProfile[]): Rect[] {
  const edgeCounts = rows.map((row) => row.edgeCount).sort((first, second) => first - second);
  // Vertical rules add the same count to every row, apart from the few where a horizontal rule crosses them.
  const baseCount = edgeCounts[Math.floor(rows.length * BLANK_ROW_QUANTILE)] ?? 0;
  const countRange = Math.max(...edgeCounts) - baseCount;
  const threshold = baseCount + Math.max(MIN_ROW_EDGE_COUNT, countRange * TEXT_ROW_THRESHOLD_RATIO);
  const bands: RowProfile[][] = [];
  for (const row of rows.filter(({ edgeCount }) => edgeCount >= threshold)) {
    const band = bands.at(-1);
    if (band?.at(-1)?.y === row.y - 1) band.push(row);
    else bands.push([row]);
  }
  const inkedRows = rows.filter(({ edgeCount }) => edgeCount >= baseCount + MIN_ROW_EDGE_COUNT);
  return bands.map((band) => extendBand(getUnionRect(band), new Set(inkedRows.map((row) => row.y))));
}

/**
 * Returns the lines of text in `region` of a scan, in page points, from the row profile of that region alone. Other
 * columns and a slight skew therefore do not blur it.
 */
export function findRasterLines(raster: GrayscaleRaster, pageSize: Size, region: Rect): Rect[] {
  const pixelSize = pageSize.width / raster.width;
  const convertToPixel = (value: number, limit: number): number => clampValue(Math.round(value / pixelSize), 0, limit);
  const left = convertToPixel(region.x, raster.width);
  const right = convertToPixel(region.x + region.w, raster.width);
  const top = convertToPixel(region.y, raster.height);
  const bottom = convertToPixel(region.y + region.h, raster.height);
  const rows = Array.from({ length: bottom - top }, (_, index) => profileRow(raster, top + index, left, right));
  return findTextBands(rows)
    .filter((band) => band.h >= MIN_LINE_HEIGHT_PX && band.h <= MAX_LINE_HEIGHT_PX)
    .map((band) => ({
      x: band.x * pixelSize,
      y: (band.y - band.h * EM_BOX_MARGIN_RATIO) * pixelSize,
      w: band.w * pixelSize,
      h: band.h * (1 + 2 * EM_BOX_MARGIN_RATIO) * pixelSize,
    }));
}

/** Returns the pixel size at which to rasterise a page. It ignores the size in points, which scanners set freely. */
export function getLineRasterSize({ width, height }: Size): Size {
  const scale = Math.sqrt(RASTER_PIXEL_COUNT / (width * height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
