import { buildCursivePoints, buildLinePoints } from '../../../test/strokeFixtures';
import { getBoundingRect } from '../geometry';
import type { InkPoint } from './inkPoint';
import { isInsidePolygon } from './polyline';
import { getInkOutline } from './strokeOutline';

const outlinePen = (points: InkPoint[], width = 1.3) => getInkOutline({ tool: 'pen', width, points });

test('draws a tap as a dot of the pen width', () => {
  expect(getBoundingRect(outlinePen([{ x: 10, y: 10, p: 0.5 }], 2)).w).toBeCloseTo(2, 0);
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
