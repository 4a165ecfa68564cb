import { shallow } from 'zustand/vanilla/shallow';
import type { Queryable } from '../../db/database';
import { deletePageAnnotations, writeAnnotationEdit } from '../../db/repositories/annotationRepository';
import { listAttachments, writeAttachmentEdit } from '../../db/repositories/attachmentRepository';
import { recordPageChanges } from '../../db/repositories/chunkCacheRepository';
import { updateDocument } from '../../db/repositories/documentRepository';
import { listPages, writePageEdit } from '../../db/repositories/pageRepository';
import { copyStagedStrokes, insertStagedStrokes, type StagedRange } from '../../db/repositories/stagedStrokeRepository';
import type { DocumentStructure } from '../../domain/backup/documentCodec';
import { splitIntoBatches } from '../../domain/collections';
import type { Annotations } from '../../domain/documentContent';
import type { Page } from '../../domain/entities/page';
import { PAGES_PER_BATCH } from './discardStagedRows';
import type { DownloadedDocument } from './downloadDocument';
import type { RecordWriter, SyncContext } from './syncContext';
import { InputStartedError } from './syncErrors';

interface StagedAnnotations {
  pageId: string;
  strokeRange: StagedRange;
  otherAnnotations: Omit<Annotations, 'strokes'>;
}

/** Returns the pages of `pages` that differ from the page at the same index of `otherPages`. */
function listDifferingPages(pages: readonly Page[], otherPages: readonly Page[]): Page[] {
  return pages.filter((page) => !shallow(page, otherPages[page.index]));
}

async function replaceStructure(
  transaction: Queryable,
  { documentId, pages, ...attachments }: DocumentStructure,
): Promise<void> {
  const localPages = await listPages(transaction, documentId);
  const edit = {
    documentId,
    before: { pages: listDifferingPages(localPages, pages), ...(await listAttachments(transaction, documentId)) },
    after: { pages: listDifferingPages(pages, localPages), ...attachments },
  };
  await writePageEdit(transaction, edit);
  await writeAttachmentEdit(transaction, edit);
}

async function replaceAnnotations(
  { inputActivity }: SyncContext,
  transaction: Queryable,
  stagedPages: readonly StagedAnnotations[],
): Promise<void> {
  const batches = splitIntoBatches(stagedPages, PAGES_PER_BATCH);

  /** A single batch is short enough to finish. */
  function assertInputIdle(): void {
    if (batches.length > 1 && !inputActivity.isIdle()) throw new InputStartedError();
  }

  // Every deletion precedes the insertions, because an annotation that has moved to another page keeps its id.
  for (const batch of batches) {
    assertInputIdle();
    const pageIds = batch.map((page) => page.pageId);
    await deletePageAnnotations(transaction, pageIds);
  }
  for (const { strokeRange, otherAnnotations } of stagedPages) {
    await copyStagedStrokes(transaction, strokeRange);
    await writeAnnotationEdit(transaction, { before: {}, after: otherAnnotations });
    assertInputIdle();
  }
}

/**
 * Decodes the changed pages of a document that this device has, and stages their strokes. The returned function makes
 * the local document equal to the downloaded one; its reading position and other device-local fields stay.
 */
export async function prepareReplacement(
  context: SyncContext,
  { fields, structure, changedPages }: DownloadedDocument,
): Promise<RecordWriter> {
  const stagedPages: StagedAnnotations[] = [];
  for (const { pageId, readAnnotations } of changedPages) {
    await context.yieldToInput();
    const { strokes, ...otherAnnotations } = await readAnnotations();
    stagedPages.push({ pageId, otherAnnotations, strokeRange: await insertStagedStrokes(context.database, strokes) });
  }

  return async (transaction) => {
    await updateDocument(transaction, structure.documentId, fields);
    await replaceStructure(transaction, structure);
    await recordPageChanges(transaction, changedPages);
    await replaceAnnotations(context, transaction, stagedPages);
  };
}
