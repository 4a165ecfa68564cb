import { splitAtBoundaries } from '../../domain/collections';
import { isPdfPage, type Page, type PdfPage } from '../../domain/entities/page';

/** Reaches the start of a two-page passage, and the next page that has the same odd or even header. */
const WINDOW_RADIUS = 2;

/** Returns whether `other` is `step` pages after `page` in the same file. */
function isAdjacentInFile(page: PdfPage, other: PdfPage, step: 1 | -1): boolean {
  return other.filePath === page.filePath && other.sourcePageIndex === page.sourcePageIndex + step;
}

function findNeighbours(pages: readonly Page[], centerPage: PdfPage, pageIndex: number, step: 1 | -1): PdfPage[] {
  const neighbours: PdfPage[] = [];
  for (let index = pageIndex + step; neighbours.length < WINDOW_RADIUS; index += step) {
    const page = pages[index];
    if (page && !isPdfPage(page)) continue;
    if (!page || !isAdjacentInFile(neighbours.at(-1) ?? centerPage, page, step)) break;
    neighbours.push(page);
  }
  return neighbours;
}

export interface PageWindow {
  pages: PdfPage[];
  /** The index in `pages` of the page that the window is for. */
  centerIndex: number;
}

/** Returns `pages[pageIndex]` among the neighbours that it also has in its file, or null when it is not a PDF page. */
export function findPageWindow(pages: readonly Page[], pageIndex: number): PageWindow | null {
  const page = pages[pageIndex];
  if (!page || !isPdfPage(page)) return null;
  const earlierPages = findNeighbours(pages, page, pageIndex, -1).reverse();
  const laterPages = findNeighbours(pages, page, pageIndex, 1);
  return { pages: [...earlierPages, page, ...laterPages], centerIndex: earlierPages.length };
}

/** Splits the PDF pages of `pages` wherever the file changes. Template pages between them are left out. */
export function splitByFile(pages: readonly Page[]): PdfPage[][] {
  return splitAtBoundaries(pages.filter(isPdfPage), (previous, next) => next.filePath !== previous.filePath);
}

/** Splits `pages` wherever a merge, a deletion or a move has broken the order of their file. */
export function splitIntoConsecutiveRuns(pages: readonly PdfPage[]): PdfPage[][] {
  return splitAtBoundaries(pages, (previous, next) => !isAdjacentInFile(previous, next, 1));
}
