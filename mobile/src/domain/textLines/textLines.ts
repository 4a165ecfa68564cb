import { getUnionRect, intersectsRect, type Rect, type Size } from '../geometry';
import type { GrayscaleRaster, TextRun } from '../pageText';
import { findRasterLines } from './rasterLines';

/** Lines are searched for this far above and below a span. */
const SEARCH_DISTANCE_PT = 45;
/** A taller run is a watermark or rotated text. */
const MAX_RUN_HEIGHT_PT = 72;
/** A span that passes the end of its line by up to this many line heights is trimmed to the line. */
const MAX_OVERSHOOT_RATIO = 2;

/** What is known about the text of one page. */
export interface TextLineSource extends Size {
  runs: readonly TextRun[];
  /** Present when the page has little or no text layer. */
  raster: GrayscaleRaster | null;
}

/** A horizontal segment in page points. */
export interface HorizontalSpan {
  left: number;
  right: number;
  y: number;
}

function getCenterY(rect: Rect): number {
  return rect.y + rect.h / 2;
}

function getOverlapWidth(rect: Rect, span: HorizontalSpan): number {
  return Math.min(rect.x + rect.w, span.right) - Math.max(rect.x, span.left);
}

/** Joins runs into lines. The widest run gives a line its height, so that superscripts and symbols do not shift it. */
function joinRuns(runs: readonly Rect[]): Rect[] {
  const lines: Rect[] = [];
  for (const run of [...runs].sort((first, second) => second.w - first.w)) {
    const line = lines.find((other) => Math.abs(getCenterY(other) - getCenterY(run)) < Math.max(other.h, run.h) / 2);
    if (line) {
      const { x, w } = getUnionRect([line, run]);
      Object.assign(line, { x, w });
    } else {
      lines.push({ x: run.x, y: run.y, w: run.w, h: run.h });
    }
  }
  return lines;
}

/** Returns the em boxes of the lines near `span` that share half of its width, or three characters of it. */
export function findTextLines(source: TextLineSource | null, span: HorizontalSpan): Rect[] {
  if (!source) return [];
  const width = span.right - span.left;
  const region = { x: span.left, y: span.y - SEARCH_DISTANCE_PT, w: width, h: 2 * SEARCH_DISTANCE_PT };
  const runs = source.runs.filter((run) => run.h <= MAX_RUN_HEIGHT_PT && intersectsRect(run, region));
  const lines = runs.length === 0 && source.raster ? findRasterLines(source.raster, source, region) : joinRuns(runs);
  return lines.filter((line) => getOverlapWidth(line, span) >= Math.min(width / 2, 3 * line.h));
}

/** Positions relative to a line, in line heights: 0 is its top and 1 its bottom. */
export interface LineOffsetRange {
  minimum: number;
  ideal: number;
  maximum: number;
}

/** Returns the line for which `y` is within `range` and nearest to its ideal offset. */
export function findNearestLine(lines: readonly Rect[], y: number, range: LineOffsetRange): Rect | undefined {
  const getError = (line: Rect): number => Math.abs(line.y + range.ideal * line.h - y);
  return lines
    .filter((line) => y >= line.y + range.minimum * line.h && y <= line.y + range.maximum * line.h)
    .sort((first, second) => getError(first) - getError(second))[0];
}

/** Returns the part of `line` that `span` marks. An end that is far beyond the line is kept as it was drawn. */
export function fitSpanToLine({ left, right }: HorizontalSpan, line: Rect): Rect {
  const getTrim = (overshoot: number): number =>
    overshoot > 0 && overshoot <= MAX_OVERSHOOT_RATIO * line.h ? overshoot : 0;
  const x = left + getTrim(line.x - left);
  return { x, y: line.y, w: right - getTrim(right - line.x - line.w) - x, h: line.h };
}
