import { isApiError } from '../../api/apiError';
import { findDocument } from '../../db/repositories/documentRepository';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import { findRemoteChange, type RemoteChange } from '../../db/repositories/remoteChangeRepository';
import { findSingleRowRecord } from '../../db/repositories/singleRowRecordRepository';
import { getSyncState, updateSyncState } from '../../db/repositories/syncedRecordRepository';
import {
  EMPTY_MANIFEST,
  isDeletion,
  MANIFEST_VERSION,
  type PendingMutation,
  type RecordContent,
  type RecordKey,
} from '../../domain/backup/backupRecord';
import { documentMetadataSchema } from '../../domain/entities/document';
import { snapshotDocument, type SnapshotEntry } from './snapshotDocument';
import { assertSupportedChange, RecordChangedError } from './syncErrors';
import type { PushContext, SyncContext } from './syncContext';
import { uploadMissingChunks } from './uploadChunks';

interface RecordSnapshot {
  content: RecordContent;
  entries: SnapshotEntry[];
}

/** Returns null when the record has been permanently deleted. */
async function snapshotRecord(context: SyncContext, { kind, recordId }: RecordKey): Promise<RecordSnapshot | null> {
  if (kind !== 'document') {
    const record = await findSingleRowRecord(context.database, kind, recordId);
    return (
      record && {
        content: { updatedAt: record.updatedAt, metadata: record.fields, manifest: EMPTY_MANIFEST },
        entries: [],
      }
    );
  }
  const document = await findDocument(context.database, recordId);
  if (!document) return null;
  const entries = await snapshotDocument(context, document);
  const manifest = {
    version: MANIFEST_VERSION,
    entries: Object.fromEntries(entries.map(({ name, hashes }) => [name, hashes])),
  };
  return {
    content: { updatedAt: document.updatedAt, metadata: documentMetadataSchema.parse(document), manifest },
    entries,
  };
}

async function sendMutation(
  { database, backupApi, syncEpoch }: PushContext,
  key: RecordKey,
  mutation: PendingMutation,
): Promise<void> {
  try {
    const { isApplied, revision } = await backupApi.commitRecord(key, syncEpoch, mutation);
    await updateSyncState(database, key, {
      // A version that lost keeps its base revision, so that the winner is pulled over it.
      baseRevision: isApplied ? revision : mutation.baseRevision,
      syncedVersion: mutation.localVersion,
      pendingMutation: isApplied ? null : mutation,
    });
  } catch (error) {
    const isRefused = isApiError(error, 'missing_chunks', 'quota_exceeded', 'invalid_request');
    if (isRefused) await updateSyncState(database, key, { pendingMutation: null });
    throw error;
  }
}

/** Repeats a commit whose response never arrived. */
async function replayPendingMutation(context: PushContext, key: RecordKey): Promise<void> {
  const { pendingMutation, syncedVersion } = await getSyncState(context.database, key);
  if (!pendingMutation || pendingMutation.localVersion === syncedVersion) return;
  try {
    await sendMutation(context, key, pendingMutation);
  } catch (error) {
    // The server never applied it and has since discarded its chunks. The new commit uploads them again.
    if (!isApiError(error, 'missing_chunks')) throw error;
  }
}

/**
 * Returns whether the record is a conflict copy whose only local write was the download of `change`. Its rows have
 * derived ids, so committing it after a new sync epoch would look like a concurrent edit, and copy it again.
 */
async function isUneditedCopy(
  { database }: SyncContext,
  key: RecordKey,
  localVersion: number,
  { content }: RemoteChange,
): Promise<boolean> {
  if (localVersion !== 1 || !content.metadata?.conflictSourceId) return false;
  return (await findDocument(database, key.recordId))?.updatedAt === content.updatedAt;
}

/** Sends the record's local changes to the server. */
export async function pushRecord(context: PushContext, key: RecordKey): Promise<void> {
  const { database } = context;
  await replayPendingMutation(context, key);
  const { baseRevision, syncedVersion, pendingMutation: losingMutation } = await getSyncState(database, key);
  const localVersion = await getVersion(database, key.kind, key.recordId);
  if (localVersion === syncedVersion) return;
  const change = await findRemoteChange(database, key);
  assertSupportedChange(key, change);
  if (change && (await isUneditedCopy(context, key, localVersion, change))) {
    return updateSyncState(database, key, { baseRevision: change.revision, syncedVersion: localVersion });
  }

  const snapshot = await snapshotRecord(context, key);
  if ((await getVersion(database, key.kind, key.recordId)) !== localVersion) throw new RecordChangedError(key.recordId);
  if (snapshot?.entries.length) await uploadMissingChunks(context, key.recordId, snapshot.entries);

  const content = snapshot?.content ?? { updatedAt: context.clock.getTime(), metadata: null, manifest: EMPTY_MANIFEST };
  const supersededMutationId = isDeletion(content) ? undefined : losingMutation?.mutationId;
  const pendingMutation = { mutationId: context.createId(), supersededMutationId, baseRevision, localVersion, content };
  await updateSyncState(database, key, { pendingMutation });
  await sendMutation(context, key, pendingMutation);
}
