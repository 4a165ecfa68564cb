import { and, eq, exists, isNull, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { annotationTables } from '../schema/annotations';
import { pages } from '../schema/library';

const { strokes, memos, clips } = annotationTables;

/** Returns the ids of the pages that have annotations of the kinds that an export draws. */
export async function listAnnotatedPageIds(database: Queryable, documentId: string): Promise<string[]> {
  function hasRows(table: typeof strokes | typeof memos | typeof clips, condition?: SQL): SQL {
    return exists(
      database
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.pageId, pages.id), condition)),
    );
  }

  const isAnnotated = or(hasRows(strokes, isNull(strokes.omrSessionId)), hasRows(memos), hasRows(clips));
  const rows = await database
    .select({ id: pages.id })
    .from(pages)
    .where(and(eq(pages.documentId, documentId), isAnnotated));
  return rows.map((row) => row.id);
}
