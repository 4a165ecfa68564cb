import { eq } from 'drizzle-orm';
import { type DownloadRequest, getPaperFileId } from '../../domain/papers/paperFile';
import type { Queryable } from '../database';
import { pendingDownloads } from '../schema/pastPapers';

export async function listPendingDownloads(database: Queryable): Promise<DownloadRequest[]> {
  const { paperId, fileKind, title, folderName } = pendingDownloads;
  return database.select({ paperId, fileKind, title, folderName }).from(pendingDownloads);
}

/** Does nothing when the download is already pending. */
export async function insertPendingDownload(database: Queryable, request: DownloadRequest): Promise<void> {
  await database
    .insert(pendingDownloads)
    .values({ ...request, id: getPaperFileId(request) })
    .onConflictDoNothing();
}

export async function findDownloadEntityTag(database: Queryable, id: string): Promise<string | null> {
  const [download] = await database.select().from(pendingDownloads).where(eq(pendingDownloads.id, id));
  return download?.entityTag ?? null;
}

export async function updateDownloadEntityTag(
  database: Queryable,
  id: string,
  entityTag: string | null,
): Promise<void> {
  await database.update(pendingDownloads).set({ entityTag }).where(eq(pendingDownloads.id, id));
}

export async function deletePendingDownload(database: Queryable, id: string): Promise<void> {
  await database.delete(pendingDownloads).where(eq(pendingDownloads.id, id));
}
