import type { Page } from '../../../domain/entities/page';
import type { Rect } from '../../../domain/geometry';
import { convertPageRectToPane, denormalizeRect, normalizeRect } from '../../../domain/pageSpace';
import type { ViewCapture } from '../../../platform/viewCapture';
import type { PageRegion } from '../../../services/questions/questionFinder';
import type { PaneController } from '../pane/paneController';

/** A change to the live layer reaches the UI thread in one frame, is drawn in the next, and is displayed in a third. */
const REDRAW_FRAME_COUNT = 3;

export function getRegionPage(pane: PaneController, { pageId }: PageRegion): Page {
  const page = pane.documentStore.getState().pages.find(({ id }) => id === pageId);
  if (!page) throw new RangeError(`the pane has no page with id ${pageId}`);
  return page;
}

/** Returns the current rectangle of `region` in the pane, or null before the pane has arranged its pages. */
export function findPaneRect(pane: PaneController, region: PageRegion): Rect | null {
  const page = getRegionPage(pane, region);
  const pageFrame = pane.getPageFrame(page.id);
  return pageFrame && convertPageRectToPane(denormalizeRect(region, page), pageFrame, page);
}

/** Returns a PNG file of what the pane displays in `region`, once the outline of the lasso has left the screen. */
export async function capturePaneRegion(
  pane: PaneController,
  region: PageRegion,
  captureView: ViewCapture,
): Promise<Uint8Array> {
  for (let frameCount = 0; frameCount < REDRAW_FRAME_COUNT; frameCount += 1) {
    await new Promise((resolve) => requestAnimationFrame(resolve));
  }
  const view = pane.captureRef.current;
  const paneRect = findPaneRect(pane, region);
  if (!view || !paneRect) throw new Error(`the pane does not display pageId ${region.pageId}`);
  return captureView(view, normalizeRect(paneRect, pane.store.getState().settledView.paneSize));
}
