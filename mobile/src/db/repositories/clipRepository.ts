import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import type { Clip } from '../../domain/entities/clip';
import type { Queryable } from '../database';
import { clips } from '../schema/annotations';
import { pages } from '../schema/library';
import { STAGING_DOCUMENT_ID } from './stagedPageRepository';

export async function listDocumentClips(database: Queryable, documentId: string): Promise<Clip[]> {
  return database
    .select(getTableColumns(clips))
    .from(clips)
    .innerJoin(pages, eq(pages.id, clips.pageId))
    .where(eq(pages.documentId, documentId))
    .orderBy(pages.index, clips.createdAt);
}

/** Returns the clips that were taken from `fromDocId`, each with the id of the document that displays it. */
export async function listClipsFromSource(
  database: Queryable,
  fromDocId: string,
): Promise<{ clip: Clip; noteId: string }[]> {
  const rows = await database
    .select({ ...getTableColumns(clips), noteId: pages.documentId })
    .from(clips)
    .innerJoin(pages, eq(pages.id, clips.pageId))
    .where(and(eq(clips.fromDocId, fromDocId), ne(pages.documentId, STAGING_DOCUMENT_ID)));
  return rows.map(({ noteId, ...clip }) => ({ clip, noteId }));
}

export async function findClip(database: Queryable, id: string): Promise<Clip | null> {
  const [clip] = await database.select().from(clips).where(eq(clips.id, id));
  return clip ?? null;
}
