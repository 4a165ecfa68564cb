import {
  type GradingKey,
  NUMERIC_DIGIT_COUNT,
  type OmrSession,
  type OmrSetup,
  type QuestionLocation,
} from '../entities/omrSession';
import { calculateScore } from './grading';

/** A change to a sheet in progress. `index` is the zero-based position of a question on the sheet. */
type SheetChange =
  | { kind: 'toggleChoice'; index: number; choice: number }
  | { kind: 'toggleDigit'; index: number; columnIndex: number; digit: number }
  | { kind: 'toggleFlag'; index: number }
  | { kind: 'submit' };

export type SessionChange =
  | SheetChange
  | { kind: 'expire' }
  | { kind: 'setKey'; key: GradingKey }
  | { kind: 'gradeManually'; indexes: readonly number[]; isCorrect: boolean | null }
  | { kind: 'locateQuestions'; locations: readonly QuestionLocation[] }
  | {
      kind: 'setReferences';
      fields: Partial<Pick<OmrSession, 'sectionKey' | 'questionLocations' | 'errorNoteId' | 'explanationDocumentId'>>;
    };

export function createSession(setup: OmrSetup, id: string, startedAt: number): OmrSession {
  const nullValues = Array.from({ length: setup.questionCount }, () => null);
  return {
    ...setup,
    id,
    answers: nullValues,
    digitMarks: nullValues.map(() => []),
    markDurationsMs: nullValues,
    flaggedIndexes: [],
    manualGrades: nullValues,
    sectionKey: null,
    questionLocations: [],
    startedAt,
    submittedAt: null,
    submittedBy: null,
    score: null,
    state: 'inProgress',
    updatedAt: startedAt,
  };
}

export function getDeadline({ startedAt, durationSec }: Pick<OmrSession, 'startedAt' | 'durationSec'>): number | null {
  return durationSec === null ? null : startedAt + durationSec * 1000;
}

export function countMarkedAnswers({ answers }: Pick<OmrSession, 'answers'>): number {
  return answers.filter((answer) => answer !== null).length;
}

function replaceItemAt<Item>(items: readonly Item[], index: number, newItem: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? newItem : item));
}

function setAnswer(session: OmrSession, index: number, answer: number | null, time: number): OmrSession {
  const { answers, markDurationsMs, startedAt } = session;
  const previousMarkTime = markDurationsMs.reduce<number>((sum, durationMs) => sum + (durationMs ?? 0), startedAt);
  const durationMs = (markDurationsMs[index] ?? 0) + Math.max(0, time - previousMarkTime);
  return {
    ...session,
    answers: replaceItemAt(answers, index, answer),
    markDurationsMs: replaceItemAt(markDurationsMs, index, durationMs),
  };
}

/** An unmarked column counts as 0, unless every column is unmarked. */
function combineDigits(digits: readonly (number | null)[]): number | null {
  if (digits.every((digit) => digit === null)) return null;
  return digits.reduce<number>((value, digit) => value * 10 + (digit ?? 0), 0);
}

function toggleDigit(digits: readonly (number | null)[], columnIndex: number, digit: number): (number | null)[] {
  const columns = Array.from({ length: NUMERIC_DIGIT_COUNT }, (_, index) => digits[index] ?? null);
  return replaceItemAt(columns, columnIndex, columns[columnIndex] === digit ? null : digit);
}

function submitSession(session: OmrSession, submittedBy: OmrSession['submittedBy'], submittedAt: number): OmrSession {
  const score = calculateScore(session.answers, session.answerKey);
  return { ...session, state: 'submitted', submittedBy, submittedAt, score };
}

function applySheetChange(session: OmrSession, change: SheetChange, time: number): OmrSession {
  switch (change.kind) {
    case 'toggleChoice': {
      const { index, choice } = change;
      return setAnswer(session, index, session.answers[index] === choice ? null : choice, time);
    }
    case 'toggleDigit': {
      const digits = toggleDigit(session.digitMarks[change.index] ?? [], change.columnIndex, change.digit);
      const digitMarks = replaceItemAt(session.digitMarks, change.index, digits);
      return setAnswer({ ...session, digitMarks }, change.index, combineDigits(digits), time);
    }
    case 'toggleFlag': {
      const otherIndexes = session.flaggedIndexes.filter((index) => index !== change.index);
      const wasFlagged = otherIndexes.length < session.flaggedIndexes.length;
      return { ...session, flaggedIndexes: wasFlagged ? otherIndexes : [...otherIndexes, change.index] };
    }
    case 'submit':
      return submitSession(session, 'user', time);
  }
}

function expireIfOverdue(session: OmrSession, time: number): OmrSession {
  const deadline = getDeadline(session);
  const isOverdue = session.state === 'inProgress' && deadline !== null && time >= deadline;
  return isOverdue ? submitSession(session, 'timer', deadline) : session;
}

/** A location replaces the stored one of its question. */
function addLocations(session: OmrSession, locations: readonly QuestionLocation[]): OmrSession {
  if (locations.length === 0) return session;
  const questionNumbers = new Set(locations.map((location) => location.questionNumber));
  const otherLocations = session.questionLocations.filter((location) => !questionNumbers.has(location.questionNumber));
  return { ...session, questionLocations: [...otherLocations, ...locations] };
}

/** Returns the session after `change` at `time`. The deadline applies first, so a late mark or submission is ignored. */
export function applySessionChange(storedSession: OmrSession, change: SessionChange, time: number): OmrSession {
  const currentSession = expireIfOverdue(storedSession, time);
  const session = { ...currentSession, updatedAt: time };
  const isSubmitted = session.state === 'submitted';
  switch (change.kind) {
    case 'expire':
      return currentSession;
    case 'locateQuestions':
      return addLocations(currentSession, change.locations);
    case 'setKey': {
      const { answerKey, questionPoints } = change.key;
      const score = isSubmitted ? calculateScore(session.answers, answerKey) : null;
      return { ...session, answerKey, questionPoints, score };
    }
    case 'gradeManually': {
      const { indexes, isCorrect } = change;
      const manualGrades = session.manualGrades.map((grade, index) => (indexes.includes(index) ? isCorrect : grade));
      return { ...session, manualGrades };
    }
    case 'setReferences':
      return { ...session, ...change.fields };
    default:
      return isSubmitted ? currentSession : applySheetChange(session, change, time);
  }
}
