import { ApiError } from '../../api/apiError';
import type { Services } from '../services';

export const REVOCATION_RETRY_INTERVAL_MS = 60_000;

type RevocationServices = Pick<Services, 'apiClient' | 'sessionStore'>;

/** Returns whether the server no longer accepts `token`. */
async function revokeToken({ apiClient }: RevocationServices, token: string): Promise<boolean> {
  try {
    await apiClient.sendRequest((api) => api.POST('/auth/signout'), { token });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.status === 401;
  }
}

/** Revokes the tokens of the sessions that were signed out. A token whose request fails stays stored. */
export async function revokeDiscardedTokens(services: RevocationServices): Promise<void> {
  const { listDiscardedTokens, deleteDiscardedToken } = services.sessionStore.getState();
  for (const token of listDiscardedTokens()) {
    if (await revokeToken(services, token)) await deleteDiscardedToken(token);
  }
}

/** Revokes discarded tokens now, on reconnection and at an interval, until the returned function is called. */
export function startTokenRevocation(services: Services): () => void {
  function revokeIfOnline(): void {
    if (services.connectivityStore.getState().isOnline) revokeDiscardedTokens(services).catch(services.reportError);
  }

  const unsubscribeFromConnectivity = services.connectivityStore.subscribe(revokeIfOnline);
  const timer = setInterval(revokeIfOnline, REVOCATION_RETRY_INTERVAL_MS);
  revokeIfOnline();
  return () => {
    unsubscribeFromConnectivity();
    clearInterval(timer);
  };
}
