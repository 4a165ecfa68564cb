import { and, count, countDistinct, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { getItemAt } from '../../domain/collections';
import type { PdfPageReference } from '../../domain/pdfFile';
import type { PageMatch } from '../../domain/search/matchNavigation';
import { createSearchFilter, listFilterProbes } from '../../domain/search/searchFilter';
import { createSearchKey } from '../../domain/search/searchKey';
import type { Queryable } from '../database';
import { pages } from '../schema/library';
import { pageSearchFilters, pageSearchKeys, pageTexts } from '../schema/pageTexts';

export interface PageText extends PdfPageReference {
  text: string;
}

export interface UnindexedFile {
  filePath: string;
  pageCount: number;
}

export interface TextCoverage {
  pdfPageCount: number;
  indexedPageCount: number;
  /** The number of indexed pages that have no text. */
  scannedPageCount: number;
}

const isTextOfPage = and(eq(pageTexts.filePath, pages.filePath), eq(pageTexts.sourcePageIndex, pages.sourcePageIndex));
const isKeyOfText = eq(pageSearchKeys.pageTextId, pageTexts.id);

/** Skips a page that already has text: when Android recreates the activity, a second indexer starts beside the first. */
export async function insertPageTexts(transaction: Queryable, texts: readonly PageText[]): Promise<void> {
  if (texts.length === 0) return;
  const rows = await transaction
    .insert(pageTexts)
    .values([...texts])
    .onConflictDoNothing()
    .returning({ id: pageTexts.id, text: pageTexts.text });
  if (rows.length === 0) return;
  const keys = rows.map(({ id, text }) => ({ pageTextId: id, searchKey: createSearchKey(text) }));
  const filters = keys.map(({ pageTextId, searchKey }) => ({ pageTextId, bits: createSearchFilter(searchKey) }));
  await transaction.insert(pageSearchKeys).values(keys);
  await transaction.insert(pageSearchFilters).values(filters);
}

export async function deletePageTexts(database: Queryable, filePath: string): Promise<void> {
  await database.delete(pageTexts).where(eq(pageTexts.filePath, filePath));
}

export async function findPageText(database: Queryable, pageId: string): Promise<string | null> {
  const [row] = await database
    .select({ text: pageTexts.text })
    .from(pages)
    .innerJoin(pageTexts, isTextOfPage)
    .where(eq(pages.id, pageId));
  return row?.text ?? null;
}

/** Returns the id of the page row that was inserted last, without scanning the table. */
export async function findNewestPageId(database: Queryable): Promise<string | null> {
  const [row] = await database
    .select({ id: pages.id })
    .from(pages)
    .orderBy(desc(sql`rowid`))
    .limit(1);
  return row?.id ?? null;
}

/** Returns the files that have pages to index, in one document or in all. */
export async function listUnindexedFiles(database: Queryable, documentId?: string): Promise<UnindexedFile[]> {
  return database
    .select({ filePath: sql<string>`${pages.filePath}`, pageCount: countDistinct(pages.sourcePageIndex) })
    .from(pages)
    .leftJoin(pageTexts, isTextOfPage)
    .where(
      and(isNotNull(pages.filePath), isNull(pageTexts.id), documentId ? eq(pages.documentId, documentId) : undefined),
    )
    .groupBy(pages.filePath);
}

export async function listUnindexedPages(database: Queryable, filePath: string): Promise<PdfPageReference[]> {
  const rows = await database
    .selectDistinct({ sourcePageIndex: sql<number>`${pages.sourcePageIndex}` })
    .from(pages)
    .leftJoin(pageTexts, isTextOfPage)
    .where(and(eq(pages.filePath, filePath), isNull(pageTexts.id)))
    .orderBy(pages.sourcePageIndex);
  return rows.map((row) => ({ ...row, filePath }));
}

/** Returns the pages of the documents whose PDF text contains `searchKey`, in no particular order. */
export async function listPdfTextMatches(
  database: Queryable,
  documentIds: readonly string[],
  searchKey: string,
): Promise<PageMatch[]> {
  const pageKey = pageSearchKeys.searchKey;
  const matchCount = sql`(octet_length(${pageKey}) - octet_length(replace(${pageKey}, ${searchKey}, ''))) / octet_length(${searchKey})`;
  const filterConditions = listFilterProbes(searchKey).map(
    ({ byteIndex, mask }) => sql`(unicode(substr(${pageSearchFilters.bits}, ${byteIndex + 1}, 1)) & ${mask}) = ${mask}`,
  );
  // A common word matches hundreds of pages, and one JSON value leaves the driver much faster than that many rows.
  // CROSS JOIN fixes the order of the tables, so that a key is read only after its filter has passed.
  const [matchesJson] = await database.get<[string]>(sql`
    select json_group_array(json_object(
      'documentId', ${pages.documentId}, 'pageId', ${pages.id}, 'pageIndex', ${pages.index}, 'matchCount', ${matchCount}
    ))
    from ${pages}
    cross join ${pageTexts} on ${isTextOfPage}
    cross join ${pageSearchFilters} on ${and(eq(pageSearchFilters.pageTextId, pageTexts.id), ...filterConditions)}
    cross join ${pageSearchKeys} on ${isKeyOfText}
    where ${inArray(pages.documentId, [...documentIds])} and instr(${pageKey}, ${searchKey}) > 0
  `);
  return JSON.parse(matchesJson);
}

export async function getTextCoverage(database: Queryable, documentId: string): Promise<TextCoverage> {
  const rows = await database
    .select({
      pdfPageCount: count(pages.filePath),
      indexedPageCount: count(pageTexts.id),
      scannedPageCount: sql<number>`count(*) filter (where ${pageSearchKeys.searchKey} = '')`,
    })
    .from(pages)
    .leftJoin(pageTexts, isTextOfPage)
    .leftJoin(pageSearchKeys, isKeyOfText)
    .where(eq(pages.documentId, documentId));
  return getItemAt(rows, 0);
}
