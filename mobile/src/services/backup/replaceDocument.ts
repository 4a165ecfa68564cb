import { shallow } from 'zustand/vanilla/shallow';
import type { Queryable } from '../../db/database';
import { deletePageAnnotations, writeAnnotationEdit } from '../../db/repositories/annotationRepository';
import { listAttachments, writeAttachmentEdit } from '../../db/repositories/attachmentRepository';
import { savePageHashes } from '../../db/repositories/chunkCacheRepository';
import { insertDocument, updateDocument } from '../../db/repositories/documentRepository';
import { listPages, writePageEdit } from '../../db/repositories/pageRepository';
import { getVersion, incrementVersions } from '../../db/repositories/recordVersionRepository';
import type { DocumentStructure } from '../../domain/backup/documentCodec';
import type { DocumentMetadata } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import type { DownloadedDocument, DownloadedPage } from './downloadDocument';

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
  documentId: string,
  { pageId, hashes, readAnnotations }: DownloadedPage,
): Promise<void> {
  await deletePageAnnotations(transaction, pageId);
  await writeAnnotationEdit(transaction, { documentId, before: {}, after: await readAnnotations() });
  await incrementVersions(transaction, 'page', [pageId]);
  if (hashes)
    await savePageHashes(transaction, {
      id: pageId,
      pageVersion: await getVersion(transaction, 'page', pageId),
      hashes,
    });
}

/** Makes the local document equal to the downloaded one. Its reading position and other device-local fields stay. */
export async function replaceDocument(
  transaction: Queryable,
  metadata: DocumentMetadata & { updatedAt: number },
  { structure, changedPages }: DownloadedDocument,
): Promise<void> {
  const id = structure.documentId;
  const fields = { ...metadata, pageCount: structure.pages.length };
  const documentExists = await updateDocument(transaction, id, fields);
  if (!documentExists)
    await insertDocument(transaction, { ...fields, id, thumbPath: null, lastOpenedAt: null, readingPosition: null });
  await replaceStructure(transaction, structure);
  for (const page of changedPages) await replaceAnnotations(transaction, id, page);
}
