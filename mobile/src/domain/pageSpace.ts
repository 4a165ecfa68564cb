/**
 * Converts between the three coordinate spaces of a page. Each has its origin at the top left.
 *
 * - Pane: dp in a reader pane. A page frame is the rectangle that a page occupies in it.
 * - Page: points on the displayed (cropped and rotated) page. Tools and drawing use this space.
 * - Normalized: 0–1 over the displayed page. Annotations are stored in this space.
 */
import type { Point, Rect, Size } from './geometry';

export function normalizePoint({ x, y }: Point, pageSize: Size): Point {
  return { x: x / pageSize.width, y: y / pageSize.height };
}

export function denormalizePoint({ x, y }: Point, pageSize: Size): Point {
  return { x: x * pageSize.width, y: y * pageSize.height };
}

export function normalizeRect(rect: Rect, pageSize: Size): Rect {
  return { ...normalizePoint(rect, pageSize), w: rect.w / pageSize.width, h: rect.h / pageSize.height };
}

export function denormalizeRect(rect: Rect, pageSize: Size): Rect {
  return { ...denormalizePoint(rect, pageSize), w: rect.w * pageSize.width, h: rect.h * pageSize.height };
}

/** Returns the dp per page point. */
export function getPageScale(pageFrame: Rect, pageSize: Size): number {
  return pageFrame.w / pageSize.width;
}

export function convertPanePointToPage({ x, y }: Point, pageFrame: Rect, pageSize: Size): Point {
  const scale = getPageScale(pageFrame, pageSize);
  return { x: (x - pageFrame.x) / scale, y: (y - pageFrame.y) / scale };
}

function convertPagePointToPane({ x, y }: Point, pageFrame: Rect, pageSize: Size): Point {
  const scale = getPageScale(pageFrame, pageSize);
  return { x: pageFrame.x + x * scale, y: pageFrame.y + y * scale };
}

export function convertPaneRectToPage(rect: Rect, pageFrame: Rect, pageSize: Size): Rect {
  const scale = getPageScale(pageFrame, pageSize);
  return { ...convertPanePointToPage(rect, pageFrame, pageSize), w: rect.w / scale, h: rect.h / scale };
}

export function convertPageRectToPane(rect: Rect, pageFrame: Rect, pageSize: Size): Rect {
  const scale = getPageScale(pageFrame, pageSize);
  return { ...convertPagePointToPane(rect, pageFrame, pageSize), w: rect.w * scale, h: rect.h * scale };
}
