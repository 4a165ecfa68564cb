import { clampValue, getDistance, type Point } from '../geometry';

export function getPolylineLength(points: readonly Point[]): number {
  return points.reduce((length, point, index) => length + getDistance(points[index - 1] ?? point, point), 0);
}

/** Returns the first point, and each later one that is at least `minSpacing` from the previous one returned. */
export function thinPoints(points: readonly Point[], minSpacing: number): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    const previous = keptPoints[keptPoints.length - 1];
    if (!previous || getDistance(previous, point) >= minSpacing) keptPoints.push(point);
  }
  return keptPoints;
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampValue(projection / (deltaX * deltaX + deltaY * deltaY || 1), 0, 1);
  return Math.hypot(start.x + deltaX * fraction - point.x, start.y + deltaY * fraction - point.y);
}

/** Uses the non-zero winding rule, so that an area which is circled twice is still inside. */
export function isInsidePolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  let windingNumber = 0;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (start && start.y > y !== end.y > y && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)) {
      windingNumber += end.y > start.y ? 1 : -1;
    }
    start = end;
  }
  return windingNumber !== 0;
}
