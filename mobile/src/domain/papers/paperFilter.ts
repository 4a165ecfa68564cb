import type { PaperCategory, PastPaper } from '../entities/pastPaper';
import { createSearchKey } from '../search/searchKey';

/** The words by which students search for each category, in lowercase. */
const CATEGORY_WORDS: Record<PaperCategory, string[]> = {
  csat: ['csat', 'suneung', '수능', '대학수학능력시험'],
  mock: ['mock', 'tests', 'exams', '모의고사', '모의평가', '학력평가', '모평', '학평'],
  koreanHistory: ['korean', 'history', '한국사능력검정시험', '한능검'],
  psat: ['psat', '피셋', '피샛', '공직적격성평가'],
  other: ['other', '기타'],
};

export interface PaperFilter {
  category: PaperCategory | null;
  year: number | null;
  query: string;
}

export const EMPTY_PAPER_FILTER: PaperFilter = { category: null, year: null, query: '' };

/** Matches prefixes only: 수학 (mathematics) occurs inside 대학수학능력시험, but does not name the CSAT. */
function isCategoryWord(word: string, category: PaperCategory): boolean {
  return CATEGORY_WORDS[category].some((categoryWord) => categoryWord.startsWith(word));
}

/** Indexes `papers` once, and returns a function that selects those matching a filter and every word of its query. */
export function createPaperSearch(papers: readonly PastPaper[]): (filter: PaperFilter) => PastPaper[] {
  const entries = papers.map((paper) => ({
    paper,
    searchKey: createSearchKey([paper.id, paper.title, paper.year, paper.keywords].join('|')),
  }));
  return ({ category, year, query }) => {
    const words = query.split(/\s+/).map(createSearchKey);
    return entries
      .filter(({ paper }) => category === null || paper.category === category)
      .filter(({ paper }) => year === null || paper.year === year)
      .filter(({ paper, searchKey }) =>
        words.every((word) => searchKey.includes(word) || isCategoryWord(word, paper.category)),
      )
      .map(({ paper }) => paper);
  };
}
