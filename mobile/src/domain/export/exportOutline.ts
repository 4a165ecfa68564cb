import type { PagePosition } from '../entities/page';
import type { OutlineItem } from '../outline';
import type { PdfOutlineItem } from '../pdfFile';

/**
 * Returns the outline of a file that holds only `pages`. A heading whose page is left out stays if one of its
 * descendants does, and leads to that descendant.
 */
export function selectOutline(outline: readonly OutlineItem[], pages: readonly PagePosition[]): PdfOutlineItem[] {
  const outputIndexes = new Map(pages.map((page, outputIndex) => [page.id, outputIndex]));
  const selectedItems: PdfOutlineItem[] = [];
  let pendingItems: OutlineItem[] = [];
  for (const item of outline) {
    pendingItems = [...pendingItems.filter((ancestor) => ancestor.depth < item.depth), item];
    const sourcePageIndex = outputIndexes.get(item.targetPageId);
    if (sourcePageIndex === undefined) continue;
    selectedItems.push(...pendingItems.map(({ title, depth }) => ({ title, depth, sourcePageIndex })));
    pendingItems = [];
  }
  return selectedItems;
}
