import type { Page } from '../../../domain/entities/page';
import type { PointerAction, PointerSample } from '../../../domain/input/pointerTypes';
import { convertPanePointToPage, getPageScale } from '../../../domain/pageSpace';
import type { PaneController } from './paneController';
import type { PanePointerEvent, PanePointerHandler } from './panePointer';
import type { ReaderPaneProps } from './ReaderPane';

export type PointerListeners = Pick<ReaderPaneProps, 'pointerHandler' | 'isReadOnly' | 'onTap' | 'onActivate'>;

/** Turns the router's actions into page events on the JavaScript thread. */
export interface PointerDispatcher {
  setListeners(listeners: PointerListeners): void;
  dispatchAction(action: PointerAction): void;
}

export function createPointerDispatcher(pane: PaneController): PointerDispatcher {
  let listeners: PointerListeners = {};
  /** A gesture stays with the page and the handler that it began on. */
  let target: { page: Page; handler: PanePointerHandler } | null = null;

  function createEvent(sample: PointerSample, page = pane.findPageAt(sample)?.page): PanePointerEvent | null {
    const pageFrame = page && pane.getPageFrame(page.id);
    if (!pageFrame) return null;
    const { x, y, windowPoint, kind, pressure, timestamp } = sample;
    return {
      page,
      pageFrame,
      pagePoint: convertPanePointToPage(sample, pageFrame, page),
      scale: getPageScale(pageFrame, page),
      panePoint: { x, y },
      windowPoint,
      pointerKind: kind,
      pressure,
      timestamp,
    };
  }

  function beginDrawing(sample: PointerSample): void {
    const event = createEvent(sample);
    const handler = listeners.pointerHandler;
    if (!event || !handler) return;
    target = { page: event.page, handler };
    handler.onPointerDown(event);
  }

  function dispatchDrawing(sample: PointerSample): void {
    if (!target) {
      // A pointer that lands beside the pages begins to draw when it reaches one.
      if (sample.phase === 'down' || sample.phase === 'move') beginDrawing(sample);
      return;
    }
    const { page, handler } = target;
    // There is no event when the page has been deleted during the gesture.
    const event = createEvent(sample, page);
    if (event && sample.phase === 'move') {
      handler.onPointerMove(event);
      return;
    }
    target = null;
    if (event && sample.phase === 'up') handler.onPointerUp(event);
    else handler.onPointerCancel();
  }

  function dispatchTap(sample: PointerSample): void {
    const event = createEvent(sample);
    if (event) listeners.onTap?.(event);
  }

  return {
    setListeners(nextListeners) {
      listeners = nextListeners;
    },
    dispatchAction(action) {
      if (action.type === 'beginGesture') listeners.onActivate?.();
      if (action.type === 'draw') dispatchDrawing(action.sample);
      if (action.type === 'tap') dispatchTap(action.sample);
      if (action.type === 'twoFingerTap' && !listeners.isReadOnly) pane.documentStore.undoEdit();
    },
  };
}
