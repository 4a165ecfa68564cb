import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';
import { isPdfPage, type Page } from '../../../domain/entities/page';
import { limitViewWidth } from '../../../domain/viewport/pageResolution';
import { MAX_PDF_PAGE_VIEW_PIXEL_COUNT } from '../../../platform/pdfPageView';
import { useAppTheme } from '../../../theme/appTheme';
import { PageAlignedView } from './PageAlignedView';
import type { PaneController } from './paneController';
import type { SettledView } from './paneState';
import { PdfPageContent } from './PdfPageContent';

interface PageBackgroundProps {
  pane: PaneController;
  page: Page;
  hasPdfView: boolean;
}

function findUnzoomedWidth({ pageFrames, zoom }: SettledView, pageId: string): number | null {
  const frame = pageFrames[pageId];
  return frame ? Math.round(frame.w / zoom) : null;
}

/** Returns the page's width at zoom 1 when the pane last settled on it. Each change reloads its PDF view. */
function useSettledWidth(pane: PaneController, page: Page): number {
  const settledWidth = useStore(pane.store, (state) => findUnzoomedWidth(state.settledView, page.id));
  const [width, setWidth] = useState(settledWidth ?? page.width);
  if (settledWidth !== null && settledWidth !== width) setWidth(settledWidth);
  return width;
}

export const PageBackground = memo(function PageBackground({ pane, page, hasPdfView }: PageBackgroundProps): ReactNode {
  const { t } = useTranslation();
  const { shadows } = useAppTheme();
  const pageCount = useStore(pane.documentStore, (state) => state.pages.length);
  const isVisible = useStore(pane.store, (state) => state.visiblePages.includes(page));
  const width = limitViewWidth(useSettledWidth(pane, page), page, PixelRatio.get(), MAX_PDF_PAGE_VIEW_PIXEL_COUNT);
  return (
    <PageAlignedView
      pane={pane}
      page={page}
      layoutWidth={width}
      accessible
      role="img"
      aria-label={t('pane.pageLabel', { pageNumber: page.index + 1, pageCount })}
      aria-hidden={!isVisible}
      style={{ backgroundColor: page.backgroundColor, boxShadow: shadows.soft }}
    >
      {isPdfPage(page) && <PdfPageContent pane={pane} page={page} width={width} hasPdfView={hasPdfView} />}
    </PageAlignedView>
  );
});
