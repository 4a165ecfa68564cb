import type { OutlineEntry } from './entities/document';
import type { PagePosition } from './entities/page';

export interface OutlineItem extends OutlineEntry {
  pageIndex: number;
}

/** Returns the entries whose target is one of `pages`, in page order. */
export function arrangeOutline(entries: readonly OutlineEntry[], pages: readonly PagePosition[]): OutlineItem[] {
  const pageIndexes = new Map(pages.map((page) => [page.id, page.index]));
  return entries
    .flatMap((entry) => {
      const pageIndex = pageIndexes.get(entry.targetPageId);
      return pageIndex === undefined ? [] : [{ ...entry, pageIndex }];
    })
    .sort((first, second) => first.pageIndex - second.pageIndex || first.sortOrder - second.sortOrder);
}

/** Returns the index in `items` of the section that contains `pageIndex`, or -1 before the first section. */
export function findSectionIndex(items: readonly OutlineItem[], pageIndex: number): number {
  const nextIndex = items.findIndex((item) => item.pageIndex > pageIndex);
  return (nextIndex === -1 ? items.length : nextIndex) - 1;
}
