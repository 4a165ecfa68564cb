import { between, sql } from 'drizzle-orm';
import type { Stroke } from '../../domain/entities/stroke';
import { upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { strokes } from '../schema/annotations';
import { stagedStrokes } from '../schema/backup';

/** The rowids of consecutive staged strokes, both inclusive. */
export interface StagedRange {
  firstRowId: number;
  lastRowId: number;
}

async function getLastRowId(database: Queryable): Promise<number> {
  const [rowId] = await database.get<[number | null]>(sql`select max(rowid) from ${stagedStrokes}`);
  return rowId ?? 0;
}

export async function insertStagedStrokes(database: Queryable, rows: readonly Stroke[]): Promise<StagedRange> {
  const firstRowId = (await getLastRowId(database)) + 1;
  await upsertRows(database, stagedStrokes, rows);
  return { firstRowId, lastRowId: await getLastRowId(database) };
}

export async function deleteStagedStrokes(database: Queryable): Promise<void> {
  await database.delete(stagedStrokes);
}

/** Copies staged strokes to their pages inside SQLite, so that no row passes through JavaScript. */
export async function copyStagedStrokes(transaction: Queryable, { firstRowId, lastRowId }: StagedRange): Promise<void> {
  const isInRange = between(sql`rowid`, firstRowId, lastRowId);
  await transaction.insert(strokes).select(transaction.select().from(stagedStrokes).where(isInRange));
}
