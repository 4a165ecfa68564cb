import type { Queryable } from '../../db/database';
import { listAnnotations, writeAnnotationEdit } from '../../db/repositories/annotationRepository';
import { writeAttachmentEdit } from '../../db/repositories/attachmentRepository';
import { updateDocument } from '../../db/repositories/documentRepository';
import { writePageEdit } from '../../db/repositories/pageRepository';
import { incrementVersions } from '../../db/repositories/recordVersionRepository';
import { type AnyAnnotation, buildAnnotations } from '../../domain/documentContent';
import { changesPages, type DocumentEdit, getAnnotatedPageIds, getRemovedIds } from '../../domain/documentEdit';
import type { Services } from '../services';

export class DocumentNotFoundError extends Error {
  constructor(documentId: string) {
    super(`no document has id ${documentId}`);
  }
}

async function includeDeletedAnnotations(transaction: Queryable, edit: DocumentEdit): Promise<DocumentEdit> {
  const deletedPageIds = new Set(getRemovedIds(edit.before.pages, edit.after.pages));
  if (deletedPageIds.size === 0) return edit;
  const deletedAnnotations = await listAnnotations(transaction, [...deletedPageIds]);
  const annotations = buildAnnotations((kind) => {
    const listedRecords: readonly AnyAnnotation[] = edit.before[kind] ?? [];
    return [...listedRecords.filter((record) => !deletedPageIds.has(record.pageId)), ...deletedAnnotations[kind]];
  });
  return { ...edit, before: { ...edit.before, ...annotations } };
}

/** Writes `edit` in an open transaction, and marks the document and its changed pages for backup. */
export async function writeDocumentEdit(transaction: Queryable, edit: DocumentEdit, updatedAt: number): Promise<void> {
  const { documentId } = edit;
  const documentExists = await updateDocument(transaction, documentId, { updatedAt, kind: edit.after.kind });
  if (!documentExists) throw new DocumentNotFoundError(documentId);
  if (changesPages(edit)) {
    const pageCount = await writePageEdit(transaction, edit);
    await updateDocument(transaction, documentId, { pageCount });
  }
  await writeAnnotationEdit(transaction, edit);
  await writeAttachmentEdit(transaction, edit);
  await incrementVersions(transaction, 'page', getAnnotatedPageIds(edit));
  await incrementVersions(transaction, 'document', [documentId]);
}

/**
 * Commits `edit` atomically. The returned edit also lists the annotations that were deleted with their pages, so its
 * inverse restores them.
 */
export async function applyDocumentEdit(
  { database, clock, events }: Pick<Services, 'database' | 'clock' | 'events'>,
  edit: DocumentEdit,
): Promise<DocumentEdit> {
  const committedEdit = await database.runTransaction(async (transaction) => {
    const completeEdit = await includeDeletedAnnotations(transaction, edit);
    await writeDocumentEdit(transaction, completeEdit, clock.getTime());
    return completeEdit;
  });
  events.emit('documentEdited', edit);
  events.emit('recordsChanged', ['document', 'page']);
  return committedEdit;
}
