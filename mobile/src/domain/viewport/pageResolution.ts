import type { Rect, Size } from '../geometry';
import { normalizeRect } from '../pageSpace';

/** A view that is stretched by less than this still looks sharp. */
const MAX_SHARP_STRETCH = 1.1;

/** The visible part of a page. `region` is in 0–1 coordinates, and the size is in physical pixels. */
export interface DetailRegion extends Size {
  region: Rect;
}

/** Returns `width` in dp, reduced until a view of the page covers at most `maxPixelCount` physical pixels. */
export function limitViewWidth(width: number, pageSize: Size, pixelRatio: number, maxPixelCount: number): number {
  const maxWidth = Math.sqrt((maxPixelCount * pageSize.width) / pageSize.height) / pixelRatio;
  return Math.max(Math.min(width, Math.floor(maxWidth)), 1);
}

/** Returns what to render over a view of `viewWidth` that is stretched to `pageFrame`, or null when it needs nothing. */
export function findDetailRegion(
  pageFrame: Rect,
  viewWidth: number,
  paneSize: Size,
  pixelRatio: number,
): DetailRegion | null {
  if (pageFrame.w <= viewWidth * MAX_SHARP_STRETCH) return null;
  const x = Math.max(-pageFrame.x, 0);
  const y = Math.max(-pageFrame.y, 0);
  const w = Math.min(pageFrame.w, paneSize.width - pageFrame.x) - x;
  const h = Math.min(pageFrame.h, paneSize.height - pageFrame.y) - y;
  if (w < 1 || h < 1) return null;
  return {
    region: normalizeRect({ x, y, w, h }, { width: pageFrame.w, height: pageFrame.h }),
    width: Math.round(w * pixelRatio),
    height: Math.round(h * pixelRatio),
  };
}
