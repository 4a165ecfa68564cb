import type { OmrSession } from '../entities/omrSession';

const MAX_CHART_ATTEMPT_COUNT = 5;

type ScoredSession = OmrSession & { score: number };

/** Identifies the questions that a sheet covers. Without a document, the title identifies the paper. */
export function getPaperKey({ documentId, title, pageRanges, firstQuestionNumber, questionCount }: OmrSession): string {
  return JSON.stringify([documentId ?? title, pageRanges, firstQuestionNumber, questionCount]);
}

function isOtherSection(first: OmrSession, second: OmrSession): boolean {
  return first.sectionKey !== null && second.sectionKey !== null && first.sectionKey !== second.sectionKey;
}

/** Returns the latest scored attempts at the questions of `currentSession`, up to and including it, oldest first. */
export function selectChartAttempts(sessions: readonly OmrSession[], currentSession: OmrSession): ScoredSession[] {
  const paperKey = getPaperKey(currentSession);
  return sessions
    .filter((session): session is ScoredSession => session.score !== null)
    .filter((session) => session.startedAt <= currentSession.startedAt && getPaperKey(session) === paperKey)
    .filter((session) => !isOtherSection(session, currentSession))
    .sort((first, second) => first.startedAt - second.startedAt)
    .slice(-MAX_CHART_ATTEMPT_COUNT);
}
