import { DEFAULT_OMR_SETUP, type OmrSession, type OmrSetup } from '../src/domain/entities/omrSession';
import { createSession } from '../src/domain/omr/sessionChanges';

export function buildOmrSetup(fields: Partial<OmrSetup> = {}): OmrSetup {
  return { ...DEFAULT_OMR_SETUP, title: 'Mock test', questionCount: fields.answerKey?.length ?? 3, ...fields };
}

/** Returns a session that started at time 0. */
export function buildOmrSession(fields: Partial<OmrSession> = {}): OmrSession {
  return { ...createSession(buildOmrSetup(fields), 'session', 0), ...fields };
}

export function createAnswerKey(answers: readonly number[]) {
  return answers.map((answer) => [answer]);
}
