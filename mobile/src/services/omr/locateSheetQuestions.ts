import type { Queryable } from '../../db/database';
import { findOmrSession, listOmrSessions } from '../../db/repositories/omrSessionRepository';
import { getItemAt } from '../../domain/collections';
import type { OmrSession, QuestionLocation } from '../../domain/entities/omrSession';
import { shareQuestionLocations } from '../../domain/omr/sheetCoverage';
import type { Services } from '../services';
import { changeOmrSession } from './changeOmrSession';
import { findSheetQuestions, listLocations } from './findSheetQuestions';
import { listSheetPages } from './sheetPaper';

/** A longer range, such as a whole workbook, is analysed only when the student asks for clips. */
export const MAX_AUTOMATIC_PAGE_COUNT = 60;

/** Stores where a sheet's questions are in its paper, unless that needs a section choice or a confirmation. */
export async function locateSheetQuestions(
  services: Pick<Services, 'database' | 'clock' | 'events' | 'questionFinder'>,
  sessionId: string,
): Promise<void> {
  const session = await findOmrSession(services.database, sessionId);
  if (!session || session.questionLocations.length > 0) return;
  const pages = await listSheetPages(services.database, session);
  if (pages.length > MAX_AUTOMATIC_PAGE_COUNT) return;

  const sections = await services.questionFinder.listSections(pages);
  const { questionsByNumber, isInferred } = findSheetQuestions(sections ?? [], session);
  if (isInferred) return;
  const locations = listLocations(questionsByNumber.values());
  await changeOmrSession(services, sessionId, { kind: 'locateQuestions', locations });
}

/** Returns the question locations of `session` and of the other stored attempts at its questions. */
export async function listSharedLocations(database: Queryable, session: OmrSession): Promise<QuestionLocation[]> {
  if (session.documentId === null) return [];
  const otherSessions = (await listOmrSessions(database, session.documentId)).filter(({ id }) => id !== session.id);
  return getItemAt(shareQuestionLocations([session, ...otherSessions]), 0).questionLocations;
}
