import fc from 'fast-check';
import {
  containsItem,
  createBox,
  createDetectionPage,
  createNumberedLines,
  createQuestionLines,
  createRun,
  LEFT_COLUMN_X,
  PAGE_SIZE,
  type PageItem,
  readRegionText,
  RIGHT_COLUMN_X,
  typesetLines,
} from '../../../test/examLayout';
import { getItemAt, splitIntoBatches } from '../collections';
import { detectQuestions } from './detectQuestions';

const COLUMN_RULE = { x: 297, y: 80, w: 1, h: 700 };
const FULL_WIDTH_LINE = 'This line of text runs across the whole width of the page, from side to side.';

function detectOnPages(...pageItems: PageItem[][]) {
  const pages = pageItems.map(createDetectionPage);
  return detectQuestions(pages).map((question) => ({
    ...question,
    text: readRegionText(pages, question.regions),
    passageText: readRegionText(pages, question.passageRegions),
  }));
}

function listNumbers(...pageItems: PageItem[][]) {
  return detectOnPages(...pageItems).map((question) => question.questionNumber);
}

function trimLines(lines: readonly string[]) {
  return lines.map((line) => line.trim()).filter((line) => line !== '');
}

function typesetColumns(leftLines: readonly string[], rightLines: readonly string[], y?: number) {
  return [...typesetLines(leftLines, { y }), ...typesetLines(rightLines, { x: RIGHT_COLUMN_X, y })];
}

describe('question numbers', () => {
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
});

describe('sections', () => {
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
});

describe('columns', () => {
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
});

describe('the extent of a question', () => {
  test('leaves out the header and footer between the two pages of a question', () => {
    const lines = createNumberedLines(1);
    const margins = [
      createRun('Practice examination', LEFT_COLUMN_X, 40),
      createRun('Galpi Press', LEFT_COLUMN_X, 800),
    ];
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
});

describe('shared passages', () => {
  function detectAroundPassage(...headingLines: string[]) {
    return detectOnPages(
      typesetLines([
        ...createNumberedLines(3),
        ...headingLines,
        '  Once upon a time.',
        '',
        ...createNumberedLines(4, 5, 6),
      ]),
    );
  }

  test.each([
    [['[4~5] 다음 글을 읽고 물음에 답하시오.']],
    [['[04～05] 다음 글을 읽고 물음에 답하시오.']],
    [['※ 다음은 인구에 관한 자료이다. 아래의', '  물음에 답하시오. [문 4.~문 5.]']],
    [['Base your answers to questions 4 and 5 on the text.']],
  ])('offers the passage headed %j with exactly its questions', (headingLines) => {
    const passage = trimLines([...headingLines, 'Once upon a time.']);
    expect(detectAroundPassage(...headingLines).map(({ passageText }) => passageText)).toEqual([
      [],
      passage,
      passage,
      [],
    ]);
  });

  test('ends the previous question at the heading', () => {
    expect(detectAroundPassage('[4~5] Read the text.')[0]?.text).toEqual(trimLines(createNumberedLines(3)));
  });

  test('does not take an interval in a question for a heading', () => {
    const lines = createQuestionLines('1.', ['  [2, 3] is the domain of f.']);
    expect(detectOnPages(typesetLines([...lines, ...createNumberedLines(2, 3)]))[0]?.text).toEqual(trimLines(lines));
  });

  test('follows a passage onto the next page', () => {
    const [question] = detectOnPages(
      typesetLines(['[1~2] Read the text.', '  Once upon a time.'], { y: 740 }),
      typesetLines(['  The end.', '', ...createNumberedLines(1, 2)]),
    );
    expect(question?.passageRegions.map((region) => region.pageIndex)).toEqual([0, 1]);
  });
});
