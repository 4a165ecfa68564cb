import { isApiError } from '../../api/apiError';
import { findDocument } from '../../db/repositories/documentRepository';
import { getVersion } from '../../db/repositories/recordVersionRepository';
import { findRemoteChange } from '../../db/repositories/remoteChangeRepository';
import { findSingleRowRecord } from '../../db/repositories/singleRowRecordRepository';
import { getSyncState, updateSyncState } from '../../db/repositories/syncedRecordRepository';
import {
  EMPTY_MANIFEST,
  MANIFEST_VERSION,
  type PendingMutation,
  type RecordContent,
  type RecordKey,
} from '../../domain/backup/backupRecord';
import { documentMetadataSchema } from '../../domain/entities/document';
import { snapshotDocument, type SnapshotEntry } from './snapshotDocument';
import { assertSupportedChange, RecordChangedError } from './syncErrors';
import type { SyncContext } from './syncContext';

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

async function uploadMissingChunks(context: SyncContext, key: RecordKey, entries: SnapshotEntry[]): Promise<void> {
  const missingHashes = new Set(await context.backupApi.findMissingHashes(entries.flatMap((entry) => entry.hashes)));
  const missingCount = missingHashes.size;
  for (const entry of entries) {
    for (const [chunkIndex, hash] of entry.hashes.entries()) {
      if (!missingHashes.delete(hash)) continue;
      await context.yieldToInput();
      const bytes = await entry.readChunk(chunkIndex);
      if ((await context.hashBytes(bytes)) !== hash) throw new RecordChangedError(key.recordId);
      await context.backupApi.uploadChunk(hash, bytes);
      context.reportFraction(1 - missingHashes.size / missingCount);
    }
  }
}

async function sendMutation(
  { database, backupApi }: SyncContext,
  key: RecordKey,
  syncEpoch: string,
  mutation: PendingMutation,
): Promise<void> {
  try {
    const { isApplied, revision } = await backupApi.commitRecord(key, syncEpoch, mutation);
    // A version that lost keeps its base revision, so that the winner is pulled over it.
    const baseRevision = isApplied ? revision : mutation.baseRevision;
    await updateSyncState(database, key, { baseRevision, syncedVersion: mutation.localVersion, pendingMutation: null });
  } catch (error) {
    const isRefused = isApiError(error, 'missing_chunks', 'quota_exceeded', 'invalid_request');
    if (isRefused) await updateSyncState(database, key, { pendingMutation: null });
    throw error;
  }
}

/** Repeats a commit whose response never arrived. */
async function replayPendingMutation(context: SyncContext, key: RecordKey, syncEpoch: string): Promise<void> {
  const { pendingMutation } = await getSyncState(context.database, key);
  if (!pendingMutation) return;
  try {
    await sendMutation(context, key, syncEpoch, pendingMutation);
  } catch (error) {
    // The server never applied it and has since discarded its chunks. The new commit uploads them again.
    if (!isApiError(error, 'missing_chunks')) throw error;
  }
}

/** Sends the record's local changes to the server. */
export async function pushRecord(context: SyncContext, key: RecordKey, syncEpoch: string): Promise<void> {
  const { database } = context;
  await replayPendingMutation(context, key, syncEpoch);
  const { baseRevision, syncedVersion } = await getSyncState(database, key);
  const localVersion = await getVersion(database, key.kind, key.recordId);
  if (localVersion === syncedVersion) return;
  assertSupportedChange(key, await findRemoteChange(database, key));

  const snapshot = await snapshotRecord(context, key);
  if ((await getVersion(database, key.kind, key.recordId)) !== localVersion) throw new RecordChangedError(key.recordId);
  if (snapshot?.entries.length) await uploadMissingChunks(context, key, snapshot.entries);

  const content = snapshot?.content ?? { updatedAt: context.clock.getTime(), metadata: null, manifest: EMPTY_MANIFEST };
  const pendingMutation = { mutationId: context.createId(), baseRevision, localVersion, content };
  await updateSyncState(database, key, { pendingMutation });
  await sendMutation(context, key, syncEpoch, pendingMutation);
}
