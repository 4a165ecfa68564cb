import { buildOmrSession } from '../../../test/omrFixtures';
import { createTestCard } from '../../../test/reviewFixtures';
import { buildMemo } from '../../../test/toolFixtures';
import { insertOmrSession } from '../../db/repositories/omrSessionRepository';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import { loadCardContent, saveCardAnswer } from './cardContent';

/** The card's passage is in the upper slot of its page, and its question in the lower one. */
async function listSolutionsWithMemoAt(y: number) {
  const { services, card, clips } = await createTestCard();
  const memo = buildMemo(clips[1].pageId, { x: 0.6, y, w: 0.2 });
  await applyDocumentEdit(services, { documentId: card.noteId, before: {}, after: { memos: [memo] } });
  return (await loadCardContent(services, card))?.solutions;
}

test('loads the passage and every part of the question', async () => {
  const { services, card, clips } = await createTestCard();
  expect(await loadCardContent(services, card)).toMatchObject({
    passageParts: [clips[0]],
    questionParts: clips.slice(1),
  });
});

test('a card whose passage was deleted still has its question', async () => {
  const { services, card, clips } = await createTestCard();
  await applyDocumentEdit(services, { documentId: card.noteId, before: { clips: [clips[0]] }, after: {} });
  expect(await loadCardContent(services, card)).toMatchObject({ passageParts: [], clip: clips[1] });
});

test('a deleted question has no content', async () => {
  const { services, card, clips } = await createTestCard();
  await applyDocumentEdit(services, { documentId: card.noteId, before: { clips: [clips[1]] }, after: {} });
  expect(await loadCardContent(services, card)).toBeNull();
});

test('writing beside the question is its solution', async () => {
  expect(await listSolutionsWithMemoAt(0.7)).toHaveLength(1);
});

test('writing in another slot is not its solution', async () => {
  expect(await listSolutionsWithMemoAt(0.2)).toEqual([]);
});

describe('with a key that was added after clipping', () => {
  async function createKeyedCard() {
    const { services, card, sheetFields } = await createTestCard();
    await insertOmrSession(services.database, buildOmrSession({ ...sheetFields, answerKey: [[1], [4]] }));
    return { services, card };
  }

  test('the answer comes from the key', async () => {
    const { services, card } = await createKeyedCard();
    expect(await loadCardContent(services, card)).toMatchObject({ answer: '4' });
  });

  test('an edited answer replaces that of the key', async () => {
    const { services, card } = await createKeyedCard();
    await saveCardAnswer(services, card, ' ㄱ, ㄷ ');
    expect(await loadCardContent(services, card)).toMatchObject({ answer: 'ㄱ, ㄷ' });
  });
});
