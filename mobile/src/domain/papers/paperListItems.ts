import { groupByKey } from '../collections';
import type { PastPaper } from '../entities/pastPaper';

export type PaperListItem =
  | { type: 'year'; key: string; year: number }
  | { type: 'paper'; key: string; paper: PastPaper; isFirstOfYear: boolean; isLastOfYear: boolean };

/** Flattens `papers` into the rows of a list, with a heading before each year. */
export function buildPaperListItems(papers: readonly PastPaper[]): PaperListItem[] {
  return [...groupByKey(papers, (paper) => paper.year)].flatMap(([year, papersOfYear]): PaperListItem[] => [
    { type: 'year', key: `year:${year}`, year },
    ...papersOfYear.map((paper, index): PaperListItem => ({
      type: 'paper',
      key: paper.id,
      paper,
      isFirstOfYear: index === 0,
      isLastOfYear: index === papersOfYear.length - 1,
    })),
  ]);
}
