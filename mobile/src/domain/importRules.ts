import { MAX_TITLE_LENGTH, normalizeName } from './library/itemNames';

export const MAX_IMPORT_BYTE_COUNT = 500 * 1024 * 1024;

export const MAX_PASSWORD_ATTEMPT_COUNT = 3;

/** Readers accept a header anywhere in this many leading bytes. */
export const HEADER_SEARCH_BYTE_COUNT = 1024;

/** Larger than a trailer, because some download sites pad their files. */
export const TRAILER_SEARCH_BYTE_COUNT = 64 * 1024;

export type ImportErrorCode = 'notPdf' | 'tooLarge' | 'tooManyPages' | 'damaged' | 'wrongPassword' | 'cancelled';

export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

export function hasPdfHeader(leadingBytes: Uint8Array): boolean {
  return decodeLatin1(leadingBytes).includes('%PDF-');
}

/**
 * Returns whether the file ends with a trailer. pdf.js would open many truncated files, with their later pages blank.
 * A linearised or edited file also has earlier trailers, which objects follow.
 */
export function hasPdfTrailer(trailingBytes: Uint8Array): boolean {
  const text = decodeLatin1(trailingBytes);
  const trailerIndex = Math.max(text.lastIndexOf('startxref'), text.lastIndexOf('%%EOF'));
  return trailerIndex >= 0 && !/\d\s+obj\b/.test(text.slice(trailerIndex));
}

export function assertImportableSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTE_COUNT) return;
  throw new ImportError('tooLarge', `byteCount ${byteCount} exceeds the limit of ${MAX_IMPORT_BYTE_COUNT}`);
}

/** Returns the title for a file, which is empty when `fileName` is only an extension. */
export function getTitleFromFileName(fileName: string): string {
  const name = normalizeName(fileName).replace(/\.pdf$/i, '');
  return [...name].slice(0, MAX_TITLE_LENGTH).join('').trim();
}
