import type { Queryable } from '../../db/database';
import { findDocument, listConflictCopies } from '../../db/repositories/documentRepository';
import { findPage } from '../../db/repositories/pageRepository';
import { deriveCopyId } from '../../domain/backup/conflictCopy';
import type { Document } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import type { Services } from '../services';

export interface PageTarget {
  document: Document;
  page: Page;
}

/** A page that was added in the losing version of a conflict exists only in the copy, under a derived id. */
async function findPageInConflictCopies(database: Queryable, pageId: string): Promise<Page | null> {
  for (const copy of await listConflictCopies(database)) {
    const page = await findPage(database, deriveCopyId(copy.id, pageId));
    if (page) return page;
  }
  return null;
}

/** Returns the page with its document, or null when the page is deleted or its document is in Trash. */
export async function resolvePageTarget(
  { database }: Pick<Services, 'database'>,
  pageId: string,
): Promise<PageTarget | null> {
  const page = (await findPage(database, pageId)) ?? (await findPageInConflictCopies(database, pageId));
  if (!page) return null;
  const document = await findDocument(database, page.documentId);
  return document?.deletedAt === null ? { document, page } : null;
}
