import type { ChangePage } from '../../api/backupApi';
import { saveRemoteChange } from '../../db/repositories/remoteChangeRepository';
import { findSyncAccount, resetSyncAccount, updateSyncCursor } from '../../db/repositories/syncAccountRepository';
import type { SyncContext } from './syncContext';

/** Stores the server's new changes for `pullRecord`, and returns the last page of the list. */
export async function fetchChanges(
  { database, backupApi, events }: SyncContext,
  accountId: string,
): Promise<ChangePage> {
  while (true) {
    const account = await findSyncAccount(database);
    if (account?.accountId !== accountId) throw new Error(`the library is not linked to accountId ${accountId}`);
    const page = await backupApi.listChanges(account.cursor, account.syncEpoch);

    if (page.syncEpoch !== account.syncEpoch) {
      await database.runTransaction((transaction) =>
        resetSyncAccount(transaction, { ...account, syncEpoch: page.syncEpoch }),
      );
      continue;
    }
    await database.runTransaction(async (transaction) => {
      for (const record of page.records) await saveRemoteChange(transaction, record);
      await updateSyncCursor(transaction, page.records.at(-1)?.revision ?? account.cursor);
    });
    if (page.records.length > 0) events.emit('recordsChanged', ['remoteChange']);
    if (!page.hasMore) return page;
  }
}
