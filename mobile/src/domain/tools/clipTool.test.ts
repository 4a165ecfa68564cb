import { performGesture } from '../../../test/toolFixtures';
import { clipTool } from './clipTool';

function createLoop(width: number, height: number, x = 100, y = 100) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
    { x, y },
  ];
}

function createArc(turnCount: number) {
  return Array.from({ length: 41 }, (_, index) => {
    const angle = (index / 40) * turnCount * 2 * Math.PI;
    return { x: 200 + 80 * Math.cos(angle), y: 200 + 80 * Math.sin(angle) };
  });
}

test('a loop selects its bounding rectangle', () => {
  expect(performGesture(clipTool, createLoop(20, 20))).toEqual({
    kind: 'lasso',
    rect: { x: 100, y: 100, w: 20, h: 20 },
  });
});

test.each([0.8, 1.4])('an arc of %s turns is a lasso', (turnCount) => {
  expect(performGesture(clipTool, createArc(turnCount))?.kind).toBe('lasso');
});

test('a curved open path is a swipe', () => {
  expect(performGesture(clipTool, createArc(0.5))?.kind).toBe('swipe');
});

test.each([
  [19, 200],
  [200, 19],
])('ignores a lasso of %s × %s dp', (width, height) => {
  expect(performGesture(clipTool, createLoop(width, height))).toBeNull();
});

test('measures a lasso on screen, not on the page', () => {
  expect(performGesture(clipTool, createLoop(10, 10), { scale: 2 })?.kind).toBe('lasso');
});

test('crops a lasso to the page', () => {
  expect(performGesture(clipTool, createLoop(100, 100, -40))).toMatchObject({ rect: { x: 0, w: 60 } });
});

test('ignores a tap', () => {
  expect(performGesture(clipTool, [{ x: 100, y: 100 }])).toBeNull();
});
