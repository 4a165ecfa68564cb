import { getStrokeOutlinePoints, getStrokePoints } from 'perfect-freehand';
import type { Stroke } from '../entities/stroke';
import { inflateRect, type Point, type Rect, type Size } from '../geometry';
import { type Ink, interpolatePoint } from './inkPoint';
import { decodeBounds, decodePoints } from './strokeCodec';
import { smoothPoints } from './strokeSmoothing';

/** Pressure scales a pen's width between 1 − PEN_THINNING and 1 + PEN_THINNING. */
const PEN_THINNING = 0.5;
/** perfect-freehand ignores the last 3 units of a line, which in page points would be half a letter. */
const UNITS_PER_POINT = 16;
const MIN_VERTEX_SPACING_PT = 0.3;

/** Returns whether `ink` is a ruled highlight, which has square ends. */
export function hasSquareEnds({ tool, points }: Pick<Ink, 'tool' | 'points'>): boolean {
  const [start, end] = points;
  return tool === 'highlighter' && points.length === 2 && start?.y === end?.y && start?.x !== end?.x;
}

/**
 * Returns the closed polygon of `ink` in page points, to be filled with the non-zero winding rule. The live stroke, the
 * stored stroke and the export all use it. Its vertices are dense enough to be joined by straight lines.
 */
export function getInkOutline(ink: Omit<Ink, 'color'>): Point[] {
  const centerLine = smoothPoints(ink.points);
  const [start, end] = centerLine;
  // perfect-freehand discards the pressure of a line that has exactly two points.
  if (start && end && centerLine.length === 2) centerLine.splice(1, 0, interpolatePoint(start, end, 0.5));

  const size = ink.width * UNITS_PER_POINT;
  const strokePoints = getStrokePoints(
    centerLine.map((point) => [point.x * UNITS_PER_POINT, point.y * UNITS_PER_POINT, point.p]),
    { size: size / 4, streamline: 0, last: true },
  );
  const cap = centerLine.length === 1 || !hasSquareEnds(ink);
  const outline = getStrokeOutlinePoints(strokePoints, {
    size,
    thinning: ink.tool === 'pen' ? PEN_THINNING : 0,
    smoothing: MIN_VERTEX_SPACING_PT / ink.width,
    simulatePressure: false,
    start: { cap },
    end: { cap },
    last: true,
  });
  return outline.map((vertex) => ({ x: vertex[0] / UNITS_PER_POINT, y: vertex[1] / UNITS_PER_POINT }));
}

/** Returns the outline of a stored stroke; see `getInkOutline`. */
export function getStrokeOutline({ tool, width, points }: Stroke, pageSize: Size): Point[] {
  return getInkOutline({ tool, width, points: decodePoints(points, pageSize) });
}

/** Returns the bounds of `stroke` at its nominal width in page points, without decoding its points. */
export function getStrokeBounds(stroke: Stroke, pageSize: Size): Rect {
  return inflateRect(decodeBounds(stroke.points, pageSize), stroke.width / 2);
}
