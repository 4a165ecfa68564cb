import { filterUnreferencedPaths } from '../db/repositories/fileReferenceRepository';
import { deletePageTexts } from '../db/repositories/pageTextRepository';
import { deletePassword } from '../pdf/pdfPasswords';
import type { Services } from './services';
import { STORED_FILES_DIRECTORY, TEMPORARY_DIRECTORY } from './storedFiles';
import { deleteOrphanedThumbnails } from './thumbnails/thumbnailCache';

/**
 * Deletes temporary files, and stored files that no row references. It must finish at launch before anything else uses
 * `services`: an import, a download and a clip each store their file before they commit the row that references it.
 */
export async function deleteUnusedFiles(
  services: Pick<Services, 'database' | 'fileStorage' | 'secureStorage'>,
): Promise<void> {
  const { database, fileStorage, secureStorage } = services;
  for (const path of await fileStorage.listFiles(TEMPORARY_DIRECTORY)) await fileStorage.deleteFile(path);

  const storedPaths = await fileStorage.listFiles(STORED_FILES_DIRECTORY);
  for (const path of await filterUnreferencedPaths(database, storedPaths)) {
    // The file goes first: on a full disk, deleting rows fails until some space is free.
    await fileStorage.deleteFile(path);
    if (path.endsWith('.pdf')) {
      await deletePassword(secureStorage, path);
      await deletePageTexts(database, path);
    }
  }
  await deleteOrphanedThumbnails(services);
}
