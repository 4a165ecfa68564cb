import { findOmrSession } from '../../db/repositories/omrSessionRepository';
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
