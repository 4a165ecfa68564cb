import { MAX_OUTPUT_BYTE_COUNT } from '../pdfFile';

/** Leaves room for annotations, and for pages that are larger than their file's average. */
const TARGET_PART_BYTE_COUNT = MAX_OUTPUT_BYTE_COUNT * 0.8;

/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_FILE_TITLE_LENGTH = 60;

/** Splits `pages` into consecutive parts that are each expected to fit in one output file. */
export function splitIntoParts<Item>(pages: readonly Item[], estimateByteCount: (page: Item) => number): Item[][] {
  const totalByteCount = pages.reduce((sum, page) => sum + estimateByteCount(page), 0);
  if (totalByteCount <= MAX_OUTPUT_BYTE_COUNT) return [[...pages]];
  const parts: Item[][] = [];
  let partByteCount = Infinity;
  for (const page of pages) {
    if (partByteCount + estimateByteCount(page) > TARGET_PART_BYTE_COUNT) {
      parts.push([]);
      partByteCount = 0;
    }
    parts.at(-1)?.push(page);
    partByteCount += estimateByteCount(page);
  }
  return parts;
}

/** Returns "Title.pdf", or "Title (2-3).pdf" for the second of three parts. */
export function getExportFileName(title: string, partIndex: number, partCount: number): string {
  const safeTitle = title
    // Android's file URIs cannot contain square brackets, which are common in Korean titles.
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/^\.|[\u0000-\u001F/\\:*?"<>|^]/g, '_');
  const suffix = partCount > 1 ? ` (${partIndex + 1}-${partCount})` : '';
  return `${[...safeTitle].slice(0, MAX_FILE_TITLE_LENGTH).join('').trim()}${suffix}.pdf`;
}
