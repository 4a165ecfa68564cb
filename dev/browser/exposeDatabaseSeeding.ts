import { DATABASE_NAME } from '@galpi/mobile/src/db/openDatabase';
import { openDatabaseAsync } from 'expo-sqlite';

/** The app is not notified of the rows, so reload it afterwards. */
async function seedDatabase(sqlScript: string): Promise<void> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync(sqlScript);
}

/** Lets benchmarks store more content than a pen could draw in the time of a run. */
export function exposeDatabaseSeeding(): void {
  Object.assign(globalThis, { seedDatabase });
}
