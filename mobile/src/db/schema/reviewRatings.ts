import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { REVIEW_GRADES } from '../../domain/entities/reviewRating';

// `clipId` has no foreign key: ratings return with a clip whose deletion is undone, and backup can deliver them first.
export const reviewRatings = sqliteTable(
  'review_ratings',
  {
    id: text().primaryKey(),
    clipId: text().notNull(),
    grade: text({ enum: REVIEW_GRADES }).notNull(),
    ratedAt: integer().notNull(),
  },
  (table) => [index('review_ratings_clip').on(table.clipId, table.ratedAt)],
);
