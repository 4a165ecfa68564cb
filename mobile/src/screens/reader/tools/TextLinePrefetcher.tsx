import {
  type DataTag,
  type QueryKey,
  queryOptions,
  useQueries,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../contexts/ServicesContext';
import { isPdfPage, type PdfPage } from '../../../domain/entities/page';
import type { TextLineSource } from '../../../domain/textLines/textLines';
import { loadTextLineSource } from '../../../services/documents/loadTextLineSource';
import type { Services } from '../../../services/services';
import type { PaneController } from '../pane/paneController';

const QUERY_NAME = 'textLineSource';
/** The raster of a scanned page is large, so it is released soon after the page leaves the pane. */
const RELEASE_DELAY_MS = 5000;

type TextLineQuery = UseQueryOptions<TextLineSource> & { queryKey: DataTag<QueryKey, TextLineSource, Error> };

export function createTextLineQuery(services: Services, page: PdfPage): TextLineQuery {
  return queryOptions<TextLineSource>({
    queryKey: [QUERY_NAME, page.filePath, page.sourcePageIndex],
    queryFn: ({ signal }) => loadTextLineSource(services, page, signal),
    gcTime: RELEASE_DELAY_MS,
    structuralSharing: false,
  });
}

/** Keeps the text of the visible pages in the query cache, where a gesture reads it without waiting. */
export function TextLinePrefetcher({ pane }: { pane: PaneController }): null {
  const services = useServices();
  const queryClient = useQueryClient();
  const visiblePages = useStore(pane.store, (state) => state.visiblePages);
  const isMoving = useStore(pane.store, (state) => state.isMoving);
  useQueries({
    queries: visiblePages.filter(isPdfPage).map((page) => ({
      ...createTextLineQuery(services, page),
      enabled: !isMoving,
      notifyOnChangeProps: [],
    })),
  });

  useEffect(() => {
    const reloadText = (): void => void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
    services.events.on('fileUnlocked', reloadText);
    return () => services.events.off('fileUnlocked', reloadText);
  }, [services, queryClient]);

  return null;
}
