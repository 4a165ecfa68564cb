import type { MiddlewareHandler } from 'hono';
import { createHttpError } from './responses';

/** `slow` delays each response enough to show a spinner; `timeout` delays it beyond the app's timeout. */
export const FAULTS = ['none', 'slow', 'timeout', 'offline', '401', '500'] as const;
export type Fault = (typeof FAULTS)[number];

const DELAYS_MS = { slow: 3000, timeout: 20_000 };

/** Applies the faults that still produce a response. `offline` belongs to the transport. */
export function createFaultMiddleware(getFault: () => Fault): MiddlewareHandler {
  return async (_context, next) => {
    const fault = getFault();
    if (fault === '401') throw createHttpError(401, 'not_authenticated');
    if (fault === '500') throw createHttpError(500, 'server_error');
    if (fault === 'slow' || fault === 'timeout') await new Promise((resolve) => setTimeout(resolve, DELAYS_MS[fault]));
    await next();
  };
}
