import { findDocument } from '../../db/repositories/documentRepository';
import { findPage } from '../../db/repositories/pageRepository';
import type { Document } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import type { Services } from '../services';

export interface PageTarget {
  document: Document;
  page: Page;
}

/** Returns the page with its document, or null when the page is deleted or its document is in Trash. */
export async function resolvePageTarget(
  { database }: Pick<Services, 'database'>,
  pageId: string,
): Promise<PageTarget | null> {
  const page = await findPage(database, pageId);
  if (!page) return null;
  const document = await findDocument(database, page.documentId);
  return document?.deletedAt === null ? { document, page } : null;
}
