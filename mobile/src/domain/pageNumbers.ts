/** Zero-based page indexes, both inclusive. */
export interface PageRange {
  firstIndex: number;
  lastIndex: number;
}

/** Returns the index of the page whose one-based number is `text`, or null when there is no such page. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const digits = text.normalize('NFKC').replace(/,/g, '').trim();
  if (!/^\d+$/.test(digits)) return null;
  const pageNumber = Number(digits);
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : null;
}

/** Returns the range between two typed page numbers, or null unless both pages exist and are in order. */
export function parsePageBounds(firstText: string, lastText: string, pageCount: number): PageRange | null {
  const firstIndex = parsePageNumber(firstText, pageCount);
  const lastIndex = parsePageNumber(lastText, pageCount);
  return firstIndex !== null && lastIndex !== null && firstIndex <= lastIndex ? { firstIndex, lastIndex } : null;
}

export function countPages({ firstIndex, lastIndex }: PageRange): number {
  return lastIndex - firstIndex + 1;
}

/** Returns "3" or "3–4". */
export function formatPageRange({ firstIndex, lastIndex }: PageRange): string {
  return firstIndex === lastIndex ? `${firstIndex + 1}` : `${firstIndex + 1}–${lastIndex + 1}`;
}
