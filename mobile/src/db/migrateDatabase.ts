import { sql } from 'drizzle-orm';
import type { Database } from './database';
import bundledMigrations from './migrations/statements.json';

export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`database version ${storedVersion} is newer than the supported version ${supportedVersion}`);
  }
}

/** Applies each pending migration in its own transaction. `PRAGMA user_version` holds the number applied. */
export async function migrateDatabase(database: Database, migrations: string[][] = bundledMigrations): Promise<void> {
  const [storedVersion] = await database.get<[number]>(sql`PRAGMA user_version`);
  if (storedVersion > migrations.length) throw new DatabaseVersionError(storedVersion, migrations.length);

  // A migration that rebuilds a table drops the old one, which would cascade with foreign keys enforced.
  await database.run(sql`PRAGMA foreign_keys = OFF`);
  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.run(sql.raw(statement));
      await transaction.run(sql.raw(`PRAGMA user_version = ${storedVersion + offset + 1}`));
    });
  }
  await database.run(sql`PRAGMA foreign_keys = ON`);
}
