import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupByKey, splitIntoBatches } from '../../domain/collections';
import { applyPageEdit, type DocumentEdit, getRemovedIds } from '../../domain/documentEdit';
import type { Page } from '../../domain/entities/page';
import { deleteRows, ROWS_PER_STATEMENT, upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { pages } from '../schema/library';

type PageIdentity = [id: string, index: number, sourcePageIndex: number | null];

interface PageGroup extends Omit<Page, 'id' | 'index' | 'sourcePageIndex'> {
  /** An array of `PageIdentity`. */
  identitiesJson: string;
}

function expandPageGroup({ identitiesJson, ...sharedFields }: PageGroup): Page[] {
  const identities: PageIdentity[] = JSON.parse(identitiesJson);
  return identities.map(([id, index, sourcePageIndex]) => ({ id, index, sourcePageIndex, ...sharedFields }));
}

/**
 * Returns the pages in order. The driver converts each value separately, which is slow for thousands of rows, so pages
 * that differ only in their `PageIdentity` are read as one row.
 */
export async function listPages(database: Queryable, documentId: string): Promise<Page[]> {
  const { id, index, sourcePageIndex, ...sharedColumns } = getTableColumns(pages);
  const identitiesJson = sql<string>`json_group_array(json_array(${id}, ${index}, ${sourcePageIndex}))`;
  const groups = await database
    .select({ ...sharedColumns, identitiesJson })
    .from(pages)
    .where(eq(pages.documentId, documentId))
    .groupBy(...Object.values(sharedColumns));
  return groups.flatMap(expandPageGroup).sort((first, second) => first.index - second.index);
}

export async function findPage(database: Queryable, id: string): Promise<Page | null> {
  const [page] = await database.select().from(pages).where(eq(pages.id, id));
  return page ?? null;
}

async function shiftPages(database: Queryable, ids: readonly string[], offset: number): Promise<void> {
  for (const batch of splitIntoBatches(ids, ROWS_PER_STATEMENT)) {
    await database
      .update(pages)
      .set({ index: sql`${pages.index} + ${offset}` })
      .where(inArray(pages.id, batch));
  }
}

/** Writes the page changes of `edit`, keeps the indexes consecutive, and returns the new page count. */
export async function writePageEdit(transaction: Queryable, edit: DocumentEdit): Promise<number> {
  const storedOrder = await transaction
    .select({ id: pages.id, index: pages.index })
    .from(pages)
    .where(eq(pages.documentId, edit.documentId))
    .orderBy(pages.index);
  const editedOrder = applyPageEdit(storedOrder, edit);
  const savedPages = edit.after.pages ?? [];
  await deleteRows(transaction, pages, getRemovedIds(edit.before.pages, savedPages));
  await upsertRows(transaction, pages, savedPages);

  const storedIndexes = new Map([...storedOrder, ...savedPages].map((page) => [page.id, page.index]));
  const pagesByOffset = groupByKey(editedOrder, (page) => page.index - (storedIndexes.get(page.id) ?? page.index));
  pagesByOffset.delete(0);
  for (const [offset, shiftedPages] of pagesByOffset) {
    const shiftedIds = shiftedPages.map((page) => page.id);
    await shiftPages(transaction, shiftedIds, offset);
  }
  return editedOrder.length;
}
