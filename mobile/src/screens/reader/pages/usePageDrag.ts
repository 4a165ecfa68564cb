import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { playHapticTick } from '../../../components/haptics';
import { getItemAt } from '../../../domain/collections';
import type { Page } from '../../../domain/entities/page';
import { containsPoint, type Point } from '../../../domain/geometry';
import { findCellIndex, getAutoScrollSpeed, getCellFrame, type ThumbnailGrid } from '../../../domain/thumbnailGrid';

const DRAG_HOLD_MS = 300;
const AUTO_SCROLL_INTERVAL_MS = 16;
const MAX_AUTO_SCROLL_STEP_DP = 24;

interface PageDragOptions {
  pages: readonly Page[];
  grid: ThumbnailGrid;
  scrollOffset: SharedValue<number>;
  scrollToOffset(offset: number): void;
  /** Dragging is disabled without it. */
  onMovePage?(page: Page, index: number): void;
}

interface PageDrag {
  gesture: PanGesture;
  drag: { page: Page; dropIndex: number } | null;
  /** The pointer's position in the grid's viewport. */
  pointer: SharedValue<Point>;
}

/** Starts dragging a page after a long press, and scrolls the grid while the page is held near its top or bottom edge. */
export function usePageDrag({ pages, grid, scrollOffset, scrollToOffset, onMovePage }: PageDragOptions): PageDrag {
  const [draggedPage, setDraggedPage] = useState<Page | null>(null);
  const [dropIndex, setDropIndex] = useState(0);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });

  const getContentPoint = ({ x, y }: Point): Point => ({ x, y: y + scrollOffset.get() });
  const findIndexAt = (point: Point): number => findCellIndex(grid, getContentPoint(point), pages.length);

  function updateDrag({ x, y }: Point): void {
    pointer.set({ x, y });
    setDropIndex(findIndexAt({ x, y }));
  }

  function startDrag(point: Point): void {
    const index = findIndexAt(point);
    if (!containsPoint(getCellFrame(grid, index), getContentPoint(point))) return;
    playHapticTick();
    updateDrag(point);
    setDraggedPage(getItemAt(pages, index));
  }

  function endDrag(point: Point, isCompleted: boolean): void {
    if (draggedPage && isCompleted) onMovePage?.(draggedPage, findIndexAt(point));
    setDraggedPage(null);
  }

  const scrollNearEdge = useEffectEvent(() => {
    const speed = getAutoScrollSpeed(grid, pointer.get().y);
    if (speed === 0) return;
    scrollToOffset(scrollOffset.get() + speed * MAX_AUTO_SCROLL_STEP_DP);
    setDropIndex(findIndexAt(pointer.get()));
  });

  useEffect(() => {
    if (!draggedPage) return;
    const timer = setInterval(() => scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedPage]);

  const gesture = Gesture.Pan()
    .enabled(onMovePage !== undefined)
    .runOnJS(true)
    .activateAfterLongPress(DRAG_HOLD_MS)
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd(endDrag);

  return { gesture, pointer, drag: draggedPage && { page: draggedPage, dropIndex } };
}
