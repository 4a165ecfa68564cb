import { sql } from 'drizzle-orm';
import { createSqlExecutor } from '../../test/testDatabase';
import { createDatabase } from './database';
import { DatabaseVersionError, migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = ['CREATE TABLE numbers (value INTEGER)'];
const INSERT_ROW = ['INSERT INTO numbers VALUES (1)'];

async function createNumberDatabase() {
  const database = createDatabase(await createSqlExecutor());
  await migrateDatabase(database, [CREATE_TABLE]);
  return database;
}

test('a rollback keeps a write that was issued during the transaction', async () => {
  const database = await createNumberDatabase();
  const failingTransaction = database.runTransaction(async (transaction) => {
    await transaction.run(sql`INSERT INTO numbers VALUES (1)`);
    throw new Error('injected failure');
  });
  await Promise.allSettled([failingTransaction, database.run(sql`INSERT INTO numbers VALUES (2)`)]);
  expect(await database.all(sql`SELECT value FROM numbers`)).toEqual([[2]]);
});

test('reports the original error when SQLite has already rolled back', async () => {
  const database = await createNumberDatabase();
  const failingTransaction = database.runTransaction(async (transaction) => {
    await transaction.run(sql`ROLLBACK`);
    throw new Error('database or disk is full');
  });
  await expect(failingTransaction).rejects.toThrow('database or disk is full');
});

test('applies each migration once', async () => {
  const database = await createNumberDatabase();
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);
  expect(await database.all(sql`SELECT value FROM numbers`)).toEqual([[1]]);
});

test('a failing migration changes nothing', async () => {
  const database = await createNumberDatabase();
  await expect(migrateDatabase(database, [CREATE_TABLE, [...INSERT_ROW, 'NOT SQL']])).rejects.toThrow();
  expect(await database.all(sql`SELECT value FROM numbers`)).toEqual([]);
});

test('refuses a database from a newer app version', async () => {
  const database = await createNumberDatabase();
  await expect(migrateDatabase(database, [])).rejects.toThrow(DatabaseVersionError);
});
