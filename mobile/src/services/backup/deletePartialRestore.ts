import { deleteStagingDocument } from '../../db/repositories/stagedPageRepository';
import { deleteStagedStrokes } from '../../db/repositories/stagedStrokeRepository';
import type { Services } from '../services';
import { RESTORE_DIRECTORY } from './downloadEntries';

/** Deletes the downloads and staged rows of an interrupted run. Call it only when no run will resume it. */
export async function deletePartialRestore({
  database,
  fileStorage,
}: Pick<Services, 'database' | 'fileStorage'>): Promise<void> {
  for (const path of await fileStorage.listFiles(RESTORE_DIRECTORY)) await fileStorage.deleteFile(path);
  await deleteStagingDocument(database);
  await deleteStagedStrokes(database);
}
