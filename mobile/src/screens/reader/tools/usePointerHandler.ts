import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { playHapticTick } from '../../../components/haptics';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettingsStore } from '../../../contexts/SettingsContext';
import { isPdfPage } from '../../../domain/entities/page';
import type { InkPoint } from '../../../domain/ink/inkPoint';
import { type ActiveGesture, runGesture } from '../../../domain/tools/gestureRunner';
import type { ToolContext, ToolPreview } from '../../../domain/tools/tool';
import type { PaneController } from '../pane/paneController';
import type { PanePointerEvent, PanePointerHandler } from '../pane/panePointer';
import type { LiveLayer } from './liveLayer';
import { createTextLineQuery } from './TextLinePrefetcher';
import type { ToolBinding } from './toolExtension';
import type { ToolFocusStore } from './toolFocus';

interface BoundGesture {
  gesture: ActiveGesture<unknown>;
  /** The binding that the gesture started with, even if the other hand has since chosen another tool. */
  binding: ToolBinding;
  lastPoint: InkPoint;
}

function getInkPoint({ pagePoint, pressure }: PanePointerEvent): InkPoint {
  return { x: pagePoint.x, y: pagePoint.y, p: pressure };
}

/** Returns a handler that runs the tool of `binding` on the pane's pointer events, or null without a binding. */
export function usePointerHandler(
  pane: PaneController,
  liveLayer: LiveLayer,
  focusStore: ToolFocusStore,
  binding: ToolBinding | undefined,
): PanePointerHandler | null {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const queryClient = useQueryClient();
  const activeRef = useRef<BoundGesture | null>(null);

  useEffect(() => cancelGesture, [pane]);

  function cancelGesture(): void {
    activeRef.current?.gesture.cancelGesture();
    activeRef.current = null;
  }

  function createContext({ page, scale }: PanePointerEvent): ToolContext {
    const { toolOptions, gestureSensitivity } = settingsStore.getState();
    const textLineSource = isPdfPage(page) && queryClient.getQueryData(createTextLineQuery(services, page).queryKey);
    return {
      page,
      scale,
      annotations: pane.getAnnotations(page.id),
      textLineSource: textLineSource || null,
      options: toolOptions,
      gestureSensitivity,
      omrSessionId: pane.omrSessionId,
      startedAt: services.clock.getTime(),
      createId: services.createId,
    };
  }

  function showPreview(event: PanePointerEvent, preview: ToolPreview): void {
    const draft = preview.draft ?? null;
    if (draft !== pane.documentStore.getState().draft) pane.documentStore.setDraft(draft);
    liveLayer.showPreview(event, preview);
  }

  if (!binding) return null;
  return {
    needsAnnotations: !binding.tool.canStartBeforeLoad,
    onPointerDown(event) {
      cancelGesture();
      const lastPoint = getInkPoint(event);
      const gesture = runGesture(binding.tool, lastPoint, createContext(event), {
        onPreview: (preview) => showPreview(event, preview),
        onHold: playHapticTick,
      });
      activeRef.current = { gesture, binding, lastPoint };
    },
    onPointerMove(event) {
      const active = activeRef.current;
      if (!active) return;
      active.lastPoint = getInkPoint(event);
      active.gesture.movePointer(active.lastPoint);
    },
    onPointerUp(event) {
      const active = activeRef.current;
      if (!active) return;
      activeRef.current = null;
      const { x, y } = event.pagePoint;
      // A lifted pen reports no pressure, but its position can still extend a fast stroke.
      if (x !== active.lastPoint.x || y !== active.lastPoint.y)
        active.gesture.movePointer({ ...active.lastPoint, x, y });
      active.gesture.finishGesture((result) => active.binding.onFinish(result, event, focusStore));
    },
    onPointerCancel: cancelGesture,
  };
}
