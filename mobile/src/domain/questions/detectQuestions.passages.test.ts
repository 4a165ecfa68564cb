import { detectOnPages, trimLines } from '../../../test/examDetection';
import { createNumberedLines, createQuestionLines, typesetLines } from '../../../test/examLayout';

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
