import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { isPdfPage, type PdfPage } from '../../../domain/entities/page';
import type { Rect } from '../../../domain/geometry';
import { denormalizeRect } from '../../../domain/pageSpace';
import { isPdfError } from '../../../domain/pdfError';
import { type DetailRegion, findDetailRegion } from '../../../domain/viewport/pageResolution';
import { decodeImage } from '../../../rendering/clipImages';
import { scheduleDisposal } from '../../../rendering/scheduleDisposal';
import { findPageViewWidth } from './pageViewWidth';
import type { PaneController } from './paneController';
import type { PaneState } from './paneState';

export interface DetailImage {
  image: SkImage;
  /** In page points. */
  rect: Rect;
}

export type DetailImages = ReadonlyMap<string, DetailImage>;

interface DetailRequest {
  page: PdfPage;
  region: DetailRegion;
}

function listDetailRequests({ visiblePages, settledView, pageFailures }: PaneState): DetailRequest[] {
  return visiblePages.filter(isPdfPage).flatMap((page) => {
    const frame = settledView.pageFrames[page.id];
    const viewWidth = findPageViewWidth(settledView, page);
    if (!frame || viewWidth === null || pageFailures.has(page.id)) return [];
    const region = findDetailRegion(frame, viewWidth, settledView.paneSize, PixelRatio.get());
    return region ? [{ page, region }] : [];
  });
}

/** Returns, by page id, a raster at screen resolution of the visible part of each zoomed PDF page. */
export function useDetailImages({ store }: PaneController): DetailImages {
  const { pdfClient, reportError } = useServices();
  const [displayedImages, setDisplayedImages] = useState<DetailImages>(new Map());

  useEffect(() => {
    const images = new Map<string, DetailImage>();
    let abortController = new AbortController();

    function replaceImage(pageId: string, detailImage: DetailImage | null): void {
      const previousImage = images.get(pageId)?.image;
      if (previousImage) scheduleDisposal(previousImage);
      if (detailImage) images.set(pageId, detailImage);
      else images.delete(pageId);
      setDisplayedImages(new Map(images));
    }

    async function renderDetail({ page, region }: DetailRequest, signal: AbortSignal): Promise<void> {
      try {
        const bytes = await pdfClient.renderImage(page, { ...region, format: 'jpg' }, { priority: 'visible', signal });
        if (signal.aborted) return;
        replaceImage(page.id, { image: decodeImage(bytes), rect: denormalizeRect(region.region, page) });
      } catch (error) {
        if (!isPdfError(error, 'cancelled')) reportError(error);
      }
    }

    /** A page keeps its previous image until the new one arrives. */
    function startRequests(requests: readonly DetailRequest[]): void {
      abortController.abort();
      abortController = new AbortController();
      for (const pageId of images.keys()) {
        if (!requests.some(({ page }) => page.id === pageId)) replaceImage(pageId, null);
      }
      for (const request of requests) void renderDetail(request, abortController.signal);
    }

    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.settledView !== previousState.settledView) startRequests(listDetailRequests(state));
    });
    return () => {
      unsubscribe();
      startRequests([]);
    };
  }, [store, pdfClient, reportError]);

  return displayedImages;
}
