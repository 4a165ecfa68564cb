import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useDocumentRegistry } from '../contexts/DocumentRegistryProvider';
import { isStorageFullError } from '../domain/storageErrors';
import type { DocumentStore } from '../stores/documentStore';

export function getSaveErrorKey(saveError: Error | null): 'pane.storageFull' | 'pane.saveFailed' {
  return isStorageFullError(saveError) ? 'pane.storageFull' : 'pane.saveFailed';
}

/** Returns the shared store of a document, and keeps it open while the component is mounted. */
export function useOpenDocument(documentId: string): DocumentStore {
  const { t } = useTranslation();
  const registry = useDocumentRegistry();
  const store = useMemo(() => registry.getStore(documentId), [registry, documentId]);

  const warnOfUnsavedEdits = useEffectEvent(async (closedStore: DocumentStore) => {
    if (await closedStore.flushEdits()) return;
    showToast({ tone: 'danger', message: t(getSaveErrorKey(closedStore.getState().saveError)) });
  });

  useEffect(() => {
    const releaseStore = registry.retainStore(store);
    return () => {
      releaseStore();
      void warnOfUnsavedEdits(store);
    };
  }, [registry, store]);

  return store;
}
