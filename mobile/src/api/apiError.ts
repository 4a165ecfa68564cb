import type { components } from './schema';

export type ErrorBody = components['schemas']['Error'];

/** The server's error codes, and those of failures in which it sent none. */
export type ApiErrorCode = ErrorBody['code'] | 'timeout' | 'unreachable' | 'cancelled' | 'unexpected_response';

/** For a response without the server's error body, such as one from a proxy or one that was written to disk. */
const CODES_BY_STATUS: Record<number, ApiErrorCode> = { 401: 'not_authenticated', 404: 'not_found', 429: 'throttled' };

interface ApiErrorDetails {
  status?: number;
  body?: ErrorBody;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly body: ErrorBody | undefined;

  constructor(code: ApiErrorCode, message: string, { status, body, cause }: ApiErrorDetails = {}) {
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

/** Returns whether `error` is an `ApiError` with one of `codes`. */
export function isApiError(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) return new ApiError(body.code, `status ${status}: ${body.message}`, { status, body });
  const code = CODES_BY_STATUS[status] ?? (status >= 500 ? 'server_error' : 'unexpected_response');
  return new ApiError(code, `the server responded with status ${status}`, { status });
}
