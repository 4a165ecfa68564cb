import { listMemoTexts, listPageMemos } from '../../db/repositories/memoRepository';
import { findPage } from '../../db/repositories/pageRepository';
import { findPageText, listPdfTextMatches } from '../../db/repositories/pageTextRepository';
import { isPdfPage, type Page } from '../../domain/entities/page';
import type { Rect } from '../../domain/geometry';
import { denormalizeRect } from '../../domain/pageSpace';
import type { PageMatch } from '../../domain/search/matchNavigation';
import { findMatchRects } from '../../domain/search/pageMatches';
import { createSearchKey, findMatchRanges } from '../../domain/search/searchKey';
import { createSnippet, type Snippet } from '../../domain/search/snippet';
import type { Services } from '../services';

export interface PagePreview {
  page: Page;
  snippet: Snippet;
  isMemo: boolean;
}

/** Returns the pages of the documents that have `searchKey` in their PDF text or memos, by page index. */
export async function searchPages(
  { database, inputActivity }: Pick<Services, 'database' | 'inputActivity'>,
  documentIds: readonly string[],
  searchKey: string,
  signal?: AbortSignal,
): Promise<PageMatch[]> {
  // Each saved stroke restarts an open search, and aborts the previous one.
  await inputActivity.waitUntilIdle();
  if (searchKey === '' || signal?.aborted) return [];
  const pdfMatches = await listPdfTextMatches(database, documentIds, searchKey);
  const matchesByPageId = new Map(pdfMatches.map((match) => [match.pageId, match]));
  for (const { text, ...page } of await listMemoTexts(database, documentIds)) {
    const memoMatchCount = createSearchKey(text).split(searchKey).length - 1;
    const matchCount = memoMatchCount + (matchesByPageId.get(page.pageId)?.matchCount ?? 0);
    if (matchCount > 0) matchesByPageId.set(page.pageId, { ...page, matchCount });
  }
  return [...matchesByPageId.values()].sort((first, second) => first.pageIndex - second.pageIndex);
}

/** Returns the page with the context of its first match, or null when it no longer has one. */
export async function loadPagePreview(
  { database }: Pick<Services, 'database'>,
  pageId: string,
  searchKey: string,
): Promise<PagePreview | null> {
  const [page, pdfText] = await Promise.all([findPage(database, pageId), findPageText(database, pageId)]);
  if (!page) return null;
  const pdfSnippet = createSnippet(pdfText ?? '', searchKey);
  if (pdfSnippet) return { page, snippet: pdfSnippet, isMemo: false };
  for (const memo of await listPageMemos(database, pageId)) {
    const snippet = createSnippet(memo.text, searchKey);
    if (snippet) return { page, snippet, isMemo: true };
  }
  return null;
}

/** Returns the rectangles of each match in page points: those in the PDF text, then the box of each matching memo. */
export async function locateMatches(
  { database, pdfClient, inputActivity }: Pick<Services, 'database' | 'pdfClient' | 'inputActivity'>,
  page: Page,
  searchKey: string,
  signal?: AbortSignal,
): Promise<Rect[][]> {
  await inputActivity.waitUntilIdle();
  const pdfMatches = isPdfPage(page) ? findMatchRects(await pdfClient.getText(page, { signal }), searchKey) : [];
  const memoMatches = (await listPageMemos(database, page.id)).flatMap((memo) =>
    findMatchRanges(memo.text, searchKey).map(() => [denormalizeRect(memo, page)]),
  );
  return [...pdfMatches, ...memoMatches];
}
