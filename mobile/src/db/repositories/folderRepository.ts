import { eq } from 'drizzle-orm';
import type { Folder } from '../../domain/entities/folder';
import { deleteRows, upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { folders } from '../schema/library';

/** Returns every folder, including those in Trash. */
export async function listFolders(database: Queryable): Promise<Folder[]> {
  return database.select().from(folders);
}

export async function findFolder(database: Queryable, id: string): Promise<Folder | null> {
  const [folder] = await database.select().from(folders).where(eq(folders.id, id));
  return folder ?? null;
}

export async function saveFolders(database: Queryable, savedFolders: readonly Folder[]): Promise<void> {
  await upsertRows(database, folders, savedFolders);
}

export async function deleteFolders(database: Queryable, ids: readonly string[]): Promise<void> {
  await deleteRows(database, folders, ids);
}
