/** A page that has matches. Lists of these are in page order. */
export interface PageMatch {
  documentId: string;
  pageId: string;
  pageIndex: number;
  matchCount: number;
}

/** One match. Unlike an index over the whole document, it stays valid while indexing finds earlier matches. */
export interface MatchPosition {
  pageId: string;
  /** The index among the matches of the page. */
  matchIndex: number;
}

export function countMatches(pages: readonly PageMatch[]): number {
  return pages.reduce((sum, page) => sum + page.matchCount, 0);
}

/** Returns the index of `position` among all matches, or -1 when there is no such match. */
export function getOverallIndex(pages: readonly PageMatch[], position: MatchPosition | null): number {
  if (!position) return -1;
  const index = pages.findIndex((page) => page.pageId === position.pageId && position.matchIndex < page.matchCount);
  return index < 0 ? -1 : countMatches(pages.slice(0, index)) + position.matchIndex;
}

/** Returns the match at `overallIndex`, which wraps around at both ends. */
export function findMatchAt(pages: readonly PageMatch[], overallIndex: number): MatchPosition | null {
  const totalCount = countMatches(pages);
  let matchIndex = (overallIndex + totalCount) % totalCount;
  for (const { pageId, matchCount } of pages) {
    if (matchIndex < matchCount) return { pageId, matchIndex };
    matchIndex -= matchCount;
  }
  return null;
}

/** Returns the first match on or after the page at `pageIndex`, or else the first of all. */
export function findMatchFrom(pages: readonly PageMatch[], pageIndex: number): MatchPosition | null {
  return findMatchAt(pages, countMatches(pages.filter((page) => page.pageIndex < pageIndex)));
}
