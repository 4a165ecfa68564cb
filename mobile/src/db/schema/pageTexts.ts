import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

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

/** A table of its own, so that a search reads only the keys from disk. A scanned page has an empty key. */
export const pageSearchKeys = sqliteTable('page_search_keys', {
  pageTextId: integer()
    .primaryKey()
    .references(() => pageTexts.id, { onDelete: 'cascade' }),
  searchKey: text().notNull(),
});
