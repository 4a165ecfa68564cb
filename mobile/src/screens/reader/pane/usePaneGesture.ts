import { useLayoutEffect, useMemo } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { usePalmRejectionEndTime } from '../../../contexts/PalmRejectionProvider';
import { useServices } from '../../../contexts/ServicesContext';
import { useSetting, useSettingsStore } from '../../../contexts/SettingsContext';
import type { PointerAction } from '../../../domain/input/pointerTypes';
import { isFingerDrawingEnabled } from '../../../domain/settings';
import type { PaneController } from './paneController';
import { createPaneGesture, type DrawingOptions } from './paneGesture';
import { createPointerDispatcher, type PointerListeners } from './pointerDispatcher';

export function usePaneGesture(pane: PaneController, listeners: PointerListeners): ComposedGesture {
  const { inputActivity } = useServices();
  const settingsStore = useSettingsStore();
  const palmRejectionEndTime = usePalmRejectionEndTime();
  const canFingerDraw = useSetting(isFingerDrawingEnabled);
  const hasDrawingTool = Boolean(listeners.pointerHandler) && !listeners.isReadOnly;
  const drawingOptions = useSharedValue<DrawingOptions>({ hasDrawingTool, isFingerDrawingEnabled: canFingerDraw });
  const dispatcher = useMemo(() => createPointerDispatcher(pane), [pane]);

  useLayoutEffect(() => dispatcher.setListeners(listeners), [dispatcher, listeners]);
  useLayoutEffect(() => pane.documentStore.subscribe(dispatcher.flushDeferredEvents), [pane, dispatcher]);
  useLayoutEffect(() => dispatcher.flushDeferredInk, [dispatcher]);

  useLayoutEffect(
    () => drawingOptions.set({ hasDrawingTool, isFingerDrawingEnabled: canFingerDraw }),
    [drawingOptions, hasDrawingTool, canFingerDraw],
  );

  return useMemo(() => {
    function handleAction(action: PointerAction): void {
      if (action.type === 'draw') {
        inputActivity.recordInput({ isPointerDown: action.sample.phase === 'down' || action.sample.phase === 'move' });
      }
      dispatcher.dispatchAction(action);
      const isStylus = 'sample' in action && action.sample.kind === 'stylus';
      if (isStylus && !settingsStore.getState().hasDetectedStylus) settingsStore.setState({ hasDetectedStylus: true });
    }
    return createPaneGesture(pane.viewport, drawingOptions, palmRejectionEndTime, handleAction);
  }, [pane, dispatcher, drawingOptions, palmRejectionEndTime, inputActivity, settingsStore]);
}
