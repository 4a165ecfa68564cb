import { shallow } from 'zustand/vanilla/shallow';
import type { Queryable } from '../../db/database';
import { deletePageAnnotations, writeAnnotationEdit } from '../../db/repositories/annotationRepository';
import { listAttachments, writeAttachmentEdit } from '../../db/repositories/attachmentRepository';
import { savePageHashes } from '../../db/repositories/chunkCacheRepository';
import { insertDocument, updateDocument } from '../../db/repositories/documentRepository';
import { listPages, writePageEdit } from '../../db/repositories/pageRepository';
import { incrementVersions, listVersions } from '../../db/repositories/recordVersionRepository';
import {
  deleteStagedStrokes,
  insertStagedStrokes,
  moveStagedStrokes,
} from '../../db/repositories/stagedStrokeRepository';
import type { DocumentStructure } from '../../domain/backup/documentCodec';
import { type Annotations, type AnyAnnotation, buildAnnotations } from '../../domain/documentContent';
import type { DocumentMetadata } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import type { DownloadedDocument } from './downloadDocument';
import type { SyncContext } from './syncContext';

/** A downloaded document whose strokes are in the staging table. */
interface StagedDocument extends DownloadedDocument {
  /** The annotations of the changed pages, without the strokes. */
  otherAnnotations: Annotations;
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
  transaction: Queryable,
  { structure: { documentId }, changedPages, otherAnnotations }: StagedDocument,
): Promise<void> {
  const pageIds = changedPages.map((page) => page.pageId);
  await deletePageAnnotations(transaction, pageIds);
  await moveStagedStrokes(transaction);
  await writeAnnotationEdit(transaction, { documentId, before: {}, after: otherAnnotations });
  await incrementVersions(transaction, 'page', pageIds);

  const versionsByPageId = await listVersions(transaction, 'page', pageIds);
  const cacheEntries = changedPages.flatMap(({ pageId, hashes }) =>
    hashes ? { id: pageId, pageVersion: versionsByPageId.get(pageId) ?? 0, hashes } : [],
  );
  await savePageHashes(transaction, cacheEntries);
}

/**
 * Decodes the changed pages and stages their strokes, one page at a time. Saves queue behind an open transaction, so
 * this work must be done before the one that replaces the document.
 */
export async function stageDocument(context: SyncContext, document: DownloadedDocument): Promise<StagedDocument> {
  const annotationsByPage: Annotations[] = [];
  await deleteStagedStrokes(context.database);
  for (const page of document.changedPages) {
    await context.yieldToInput();
    const annotations = await page.readAnnotations();
    await insertStagedStrokes(context.database, annotations.strokes);
    annotationsByPage.push({ ...annotations, strokes: [] });
  }
  const otherAnnotations = buildAnnotations((kind) =>
    annotationsByPage.flatMap<AnyAnnotation>((annotations) => annotations[kind]),
  );
  return { ...document, otherAnnotations };
}

/** Makes the local document equal to the downloaded one. Its reading position and other device-local fields stay. */
export async function replaceDocument(
  transaction: Queryable,
  metadata: DocumentMetadata & { updatedAt: number },
  stagedDocument: StagedDocument,
): Promise<void> {
  const { structure } = stagedDocument;
  const id = structure.documentId;
  const fields = { ...metadata, pageCount: structure.pages.length };
  const documentExists = await updateDocument(transaction, id, fields);
  if (!documentExists)
    await insertDocument(transaction, { ...fields, id, thumbPath: null, lastOpenedAt: null, readingPosition: null });
  await replaceStructure(transaction, structure);
  await replaceAnnotations(transaction, stagedDocument);
}
