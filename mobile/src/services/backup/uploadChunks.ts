import { ApiError } from '../../api/apiError';
import { CHUNK_SIZE_BYTES } from '../../domain/backup/backupRecord';
import type { SnapshotEntry } from './snapshotDocument';
import type { PushContext } from './syncContext';
import { RecordChangedError } from './syncErrors';

interface SnapshotChunk {
  entry: SnapshotEntry;
  chunkIndex: number;
  hash: string;
}

async function listMissingChunks({ backupApi }: PushContext, entries: SnapshotEntry[]): Promise<SnapshotChunk[]> {
  const chunksByHash = new Map(
    entries.flatMap((entry) => entry.hashes.map((hash, chunkIndex) => [hash, { entry, chunkIndex, hash }] as const)),
  );
  const missingHashes = new Set(await backupApi.findMissingHashes([...chunksByHash.keys()]));
  return [...chunksByHash.values()].filter(({ hash }) => missingHashes.has(hash));
}

function countFileBytes({ entry: { fileSizeBytes }, chunkIndex }: SnapshotChunk): number {
  return fileSizeBytes === undefined ? 0 : Math.min(CHUNK_SIZE_BYTES, fileSizeBytes - chunkIndex * CHUNK_SIZE_BYTES);
}

/** Part of a file that cannot fit would use up the quota, and so stop the backup of every other document. */
function assertFilesFitQuota({ quota }: PushContext, chunks: SnapshotChunk[]): void {
  const fileBytes = chunks.reduce((sum, chunk) => sum + countFileBytes(chunk), 0);
  if (fileBytes > Math.max(0, quota.freeBytes)) {
    throw new ApiError('quota_exceeded', `fileBytes ${fileBytes} exceeds the backup's freeBytes ${quota.freeBytes}`);
  }
}

export async function uploadMissingChunks(
  context: PushContext,
  recordId: string,
  entries: SnapshotEntry[],
): Promise<void> {
  const chunks = await listMissingChunks(context, entries);
  assertFilesFitQuota(context, chunks);
  for (const [index, { entry, chunkIndex, hash }] of chunks.entries()) {
    await context.yieldToInput();
    const bytes = await entry.readChunk(chunkIndex);
    if ((await context.hashBytes(bytes)) !== hash) throw new RecordChangedError(recordId);
    await context.backupApi.uploadChunk(hash, bytes);
    context.quota.freeBytes -= bytes.length;
    context.reportFraction((index + 1) / chunks.length);
  }
}
