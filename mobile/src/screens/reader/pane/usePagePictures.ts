import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import type { Page } from '../../../domain/entities/page';
import { pageFontsQuery } from '../../../stores/pageFontsQuery';
import { createPagePictures, type DrawingContext, type PagePictures } from './pagePictures';
import type { PaneController } from './paneController';

/** A tall clip changes the template of an unused error-note page, which keeps its id. */
function hasSameIdAndTemplate(first: Page, second: Page): boolean {
  return first.id === second.id && first.templateId === second.templateId;
}

/** Loads and records the annotations of each page while it is mounted, and frees them when it leaves. */
export function usePagePictures(pane: PaneController, reviewCounts: DrawingContext['reviewCounts']): PagePictures[] {
  const services = useServices();
  const { t } = useTranslation();
  const labels = useMemo(() => t('templateLabels', { returnObjects: true }), [t]);
  const fonts = useQuery(pageFontsQuery).data ?? null;
  const getContext = useEffectEvent((): DrawingContext => ({ labels, fonts, reviewCounts }));
  const [picturesByPageId] = useState(() => new Map<string, PagePictures>());
  const [mountedPictures, setMountedPictures] = useState<PagePictures[]>([]);

  useEffect(() => {
    let releasePages: (() => void) | undefined;

    function updateAllPictures(): void {
      for (const pictures of picturesByPageId.values()) pictures.updatePictures();
    }

    function mountPages(pages: readonly Page[]): void {
      const pageIds = pages.map((page) => page.id);
      for (const [pageId, pictures] of picturesByPageId) {
        if (pages.some((page) => hasSameIdAndTemplate(page, pictures.page))) continue;
        pictures.dispose();
        picturesByPageId.delete(pageId);
      }
      for (const page of pages) {
        if (!picturesByPageId.has(page.id))
          picturesByPageId.set(page.id, createPagePictures(services, pane, page, getContext));
      }
      // Retaining before releasing keeps the annotations of the pages that stay.
      const releasePreviousPages = releasePages;
      releasePages = pane.documentStore.retainPages(pageIds);
      releasePreviousPages?.();
      updateAllPictures();
      setMountedPictures([...picturesByPageId.values()]);
    }

    mountPages(pane.store.getState().mountedPages);
    const unsubscribeFromDocument = pane.documentStore.subscribe(updateAllPictures);
    const unsubscribeFromPane = pane.store.subscribe((state, previousState) => {
      if (state.mountedPages !== previousState.mountedPages) mountPages(state.mountedPages);
      if (state.revealedMaskIds !== previousState.revealedMaskIds) updateAllPictures();
    });
    return () => {
      unsubscribeFromDocument();
      unsubscribeFromPane();
      mountPages([]);
    };
  }, [services, pane, picturesByPageId]);

  useEffect(() => {
    for (const pictures of picturesByPageId.values()) pictures.updatePictures();
  }, [picturesByPageId, labels, fonts, reviewCounts]);

  return mountedPictures;
}
