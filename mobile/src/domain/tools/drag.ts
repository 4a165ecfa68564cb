import { clampValue, getBoundingRect, type Point, type Rect, type Size } from '../geometry';
import type { Tool } from './tool';

export interface Drag {
  start: Point;
  end: Point;
}

/** Returns the part of the page between the two corners of `drag`. */
export function getDragRect({ start, end }: Drag, { width, height }: Size): Rect {
  return getBoundingRect([start, end].map(({ x, y }) => ({ x: clampValue(x, 0, width), y: clampValue(y, 0, height) })));
}

/** The transitions of a tool that drags out a rectangle. */
export const dragTransitions: Pick<Tool<Drag>, 'startGesture' | 'movePointer'> = {
  startGesture: (point) => ({ start: point, end: point }),
  movePointer: ({ start }, point) => ({ start, end: point }),
};
