import { buildMask } from '../../../test/fixtures';
import { NOTE_PAGE, performGesture } from '../../../test/toolFixtures';
import { normalizeRect } from '../pageSpace';
import { linkTool } from './linkTool';

const RECT = { x: 100, y: 100, w: 200, h: 50 };

test('creates an area from a drag in any direction', () => {
  const result = performGesture(linkTool, [
    { x: 300, y: 150 },
    { x: 100, y: 100 },
  ]);

  expect(result).toMatchObject({ kind: 'create', area: normalizeRect(RECT, NOTE_PAGE) });
});

test('gives a flat swipe a height that can be tapped', () => {
  const result = performGesture(linkTool, [
    { x: 100, y: 110 },
    { x: 300, y: 110 },
  ]);

  expect(result).toMatchObject({ area: normalizeRect({ ...RECT, h: 20 }, NOTE_PAGE) });
});

test('selects the link under a tap', () => {
  const link = {
    ...buildMask(NOTE_PAGE.id),
    ...normalizeRect(RECT, NOTE_PAGE),
    targetDocId: 'book',
    targetPageId: 'page',
  };

  const result = performGesture(linkTool, [{ x: 150, y: 120 }], { annotations: { links: [link] } });

  expect(result).toEqual({ kind: 'select', link });
});

test('has no result for a tap beside every link', () => {
  expect(performGesture(linkTool, [{ x: 150, y: 120 }])).toBeNull();
});
