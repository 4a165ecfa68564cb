import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { bytes } from './columns';

/** The text of a PDF page. It is keyed by file, so that every document that shows the page shares it. */
export const pageTexts = sqliteTable(
  'page_texts',
  {
    id: integer().primaryKey(),
    filePath: text().notNull(),
    sourcePageIndex: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [uniqueIndex('page_texts_page').on(table.filePath, table.sourcePageIndex)],
);

/** A search reads the key of only those pages whose filter it passes. A scanned page has an empty key. */
export const pageSearchKeys = sqliteTable('page_search_keys', {
  pageTextId: integer()
    .primaryKey()
    .references(() => pageTexts.id, { onDelete: 'cascade' }),
  searchKey: text().notNull(),
});

/** The Bloom filter of each key, in a table of its own so that a search reads a small part of the index from disk. */
export const pageSearchFilters = sqliteTable('page_search_filters', {
  pageTextId: integer()
    .primaryKey()
    .references(() => pageTexts.id, { onDelete: 'cascade' }),
  bits: bytes().notNull(),
});
