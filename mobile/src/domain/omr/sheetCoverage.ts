import type { OmrSession } from '../entities/omrSession';
import type { Page } from '../entities/page';
import { includesQuestion } from './sheetFormat';
import { selectSheetPages } from './sheetPages';

export interface QuestionReference {
  pageId: string;
  questionNumber: number;
}

/** Returns the page on which the chosen section of `session` starts. A section's key begins with that page's id. */
function findSectionPage({ sectionKey }: OmrSession, pages: readonly Page[]): Page | undefined {
  return sectionKey === null ? undefined : pages.find((page) => sectionKey.startsWith(`${page.id}:`));
}

/**
 * Returns those of a document's `sessions` that have the question on their sheet. Where numbers restart by chapter,
 * the question belongs to the last of the sessions' sections that starts on or before its page.
 */
export function filterSessionsByQuestion(
  sessions: readonly OmrSession[],
  pages: readonly Page[],
  { pageId, questionNumber }: QuestionReference,
): OmrSession[] {
  const page = pages.find(({ id }) => id === pageId);
  if (!page) return [];
  const startIndexes = new Map(sessions.map((session) => [session, findSectionPage(session, pages)?.index]));
  const earlierIndexes = [...startIndexes.values()]
    .filter((index) => index !== undefined)
    .filter((index) => index <= page.index);

  function isOtherSection(session: OmrSession): boolean {
    const startIndex = startIndexes.get(session);
    return startIndex !== undefined && earlierIndexes.length > 0 && startIndex !== Math.max(...earlierIndexes);
  }

  return sessions.filter(
    (session) =>
      includesQuestion(session, questionNumber) &&
      selectSheetPages(pages, session.pageRanges).includes(page) &&
      !isOtherSection(session),
  );
}
