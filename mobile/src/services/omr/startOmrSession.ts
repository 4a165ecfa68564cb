import { insertOmrSession } from '../../db/repositories/omrSessionRepository';
import { incrementVersions } from '../../db/repositories/recordVersionRepository';
import { type OmrSession, type OmrSetup, omrSetupSchema } from '../../domain/entities/omrSession';
import { createSession } from '../../domain/omr/sessionChanges';
import type { Services } from '../services';

/** Starts an attempt, and its timer. `setup` can be an earlier session, whose answers and ink are not inherited. */
export async function startOmrSession(
  { database, clock, events, createId }: Pick<Services, 'database' | 'clock' | 'events' | 'createId'>,
  setup: OmrSetup,
): Promise<OmrSession> {
  const session = createSession(omrSetupSchema.parse(setup), createId(), clock.getTime());
  await database.runTransaction(async (transaction) => {
    await insertOmrSession(transaction, session);
    await incrementVersions(transaction, 'omrSession', [session.id]);
  });
  events.emit('recordsChanged', ['omrSession']);
  return session;
}
