import type { components } from '@galpi/mobile/src/api/schema';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';

export type Schemas = components['schemas'];

/** Returns an exception that Hono turns into the API's error response. */
export function createHttpError(
  status: ContentfulStatusCode,
  code: Schemas['Error']['code'],
  details: Partial<Schemas['Error']> = {},
): HTTPException {
  const body: Schemas['Error'] = { code, message: `The fake backend responded with ${code}.`, ...details };
  return new HTTPException(status, { res: Response.json(body, { status }) });
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldErrors = Object.fromEntries(result.error.issues.map(({ path, message }) => [path.join('.'), [message]]));
  throw createHttpError(400, 'invalid_request', { fieldErrors });
}

export async function parseJsonBody<Value>(context: Context, schema: z.ZodType<Value>): Promise<Value> {
  const body: unknown = await context.req.json().catch(() => {
    throw createHttpError(400, 'invalid_request', { message: 'The body is not JSON.' });
  });
  return parseInput(schema, body);
}
