// Writes drizzle-kit's SQL files as one JSON array of statement lists, which Metro can bundle.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const statementLists = migrations.map((migration) => migration.sql.map((statement) => statement.trim()));
writeFileSync(`${MIGRATIONS_DIRECTORY}/statements.json`, `${JSON.stringify(statementLists, null, 2)}\n`);
