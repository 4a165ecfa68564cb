import type { RemoteChange } from '../../db/repositories/remoteChangeRepository';
import { MANIFEST_VERSION, type RecordKey } from '../../domain/backup/backupRecord';

/** The record was edited during the step. Nothing is lost: the edit schedules another run. */
export class RecordChangedError extends Error {
  constructor(recordId: string) {
    super(`record ${recordId} changed while it was being synchronised`);
  }
}

/** Rolls back a long transaction, which would delay the save of the stroke that has begun. */
export class InputStartedError extends Error {
  constructor() {
    super('pointer input started during the transaction');
  }
}

export class ManifestVersionError extends Error {
  constructor(recordId: string, version: number) {
    super(`record ${recordId} has manifest version ${version}, which needs a newer app`);
  }
}

export class InsufficientStorageError extends Error {
  constructor(requiredBytes: number, freeBytes: number) {
    super(`requiredBytes ${requiredBytes} exceeds the device's freeBytes ${freeBytes}`);
  }
}

/** Keeps this app from reading or overwriting a record that a newer app wrote. */
export function assertSupportedChange(key: RecordKey, change: RemoteChange | null): void {
  const version = change?.content.manifest.version ?? MANIFEST_VERSION;
  if (version > MANIFEST_VERSION) throw new ManifestVersionError(key.recordId, version);
}
