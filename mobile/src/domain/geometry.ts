export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle with its origin at the top left. */
export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  // `Math.hypot` is slower, and this runs several times for each point of a stroke.
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function containsPoint(rect: Rect, point: Point): boolean {
  'worklet';
  return point.x >= rect.x && point.x <= rect.x + rect.w && point.y >= rect.y && point.y <= rect.y + rect.h;
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.w &&
    second.x <= first.x + first.w &&
    first.y <= second.y + second.h &&
    second.y <= first.y + first.h
  );
}

export function inflateRect(rect: Rect, margin: number): Rect {
  return { x: rect.x - margin, y: rect.y - margin, w: rect.w + 2 * margin, h: rect.h + 2 * margin };
}

/** Returns the smallest rectangle that contains `points`, which must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** Returns the smallest rectangle that contains `rects`, which must not be empty. */
export function getUnionRect(rects: readonly Rect[]): Rect {
  return getBoundingRect(rects.flatMap((rect) => [rect, { x: rect.x + rect.w, y: rect.y + rect.h }]));
}

/** Returns the area that is in both rectangles. Its width or height is 0 when they do not overlap. */
export function getIntersectionRect(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.w, second.x + second.w);
  const bottom = Math.min(first.y + first.h, second.y + second.h);
  return { x, y, w: Math.max(right - x, 0), h: Math.max(bottom - y, 0) };
}

/** Returns the intersection over union of two rectangles, from 0 to 1. */
export function getOverlapRatio(first: Rect, second: Rect): number {
  const { w, h } = getIntersectionRect(first, second);
  return (w * h) / (first.w * first.h + second.w * second.h - w * h);
}
