import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { isPdfPage, type Page } from '../../../domain/entities/page';
import type { PaneController } from './paneController';

/** Gives the visible pages time to render before their neighbours compete with them. */
export const PRELOAD_DELAY_MS = 400;

/** On Android, a PDF view that unmounts while it renders a tile blocks the UI thread. */
export const UNMOUNT_DELAY_MS = 3000;

/**
 * Returns the pages that have a PDF view. A page gets one only when scrolling stops on or beside it, and keeps it for
 * `UNMOUNT_DELAY_MS` after it has left.
 */
export function usePdfViewPages({ store }: Pick<PaneController, 'store'>): readonly Page[] {
  const [pdfViewPages, setPdfViewPages] = useState<readonly Page[]>([]);

  useEffect(() => {
    const pagesById = new Map<string, Page>();
    const unmountTimers = new Map<string, ReturnType<typeof setTimeout>>();
    let preloadTimer: ReturnType<typeof setTimeout> | undefined;

    function publishPages(): void {
      const pages: readonly Page[] = [...pagesById.values()];
      setPdfViewPages((previousPages) => (shallow(pages, previousPages) ? previousPages : pages));
    }

    function addSettledPages(pages: readonly Page[]): void {
      if (store.getState().isMoving) return;
      for (const page of pages.filter(isPdfPage)) pagesById.set(page.id, page);
      publishPages();
    }

    function removePage(pageId: string): void {
      unmountTimers.delete(pageId);
      pagesById.delete(pageId);
      publishPages();
    }

    function handleStateChange(): void {
      const { visiblePages, mountedPages } = store.getState();
      addSettledPages(visiblePages);
      clearTimeout(preloadTimer);
      preloadTimer = setTimeout(addSettledPages, PRELOAD_DELAY_MS, mountedPages);
      for (const pageId of pagesById.keys()) {
        if (mountedPages.some((page) => page.id === pageId)) {
          clearTimeout(unmountTimers.get(pageId));
          unmountTimers.delete(pageId);
        } else if (!unmountTimers.has(pageId)) {
          unmountTimers.set(pageId, setTimeout(removePage, UNMOUNT_DELAY_MS, pageId));
        }
      }
    }

    handleStateChange();
    const unsubscribe = store.subscribe(handleStateChange);
    return () => {
      unsubscribe();
      for (const timer of [preloadTimer, ...unmountTimers.values()]) clearTimeout(timer);
    };
  }, [store]);

  return pdfViewPages;
}
