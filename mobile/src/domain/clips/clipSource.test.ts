import { PDF_PAGE } from '../../../test/toolFixtures';
import type { PastPaper } from '../entities/pastPaper';
import { findPaperAnswer } from './clipSource';

const THIRD_PAGE = { ...PDF_PAGE, sourcePageIndex: 2 };

function buildPaper(fields: Partial<PastPaper> = {}) {
  return { answerKey: [4, 0], pageRanges: [{ firstPage: 3, lastPage: 3 }], ...fields } as PastPaper;
}

test('returns a numeric answer of zero', () => {
  expect(findPaperAnswer(buildPaper(), THIRD_PAGE, 2)).toBe('0');
});

test('lists every accepted answer', () => {
  const paper = buildPaper({ acceptedAnswers: [{ questionNumber: 1, answers: [2, 4] }] });
  expect(findPaperAnswer(paper, THIRD_PAGE, 1)).toBe('2, 4');
});

test('has no answer for a page of another elective', () => {
  expect(findPaperAnswer(buildPaper(), { ...THIRD_PAGE, sourcePageIndex: 3 }, 1)).toBeNull();
});

test('has no answer for a merged page', () => {
  expect(findPaperAnswer(buildPaper(), { ...THIRD_PAGE, sourceDocId: 'workbook' }, 1)).toBeNull();
});
