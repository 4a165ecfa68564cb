import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { DOCUMENT_KINDS, type ReadingPosition } from '../../domain/entities/document';
import { PAGE_SOURCES, PAPER_SIZES, TEMPLATE_IDS } from '../../domain/entities/page';

// `parentId` and `folderId` have no foreign key: backup can deliver an item before its folder.
export const folders = sqliteTable('folders', {
  id: text().primaryKey(),
  name: text().notNull(),
  parentId: text(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
});

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    folderId: text(),
    title: text().notNull(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    pageCount: integer().notNull(),
    filePath: text(),
    thumbPath: text(),
    sourcePaperId: text(),
    conflictSourceId: text(),
    readingPosition: text({ mode: 'json' }).$type<ReadingPosition>(),
    lastOpenedAt: integer(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    deletedAt: integer(),
  },
  (table) => [index('documents_folder').on(table.folderId)],
);

export const pages = sqliteTable(
  'pages',
  {
    id: text().primaryKey(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    source: text({ enum: PAGE_SOURCES }).notNull(),
    sourceDocId: text(),
    filePath: text(),
    sourcePageIndex: integer(),
    templateId: text({ enum: TEMPLATE_IDS }),
    size: text({ enum: PAPER_SIZES }),
    width: real().notNull(),
    height: real().notNull(),
    backgroundColor: text().notNull(),
  },
  (table) => [
    index('pages_document_order').on(table.documentId, table.index),
    index('pages_file').on(table.filePath, table.sourcePageIndex),
  ],
);
