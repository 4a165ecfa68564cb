import { buildMask } from '../../../test/fixtures';
import { NOTE_PAGE, performGesture } from '../../../test/toolFixtures';
import type { Point } from '../geometry';
import { denormalizeRect } from '../pageSpace';
import { maskTool } from './maskTool';

const runs = [100, 122].map((y) => ({ text: 'A competitive inhibitor', x: 60, y, w: 240, h: 14 }));

/** Returns the left, top, right and bottom of the mask, in whole points. */
function dragMask(start: Point, end: Point) {
  const result = performGesture(maskTool, [start, end], { runs });
  if (result?.kind !== 'create') return null;
  const { x, y, w, h } = denormalizeRect(result.change.after.masks![0]!, NOTE_PAGE);
  return [x, y, x + w, y + h].map(Math.round);
}

test('covers the full height of a swiped word', () => {
  expect(dragMask({ x: 100, y: 126 }, { x: 160, y: 131 })).toEqual([98, 120, 162, 138]);
});

test('covers one line of handwriting with a swipe on blank paper', () => {
  expect(dragMask({ x: 100, y: 500 }, { x: 160, y: 500 })).toEqual([100, 490, 160, 510]);
});

test('covers a region that is dragged in any direction, up to the edge of the page', () => {
  expect(dragMask({ x: 200, y: 300 }, { x: -40, y: 110 })).toEqual([0, 110, 200, 300]);
});

test('creates nothing for a tap', () => {
  expect(dragMask({ x: 100, y: 126 }, { x: 102, y: 126 })).toBeNull();
});

test('selects the mask under a tap', () => {
  const mask = buildMask(NOTE_PAGE.id);
  const result = performGesture(maskTool, [{ x: 100, y: 190 }], { annotations: { masks: [mask] } });
  expect(result).toEqual({ kind: 'select', maskId: mask.id });
});
