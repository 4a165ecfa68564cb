import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH } from '@galpi/mobile/src/domain/account/signInInput';
import { Hono } from 'hono';
import { z } from 'zod';
import { requireSession } from './authentication';
import type { BackendState } from './backendState';
import { createHttpError, parseJsonBody, type Schemas } from './responses';

const CODE_LIFETIME_MS = 600_000;
const RESEND_INTERVAL_MS = 60_000;
const HOUR_MS = 3_600_000;
const MAX_CODES_PER_HOUR = 5;
const MAX_ATTEMPTS = 5;

const codeRequestSchema = z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });
const verificationSchema = codeRequestSchema.extend({ code: z.string().length(CODE_LENGTH).regex(/^\d+$/) });

function sendCode({ clock, codesByEmail, sendMail }: BackendState, email: string): void {
  const time = clock.getTime();
  const { sendTimes = [], resendAt = time } = codesByEmail.get(email) ?? {};
  const nextSendTime = Math.max(resendAt, (sendTimes.at(-MAX_CODES_PER_HOUR) ?? -Infinity) + HOUR_MS);
  if (time < nextSendTime)
    throw createHttpError(429, 'throttled', { retryAfterSeconds: Math.ceil((nextSendTime - time) / 1000) });
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  codesByEmail.set(email, {
    code,
    expiresAt: time + CODE_LIFETIME_MS,
    remainingAttempts: MAX_ATTEMPTS,
    resendAt: time + RESEND_INTERVAL_MS,
    sendTimes: [...sendTimes, time],
  });
  sendMail({ email, code });
}

function consumeCode({ clock, codesByEmail }: BackendState, email: string, code: string): void {
  const liveCode = codesByEmail.get(email);
  if (!liveCode || liveCode.remainingAttempts === 0 || liveCode.expiresAt <= clock.getTime()) {
    throw createHttpError(400, 'code_expired');
  }
  liveCode.remainingAttempts -= 1;
  if (liveCode.code !== code) throw createHttpError(400, 'invalid_code');
  liveCode.remainingAttempts = 0;
  liveCode.resendAt = clock.getTime();
}

/** Issues a token for one more device, and creates the account on its first sign-in. */
export function createSession({ accountsByEmail, accountsByToken }: BackendState, email: string): Schemas['Session'] {
  const account = accountsByEmail.get(email) ?? { id: randomUUID(), email };
  const token = randomBytes(32).toString('hex');
  accountsByEmail.set(email, account);
  accountsByToken.set(token, account);
  return { token, account };
}

export function createAccountRoutes(state: BackendState): Hono {
  const routes = new Hono();

  routes.post('/auth/request-code', async (context) => {
    const { email } = await parseJsonBody(context, codeRequestSchema);
    sendCode(state, email);
    const delivery: Schemas['CodeDelivery'] = {
      resendAfterSeconds: RESEND_INTERVAL_MS / 1000,
      expiresInSeconds: CODE_LIFETIME_MS / 1000,
    };
    return context.json(delivery, 202);
  });

  routes.post('/auth/verify', async (context) => {
    const { email, code } = await parseJsonBody(context, verificationSchema);
    consumeCode(state, email, code);
    return context.json(createSession(state, email));
  });

  routes.post('/auth/signout', (context) => {
    state.accountsByToken.delete(requireSession(state, context).token);
    return context.body(null, 204);
  });

  routes.delete('/account', (context) => {
    const { account } = requireSession(state, context);
    state.accountsByEmail.delete(account.email);
    state.backupsByAccountId.delete(account.id);
    for (const [token, { id }] of state.accountsByToken) {
      if (id === account.id) state.accountsByToken.delete(token);
    }
    return context.body(null, 204);
  });

  return routes;
}
