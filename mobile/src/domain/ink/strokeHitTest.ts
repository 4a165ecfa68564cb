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
import { getDistanceToSegment } from './polyline';
import { decodePoints } from './strokeCodec';
import { getStrokeBounds } from './strokeOutline';

const CUT_PRECISION_PT = 0.05;
/** A shorter remainder of a cut stroke would be displayed as a stray dot. */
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

/** Returns the first point of the segment from `start` to `end` that is inside `capsule`, or null when none is. */
function findEntryPoint(start: InkPoint, end: InkPoint, capsule: Capsule): InkPoint | null {
  const length = getDistance(start, end);
  let offset = 0;
  while (offset <= length) {
    const point = offset === 0 ? start : interpolatePoint(start, end, offset / length);
    const gap = getDistanceToSegment(point, capsule.start, capsule.end) - capsule.radius;
    if (gap <= CUT_PRECISION_PT) return point;
    // No point that is less than `gap` further on can be inside.
    offset += gap;
  }
  return null;
}

function isVisibleFragment(points: readonly Point[]): boolean {
  const start = getItemAt(points, 0);
  return points.some((point) => getDistance(start, point) >= MIN_FRAGMENT_LENGTH_PT);
}

/** Returns the fragments of a polyline that are outside `capsule`, or null when `capsule` does not touch it. */
export function cutPolyline(points: readonly InkPoint[], capsule: Capsule): InkPoint[][] | null {
  const capsuleBounds = getCapsuleBounds(capsule);
  const fragments: InkPoint[][] = [];
  let fragment: InkPoint[] = [];
  let start = getItemAt(points, 0);
  for (const end of points) {
    const entry = isSegmentOutside(start, end, capsuleBounds) ? null : findEntryPoint(start, end, capsule);
    if (entry) {
      fragment.push(entry);
      fragments.push(fragment);
      fragment = [findEntryPoint(end, start, capsule) ?? entry];
    }
    fragment.push(end);
    start = end;
  }
  return fragments.length === 0 ? null : [...fragments, fragment].filter(isVisibleFragment);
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
