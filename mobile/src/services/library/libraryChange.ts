import type { Queryable } from '../../db/database';
import { saveFolders } from '../../db/repositories/folderRepository';
import { updateDocuments } from '../../db/repositories/libraryRepository';
import { incrementVersions } from '../../db/repositories/recordVersionRepository';
import type { Document } from '../../domain/entities/document';
import type { Folder } from '../../domain/entities/folder';
import type { Services } from '../services';

export type LibraryServices = Pick<Services, 'database' | 'clock' | 'events'>;

/** An open transaction, with writers that set `updatedAt` and mark their records for backup. */
export interface LibraryChange {
  transaction: Queryable;
  timestamp: number;
  writeFolders(folders: readonly Folder[]): Promise<void>;
  writeDocuments(
    ids: readonly string[],
    fields: Partial<Pick<Document, 'title' | 'folderId' | 'deletedAt'>>,
  ): Promise<void>;
}

/** Runs `operation` atomically, then announces the change. */
export async function runLibraryChange<Result>(
  { database, clock, events }: LibraryServices,
  operation: (change: LibraryChange) => Promise<Result>,
): Promise<Result> {
  const updatedAt = clock.getTime();
  const result = await database.runTransaction((transaction) =>
    operation({
      transaction,
      timestamp: updatedAt,
      async writeFolders(folders) {
        const updatedFolders = folders.map((folder) => ({ ...folder, updatedAt }));
        const ids = folders.map((folder) => folder.id);
        await saveFolders(transaction, updatedFolders);
        await incrementVersions(transaction, 'folder', ids);
      },
      async writeDocuments(ids, fields) {
        await updateDocuments(transaction, ids, { ...fields, updatedAt });
        await incrementVersions(transaction, 'document', ids);
      },
    }),
  );
  events.emit('recordsChanged', ['folder', 'document']);
  return result;
}
