import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { VersionedKind } from '../../domain/recordKind';

/** A counter of changes per record. It outlives the record, which is how backup learns of a permanent deletion. */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    kind: text().$type<VersionedKind>().notNull(),
    recordId: text().notNull(),
    version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })],
);
