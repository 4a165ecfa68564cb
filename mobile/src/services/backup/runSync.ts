import { ApiError, isApiError } from '../../api/apiError';
import { createBackupApi } from '../../api/backupApi';
import type { Queryable } from '../../db/database';
import { listFolders } from '../../db/repositories/folderRepository';
import { listRemoteChangeIds } from '../../db/repositories/remoteChangeRepository';
import { listUnsyncedIds } from '../../db/repositories/syncedRecordRepository';
import { BACKUP_KINDS, type BackupKind, type RecordKey } from '../../domain/backup/backupRecord';
import { sortParentsFirst } from '../../domain/backup/sortParentsFirst';
import type { Services } from '../services';
import { discardStagedRows } from './discardStagedRows';
import { deleteUnusedEntries } from './downloadEntries';
import { fetchChanges } from './fetchChanges';
import { pullRecord } from './pullRecord';
import { pushRecord } from './pushRecord';
import type { SyncContext } from './syncContext';

/** After this many records fail on the connection, the rest would too. */
const MAX_CONNECTION_FAILURES = 3;

export interface SyncProgress {
  direction: 'upload' | 'download';
  /** From 0 to 1, over all records of this direction. */
  fraction: number;
}

export interface SyncOptions {
  accountId: string;
  signal: AbortSignal;
  isDocumentOpen(documentId: string): boolean;
  onProgress(progress: SyncProgress): void;
}

export interface SyncResult {
  /** The error of each record that could not be synchronised. The next run retries those records. */
  recordErrors: unknown[];
  usedBytes: number;
  quotaBytes: number;
}

async function listKeys(listIds: (kind: BackupKind) => Promise<string[]>): Promise<RecordKey[]> {
  const keyLists = BACKUP_KINDS.map(async (kind) => (await listIds(kind)).map((recordId) => ({ kind, recordId })));
  return (await Promise.all(keyLists)).flat();
}

async function listIdsToPush(database: Queryable, kind: BackupKind): Promise<string[]> {
  const ids = await listUnsyncedIds(database, kind);
  // In any other order, two valid moves can look like a cycle to the server.
  return kind === 'folder' ? sortParentsFirst(ids, await listFolders(database)) : ids;
}

/** Uploads local changes, then applies the server's. One record's failure does not stop the others. */
export async function runSync(
  services: Services,
  { accountId, signal, isDocumentOpen, onProgress }: SyncOptions,
): Promise<SyncResult> {
  const { database } = services;
  const recordErrors: unknown[] = [];
  const context: SyncContext = {
    ...services,
    backupApi: createBackupApi(services.apiClient, signal),
    isDocumentOpen,
    reportFraction: () => undefined,
    async yieldToInput() {
      await services.inputActivity.waitUntilIdle();
      if (signal.aborted) throw new ApiError('cancelled', 'signal was aborted');
    },
  };

  function handleRecordError(error: unknown): void {
    recordErrors.push(error);
    const connectionErrors = recordErrors.filter((recordError) => isApiError(recordError, 'unreachable', 'timeout'));
    if (connectionErrors.length >= MAX_CONNECTION_FAILURES) throw error;
    if (isApiError(error, 'cancelled', 'not_authenticated', 'sync_epoch_mismatch')) throw error;
  }

  async function transferRecords(
    direction: SyncProgress['direction'],
    keys: RecordKey[],
    transferRecord: (recordContext: SyncContext, key: RecordKey) => Promise<void>,
  ): Promise<void> {
    for (const [index, key] of keys.entries()) {
      const reportFraction = (fraction: number): void =>
        onProgress({ direction, fraction: (index + fraction) / keys.length });
      await context.yieldToInput();
      reportFraction(0);
      await transferRecord({ ...context, reportFraction }, key).catch(handleRecordError);
    }
  }

  let page = await fetchChanges(context, accountId);
  const serverState = { syncEpoch: page.syncEpoch, quota: { freeBytes: page.quotaBytes - page.usedBytes } };
  const keysToPush = await listKeys((kind) => listIdsToPush(database, kind));
  await transferRecords('upload', keysToPush, (recordContext, key) =>
    pushRecord({ ...recordContext, ...serverState }, key),
  );
  if (keysToPush.length > 0) page = await fetchChanges(context, accountId);
  await transferRecords('download', await listKeys((kind) => listRemoteChangeIds(database, kind)), pullRecord);

  await discardStagedRows(context);
  await deleteUnusedEntries(context);
  return { recordErrors, usedBytes: page.usedBytes, quotaBytes: page.quotaBytes };
}
