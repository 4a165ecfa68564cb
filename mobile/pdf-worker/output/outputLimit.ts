import { PdfError } from '../../src/domain/pdfError';
import { MAX_OUTPUT_BYTE_COUNT } from '../../src/domain/pdfFile';

export function createOutputLimitError(byteCount: number): PdfError {
  return new PdfError('outputTooLarge', `byteCount ${byteCount} exceeds the limit of ${MAX_OUTPUT_BYTE_COUNT}`);
}

export function assertWithinOutputLimit(byteCount: number): void {
  if (byteCount > MAX_OUTPUT_BYTE_COUNT) throw createOutputLimitError(byteCount);
}
