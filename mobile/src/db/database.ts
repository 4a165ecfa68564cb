import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

export type SqlValue = string | number | Uint8Array | null;

/** Runs one statement on a single SQLite connection, and returns its rows as arrays of column values. */
export type ExecuteSql = (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;

/** What a repository needs: either the database or the handle of an open transaction. */
export type Queryable = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database extends Queryable {
  /** Runs `operation` atomically. Inside it, use only `transaction`: a statement on the database would deadlock. */
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
}

function createQueryable(executeSql: ExecuteSql): Queryable {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeSql(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

async function rollBackTransaction(executeSql: ExecuteSql): Promise<void> {
  // SQLite rolls back by itself when the disk is full, and a second ROLLBACK would then fail and hide that error.
  // SAVEPOINT opens a transaction when none is open, so that ROLLBACK always has one to end.
  await executeSql('SAVEPOINT before_rollback', []);
  await executeSql('ROLLBACK', []);
}

/** Statements and whole transactions share one FIFO queue, so that a rollback never discards an unrelated write. */
export function createDatabase(executeSql: ExecuteSql): Database {
  const enqueue = pLimit(1);
  const transaction = createQueryable(executeSql);

  function runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      await executeSql('BEGIN', []);
      try {
        const result = await operation(transaction);
        await executeSql('COMMIT', []);
        return result;
      } catch (error) {
        await rollBackTransaction(executeSql);
        throw error;
      }
    });
  }

  const queuedQueryable = createQueryable((sql, parameters) => enqueue(executeSql, sql, parameters));
  return Object.assign(queuedQueryable, { runTransaction });
}
