import fc from 'fast-check';
import { detectOnPages, listNumbers, trimLines } from '../../../test/examDetection';
import {
  COLUMN_RULE,
  containsItem,
  createBox,
  createNumberedLines,
  createQuestionLines,
  createRun,
  FULL_WIDTH_LINE,
  LEFT_COLUMN_X,
  PAGE_SIZE,
  type PageItem,
  RIGHT_COLUMN_X,
  THREE_COLUMN_RULES,
  typesetLines,
  typesetThreeColumns,
} from '../../../test/examLayout';
import { splitIntoBatches } from '../collections';

function typesetColumns(leftLines: readonly string[], rightLines: readonly string[] = [], y?: number) {
  return [...typesetLines(leftLines, { y }), ...typesetLines(rightLines, { x: RIGHT_COLUMN_X, y })];
}

function listQuestionTexts(items: PageItem[]) {
  return detectOnPages(items).map(({ text }) => text);
}

function getExpectedTexts(...questionNumbers: number[]) {
  return questionNumbers.map((questionNumber) => trimLines(createNumberedLines(questionNumber)));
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

test('does not take the blank inside of a box for the gutter', () => {
  const leftLines = [...createQuestionLines('1.', ['', '', '', '']), ...createNumberedLines(2, 3, 4)];
  const box = createBox({ x: LEFT_COLUMN_X, y: 108, w: 228, h: 54 });
  const items = [...typesetColumns(leftLines, createNumberedLines(5, 6, 7, 8)), box];
  expect(listQuestionTexts(items)).toEqual(getExpectedTexts(1, 2, 3, 4, 5, 6, 7, 8));
});

test('follows a question into the next column', () => {
  const lines = createNumberedLines(1);
  const [question] = detectOnPages([
    ...typesetColumns(lines.slice(0, 2), [...lines.slice(2), ...createNumberedLines(2)]),
    COLUMN_RULE,
  ]);
  expect(question?.text).toEqual(trimLines(lines));
});

describe('three columns', () => {
  const columnLines = [createNumberedLines(1, 2), createNumberedLines(3, 4), createNumberedLines(5, 6)];

  test('separates the first two columns when the third is blank', () => {
    expect(listQuestionTexts(typesetThreeColumns(...columnLines.slice(0, 2)))).toEqual(getExpectedTexts(1, 2, 3, 4));
  });

  test('finds the columns under a full-width line', () => {
    const items = [createRun(FULL_WIDTH_LINE, LEFT_COLUMN_X, 60), ...typesetThreeColumns(...columnLines)];
    expect(listQuestionTexts(items)).toEqual(getExpectedTexts(1, 2, 3, 4, 5, 6));
  });

  test('separates columns whose short lines leave the centre of the page blank', () => {
    const lines = [1, 2, 3, 4, 5, 6].map((number) => `${number}. 7 × 8`);
    expect(listQuestionTexts(typesetThreeColumns(...splitIntoBatches(lines, 2)))).toEqual(lines.map((line) => [line]));
  });

  test('follows a question past a title that is centred over the middle column', () => {
    const lines = createNumberedLines(1, 2);
    const items = [
      createRun('Biology', 260, 50, 18),
      ...typesetThreeColumns(lines.slice(0, 2), lines.slice(2), createNumberedLines(3)),
    ];
    expect(listQuestionTexts(items)).toEqual(getExpectedTexts(1, 2, 3));
  });

  test('does not take choices that are set three to a line for columns', () => {
    const items = typesetThreeColumns(['1. Which one?', '① one', '④ four'], ['', '② two', '⑤ five'], ['', '③ three']);
    expect(detectOnPages(items)[0]?.regions).toHaveLength(1);
  });

  test.each([
    ['short lines', ['3. 81 ÷ 9', '4. 15 − 6']],
    ['no lines', []],
  ])('does not take the rule beside a right column of %s for a middle column', (_, rightLines) => {
    const header = createRun('Drill', LEFT_COLUMN_X, 40);
    const items = [header, ...typesetColumns(['1. 12 + 30', '2. 7 × 8'], rightLines, 700), COLUMN_RULE];
    const regions = detectOnPages(items).flatMap((question) => question.regions);
    expect(regions.filter((region) => containsItem(region, { ...COLUMN_RULE, y: 705, h: 1 }))).toEqual([]);
  });

  test('does not split two columns of short stems between their choices', () => {
    const items = [LEFT_COLUMN_X, RIGHT_COLUMN_X].flatMap((x, index) => [
      ...typesetLines([`${index + 1}. Which one?`, '① one', '③ three'], { x }),
      ...typesetLines(['', '② two', '④ four'], { x: x + 150 }),
    ]);
    expect(listQuestionTexts(items)).toEqual(
      [1, 2].map((number) => [`${number}. Which one?`, '① one', '③ three', '② two', '④ four']),
    );
  });
});

test.each([
  ['two columns', 2, typesetColumns, []],
  ['two ruled columns', 2, typesetColumns, [COLUMN_RULE]],
  ['three columns', 3, typesetThreeColumns, []],
  ['three ruled columns', 3, typesetThreeColumns, THREE_COLUMN_RULES],
])('gives every question in %s exactly its own lines, wherever they break', (_, columnCount, typeset, rules) => {
  const bodyLineCounts = fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 12, maxLength: 20 });
  const property = fc.property(bodyLineCounts, (lineCounts) => {
    const questionLines = lineCounts.map((lineCount, index) =>
      createQuestionLines(
        `${index + 1}.`,
        Array(lineCount).fill(`  the body of question ${String.fromCharCode(97 + index)}`),
      ),
    );
    const pages = splitIntoBatches(splitIntoBatches(questionLines.flat(), 42), columnCount).map(
      (columns, pageIndex) => [
        createRun('Practice examination', LEFT_COLUMN_X, 40),
        ...typeset(...columns),
        createRun(`- ${pageIndex + 1} -`, 283, 805),
        ...rules,
      ],
    );
    expect(detectOnPages(...pages).map(({ text }) => text)).toEqual(questionLines.map(trimLines));
  });
  fc.assert(property, { seed: 5, numRuns: 8 });
});
