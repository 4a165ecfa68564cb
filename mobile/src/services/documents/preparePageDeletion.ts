import { listAnnotations } from '../../db/repositories/annotationRepository';
import type { DocumentEdit } from '../../domain/documentEdit';
import type { Page } from '../../domain/entities/page';
import type { Services } from '../services';

/** Returns the edit that deletes `page`. It lists the page's annotations, so its inverse restores them. */
export async function preparePageDeletion({ database }: Pick<Services, 'database'>, page: Page): Promise<DocumentEdit> {
  const annotations = await listAnnotations(database, [page.id]);
  return { documentId: page.documentId, before: { pages: [page], ...annotations }, after: {} };
}
