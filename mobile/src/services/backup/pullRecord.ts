import type { Queryable } from '../../db/database';
import { deleteDocuments, findDocument } from '../../db/repositories/documentRepository';
import { getVersion, incrementVersions } from '../../db/repositories/recordVersionRepository';
import {
  deleteRemoteChange,
  findRemoteChange,
  listArrivingCopyIds,
} from '../../db/repositories/remoteChangeRepository';
import { replaceSingleRowRecord } from '../../db/repositories/singleRowRecordRepository';
import { movePagesToStaging } from '../../db/repositories/stagedPageRepository';
import { getSyncState, updateSyncState } from '../../db/repositories/syncedRecordRepository';
import { isDeletion, type RecordContent, type RecordKey } from '../../domain/backup/backupRecord';
import { prepareAddition } from './addDocument';
import { discardStagedRows } from './discardStagedRows';
import { downloadDocument } from './downloadDocument';
import { prepareReplacement } from './replaceDocument';
import type { RecordWriter, SyncContext } from './syncContext';
import { assertSupportedChange, InputStartedError, RecordChangedError } from './syncErrors';

/** The pages are deleted later and in batches, by `discardStagedRows`. */
async function deleteDocument(transaction: Queryable, documentId: string): Promise<void> {
  await movePagesToStaging(transaction, documentId);
  await deleteDocuments(transaction, [documentId]);
}

/** Downloads what `content` needs, and returns the function that then writes it. */
async function prepareWrite(
  context: SyncContext,
  { kind, recordId }: RecordKey,
  content: RecordContent,
): Promise<RecordWriter> {
  if (kind !== 'document')
    return (transaction) => replaceSingleRowRecord(transaction, kind, recordId, content.metadata);
  if (content.metadata === null) return (transaction) => deleteDocument(transaction, recordId);
  const download = await downloadDocument(context, recordId, content);
  await discardStagedRows(context);
  const localDocument = await findDocument(context.database, recordId);
  return localDocument ? prepareReplacement(context, download) : prepareAddition(context, download);
}

/** Runs a transaction when input is idle, and again at the next pause if input interrupts it. */
async function runIdleTransaction<Result>(
  context: SyncContext,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  while (true) {
    await context.yieldToInput();
    try {
      return await context.database.runTransaction(operation);
    } catch (error) {
      if (!(error instanceof InputStartedError)) throw error;
    }
  }
}

async function assertUnchanged(database: Queryable, key: RecordKey, syncedVersion: number): Promise<void> {
  if ((await getVersion(database, key.kind, key.recordId)) !== syncedVersion)
    throw new RecordChangedError(key.recordId);
}

/** An open document can hold a stroke that the database lacks, and that stroke must beat the deletion. */
function deletesOpenDocument(context: SyncContext, { kind, recordId }: RecordKey, content: RecordContent): boolean {
  return kind === 'document' && isDeletion(content) && context.isDocumentOpen(recordId);
}

function emitChangeEvents(
  { events }: SyncContext,
  key: RecordKey,
  { metadata }: RecordContent,
  isNewRecord: boolean,
): void {
  if (key.kind !== 'document') return events.emit('recordsChanged', [key.kind]);
  events.emit('documentReplaced', { documentId: key.recordId });
  events.emit('recordsChanged', ['document', 'page']);
  if (isNewRecord && metadata?.conflictSourceId && metadata.deletedAt === null) {
    events.emit('conflictCopyReceived', { title: String(metadata.title) });
  }
}

/** The local version may be the one that lost, so it stays until the copy that preserves it is on this device. */
async function pullConflictCopies(context: SyncContext, documentId: string): Promise<void> {
  if (!(await findDocument(context.database, documentId))) return;
  for (const recordId of await listArrivingCopyIds(context.database, documentId)) {
    await pullRecord(context, { kind: 'document', recordId });
  }
}

/** Applies the server's version of the record atomically. It never overwrites an edit that the server lacks. */
export async function pullRecord(context: SyncContext, key: RecordKey): Promise<void> {
  const { database } = context;
  const change = await findRemoteChange(database, key);
  const { baseRevision, syncedVersion } = await getSyncState(database, key);
  if (!change || change.revision <= baseRevision) return deleteRemoteChange(database, key);
  assertSupportedChange(key, change);
  await assertUnchanged(database, key, syncedVersion);
  if (key.kind === 'document') await pullConflictCopies(context, key.recordId);

  const writeRecord = await prepareWrite(context, key, change.content);
  const isApplied = await runIdleTransaction(context, async (transaction) => {
    if (deletesOpenDocument(context, key, change.content)) return false;
    await assertUnchanged(transaction, key, syncedVersion);
    await writeRecord(transaction);
    await incrementVersions(transaction, key.kind, [key.recordId]);
    await updateSyncState(transaction, key, {
      baseRevision: change.revision,
      syncedVersion: syncedVersion + 1,
      pendingMutation: null,
    });
    await deleteRemoteChange(transaction, key);
    return true;
  });

  if (isApplied) emitChangeEvents(context, key, change.content, syncedVersion === 0);
}
