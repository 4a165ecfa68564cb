import { findOmrSession, updateOmrSession } from '../../db/repositories/omrSessionRepository';
import { incrementVersions } from '../../db/repositories/recordVersionRepository';
import type { OmrSession } from '../../domain/entities/omrSession';
import { applySessionChange, type SessionChange } from '../../domain/omr/sessionChanges';
import type { Services } from '../services';

/**
 * Applies `change` to the stored session, which backup may have replaced since the screen read it. Returns the new
 * session, or null when nothing changed.
 */
export async function changeOmrSession(
  { database, clock, events }: Pick<Services, 'database' | 'clock' | 'events'>,
  sessionId: string,
  change: SessionChange,
): Promise<OmrSession | null> {
  // Read before the transaction is queued, so that a mark made before the deadline counts.
  const time = clock.getTime();
  const changedSession = await database.runTransaction(async (transaction) => {
    const storedSession = await findOmrSession(transaction, sessionId);
    const session = storedSession && applySessionChange(storedSession, change, time);
    if (!session || session === storedSession) return null;
    await updateOmrSession(transaction, session);
    await incrementVersions(transaction, 'omrSession', [sessionId]);
    return session;
  });
  if (changedSession) events.emit('recordsChanged', ['omrSession']);
  return changedSession;
}
