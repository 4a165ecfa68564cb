import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { PAPER_FILE_KINDS } from '../../domain/papers/paperFile';

/** The cached catalogue. A record that the server withdraws is kept, because a downloaded copy needs its key. */
export const pastPapers = sqliteTable('past_papers', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<PastPaper>().notNull(),
  isPublished: integer({ mode: 'boolean' }).notNull(),
});

/** At most one row: the ETag of the response that `pastPapers` holds. */
export const catalogueVersions = sqliteTable('catalogue_versions', {
  entityTag: text().primaryKey(),
});

/** The downloads that have started and have neither finished nor been cancelled. */
export const pendingDownloads = sqliteTable('pending_downloads', {
  id: text().primaryKey(),
  paperId: text().notNull(),
  fileKind: text({ enum: PAPER_FILE_KINDS }).notNull(),
  title: text().notNull(),
  folderName: text().notNull(),
  /** The ETag of the bytes in the partial file. */
  entityTag: text(),
});
