import { ApiError } from '../../api/apiError';
import { sessionSchema } from '../../domain/account/session';
import type { Services } from '../services';
import { revokeDiscardedTokens } from './tokenRevocation';

type AccountServices = Pick<Services, 'apiClient' | 'sessionStore'>;

export interface CodeRequest {
  email: string;
  /** True when the server sent no new code, because it had sent one recently. */
  isThrottled: boolean;
  /** The time from which another code can be requested. */
  resendAt: number;
}

/** Asks the server to mail a sign-in code, written in `language`. */
export async function requestCode(
  { apiClient, clock }: Pick<Services, 'apiClient' | 'clock'>,
  email: string,
  language: string,
): Promise<CodeRequest> {
  try {
    const { data } = await apiClient.sendRequest((api) =>
      api.POST('/auth/request-code', { body: { email }, params: { header: { 'Accept-Language': language } } }),
    );
    return { email, isThrottled: false, resendAt: clock.getTime() + data.resendAfterSeconds * 1000 };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'throttled' && error.body?.retryAfterSeconds) {
      return { email, isThrottled: true, resendAt: clock.getTime() + error.body.retryAfterSeconds * 1000 };
    }
    throw error;
  }
}

export async function verifyCode(
  { apiClient, sessionStore }: AccountServices,
  email: string,
  code: string,
): Promise<void> {
  const { data } = await apiClient.sendRequest((api) => api.POST('/auth/verify', { body: { email, code } }));
  await sessionStore.getState().startSession(sessionSchema.parse(data));
}

/** Signs out at once, also offline. `startTokenRevocation` retries a revocation that fails. */
export async function signOut(services: AccountServices): Promise<void> {
  await services.sessionStore.getState().discardSession();
  await revokeDiscardedTokens(services);
}

/** Deletes the account and its backup on the server. Local data is untouched. */
export async function deleteAccount({ apiClient, sessionStore }: AccountServices): Promise<void> {
  await apiClient.sendRequest((api) => api.DELETE('/account'));
  await sessionStore.getState().endSession();
}
