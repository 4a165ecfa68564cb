import { and, eq, inArray, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../../domain/collections';
import type { VersionedKind } from '../../domain/recordKind';
import { ROWS_PER_STATEMENT, selectInBatches } from '../batchStatements';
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

/** Returns the version of each of the records that has one, by id. */
export async function listVersions(
  database: Queryable,
  kind: VersionedKind,
  recordIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await selectInBatches(recordIds, (batch) =>
    database
      .select()
      .from(recordVersions)
      .where(and(eq(recordVersions.kind, kind), inArray(recordVersions.recordId, batch))),
  );
  return new Map(rows.map(({ recordId, version }) => [recordId, version]));
}
