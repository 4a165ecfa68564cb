import { isApiError } from '../../api/apiError';
import { isStorageFullError } from '../../domain/storageErrors';
import { InsufficientStorageError, ManifestVersionError } from './syncErrors';

export type SyncFailure =
  'unreachable' | 'serverFailed' | 'quotaExceeded' | 'storageFull' | 'updateRequired' | 'unexpected';

export function classifySyncError(error: unknown): SyncFailure {
  if (isApiError(error, 'unreachable', 'timeout')) return 'unreachable';
  if (isApiError(error, 'server_error', 'service_unavailable', 'throttled')) return 'serverFailed';
  if (isApiError(error, 'quota_exceeded')) return 'quotaExceeded';
  if (error instanceof ManifestVersionError) return 'updateRequired';
  return error instanceof InsufficientStorageError || isStorageFullError(error) ? 'storageFull' : 'unexpected';
}
