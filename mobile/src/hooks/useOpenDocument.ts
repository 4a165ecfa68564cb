import { useEffect, useMemo } from 'react';
import { useDocumentRegistry } from '../contexts/DocumentRegistryProvider';
import type { DocumentStore } from '../stores/documentStore';

/** Returns the shared store of a document, and keeps it open while the component is mounted. */
export function useOpenDocument(documentId: string): DocumentStore {
  const registry = useDocumentRegistry();
  const store = useMemo(() => registry.getStore(documentId), [registry, documentId]);
  useEffect(() => registry.retainStore(store), [registry, store]);
  return store;
}
