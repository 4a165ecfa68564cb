import { clampValue, getBoundingRect, type Point, type Rect, type Size } from '../geometry';
import { isTap, type Tool } from './tool';

export interface Drag {
  start: Point;
  end: Point;
}

/** Returns the part of the page between the two corners of `drag`. */
export function getDragRect({ start, end }: Drag, { width, height }: Size): Rect {
  return getBoundingRect([start, end].map(({ x, y }) => ({ x: clampValue(x, 0, width), y: clampValue(y, 0, height) })));
}

/** Drags out a rectangle. The result is in page points, and is null for a tap. */
export const regionTool: Tool<Drag, Rect | null> = {
  startGesture: (point) => ({ start: point, end: point }),
  movePointer: ({ start }, point) => ({ start, end: point }),
  getPreview: (drag, { page }) => ({ region: getDragRect(drag, page) }),
  finishGesture: (drag, { page, scale }) => (isTap([drag.start, drag.end], scale) ? null : getDragRect(drag, page)),
};
