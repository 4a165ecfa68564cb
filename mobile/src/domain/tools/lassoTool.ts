import type { Point } from '../geometry';
import { findEnclosedItems, findItemIdAt, getItemIds } from './selection';
import { isTap, type Tool } from './tool';

/** Selects the items inside a loop, or the item under a tap. The result is their ids. */
export const lassoTool: Tool<readonly [Point, ...Point[]], string[]> = {
  startGesture: (point) => [point],
  movePointer: (points, point) => [...points, point],
  getPreview: (points) => ({ lasso: points }),
  finishGesture(points, context) {
    const { annotations, page, scale } = context;
    if (!isTap(points, scale)) return getItemIds(findEnclosedItems(annotations, points, page));
    const itemId = findItemIdAt(annotations, points[0], context);
    return itemId === undefined ? [] : [itemId];
  },
};
