import { Picture } from '@shopify/react-native-skia';
import { Fragment, type ReactNode, useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import { useActiveToolId } from '../../../contexts/ToolProvider';
import { findBoxAt } from '../../../domain/tools/selection';
import type { PaneController } from '../pane/paneController';
import type { PanePointerEvent, PanePointerHandler } from '../pane/panePointer';
import { bindEditingTools } from './editingTools';
import { FocusOverlay } from './FocusOverlay';
import { createLiveLayer } from './liveLayer';
import { MaskToggle } from './MaskToggle';
import { TextLinePrefetcher } from './TextLinePrefetcher';
import type { ToolBindings, ToolExtension } from './toolExtension';
import { clearFocus, type ToolFocusStore } from './toolFocus';
import { usePointerHandler } from './usePointerHandler';

/** `overlay` is a child of `ReaderPane`, and the other fields are its props. */
export interface ToolHost {
  pointerHandler: PanePointerHandler | null;
  onTap(event: PanePointerEvent): void;
  liveLayer: ReactNode;
  overlay: ReactNode;
}

/** Reveals or hides the mask under a tap, and returns whether there is one. */
function toggleMaskAt(pane: PaneController, event: PanePointerEvent): boolean {
  const mask = findBoxAt(pane.getAnnotations(event.page.id).masks, event.pagePoint, event);
  if (mask) pane.setMasksRevealed([mask.id], !pane.store.getState().revealedMaskIds.has(mask.id));
  return mask !== undefined;
}

/** Connects a pane to the active tool. A tool without a binding, such as `read`, leaves the pane in read mode. */
export function useToolHost(pane: PaneController, extensions: readonly ToolExtension[] = []): ToolHost {
  const activeToolId = useActiveToolId();
  const [liveLayer] = useState(createLiveLayer);
  const [focusStore] = useState<ToolFocusStore>(() => createStore(() => ({ focus: null })));
  const bindings = extensions.reduce<ToolBindings>(
    (tools, extension) => ({ ...tools, ...extension.tools }),
    bindEditingTools(pane),
  );
  const pointerHandler = usePointerHandler(pane, liveLayer, focusStore, bindings[activeToolId]);

  useEffect(() => clearFocus(focusStore), [focusStore, pane, activeToolId]);

  function handleTap(event: PanePointerEvent): void {
    if (activeToolId === 'lasso' || activeToolId === 'link' || activeToolId === 'memo') {
      // A finger that does not draw can still select an item or start typing.
      pointerHandler?.onPointerDown(event);
      pointerHandler?.onPointerUp(event);
    } else if (!toggleMaskAt(pane, event) && !pointerHandler) {
      extensions.some((extension) => extension.onTap?.(event));
    }
  }

  return {
    pointerHandler,
    onTap: handleTap,
    liveLayer: useMemo(() => <Picture picture={liveLayer.picture} />, [liveLayer]),
    overlay: (
      <>
        <TextLinePrefetcher pane={pane} />
        {(activeToolId === 'read' || activeToolId === 'mask') && <MaskToggle pane={pane} />}
        <FocusOverlay pane={pane} focusStore={focusStore} liveLayer={liveLayer} />
        {extensions.map((extension, index) => (
          <Fragment key={index}>{extension.overlay}</Fragment>
        ))}
      </>
    ),
  };
}
