import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createDatabase, type Database, type SqlValue } from './database';
import { migrateDatabase } from './migrateDatabase';

export const DATABASE_NAME = 'galpi.db';

async function executeStatement(
  connection: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await connection.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalising a failed statement fails too, with a less specific message.
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  const database = createDatabase((sql, parameters) => executeStatement(connection, sql, parameters));
  await migrateDatabase(database);
  return database;
}
