import { memo, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useServices } from '../../../contexts/ServicesContext';
import type { PdfPage } from '../../../domain/entities/page';
import { isPdfLocked } from '../../../services/import/unlockPdf';
import type { PaneController } from './paneController';

interface PdfPageContentProps {
  pane: PaneController;
  page: PdfPage;
  width: number;
  hasPdfView: boolean;
}

/** Displays the page's thumbnail until its PDF view has loaded. */
export const PdfPageContent = memo(function PdfPageContent({
  pane,
  page,
  width,
  hasPdfView,
}: PdfPageContentProps): ReactNode {
  const { PdfPageView } = usePlatform();
  const services = useServices();
  const { id: pageId, filePath } = page;
  const hasFailed = useStore(pane.store, (state) => state.pageFailures.has(pageId));
  const [loadedWidth, setLoadedWidth] = useState<number | null>(null);
  const handleLoad = useCallback(() => setLoadedWidth(width), [width]);

  const handleError = useCallback(
    async (error: unknown) => {
      const isLocked = await isPdfLocked(services, filePath).catch(services.reportError);
      if (!isLocked) services.reportError(error);
      pane.setPageFailure(pageId, isLocked ? 'locked' : 'unreadable');
    },
    [services, pane, pageId, filePath],
  );

  if (hasFailed) return null;
  return (
    <>
      {loadedWidth !== width && <PageThumbnail page={page} width={width} />}
      {hasPdfView && (
        <View style={StyleSheet.absoluteFill}>
          <PdfPageView
            filePath={filePath}
            sourcePageIndex={page.sourcePageIndex}
            width={width}
            height={(width * page.height) / page.width}
            onLoad={handleLoad}
            onError={handleError}
          />
        </View>
      )}
    </>
  );
});
