import { ApiError, isApiError } from '../../api/apiError';
import { isStorageFullError } from '../../domain/storageErrors';

/** The server's file is not the one that the cached catalogue describes. */
export class FileMismatchError extends Error {
  override readonly name = 'FileMismatchError';
}

/** The catalogue no longer offers the requested file. */
export class PaperUnavailableError extends Error {
  override readonly name = 'PaperUnavailableError';
}

/** Returns whether the same request may succeed later, so that the bytes received so far are worth keeping. */
export function isTransientError(error: unknown): boolean {
  if (isStorageFullError(error)) return false;
  return isApiError(error, 'timeout', 'unreachable', 'throttled', 'server_error', 'service_unavailable');
}

/** Returns whether `error` suggests that the file was replaced or withdrawn after the catalogue was cached. */
export function isStaleRecordError(error: unknown): boolean {
  return (
    error instanceof FileMismatchError || (error instanceof ApiError && (error.status === 404 || error.status === 416))
  );
}
