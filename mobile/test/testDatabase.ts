import initSqlJs from 'sql.js';
import { createDatabase, type ExecuteSql } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrateDatabase';

/** Opens an empty in-memory SQLite database. Wrap the result to inject faults. */
export async function createSqlExecutor(): Promise<ExecuteSql> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  return async (sql, parameters) => connection.exec(sql, parameters)[0]?.values ?? [];
}

export async function createTestDatabase(executeSql?: ExecuteSql) {
  const database = createDatabase(executeSql ?? (await createSqlExecutor()));
  await migrateDatabase(database);
  return database;
}
