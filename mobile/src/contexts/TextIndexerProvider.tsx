import { type ReactNode, useEffect, useState } from 'react';
import type { RecordKind } from '../domain/recordKind';
import { createTextIndexer, type TextIndexer } from '../services/search/textIndexer';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

/** Leaves the moments after a launch or an import to the thumbnails and the first page. */
const INDEXING_DELAY_MS = 3000;

const [TextIndexerContext, useTextIndexer] = createRequiredContext<TextIndexer>('TextIndexerContext');

export { useTextIndexer };

/** Keeps the search index current: after launch, and when pages are added, unlocked or moved to another file. */
export function TextIndexerProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [indexer] = useState(() => createTextIndexer(services));

  useEffect(() => {
    let timer = setTimeout(indexer.indexAddedPages, INDEXING_DELAY_MS);
    const indexAllPages = (): void => void indexer.indexPages();

    function scheduleIndexing(changedKinds: readonly RecordKind[]): void {
      if (!changedKinds.includes('page')) return;
      clearTimeout(timer);
      timer = setTimeout(indexer.indexAddedPages, INDEXING_DELAY_MS);
    }

    services.events.on('recordsChanged', scheduleIndexing);
    services.events.on('documentReplaced', indexAllPages);
    services.events.on('fileUnlocked', indexAllPages);
    return () => {
      clearTimeout(timer);
      services.events.off('recordsChanged', scheduleIndexing);
      services.events.off('documentReplaced', indexAllPages);
      services.events.off('fileUnlocked', indexAllPages);
    };
  }, [indexer, services]);

  return <TextIndexerContext value={indexer}>{children}</TextIndexerContext>;
}
