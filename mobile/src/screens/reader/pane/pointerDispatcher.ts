import type { Page } from '../../../domain/entities/page';
import type { Rect } from '../../../domain/geometry';
import type { PointerAction, PointerSample } from '../../../domain/input/pointerTypes';
import { convertPanePointToPage, getPageScale } from '../../../domain/pageSpace';
import type { PaneController } from './paneController';
import type { PanePointerEvent, PanePointerHandler } from './panePointer';
import type { ReaderPaneProps } from './ReaderPane';

export type PointerListeners = Pick<ReaderPaneProps, 'pointerHandler' | 'isReadOnly' | 'onTap' | 'onActivate'>;

/**
 * Turns the router's actions into page events on the JavaScript thread. A page is displayed before its annotations have
 * loaded, so a tap or a gesture that needs them is deferred until then, with every event after it.
 */
export interface PointerDispatcher {
  setListeners(listeners: PointerListeners): void;
  dispatchAction(action: PointerAction): void;
  /** Delivers the deferred events if their pages have loaded. Call it on each change of the document store. */
  flushDeferredEvents(): void;
  /** Delivers the deferred handwriting and discards the other events. Call it when the pane closes. */
  flushDeferredInk(): void;
}

interface DeferredEvent {
  deliver(): void;
  isInk: boolean;
}

export function createPointerDispatcher(pane: PaneController): PointerDispatcher {
  let listeners: PointerListeners = {};
  /** A gesture stays with the page and the handler that it began on. */
  let target: { page: Page; initialFrame: Rect; handler: PanePointerHandler } | null = null;
  const awaitedPageIds = new Set<string>();
  const deferredEvents: DeferredEvent[] = [];

  function isPageLoading(pageId: string): boolean {
    const isMounted = pane.store.getState().mountedPages.some((page) => page.id === pageId);
    return isMounted && !pane.documentStore.getState().annotationsByPageId.has(pageId);
  }

  function deferUntilLoaded({ id: pageId }: Page): void {
    if (isPageLoading(pageId)) awaitedPageIds.add(pageId);
  }

  function deliverEvent(deliver: () => void, handler?: PanePointerHandler): void {
    if (awaitedPageIds.size === 0) deliver();
    else deferredEvents.push({ deliver, isInk: handler?.needsAnnotations === false });
  }

  function takeDeferredEvents(): DeferredEvent[] {
    awaitedPageIds.clear();
    return deferredEvents.splice(0);
  }

  function createEvent(
    sample: PointerSample,
    page = pane.findPageAt(sample)?.page,
    fallbackFrame?: Rect,
  ): PanePointerEvent | null {
    const pageFrame = page && (pane.getPageFrame(page.id) ?? fallbackFrame);
    if (!pageFrame) return null;
    return {
      page,
      pageFrame,
      pagePoint: convertPanePointToPage(sample, pageFrame, page),
      scale: getPageScale(pageFrame, page),
      pressure: sample.pressure,
    };
  }

  function beginDrawing(sample: PointerSample): void {
    const event = createEvent(sample);
    const handler = listeners.pointerHandler;
    if (!event || !handler) return;
    target = { page: event.page, initialFrame: event.pageFrame, handler };
    if (handler.needsAnnotations) deferUntilLoaded(event.page);
    deliverEvent(() => handler.onPointerDown(event), handler);
  }

  function dispatchDrawing(sample: PointerSample): void {
    if (!target) {
      // A pointer that lands beside the pages begins to draw when it reaches one.
      if (sample.phase === 'down' || sample.phase === 'move') beginDrawing(sample);
      return;
    }
    const { page, initialFrame, handler } = target;
    // When the page has been deleted, ink continues, and a gesture that needs its annotations is cancelled.
    const event = createEvent(sample, page, handler.needsAnnotations ? undefined : initialFrame);
    if (event && sample.phase === 'move') {
      deliverEvent(() => handler.onPointerMove(event), handler);
      return;
    }
    target = null;
    if (event && sample.phase === 'up') deliverEvent(() => handler.onPointerUp(event), handler);
    else deliverEvent(() => handler.onPointerCancel(), handler);
  }

  function dispatchTap(sample: PointerSample): void {
    const event = createEvent(sample);
    if (!event) return;
    deferUntilLoaded(event.page);
    // A deferred tap stays with the tool that it was made with.
    const { onTap } = listeners;
    deliverEvent(() => onTap?.(event));
  }

  return {
    setListeners(nextListeners) {
      listeners = nextListeners;
    },
    dispatchAction(action) {
      if (action.type === 'beginGesture') listeners.onActivate?.();
      if (action.type === 'draw') dispatchDrawing(action.sample);
      if (action.type === 'tap') dispatchTap(action.sample);
      if (action.type === 'twoFingerTap' && !listeners.isReadOnly) deliverEvent(pane.documentStore.undoEdit);
    },
    flushDeferredEvents() {
      if ([...awaitedPageIds].some(isPageLoading)) return;
      for (const event of takeDeferredEvents()) event.deliver();
    },
    flushDeferredInk() {
      for (const event of takeDeferredEvents()) if (event.isInk) event.deliver();
    },
  };
}
