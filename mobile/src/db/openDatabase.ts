import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import { createCachingExecutor } from './statementCache';

export const DATABASE_NAME = 'galpi.db';

export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  const database = createDatabase(createCachingExecutor(connection));
  await migrateDatabase(database);
  return database;
}
