import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shallow } from 'zustand/shallow';
import { playHapticTick } from '../../../components/haptics';
import type { Point } from '../../../domain/geometry';
import { useReaderStore } from '../ReaderContext';
import { findOtherPane } from '../readerStore';
import { type ClipPreview, type DropLocation, findDropLocation } from './clipDrag';

const DRAG_SLOP_DP = 8;

interface ClipDragSource {
  isDragging: boolean;
  /** A gesture belongs to one view, so each region of a clip needs its own. */
  createDragGesture(): PanGesture;
}

/** Lifts a clip out of the pane `paneId`. `onDrop` receives null when it is released outside the other pane. */
export function useClipDrag(
  paneId: number,
  { page, rect, imagePath }: ClipPreview,
  onDrop: (location: DropLocation | null) => void,
): ClipDragSource {
  const readerStore = useReaderStore();
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [drag, setDrag] = useState<{ location: DropLocation | null } | null>(null);

  useEffect(() => {
    if (!drag) return;
    readerStore.setState({ clipDrag: { ...drag, pointer, preview: { page, rect, imagePath } } });
    return () => readerStore.setState({ clipDrag: null });
  }, [readerStore, drag, pointer, page, rect, imagePath]);

  async function locateDrop(windowPoint: Point): Promise<DropLocation | null> {
    const otherPane = findOtherPane(readerStore.getState(), paneId)?.controller;
    return otherPane ? findDropLocation(otherPane, windowPoint) : null;
  }

  function startDrag(): void {
    setDrag({ location: null });
    playHapticTick();
  }

  async function updateDrag(windowPoint: Point): Promise<void> {
    const location = await locateDrop(windowPoint);
    // React renders only when the pointer enters another area.
    setDrag((current) => (current && !shallow(current.location?.area, location?.area) ? { location } : current));
  }

  async function endDrag(windowPoint: Point, isCompleted: boolean): Promise<void> {
    setDrag(null);
    if (isCompleted) onDrop(await locateDrop(windowPoint));
  }

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .minDistance(DRAG_SLOP_DP)
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        pointer.set({ x, y });
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        pointer.set({ x, y });
        scheduleOnRN(updateDrag, { x, y });
      })
      .onEnd(({ absoluteX: x, absoluteY: y }, isCompleted) => scheduleOnRN(endDrag, { x, y }, isCompleted));
  }

  return { isDragging: drag !== null, createDragGesture };
}
