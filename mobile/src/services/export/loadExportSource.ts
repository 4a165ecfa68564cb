import { findDocument } from '../../db/repositories/documentRepository';
import { listAnnotatedPageIds } from '../../db/repositories/exportRepository';
import { listPages } from '../../db/repositories/pageRepository';
import type { Page } from '../../domain/entities/page';
import { DocumentNotFoundError } from '../documents/applyDocumentEdit';
import type { Services } from '../services';

export interface ExportSource {
  title: string;
  pages: Page[];
  /** The pages that have ink, a memo or a clip. */
  annotatedPages: Page[];
}

export async function loadExportSource(
  { database }: Pick<Services, 'database'>,
  documentId: string,
): Promise<ExportSource> {
  const document = await findDocument(database, documentId);
  if (!document) throw new DocumentNotFoundError(documentId);
  const pages = await listPages(database, documentId);
  const annotatedIds = new Set(await listAnnotatedPageIds(database, documentId));
  return { title: document.title, pages, annotatedPages: pages.filter((page) => annotatedIds.has(page.id)) };
}
