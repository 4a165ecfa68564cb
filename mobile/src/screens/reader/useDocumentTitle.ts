import { useStore } from 'zustand';
import type { DocumentStore } from '../../stores/documentStore';

/** Returns an empty title until the document has loaded. */
export function useDocumentTitle(documentStore: DocumentStore): string {
  return useStore(documentStore, (state) => state.document?.title ?? '');
}
