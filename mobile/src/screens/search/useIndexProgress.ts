import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useTextIndexer } from '../../contexts/TextIndexerProvider';
import type { IndexProgress } from '../../services/search/textIndexer';

/** Starts any outstanding indexing at once, with `priorityDocumentId` first, and returns its progress. */
export function useIndexProgress(priorityDocumentId?: string): IndexProgress | null {
  const indexer = useTextIndexer();
  useEffect(() => {
    if (priorityDocumentId) void indexer.indexPages(priorityDocumentId);
    else void indexer.indexAddedPages();
  }, [indexer, priorityDocumentId]);
  return useStore(indexer.store, (state) => state.progress);
}
