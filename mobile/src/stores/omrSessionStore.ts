import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { findOmrSession } from '../db/repositories/omrSessionRepository';
import type { OmrSession } from '../domain/entities/omrSession';
import { applySessionChange, type SessionChange } from '../domain/omr/sessionChanges';
import type { RecordKind } from '../domain/recordKind';
import { changeOmrSession } from '../services/omr/changeOmrSession';
import type { Services } from '../services/services';

interface OmrSessionState {
  /** A field keeps its identity until its content changes. */
  session: OmrSession;
  isDeleted: boolean;
}

export interface OmrSessionStore extends StoreApi<OmrSessionState> {
  /** Displays `change` immediately and saves it. When the save fails, it reverts the change and rejects. */
  applyChange(change: SessionChange): Promise<void>;
  /** Follows the changes that backup, the timer and other screens make, until the returned function is called. */
  observeDatabase(): () => void;
}

export function createOmrSessionStore(
  services: Pick<Services, 'database' | 'clock' | 'events' | 'reportError'>,
  initialSession: OmrSession,
): OmrSessionStore {
  const { database, clock, events, reportError } = services;
  const store = createStore<OmrSessionState>(() => ({ session: initialSession, isDeleted: false }));
  let pendingSaveCount = 0;

  async function reloadSession(): Promise<void> {
    const storedSession = await findOmrSession(database, initialSession.id);
    // The row lacks the marks that are still being saved, and the last of those saves reloads it again.
    if (pendingSaveCount > 0) return;
    const { session } = store.getState();
    store.setState({ session: replaceEqualDeep(session, storedSession ?? session), isDeleted: !storedSession });
  }

  function handleRecordChange(kinds: readonly RecordKind[]): void {
    if (kinds.includes('omrSession') && pendingSaveCount === 0) reloadSession().catch(reportError);
  }

  return {
    ...store,
    async applyChange(change) {
      store.setState(({ session }) => ({ session: applySessionChange(session, change, clock.getTime()) }));
      pendingSaveCount += 1;
      try {
        await changeOmrSession(services, initialSession.id, change);
      } finally {
        pendingSaveCount -= 1;
        await reloadSession().catch(reportError);
      }
    },
    observeDatabase() {
      events.on('recordsChanged', handleRecordChange);
      reloadSession().catch(reportError);
      return () => events.off('recordsChanged', handleRecordChange);
    },
  };
}
