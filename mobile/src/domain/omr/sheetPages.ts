import type { OmrSetup } from '../entities/omrSession';
import type { Page } from '../entities/page';

type PageRanges = OmrSetup['pageRanges'];

/** Returns the ranges that cover `selectedPages`, which are in document order. */
export function createPageRanges(selectedPages: readonly Page[]): PageRanges {
  const ranges: PageRanges = [];
  for (const [index, page] of selectedPages.entries()) {
    const lastRange = ranges.at(-1);
    if (lastRange && selectedPages[index - 1]?.index === page.index - 1) lastRange.lastPageId = page.id;
    else ranges.push({ firstPageId: page.id, lastPageId: page.id });
  }
  return ranges;
}

/** Returns the pages in `pageRanges`, or every page when a range's end has been deleted or moved before its start. */
export function selectSheetPages(pages: readonly Page[], pageRanges: PageRanges): readonly Page[] {
  const bounds = pageRanges.map(({ firstPageId, lastPageId }) => ({
    firstIndex: pages.findIndex((page) => page.id === firstPageId),
    lastIndex: pages.findIndex((page) => page.id === lastPageId),
  }));
  const isIntact = bounds.every(({ firstIndex, lastIndex }) => firstIndex >= 0 && firstIndex <= lastIndex);
  if (bounds.length === 0 || !isIntact) return pages;
  return pages.filter((_, index) => bounds.some((range) => index >= range.firstIndex && index <= range.lastIndex));
}
