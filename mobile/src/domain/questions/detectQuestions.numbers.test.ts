import { detectOnPages, listNumbers, trimLines } from '../../../test/examDetection';
import {
  createNumberedLines,
  createQuestionLines,
  createRun,
  FULL_WIDTH_LINE,
  LEFT_COLUMN_X,
  typesetLines,
} from '../../../test/examLayout';

test.each([
  ['1.', '2.', '3.'],
  ['01', '02', '03'],
  ['0001', '0002', '0003'],
  ['문 1.', '문 2.', '문 3.'],
  ['1', '2', '3'],
  ['1)', '2)', '3)'],
  ['Q1', 'Q2', 'Q3'],
  ['１．', '２．', '３．'],
])('reads numbers written as %s', (...labels) => {
  expect(listNumbers(typesetLines(labels.flatMap((label) => createQuestionLines(label))))).toEqual([1, 2, 3]);
});

test('keeps the printed numbers in the middle of a workbook', () => {
  expect(listNumbers(typesetLines(createNumberedLines(241, 242)))).toEqual([241, 242]);
});

test('continues past a number that the paper skips', () => {
  expect(listNumbers(typesetLines(createNumberedLines(1, 2, 4, 5)))).toEqual([1, 2, 4, 5]);
});

test('gives a question that takes two numbers the first of them', () => {
  const lines = ['51–52', '53', '54–55'].flatMap((label) => [`${label} Calculate the speed.`, '']);
  expect(listNumbers(typesetLines(lines))).toEqual([51, 53, 54]);
});

test('finds questions without choices that follow each other without a gap', () => {
  const lines = ['1. 12 + 30', '2. 7 × 8', '3. 81 ÷ 9', '4. 15 − 6'];
  expect(listNumbers(typesetLines(lines))).toEqual([1, 2, 3, 4]);
});

test.each([
  ['an indented', '   '],
  ['an unindented', ''],
])('keeps %s numbered list inside its question', (_, indent) => {
  const firstQuestion = createQuestionLines(
    '1.',
    ['1. first rule', '2. second rule', '3. third rule'].map((item) => indent + item),
  );
  const questions = detectOnPages(typesetLines([...firstQuestion, ...createNumberedLines(2, 3)]));
  expect(questions.map(({ text }) => text)).toEqual(
    [firstQuestion, createNumberedLines(2), createNumberedLines(3)].map(trimLines),
  );
});

test('keeps choices written as 1) inside their question', () => {
  const lines = [1, 2].flatMap((number) => [`${number}. Which one?`, '1) a', '2) b', '3) c', '4) d', '5) e', '']);
  expect(listNumbers(typesetLines(lines))).toEqual([1, 2]);
});

test('ignores the numbered instructions on a cover', () => {
  const cover = typesetLines(['1. Use a black pen.', '', '2. Turn off your phone.', '', '3. Stay in your seat.']);
  expect(listNumbers(cover, typesetLines(createNumberedLines(1, 2)))).toEqual([1, 2]);
});

test('ignores the numbered headings of a textbook', () => {
  const items = [1, 2, 3].flatMap((number) => [
    createRun(`${number}. The cell`, LEFT_COLUMN_X, number * 150, 14),
    ...typesetLines([FULL_WIDTH_LINE, FULL_WIDTH_LINE], { y: number * 150 + 24 }),
  ]);
  expect(listNumbers(items)).toEqual([]);
});

test('finds nothing on a blank page', () => {
  expect(listNumbers([])).toEqual([]);
});

test.each([
  ['a chapter restarts at 1', [1, 2, 3], [1, 2]],
  ['an elective repeats the last numbers', [22, 23, 24], [23, 24]],
])('starts a section where %s', (_, firstNumbers, secondNumbers) => {
  const questions = detectOnPages(
    typesetLines(createNumberedLines(...firstNumbers)),
    typesetLines(createNumberedLines(...secondNumbers)),
  );
  expect(questions.map((question) => question.sectionIndex)).toEqual([0, 0, 0, 1, 1]);
});
