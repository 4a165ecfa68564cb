import type { TextRun } from '../pageText';
import { findMatchRects, joinTextRuns } from './pageMatches';

function buildRun(text: string, x: number, y: number): TextRun {
  return { text, x, y, w: text.length * 10, h: 10 };
}

function findRects(runs: TextRun[], searchKey: string) {
  return findMatchRects({ width: 600, height: 800, runs }, searchKey);
}

test('inserts a space only between runs that are apart', () => {
  const runs = [buildRun('효', 0, 0), buildRun('소', 10, 0), buildRun('반응', 25, 0), buildRun('속도', 0, 15)];
  expect(joinTextRuns(runs).text).toBe('효소 반응 속도');
});

test('replaces a null character with a space', () => {
  expect(joinTextRuns([buildRun('효소\0반응', 0, 0)]).text).toBe('효소 반응');
});

test('marks only the matching part of a run', () => {
  expect(findRects([buildRun('소화효소', 100, 50)], '효소')).toEqual([[{ x: 120, y: 50, w: 20, h: 10 }]]);
});

test('marks both lines of a match that wraps', () => {
  expect(findRects([buildRun('그효', 100, 50), buildRun('소는', 0, 65)], '효소')).toEqual([
    [
      { x: 110, y: 50, w: 10, h: 10 },
      { x: 0, y: 65, w: 10, h: 10 },
    ],
  ]);
});

test('marks all of a rotated run', () => {
  const rect = { x: 100, y: 50, w: 10, h: 40 };
  expect(findRects([{ text: '소화효소', ...rect }], '효소')).toEqual([[rect]]);
});
