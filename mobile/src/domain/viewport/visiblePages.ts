import { getItemAt } from '../collections';
import { clampValue } from '../geometry';
import type { PageArrangement } from './pageArrangement';
import { clampViewport, MAX_ZOOM, type Viewport } from './viewport';

/** A page with less than this much in the pane does not count as visible. */
const VISIBILITY_THRESHOLD_DP = 1;

/** Page indexes from `start` up to, but excluding, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** A scroll position that does not depend on the arrangement. */
export interface ScrollAnchor {
  pageIndex: number;
  /** The fraction of the page's height that is above the viewport. */
  offsetY: number;
}

/** Returns the index of the first page of the spread at `contentY`. A gap belongs to the spread below it. */
function findSpreadStart({ contentFrames, pagesPerSpread, paneSize }: PageArrangement, contentY: number): number {
  if (pagesPerSpread > 1) {
    const lastSpreadIndex = Math.max(Math.ceil(contentFrames.length / pagesPerSpread) - 1, 0);
    return clampValue(Math.floor(contentY / paneSize.height), 0, lastSpreadIndex) * pagesPerSpread;
  }
  let low = 0;
  let high = contentFrames.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const frame = getItemAt(contentFrames, middle);
    if (frame.y + frame.h <= contentY) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getSpreadRange(arrangement: PageArrangement, contentTop: number, contentBottom: number): IndexRange {
  const end = findSpreadStart(arrangement, contentBottom) + arrangement.pagesPerSpread;
  return { start: findSpreadStart(arrangement, contentTop), end: Math.min(end, arrangement.contentFrames.length) };
}

/** Returns the pages of the spreads that are in the pane, or within `overscan` dp of it. */
export function getVisibleRange(arrangement: PageArrangement, { y, zoom }: Viewport, overscan = 0): IndexRange {
  const extent = overscan - VISIBILITY_THRESHOLD_DP;
  return getSpreadRange(arrangement, (y - extent) / zoom, (y + arrangement.paneSize.height + extent) / zoom);
}

/** Returns the pages of the spread that the user is reading: the topmost one, until little of it is left. */
export function getCurrentRange(arrangement: PageArrangement, { y, zoom }: Viewport): IndexRange {
  const { contentFrames, contentHeight, pagesPerSpread, paneSize } = arrangement;
  const top = y / zoom;
  const visibleHeight = paneSize.height / zoom;
  const topFrame = contentFrames[findSpreadStart(arrangement, top)];
  const spreadHeight = pagesPerSpread === 1 && topFrame ? topFrame.h : paneSize.height;
  const isAtEnd = top > 0 && top + visibleHeight >= contentHeight - VISIBILITY_THRESHOLD_DP;
  const readingY = isAtEnd ? contentHeight : Math.max(top, 0) + Math.min(visibleHeight, spreadHeight) / 2;
  return getSpreadRange(arrangement, readingY, readingY);
}

export function getScrollAnchor(arrangement: PageArrangement, viewport: Viewport): ScrollAnchor {
  const anchorY = viewport.y / viewport.zoom + arrangement.margin;
  const pageIndex =
    arrangement.pagesPerSpread > 1
      ? getCurrentRange(arrangement, viewport).start
      : findSpreadStart(arrangement, anchorY);
  const frame = getItemAt(arrangement.contentFrames, pageIndex);
  return { pageIndex, offsetY: clampValue((anchorY - frame.y) / frame.h, 0, 1) };
}

/** Returns the viewport that has `anchor` at the top of the pane, without leaving the anchor's spread. */
export function getAnchoredViewport(
  arrangement: PageArrangement,
  anchor: ScrollAnchor,
  requestedZoom: number,
): Viewport {
  const { contentFrames, margin, minZoom, pagesPerSpread, paneSize } = arrangement;
  const zoom = clampValue(requestedZoom, minZoom, MAX_ZOOM);
  const frame = getItemAt(contentFrames, anchor.pageIndex);
  let y = (frame.y + anchor.offsetY * frame.h - margin) * zoom;
  if (pagesPerSpread > 1) {
    const spreadTop = Math.floor(anchor.pageIndex / pagesPerSpread) * paneSize.height * zoom;
    y = clampValue(y, spreadTop, spreadTop + paneSize.height * (zoom - 1));
  }
  return clampViewport({ x: (frame.x - margin) * zoom, y, zoom }, arrangement);
}

/** Returns the viewport that displays in a new `arrangement` what `previous` displayed. */
export function transferViewport(
  previous: { arrangement: PageArrangement; anchor: ScrollAnchor; viewport: Viewport },
  arrangement: PageArrangement,
  anchor: ScrollAnchor,
): Viewport {
  const { contentFrames, pagesPerSpread, paneSize } = previous.arrangement;
  const previousFrame = contentFrames[previous.anchor.pageIndex];
  if (!previousFrame || pagesPerSpread !== arrangement.pagesPerSpread)
    return getAnchoredViewport(arrangement, anchor, 1);

  const { x, y, zoom } = previous.viewport;
  const frame = getItemAt(arrangement.contentFrames, anchor.pageIndex);
  const anchoredViewport = getAnchoredViewport(arrangement, anchor, zoom);
  // An anchor is approximate between pages, and a page that has not moved must stay exactly under the pen.
  const isUnmoved =
    frame.y === previousFrame.y && frame.h === previousFrame.h && anchor.offsetY === previous.anchor.offsetY;
  const widthRatio = arrangement.paneSize.width / paneSize.width;
  const viewport =
    isUnmoved && anchoredViewport.zoom === zoom ? { x, y, zoom } : { ...anchoredViewport, x: x * widthRatio };
  return clampViewport(viewport, arrangement);
}
