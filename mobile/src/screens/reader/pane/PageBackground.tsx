import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isPdfPage, type Page } from '../../../domain/entities/page';
import { useAppTheme } from '../../../theme/appTheme';
import { PageAlignedView } from './PageAlignedView';
import { findPageViewWidth } from './pageViewWidth';
import type { PaneController } from './paneController';
import { PdfPageContent } from './PdfPageContent';

interface PageBackgroundProps {
  pane: PaneController;
  page: Page;
  hasPdfView: boolean;
}

/** Keeps the last settled width after the page has left, so that its PDF view stays idle until it unmounts. */
function useViewWidth(pane: PaneController, page: Page): number {
  const settledWidth = useStore(pane.store, (state) => findPageViewWidth(state.settledView, page));
  const [width, setWidth] = useState(settledWidth ?? page.width);
  if (settledWidth !== null && settledWidth !== width) setWidth(settledWidth);
  return width;
}

export const PageBackground = memo(function PageBackground({ pane, page, hasPdfView }: PageBackgroundProps): ReactNode {
  const { t } = useTranslation();
  const { shadows } = useAppTheme();
  const pageCount = useStore(pane.documentStore, (state) => state.pages.length);
  const isVisible = useStore(pane.store, (state) => state.visiblePages.includes(page));
  const isMoving = useStore(pane.store, (state) => state.isMoving);
  const isLoaded = useStore(pane.documentStore, (state) => state.annotationsByPageId.has(page.id));
  const width = useViewWidth(pane, page);
  return (
    <PageAlignedView
      pane={pane}
      page={page}
      layoutWidth={width}
      accessible
      role="img"
      aria-label={t('pane.pageLabel', { pageNumber: page.index + 1, pageCount })}
      aria-hidden={!isVisible}
      aria-busy={isMoving || !isLoaded}
      style={{ backgroundColor: page.backgroundColor, boxShadow: shadows.soft }}
    >
      {isPdfPage(page) && <PdfPageContent pane={pane} page={page} width={width} hasPdfView={hasPdfView} />}
    </PageAlignedView>
  );
});
