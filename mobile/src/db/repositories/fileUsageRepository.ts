import { and, eq, inArray } from 'drizzle-orm';
import type { PdfPageReference } from '../../domain/pdfFile';
import { selectInBatches } from '../batchStatements';
import type { Queryable } from '../database';
import { documents, pages } from '../schema/library';

export interface PageUsage {
  documentId: string;
  sourcePageIndex: number;
}

/** Returns the PDFs that the documents were imported from or display pages of. */
export async function listDocumentFilePaths(database: Queryable, documentIds: readonly string[]): Promise<string[]> {
  const rows = await selectInBatches(documentIds, (batch) =>
    database
      .select({ filePath: pages.filePath })
      .from(pages)
      .where(inArray(pages.documentId, batch))
      .union(database.select({ filePath: documents.filePath }).from(documents).where(inArray(documents.id, batch))),
  );
  return [...new Set(rows.flatMap((row) => row.filePath ?? []))];
}

/** Returns the ids of the documents that were imported from the file. */
export async function listFileOwnerIds(database: Queryable, filePath: string): Promise<string[]> {
  const rows = await database.select({ id: documents.id }).from(documents).where(eq(documents.filePath, filePath));
  return rows.map((row) => row.id);
}

/** Returns every use of a page of the file, in the file's page order. */
export async function listPageUsages(database: Queryable, filePath: string): Promise<PageUsage[]> {
  const rows = await database
    .select({ documentId: pages.documentId, sourcePageIndex: pages.sourcePageIndex })
    .from(pages)
    .where(eq(pages.filePath, filePath))
    .orderBy(pages.sourcePageIndex);
  return rows.filter((row): row is PageUsage => row.sourcePageIndex !== null);
}

/** Makes every page that displays `source` display `replacement`. */
export async function replacePageSource(
  database: Queryable,
  source: PdfPageReference,
  replacement: PdfPageReference,
): Promise<void> {
  await database
    .update(pages)
    .set(replacement)
    .where(and(eq(pages.filePath, source.filePath), eq(pages.sourcePageIndex, source.sourcePageIndex)));
}
