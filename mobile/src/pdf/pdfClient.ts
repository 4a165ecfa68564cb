import type { PageGraphics } from '../domain/export/pageGraphics';
import type { Size } from '../domain/geometry';
import type { GrayscaleRaster, PositionedText } from '../domain/pageText';
import type {
  OutputPage,
  PdfFileInfo,
  PdfImageOptions,
  PdfLink,
  PdfOutlineItem,
  PdfPageReference,
} from '../domain/pdfFile';

/** `visible` is for the page on screen, `normal` for work that the user waits for, `background` for the rest. */
export type RequestPriority = 'visible' | 'normal' | 'background';

export interface PdfRequestOptions {
  /** The default is `normal`. */
  priority?: RequestPriority;
  /** Aborting it rejects the request with the code `cancelled`. */
  signal?: AbortSignal;
  /** Replaces the password that secure storage holds for the file. */
  password?: string;
  /** Receives a fraction from 0 to 1 during a request that covers many pages. */
  onProgress?(fraction: number): void;
}

export interface PdfWriteOptions extends Omit<PdfRequestOptions, 'password'> {
  /** Replaces the outlines of the source files, unless it is empty. Its page indexes are those of the output. */
  outline?: readonly PdfOutlineItem[];
  /** Supplies what to draw on each page of the output. */
  loadGraphics?(pageIndex: number): Promise<PageGraphics>;
}

/** Reads and writes PDFs through the PDF worker. Methods reject with a `PdfError`, or with an error of file storage. */
export interface PdfClient {
  getFileInfo(filePath: string, options?: PdfRequestOptions): Promise<PdfFileInfo>;
  /** Returns the displayed size of every page, in points. */
  getPageSizes(filePath: string, options?: PdfRequestOptions): Promise<Size[]>;
  /** Returns the table of contents in reading order. */
  getOutline(filePath: string, options?: PdfRequestOptions): Promise<PdfOutlineItem[]>;
  getLinks(page: PdfPageReference, options?: PdfRequestOptions): Promise<PdfLink[]>;
  /** A scanned page has no runs. */
  getText(page: PdfPageReference, options?: PdfRequestOptions): Promise<PositionedText>;
  /** Renders the whole page at `size` pixels. */
  renderGrayscale(page: PdfPageReference, size: Size, options?: PdfRequestOptions): Promise<GrayscaleRaster>;
  /** Returns the bytes of an image file. */
  renderImage(page: PdfPageReference, image: PdfImageOptions, options?: PdfRequestOptions): Promise<Uint8Array>;
  /** Writes an unencrypted file of `pages`, and returns its size in bytes. After a failure, no file is left. */
  writePdf(pages: readonly OutputPage[], outputPath: string, options?: PdfWriteOptions): Promise<number>;
}
