import type { Stroke } from '../../domain/entities/stroke';
import { upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { strokes } from '../schema/annotations';
import { stagedStrokes } from '../schema/backup';

export async function insertStagedStrokes(database: Queryable, rows: readonly Stroke[]): Promise<void> {
  await upsertRows(database, stagedStrokes, rows);
}

export async function deleteStagedStrokes(database: Queryable): Promise<void> {
  await database.delete(stagedStrokes);
}

/** Moves the staged strokes to their pages inside SQLite, so that no row passes through JavaScript. */
export async function moveStagedStrokes(transaction: Queryable): Promise<void> {
  await transaction.insert(strokes).select(transaction.select().from(stagedStrokes));
  await deleteStagedStrokes(transaction);
}
