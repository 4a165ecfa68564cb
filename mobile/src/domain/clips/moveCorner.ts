import { clampValue, type Point, type Rect, type Size } from '../geometry';

const MIN_REGION_SIZE_PT = 12;

export type Corner = 'topLeft' | 'bottomRight';

/** Moves one corner of `rect` by `offset`, within the page and short of the opposite corner. All in page points. */
export function moveCorner(rect: Rect, corner: Corner, offset: Point, pageSize: Size): Rect {
  'worklet';
  if (corner === 'bottomRight') {
    const w = clampValue(rect.w + offset.x, MIN_REGION_SIZE_PT, pageSize.width - rect.x);
    const h = clampValue(rect.h + offset.y, MIN_REGION_SIZE_PT, pageSize.height - rect.y);
    return { x: rect.x, y: rect.y, w, h };
  }
  const right = rect.x + rect.w;
  const bottom = rect.y + rect.h;
  const w = clampValue(rect.w - offset.x, MIN_REGION_SIZE_PT, right);
  const h = clampValue(rect.h - offset.y, MIN_REGION_SIZE_PT, bottom);
  return { x: right - w, y: bottom - h, w, h };
}
