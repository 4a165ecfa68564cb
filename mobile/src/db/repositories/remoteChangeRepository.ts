import { and, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { BackupKind, RecordContent, RecordKey, RemoteRecord } from '../../domain/backup/backupRecord';
import type { Queryable } from '../database';
import { remoteChanges } from '../schema/backup';
import { documents } from '../schema/library';

export interface RemoteChange {
  revision: number;
  content: RecordContent;
}

export interface ArrivingDocument {
  id: string;
  title: string;
}

function matchKey({ kind, recordId }: RecordKey): SQL | undefined {
  return and(eq(remoteChanges.kind, kind), eq(remoteChanges.recordId, recordId));
}

export async function saveRemoteChange(
  transaction: Queryable,
  { kind, id, revision, ...content }: RemoteRecord,
): Promise<void> {
  const { metadata } = content;
  const title = kind === 'document' && metadata?.deletedAt === null ? String(metadata.title) : null;
  const fields = { revision, title, content };
  await transaction
    .insert(remoteChanges)
    .values({ kind, recordId: id, ...fields })
    .onConflictDoUpdate({ target: [remoteChanges.kind, remoteChanges.recordId], set: fields });
}

export async function findRemoteChange(database: Queryable, key: RecordKey): Promise<RemoteChange | null> {
  const [change] = await database.select().from(remoteChanges).where(matchKey(key));
  return change ?? null;
}

/** Lists the latest changes first, so that a restore starts with what the user is working on. */
export async function listRemoteChangeIds(database: Queryable, kind: BackupKind): Promise<string[]> {
  const rows = await database
    .select({ recordId: remoteChanges.recordId })
    .from(remoteChanges)
    .where(eq(remoteChanges.kind, kind))
    .orderBy(desc(remoteChanges.revision));
  return rows.map((row) => row.recordId);
}

export async function deleteRemoteChange(database: Queryable, key: RecordKey): Promise<void> {
  await database.delete(remoteChanges).where(matchKey(key));
}

/** Returns the documents that are in the backup but not yet on this device. */
export async function listArrivingDocuments(database: Queryable): Promise<ArrivingDocument[]> {
  const rows = await database
    .select({ id: remoteChanges.recordId, title: remoteChanges.title })
    .from(remoteChanges)
    .leftJoin(documents, eq(documents.id, remoteChanges.recordId))
    .where(and(isNotNull(remoteChanges.title), isNull(documents.id)))
    .orderBy(desc(remoteChanges.revision));
  return rows as ArrivingDocument[];
}

/** Returns the ids of the document's conflict copies that are in the backup but not yet on this device. */
export async function listArrivingCopyIds(database: Queryable, documentId: string): Promise<string[]> {
  const conflictSourceId = sql`json_extract(${remoteChanges.content}, '$.metadata.conflictSourceId')`;
  const rows = await database
    .select({ id: remoteChanges.recordId })
    .from(remoteChanges)
    .leftJoin(documents, eq(documents.id, remoteChanges.recordId))
    .where(and(isNull(documents.id), eq(conflictSourceId, documentId)));
  return rows.map((row) => row.id);
}
