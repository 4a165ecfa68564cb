import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// `pageId` has no foreign key: a row outlives its page until its file has been deleted.
export const thumbnails = sqliteTable(
  'thumbnails',
  { pageId: text().primaryKey(), path: text().notNull(), usedAt: integer().notNull() },
  (table) => [index('thumbnails_used').on(table.usedAt)],
);
