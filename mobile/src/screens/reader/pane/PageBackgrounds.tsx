import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { PageBackground } from './PageBackground';
import type { PaneController } from './paneController';
import { usePdfViewPages } from './usePdfViewPages';

/** The paper and PDF content of the mounted pages. */
export const PageBackgrounds = memo(function PageBackgrounds({ pane }: { pane: PaneController }): ReactNode {
  const mountedPages = useStore(pane.store, (state) => state.mountedPages);
  const pdfViewPages = usePdfViewPages(pane);
  const pagesById = new Map([...pdfViewPages, ...mountedPages].map((page) => [page.id, page]));
  // Reordering would detach a native PDF view, which reloads it.
  const pages = [...pagesById.values()].sort((first, second) => first.index - second.index);
  return pages.map((page) => (
    <PageBackground key={page.id} pane={pane} page={page} hasPdfView={pdfViewPages.some(({ id }) => id === page.id)} />
  ));
});
