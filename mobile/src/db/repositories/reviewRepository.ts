import { and, count, eq, getTableColumns, inArray, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { ReviewRating } from '../../domain/entities/reviewRating';
import type { CardClip } from '../../domain/review/reviewQueue';
import type { ReviewEvent } from '../../domain/review/reviewSchedule';
import type { SizedClip } from '../../domain/review/scratchPage';
import { selectInBatches } from '../batchStatements';
import type { Queryable } from '../database';
import { clips } from '../schema/annotations';
import { documents, pages } from '../schema/library';
import { reviewRatings } from '../schema/reviewRatings';

const IS_CARD_CLIP = and(eq(clips.role, 'question'), isNull(clips.firstClipId), isNull(documents.deletedAt));

/** Returns the first clip of each question in the documents that are not in Trash, originals before copies. */
export async function listCardClips(database: Queryable): Promise<CardClip[]> {
  const { id, createdAt, imagePath, fromDocId, fromPageId, sourceRect, questionNumber, sourceLabel } = clips;
  return database
    .select({
      id,
      createdAt,
      imagePath,
      fromDocId,
      fromPageId,
      sourceRect,
      questionNumber,
      sourceLabel,
      noteId: pages.documentId,
    })
    .from(clips)
    .innerJoin(pages, eq(pages.id, clips.pageId))
    .innerJoin(documents, eq(documents.id, pages.documentId))
    .where(IS_CARD_CLIP)
    .orderBy(createdAt, documents.conflictSourceId, pages.sourceDocId, id);
}

export async function hasCardClips(database: Queryable): Promise<boolean> {
  const rows = await database
    .select({ id: clips.id })
    .from(clips)
    .innerJoin(pages, eq(pages.id, clips.pageId))
    .innerJoin(documents, eq(documents.id, pages.documentId))
    .where(IS_CARD_CLIP)
    .limit(1);
  return rows.length > 0;
}

/** Returns the clip `firstClipId` of a note and the clips that continue it, in reading order. */
export async function listClipParts(database: Queryable, noteId: string, firstClipId: string): Promise<SizedClip[]> {
  return database
    .select({
      ...getTableColumns(clips),
      width: sql<number>`${clips.w} * ${pages.width}`,
      height: sql<number>`${clips.h} * ${pages.height}`,
    })
    .from(clips)
    .innerJoin(pages, eq(pages.id, clips.pageId))
    .where(and(eq(pages.documentId, noteId), or(eq(clips.id, firstClipId), eq(clips.firstClipId, firstClipId))))
    .orderBy(clips.createdAt);
}

/** Returns the ratings of every clip that has one of `imagePaths`, also of clips in Trash. */
export function listImageRatings(
  database: Queryable,
  imagePaths: readonly string[],
): Promise<(ReviewEvent & { imagePath: string })[]> {
  return selectInBatches(imagePaths, (batch) =>
    database
      .select({ imagePath: clips.imagePath, grade: reviewRatings.grade, time: reviewRatings.ratedAt })
      .from(clips)
      .innerJoin(reviewRatings, eq(reviewRatings.clipId, clips.id))
      .where(inArray(clips.imagePath, batch)),
  );
}

/** Returns the number of ratings of each reviewed question in a document and its copies, by the id of its first clip. */
export async function countReviews(database: Queryable, documentId: string): Promise<Map<string, number>> {
  const ratedClips = alias(clips, 'rated_clips');
  const rows = await database
    .select({ clipId: clips.id, reviewCount: count() })
    .from(clips)
    .innerJoin(pages, eq(pages.id, clips.pageId))
    .innerJoin(ratedClips, eq(ratedClips.imagePath, clips.imagePath))
    .innerJoin(reviewRatings, eq(reviewRatings.clipId, ratedClips.id))
    .where(eq(pages.documentId, documentId))
    .groupBy(clips.id);
  return new Map(rows.map(({ clipId, reviewCount }) => [clipId, reviewCount]));
}

export async function insertRating(database: Queryable, rating: ReviewRating): Promise<void> {
  await database.insert(reviewRatings).values(rating);
}

export async function deleteRating(database: Queryable, id: string): Promise<void> {
  await database.delete(reviewRatings).where(eq(reviewRatings.id, id));
}
