import { listPages } from '../../db/repositories/pageRepository';
import {
  deleteStagedPages,
  deleteStagingDocument,
  STAGING_DOCUMENT_ID,
} from '../../db/repositories/stagedPageRepository';
import { deleteStagedStrokes } from '../../db/repositories/stagedStrokeRepository';
import { splitIntoBatches } from '../../domain/collections';
import type { SyncContext } from './syncContext';

/** Few enough that a statement over all of their annotations does not delay a save. */
export const PAGES_PER_BATCH = 5;

/** Deletes the rows that a deletion, a replacement or an interrupted run has left in staging. */
export async function discardStagedRows({ database, yieldToInput }: SyncContext): Promise<void> {
  // A cancelled run stops here. After Android has mounted the app again, the staged rows belong to a later run.
  await yieldToInput();
  const pageIds = (await listPages(database, STAGING_DOCUMENT_ID)).map((page) => page.id);
  for (const batch of splitIntoBatches(pageIds, PAGES_PER_BATCH)) {
    await yieldToInput();
    await deleteStagedPages(database, batch);
  }
  await deleteStagingDocument(database);
  await deleteStagedStrokes(database);
}
