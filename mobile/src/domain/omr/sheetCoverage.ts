import type { OmrSession } from '../entities/omrSession';
import type { Page } from '../entities/page';
import { getPaperKey } from './attempts';
import { includesQuestion } from './sheetFormat';
import { findRangePages } from './sheetPages';

export interface QuestionReference {
  pageId: string;
  questionNumber: number;
}

function hasSameKey(first: OmrSession, second: OmrSession): boolean {
  return first.answerKey !== null && JSON.stringify(first.answerKey) === JSON.stringify(second.answerKey);
}

/**
 * A section choice in any attempt shows that the question numbers repeat. An attempt without a choice then has the
 * section of an attempt with the same answer key, or none.
 */
function isInSection(session: OmrSession, sessions: readonly OmrSession[], pageId: string): boolean {
  if (session.sectionKey !== null) return session.sectionPageIds.includes(pageId);
  const attemptsWithSection = sessions.filter(
    (attempt) => attempt.sectionKey !== null && getPaperKey(attempt) === getPaperKey(session),
  );
  if (attemptsWithSection.length === 0) return true;
  return attemptsWithSection.some((attempt) => hasSameKey(attempt, session) && attempt.sectionPageIds.includes(pageId));
}

/** Returns those of a document's `sessions` that have the question on their sheet. */
export function filterSessionsByQuestion(
  sessions: readonly OmrSession[],
  pages: readonly Page[],
  { pageId, questionNumber }: QuestionReference,
): OmrSession[] {
  return sessions.filter(
    (session) =>
      includesQuestion(session, questionNumber) &&
      findRangePages(pages, session.pageRanges)?.some((page) => page.id === pageId) &&
      isInSection(session, sessions, pageId),
  );
}
