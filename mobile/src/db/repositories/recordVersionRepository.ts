import { and, eq, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../../domain/collections';
import type { VersionedKind } from '../../domain/recordKind';
import { ROWS_PER_STATEMENT } from '../batchStatements';
import type { Queryable } from '../database';
import { recordVersions } from '../schema/recordVersions';

/** Marks the records for backup. Call it in the transaction that creates, changes or permanently deletes them. */
export async function incrementVersions(
  transaction: Queryable,
  kind: VersionedKind,
  recordIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(recordIds, ROWS_PER_STATEMENT)) {
    await transaction
      .insert(recordVersions)
      .values(batch.map((recordId) => ({ kind, recordId, version: 1 })))
      .onConflictDoUpdate({
        target: [recordVersions.kind, recordVersions.recordId],
        set: { version: sql`${recordVersions.version} + 1` },
      });
  }
}

/** Returns the number of changes made to the record on this device. */
export async function getVersion(database: Queryable, kind: VersionedKind, recordId: string): Promise<number> {
  const [row] = await database
    .select({ version: recordVersions.version })
    .from(recordVersions)
    .where(and(eq(recordVersions.kind, kind), eq(recordVersions.recordId, recordId)));
  return row?.version ?? 0;
}
