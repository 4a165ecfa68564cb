import { moveCorner } from './moveCorner';

const PAGE_SIZE = { width: 600, height: 800 };
const RECT = { x: 100, y: 100, w: 200, h: 100 };

test('keeps the opposite corner fixed', () => {
  expect(moveCorner(RECT, 'topLeft', { x: -10, y: 20 }, PAGE_SIZE)).toEqual({ x: 90, y: 120, w: 210, h: 80 });
});

test('stops at the edges of the page', () => {
  expect(moveCorner(RECT, 'bottomRight', { x: 900, y: 900 }, PAGE_SIZE)).toMatchObject({ w: 500, h: 700 });
});

test('stops short of the opposite corner', () => {
  expect(moveCorner(RECT, 'topLeft', { x: 900, y: 900 }, PAGE_SIZE)).toEqual({ x: 288, y: 188, w: 12, h: 12 });
});
