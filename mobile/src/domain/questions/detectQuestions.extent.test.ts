import { detectOnPages, trimLines } from '../../../test/examDetection';
import {
  containsItem,
  createBox,
  createNumberedLines,
  createRun,
  LEFT_COLUMN_X,
  PAGE_SIZE,
  typesetLines,
} from '../../../test/examLayout';
import { getItemAt } from '../collections';

test('leaves out the header and footer between the two pages of a question', () => {
  const lines = createNumberedLines(1);
  const margins = [createRun('Practice examination', LEFT_COLUMN_X, 40), createRun('Galpi Press', LEFT_COLUMN_X, 800)];
  const [question] = detectOnPages(
    [...margins, ...typesetLines(lines.slice(0, 2), { y: 740 })],
    [...margins, ...typesetLines([...lines.slice(2), ...createNumberedLines(2)])],
  );
  expect(question?.text).toEqual(trimLines(lines));
});

test('leaves out the page number of a single page', () => {
  const items = [...typesetLines(['1. What is 2 + 2?'], { y: 760 }), createRun('- 1 -', 283, 795)];
  expect(detectOnPages(items)[0]?.text).toEqual(['1. What is 2 + 2?']);
});

test('keeps the text of the last choice that wraps to the next page', () => {
  const [question] = detectOnPages(
    typesetLines(createNumberedLines(1), { y: 720 }),
    typesetLines(['    and the rest of it', '', ...createNumberedLines(2)]),
  );
  expect(question?.text.at(-1)).toBe('and the rest of it');
});

test.each([20, 90])('keeps a figure %d points tall under the choices', (height) => {
  const figure = { x: 100, y: 160, w: 120, h: height };
  const { regions } = getItemAt(detectOnPages([...typesetLines(createNumberedLines(1)), figure]), 0);
  expect(containsItem(getItemAt(regions, 0), figure)).toBe(true);
});

test('keeps a fractional exponent above the first line', () => {
  const items = [createRun('10', 90, 74, 6), createRun('3', 90, 82, 6), ...typesetLines(createNumberedLines(1))];
  expect(detectOnPages(items)[0]?.text).toContain('10');
});

test('leaves out a title that follows the last choice without a gap', () => {
  const items = [
    ...typesetLines([...createNumberedLines(1), '', ...createNumberedLines(2)]),
    createRun('민법', 120, 138, 14),
  ];
  expect(detectOnPages(items)[0]?.text).not.toContain('민법');
});

test('leaves out the answer that a workbook prints under the choices', () => {
  const lines = createNumberedLines(1).with(-1, '  정답 ③');
  expect(detectOnPages(typesetLines(lines))[0]?.text).not.toContain('정답 ③');
});

test('leaves out a lesson with circled digits on the next page', () => {
  const lesson = typesetLines(['Key points', '① Cells divide.', '', ...createNumberedLines(2)]);
  expect(detectOnPages(typesetLines(createNumberedLines(1)), lesson)[0]?.regions).toHaveLength(1);
});

test('trims the working space under a question', () => {
  const [question] = detectOnPages([
    ...typesetLines(createNumberedLines(1)),
    ...typesetLines(createNumberedLines(2), { y: 500 }),
  ]);
  expect(question?.regions[0]?.h).toBeLessThan(60 / PAGE_SIZE.height);
});

test('leaves out a boxed notice after the last choice', () => {
  const notice = [
    ...createBox({ x: LEFT_COLUMN_X, y: 146, w: 220, h: 40 }),
    ...typesetLines([' Check your answer sheet', ' before you hand it in.'], { y: 152 }),
  ];
  expect(detectOnPages([...typesetLines(createNumberedLines(1)), ...notice])[0]?.text).toEqual(
    trimLines(createNumberedLines(1)),
  );
});

test('leaves out the title of the next subject', () => {
  const [question] = detectOnPages(typesetLines(['1. What is 2 + 2?'], { y: 740 }), [
    createRun('Geometry', 250, 50, 16),
    ...typesetLines(['2. What is a square?']),
  ]);
  expect(question?.regions).toHaveLength(1);
});

test.each([
  ['an index tab', [{ x: 570, y: 80, w: 26, h: 300 }]],
  ['a page border', createBox({ x: 25, y: 25, w: 545, h: 790 })],
])('finds the same regions beside %s', (_, decoration) => {
  const runs = typesetLines(createNumberedLines(1, 2));
  expect(detectOnPages([...runs, ...decoration])).toEqual(detectOnPages(runs));
});
