import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useThumbnailCache } from '../contexts/ThumbnailCacheContext';
import type { Page } from '../domain/entities/page';
import { isPdfError } from '../domain/pdfError';
import { renderThumbnail } from '../rendering/renderThumbnail';
import { pageFontsQuery } from '../stores/pageFontsQuery';
import { useLocalQuery } from './useLocalQuery';

/** Loads the path of the page's thumbnail, or null while its PDF is locked. Unmounting cancels the rendering. */
export function useThumbnail(page: Page): UseQueryResult<string | null> {
  const services = useServices();
  const { loadThumbnail } = useThumbnailCache();
  const queryClient = useQueryClient();
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  function renderImage(signal: AbortSignal): Promise<Uint8Array> {
    const labels = t('templateLabels', { returnObjects: true });
    return renderThumbnail(services, page, { labels, signal, loadFonts: () => queryClient.fetchQuery(pageFontsQuery) });
  }

  return useLocalQuery<string | null>({
    queryKey: ['thumbnail', page, language],
    async queryFn({ signal }) {
      try {
        return await loadThumbnail({ page, language, signal, renderImage: () => renderImage(signal) });
      } catch (error) {
        if (isPdfError(error, 'passwordRequired')) return null;
        throw error;
      }
    },
    dependsOn: ['page', 'thumbnail'],
  });
}
