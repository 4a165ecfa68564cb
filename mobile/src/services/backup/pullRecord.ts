import type { Queryable } from '../../db/database';
import { deleteDocuments, findDocument } from '../../db/repositories/documentRepository';
import { getVersion, incrementVersions } from '../../db/repositories/recordVersionRepository';
import {
  deleteRemoteChange,
  findRemoteChange,
  listArrivingCopyIds,
} from '../../db/repositories/remoteChangeRepository';
import { replaceSingleRowRecord } from '../../db/repositories/singleRowRecordRepository';
import { getSyncState, updateSyncState } from '../../db/repositories/syncedRecordRepository';
import { isDeletion, type RecordContent, type RecordKey } from '../../domain/backup/backupRecord';
import { documentMetadataSchema } from '../../domain/entities/document';
import { downloadDocument } from './downloadDocument';
import { replaceDocument, stageDocument } from './replaceDocument';
import type { SyncContext } from './syncContext';
import { assertSupportedChange, RecordChangedError } from './syncErrors';

type RecordWriter = (transaction: Queryable) => Promise<void>;

/** Downloads what `content` needs, and returns the function that then writes it. */
async function prepareWrite(
  context: SyncContext,
  { kind, recordId }: RecordKey,
  content: RecordContent,
): Promise<RecordWriter> {
  if (kind !== 'document')
    return (transaction) => replaceSingleRowRecord(transaction, kind, recordId, content.metadata);
  if (content.metadata === null) return (transaction) => deleteDocuments(transaction, [recordId]);
  const metadata = { ...documentMetadataSchema.parse(content.metadata), updatedAt: content.updatedAt };
  const stagedDocument = await stageDocument(context, await downloadDocument(context, recordId, content.manifest));
  return (transaction) => replaceDocument(transaction, metadata, stagedDocument);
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
  await context.yieldToInput();
  const isApplied = await database.runTransaction(async (transaction) => {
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
