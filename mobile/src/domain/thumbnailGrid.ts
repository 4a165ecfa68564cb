import { clampValue, type Point, type Rect, type Size } from './geometry';

export const CELL_PADDING_DP = 8;
export const CELL_LABEL_HEIGHT_DP = 36;

const MIN_CELL_WIDTH_DP = 104;
/** The height of an A4 page over its width. */
const THUMBNAIL_HEIGHT_RATIO = Math.SQRT2;
const AUTO_SCROLL_ZONE_DP = 56;

/** Equal cells in rows, each with a thumbnail above a label. All lengths are in dp. */
export interface ThumbnailGrid {
  columnCount: number;
  cellSize: Size;
  thumbnailSize: Size;
  viewportHeight: number;
}

export function createThumbnailGrid(viewportSize: Size): ThumbnailGrid {
  const columnCount = Math.max(Math.floor(viewportSize.width / MIN_CELL_WIDTH_DP), 1);
  const cellWidth = Math.floor(viewportSize.width / columnCount);
  const width = cellWidth - 2 * CELL_PADDING_DP;
  const height = Math.round(width * THUMBNAIL_HEIGHT_RATIO);
  return {
    columnCount,
    cellSize: { width: cellWidth, height: CELL_PADDING_DP + height + CELL_LABEL_HEIGHT_DP },
    thumbnailSize: { width, height },
    viewportHeight: viewportSize.height,
  };
}

/** Returns the rectangle of a cell in the scrolled content. */
export function getCellFrame({ columnCount, cellSize: { width, height } }: ThumbnailGrid, index: number): Rect {
  return { x: (index % columnCount) * width, y: Math.floor(index / columnCount) * height, w: width, h: height };
}

/** Returns the index of the cell nearest to `point`, which is in the scrolled content. */
export function findCellIndex({ columnCount, cellSize }: ThumbnailGrid, point: Point, cellCount: number): number {
  const columnIndex = clampValue(Math.floor(point.x / cellSize.width), 0, columnCount - 1);
  const rowIndex = Math.floor(point.y / cellSize.height);
  return clampValue(rowIndex * columnCount + columnIndex, 0, cellCount - 1);
}

/** Returns the scroll offset that centres a cell, or null when it is fully visible at `scrollOffset`. */
export function getRevealOffset(grid: ThumbnailGrid, index: number, scrollOffset: number): number | null {
  const { y, h } = getCellFrame(grid, index);
  if (y >= scrollOffset && y + h <= scrollOffset + grid.viewportHeight) return null;
  return Math.max(y - (grid.viewportHeight - h) / 2, 0);
}

/** Returns a speed from -1 at the top edge of the viewport to 1 at its bottom edge, and 0 away from both. */
export function getAutoScrollSpeed({ viewportHeight }: ThumbnailGrid, pointerY: number): number {
  const overshoot = pointerY - clampValue(pointerY, AUTO_SCROLL_ZONE_DP, viewportHeight - AUTO_SCROLL_ZONE_DP);
  return clampValue(overshoot / AUTO_SCROLL_ZONE_DP, -1, 1);
}
