import type { BackupApi } from '../../api/backupApi';
import type { Queryable } from '../../db/database';
import type { Services } from '../services';

/** What the steps of one sync run share. */
export interface SyncContext extends Pick<
  Services,
  'database' | 'fileStorage' | 'events' | 'inputActivity' | 'clock' | 'createId' | 'hashBytes'
> {
  backupApi: BackupApi;
  /** Returns whether a pane displays the document, or it has unsaved edits. */
  isDocumentOpen(documentId: string): boolean;
  /** Waits until the user stops writing, and throws when the run has been cancelled. */
  yieldToInput(): Promise<void>;
  /** Reports the 0–1 progress of the record that is being transferred. */
  reportFraction(fraction: number): void;
}

/** Applies a downloaded record. It can be called again after its transaction has been rolled back. */
export type RecordWriter = (transaction: Queryable) => Promise<void>;

/** Adds what the server reported at the start of the run. */
export interface PushContext extends SyncContext {
  syncEpoch: string;
  /** Shared by the records of the run: each upload reduces `freeBytes`. */
  quota: { freeBytes: number };
}
