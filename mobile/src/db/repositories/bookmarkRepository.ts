import { eq, getTableColumns } from 'drizzle-orm';
import type { Bookmark } from '../../domain/entities/annotation';
import type { Queryable } from '../database';
import { bookmarks } from '../schema/annotations';
import { pages } from '../schema/library';

export async function listBookmarks(database: Queryable, documentId: string): Promise<Bookmark[]> {
  return database
    .select(getTableColumns(bookmarks))
    .from(bookmarks)
    .innerJoin(pages, eq(pages.id, bookmarks.pageId))
    .where(eq(pages.documentId, documentId));
}
