import { decodeBase64 } from '../domain/base64';
import { throwIfCancelled } from '../domain/pdfError';
import type { FileStorage } from '../platform/fileStorage';
import type { PdfWriteOptions } from './pdfClient';
import type { OutputFunctions } from './protocol';

/** The progress when the source pages have been copied, and when all graphics have been drawn. */
const ASSEMBLED_FRACTION = 0.4;
const DRAWN_FRACTION = 0.7;

/** Returns the functions that the worker calls while it writes a file of `pageCount` pages to `outputPath`. */
export function createOutputFunctions(
  fileStorage: FileStorage,
  outputPath: string,
  pageCount: number,
  { signal, loadGraphics, onProgress }: PdfWriteOptions,
): OutputFunctions {
  return {
    reportCopyProgress: (copiedPageCount) => onProgress?.((ASSEMBLED_FRACTION * copiedPageCount) / pageCount),
    async loadGraphics(pageIndex) {
      throwIfCancelled(signal);
      onProgress?.(ASSEMBLED_FRACTION + ((DRAWN_FRACTION - ASSEMBLED_FRACTION) * pageIndex) / pageCount);
      return loadGraphics ? loadGraphics(pageIndex) : null;
    },
    async writeOutput(offset, chunk, totalByteCount) {
      throwIfCancelled(signal);
      const bytes = decodeBase64(chunk);
      // A replay after a crash starts again from offset 0, which replaces the partial file.
      if (offset === 0) await fileStorage.writeBytes(outputPath, bytes);
      else await fileStorage.appendBytes(outputPath, bytes);
      onProgress?.(DRAWN_FRACTION + ((1 - DRAWN_FRACTION) * (offset + bytes.length)) / totalByteCount);
    },
  };
}
