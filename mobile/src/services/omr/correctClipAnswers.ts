import { listClipsFromSource } from '../../db/repositories/clipRepository';
import { listOmrSessions } from '../../db/repositories/omrSessionRepository';
import { listPages } from '../../db/repositories/pageRepository';
import type { AnswerKey, OmrSession } from '../../domain/entities/omrSession';
import { formatKeyAnswer } from '../../domain/omr/keyGrid';
import { filterSessionsByQuestion } from '../../domain/omr/sheetCoverage';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import type { Services } from '../services';

/** Applies `answerKey` to the clips that copied an answer from `previousSession`. An edited answer is kept. */
export async function correctClipAnswers(
  services: Pick<Services, 'database' | 'clock' | 'events'>,
  previousSession: OmrSession,
  answerKey: AnswerKey | null,
): Promise<void> {
  const { documentId } = previousSession;
  if (documentId === null || previousSession.answerKey === null) return;
  const sessions = await listOmrSessions(services.database, documentId);
  const pages = await listPages(services.database, documentId);

  for (const { clip, noteId } of await listClipsFromSource(services.database, documentId)) {
    const { fromPageId: pageId, questionNumber } = clip;
    if (questionNumber === null || clip.answer !== formatKeyAnswer(previousSession, questionNumber)) continue;
    const answer = formatKeyAnswer({ ...previousSession, answerKey }, questionNumber);
    const coveringSessions = filterSessionsByQuestion(sessions, pages, { pageId, questionNumber });
    if (answer === clip.answer || !coveringSessions.some(({ id }) => id === previousSession.id)) continue;
    await applyDocumentEdit(services, {
      documentId: noteId,
      before: { clips: [clip] },
      after: { clips: [{ ...clip, answer }] },
    });
  }
}
