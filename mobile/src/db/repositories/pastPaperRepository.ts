import { eq } from 'drizzle-orm';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { upsertRows } from '../batchStatements';
import type { Queryable } from '../database';
import { catalogueVersions, pastPapers } from '../schema/pastPapers';

export interface CachedPaper extends PastPaper {
  isPublished: boolean;
}

function toCachedPaper({ record, isPublished }: typeof pastPapers.$inferSelect): CachedPaper {
  return { ...record, isPublished };
}

export async function listPastPapers(database: Queryable): Promise<CachedPaper[]> {
  return (await database.select().from(pastPapers).orderBy(pastPapers.id)).map(toCachedPaper);
}

export async function findPastPaper(database: Queryable, id: string): Promise<CachedPaper | null> {
  const [row] = await database.select().from(pastPapers).where(eq(pastPapers.id, id));
  return row ? toCachedPaper(row) : null;
}

export async function findCatalogueEntityTag(database: Queryable): Promise<string | undefined> {
  const [row] = await database.select().from(catalogueVersions);
  return row?.entityTag;
}

/** Stores `papers` as the published ones, and marks every other cached paper as unpublished. */
export async function replaceCatalogue(
  transaction: Queryable,
  papers: readonly PastPaper[],
  entityTag: string | null,
): Promise<void> {
  const rows = papers.map((record) => ({ id: record.id, record, isPublished: true }));
  await transaction.update(pastPapers).set({ isPublished: false });
  await upsertRows(transaction, pastPapers, rows);
  await transaction.delete(catalogueVersions);
  if (entityTag !== null) await transaction.insert(catalogueVersions).values({ entityTag });
}
