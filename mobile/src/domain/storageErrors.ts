/** The messages of SQLite, POSIX and Foundation for a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space|Code=640/i;

/** Returns whether `error`, or an error that caused it, reports a full disk. */
export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause);
}
