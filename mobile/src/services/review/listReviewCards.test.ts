import { createTestNote } from '../../../test/fixtures';
import { buildOmrSession } from '../../../test/omrFixtures';
import { createTestCard } from '../../../test/reviewFixtures';
import { findDocument } from '../../db/repositories/documentRepository';
import { insertOmrSession } from '../../db/repositories/omrSessionRepository';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import { countReviews } from '../../db/repositories/reviewRepository';
import type { OmrSession } from '../../domain/entities/omrSession';
import { buildReviewQueue } from '../../domain/review/reviewQueue';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import { moveToTrash } from '../library/trash';
import { listReviewCards } from './listReviewCards';
import { rateCard, undoRating } from './ratings';

async function isCardDue(services) {
  return buildReviewQueue(await listReviewCards(services), services.clock.getTime()).dueCards.length > 0;
}

test('a question of two parts with a passage is one card', async () => {
  const { services, clips } = await createTestCard();
  expect(await listReviewCards(services)).toMatchObject([{ id: clips[1].id }]);
});

test('a note in Trash has no cards', async () => {
  const { services, note } = await createTestCard();
  await moveToTrash(services, { folderIds: [], documentIds: [note.id] });
  expect(await listReviewCards(services)).toEqual([]);
});

describe('a question that was merged into another note', () => {
  async function createMergedCopy() {
    const { services, card, clips } = await createTestCard();
    const { document, pages } = await createTestNote(services);
    const copy = { ...clips[1], id: '0-copy', pageId: pages[0].id };
    const after = { pages: [{ ...pages[0], sourceDocId: card.noteId }], clips: [copy] };
    await applyDocumentEdit(services, { documentId: document.id, before: { pages }, after });
    return { services, card, copy, mergedId: document.id };
  }

  test('is one card, in its original note', async () => {
    const { services, card } = await createMergedCopy();
    expect(await listReviewCards(services)).toEqual([card]);
  });

  test('has its reviews marked in the copy too', async () => {
    const { services, card, copy, mergedId } = await createMergedCopy();
    await rateCard(services, card, 'good');
    expect(await countReviews(services.database, mergedId)).toEqual(new Map([[copy.id, 1]]));
  });

  test('keeps its schedule when the original note is in Trash', async () => {
    const { services, card } = await createMergedCopy();
    await rateCard(services, card, 'good');
    await moveToTrash(services, { folderIds: [], documentIds: [card.noteId] });
    expect(await listReviewCards(services)).toMatchObject([{ schedule: { fsrsCard: { reps: 1 } } }]);
  });
});

describe('a rating', () => {
  test('postpones its card', async () => {
    const { services, card } = await createTestCard();
    await rateCard(services, card, 'good');
    expect(await isCardDue(services)).toBe(false);
  });

  test('leaves the note unchanged', async () => {
    const { services, card, note } = await createTestCard();
    const expectedNote = await findDocument(services.database, note.id);
    services.clock.advanceTime(1000);
    await rateCard(services, card, 'good');
    expect(await findDocument(services.database, note.id)).toEqual(expectedNote);
  });

  test('that is undone makes its card due again', async () => {
    const { services, card } = await createTestCard();
    await undoRating(services, (await rateCard(services, card, 'good')).id);
    expect(await isCardDue(services)).toBe(true);
  });

  test('is marked for backup when it is given and when it is undone', async () => {
    const { services, card } = await createTestCard();
    const { id } = await rateCard(services, card, 'good');
    await undoRating(services, id);
    expect(await getVersion(services.database, 'reviewRating', id)).toBe(2);
  });
});

describe('an OMR sheet after a review', () => {
  /** Rates the card, then submits a sheet on which its question is wrong unless `fields` override that. */
  async function submitSheet(fields: Partial<OmrSession> = {}) {
    const { services, card, sheetFields } = await createTestCard();
    await rateCard(services, card, 'easy');
    services.clock.advanceTime(1000);
    const session = buildOmrSession({
      ...sheetFields,
      answerKey: [[1], [2]],
      answers: [1, 5],
      state: 'submitted',
      submittedAt: services.clock.getTime(),
      ...fields,
    });
    await insertOmrSession(services.database, session);
    return { services, session, sheetFields };
  }

  test('makes the card due when only an earlier attempt located its question', async () => {
    const { services, session, sheetFields } = await submitSheet({ questionLocations: [] });
    await insertOmrSession(services.database, { ...session, ...sheetFields, id: 'earlier-attempt', submittedAt: 0 });
    expect(await isCardDue(services)).toBe(true);
  });

  test.each<[string, Partial<OmrSession>]>([
    ['wrong', {}],
    ['blank', { answers: [1, null] }],
    ['marked wrong by the student', { answerKey: null, questionCount: 2, manualGrades: [true, false] }],
  ])('makes the card due when its question is %s', async (_description, fields) => {
    const { services } = await submitSheet(fields);
    expect(await isCardDue(services)).toBe(true);
  });

  test.each<[string, Partial<OmrSession>]>([
    ['has the question right', { answers: [5, 2] }],
    ['is in progress', { state: 'inProgress', submittedAt: null }],
    ['has the number but is not known to cover the question', { questionLocations: [] }],
  ])('does not make the card due when it %s', async (_description, fields) => {
    const { services } = await submitSheet(fields);
    expect(await isCardDue(services)).toBe(false);
  });

  test('keeps the card due only until it is rated again', async () => {
    const { services } = await submitSheet();
    const [missedCard] = await listReviewCards(services);
    await rateCard(services, missedCard, 'good');
    expect(await isCardDue(services)).toBe(false);
  });
});
