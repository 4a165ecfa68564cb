import { parsePageNumber } from '../pageNumbers';

/**
 * Returns the zero-based indexes that a list such as "1-3, 8, 10~" names, or null when an entry is not a page or a
 * range of pages. A range without an end continues to the last page.
 */
export function parsePageSelection(text: string, pageCount: number): Set<number> | null {
  const entries = text
    .normalize('NFKC')
    .replace(/\s*[-~–—−〜∼]\s*/g, '-')
    .split(/[\s,、]+/)
    .filter((entry) => entry !== '');
  const indexes = new Set<number>();
  for (const entry of entries) {
    const bounds = entry.replace(/-$/, `-${pageCount}`).split('-');
    const boundIndexes = bounds.flatMap((bound) => parsePageNumber(bound, pageCount) ?? []);
    if (bounds.length > 2 || boundIndexes.length < bounds.length) return null;
    for (let index = Math.min(...boundIndexes); index <= Math.max(...boundIndexes); index += 1) indexes.add(index);
  }
  return indexes.size > 0 ? indexes : null;
}
