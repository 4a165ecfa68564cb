import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoBatches } from '../domain/collections';
import type { Queryable } from './database';

/** Keeps a statement below SQLite's limit of 32,766 parameters, and short enough not to delay input. */
export const ROWS_PER_STATEMENT = 250;

export type TableWithId = SQLiteTable & { id: SQLiteColumn };

/**
 * Inserts `rows`, and updates those whose id exists. Unlike REPLACE, this never triggers a cascading delete. An absent
 * field is stored as NULL.
 */
export async function upsertRows(
  database: Queryable,
  table: TableWithId,
  rows: readonly { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const assignments = columnNames.filter((name) => name !== '"id"').map((name) => `${name} = excluded.${name}`);
  const listValues = (row: Record<string, unknown>): unknown[] =>
    columns.map(([key, column]) => ((row[key] ?? null) === null ? null : column.mapToDriverValue(row[key])));

  // Without a JIT, drizzle's insert builder takes several times as long as this template.
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await database.run(
      sql`insert into ${table} (${sql.raw(columnNames.join())}) values ${sql.join(batch.map(listValues), sql`,`)}
      on conflict (id) do update set ${sql.raw(assignments.join())}`,
    );
  }
}

/** Runs `select().from(table)` for a result of thousands of rows, which drizzle maps too slowly without a JIT. */
export async function selectTableRows<Table extends SQLiteTable>(
  table: Table,
  query: { values(): Promise<unknown[][]> },
): Promise<Table['$inferSelect'][]> {
  const fields = Object.entries(getTableColumns(table)).map(([key, column], index) => ({ key, column, index }));
  return (await query.values()).map((values) => {
    const row: Record<string, unknown> = {};
    for (const { key, column, index } of fields) {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    }
    return row;
  });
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
