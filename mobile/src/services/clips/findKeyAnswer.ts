import type { Queryable } from '../../db/database';
import { listOmrSessions } from '../../db/repositories/omrSessionRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { findPastPaper } from '../../db/repositories/pastPaperRepository';
import { findPaperAnswer } from '../../domain/clips/clipSource';
import type { Document } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import { formatKeyAnswer } from '../../domain/omr/keyGrid';
import { filterSessionsByQuestion } from '../../domain/omr/sheetCoverage';
import type { Services } from '../services';

async function findSheetAnswer(database: Queryable, page: Page, questionNumber: number): Promise<string | null> {
  const sessions = await listOmrSessions(database, page.documentId);
  if (sessions.length === 0) return null;
  const pages = await listPages(database, page.documentId);
  const sheet = filterSessionsByQuestion(sessions, pages, { pageId: page.id, questionNumber }).find(
    (session) => session.answerKey !== null,
  );
  return sheet ? formatKeyAnswer(sheet, questionNumber) : null;
}

/** Returns the answer to a question on `page` from its newest OMR sheet with a key, or else from its past paper. */
export async function findKeyAnswer(
  { database }: Pick<Services, 'database'>,
  { sourcePaperId }: Document,
  page: Page,
  questionNumber: number | null,
): Promise<string | null> {
  if (questionNumber === null) return null;
  const paper = sourcePaperId === null ? null : await findPastPaper(database, sourcePaperId);
  const paperAnswer = paper && findPaperAnswer(paper, page, questionNumber);
  return (await findSheetAnswer(database, page, questionNumber)) ?? paperAnswer;
}
