import { eq } from 'drizzle-orm';
import type { Page } from '../../domain/entities/page';
import { deleteRows, upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { documents, pages } from '../schema/library';

/**
 * The hidden document that owns pages while backup writes or deletes them in many short transactions. Its `deletedAt`
 * excludes it from queries of the library; a query that includes Trash must exclude this id.
 */
export const STAGING_DOCUMENT_ID = 'staging';

async function insertStagingDocument(database: Queryable): Promise<void> {
  await database
    .insert(documents)
    .values({
      id: STAGING_DOCUMENT_ID,
      title: '',
      kind: 'note',
      pageCount: 0,
      createdAt: 0,
      updatedAt: 0,
      deletedAt: 0,
    })
    .onConflictDoNothing();
}

export async function deleteStagingDocument(database: Queryable): Promise<void> {
  await deleteRows(database, documents, [STAGING_DOCUMENT_ID]);
}

export async function insertStagedPages(database: Queryable, rows: readonly Page[]): Promise<void> {
  const stagedRows = rows.map((page) => ({ ...page, documentId: STAGING_DOCUMENT_ID }));
  await insertStagingDocument(database);
  await upsertRows(database, pages, stagedRows);
}

export async function deleteStagedPages(database: Queryable, pageIds: readonly string[]): Promise<void> {
  await deleteRows(database, pages, pageIds);
}

export async function movePagesToStaging(transaction: Queryable, documentId: string): Promise<void> {
  await insertStagingDocument(transaction);
  await transaction.update(pages).set({ documentId: STAGING_DOCUMENT_ID }).where(eq(pages.documentId, documentId));
}

export async function movePagesFromStaging(transaction: Queryable, documentId: string): Promise<void> {
  await transaction.update(pages).set({ documentId }).where(eq(pages.documentId, STAGING_DOCUMENT_ID));
}
