import fc from 'fast-check';
import { buildCursivePoints } from '../../../test/strokeFixtures';
import { PAPER_DIMENSIONS } from '../entities/page';
import { getBoundingRect, getDistance } from '../geometry';
import { decodeBounds, decodePoints, encodePoints, quantizePoint } from './strokeCodec';

const { A4 } = PAPER_DIMENSIONS;
const cursivePoints = buildCursivePoints({ x: 300, y: 500 });

test('keeps every point within 0.1 pt on any page size, also outside the page', () => {
  const length = fc.double({ min: 3, max: 14_400, noNaN: true });
  const coordinate = fc.double({ min: -2000, max: 16_000, noNaN: true });
  const pointList = fc.array(fc.record({ x: coordinate, y: coordinate, p: fc.constantFrom(0, 0.3, 1) }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.record({ width: length, height: length }), pointList, (pageSize, points) => {
      const decodedPoints = decodePoints(encodePoints(points, pageSize), pageSize);
      return points.every((point, index) => getDistance(point, decodedPoints[index]!) <= 0.1);
    }),
    { seed: 1 },
  );
});

test('decodes to exactly the points that the live stroke displayed', () => {
  expect(decodePoints(encodePoints(cursivePoints, A4), A4)).toEqual(
    cursivePoints.map((point) => quantizePoint(point, A4)),
  );
});

test.each([1, 8])('stores 80 points written at %d times the usual size in at most 3.5 bytes each', (scale) => {
  const points = buildCursivePoints({ x: 10, y: 50 }).map(({ x, y, p }) => ({ x: x * scale, y: y * scale, p }));
  expect(encodePoints(points, A4).length / points.length).toBeLessThanOrEqual(3.5);
});

test('stores 0–1 coordinates that need no page size to decode', () => {
  const bytes = encodePoints([{ x: 150, y: 400, p: 1 }], { width: 600, height: 800 });
  expect(decodePoints(bytes, { width: 1, height: 1 })).toEqual([{ x: 0.25, y: 0.5, p: 1 }]);
});

test('reads the bounds from the header', () => {
  const pageSize = { width: 600, height: 800 };
  const bytes = encodePoints(cursivePoints, pageSize);
  expect(decodeBounds(bytes, pageSize)).toEqual(getBoundingRect(decodePoints(bytes, pageSize)));
});

test('decodes the bytes of format 1', () => {
  const bytes = Uint8Array.of(2, 160, 1, 160, 1, 16, 32, 16, 0, 2, 0, 62, 32, 0);
  expect(decodePoints(bytes, { width: 10, height: 10 })).toEqual([
    { x: 1, y: 2, p: 0.5 },
    { x: 2, y: 2, p: 0.5 },
  ]);
});

test('names an unknown format version', () => {
  expect(() => decodePoints(Uint8Array.of(4), A4)).toThrow('stroke format version 2 is not supported');
});
