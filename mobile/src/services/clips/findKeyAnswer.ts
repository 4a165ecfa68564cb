import { listOmrSessions } from '../../db/repositories/omrSessionRepository';
import { findPastPaper } from '../../db/repositories/pastPaperRepository';
import { findPaperAnswer } from '../../domain/clips/clipSource';
import type { Document } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import { formatKeyAnswer } from '../../domain/omr/keyGrid';
import { coversQuestion, type QuestionSource, shareQuestionLocations } from '../../domain/omr/sheetCoverage';
import type { Services } from '../services';

/** Returns the answer to a question on `page` from its newest OMR sheet with a key, or else from its past paper. */
export async function findKeyAnswer(
  { database }: Pick<Services, 'database'>,
  { sourcePaperId }: Document,
  page: Page,
  { questionNumber, sourceRect }: Omit<QuestionSource, 'fromPageId'>,
): Promise<string | null> {
  if (questionNumber === null) return null;
  const source = { questionNumber, sourceRect, fromPageId: page.id };
  const sessions = shareQuestionLocations(await listOmrSessions(database, page.documentId));
  const sheet = sessions.find((session) => session.answerKey !== null && coversQuestion(session, source));
  if (sheet) return formatKeyAnswer(sheet, questionNumber);
  const paper = sourcePaperId === null ? null : await findPastPaper(database, sourcePaperId);
  return paper && findPaperAnswer(paper, page, questionNumber);
}
