import { groupByKey } from '../collections';
import type { Clip } from '../entities/clip';
import type { OmrSession, QuestionLocation } from '../entities/omrSession';
import { intersectsRect } from '../geometry';
import { getPaperKey } from './attempts';

export type QuestionSource = Pick<Clip, 'questionNumber' | 'fromPageId' | 'sourceRect'>;

function includesLocation(locations: readonly QuestionLocation[], target: QuestionLocation): boolean {
  return locations.some(
    (location) =>
      location.questionNumber === target.questionNumber &&
      location.pageId === target.pageId &&
      intersectsRect(location, target),
  );
}

/** Returns whether the sheet answers the question at a clip's source, and not another one with the same number. */
export function coversQuestion(
  { questionLocations }: Pick<OmrSession, 'questionLocations'>,
  { questionNumber, fromPageId, sourceRect }: QuestionSource,
): boolean {
  if (questionNumber === null) return false;
  return includesLocation(questionLocations, { ...sourceRect, questionNumber, pageId: fromPageId });
}

/** Compares two sessions with one paper key, which can still be for different chapters or electives. */
function hasSameQuestions(first: OmrSession, second: OmrSession): boolean {
  if (first.sectionKey !== null && second.sectionKey !== null) return first.sectionKey === second.sectionKey;
  if (first.answerKey !== null && JSON.stringify(first.answerKey) === JSON.stringify(second.answerKey)) return true;
  if (first.sectionKey !== null || second.sectionKey !== null) return false;
  if (first.pageRanges.length > 0) return true;
  return first.questionLocations.some((location) => includesLocation(second.questionLocations, location));
}

/** Returns `sessions` in order, each with the `questionLocations` of the other attempts at its questions added. */
export function shareQuestionLocations(sessions: readonly OmrSession[]): OmrSession[] {
  const sessionsByPaperKey = groupByKey(sessions, getPaperKey);
  return sessions.map((session) => {
    const candidates = sessionsByPaperKey.get(getPaperKey(session)) ?? [];
    const attempts = candidates.filter((other) => other === session || hasSameQuestions(session, other));
    return { ...session, questionLocations: attempts.flatMap((attempt) => attempt.questionLocations) };
  });
}
