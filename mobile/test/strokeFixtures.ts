import { randomUUID } from 'node:crypto';
import { PAPER_DIMENSIONS } from '../src/domain/entities/page';
import type { Stroke } from '../src/domain/entities/stroke';
import type { Point, Size } from '../src/domain/geometry';
import { type InkPoint, interpolatePoint, NOMINAL_PRESSURE } from '../src/domain/ink/inkPoint';
import { encodePoints } from '../src/domain/ink/strokeCodec';

/** Returns evenly spaced samples from `start` to `end`, in page points. */
export function buildLinePoints(start: Point, end: Point, pointCount = 12): InkPoint[] {
  return Array.from({ length: pointCount }, (_, index) =>
    interpolatePoint({ ...start, p: NOMINAL_PRESSURE }, { ...end, p: NOMINAL_PRESSURE }, index / (pointCount - 1)),
  );
}

/** Returns loops that resemble a cursive word. 80 points cover about 45 × 10 pt. */
export function buildCursivePoints(origin: Point, pointCount = 80): InkPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: origin.x + index * 0.5 + 3 * Math.sin(index / 3),
    y: origin.y + 5 * Math.cos(index / 3),
    p: NOMINAL_PRESSURE + 0.2 * Math.sin(index / 7),
  }));
}

interface StrokeOptions extends Partial<Omit<Stroke, 'pageId' | 'points'>> {
  /** In page points. */
  points?: readonly InkPoint[];
  pageSize?: Size;
}

export function buildStroke(
  pageId: string,
  { points = buildCursivePoints({ x: 100, y: 100 }), pageSize = PAPER_DIMENSIONS.A4, ...fields }: StrokeOptions = {},
): Stroke {
  return {
    id: randomUUID(),
    pageId,
    createdAt: 1,
    tool: 'pen',
    color: '#17181A',
    width: 1.5,
    omrSessionId: null,
    points: encodePoints(points, pageSize),
    ...fields,
  };
}
