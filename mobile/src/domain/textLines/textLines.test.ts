import type { Rect } from '../geometry';
import { findTextLines } from './textLines';

const size = { width: 400, height: 200 };
const span = { left: 40, right: 160, y: 100 };

/** Returns a scan, at one pixel per point, in which each of `glyphRects` is filled with vertical stems. */
function buildScan(glyphRects: Rect[], { background = 255, solidRects = [] as Rect[] } = {}) {
  const pixels = new Uint8Array(size.width * size.height).map((_, index) => {
    const [x, y] = [index % size.width, Math.floor(index / size.width)];
    const containsPixel = (rect: Rect) => x >= rect.x && x < rect.x + rect.w && y >= rect.y && y < rect.y + rect.h;
    return solidRects.some(containsPixel) || (x % 4 === 0 && glyphRects.some(containsPixel)) ? 20 : background;
  });
  return { ...size, runs: [], raster: { ...size, pixels } };
}

const getCenters = (lines: Rect[]) => lines.map(({ y, h }) => Math.round(y + h / 2));

test('joins the runs of a line at the height of its body text', () => {
  const runs = [
    { text: '2', x: 90, y: 84, w: 5, h: 7 },
    { text: 'x', x: 30, y: 86, w: 60, h: 12 },
    { text: '+ 1', x: 98, y: 86, w: 40, h: 12 },
  ];
  expect(findTextLines({ ...size, runs, raster: null }, span)).toEqual([{ x: 30, y: 86, w: 108, h: 12 }]);
});

test('ignores a line that the span barely overlaps', () => {
  const runs = [{ text: 'next column', x: 150, y: 86, w: 200, h: 12 }];
  expect(findTextLines({ ...size, runs, raster: null }, span)).toEqual([]);
});

test('finds the lines of one column of a scan whose other column is offset', () => {
  const scan = buildScan([
    { x: 20, y: 86, w: 160, h: 12 },
    { x: 20, y: 104, w: 160, h: 12 },
    { x: 220, y: 95, w: 160, h: 12 },
  ]);
  expect(getCenters(findTextLines(scan, span))).toEqual([92, 110]);
});

test('finds a line in a tinted, ruled table', () => {
  const solidRects = [
    { x: 0, y: 99, w: 400, h: 2 },
    { x: 101, y: 0, w: 2, h: 200 },
  ];
  const scan = buildScan([{ x: 20, y: 86, w: 160, h: 12 }], { background: 150, solidRects });
  expect(getCenters(findTextLines(scan, span))).toEqual([92]);
});

test('does not take a figure for a line', () => {
  expect(findTextLines(buildScan([{ x: 20, y: 30, w: 160, h: 68 }]), span)).toEqual([]);
});

test('finds no line for a span outside the scan', () => {
  expect(findTextLines(buildScan([]), { ...span, y: 900 })).toEqual([]);
});
