import { PixelRatio } from 'react-native';
import type { Page } from '../../../domain/entities/page';
import { limitViewWidth } from '../../../domain/viewport/pageResolution';
import { MAX_PDF_PAGE_VIEW_PIXEL_COUNT } from '../../../platform/pdfPageView';
import type { SettledView } from './paneState';

/**
 * Returns the width in dp at which a page's view is laid out, or null when the pane has not settled near the page.
 * It ignores the zoom, because each change of width reloads the PDF view.
 */
export function findPageViewWidth({ pageFrames, zoom }: SettledView, page: Page): number | null {
  const frame = pageFrames[page.id];
  if (!frame) return null;
  return limitViewWidth(Math.round(frame.w / zoom), page, PixelRatio.get(), MAX_PDF_PAGE_VIEW_PIXEL_COUNT);
}
