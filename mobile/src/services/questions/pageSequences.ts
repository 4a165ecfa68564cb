import { isPdfPage, type Page, type PdfPage } from '../../domain/entities/page';

/** Reaches the start of a two-page passage, and the next page that has the same odd or even header. */
const WINDOW_RADIUS = 2;

function findNeighbours(pages: readonly Page[], pageIndex: number, step: 1 | -1): PdfPage[] {
  const neighbours: PdfPage[] = [];
  for (let index = pageIndex + step; neighbours.length < WINDOW_RADIUS; index += step) {
    const page = pages[index];
    if (page && !isPdfPage(page)) continue;
    if (!page || page.filePath !== pages[pageIndex]?.filePath) break;
    neighbours.push(page);
  }
  return neighbours;
}

export interface PageWindow {
  pages: PdfPage[];
  /** The index in `pages` of the page that the window is for. */
  centerIndex: number;
}

/** Returns `pages[pageIndex]` among its neighbours from the same file, or null when it is not a PDF page. */
export function findPageWindow(pages: readonly Page[], pageIndex: number): PageWindow | null {
  const page = pages[pageIndex];
  if (!page || !isPdfPage(page)) return null;
  const earlierPages = findNeighbours(pages, pageIndex, -1).reverse();
  return { pages: [...earlierPages, page, ...findNeighbours(pages, pageIndex, 1)], centerIndex: earlierPages.length };
}

/** Splits the PDF pages of `pages` wherever the file changes. Template pages between them are left out. */
export function splitByFile(pages: readonly Page[]): PdfPage[][] {
  const sequences: PdfPage[][] = [];
  for (const page of pages.filter(isPdfPage)) {
    const sequence = sequences.at(-1);
    if (sequence?.[0]?.filePath === page.filePath) sequence.push(page);
    else sequences.push([page]);
  }
  return sequences;
}
