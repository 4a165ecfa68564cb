import { writeAnnotationEdit } from '../../db/repositories/annotationRepository';
import { writeAttachmentEdit } from '../../db/repositories/attachmentRepository';
import { recordPageChanges } from '../../db/repositories/chunkCacheRepository';
import { insertDocument } from '../../db/repositories/documentRepository';
import { insertStagedPages, movePagesFromStaging } from '../../db/repositories/stagedPageRepository';
import type { DownloadedDocument } from './downloadDocument';
import type { RecordWriter, SyncContext } from './syncContext';

/**
 * Writes a document that this device lacks into staging, one page to a transaction. The returned function adds the
 * whole document to the library without touching an annotation, so its duration does not depend on the amount of ink.
 */
export async function prepareAddition(
  { database, yieldToInput }: SyncContext,
  { fields, structure: { documentId, pages, ...attachments }, changedPages }: DownloadedDocument,
): Promise<RecordWriter> {
  await insertStagedPages(database, pages);
  for (const page of changedPages) {
    await yieldToInput();
    const annotations = await page.readAnnotations();
    await database.runTransaction(async (transaction) => {
      await writeAnnotationEdit(transaction, { before: {}, after: annotations });
      await recordPageChanges(transaction, [page]);
    });
  }

  return async (transaction) => {
    await insertDocument(transaction, {
      ...fields,
      id: documentId,
      thumbPath: null,
      lastOpenedAt: null,
      readingPosition: null,
    });
    await movePagesFromStaging(transaction, documentId);
    await writeAttachmentEdit(transaction, { documentId, before: {}, after: attachments });
  };
}
