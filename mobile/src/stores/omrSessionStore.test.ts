import { buildOmrSetup } from '../../test/omrFixtures';
import { createTestServices } from '../../test/testServices';
import { findOmrSession, updateOmrSession } from '../db/repositories/omrSessionRepository';
import { deleteOmrSession } from '../services/omr/deleteOmrSession';
import { startOmrSession } from '../services/omr/startOmrSession';
import { createOmrSessionStore } from './omrSessionStore';

async function openSheet() {
  const services = await createTestServices();
  const session = await startOmrSession(services, buildOmrSetup());
  const store = createOmrSessionStore(services, session);
  store.observeDatabase();
  const markChoice = (index: number, choice: number) => store.applyChange({ kind: 'toggleChoice', index, choice });
  return { services, session, store, markChoice };
}

test('displays a mark before it has been saved', async () => {
  const { store, markChoice } = await openSheet();

  const saving = markChoice(0, 4);

  expect(store.getState().session.answers[0]).toBe(4);
  await saving;
});

test('saves every one of several simultaneous marks', async () => {
  const { services, session, markChoice } = await openSheet();

  await Promise.all([markChoice(0, 1), markChoice(1, 2), markChoice(2, 3)]);

  expect((await findOmrSession(services.database, session.id))?.answers).toEqual([1, 2, 3]);
});

test('a mark keeps the answers that backup stored after the sheet was opened', async () => {
  const { services, session, store, markChoice } = await openSheet();
  await updateOmrSession(services.database, { ...session, answers: [5, null, null] });

  await markChoice(1, 2);

  expect(store.getState().session.answers).toEqual([5, 2, null]);
});

test('reverts a mark that cannot be saved', async () => {
  const { services, store, markChoice } = await openSheet();
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(markChoice(0, 4)).rejects.toThrow('disk is full');

  expect(store.getState().session.answers[0]).toBeNull();
});

test('a mark does not recreate a deleted session', async () => {
  const { services, session, store, markChoice } = await openSheet();
  await deleteOmrSession(services, session);

  await markChoice(0, 4);

  expect(store.getState().isDeleted).toBe(true);
});
