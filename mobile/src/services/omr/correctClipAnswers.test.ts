import { buildOmrSession, createAnswerKey } from '../../../test/omrFixtures';
import { createTestCard } from '../../../test/reviewFixtures';
import { findClip } from '../../db/repositories/clipRepository';
import { insertOmrSession } from '../../db/repositories/omrSessionRepository';
import type { OmrSession } from '../../domain/entities/omrSession';
import { saveCardAnswer } from '../review/cardContent';
import { correctClipAnswers } from './correctClipAnswers';

/** Corrects the key of a clipped question from 4 to 5, and returns the clip's answer. */
async function correctKey(clipAnswer: string, fields: Partial<OmrSession> = {}) {
  const { services, card, sheetFields } = await createTestCard();
  await saveCardAnswer(services, card, clipAnswer);
  const session = buildOmrSession({ ...sheetFields, answerKey: createAnswerKey([1, 4]), ...fields });
  await correctClipAnswers(services, session, createAnswerKey([1, 5]));
  return (await findClip(services.database, card.id))?.answer;
}

test('replaces an answer that was copied from the key', async () => {
  expect(await correctKey('4')).toBe('5');
});

test('keeps an answer that the student edited', async () => {
  expect(await correctKey('ㄱ, ㄷ')).toBe('ㄱ, ㄷ');
});

test('keeps the answer of a question that the sheet does not cover', async () => {
  expect(await correctKey('4', { questionLocations: [] })).toBe('4');
});

test('keeps the answer of another chapter when the key that it prefilled is replaced', async () => {
  const { services, card, sheetFields } = await createTestCard();
  await saveCardAnswer(services, card, '4');
  const firstChapterSession = buildOmrSession({ ...sheetFields, answerKey: createAnswerKey([1, 4]) });
  await insertOmrSession(services.database, firstChapterSession);
  const secondChapterSession = { ...firstChapterSession, id: 'second-chapter', questionLocations: [] };

  await correctClipAnswers(services, secondChapterSession, createAnswerKey([3, 5]));

  expect((await findClip(services.database, card.id))?.answer).toBe('4');
});
