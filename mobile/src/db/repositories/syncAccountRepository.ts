import type { Queryable } from '../database';
import { remoteChanges, syncAccounts, syncedRecords } from '../schema/backup';

export type SyncAccount = typeof syncAccounts.$inferSelect;

export async function findSyncAccount(database: Queryable): Promise<SyncAccount | null> {
  const [syncAccount] = await database.select().from(syncAccounts);
  return syncAccount ?? null;
}

/** Forgets everything known about the server, so that the next sync reconciles every record. */
export async function resetSyncAccount(transaction: Queryable, account: Omit<SyncAccount, 'cursor'>): Promise<void> {
  await transaction.delete(syncedRecords);
  await transaction.delete(remoteChanges);
  await transaction.delete(syncAccounts);
  await transaction.insert(syncAccounts).values({ ...account, cursor: 0 });
}

export async function updateSyncCursor(transaction: Queryable, cursor: number): Promise<void> {
  await transaction.update(syncAccounts).set({ cursor });
}
