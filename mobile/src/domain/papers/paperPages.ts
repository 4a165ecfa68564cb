import type { Page } from '../entities/page';
import type { PastPaper } from '../entities/pastPaper';

/** The catalogue numbers the pages of the file, which the student may since have reordered or added to. */
export function isPaperPage({ pageRanges }: PastPaper, { sourceDocId, sourcePageIndex }: Page): boolean {
  if (sourceDocId !== null || sourcePageIndex === null) return false;
  if (!pageRanges?.length) return true;
  return pageRanges.some(({ firstPage, lastPage }) => sourcePageIndex >= firstPage - 1 && sourcePageIndex < lastPage);
}
