import { clampValue, type Point, type Rect } from '../geometry';
import type { ScrollBounds } from './pageArrangement';

export const MAX_ZOOM = 5;

/** How far ahead a fling is projected to choose the spread that it stops on. */
const SNAP_PROJECTION_SEC = 0.6;
const ZOOM_SNAP_TOLERANCE = 0.07;

/** `x` and `y` are the position of the pane's top left corner in the zoomed content, in dp. */
export interface Viewport extends Point {
  zoom: number;
}

export const INITIAL_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

export type ScrollRange = [minimum: number, maximum: number];

/** Content that is smaller than the pane is centred. */
function getAxisRange(contentLength: number, paneLength: number): ScrollRange {
  'worklet';
  const overflow = contentLength - paneLength;
  return overflow >= 0 ? [0, overflow] : [overflow / 2, overflow / 2];
}

export function getScrollRanges(zoom: number, bounds: ScrollBounds): { x: ScrollRange; y: ScrollRange } {
  'worklet';
  const { width, height } = bounds.paneSize;
  return { x: getAxisRange(width * zoom, width), y: getAxisRange(bounds.contentHeight * zoom, height) };
}

export function clampViewport(viewport: Viewport, bounds: ScrollBounds): Viewport {
  'worklet';
  const { x, y } = getScrollRanges(viewport.zoom, bounds);
  return { x: clampValue(viewport.x, x[0], x[1]), y: clampValue(viewport.y, y[0], y[1]), zoom: viewport.zoom };
}

/** One step of a drag or pinch: the content under pane point `from` moves to `to`, and is scaled around it. */
export interface ViewportMove {
  from: Point;
  to: Point;
  scale: number;
}

export function moveViewport(viewport: Viewport, { from, to, scale }: ViewportMove, bounds: ScrollBounds): Viewport {
  'worklet';
  const zoom = clampValue(viewport.zoom * scale, bounds.minZoom, MAX_ZOOM);
  const appliedScale = zoom / viewport.zoom;
  const x = (viewport.x + from.x) * appliedScale - to.x;
  const y = (viewport.y + from.y) * appliedScale - to.y;
  return clampViewport({ x, y, zoom }, bounds);
}

/** Returns the offset of the adjacent spread that scrolling stops on. `velocityY` is in dp of offset per second. */
function getSnapOffset(offsetY: number, velocityY: number, bounds: ScrollBounds): number {
  'worklet';
  const { height } = bounds.paneSize;
  const maxOffset = bounds.contentHeight - height;
  // The footer is less than half a pane beyond the last spread, so rounding would never stop on it.
  if (offsetY >= maxOffset) return maxOffset;
  const projectedIndex = Math.round((offsetY + velocityY * SNAP_PROJECTION_SEC) / height);
  const spreadIndex = clampValue(projectedIndex, Math.floor(offsetY / height), Math.ceil(offsetY / height));
  return clampValue(spreadIndex * height, 0, maxOffset);
}

/**
 * Returns the viewport that a gesture snaps to when it ends, or null when it scrolls freely. A zoom close to 1 snaps to
 * 1, and unzoomed spreads snap into the pane.
 */
export function findSnapViewport(viewport: Viewport, velocityY: number, bounds: ScrollBounds): Viewport | null {
  'worklet';
  if (Math.abs(viewport.zoom - 1) > ZOOM_SNAP_TOLERANCE) return null;
  const halfHeight = bounds.paneSize.height / 2;
  const y = (viewport.y + halfHeight) / viewport.zoom - halfHeight;
  if (bounds.pagesPerSpread > 1) return { x: 0, y: getSnapOffset(y, velocityY, bounds), zoom: 1 };
  return viewport.zoom === 1 ? null : clampViewport({ x: 0, y, zoom: 1 }, bounds);
}

/**
 * Returns where `contentFrame` is in the pane. Views and Skia take 32-bit floats, which cannot resolve one dp at the
 * end of a long zoomed document, so each page is positioned with this small difference and never with the offset.
 */
export function projectFrame(contentFrame: Rect, { x, y, zoom }: Viewport): Rect {
  'worklet';
  return {
    x: contentFrame.x * zoom - x,
    y: contentFrame.y * zoom - y,
    w: contentFrame.w * zoom,
    h: contentFrame.h * zoom,
  };
}
