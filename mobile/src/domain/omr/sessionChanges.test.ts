import { buildOmrSession, createAnswerKey } from '../../../test/omrFixtures';
import type { OmrSession } from '../entities/omrSession';
import { applySessionChange, type SessionChange } from './sessionChanges';

const SUBMIT: SessionChange = { kind: 'submit' };

function toggleChoice(index: number, choice: number): SessionChange {
  return { kind: 'toggleChoice', index, choice };
}

function toggleDigit(columnIndex: number, digit: number): SessionChange {
  return { kind: 'toggleDigit', index: 0, columnIndex, digit };
}

function locateQuestion(questionNumber: number, pageId: string): SessionChange {
  return { kind: 'locateQuestions', locations: [{ questionNumber, pageId, x: 0, y: 0, w: 1, h: 1 }] };
}

/** Applies `changes` at intervals of one second. */
function applyChanges(changes: SessionChange[], fields: Partial<OmrSession> = {}) {
  return changes.reduce(
    (session, change, index) => applySessionChange(session, change, (index + 1) * 1000),
    buildOmrSession(fields),
  );
}

test('a second tap clears a bubble', () => {
  expect(applyChanges([toggleChoice(0, 2), toggleChoice(0, 2)]).answers[0]).toBeNull();
});

test('another bubble replaces the mark', () => {
  expect(applyChanges([toggleChoice(0, 2), toggleChoice(0, 4)]).answers[0]).toBe(4);
});

test('reads an unmarked digit column as 0', () => {
  expect(applyChanges([toggleDigit(0, 1), toggleDigit(2, 7)]).answers[0]).toBe(107);
});

test('stores a marked 0 as an answer', () => {
  expect(applyChanges([toggleDigit(2, 0)]).answers[0]).toBe(0);
});

test('clearing the last digit leaves a numeric question blank', () => {
  expect(applyChanges([toggleDigit(2, 0), toggleDigit(2, 0)]).answers[0]).toBeNull();
});

test('adds the time since the previous mark to the marked question', () => {
  expect(applyChanges([toggleChoice(0, 1), toggleChoice(2, 1), toggleChoice(0, 2)]).markDurationsMs).toEqual([
    2000,
    null,
    1000,
  ]);
});

test('ignores a mark after submission', () => {
  expect(applyChanges([SUBMIT, toggleChoice(0, 1)]).answers[0]).toBeNull();
});

test('a mark at the deadline submits the sheet without that mark', () => {
  expect(applyChanges([toggleChoice(0, 1), toggleChoice(1, 1)], { durationSec: 2 })).toMatchObject({
    answers: [1, null, null],
    submittedBy: 'timer',
  });
});

test('expiry keeps updatedAt', () => {
  expect(applyChanges([toggleChoice(0, 1), { kind: 'expire' }], { durationSec: 2 })).toMatchObject({
    state: 'submitted',
    updatedAt: 1000,
  });
});

test('locating questions keeps updatedAt', () => {
  expect(applyChanges([SUBMIT, locateQuestion(1, 'first-page')]).updatedAt).toBe(1000);
});

test('a new location replaces only that of its question', () => {
  const changes = [locateQuestion(1, 'first-page'), locateQuestion(2, 'first-page'), locateQuestion(2, 'second-page')];
  expect(applyChanges(changes).questionLocations).toMatchObject([{ pageId: 'first-page' }, { pageId: 'second-page' }]);
});

test('a key added after submission scores the sheet', () => {
  const key = { answerKey: createAnswerKey([1, 1, 1]), questionPoints: null };
  expect(applyChanges([toggleChoice(0, 1), SUBMIT, { kind: 'setKey', key }]).score).toBe(33);
});

test('a manual grade changes neither the answers nor the score', () => {
  expect(
    applyChanges([toggleChoice(0, 1), SUBMIT, { kind: 'gradeManually', indexes: [0], isCorrect: true }]),
  ).toMatchObject({
    answers: [1, null, null],
    manualGrades: [true, null, null],
    score: null,
  });
});
