import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Session, sessionSchema } from '../domain/account/session';
import type { SecureStorage } from '../platform/secureStorage';

const SESSION_KEY = 'session';

interface SessionState {
  /** Null for a guest. */
  session: Session | null;
  startSession(session: Session): Promise<void>;
  /** Signs out on this device. Local data is untouched. */
  endSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  const storedSession = await secureStorage.getItem(SESSION_KEY);
  return storedSession === null ? null : sessionSchema.parse(JSON.parse(storedSession));
}

export async function loadSessionStore(
  secureStorage: SecureStorage,
  reportError: (error: unknown) => void,
): Promise<SessionStore> {
  // An unreadable keychain entry must not keep the user out of their library.
  const storedSession = await readSession(secureStorage).catch((error: unknown) => {
    reportError(error);
    return null;
  });
  const enqueueWrite = pLimit(1);

  return createStore<SessionState>((setState) => ({
    session: storedSession,
    async startSession(session) {
      await enqueueWrite(() => secureStorage.setItem(SESSION_KEY, JSON.stringify(session)));
      setState({ session });
    },
    async endSession() {
      setState({ session: null });
      await enqueueWrite(() => secureStorage.deleteItem(SESSION_KEY));
    },
  }));
}
