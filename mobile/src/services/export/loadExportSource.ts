import { listOutlineEntries } from '../../db/repositories/attachmentRepository';
import { findDocument } from '../../db/repositories/documentRepository';
import { listAnnotatedPageIds } from '../../db/repositories/exportRepository';
import { listPages } from '../../db/repositories/pageRepository';
import { countReviews } from '../../db/repositories/reviewRepository';
import type { Page } from '../../domain/entities/page';
import { arrangeOutline, type OutlineItem } from '../../domain/outline';
import { DocumentNotFoundError } from '../documents/applyDocumentEdit';
import type { Services } from '../services';

export interface ExportSource {
  title: string;
  pages: Page[];
  /** The pages that have ink, a memo or a clip. */
  annotatedPages: Page[];
  /** Empty unless the document is merged. Otherwise its file's own outline, which has positions in pages, is kept. */
  outline: OutlineItem[];
  /** The number of reviews of each question, by the id of its first clip. */
  reviewCounts: ReadonlyMap<string, number>;
}

export async function loadExportSource(
  { database }: Pick<Services, 'database'>,
  documentId: string,
): Promise<ExportSource> {
  const document = await findDocument(database, documentId);
  if (!document) throw new DocumentNotFoundError(documentId);
  const pages = await listPages(database, documentId);
  const annotatedIds = new Set(await listAnnotatedPageIds(database, documentId));
  return {
    title: document.title,
    pages,
    annotatedPages: pages.filter((page) => annotatedIds.has(page.id)),
    outline: document.kind === 'merged' ? arrangeOutline(await listOutlineEntries(database, documentId), pages) : [],
    reviewCounts: await countReviews(database, documentId),
  };
}
