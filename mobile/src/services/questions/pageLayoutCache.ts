import QuickLRU from 'quick-lru';
import type { PdfPage } from '../../domain/entities/page';
import { isPdfError } from '../../domain/pdfError';
import { analyzePage, type PageLayout } from '../../domain/questions/pageLayout';
import { getDetectionRasterSize } from '../../domain/questions/rasterSize';
import type { Services } from '../services';

const CACHED_PAGE_COUNT = 64;

export interface PageLayoutCache {
  getLayout(page: PdfPage): Promise<PageLayout>;
  /** Reports a page that cannot be read and treats it as blank, so that the pages around it still work. */
  getLayoutOrBlank(page: PdfPage): Promise<PageLayout>;
}

/** Stored files are immutable, so an entry under this key never goes stale. */
export function getPageKey(page: PdfPage): string {
  return `${page.filePath}#${page.sourcePageIndex}`;
}

/** Returns the promise under `key`, which `load` creates when it is absent. A rejected promise is not kept. */
export function getOrLoad<Value>(
  cache: QuickLRU<string, Promise<Value>>,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  const cachedPromise = cache.get(key);
  if (cachedPromise) return cachedPromise;
  const promise = load().catch((error: unknown) => {
    cache.delete(key);
    throw error;
  });
  cache.set(key, promise);
  return promise;
}

export function createPageLayoutCache(services: Pick<Services, 'pdfClient' | 'reportError'>): PageLayoutCache {
  const layouts = new QuickLRU<string, Promise<PageLayout>>({ maxSize: CACHED_PAGE_COUNT });

  function getLayout(page: PdfPage): Promise<PageLayout> {
    return getOrLoad(layouts, getPageKey(page), async () => {
      const [text, raster] = await Promise.all([
        services.pdfClient.getText(page),
        services.pdfClient.renderGrayscale(page, getDetectionRasterSize(page)),
      ]);
      return analyzePage({ text, raster });
    });
  }

  async function getLayoutOrBlank(page: PdfPage): Promise<PageLayout> {
    try {
      return await getLayout(page);
    } catch (error) {
      if (!isPdfError(error, 'damaged') && !isPdfError(error, 'workerFailed')) throw error;
      services.reportError(error);
      return { ...getDetectionRasterSize(page), em: 1, skew: 0, columns: [] };
    }
  }

  return { getLayout, getLayoutOrBlank };
}
