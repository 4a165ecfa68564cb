import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AnnotationKind } from '../../domain/documentContent';
import { CLIP_ROLES } from '../../domain/entities/clip';
import { STROKE_TOOLS } from '../../domain/entities/stroke';
import type { Rect } from '../../domain/geometry';
import { bytes } from './columns';
import { pages } from './library';

const annotationColumns = {
  id: text().primaryKey(),
  pageId: text()
    .notNull()
    .references(() => pages.id, { onDelete: 'cascade' }),
  createdAt: integer().notNull(),
};

const rectColumns = { x: real().notNull(), y: real().notNull(), w: real().notNull(), h: real().notNull() };

export const strokeColumns = {
  ...annotationColumns,
  tool: text({ enum: STROKE_TOOLS }).notNull(),
  color: text().notNull(),
  width: real().notNull(),
  points: bytes().notNull(),
  omrSessionId: text(),
};

export const strokes = sqliteTable('strokes', strokeColumns, (table) => [
  index('strokes_page').on(table.pageId, table.createdAt),
]);

export const memos = sqliteTable(
  'memos',
  { ...annotationColumns, ...rectColumns, text: text().notNull(), color: text().notNull(), fontSize: real().notNull() },
  (table) => [index('memos_page').on(table.pageId)],
);

export const clips = sqliteTable(
  'clips',
  {
    ...annotationColumns,
    ...rectColumns,
    imagePath: text().notNull(),
    fromDocId: text().notNull(),
    fromPageId: text().notNull(),
    sourceRect: text({ mode: 'json' }).$type<Rect>().notNull(),
    sourceLabel: text().notNull(),
    role: text({ enum: CLIP_ROLES }).notNull(),
    isWide: integer({ mode: 'boolean' }).notNull(),
    firstClipId: text(),
    passageClipId: text(),
    questionNumber: integer(),
    answer: text(),
  },
  (table) => [index('clips_page').on(table.pageId)],
);

export const links = sqliteTable(
  'links',
  { ...annotationColumns, ...rectColumns, targetDocId: text().notNull(), targetPageId: text().notNull() },
  (table) => [index('links_page').on(table.pageId)],
);

export const masks = sqliteTable('masks', { ...annotationColumns, ...rectColumns }, (table) => [
  index('masks_page').on(table.pageId),
]);

export const bookmarks = sqliteTable('bookmarks', annotationColumns, (table) => [
  index('bookmarks_page').on(table.pageId),
]);

export const annotationTables = { strokes, memos, clips, links, masks, bookmarks } satisfies Record<
  AnnotationKind,
  unknown
>;
