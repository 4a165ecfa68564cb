import fc from 'fast-check';
import { splitIntoBatches } from '../collections';
import { parseAnswerKey } from './parseAnswerKey';
import type { SheetFormat } from './sheetFormat';

const FORMAT: SheetFormat = { questionCount: 3, choiceCount: 5, firstQuestionNumber: 1, numericQuestionNumbers: [] };

function parseText(text: string, format: Partial<SheetFormat> = {}) {
  return parseAnswerKey(text, { ...FORMAT, ...format });
}

function parseUnambiguousText(text: string, format?: Partial<SheetFormat>) {
  const { candidates } = parseText(text, format);
  expect(candidates).toHaveLength(1);
  return candidates[0]!;
}

test.each([
  '351',
  '35 1',
  '3, 5, 1',
  '３５１',
  '③⑤①',
  '❸➄➊',
  '1. ③ 2. ⑤ 3. ①',
  '1.3 2.5 3.1',
  '1) 3, 2) 5, 3) 1',
  '1 (3) 2 (5) 3 (1)',
  '1-3 2-5 3-1',
  '1번 3\r\n2번 5\r\n3번 1',
  '03 ① 01 ③ 02 ⑤',
  '1~3 351',
  '1~3: 3 5 1',
  '1번~3번 ③, ⑤, ①',
  '3, 5, 1.',
  '3번 5번 1번',
  '1. 3번 2. 5번 3. 1번',
  '1번 3번, 2번 5번, 3번 1번',
  '1~2 35 3. 1',
  '문항\t1\t2\t3\n정답\t3\t5\t1',
  '2027학년도 9월 모의평가\n국어 351',
  "Chemistry June '24 1 3 MC 1 1\nChemistry June '24 2 5 MC 1 1\nChemistry June '24 3 1 MC 1 1\nScoring key 1 of 2",
])('reads %j as the answers 3, 5 and 1', (text) => {
  expect(parseUnambiguousText(text).acceptedAnswers).toEqual([[3], [5], [1]]);
});

test.each([
  '1 ③ 2 3 ① 2.5\n2 ⑤ 4',
  '1 2 ③ 2 4 ⑤ 3 2.5 ①',
  '③ 2 1 ⑤ 4 2 ① 2.5 3',
  '1. 3 2점 2. 5 4점 3. 1 2.5점',
  '1 2 3\n③ ⑤ ①\n2 4 2.5',
])('reads the answers and points of the table %j', (text) => {
  expect(parseUnambiguousText(text)).toMatchObject({ acceptedAnswers: [[3], [5], [1]], questionPoints: [2, 4, 2.5] });
});

test.each(['3 120 0', '③ 120 0', '1 ③ 2 2 120 4 3 0 4', '1.③ 2.120 3.0', '1. ③ 2~3 120, 0'])(
  'reads the numeric answers in %j',
  (text) => {
    expect(parseUnambiguousText(text, { numericQuestionNumbers: [2, 3] }).acceptedAnswers).toEqual([[3], [120], [0]]);
  },
);

test.each(['9~10 3 5 11~12 1 2', '9-10 35, 11-12 12', '9~10 35. 11~12 12.'])('reads each range of %j', (text) => {
  const { acceptedAnswers } = parseUnambiguousText(text, { firstQuestionNumber: 9, questionCount: 4 });
  expect(acceptedAnswers).toEqual([[3], [5], [1], [2]]);
});

test('does not take a hyphenated number and answer for a range', () => {
  expect(parseUnambiguousText('1-2 11-4\n2-5 12-3\n3-1 13-3').acceptedAnswers).toEqual([[2], [5], [1]]);
});

test('reads alternative answers to one question', () => {
  expect(parseUnambiguousText('1. ②,③ 2. ⑤ 3. ①').acceptedAnswers[0]).toEqual([2, 3]);
});

test('accepts every choice for a voided question', () => {
  expect(parseUnambiguousText('1 ③ 2 2 없음 2 3 ① 1').acceptedAnswers[1]).toEqual([1, 2, 3, 4, 5]);
});

test('takes the sheet’s questions from a longer numbered key', () => {
  expect(parseUnambiguousText('240. ① 241. ③ 242. ⑤ 243. ①', { firstQuestionNumber: 241 })).toMatchObject({
    acceptedAnswers: [[3], [5], [1]],
    answerCount: 4,
  });
});

