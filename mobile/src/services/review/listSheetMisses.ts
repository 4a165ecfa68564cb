import type { Queryable } from '../../db/database';
import { listOmrSessions } from '../../db/repositories/omrSessionRepository';
import { groupByKey } from '../../domain/collections';
import type { OmrSession } from '../../domain/entities/omrSession';
import { getOutcome } from '../../domain/omr/grading';
import { coversQuestion, shareQuestionLocations } from '../../domain/omr/sheetCoverage';
import type { CardClip } from '../../domain/review/reviewQueue';
import type { ReviewEvent } from '../../domain/review/reviewSchedule';

function findMiss(session: OmrSession, questionNumber: number): ReviewEvent | null {
  const outcome = getOutcome(session, questionNumber - session.firstQuestionNumber);
  // Without a key, a blank on the sheet may be a question that the student answered on the paper.
  const isMissed = outcome === 'incorrect' || (outcome === 'blank' && session.answerKey !== null);
  return isMissed && session.submittedAt !== null ? { grade: 'missed', time: session.submittedAt } : null;
}

function listClipMisses(sessions: readonly OmrSession[], clip: CardClip): ReviewEvent[] {
  const { questionNumber, createdAt } = clip;
  if (questionNumber === null) return [];
  return sessions
    .filter((session) => coversQuestion(session, clip))
    .flatMap((session) => findMiss(session, questionNumber) ?? [])
    .filter((miss) => miss.time > createdAt);
}

/**
 * Returns, by clip id, each time that a question was missed on an OMR sheet after it had been clipped. Misses are read
 * from the sheets instead of stored, so they follow a corrected key, a deleted attempt and a sheet from another device.
 */
export async function listSheetMisses(
  database: Queryable,
  cardClips: readonly CardClip[],
): Promise<Map<string, ReviewEvent[]>> {
  const sessions = shareQuestionLocations(await listOmrSessions(database));
  const sessionsByDocumentId = groupByKey(sessions, (session) => session.documentId);
  return new Map(
    cardClips.map((clip) => [clip.id, listClipMisses(sessionsByDocumentId.get(clip.fromDocId) ?? [], clip)]),
  );
}
