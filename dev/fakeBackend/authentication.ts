import type { Context } from 'hono';
import type { BackendState } from './backendState';
import { createHttpError, type Schemas } from './responses';

/** Returns the session of the request's token, and throws a 401 when there is none. */
export function requireSession(state: BackendState, context: Context): Schemas['Session'] {
  const [scheme, token = ''] = context.req.header('Authorization')?.split(' ') ?? [];
  const account = state.accountsByToken.get(token);
  if (scheme !== 'Token' || !account) throw createHttpError(401, 'not_authenticated');
  return { token, account };
}
