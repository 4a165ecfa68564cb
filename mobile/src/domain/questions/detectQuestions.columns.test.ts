import fc from 'fast-check';
import { detectOnPages, listNumbers, trimLines } from '../../../test/examDetection';
import {
  COLUMN_RULE,
  createNumberedLines,
  createQuestionLines,
  createRun,
  FULL_WIDTH_LINE,
  LEFT_COLUMN_X,
  PAGE_SIZE,
  RIGHT_COLUMN_X,
  typesetLines,
} from '../../../test/examLayout';
import { splitIntoBatches } from '../collections';

function typesetColumns(leftLines: readonly string[], rightLines: readonly string[], y?: number) {
  return [...typesetLines(leftLines, { y }), ...typesetLines(rightLines, { x: RIGHT_COLUMN_X, y })];
}

test.each([
  ['a rule', [COLUMN_RULE]],
  ['blank space', []],
])('reads down the left column first when %s separates the columns', (_, rules) => {
  expect(listNumbers([...typesetColumns(createNumberedLines(1, 2), createNumberedLines(3, 4)), ...rules])).toEqual([
    1, 2, 3, 4,
  ]);
});

test('does not take choices that are set two to a line for a second column', () => {
  const items = typesetColumns(['1. Which one?', '① one', '③ three'], ['', '② two', '④ four']);
  expect(detectOnPages(items)[0]?.regions).toHaveLength(1);
});

test('reads a full-width question before the two columns under it', () => {
  const wideQuestion = typesetLines(
    createQuestionLines('1.', [FULL_WIDTH_LINE, FULL_WIDTH_LINE]).with(-2, `  ④ ⑤ ${FULL_WIDTH_LINE}`),
  );
  expect(
    listNumbers([...wideQuestion, ...typesetColumns(createNumberedLines(2), createNumberedLines(3), 220)]),
  ).toEqual([1, 2, 3]);
});

test('does not take the open side of a passage box for the rule', () => {
  const boxSide = { x: 286, y: 90, w: 1, h: 685 };
  const [question] = detectOnPages([...typesetColumns([], createNumberedLines(1, 2)), boxSide, COLUMN_RULE]);
  expect(question?.regions[0]?.x).toBeGreaterThan(COLUMN_RULE.x / PAGE_SIZE.width);
});

test('follows a question into the next column', () => {
  const lines = createNumberedLines(1);
  const [question] = detectOnPages([
    ...typesetColumns(lines.slice(0, 2), [...lines.slice(2), ...createNumberedLines(2)]),
    COLUMN_RULE,
  ]);
  expect(question?.text).toEqual(trimLines(lines));
});

test('gives every question exactly its own lines, wherever columns and pages break', () => {
  const bodyLineCounts = fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 12, maxLength: 20 });
  const property = fc.property(bodyLineCounts, fc.boolean(), (lineCounts, isRuled) => {
    const questionLines = lineCounts.map((lineCount, index) =>
      createQuestionLines(
        `${index + 1}.`,
        Array(lineCount).fill(`  the body of question ${String.fromCharCode(97 + index)}`),
      ),
    );
    const pages = splitIntoBatches(splitIntoBatches(questionLines.flat(), 42), 2).map(
      ([left = [], right = []], pageIndex) => [
        createRun('Practice examination', LEFT_COLUMN_X, 40),
        ...typesetColumns(left, right),
        createRun(`- ${pageIndex + 1} -`, 283, 805),
        ...(isRuled ? [COLUMN_RULE] : []),
      ],
    );
    expect(detectOnPages(...pages).map(({ text }) => text)).toEqual(questionLines.map(trimLines));
  });
  fc.assert(property, { seed: 5, numRuns: 15 });
});
