import { and, eq } from 'drizzle-orm';
import { upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { fileChunks, pageChunks } from '../schema/backup';
import { pages } from '../schema/library';
import { recordVersions } from '../schema/recordVersions';
import { incrementVersions, listVersions } from './recordVersionRepository';

/** Returns the chunk hashes of each page's annotations by page id: empty for none, and null when they are unknown. */
export async function listPageHashes(database: Queryable, documentId: string): Promise<Map<string, string[] | null>> {
  const rows = await database
    .select({ pageId: pages.id, version: recordVersions.version, hashes: pageChunks.hashes })
    .from(pages)
    .leftJoin(recordVersions, and(eq(recordVersions.kind, 'page'), eq(recordVersions.recordId, pages.id)))
    .leftJoin(pageChunks, and(eq(pageChunks.id, pages.id), eq(pageChunks.pageVersion, recordVersions.version)))
    .where(eq(pages.documentId, documentId));
  // A page without a version has never been annotated.
  return new Map(rows.map(({ pageId, version, hashes }) => [pageId, version === null ? [] : hashes]));
}

export async function savePageHashes(
  database: Queryable,
  entries: readonly (typeof pageChunks.$inferInsert)[],
): Promise<void> {
  await upsertRows(database, pageChunks, entries);
}

/** Increments the version of each downloaded page, and caches its hashes for that version where they are known. */
export async function recordPageChanges(
  transaction: Queryable,
  changedPages: readonly { pageId: string; hashes: string[] | null }[],
): Promise<void> {
  const pageIds = changedPages.map((page) => page.pageId);
  await incrementVersions(transaction, 'page', pageIds);
  const versionsByPageId = await listVersions(transaction, 'page', pageIds);
  const entries = changedPages.flatMap(({ pageId, hashes }) =>
    hashes ? { id: pageId, pageVersion: versionsByPageId.get(pageId) ?? 0, hashes } : [],
  );
  await savePageHashes(transaction, entries);
}

export async function findFileHashes(database: Queryable, path: string): Promise<string[] | null> {
  const [row] = await database.select().from(fileChunks).where(eq(fileChunks.path, path));
  return row?.hashes ?? null;
}

export async function saveFileHashes(database: Queryable, path: string, hashes: string[]): Promise<void> {
  await database.insert(fileChunks).values({ path, hashes }).onConflictDoNothing();
}
