import { type PDFDocumentProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { MAX_OUTPUT_BYTE_COUNT } from '../../src/domain/pdfFile';
import type { SourceFile } from '../../src/pdf/protocol';
import { getPageViewport } from '../pageViewport';
import { type DocumentEnvironment, openRangeDocument } from '../rangeDocument';
import type { Layer } from './layers';
import { createOutputLimitError } from './outputLimit';

export type Matrix = [number, number, number, number, number, number];

/** Pages of the opened file (`document: null`) or of another file's bytes, and their indexes in the result. */
export type PageSelection = Parameters<PDFDocumentProxy['extractPages']>[0][number];

export interface PageExtractor {
  extractPages(selections: PageSelection[]): Promise<Uint8Array>;
  /** Returns the matrix from page points (cropped, rotated, origin at the top left) to PDF user space. */
  getPageMatrix(pageIndex: number): Promise<Matrix>;
  listLayers(): Promise<Layer[]>;
  closeFile(): Promise<void>;
}

/**
 * Copies pages with pdf.js, which, unlike pdf-lib, decrypts and reads only the objects that the pages use. `onRead`
 * receives the size of each read as a multiple of the file's average page size.
 */
export async function openPageExtractor(
  environment: DocumentEnvironment,
  file: SourceFile,
  onRead: (pageCount: number) => void,
): Promise<PageExtractor> {
  const limitExceeded = Promise.withResolvers<never>();
  let readByteCount = 0;
  let isOpen = false;
  const pdf = await openRangeDocument(environment, file, (byteCount) => {
    if (!isOpen) return;
    readByteCount += byteCount;
    onRead((byteCount * pdf.numPages) / file.byteCount);
    if (readByteCount > MAX_OUTPUT_BYTE_COUNT) limitExceeded.reject(createOutputLimitError(readByteCount));
  });
  isOpen = true;

  async function extractPages(selections: PageSelection[]): Promise<Uint8Array> {
    const previousByteCount = readByteCount;
    const bytes: Uint8Array | null = await Promise.race([pdf.extractPages(selections), limitExceeded.promise]);
    if (bytes) return bytes;
    // pdf.js returns null when it meets a range that is not loaded. Our patch then loads it, so a retry gets further.
    if (readByteCount > previousByteCount) return extractPages(selections);
    throw new Error(`pdf.js failed to extract pages from filePath ${file.filePath}`);
  }

  return {
    extractPages,
    async getPageMatrix(pageIndex) {
      const { transform } = getPageViewport(await pdf.getPage(pageIndex + 1));
      return Util.inverseTransform(transform) as Matrix;
    },
    listLayers: async () => Array.from(await pdf.getOptionalContentConfig(), ([, layer]) => layer),
    closeFile: () => pdf.loadingTask.destroy(),
  };
}
