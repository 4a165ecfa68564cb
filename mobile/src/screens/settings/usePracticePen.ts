import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture, PointerType, type TouchData } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { playHapticTick } from '../../components/haptics';
import { useServices } from '../../contexts/ServicesContext';
import { useSettingsStore } from '../../contexts/SettingsContext';
import { NO_ANNOTATIONS } from '../../domain/documentContent';
import { createPdfPage, PAPER_DIMENSIONS } from '../../domain/entities/page';
import type { Stroke } from '../../domain/entities/stroke';
import { NOMINAL_PRESSURE } from '../../domain/ink/inkPoint';
import type { TextRun } from '../../domain/pageText';
import { type ActiveGesture, runGesture } from '../../domain/tools/gestureRunner';
import { penTool } from '../../domain/tools/inkTool';
import type { AnnotationChange, ToolContext } from '../../domain/tools/tool';
import { createLiveLayer } from '../reader/tools/liveLayer';

/** The practice area is the top left corner of this unsaved page, at 1 dp per point. */
export const PRACTICE_PAGE = createPdfPage(
  { id: 'practice', documentId: 'practice', index: 0 },
  { ...PAPER_DIMENSIONS.A4, filePath: '', sourcePageIndex: 0 },
);
export const PRACTICE_PAGE_FRAME = { x: 0, y: 0, w: PRACTICE_PAGE.width, h: PRACTICE_PAGE.height };

/** Runs the reader's pen tool over `runs`, and reports each finished stroke instead of saving it. */
export function usePracticePen(
  runs: readonly TextRun[],
  onStroke: (stroke: Stroke) => void,
): { panGesture: PanGesture; livePicture: SharedValue<SkPicture> } {
  const { clock, createId } = useServices();
  const settingsStore = useSettingsStore();
  const [liveLayer] = useState(createLiveLayer);
  const activeRef = useRef<{ pointerId: number; gesture: ActiveGesture<AnnotationChange[]> } | null>(null);

  function cancelStroke(): void {
    activeRef.current?.gesture.cancelGesture();
    activeRef.current = null;
  }

  useEffect(() => cancelStroke, []);

  function startStroke({ id, x, y, pointerType }: TouchData): void {
    // A stylus takes over from the palm that landed before it.
    if (activeRef.current && pointerType !== PointerType.STYLUS) return;
    cancelStroke();
    const { toolOptions, gestureSensitivity } = settingsStore.getState();
    const context: ToolContext = {
      page: PRACTICE_PAGE,
      scale: 1,
      annotations: NO_ANNOTATIONS,
      textLineSource: { ...PAPER_DIMENSIONS.A4, runs, raster: null },
      options: toolOptions,
      gestureSensitivity,
      omrSessionId: null,
      startedAt: clock.getTime(),
      createId,
    };
    const gesture = runGesture(penTool, { x, y, p: NOMINAL_PRESSURE }, context, {
      onPreview: (preview) => liveLayer.showPreview({ pageFrame: PRACTICE_PAGE_FRAME, scale: 1 }, preview),
      onHold: playHapticTick,
    });
    activeRef.current = { pointerId: id, gesture };
  }

  function extendStroke({ id, x, y }: TouchData): void {
    if (activeRef.current?.pointerId === id) activeRef.current.gesture.movePointer({ x, y, p: NOMINAL_PRESSURE });
  }

  function finishStroke({ id }: TouchData): void {
    if (activeRef.current?.pointerId !== id) return;
    activeRef.current.gesture.finishGesture((changes) => changes.at(-1)?.after.strokes?.forEach(onStroke));
    activeRef.current = null;
  }

  /* eslint-disable react-hooks/refs -- The gesture builder stores its callbacks without calling them. */
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(({ changedTouches }) => changedTouches.forEach(startStroke))
    .onTouchesMove(({ changedTouches }) => changedTouches.forEach(extendStroke))
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(finishStroke))
    .onTouchesCancelled(cancelStroke);
  /* eslint-enable react-hooks/refs */

  return { panGesture, livePicture: liveLayer.picture };
}
