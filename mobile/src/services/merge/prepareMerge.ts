import type { Queryable } from '../../db/database';
import { listAnnotations } from '../../db/repositories/annotationRepository';
import { listOutlineEntries } from '../../db/repositories/attachmentRepository';
import { findDocument } from '../../db/repositories/documentRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { type DocumentEdit, PageLimitError } from '../../domain/documentEdit';
import { type Document, MAX_PAGE_COUNT } from '../../domain/entities/document';
import { createMergeEdit } from '../../domain/mergeEdit';
import { arrangeOutline } from '../../domain/outline';
import { countPages, type PageRange } from '../../domain/pageNumbers';
import { DocumentNotFoundError } from '../documents/applyDocumentEdit';
import type { Services } from '../services';

export interface MergeRequest {
  targetDocumentId: string;
  sourceDocumentId: string;
  /** The default is every page. */
  sourceRange?: PageRange;
  /** The index that the first inserted page takes. */
  insertionIndex: number;
}

async function getDocument(database: Queryable, documentId: string): Promise<Document> {
  const document = await findDocument(database, documentId);
  if (!document) throw new DocumentNotFoundError(documentId);
  return document;
}

/** Returns the depth of the next outline entry, so that the new heading does not become that entry's parent. */
async function getHeadingDepth(database: Queryable, documentId: string, insertionIndex: number): Promise<number> {
  const outline = arrangeOutline(await listOutlineEntries(database, documentId), await listPages(database, documentId));
  return outline.find((item) => item.pageIndex >= insertionIndex)?.depth ?? 0;
}

/** Returns the edit that performs the merge, and changes nothing. Rejects with a `PageLimitError` over the limit. */
export async function prepareMerge(
  { database, createId }: Pick<Services, 'database' | 'createId'>,
  { targetDocumentId, sourceDocumentId, sourceRange, insertionIndex }: MergeRequest,
): Promise<DocumentEdit> {
  const targetDocument = await getDocument(database, targetDocumentId);
  const sourceDocument = await getDocument(database, sourceDocumentId);
  const range = sourceRange ?? { firstIndex: 0, lastIndex: sourceDocument.pageCount - 1 };
  const mergedPageCount = targetDocument.pageCount + countPages(range);
  if (mergedPageCount > MAX_PAGE_COUNT) throw new PageLimitError(mergedPageCount);

  const pages = (await listPages(database, sourceDocumentId)).slice(range.firstIndex, range.lastIndex + 1);
  const pageIds = pages.map((page) => page.id);
  const annotations = await listAnnotations(database, pageIds);
  const outlineEntries = await listOutlineEntries(database, sourceDocumentId);
  const headingDepth = await getHeadingDepth(database, targetDocumentId, insertionIndex);
  return createMergeEdit(
    { document: sourceDocument, pages, annotations, outlineEntries },
    { document: targetDocument, insertionIndex, headingDepth },
    createId,
  );
}
