import { eq } from 'drizzle-orm';
import type { BackupKind } from '../../domain/backup/backupRecord';
import { folderSchema } from '../../domain/entities/folder';
import { omrSessionSchema } from '../../domain/entities/omrSession';
import { reviewRatingSchema } from '../../domain/entities/reviewRating';
import { deleteRows, upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { folders } from '../schema/library';
import { omrSessions } from '../schema/omrSessions';
import { reviewRatings } from '../schema/reviewRatings';

/** The kinds of backup record that consist of one table row. */
export type SingleRowKind = Exclude<BackupKind, 'document'>;

const RECORD_TYPES = {
  folder: { table: folders, schema: folderSchema },
  omrSession: { table: omrSessions, schema: omrSessionSchema },
  reviewRating: { table: reviewRatings, schema: reviewRatingSchema },
} satisfies Record<SingleRowKind, unknown>;

export async function findSingleRowRecord(
  database: Queryable,
  kind: SingleRowKind,
  id: string,
): Promise<{ fields: Record<string, unknown>; updatedAt: number } | null> {
  const { table, schema } = RECORD_TYPES[kind];
  const [row] = await database.select().from(table).where(eq(table.id, id));
  if (!row) return null;
  const fields = schema.parse(row);
  return { fields, updatedAt: 'updatedAt' in fields ? fields.updatedAt : fields.ratedAt };
}

/** Validates and stores `fields`, or deletes the row when they are null. */
export async function replaceSingleRowRecord(
  transaction: Queryable,
  kind: SingleRowKind,
  id: string,
  fields: Record<string, unknown> | null,
): Promise<void> {
  const { table, schema } = RECORD_TYPES[kind];
  if (fields) await upsertRows(transaction, table, [schema.parse({ ...fields, id })]);
  else await deleteRows(transaction, table, [id]);
}
