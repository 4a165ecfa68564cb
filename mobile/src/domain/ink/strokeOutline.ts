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
/** The largest change of radius per unit of length. A steeper one gives a dot or the end of a stroke a pointed shape. */
const MAX_RADIUS_SLOPE = 0.25;

/** A point of a centre line, with the stroke's radius there. */
interface Circle extends Point {
  radius: number;
  distanceToPrevious: number;
  distanceToNext: number;
}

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

/** The inner side passes through the centre, which leaves no hole where the stroke is wider than its segments are long. */
function appendRoundJoin({ left, right }: Sides, circle: Circle, incoming: Point, outgoing: Point): void {
  const { x, y, radius } = circle;
  const turnAngle = Math.atan2(
    incoming.x * outgoing.y - incoming.y * outgoing.x,
    incoming.x * outgoing.x + incoming.y * outgoing.y,
  );
  const isRightTurn = turnAngle > 0;
  const startOffset = getLeftOffset(incoming, isRightTurn ? radius : -radius);
  const endOffset = getLeftOffset(outgoing, isRightTurn ? radius : -radius);
  const innerSide = isRightTurn ? right : left;
  appendArc(isRightTurn ? left : right, circle, startOffset, turnAngle);
  innerSide.push({ x: x - startOffset.x, y: y - startOffset.y }, { x, y }, { x: x - endOffset.x, y: y - endOffset.y });
}

/** Appends the vertices at which the unit direction of the centre line changes from `incoming` to `outgoing`. */
function appendJoin(sides: Sides, circle: Circle, incoming: Point, outgoing: Point): void {
  const { x, y, radius, distanceToPrevious, distanceToNext } = circle;
  const turnCosine = incoming.x * outgoing.x + incoming.y * outgoing.y;
  const turnSine = incoming.x * outgoing.y - incoming.y * outgoing.x;
  // A mitre exceeds the radius by about radius × tan²(turn / 2) / 2.
  const isPointed = radius * (1 - turnCosine) > 2 * MITER_TOLERANCE_PT * (1 + turnCosine);
  // On a shorter segment, the inner vertices of two mitres can pass each other, which leaves a hole.
  const minSegmentLength = (2 * radius * Math.abs(turnSine)) / (1 + turnCosine);
  if (isPointed || distanceToPrevious < minSegmentLength || distanceToNext < minSegmentLength) {
    appendRoundJoin(sides, circle, incoming, outgoing);
    return;
  }
  const miterScale = radius / (1 + turnCosine);
  const miterX = (incoming.y + outgoing.y) * miterScale;
  const miterY = -(incoming.x + outgoing.x) * miterScale;
  sides.left.push({ x: x + miterX, y: y + miterY });
  sides.right.push({ x: x - miterX, y: y - miterY });
}

/** Returns a circle for each point of the centre line. Small ones are enlarged to stay within `MAX_RADIUS_SLOPE`. */
function getCircles({ tool, width, points }: Omit<Ink, 'color'>): Circle[] {
  let radius = 0;
  let distanceToNext = 0;
  const circles = smoothPoints(points).map((point, index, centerLine) => {
    const distanceToPrevious = distanceToNext;
    const pressureScale = tool === 'pen' ? 1 + point.p - NOMINAL_PRESSURE : 1;
    radius = Math.max((width / 2) * pressureScale, radius - MAX_RADIUS_SLOPE * distanceToPrevious);
    distanceToNext = getDistance(point, centerLine[index + 1] ?? point);
    return { x: point.x, y: point.y, radius, distanceToPrevious, distanceToNext };
  });
  for (const circle of [...circles].reverse()) {
    radius = Math.max(circle.radius, radius - MAX_RADIUS_SLOPE * circle.distanceToNext);
    circle.radius = radius;
  }
  return circles;
}

/** Returns the unit vector from `circle` to `next`, or null when they coincide. */
function findDirection({ x, y, distanceToNext }: Circle, next: Point): Point | null {
  return distanceToNext > 0 ? { x: (next.x - x) / distanceToNext, y: (next.y - y) / distanceToNext } : null;
}

/**
 * Returns the closed polygon of `ink` in page points, to be filled with the non-zero winding rule. The live stroke, the
 * stored stroke and the export all use it. Its vertices are dense enough to be joined by straight lines.
 */
export function getInkOutline(ink: Omit<Ink, 'color'>): Point[] {
  const circles = getCircles(ink);
  const hasRoundCaps = circles.length === 1 || !hasSquareEnds(ink);
  const sides: Sides = { left: [], right: [] };
  // A dot keeps this direction.
  let incoming = { x: 1, y: 0 };
  circles.forEach((circle, index) => {
    const { radius } = circle;
    const next = circles[index + 1];
    const outgoing = (next && findDirection(circle, next)) ?? incoming;
    if (index === 0 && hasRoundCaps) appendArc(sides.left, circle, getLeftOffset(outgoing, -radius), Math.PI);
    appendJoin(sides, circle, index === 0 ? outgoing : incoming, outgoing);
    if (!next && hasRoundCaps) appendArc(sides.left, circle, getLeftOffset(outgoing, radius), Math.PI);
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
