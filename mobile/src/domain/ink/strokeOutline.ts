import type { Stroke } from '../entities/stroke';
import { getDistance, inflateRect, type Point, type Rect, type Size } from '../geometry';
import { type Ink, NOMINAL_PRESSURE } from './inkPoint';
import { decodeBounds, decodePoints } from './strokeCodec';
import { smoothPoints } from './strokeSmoothing';

/** The largest distance between a round cap or join and the polygon that approximates it. */
const ARC_TOLERANCE_PT = 0.025;
/** A join whose mitre would exceed the radius by more than this is rounded. */
const MITER_TOLERANCE_PT = 0.05;
/** Keeps the dot of a very thin pen round. */
const MAX_ARC_STEP_RAD = Math.PI / 4;

/** The vertices on each side of a centre line, both from its start to its end. */
interface Sides {
  left: Point[];
  right: Point[];
}

/** Returns whether `ink` is a ruled highlight, which has square ends. */
function hasSquareEnds({ tool, points }: Pick<Ink, 'tool' | 'points'>): boolean {
  const [start, end] = points;
  return tool === 'highlighter' && points.length === 2 && start?.y === end?.y && start?.x !== end?.x;
}

/** Appends the arc around `center` that starts at `center` + `offset` and turns by `angle` radians. */
function appendArc(vertices: Point[], center: Point, offset: Point, angle: number): void {
  let { x, y } = offset;
  const maxStep = Math.min(Math.sqrt((8 * ARC_TOLERANCE_PT) / Math.hypot(x, y)), MAX_ARC_STEP_RAD);
  const stepCount = Math.ceil(Math.abs(angle) / maxStep);
  const cosine = Math.cos(angle / stepCount);
  const sine = Math.sin(angle / stepCount);
  for (let step = 0; step <= stepCount; step++) {
    vertices.push({ x: center.x + x, y: center.y + y });
    const rotatedX = x * cosine - y * sine;
    y = x * sine + y * cosine;
    x = rotatedX;
  }
}

/** Returns the vector of length `radius` that points to the left of the unit vector `direction`. */
function getLeftOffset(direction: Point, radius: number): Point {
  return { x: direction.y * radius, y: -direction.x * radius };
}

/** The inner side passes through `center`, which leaves no hole where the stroke is wider than its segments are long. */
function appendRoundJoin(
  { left, right }: Sides,
  center: Point,
  radius: number,
  incoming: Point,
  outgoing: Point,
): void {
  const { x, y } = center;
  const turnAngle = Math.atan2(
    incoming.x * outgoing.y - incoming.y * outgoing.x,
    incoming.x * outgoing.x + incoming.y * outgoing.y,
  );
  const isRightTurn = turnAngle > 0;
  const startOffset = getLeftOffset(incoming, isRightTurn ? radius : -radius);
  const endOffset = getLeftOffset(outgoing, isRightTurn ? radius : -radius);
  const innerSide = isRightTurn ? right : left;
  appendArc(isRightTurn ? left : right, center, startOffset, turnAngle);
  innerSide.push({ x: x - startOffset.x, y: y - startOffset.y }, { x, y }, { x: x - endOffset.x, y: y - endOffset.y });
}

/** Appends the vertices at which the unit direction of the centre line changes from `incoming` to `outgoing`. */
function appendJoin(sides: Sides, center: Point, radius: number, incoming: Point, outgoing: Point): void {
  const turnCosine = incoming.x * outgoing.x + incoming.y * outgoing.y;
  // A mitre exceeds the radius by about radius × tan²(turn / 2) / 2.
  if (radius * (1 - turnCosine) > 2 * MITER_TOLERANCE_PT * (1 + turnCosine)) {
    appendRoundJoin(sides, center, radius, incoming, outgoing);
    return;
  }
  const miterScale = radius / (1 + turnCosine);
  const miterX = (incoming.y + outgoing.y) * miterScale;
  const miterY = -(incoming.x + outgoing.x) * miterScale;
  sides.left.push({ x: center.x + miterX, y: center.y + miterY });
  sides.right.push({ x: center.x - miterX, y: center.y - miterY });
}

/** Returns the unit vector from `start` to `end`, or null when they coincide. */
function findDirection(start: Point, end: Point): Point | null {
  const length = getDistance(start, end);
  return length > 0 ? { x: (end.x - start.x) / length, y: (end.y - start.y) / length } : null;
}

/**
 * Returns the closed polygon of `ink` in page points, to be filled with the non-zero winding rule. The live stroke, the
 * stored stroke and the export all use it. Its vertices are dense enough to be joined by straight lines.
 */
export function getInkOutline(ink: Omit<Ink, 'color'>): Point[] {
  const centerLine = smoothPoints(ink.points);
  const nominalRadius = ink.width / 2;
  const hasRoundCaps = centerLine.length === 1 || !hasSquareEnds(ink);
  const sides: Sides = { left: [], right: [] };
  // A dot keeps this direction.
  let incoming = { x: 1, y: 0 };
  centerLine.forEach((point, index) => {
    const radius = ink.tool === 'pen' ? nominalRadius * (1 + point.p - NOMINAL_PRESSURE) : nominalRadius;
    const next = centerLine[index + 1];
    const outgoing = (next && findDirection(point, next)) ?? incoming;
    if (index === 0 && hasRoundCaps) appendArc(sides.left, point, getLeftOffset(outgoing, -radius), Math.PI);
    appendJoin(sides, point, radius, index === 0 ? outgoing : incoming, outgoing);
    if (!next && hasRoundCaps) appendArc(sides.left, point, getLeftOffset(outgoing, radius), Math.PI);
    incoming = outgoing;
  });
  return sides.left.concat(sides.right.reverse());
}

/** Returns the outline of a stored stroke; see `getInkOutline`. */
export function getStrokeOutline({ tool, width, points }: Stroke, pageSize: Size): Point[] {
  return getInkOutline({ tool, width, points: decodePoints(points, pageSize) });
}

/** Returns the bounds of `stroke` at its nominal width in page points, without decoding its points. */
export function getStrokeBounds(stroke: Stroke, pageSize: Size): Rect {
  return inflateRect(decodeBounds(stroke.points, pageSize), stroke.width / 2);
}
