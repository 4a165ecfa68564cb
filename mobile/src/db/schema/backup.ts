import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { BackupKind, PendingMutation, RecordContent } from '../../domain/backup/backupRecord';
import { strokeColumns } from './annotations';
import { pages } from './library';

/** The account that this library is backed up to. There is at most one row. */
export const syncAccounts = sqliteTable('sync_accounts', {
  accountId: text().primaryKey(),
  email: text().notNull(),
  syncEpoch: text(),
  /** The last revision that has been stored in `remoteChanges`. */
  cursor: integer().notNull(),
});

export const syncedRecords = sqliteTable(
  'synced_records',
  {
    kind: text().$type<BackupKind>().notNull(),
    recordId: text().notNull(),
    /** The server revision that the local record derives from. */
    baseRevision: integer().notNull().default(0),
    /** The local version that the server has received. A later local version needs uploading. */
    syncedVersion: integer().notNull().default(0),
    pendingMutation: text({ mode: 'json' }).$type<PendingMutation>(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })],
);

/** Server records that have been listed but not yet applied. */
export const remoteChanges = sqliteTable(
  'remote_changes',
  {
    kind: text().notNull(),
    recordId: text().notNull(),
    revision: integer().notNull(),
    /** The title of a live document; otherwise null. */
    title: text(),
    content: text({ mode: 'json' }).$type<RecordContent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })],
);

/** The chunk hashes of a page's annotations, valid while the page has `pageVersion`. */
export const pageChunks = sqliteTable('page_chunks', {
  id: text()
    .primaryKey()
    .references(() => pages.id, { onDelete: 'cascade' }),
  pageVersion: integer().notNull(),
  hashes: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** The chunk hashes of a stored file, which is immutable. */
export const fileChunks = sqliteTable('file_chunks', {
  path: text().primaryKey(),
  hashes: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** The downloaded strokes of the document that is about to be replaced. Their pages may not exist yet. */
export const stagedStrokes = sqliteTable('staged_strokes', { ...strokeColumns, pageId: text().notNull() });
