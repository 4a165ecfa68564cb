import { CHUNK_SIZE_BYTES } from '../../domain/backup/backupRecord';
import { storeFile, type StoredFileExtension } from '../storedFiles';
import type { SyncContext } from './syncContext';

/** Holds partly downloaded entries. It survives a restart, so that a download resumes. */
export const RESTORE_DIRECTORY = 'restore';

/** Downloads an entry into the restore directory, verifying each chunk, and returns its path there. */
export async function downloadEntry(context: SyncContext, hashes: readonly string[]): Promise<string> {
  const { fileStorage, backupApi, hashBytes } = context;
  const path = `${RESTORE_DIRECTORY}/${await hashBytes(new TextEncoder().encode(hashes.join()))}`;
  if ((await fileStorage.getSize(path)) !== null) return path;

  const partialPath = `${path}.part`;
  let storedCount = ((await fileStorage.getSize(partialPath)) ?? 0) / CHUNK_SIZE_BYTES;
  if (!Number.isInteger(storedCount)) {
    await fileStorage.deleteFile(partialPath);
    storedCount = 0;
  }
  for (const hash of hashes.slice(storedCount)) {
    const bytes = await backupApi.downloadChunk(hash);
    await context.yieldToInput();
    if ((await hashBytes(bytes)) !== hash) throw new Error(`the downloaded chunk does not have SHA-256 ${hash}`);
    await fileStorage.appendBytes(partialPath, bytes);
    storedCount += 1;
    context.reportFraction(storedCount / hashes.length);
  }
  await fileStorage.moveFile(partialPath, path);
  return path;
}

/** Downloads a PDF or clip image, unless this device already has it. */
export async function downloadStoredFile(context: SyncContext, path: string, hashes: readonly string[]): Promise<void> {
  if ((await context.fileStorage.getSize(path)) !== null) return;
  const downloadedPath = await downloadEntry(context, hashes);
  const storedPath = await storeFile(context, downloadedPath, path.split('.').at(-1) as StoredFileExtension);
  if (storedPath !== path) throw new Error(`the content downloaded for ${path} hashes to ${storedPath}`);
}
