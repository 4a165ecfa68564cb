// The app and the PDF worker call each other's functions through JSON strings. Binary data travels as base64.
import type { Size } from '../domain/geometry';
import type { PositionedText } from '../domain/pageText';
import type { PdfFileInfo, PdfImageOptions, PdfLink, PdfOutlineItem } from '../domain/pdfFile';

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
}

export interface AppFunctions {
  reportReady(): void;
  /** Reports a failure after which the worker cannot continue. */
  reportCrash(reason: string): void;
  readFile(filePath: string, offset: number, length: number): Promise<Base64>;
}
