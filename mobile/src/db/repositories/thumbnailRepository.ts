import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { documents, pages } from '../schema/library';
import { thumbnails } from '../schema/thumbnails';

export type Thumbnail = typeof thumbnails.$inferSelect;
export type ThumbnailFile = Pick<Thumbnail, 'pageId' | 'path'>;

const MAX_EVICTION_COUNT = 100;

const fileColumns = { pageId: thumbnails.pageId, path: thumbnails.path };

export async function findThumbnail(database: Queryable, pageId: string): Promise<Thumbnail | null> {
  const [thumbnail] = await database.select().from(thumbnails).where(eq(thumbnails.pageId, pageId));
  return thumbnail ?? null;
}

export async function saveThumbnail(database: Queryable, thumbnail: Thumbnail): Promise<void> {
  await database.insert(thumbnails).values(thumbnail).onConflictDoUpdate({ target: thumbnails.pageId, set: thumbnail });
}

export async function deleteThumbnail(database: Queryable, pageId: string): Promise<void> {
  await database.delete(thumbnails).where(eq(thumbnails.pageId, pageId));
}

/** Writes nothing when the document already has `thumbPath`. */
export async function setDocumentThumbnail(database: Queryable, documentId: string, thumbPath: string): Promise<void> {
  await database
    .update(documents)
    .set({ thumbPath })
    .where(and(eq(documents.id, documentId), sql`${documents.thumbPath} is not ${thumbPath}`));
}

/** Returns thumbnails beyond the `keptCount` most recently used. First pages are neither counted nor returned. */
export async function listExcessThumbnails(database: Queryable, keptCount: number): Promise<ThumbnailFile[]> {
  return database
    .select(fileColumns)
    .from(thumbnails)
    .innerJoin(pages, eq(pages.id, thumbnails.pageId))
    .where(ne(pages.index, 0))
    .orderBy(desc(thumbnails.usedAt))
    .limit(MAX_EVICTION_COUNT)
    .offset(keptCount);
}

export async function listOrphanedThumbnails(database: Queryable): Promise<ThumbnailFile[]> {
  return database
    .select(fileColumns)
    .from(thumbnails)
    .leftJoin(pages, eq(pages.id, thumbnails.pageId))
    .where(isNull(pages.id));
}
