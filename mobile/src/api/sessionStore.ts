import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Session, sessionSchema } from '../domain/account/session';
import type { SecureStorage } from '../platform/secureStorage';

const SESSION_KEY = 'session';
const DISCARDED_TOKENS_KEY = 'discardedTokens';

interface SessionState {
  /** Null for a guest. */
  session: Session | null;
  startSession(session: Session): Promise<void>;
  /** Signs out on this device, after the server has invalidated the token. Local data is untouched. */
  endSession(): Promise<void>;
  /** Like `endSession`, for a token that is still valid. The token stays stored only so that it can be revoked. */
  discardSession(): Promise<void>;
  listDiscardedTokens(): string[];
  deleteDiscardedToken(token: string): Promise<void>;
}

/** Subscribers are called only when a session starts or ends. */
export type SessionStore = StoreApi<SessionState>;

export async function loadSessionStore(
  secureStorage: SecureStorage,
  reportError: (error: unknown) => void,
): Promise<SessionStore> {
  async function readEntry<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      const json = await secureStorage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    } catch (error) {
      // An unreadable keychain entry must not keep the user out of their library.
      reportError(error);
      return null;
    }
  }

  const [storedSession, storedTokens] = await Promise.all([
    readEntry(SESSION_KEY, sessionSchema),
    readEntry(DISCARDED_TOKENS_KEY, z.array(z.string())),
  ]);
  const discardedTokens = new Set(storedTokens);
  const enqueueWrite = pLimit(1);

  function saveDiscardedTokens(): Promise<void> {
    return enqueueWrite(() => secureStorage.setItem(DISCARDED_TOKENS_KEY, JSON.stringify([...discardedTokens])));
  }

  const store = createStore<SessionState>((setState, getState) => ({
    session: storedSession,
    async startSession(session) {
      await enqueueWrite(() => secureStorage.setItem(SESSION_KEY, JSON.stringify(session)));
      setState({ session });
    },
    async endSession() {
      setState({ session: null });
      await enqueueWrite(() => secureStorage.deleteItem(SESSION_KEY));
    },
    async discardSession() {
      const { session, endSession } = getState();
      if (session) discardedTokens.add(session.token);
      await Promise.all([saveDiscardedTokens(), endSession()]);
    },
    listDiscardedTokens: () => [...discardedTokens],
    async deleteDiscardedToken(token) {
      discardedTokens.delete(token);
      await saveDiscardedTokens();
    },
  }));
  // The app can be killed between the two writes of `discardSession`.
  if (storedSession && discardedTokens.has(storedSession.token)) await store.getState().endSession().catch(reportError);
  return store;
}
