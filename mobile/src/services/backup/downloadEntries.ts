import { listRemoteChangeIds } from '../../db/repositories/remoteChangeRepository';
import { CHUNK_SIZE_BYTES } from '../../domain/backup/backupRecord';
import { storeFile, type StoredFileExtension } from '../storedFiles';
import type { SyncContext } from './syncContext';
import { InsufficientStorageError } from './syncErrors';

/** Holds entries until their document is written. It survives a restart, so that a download resumes. */
export const RESTORE_DIRECTORY = 'restore';

/** A download leaves this much free, so that ink can still be saved. */
export const RESERVED_STORAGE_BYTES = 50 * 1024 * 1024;

async function assertFreeSpace({ fileStorage }: SyncContext, chunkCount: number): Promise<void> {
  const requiredBytes = chunkCount * CHUNK_SIZE_BYTES + RESERVED_STORAGE_BYTES;
  const freeBytes = await fileStorage.getFreeBytes();
  if (requiredBytes > freeBytes) throw new InsufficientStorageError(requiredBytes, freeBytes);
}

async function appendChunk({ fileStorage }: SyncContext, partialPath: string, bytes: Uint8Array): Promise<void> {
  try {
    await fileStorage.appendBytes(partialPath, bytes);
  } catch (error) {
    // The file may end inside a chunk, which cannot be resumed, and would keep a full disk full.
    await fileStorage.deleteFile(partialPath);
    throw error;
  }
}

/** Downloads an entry into the restore directory, verifying each chunk, and returns its path there. */
export async function downloadEntry(
  context: SyncContext,
  documentId: string,
  hashes: readonly string[],
): Promise<string> {
  const { fileStorage, backupApi, hashBytes } = context;
  const path = `${RESTORE_DIRECTORY}/${documentId}.${await hashBytes(new TextEncoder().encode(hashes.join()))}`;
  if ((await fileStorage.getSize(path)) !== null) return path;

  const partialPath = `${path}.part`;
  let storedCount = ((await fileStorage.getSize(partialPath)) ?? 0) / CHUNK_SIZE_BYTES;
  if (!Number.isInteger(storedCount)) {
    await fileStorage.deleteFile(partialPath);
    storedCount = 0;
  }
  await assertFreeSpace(context, hashes.length - storedCount);
  for (const hash of hashes.slice(storedCount)) {
    const bytes = await backupApi.downloadChunk(hash);
    await context.yieldToInput();
    if ((await hashBytes(bytes)) !== hash) throw new Error(`the downloaded chunk does not have SHA-256 ${hash}`);
    await appendChunk(context, partialPath, bytes);
    storedCount += 1;
    context.reportFraction(storedCount / hashes.length);
  }
  await fileStorage.moveFile(partialPath, path);
  return path;
}

/** Moves a downloaded PDF or clip image to `path`, after checking that `path` names its content. */
export async function storeDownloadedFile(context: SyncContext, downloadedPath: string, path: string): Promise<void> {
  const storedPath = await storeFile(context, downloadedPath, path.split('.').at(-1) as StoredFileExtension);
  if (storedPath !== path) throw new Error(`the content downloaded for ${path} hashes to ${storedPath}`);
}

/** Deletes the downloaded entries of every document that has no change left to apply. */
export async function deleteUnusedEntries({ database, fileStorage }: SyncContext): Promise<void> {
  const pendingIds = await listRemoteChangeIds(database, 'document');
  for (const path of await fileStorage.listFiles(RESTORE_DIRECTORY)) {
    const isPending = pendingIds.some((documentId) => path.startsWith(`${RESTORE_DIRECTORY}/${documentId}.`));
    if (!isPending) await fileStorage.deleteFile(path);
  }
}
