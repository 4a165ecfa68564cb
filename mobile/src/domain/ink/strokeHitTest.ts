import { getItemAt } from '../collections';
import type { Stroke } from '../entities/stroke';
import {
  containsPoint,
  getBoundingRect,
  getDistance,
  inflateRect,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import { type InkPoint, interpolatePoint } from './inkPoint';
import { getDistanceToSegment, getPolylineLength } from './polyline';
import { decodePoints } from './strokeCodec';
import { getStrokeBounds } from './strokeOutline';

const CUT_PRECISION_PT = 0.25;
/** A shorter remainder of a cut stroke would look like dirt. */
const MIN_FRAGMENT_LENGTH_PT = 0.6;

/** The area that a circle covers as it moves from `start` to `end`. */
export interface Capsule {
  start: Point;
  end: Point;
  radius: number;
}

export function getCapsuleBounds({ start, end, radius }: Capsule): Rect {
  return inflateRect(getBoundingRect([start, end]), radius);
}

function isSegmentOutside(start: Point, end: Point, { x, y, w, h }: Rect): boolean {
  return (
    (start.x < x && end.x < x) ||
    (start.y < y && end.y < y) ||
    (start.x > x + w && end.x > x + w) ||
    (start.y > y + h && end.y > y + h)
  );
}

/** Returns the fractions of a segment at which it enters and leaves `capsule`, or null when it stays outside. */
function findCoveredRange(start: InkPoint, end: InkPoint, capsule: Capsule): { entry: number; exit: number } | null {
  const stepCount = Math.ceil(getDistance(start, end) / CUT_PRECISION_PT) || 1;
  let entry: number | undefined;
  let exit = 0;
  for (let step = 0; step <= stepCount; step++) {
    const point = interpolatePoint(start, end, step / stepCount);
    if (getDistanceToSegment(point, capsule.start, capsule.end) > capsule.radius) continue;
    exit = step / stepCount;
    entry ??= exit;
  }
  return entry === undefined ? null : { entry, exit };
}

/** Returns the fragments of a polyline that are outside `capsule`, or null when `capsule` does not touch it. */
export function cutPolyline(points: readonly InkPoint[], capsule: Capsule): InkPoint[][] | null {
  const capsuleBounds = getCapsuleBounds(capsule);
  const fragments: InkPoint[][] = [];
  let fragment: InkPoint[] = [];
  let start = getItemAt(points, 0);
  for (const end of points) {
    const range = isSegmentOutside(start, end, capsuleBounds) ? null : findCoveredRange(start, end, capsule);
    if (range) {
      fragments.push([...fragment, interpolatePoint(start, end, range.entry)]);
      fragment = [interpolatePoint(start, end, range.exit)];
    }
    fragment.push(end);
    start = end;
  }
  if (fragments.length === 0) return null;
  return [...fragments, fragment].filter((remainder) => getPolylineLength(remainder) >= MIN_FRAGMENT_LENGTH_PT);
}

export function isStrokeNearPoint(stroke: Stroke, pageSize: Size, point: Point, tolerance: number): boolean {
  if (!containsPoint(inflateRect(getStrokeBounds(stroke, pageSize), tolerance), point)) return false;
  return decodePoints(stroke.points, pageSize).some(
    (end, index, points) => getDistanceToSegment(point, points[index - 1] ?? end, end) <= tolerance + stroke.width / 2,
  );
}

/** Returns `sampleCount` positions spread over the points of `stroke`. */
export function sampleStroke(stroke: Stroke, pageSize: Size, sampleCount: number): Point[] {
  const points = decodePoints(stroke.points, pageSize);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const index = ((sampleIndex + 0.5) / sampleCount) * (points.length - 1);
    return interpolatePoint(getItemAt(points, Math.floor(index)), getItemAt(points, Math.ceil(index)), index % 1);
  });
}
