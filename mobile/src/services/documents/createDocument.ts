import { insertDocument } from '../../db/repositories/documentRepository';
import type { DocumentContent } from '../../domain/documentEdit';
import type { Document } from '../../domain/entities/document';
import { createTemplatePage, DEFAULT_PAGE_COLOR, type TemplateOptions } from '../../domain/entities/page';
import type { Services } from '../services';
import { writeDocumentEdit } from './applyDocumentEdit';

export type NewDocument = Pick<Document, 'id' | 'folderId' | 'title' | 'kind' | 'filePath' | 'sourcePaperId'>;

export interface NewNote extends TemplateOptions {
  title: string;
  folderId: string | null;
}

/** Creates a document and its content in one transaction. */
export async function createDocument(
  { database, clock, events }: Pick<Services, 'database' | 'clock' | 'events'>,
  fields: NewDocument,
  content: DocumentContent,
): Promise<Document> {
  const createdAt = clock.getTime();
  const document: Document = {
    ...fields,
    pageCount: content.pages?.length ?? 0,
    conflictSourceId: null,
    thumbPath: null,
    readingPosition: null,
    lastOpenedAt: null,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
  await database.runTransaction(async (transaction) => {
    await insertDocument(transaction, document);
    await writeDocumentEdit(transaction, { documentId: document.id, before: {}, after: content }, createdAt);
  });
  events.emit('recordsChanged', ['document', 'page']);
  return document;
}

/** Creates a note with one template page. */
export function createNote(
  services: Pick<Services, 'database' | 'clock' | 'events' | 'createId'>,
  { title, folderId, ...template }: NewNote,
): Promise<Document> {
  const id = services.createId();
  const page = createTemplatePage({ id: services.createId(), documentId: id, index: 0 }, template);
  return createDocument(
    services,
    { id, folderId, title, kind: 'note', filePath: null, sourcePaperId: null },
    { pages: [page] },
  );
}

/** Creates a note with one white A4 error-note page. */
export function createErrorNote(
  services: Pick<Services, 'database' | 'clock' | 'events' | 'createId'>,
  fields: Pick<NewNote, 'title' | 'folderId'>,
): Promise<Document> {
  return createNote(services, { ...fields, templateId: 'errorNote', size: 'A4', backgroundColor: DEFAULT_PAGE_COLOR });
}
