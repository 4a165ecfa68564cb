import type { PastPaper } from '../entities/pastPaper';
import { createPaperSearch, EMPTY_PAPER_FILTER, type PaperFilter } from './paperFilter';

const COMMON_FIELDS = { questionCount: 20, choiceCount: 5, answerKey: null, fileUrl: '/files/a.pdf', sizeBytes: 1 };

const PAPERS: PastPaper[] = [
  { ...COMMON_FIELDS, id: 'p1', title: '수학 영역', category: 'csat', year: 2026, keywords: 'Mathematics' },
  { ...COMMON_FIELDS, id: 'p2', title: '생명 과학Ⅱ', category: 'csat', year: 2025 },
  { ...COMMON_FIELDS, id: 'p3', title: 'June English (100%)', category: 'mock', year: 2026 },
];

function findIds(filter: Partial<PaperFilter>) {
  return createPaperSearch(PAPERS)({ ...EMPTY_PAPER_FILTER, ...filter }).map((paper) => paper.id);
}

test('combines the category and the year', () => {
  expect(findIds({ category: 'csat', year: 2026 })).toEqual(['p1']);
});

test.each([
  ['every paper for a blank query', '  ', ['p1', 'p2', 'p3']],
  ['words in any order and case', 'ENGLISH 2026 june', ['p3']],
  ['keywords', 'math', ['p1']],
  ['the Korean name of a category', '모의고사', ['p3']],
  ['a subject that also occurs inside a category name', '수학', ['p1']],
  ['other spacing and a typed Roman numeral', '생명과학ii', ['p2']],
  ['decomposed Hangul', '생명'.normalize('NFD'), ['p2']],
  ['punctuation as plain text', '(100%', ['p3']],
])('matches %s', (_description, query, expectedIds) => {
  expect(findIds({ query })).toEqual(expectedIds);
});
