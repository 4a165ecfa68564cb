import { and, eq, gt, sql } from 'drizzle-orm';
import type { BackupKind, RecordKey } from '../../domain/backup/backupRecord';
import type { Queryable } from '../database';
import { syncedRecords } from '../schema/backup';
import { recordVersions } from '../schema/recordVersions';

export type SyncState = Omit<typeof syncedRecords.$inferSelect, keyof RecordKey>;

export async function getSyncState(database: Queryable, { kind, recordId }: RecordKey): Promise<SyncState> {
  const [state] = await database
    .select()
    .from(syncedRecords)
    .where(and(eq(syncedRecords.kind, kind), eq(syncedRecords.recordId, recordId)));
  return state ?? { baseRevision: 0, syncedVersion: 0, pendingMutation: null };
}

export async function updateSyncState(
  database: Queryable,
  { kind, recordId }: RecordKey,
  fields: Partial<SyncState>,
): Promise<void> {
  await database
    .insert(syncedRecords)
    .values({ kind, recordId, ...fields })
    .onConflictDoUpdate({ target: [syncedRecords.kind, syncedRecords.recordId], set: fields });
}

/** Returns the records that have changed, or been deleted, since the server last received them. */
export async function listUnsyncedIds(database: Queryable, kind: BackupKind): Promise<string[]> {
  const rows = await database
    .select({ recordId: recordVersions.recordId })
    .from(recordVersions)
    .leftJoin(syncedRecords, and(eq(syncedRecords.kind, kind), eq(syncedRecords.recordId, recordVersions.recordId)))
    .where(
      and(eq(recordVersions.kind, kind), gt(recordVersions.version, sql`coalesce(${syncedRecords.syncedVersion}, 0)`)),
    );
  return rows.map((row) => row.recordId);
}
