import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AttachmentKind } from '../../domain/documentContent';
import { documents } from './library';

const attachmentColumns = {
  id: text().primaryKey(),
  documentId: text()
    .notNull()
    .references(() => documents.id, { onDelete: 'cascade' }),
};

export const outlineEntries = sqliteTable(
  'outline_entries',
  {
    ...attachmentColumns,
    targetPageId: text().notNull(),
    title: text().notNull(),
    depth: integer().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('outline_entries_document').on(table.documentId)],
);

export const lectureLinks = sqliteTable(
  'lecture_links',
  { ...attachmentColumns, title: text().notNull(), url: text().notNull(), createdAt: integer().notNull() },
  (table) => [index('lecture_links_document').on(table.documentId)],
);

export const attachmentTables = { outlineEntries, lectureLinks } satisfies Record<AttachmentKind, unknown>;
