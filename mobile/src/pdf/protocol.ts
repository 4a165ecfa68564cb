// The app and the PDF worker call each other's functions through JSON strings. Binary data travels as base64.
import type { PageGraphics } from '../domain/export/pageGraphics';
import type { Size } from '../domain/geometry';
import type { PositionedText } from '../domain/pageText';
import type { OutputPage, PdfFileInfo, PdfImageOptions, PdfLink, PdfOutlineItem } from '../domain/pdfFile';

/** The most that one file read or write carries, so that no message occupies the app's JavaScript thread for long. */
export const MAX_TRANSFER_BYTE_COUNT = 256 * 1024;

export type Base64 = string;

export interface SourceFile {
  filePath: string;
  byteCount: number;
  password: string | null;
}

export interface WorkerFunctions {
  getFileInfo(file: SourceFile): Promise<PdfFileInfo>;
  getPageSizes(file: SourceFile, startIndex: number, endIndex: number): Promise<Size[]>;
  getOutline(file: SourceFile): Promise<PdfOutlineItem[]>;
  getLinks(file: SourceFile, pageIndex: number): Promise<PdfLink[]>;
  getText(file: SourceFile, pageIndex: number): Promise<PositionedText>;
  renderGrayscale(file: SourceFile, pageIndex: number, size: Size): Promise<Base64>;
  renderImage(file: SourceFile, pageIndex: number, image: PdfImageOptions): Promise<Base64>;
  /** Returns the size of the output in bytes. `files` lists each file that `pages` names. */
  writePdf(
    files: readonly SourceFile[],
    pages: readonly OutputPage[],
    outline: readonly PdfOutlineItem[],
  ): Promise<number>;
}

/** What the worker calls during `writePdf`. */
export interface OutputFunctions {
  /** `copiedPageCount` is estimated from the bytes that have been read. */
  reportCopyProgress(copiedPageCount: number): void;
  loadGraphics(pageIndex: number): Promise<PageGraphics | null>;
  writeOutput(offset: number, chunk: Base64, totalByteCount: number): Promise<void>;
}

export interface AppFunctions extends OutputFunctions {
  reportReady(): void;
  /** Reports a failure after which the worker cannot continue. */
  reportCrash(reason: string): void;
  readFile(filePath: string, offset: number, length: number): Promise<Base64>;
}
