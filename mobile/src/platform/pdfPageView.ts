import type { PdfPageReference } from '../domain/pdfFile';

/** Android caches about 7 megapixels of tiles per view. Overlay a `renderImage` region to show more detail. */
export const MAX_PDF_PAGE_VIEW_PIXEL_COUNT = 6_000_000;

/**
 * Displays one page, ignores touches, and is transparent until the page has loaded. A change of page or size reloads
 * the file, so transform the parent during a gesture and resize when it settles. On Android, unmounting blocks the UI
 * thread until the current tile is rendered, so unmount the view only after it has been idle for a few seconds.
 */
export interface PdfPageViewProps extends PdfPageReference {
  /** In dp. The size must have the page's aspect ratio. */
  width: number;
  height: number;
  onLoad?(): void;
  onError?(error: unknown): void;
}
