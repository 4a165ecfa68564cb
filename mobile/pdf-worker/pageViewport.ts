import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';

/**
 * Returns the cropped and rotated page, at `scale` pixels per page point. It cancels the page's UserUnit, which would
 * make a poster so many points wide that pen strokes and memos could not be seen.
 */
export function getPageViewport(page: PDFPageProxy, scale = 1): PageViewport {
  return page.getViewport({ scale: scale / page.userUnit });
}
