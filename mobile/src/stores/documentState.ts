import type { Annotations } from '../domain/documentContent';
import { applyPageEdit, changesPages, type DocumentEdit, getAnnotatedPageIds } from '../domain/documentEdit';
import type { Document } from '../domain/entities/document';
import type { Page } from '../domain/entities/page';
import { applyAnnotationEdit } from '../domain/pageAnnotations';

/** An edit of the store's own document. */
export type ContentChange = Pick<DocumentEdit, 'before' | 'after'>;

export interface LoadedContent {
  pages: readonly Page[];
  /** The annotations of the retained pages that have loaded, with the ink of every OMR attempt. */
  annotationsByPageId: ReadonlyMap<string, Annotations>;
}

export interface DocumentState extends LoadedContent {
  /** `missing` means that the document is in Trash or permanently deleted. */
  status: 'loading' | 'ready' | 'missing' | 'failed';
  /** Follows changes of title, folder and kind. Read the page count from `pages`. */
  document: Document | null;
  /** A change that panes display but that is neither saved nor undoable, such as an erasure in progress. */
  draft: ContentChange | null;
  canUndo: boolean;
  canRedo: boolean;
  /** Set while an edit is waiting for its save to be retried. */
  saveError: Error | null;
}

export const INITIAL_DOCUMENT_STATE: DocumentState = {
  status: 'loading',
  document: null,
  pages: [],
  annotationsByPageId: new Map(),
  draft: null,
  canUndo: false,
  canRedo: false,
  saveError: null,
};

export function applyContentEdit(content: LoadedContent, edit: DocumentEdit): LoadedContent {
  const annotationsByPageId = new Map(content.annotationsByPageId);
  for (const pageId of getAnnotatedPageIds(edit)) {
    const annotations = annotationsByPageId.get(pageId);
    if (annotations) annotationsByPageId.set(pageId, applyAnnotationEdit(annotations, pageId, edit));
  }
  return { pages: changesPages(edit) ? applyPageEdit(content.pages, edit) : content.pages, annotationsByPageId };
}
