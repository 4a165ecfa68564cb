import { createThumbnailGrid, findCellIndex, getAutoScrollSpeed, getCellFrame, getRevealOffset } from './thumbnailGrid';

const grid = createThumbnailGrid({ width: 224, height: 600 });

test('finds the cell whose frame contains the point', () => {
  const { x, y } = getCellFrame(grid, 4321);

  expect(findCellIndex(grid, { x: x + 1, y: y + 1 }, 5000)).toBe(4321);
});

test('finds the last cell for a point below the grid', () => {
  expect(findCellIndex(grid, { x: 0, y: 590 }, 3)).toBe(2);
});

test('stays in the row for a point beside the grid', () => {
  expect(findCellIndex(grid, { x: 900, y: 10 }, 10)).toBe(1);
});

test('does not scroll to reveal a visible cell', () => {
  expect(getRevealOffset(grid, 2, 0)).toBeNull();
});

test('centres a cell that is outside the viewport', () => {
  const { y, h } = getCellFrame(grid, 100);

  expect(getRevealOffset(grid, 100, 0)).toBe(y + h / 2 - 300);
});

test.each([
  [0, -1],
  [300, 0],
  [700, 1],
])('auto-scrolls at pointerY %d with speed %d', (pointerY, expectedSpeed) => {
  expect(getAutoScrollSpeed(grid, pointerY)).toBe(expectedSpeed);
});
