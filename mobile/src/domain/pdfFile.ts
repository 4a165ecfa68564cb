import type { Rect, Size } from './geometry';

/** One page of a PDF in file storage. A `PdfPage` row satisfies it. */
export interface PdfPageReference {
  filePath: string;
  sourcePageIndex: number;
}

export interface PdfFileInfo {
  pageCount: number;
  /** Also true for a file that has only an owner password, and so opens without a prompt. */
  isEncrypted: boolean;
}

/** An entry of the file's table of contents. */
export interface PdfOutlineItem {
  title: string;
  depth: number;
  sourcePageIndex: number;
}

/** A link to a page of the same file, in 0–1 coordinates over the displayed page. */
export interface PdfLink extends Rect {
  targetSourcePageIndex: number;
  /** The 0–1 position in the target page. */
  targetOffsetY: number;
}

/** `width` and `height` are the image's size in pixels. */
export interface PdfImageOptions extends Size {
  /** The 0–1 region of the displayed page that fills the image. The default is the whole page. */
  region?: Rect;
  format: 'png' | 'jpg';
}
