import { buildMemo, NOTE_PAGE, performGesture } from '../../../test/toolFixtures';
import { createMemoChange, memoTool, normalizeMemoText } from './memoTool';

const memo = buildMemo(NOTE_PAGE.id);
const annotations = { memos: [memo] };
const pointOnMemo = { x: 100, y: 428 };

test('keeps a memo that starts at the right edge on the page', () => {
  expect(performGesture(memoTool, [{ x: 590, y: 100 }])).toMatchObject({
    kind: 'create',
    memo: { x: expect.closeTo(1 - 100 / NOTE_PAGE.width), w: expect.closeTo(100 / NOTE_PAGE.width) },
  });
});

test('takes the width of a new memo from a drag', () => {
  expect(
    performGesture(memoTool, [
      { x: 100, y: 100 },
      { x: 400, y: 120 },
    ]),
  ).toMatchObject({ memo: { w: 300 / NOTE_PAGE.width } });
});

test('edits the memo under a tap', () => {
  expect(performGesture(memoTool, [pointOnMemo], { annotations })).toEqual({ kind: 'edit', memo });
});

test('moves a dragged memo', () => {
  const points = [pointOnMemo, { x: pointOnMemo.x, y: pointOnMemo.y + NOTE_PAGE.height / 4 }];
  expect(performGesture(memoTool, points, { annotations })).toMatchObject({
    change: { after: { memos: [{ y: expect.closeTo(memo.y + 0.25) }] } },
  });
});

test('saves nothing for a new memo without text', () => {
  expect(createMemoChange(undefined, { ...memo, text: '' })).toBeNull();
});

test('saves nothing for an unchanged memo', () => {
  expect(createMemoChange(memo, { ...memo })).toBeNull();
});

test('deletes a memo whose text was removed', () => {
  expect(createMemoChange(memo, { ...memo, text: '' })).toEqual({ before: { memos: [memo] }, after: { memos: [] } });
});

test('composes decomposed Hangul', () => {
  expect(normalizeMemoText('오답노트'.normalize('NFD'))).toBe('오답노트');
});
