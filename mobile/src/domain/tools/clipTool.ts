import { getBoundingRect, getDistance, getIntersectionRect, type Point, type Rect } from '../geometry';
import { getPolylineLength } from '../ink/polyline';
import { normalizePoint } from '../pageSpace';
import { lassoTool } from './lassoTool';
import type { Tool } from './tool';

const MIN_CLIP_SIZE_DP = 20;

/** A path is a loop when the gap between its ends is below this fraction of its length: three quarters of a circle. */
const MAX_LOOP_GAP_RATIO = 0.3;

type Path = readonly [Point, ...Point[]];

export type ClipGesture =
  /** `rect` is in page points. */
  | { kind: 'lasso'; rect: Rect }
  /** `points` are 0–1 over the page. */
  | { kind: 'swipe'; points: Point[] };

function isLoop(path: Path): boolean {
  return getDistance(path[0], path.at(-1) ?? path[0]) < getPolylineLength(path) * MAX_LOOP_GAP_RATIO;
}

/** Returns the part of `rect` inside `bounds`, or null when it is too small on screen. `scale` is the dp per unit. */
export function cropLassoRect(rect: Rect, bounds: Rect, scale: number): Rect | null {
  const croppedRect = getIntersectionRect(rect, bounds);
  return Math.min(croppedRect.w, croppedRect.h) * scale >= MIN_CLIP_SIZE_DP ? croppedRect : null;
}

/** A loop is a lasso and an open path is a swipe. The result is null for a tap, and for a path that is too small. */
export const clipTool: Tool<Path, ClipGesture | null> = {
  ...lassoTool,
  finishGesture(path, { page, scale }) {
    const bounds = getBoundingRect(path);
    if (isLoop(path)) {
      const rect = cropLassoRect(bounds, { x: 0, y: 0, w: page.width, h: page.height }, scale);
      return rect && { kind: 'lasso', rect };
    }
    if (Math.max(bounds.w, bounds.h) * scale < MIN_CLIP_SIZE_DP) return null;
    return { kind: 'swipe', points: path.map((point) => normalizePoint(point, page)) };
  },
};
