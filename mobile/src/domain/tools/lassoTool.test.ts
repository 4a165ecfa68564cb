import { buildClip, buildLink, buildMask } from '../../../test/fixtures';
import { buildCursivePoints, buildLinePoints, buildStroke } from '../../../test/strokeFixtures';
import { buildMemo, NOTE_PAGE, performGesture } from '../../../test/toolFixtures';
import { lassoTool } from './lassoTool';

const word = buildStroke(NOTE_PAGE.id, { points: buildCursivePoints({ x: 100, y: 100 }) });
const clipUnderWord = { ...buildClip(NOTE_PAGE.id), x: 0.05, y: 0.05, w: 0.5, h: 0.3 };

function buildLoop(left: number, top: number, right: number, bottom: number) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

const loopAroundWord = buildLoop(90, 85, 160, 115);

test('selects strokes, memos, clips, masks and links', () => {
  const annotations = {
    strokes: [word],
    memos: [buildMemo(NOTE_PAGE.id)],
    clips: [clipUnderWord],
    masks: [buildMask(NOTE_PAGE.id)],
    links: [buildLink(NOTE_PAGE.id)],
  };
  expect(performGesture(lassoTool, buildLoop(0, 0, 590, 840), { annotations })).toHaveLength(5);
});

test('leaves out the clip and the long line that the loop only crosses', () => {
  const line = buildStroke(NOTE_PAGE.id, { points: buildLinePoints({ x: 100, y: 110 }, { x: 500, y: 110 }) });
  const annotations = { strokes: [word, line], clips: [clipUnderWord] };
  expect(performGesture(lassoTool, loopAroundWord, { annotations })).toEqual([word.id]);
});

test('selects a word that is circled twice', () => {
  const points = [...loopAroundWord, ...loopAroundWord];
  expect(performGesture(lassoTool, points, { annotations: { strokes: [word] } })).toEqual([word.id]);
});

test('selects a wide memo by circling its short text', () => {
  const memo = buildMemo(NOTE_PAGE.id, { text: '암기' });
  expect(performGesture(lassoTool, buildLoop(50, 410, 95, 450), { annotations: { memos: [memo] } })).toEqual([memo.id]);
});

test.each([
  ['the stroke over a clip', { x: 100, y: 105 }, [word.id]],
  ['the clip beside the stroke', { x: 250, y: 200 }, [clipUnderWord.id]],
  ['nothing on blank paper', { x: 500, y: 700 }, []],
])('a tap selects %s', (_name, point, expectedIds) => {
  const annotations = { strokes: [word], clips: [clipUnderWord] };
  expect(performGesture(lassoTool, [point], { annotations })).toEqual(expectedIds);
});
