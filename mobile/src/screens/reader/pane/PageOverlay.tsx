import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Page } from '../../../domain/entities/page';
import { PageAlignedView } from './PageAlignedView';
import type { PaneController } from './paneController';

interface PageOverlayProps {
  pane: PaneController;
  page: Page;
  /** Returns views positioned absolutely from the page's top left corner. `scale` is the dp per page point. */
  children(scale: number): ReactNode;
}

/** Views that follow `page`. They stretch during a pinch, and are laid out at their true size once it ends. */
export function PageOverlay({ pane, page, children }: PageOverlayProps): ReactNode {
  const layoutWidth = useStore(pane.store, (state) => state.settledView.pageFrames[page.id]?.w);
  if (layoutWidth === undefined) return null;
  return (
    <PageAlignedView pane={pane} page={page} layoutWidth={layoutWidth} pointerEvents="box-none">
      {children(layoutWidth / page.width)}
    </PageAlignedView>
  );
}
