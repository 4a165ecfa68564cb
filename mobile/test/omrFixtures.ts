import type { OmrSession, OmrSetup } from '../src/domain/entities/omrSession';
import { createSession } from '../src/domain/omr/sessionChanges';

export function buildOmrSetup(fields: Partial<OmrSetup> = {}): OmrSetup {
  return {
    title: 'Mock test',
    documentId: null,
    pageRanges: [],
    questionCount: fields.answerKey?.length ?? 3,
    choiceCount: 5,
    firstQuestionNumber: 1,
    numericQuestionNumbers: [],
    durationSec: null,
    answerKey: null,
    questionPoints: null,
    explanationDocumentId: null,
    errorNoteId: null,
    ...fields,
  };
}

/** Returns a session that started at time 0. */
export function buildOmrSession(fields: Partial<OmrSession> = {}): OmrSession {
  return { ...createSession(buildOmrSetup(fields), 'session', 0), ...fields };
}

export function createAnswerKey(answers: readonly number[]) {
  return answers.map((answer) => [answer]);
}
