import type { Queryable } from '../../db/database';
import { findDocument } from '../../db/repositories/documentRepository';
import { listPages } from '../../db/repositories/pageRepository';
import type { Document } from '../../domain/entities/document';
import type { OmrSetup } from '../../domain/entities/omrSession';
import type { Page } from '../../domain/entities/page';
import { selectSheetPages } from '../../domain/omr/sheetPages';

/** Returns null when the document is in Trash or permanently deleted. */
export async function findLiveDocument(database: Queryable, documentId: string | null): Promise<Document | null> {
  const document = documentId === null ? null : await findDocument(database, documentId);
  return document?.deletedAt === null ? document : null;
}

/** Returns the pages that a sheet covers; none when it has no paper, or the paper has been deleted. */
export async function listSheetPages(
  database: Queryable,
  { documentId, pageRanges }: Pick<OmrSetup, 'documentId' | 'pageRanges'>,
): Promise<readonly Page[]> {
  const document = await findLiveDocument(database, documentId);
  return document ? selectSheetPages(await listPages(database, document.id), pageRanges) : [];
}
