import { createStore, type StoreApi } from 'zustand';
import { changesPages, type DocumentEdit, getRemovedIds, invertEdit } from '../domain/documentEdit';
import { omitOrphanedAnnotations } from '../domain/orphanedAnnotations';
import { applyDocumentEdit, DocumentNotFoundError } from '../services/documents/applyDocumentEdit';
import { createSaveQueue } from '../services/documents/saveQueue';
import type { Services } from '../services/services';
import { createDocumentLoader, type DocumentLoader } from './documentLoader';
import { applyContentEdit, type ContentChange, type DocumentState, INITIAL_DOCUMENT_STATE } from './documentState';

const MAX_UNDO_ENTRIES = 500;

export type DocumentServices = Pick<Services, 'database' | 'clock' | 'events' | 'reportError'>;

/** The pages, loaded annotations and undo history of one open document. Every pane that shows it shares one store. */
export interface DocumentStore extends StoreApi<DocumentState>, DocumentLoader {
  documentId: string;
  /** Displays `change` at once, adds one undo entry and saves it. Throws `PageLimitError` before anything changes. */
  applyEdit(change: ContentChange): void;
  setDraft(draft: ContentChange | null): void;
  undoEdit(): void;
  redoEdit(): void;
  /** Resolves with whether every edit is saved. Await it before reading this document's rows from the database. */
  flushEdits(): Promise<boolean>;
  hasUnsavedEdits(): boolean;
  /** Displays an edit that is already in the database and adds an undo entry, unless this store saved it. */
  receiveCommittedEdit(edit: DocumentEdit): void;
}

export function createDocumentStore(services: DocumentServices, documentId: string): DocumentStore {
  const store = createStore<DocumentState>(() => INITIAL_DOCUMENT_STATE);
  const undoStack: DocumentEdit[] = [];
  const redoStack: DocumentEdit[] = [];
  const saveQueue = createSaveQueue({ saveEdit, onResult: setSaveError });
  const loader = createDocumentLoader(services, documentId, store, saveQueue);

  async function saveEdit(edit: DocumentEdit): Promise<void> {
    try {
      const committedEdit = await applyDocumentEdit(services, edit);
      if (getRemovedIds(edit.before.pages, edit.after.pages).length > 0) recordDeletedAnnotations(edit, committedEdit);
    } catch (error) {
      if (!(error instanceof DocumentNotFoundError)) throw error;
      store.setState({ status: 'missing' });
    }
  }

  /**
   * Only the database knows every annotation of a deleted page. An edit and its inverse share their content objects,
   * so completing `edit.before` also completes the undo entry, and an undo that is already waiting to be saved.
   */
  function recordDeletedAnnotations(edit: DocumentEdit, committedEdit: DocumentEdit): void {
    Object.assign(edit.before, committedEdit.before);
  }

  function setSaveError(saveError: Error | null): void {
    if (saveError && !store.getState().saveError) services.reportError(saveError);
    store.setState({ saveError });
  }

  function getHistoryState(): Pick<DocumentState, 'canUndo' | 'canRedo'> {
    return { canUndo: undoStack.length > 0, canRedo: redoStack.length > 0 };
  }

  function pushEdit(edit: DocumentEdit): void {
    const content = applyContentEdit(store.getState(), edit);
    undoStack.push(edit);
    if (undoStack.length > MAX_UNDO_ENTRIES) undoStack.shift();
    redoStack.length = 0;
    store.setState({ ...content, ...getHistoryState() });
  }

  function revertLastEdit(sourceStack: DocumentEdit[], targetStack: DocumentEdit[]): void {
    const lastEdit = sourceStack.at(-1);
    if (!lastEdit) return;
    const { before, after } = invertEdit(lastEdit);
    const inverseEdit = { documentId, before, after: omitOrphanedAnnotations(after, store.getState().pages) };
    const content = applyContentEdit(store.getState(), inverseEdit);
    sourceStack.pop();
    // After backup has replaced the document, the page that this entry removes can be the only one left.
    if (content.pages.length === 0) return store.setState(getHistoryState());
    targetStack.push(inverseEdit);
    store.setState({ ...content, ...getHistoryState() });
    saveQueue.enqueueEdit(inverseEdit);
  }

  function copyEdit({ before, after }: ContentChange): DocumentEdit {
    return { documentId, before: { ...before }, after: omitOrphanedAnnotations({ ...after }, store.getState().pages) };
  }

  return {
    ...store,
    ...loader,
    documentId,
    applyEdit(change) {
      const edit = copyEdit(change);
      pushEdit(edit);
      saveQueue.enqueueEdit(edit);
    },
    setDraft: (draft) => store.setState({ draft }),
    undoEdit: () => revertLastEdit(undoStack, redoStack),
    redoEdit: () => revertLastEdit(redoStack, undoStack),
    flushEdits: saveQueue.flushEdits,
    hasUnsavedEdits: () => saveQueue.unsavedEdits.length > 0,
    receiveCommittedEdit(edit) {
      if (saveQueue.unsavedEdits.includes(edit) || store.getState().status !== 'ready') return;
      pushEdit(copyEdit(edit));
      // The database applies the unsaved edits after this one, which can order the pages differently.
      if (saveQueue.unsavedEdits.some(changesPages)) void loader.loadDocument();
    },
  };
}
