import type { StoreApi } from 'zustand';
import type { Queryable } from '../db/database';
import { listAnnotations } from '../db/repositories/annotationRepository';
import { findDocument } from '../db/repositories/documentRepository';
import { listPages } from '../db/repositories/pageRepository';
import { type Annotations, type AnyAnnotation, buildAnnotations } from '../domain/documentContent';
import type { DocumentEdit } from '../domain/documentEdit';
import type { Document } from '../domain/entities/document';
import { findMissingPageIds, omitOrphanedAnnotations } from '../domain/orphanedAnnotations';
import { applyAnnotationEdit, omitDamagedStrokes } from '../domain/pageAnnotations';
import type { SaveQueue } from '../services/documents/saveQueue';
import type { Services } from '../services/services';
import { applyContentEdit, type DocumentState, type LoadedContent } from './documentState';

const DISPLAYED_FIELDS = ['title', 'folderId', 'kind', 'deletedAt'] as const;

export interface DocumentLoader {
  /** Reads the document, its pages and the retained annotations, and reapplies the unsaved edits to them. */
  loadDocument(): Promise<void>;
  /** Reads the document's row again, to follow a rename, a move to Trash or a restore. */
  refreshMetadata(): Promise<void>;
  /** Loads the annotations of the pages, and keeps them in memory until the returned function is called. */
  retainPages(pageIds: readonly string[]): () => void;
}

function getStatus(document: Document | null): DocumentState['status'] {
  return document?.deletedAt === null ? 'ready' : 'missing';
}

function groupByPage(annotations: Annotations, pageIds: string[]): Map<string, Annotations> {
  const selectPage = (pageId: string): Annotations =>
    buildAnnotations((kind) => annotations[kind].filter((record: AnyAnnotation) => record.pageId === pageId));
  return new Map(pageIds.map((pageId) => [pageId, selectPage(pageId)]));
}

export function createDocumentLoader(
  { database, reportError }: Pick<Services, 'database' | 'reportError'>,
  documentId: string,
  store: StoreApi<DocumentState>,
  { unsavedEdits }: Pick<SaveQueue, 'unsavedEdits'>,
): DocumentLoader {
  const retainCounts = new Map<string, number>();

  /** State is set inside the transaction, so no edit can commit between reading the rows and displaying them. */
  async function runLoad(load: (transaction: Queryable) => Promise<void>): Promise<void> {
    try {
      await database.runTransaction(load);
    } catch (error) {
      reportError(error);
      store.setState({ status: 'failed' });
    }
  }

  async function readAnnotationsByPage(transaction: Queryable, pageIds: string[]): Promise<Map<string, Annotations>> {
    const storedAnnotations = await listAnnotations(transaction, pageIds);
    const annotations = omitDamagedStrokes(storedAnnotations);
    const skippedCount = storedAnnotations.strokes.length - annotations.strokes.length;
    if (skippedCount > 0)
      reportError(new Error(`failed to decode ${skippedCount} strokes of documentId ${documentId}`));
    return groupByPage(annotations, pageIds);
  }

  /** An unsaved edit brings back a page that it annotates and that another device has deleted. */
  function reapplyEdit(content: LoadedContent, edit: DocumentEdit): LoadedContent {
    const missingPageIds = findMissingPageIds(edit.after, content.pages);
    const restoredPages = store.getState().pages.filter((page) => missingPageIds.has(page.id));
    if (restoredPages.length > 0) edit.after.pages = [...(edit.after.pages ?? []), ...restoredPages];
    edit.after = omitOrphanedAnnotations(edit.after, content.pages);
    return applyContentEdit(content, edit);
  }

  async function loadContent(transaction: Queryable): Promise<void> {
    const document = await findDocument(transaction, documentId);
    const storedContent: LoadedContent = {
      pages: await listPages(transaction, documentId),
      annotationsByPageId: await readAnnotationsByPage(transaction, [...retainCounts.keys()]),
    };
    store.setState({ ...unsavedEdits.reduce(reapplyEdit, storedContent), document, status: getStatus(document) });
  }

  /** Chooses the pages when its turn comes, so that pages which a fling has already passed are never read. */
  async function loadRetainedPages(transaction: Queryable): Promise<void> {
    const pageIds = [...retainCounts.keys()].filter((pageId) => !store.getState().annotationsByPageId.has(pageId));
    const loadedEntries = [...(await readAnnotationsByPage(transaction, pageIds))].map(([pageId, stored]) => {
      const annotations = unsavedEdits.reduce((result, edit) => applyAnnotationEdit(result, pageId, edit), stored);
      return [pageId, annotations] as const;
    });
    setRetainedAnnotations([...store.getState().annotationsByPageId, ...loadedEntries]);
  }

  function setRetainedAnnotations(entries: (readonly [string, Annotations])[]): void {
    store.setState({ annotationsByPageId: new Map(entries.filter(([pageId]) => retainCounts.has(pageId))) });
  }

  function changeRetainCounts(pageIds: readonly string[], difference: number): void {
    for (const pageId of pageIds) {
      const retainCount = (retainCounts.get(pageId) ?? 0) + difference;
      if (retainCount > 0) retainCounts.set(pageId, retainCount);
      else retainCounts.delete(pageId);
    }
  }

  return {
    loadDocument: () => runLoad(loadContent),
    async refreshMetadata() {
      const document = await findDocument(database, documentId);
      const { document: previousDocument, status } = store.getState();
      if (DISPLAYED_FIELDS.every((field) => document?.[field] === previousDocument?.[field])) return;
      if (status === 'ready') store.setState({ document, status: getStatus(document) });
      else await runLoad(loadContent);
    },
    retainPages(pageIds) {
      changeRetainCounts(pageIds, 1);
      if (pageIds.some((pageId) => !store.getState().annotationsByPageId.has(pageId))) void runLoad(loadRetainedPages);
      return () => {
        changeRetainCounts(pageIds, -1);
        setRetainedAnnotations([...store.getState().annotationsByPageId]);
      };
    },
  };
}
