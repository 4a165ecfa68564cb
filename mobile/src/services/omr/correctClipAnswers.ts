import { listClipsFromSource } from '../../db/repositories/clipRepository';
import type { AnswerKey, OmrSession } from '../../domain/entities/omrSession';
import { formatKeyAnswer } from '../../domain/omr/keyGrid';
import { coversQuestion } from '../../domain/omr/sheetCoverage';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import type { Services } from '../services';
import { listSharedLocations } from './locateSheetQuestions';

/** Applies `answerKey` to the clips that copied an answer from `previousSession`. An edited answer is kept. */
export async function correctClipAnswers(
  services: Pick<Services, 'database' | 'clock' | 'events'>,
  previousSession: OmrSession,
  answerKey: AnswerKey | null,
): Promise<void> {
  const { documentId } = previousSession;
  if (documentId === null || previousSession.answerKey === null) return;
  // The previous key may have been prefilled from another chapter, so it must not identify the questions.
  const questionLocations = await listSharedLocations(services.database, { ...previousSession, answerKey });

  for (const { clip, noteId } of await listClipsFromSource(services.database, documentId)) {
    if (clip.questionNumber === null || !coversQuestion({ questionLocations }, clip)) continue;
    const previousAnswer = formatKeyAnswer(previousSession, clip.questionNumber);
    const answer = formatKeyAnswer({ ...previousSession, answerKey }, clip.questionNumber);
    if (clip.answer !== previousAnswer || answer === previousAnswer) continue;
    await applyDocumentEdit(services, {
      documentId: noteId,
      before: { clips: [clip] },
      after: { clips: [{ ...clip, answer }] },
    });
  }
}
