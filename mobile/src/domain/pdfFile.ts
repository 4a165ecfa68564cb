import type { Rect, Size } from './geometry';

/** The largest file that the worker writes. Its peak memory is about 15 times the file's size. */
export const MAX_OUTPUT_BYTE_COUNT = 50 * 1024 * 1024;

/** One page of a PDF in file storage. A `PdfPage` row satisfies it. */
export interface PdfPageReference {
  filePath: string;
  sourcePageIndex: number;
}

/** A page of a new file: a copy of an existing page, or a blank page of a size in points. */
export type OutputPage = PdfPageReference | Size;

export function isCopiedPage(page: OutputPage): page is PdfPageReference {
  return 'filePath' in page;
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
