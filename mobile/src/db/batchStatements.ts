import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoBatches } from '../domain/collections';
import type { Queryable } from './database';

/** Keeps a statement below SQLite's limit of 32,766 parameters, and short enough not to delay input. */
export const ROWS_PER_STATEMENT = 250;

export type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** Inserts `rows`, and updates those whose id exists. Unlike REPLACE, this never triggers a cascading delete. */
export async function upsertRows(
  database: Queryable,
  table: TableWithId,
  rows: readonly { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const updatedKeys = Object.keys(getTableColumns(table)).filter((key) => key !== 'id');
  const set = Object.fromEntries(updatedKeys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]));
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await database.insert(table).values(batch).onConflictDoUpdate({ target: table.id, set });
  }
}

export async function deleteRows(database: Queryable, table: TableWithId, ids: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids, ROWS_PER_STATEMENT)) {
    await database.delete(table).where(inArray(table.id, batch));
  }
}

/** Runs `selectRows` for each batch of `keys`, and concatenates the results. */
export async function selectInBatches<Key, Row>(
  keys: readonly Key[],
  selectRows: (batch: Key[]) => PromiseLike<Row[]>,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const batch of splitIntoBatches(keys, ROWS_PER_STATEMENT)) results.push(await selectRows(batch));
  return results.flat();
}
