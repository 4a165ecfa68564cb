import { and, count, desc, eq, inArray, isNotNull, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../../domain/collections';
import type { Document } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import { sortByName } from '../../domain/library/itemNames';
import type { LibraryScope } from '../../domain/library/libraryItems';
import type { LibrarySortOrder } from '../../domain/settings';
import { ROWS_PER_STATEMENT, selectInBatches } from '../batchStatements';
import type { Queryable } from '../database';
import { documents, pages } from '../schema/library';
import { STAGING_DOCUMENT_ID } from './stagedPageRepository';

const NO_LIMIT = -1;

export type DocumentSummary = Pick<Document, 'id' | 'title' | 'pageCount'>;

export interface DocumentListOptions {
  scope: LibraryScope;
  sortOrder: LibrarySortOrder;
  limit?: number;
}

/** A document that has never been opened sorts by its creation, so that a new import appears first. */
const DATE_SORT_KEYS = {
  lastOpened: sql`coalesce(${documents.lastOpenedAt}, ${documents.createdAt})`,
  lastModified: documents.updatedAt,
};

function buildScopeCondition(scope: LibraryScope): SQL | undefined {
  return and(
    isNull(documents.deletedAt),
    scope.kind === 'folder' ? eq(documents.folderId, scope.folderId) : undefined,
    scope.kind === 'recent' ? isNotNull(documents.lastOpenedAt) : undefined,
  );
}

/** Returns the documents that exist, in the order of `ids`. */
export async function listDocumentsByIds(database: Queryable, ids: readonly string[]): Promise<Document[]> {
  const rows = await selectInBatches(ids, (batch) =>
    database.select().from(documents).where(inArray(documents.id, batch)),
  );
  const documentsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => documentsById.get(id) ?? []);
}

export async function listDocumentSummaries(database: Queryable, scope: LibraryScope): Promise<DocumentSummary[]> {
  return database
    .select({ id: documents.id, title: documents.title, pageCount: documents.pageCount })
    .from(documents)
    .where(buildScopeCondition(scope))
    .orderBy(desc(DATE_SORT_KEYS.lastOpened));
}

/** Returns the first `limit` documents of the scope. Documents in Trash are in no scope. */
export async function listDocuments(
  database: Queryable,
  { scope, sortOrder, limit }: DocumentListOptions,
): Promise<Document[]> {
  if (sortOrder === 'name') {
    // SQLite has no natural-order collation.
    const summaries = sortByName(await listDocumentSummaries(database, scope), (row) => row.title);
    return listDocumentsByIds(
      database,
      summaries.slice(0, limit).map((row) => row.id),
    );
  }
  return database
    .select()
    .from(documents)
    .where(buildScopeCondition(scope))
    .orderBy(desc(DATE_SORT_KEYS[sortOrder]), documents.id)
    .limit(limit ?? NO_LIMIT);
}

/** Returns the number of documents directly in each folder, excluding those in Trash. */
export async function countDocumentsByFolder(database: Queryable): Promise<Map<string | null, number>> {
  const rows = await database
    .select({ folderId: documents.folderId, documentCount: count() })
    .from(documents)
    .where(isNull(documents.deletedAt))
    .groupBy(documents.folderId);
  return new Map(rows.map((row) => [row.folderId, row.documentCount]));
}

export async function listDocumentIdsInFolders(database: Queryable, folderIds: readonly string[]): Promise<string[]> {
  const rows = await selectInBatches(folderIds, (batch) =>
    database
      .select({ id: documents.id })
      .from(documents)
      .where(and(inArray(documents.folderId, batch), isNull(documents.deletedAt))),
  );
  return rows.map((row) => row.id);
}

export async function listTrashedDocuments(database: Queryable): Promise<Document[]> {
  return database
    .select()
    .from(documents)
    .where(and(isNotNull(documents.deletedAt), ne(documents.id, STAGING_DOCUMENT_ID)));
}

export async function updateDocuments(
  database: Queryable,
  ids: readonly string[],
  fields: Partial<Omit<Document, 'id'>>,
): Promise<void> {
  for (const batch of splitIntoBatches(ids, ROWS_PER_STATEMENT)) {
    await database.update(documents).set(fields).where(inArray(documents.id, batch));
  }
}

export async function findFirstPage(database: Queryable, documentId: string): Promise<Page | null> {
  const [page] = await database
    .select()
    .from(pages)
    .where(and(eq(pages.documentId, documentId), eq(pages.index, 0)));
  return page ?? null;
}
