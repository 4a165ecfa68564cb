import { DATABASE_NAME } from '@galpi/mobile/src/db/openDatabase';
import { openDatabaseAsync } from 'expo-sqlite';

/** Runs a SELECT statement. Nesting it in another one rejects any statement that writes. */
async function queryDatabase(selectSql: string): Promise<unknown[]> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  const rows = await connection.getAllAsync(`SELECT * FROM (${selectSql})`);
  // The connection is the app's own, so rows that are read during its transaction may not be committed yet.
  return (await connection.isInTransactionAsync()) ? queryDatabase(selectSql) : rows;
}

/** Lets end-to-end tests and the browser's console read what the app has saved. */
export function exposeDatabaseQuery(): void {
  Object.assign(globalThis, { queryDatabase });
}