test('leaves the questions that a short key lacks empty', () => {
  expect(parseUnambiguousText('35')).toMatchObject({ acceptedAnswers: [[3], [5], []], answerCount: 2 });
});

test('returns both column orders when bare digits fit either', () => {
  expect(parseText('1 3 2 2 5 3 3 1 2').candidates.map((candidate) => candidate.columns)).toEqual([
    ['number', 'answer', 'points'],
    ['number', 'points', 'answer'],
  ]);
});

test('takes the column order of bare digits from the header', () => {
  expect(parseUnambiguousText('번호 배점 정답\n1 3 2 2 5 3 3 1 2').acceptedAnswers).toEqual([[2], [3], [2]]);
});

test('returns a candidate for each elective', () => {
  expect(parseText('1 ③ 2 ⑤ 2 ④\n3 ① 3 ②').candidates).toMatchObject([
    { electivePosition: 1, acceptedAnswers: [[3], [5], [1]] },
    { electivePosition: 2, acceptedAnswers: [[3], [4], [2]] },
  ]);
});

test('returns a candidate for each form', () => {
  expect(parseText('홀수형\n1 ③ 2 ⑤ 3 ①\n짝수형\n1 ② 2 ⑤ 3 ④').candidates).toMatchObject([
    { tablePosition: 1, acceptedAnswers: [[3], [5], [1]] },
    { tablePosition: 2, acceptedAnswers: [[2], [5], [4]] },
  ]);
});

test('reports a footnote that names a question instead of reading it', () => {
  const footnote = '※ 이의 심사 결과 2번 문항은 오류로 판정함';
  expect(parseText(`1 ③ 2 ⑤ 3 ① ${footnote}`).skippedLines).toEqual([footnote]);
});

test.each([
  ['371', { code: 'invalidAnswer', questionNumber: 2, answer: '7' }],
  ['1. ③ 2. 3. ①', { code: 'irregularTable' }],
  ['1. ③ 2. ⑤ 2. ①', { code: 'irregularTable' }],
  ['1 A 2 C 3 B', { code: 'unknownAnswer' }],
  ['3?51', { code: 'unknownAnswer' }],
  ['정답표', { code: 'noAnswers' }],
])('refuses %j with %j', (text, error) => {
  expect(parseText(text)).toMatchObject({ candidates: [], error });
});

test('refuses a run of digits that continues into a numeric question', () => {
  expect(parseText('3512', { numericQuestionNumbers: [3] }).error).toMatchObject({
    code: 'unseparatedNumber',
    questionNumber: 3,
  });
});

describe('a full-length key', () => {
  function formatRanges(answers: number[], answerSeparator: string, rangeSeparator: string) {
    return splitIntoBatches(answers, 5)
      .map((batch, index) => `${5 * index + 1}-${5 * index + 5} ${batch.join(answerSeparator)}`)
      .join(rangeSeparator);
  }

  function formatPairs(answers: number[], numberSuffix: string, answerSuffix: string) {
    return answers.map((answer, index) => `${index + 1}${numberSuffix}${answer}${answerSuffix}`).join('');
  }

  test.each<[string, (answers: number[]) => string]>([
    ['spaced answers', (answers) => answers.join(' ')],
    ['ranges on one line', (answers) => formatRanges(answers, '', ' ')],
    ['ranges with spaced answers', (answers) => formatRanges(answers, ' ', ' ')],
    ['ranges with commas', (answers) => formatRanges(answers, ', ', '\n')],
    ['hyphenated pairs', (answers) => formatPairs(answers, '-', ' ')],
    ['hyphenated pairs with commas', (answers) => formatPairs(answers, ' - ', ', ')],
    ['pairs without a space', (answers) => formatPairs(answers, '.', ' ')],
    ['pairs of ordinals', (answers) => formatPairs(answers, '번 ', '번, ')],
  ])('is read back from %s', (_description, formatKey) => {
    const answersArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 45, maxLength: 45 });
    const property = fc.property(answersArbitrary, (answers) => {
      expect(parseUnambiguousText(formatKey(answers), { questionCount: 45 }).acceptedAnswers.flat()).toEqual(answers);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
