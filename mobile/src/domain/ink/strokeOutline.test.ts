import fc from 'fast-check';
import { buildCursivePoints, buildLinePoints } from '../../../test/strokeFixtures';
import { getBoundingRect, type Point } from '../geometry';
import { INK_WIDTHS_PT } from '../tools/toolOptions';
import type { InkPoint } from './inkPoint';
import { isInsidePolygon } from './polyline';
import { getInkOutline } from './strokeOutline';
import { smoothPoints } from './strokeSmoothing';

const outlinePen = (points: InkPoint[], width = 1.3) => getInkOutline({ tool: 'pen', width, points });

function buildCircle({ x, y }: Point, radius: number): Point[] {
  return Array.from({ length: 25 }, (_, angle) => ({
    x: x + radius * Math.cos(angle),
    y: y + radius * Math.sin(angle),
  }));
}

test('draws a tap as a dot of the pen width', () => {
  expect(getBoundingRect(outlinePen([{ x: 10, y: 10, p: 0.5 }], 2)).w).toBeCloseTo(2, 0);
});

test.each([
  ['rises', 0.1, 0.9],
  ['falls', 0.9, 0.1],
])('keeps a dot round when the pen slips while its pressure %s', (_, startPressure, endPressure) => {
  const outline = outlinePen(
    [
      { x: -0.3, y: 0, p: startPressure },
      { x: 0.3, y: 0, p: endPressure },
    ],
    3.2,
  );
  expect(buildCircle({ x: 0, y: 0 }, 2).filter((point) => !isInsidePolygon(point, outline))).toEqual([]);
});

test('covers every sample of small handwriting', () => {
  const points = buildCursivePoints({ x: 100, y: 100 });
  const outline = outlinePen(points);
  expect(points.filter((point) => !isInsidePolygon(point, outline))).toEqual([]);
});

test('follows the curve between the sparse samples of a fast circle', () => {
  const getCirclePoint = (step: number) => ({ x: 40 * Math.cos(step / 2), y: 40 * Math.sin(step / 2), p: 0.5 });
  const outline = outlinePen([0, 1, 2, 3, 4, 5].map(getCirclePoint));
  expect(isInsidePolygon(getCirclePoint(2.5), outline)).toBe(true);
});

test('keeps the corner of ㄱ', () => {
  const corner = { x: 12, y: 0 };
  const points = [...buildLinePoints({ x: 0, y: 0 }, corner, 6), ...buildLinePoints(corner, { x: 10, y: 12 }, 6)];
  expect(isInsidePolygon(corner, outlinePen(points))).toBe(true);
});

test('leaves no hole in a highlight that is drawn slowly with an unsteady hand', () => {
  const points = Array.from({ length: 60 }, (_, index) => ({
    x: 0.3 * index + 0.5 * Math.sin(index * index),
    y: 0.5 * Math.cos(index * index),
    p: 0.5,
  }));
  const outline = getInkOutline({ tool: 'highlighter', width: 13, points });
  const innerPoints = [-5, -4, 4, 5].flatMap((y) => buildLinePoints({ x: 0, y }, { x: 17, y }, 100));
  expect(innerPoints.filter((point) => !isInsidePolygon(point, outline))).toEqual([]);
});

test('fills the inner side of a curve whose radius is less than that of the pen', () => {
  const points = [
    { x: 0, y: 0.25, p: 0.65 },
    { x: -0.125, y: 0.875, p: 0.55 },
    { x: -0.375, y: 1.375, p: 0.74 },
    { x: -0.875, y: 1.75, p: 0.84 },
    { x: -1.375, y: 1.875, p: 1 },
  ];
  expect(isInsidePolygon({ x: -2.06, y: -0.085 }, outlinePen(points, 3.2))).toBe(true);
});

test('rounds the point at which a stroke reverses', () => {
  const outline = outlinePen(
    [0, 10, 0].map((x) => ({ x, y: 0, p: 0.5 })),
    2,
  );
  expect(getBoundingRect(outline).w).toBeCloseTo(12, 1);
});

test('widens a pen stroke with pressure', () => {
  const measureHeight = (p: number) =>
    getBoundingRect(
      outlinePen([
        { x: 0, y: 0, p },
        { x: 50, y: 0, p },
      ]),
    ).h;
  expect(measureHeight(0.9)).toBeGreaterThan(1.5 * measureHeight(0.2));
});

test('ends a ruled highlight at its end points', () => {
  const points = buildLinePoints({ x: 100, y: 50 }, { x: 200, y: 50 }, 2);
  expect(getBoundingRect(getInkOutline({ tool: 'highlighter', width: 14, points }))).toMatchObject({ x: 100, w: 100 });
});

describe('any freehand stroke', () => {
  const stepArbitrary = fc.record({
    length: fc.constantFrom(0, 0.2, 0.55, 0.7, 2, 15),
    turnAngle: fc.constantFrom(0, 0.1, 0.17, -0.17, 0.6, -1.5, 2.5, Math.PI),
    p: fc.constantFrom(0, 0.3, 0.5, 1),
  });
  const inkArbitrary = fc.constantFrom('pen', 'highlighter').chain((tool) =>
    fc.record({
      tool: fc.constant(tool),
      width: fc.constantFrom(...INK_WIDTHS_PT[tool]),
      // Two points can be a ruled highlight, which has no round caps.
      points: fc.array(stepArbitrary, { minLength: 3 }).map(buildPath),
    }),
  );

  function buildPath(steps: { length: number; turnAngle: number; p: number }[]): InkPoint[] {
    let [x, y, angle] = [0, 0, 0];
    return steps.map(({ length, turnAngle, p }) => {
      angle += turnAngle;
      x += length * Math.cos(angle);
      y += length * Math.sin(angle);
      return { x, y, p };
    });
  }

  test('has only finite vertices', () => {
    const property = fc.property(inkArbitrary, (ink) => getInkOutline(ink).every(({ x, y }) => Number.isFinite(x + y)));
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('has no hole around its centre line', () => {
    const property = fc.property(inkArbitrary, (ink) => {
      const outline = getInkOutline(ink);
      const innerPoints = smoothPoints(ink.points).flatMap((center) => {
        const radius = (ink.width / 2) * (ink.tool === 'pen' ? 0.5 + center.p : 1);
        return [0.1, 0.5, 0.85].flatMap((ratio) => buildCircle(center, ratio * radius));
      });
      return innerPoints.every((point) => isInsidePolygon(point, outline));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
