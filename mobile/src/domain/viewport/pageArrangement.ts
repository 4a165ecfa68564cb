import { getItemAt, splitIntoBatches } from '../collections';
import { clampValue, type Rect, type Size } from '../geometry';
import type { PageLayout } from '../settings';

const FOUR_PAGE_MIN_WIDTH_DP = 900;
export const PAGE_GAP_DP = 12;

const WIDE_PANE_MIN_WIDTH_DP = 500;
const WIDE_PANE_MARGIN_DP = 16;
const NARROW_PANE_MARGIN_DP = 8;
const SMALLEST_MIN_ZOOM = 0.3;

/** What scrolling and zooming need to know of an arrangement. It is small enough to copy to the UI thread. */
export interface ScrollBounds {
  paneSize: Size;
  /** The height of the content at zoom 1. Its width is the pane's. */
  contentHeight: number;
  minZoom: number;
  /** With more than one page, each spread is as tall as the pane and scrolling stops on a spread. */
  pagesPerSpread: PageLayout;
}

export interface PageArrangement extends ScrollBounds {
  /** The rectangle of each page in the content, in dp at zoom 1. */
  contentFrames: readonly Rect[];
  margin: number;
}

/** Returns the layout that is displayed: four pages fall back to two on a narrow screen. */
export function resolvePageLayout(layout: PageLayout, screenWidth: number): PageLayout {
  return layout === 4 && screenWidth < FOUR_PAGE_MIN_WIDTH_DP ? 2 : layout;
}

/** Stacks the pages in one continuous column, each as wide as the pane. */
function arrangeColumn(pages: readonly Size[], paneSize: Size, margin: number): PageArrangement {
  const w = Math.max(paneSize.width - 2 * margin, 1);
  let y = margin;
  const contentFrames = pages.map((page) => {
    const frame = { x: margin, y, w, h: (w * page.height) / page.width };
    y += frame.h + PAGE_GAP_DP;
    return frame;
  });
  const wholePageZoom = paneSize.height / ((contentFrames[0]?.h ?? 0) + 2 * margin);
  return {
    contentFrames,
    margin,
    paneSize,
    contentHeight: y - PAGE_GAP_DP + margin,
    minZoom: clampValue(wholePageZoom, SMALLEST_MIN_ZOOM, 1),
    pagesPerSpread: 1,
  };
}

/** Centres `pages` in `area` as a grid, each fitted to its cell. */
function arrangeGrid(pages: readonly Size[], area: Rect, columnCount: number, rowCount: number): Rect[] {
  const cellWidth = Math.max((area.w - (columnCount - 1) * PAGE_GAP_DP) / columnCount, 1);
  const cellHeight = Math.max((area.h - (rowCount - 1) * PAGE_GAP_DP) / rowCount, 1);
  const sizes = pages.map(({ width, height }) => {
    const scale = Math.min(cellWidth / width, cellHeight / height);
    return { w: width * scale, h: height * scale };
  });
  const columnPitch = Math.max(...sizes.map((size) => size.w)) + PAGE_GAP_DP;
  const rowPitch = Math.max(...sizes.map((size) => size.h)) + PAGE_GAP_DP;
  const middleColumn = (Math.min(columnCount, pages.length) - 1) / 2;
  const middleRow = (Math.ceil(pages.length / columnCount) - 1) / 2;
  return sizes.map(({ w, h }, index) => ({
    x: area.x + (area.w - w) / 2 + ((index % columnCount) - middleColumn) * columnPitch,
    y: area.y + (area.h - h) / 2 + (Math.floor(index / columnCount) - middleRow) * rowPitch,
    w,
    h,
  }));
}

/** Four pages form one row or two, whichever displays them larger. */
function arrangeSpread(pages: readonly Size[], area: Rect, layout: PageLayout): Rect[] {
  const singleRow = arrangeGrid(pages, area, layout, 1);
  if (layout !== 4) return singleRow;
  const twoRows = arrangeGrid(pages, area, 2, 2);
  return getItemAt(twoRows, 0).w > getItemAt(singleRow, 0).w ? twoRows : singleRow;
}

export function arrangePages(pages: readonly Size[], paneSize: Size, layout: PageLayout): PageArrangement {
  const margin = paneSize.width < WIDE_PANE_MIN_WIDTH_DP ? NARROW_PANE_MARGIN_DP : WIDE_PANE_MARGIN_DP;
  if (layout === 1) return arrangeColumn(pages, paneSize, margin);

  const { width, height } = paneSize;
  const spreads = splitIntoBatches(pages, layout);
  const contentFrames = spreads.flatMap((spread, index) => {
    const area = { x: margin, y: index * height + margin, w: width - 2 * margin, h: height - 2 * margin };
    return arrangeSpread(spread, area, layout);
  });
  return {
    contentFrames,
    margin,
    paneSize,
    contentHeight: spreads.length * height,
    minZoom: 1,
    pagesPerSpread: layout,
  };
}
