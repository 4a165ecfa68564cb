import type { DocumentEdit } from '../domain/documentEdit';
import type { RecordKind } from '../domain/recordKind';
import { createDocumentStore, type DocumentServices, type DocumentStore } from './documentStore';

/** Holds one store per open document. A store stays open until its last user has left and its edits are saved. */
export interface DocumentRegistry {
  /** Returns the document's store without loading it, so it is safe to call during a render. */
  getStore(documentId: string): DocumentStore;
  /** Loads `store` and keeps it current until the returned function is called. */
  retainStore(store: DocumentStore): () => void;
  isDocumentOpen(documentId: string): boolean;
  /** Resolves with the error of an edit that is still unsaved, or with null. */
  flushAllEdits(): Promise<Error | null>;
}

export function createDocumentRegistry(services: DocumentServices): DocumentRegistry {
  const { events, reportError } = services;
  const stores = new Map<string, DocumentStore>();
  const openStores = new Map<DocumentStore, { retainCount: number; unsubscribe(): void }>();

  function subscribeStore(store: DocumentStore): () => void {
    function handleEdit(edit: DocumentEdit): void {
      if (edit.documentId === store.documentId) store.receiveCommittedEdit(edit);
    }
    function handleReplacement({ documentId }: { documentId: string }): void {
      if (documentId === store.documentId) void store.loadDocument();
    }
    function handleRecordChange(kinds: readonly RecordKind[]): void {
      if (kinds.includes('document')) store.refreshMetadata().catch(reportError);
    }
    events.on('documentEdited', handleEdit);
    events.on('documentReplaced', handleReplacement);
    events.on('recordsChanged', handleRecordChange);
    const unsubscribeFromState = store.subscribe(() => closeIfUnused(store));
    return () => {
      events.off('documentEdited', handleEdit);
      events.off('documentReplaced', handleReplacement);
      events.off('recordsChanged', handleRecordChange);
      unsubscribeFromState();
    };
  }

  function closeIfUnused(store: DocumentStore): void {
    const entry = openStores.get(store);
    if (entry?.retainCount !== 0 || store.hasUnsavedEdits()) return;
    entry.unsubscribe();
    openStores.delete(store);
    stores.delete(store.documentId);
    events.emit('documentClosed', { documentId: store.documentId });
  }

  return {
    getStore(documentId) {
      const store = stores.get(documentId) ?? createDocumentStore(services, documentId);
      stores.set(documentId, store);
      return store;
    },
    retainStore(store) {
      if (!openStores.has(store)) void store.loadDocument();
      const entry = openStores.get(store) ?? { retainCount: 0, unsubscribe: subscribeStore(store) };
      entry.retainCount += 1;
      openStores.set(store, entry);
      // React releases the previous user before it retains the next one, which closes the store in between.
      stores.set(store.documentId, store);
      return () => {
        entry.retainCount -= 1;
        closeIfUnused(store);
      };
    },
    isDocumentOpen: (documentId) => [...openStores.keys()].some((store) => store.documentId === documentId),
    async flushAllEdits() {
      await Promise.all([...openStores.keys()].map((store) => store.flushEdits()));
      return [...openStores.keys()].find((store) => store.hasUnsavedEdits())?.getState().saveError ?? null;
    },
  };
}
