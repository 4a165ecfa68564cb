import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { ExecuteSql, SqlValue } from './database';

export const MAX_CACHED_STATEMENT_COUNT = 32;

async function executeStatement(statement: SQLiteStatement, parameters: SqlValue[]): Promise<SqlValue[][]> {
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } catch (error) {
    // Finalising a failed statement fails too, with a less specific message.
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
}

/** Reuses recent statements, because preparing and finalising one are each a round trip to the database's thread. */
export function createCachingExecutor(connection: Pick<SQLiteDatabase, 'prepareAsync'>): ExecuteSql {
  /** Ordered from least to most recently used. A statement that is running or has failed is not listed. */
  const idleStatements = new Map<string, SQLiteStatement>();

  async function finalizeOldestStatements(): Promise<void> {
    for (const [sql, statement] of idleStatements) {
      if (idleStatements.size < MAX_CACHED_STATEMENT_COUNT) return;
      idleStatements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function prepareStatement(sql: string): Promise<SQLiteStatement> {
    await finalizeOldestStatements();
    return connection.prepareAsync(sql);
  }

  return async (sql, parameters) => {
    const statement = idleStatements.get(sql) ?? (await prepareStatement(sql));
    idleStatements.delete(sql);
    const rows = await executeStatement(statement, parameters);
    idleStatements.set(sql, statement);
    return rows;
  };
}
