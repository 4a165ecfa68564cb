import { createStore } from 'zustand';
import { NO_ANNOTATIONS } from '../domain/documentContent';
import { type DocumentEdit, invertEdit } from '../domain/documentEdit';
import type { ScratchPage } from '../domain/review/scratchPage';
import { applyContentEdit, type DocumentState, INITIAL_DOCUMENT_STATE } from './documentState';
import type { DocumentStore } from './documentStore';

/** Creates a store for a page that exists only in memory, so that a pane and its tools work on it. `document` is null. */
export function createScratchStore({ page, clips }: ScratchPage): DocumentStore {
  const { documentId } = page;
  const undoStack: DocumentEdit[] = [];
  const redoStack: DocumentEdit[] = [];
  const store = createStore<DocumentState>(() => ({
    ...INITIAL_DOCUMENT_STATE,
    status: 'ready',
    pages: [page],
    annotationsByPageId: new Map([[page.id, { ...NO_ANNOTATIONS, clips }]]),
  }));

  function pushEdit(stack: DocumentEdit[], edit: DocumentEdit): void {
    stack.push(edit);
    const content = applyContentEdit(store.getState(), edit);
    store.setState({ ...content, canUndo: undoStack.length > 0, canRedo: redoStack.length > 0 });
  }

  function revertLastEdit(sourceStack: DocumentEdit[], targetStack: DocumentEdit[]): void {
    const lastEdit = sourceStack.pop();
    if (lastEdit) pushEdit(targetStack, invertEdit(lastEdit));
  }

  return {
    ...store,
    documentId,
    applyEdit(change) {
      redoStack.length = 0;
      pushEdit(undoStack, { ...change, documentId });
    },
    setDraft: (draft) => store.setState({ draft }),
    undoEdit: () => revertLastEdit(undoStack, redoStack),
    redoEdit: () => revertLastEdit(redoStack, undoStack),
    // Nothing is read from or written to the database.
    flushEdits: () => Promise.resolve(true),
    hasUnsavedEdits: () => false,
    receiveCommittedEdit: () => undefined,
    loadDocument: () => Promise.resolve(),
    refreshMetadata: () => Promise.resolve(),
    retainPages: () => () => undefined,
  };
}
