import { isPdfPage } from '../entities/page';
import { getBoundingRect, type Point } from '../geometry';
import { type Ink, type InkStyle, NOMINAL_PRESSURE } from '../ink/inkPoint';
import { getPolylineLength, thinPoints } from '../ink/polyline';
import { decodeBounds } from '../ink/strokeCodec';
import {
  findNearestLine,
  findTextLines,
  fitSpanToLine,
  type HorizontalSpan,
  type LineOffsetRange,
} from '../textLines/textLines';
import type { ToolContext } from './tool';
import { getInkStyle } from './toolOptions';

/** `maxDeviation` is the distance from the fitted line, in points, that a short stroke may have. */
const TOLERANCES = {
  low: { maxSlope: 0.07, maxDeviation: 1.1 },
  medium: { maxSlope: 0.13, maxDeviation: 2 },
  high: { maxSlope: 0.2, maxDeviation: 3 },
};
/** The deviation that is allowed grows by `maxDeviation` over this length. */
const DEVIATION_GROWTH_LENGTH_PT = 120;
/** Rejects scribbles that go back and forth along one line. */
const MAX_PATH_TO_WIDTH_RATIO = 1.25;
/** Keeps the many samples of a resting pen from dominating the fit. */
const FIT_SAMPLE_SPACING_PT = 2;

/** About two Hangul characters, in line heights. */
const MIN_UNDERLINE_LENGTH_RATIO = 1.7;
/** Protects handwriting between lines of small print. */
const MIN_UNDERLINE_LENGTH_PT = 15;
const MIN_FREE_UNDERLINE_PAGE_RATIO = 0.15;
/** Handwriting this close above or below a stroke makes it a fraction bar. */
const FRACTION_GAP_PT = 12;
/** One short word of print, in line heights. */
const MIN_HIGHLIGHT_LENGTH_RATIO = 0.8;
/** One short word of handwriting. */
const MIN_FREE_HIGHLIGHT_LENGTH_PT = 14;

const UNDER_LINE: LineOffsetRange = { minimum: 0.65, ideal: 1.1, maximum: 1.9 };
const THROUGH_LINE: LineOffsetRange = { minimum: 0.38, ideal: 0.5, maximum: UNDER_LINE.minimum };
const ON_OR_UNDER_LINE: LineOffsetRange = { minimum: -0.1, ideal: 0.8, maximum: UNDER_LINE.maximum };

/** In line heights. A lower underline would touch the next line of tightly set text. */
const UNDERLINE_OFFSET_RATIO = 1.04;
const HIGHLIGHT_HEIGHT_RATIO = 1.2;

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the centroid and the least-squares slope of `points`. */
function fitLine(points: readonly Point[]): Point & { slope: number } {
  const x = getMean(points.map((point) => point.x));
  const y = getMean(points.map((point) => point.y));
  const covariance = getMean(points.map((point) => (point.x - x) * (point.y - y)));
  const variance = getMean(points.map((point) => (point.x - x) ** 2));
  return { x, y, slope: variance === 0 ? Infinity : covariance / variance };
}

/** Returns the span of `points` when they form a straight horizontal stroke at the context's sensitivity. */
export function findStraightSpan(points: readonly Point[], { gestureSensitivity }: ToolContext): HorizontalSpan | null {
  if (gestureSensitivity === 'off') return null;
  const { maxSlope, maxDeviation } = TOLERANCES[gestureSensitivity];
  const bounds = getBoundingRect(points);
  const samples = thinPoints(points, FIT_SAMPLE_SPACING_PT);
  const line = fitLine(samples);
  const allowedDeviation = maxDeviation * (1 + bounds.w / DEVIATION_GROWTH_LENGTH_PT);
  const isStraight =
    Math.abs(line.slope) * bounds.w <= maxSlope * bounds.w + maxDeviation / 2 &&
    getPolylineLength(samples) <= bounds.w * MAX_PATH_TO_WIDTH_RATIO &&
    samples.every(({ x, y }) => Math.abs(line.y + line.slope * (x - line.x) - y) <= allowedDeviation);
  return isStraight ? { left: bounds.x, right: bounds.x + bounds.w, y: line.y } : null;
}

function createRuledInk(style: InkStyle, { left, right, y }: HorizontalSpan): Ink {
  return { ...style, points: [left, right].map((x) => ({ x, y, p: NOMINAL_PRESSURE })) };
}

/** Either side counts, because Korean students often write the denominator first. */
function isFractionBar({ left, right, y }: HorizontalSpan, { page, annotations }: ToolContext): boolean {
  return annotations.strokes.some((stroke) => {
    if (stroke.tool !== 'pen') return false;
    const bounds = decodeBounds(stroke.points, page);
    const gap = Math.max(bounds.y - y, y - bounds.y - bounds.h);
    return gap <= FRACTION_GAP_PT && bounds.x >= left && bounds.x + bounds.w <= right;
  });
}

/** Returns the underline that a straight pen stroke becomes, or null when it stays handwriting. */
export function snapUnderline(span: HorizontalSpan, context: ToolContext): Ink | null {
  const { page, textLineSource, options } = context;
  const length = span.right - span.left;
  if (!isPdfPage(page) || length < MIN_UNDERLINE_LENGTH_PT) return null;
  const style: InkStyle = { ...getInkStyle(options, 'pen'), tool: 'underline' };
  const lines = findTextLines(textLineSource, span);
  const isStrikethrough = findNearestLine(lines, span.y, THROUGH_LINE) !== undefined;
  if (isStrikethrough) return null;
  const line = findNearestLine(lines, span.y, UNDER_LINE);
  if (!line) {
    const isHandwriting = length < page.width * MIN_FREE_UNDERLINE_PAGE_RATIO || isFractionBar(span, context);
    return isHandwriting ? null : createRuledInk(style, span);
  }
  if (length < line.h * MIN_UNDERLINE_LENGTH_RATIO) return null;
  const { x, y, w, h } = fitSpanToLine(span, line);
  return createRuledInk(style, { left: x, right: x + w, y: y + h * UNDERLINE_OFFSET_RATIO + style.width / 2 });
}

/** Returns the highlight that a held straight stroke becomes, or null when it is shorter than a word. */
export function snapHighlight(span: HorizontalSpan, { textLineSource, options }: ToolContext): Ink | null {
  const length = span.right - span.left;
  const style = getInkStyle(options, 'highlighter');
  const line = findNearestLine(findTextLines(textLineSource, span), span.y, ON_OR_UNDER_LINE);
  if (!line) return length < MIN_FREE_HIGHLIGHT_LENGTH_PT ? null : createRuledInk(style, span);
  if (length < line.h * MIN_HIGHLIGHT_LENGTH_RATIO) return null;
  const { x, y, w, h } = fitSpanToLine(span, line);
  return createRuledInk({ ...style, width: h * HIGHLIGHT_HEIGHT_RATIO }, { left: x, right: x + w, y: y + h / 2 });
}
