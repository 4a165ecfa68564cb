import { createRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { type Annotations, NO_ANNOTATIONS } from '../../../domain/documentContent';
import type { ReadingPosition } from '../../../domain/entities/document';
import { containsPoint, type Point, type Rect } from '../../../domain/geometry';
import { filterByOmrSession } from '../../../domain/pageAnnotations';
import { convertPanePointToPage, getPageScale } from '../../../domain/pageSpace';
import type { DocumentStore } from '../../../stores/documentStore';
import type { PageLocation } from './panePointer';
import { createPaneScroller, type PaneScroller } from './paneScroller';
import { INITIAL_PANE_STATE, type PageFailure, type PaneState } from './paneState';
import { createSharedViewport, type SharedViewport } from './sharedViewport';

export interface PaneOptions {
  /** Overrides the document's last reading position. */
  initialPosition?: ReadingPosition;
  /** The OMR attempt whose ink is displayed, and which new ink belongs to. */
  omrSessionId?: string | null;
}

/** Controls one `ReaderPane`. Its identity changes only with the document or the OMR attempt. */
export interface PaneController extends PaneScroller {
  documentStore: DocumentStore;
  /** Read it in a component with zustand's `useStore`. */
  store: StoreApi<PaneState>;
  viewport: SharedViewport;
  omrSessionId: string | null;
  /** The view that holds the pages and their ink, without overlays. It has the pane's size and origin. */
  captureRef: RefObject<View | null>;
  /** Returns the annotations that this pane displays on a page, without the draft; none until they have loaded. */
  getAnnotations(pageId: string): Annotations;
  findPageAt(panePoint: Point): PageLocation | null;
  /** Returns the pane's rectangle in the window, or null when it is not mounted. */
  measureWindowFrame(): Promise<Rect | null>;
  setMasksRevealed(maskIds: readonly string[], isRevealed: boolean): void;
  setPageFailure(pageId: string, failure: PageFailure): void;
  /** Makes every failed page load again. */
  clearPageFailures(): void;
}

export function createPaneController(
  documentStore: DocumentStore,
  { initialPosition, omrSessionId = null }: PaneOptions,
): PaneController {
  const store = createStore<PaneState>(() => INITIAL_PANE_STATE);
  const viewport = createSharedViewport();
  const scroller = createPaneScroller(documentStore, store, viewport, initialPosition);
  const captureRef = createRef<View>();

  return {
    ...scroller,
    documentStore,
    store,
    viewport,
    omrSessionId,
    captureRef,
    getAnnotations(pageId) {
      const annotations = documentStore.getState().annotationsByPageId.get(pageId);
      return filterByOmrSession(annotations ?? NO_ANNOTATIONS, omrSessionId);
    },
    findPageAt(panePoint) {
      for (const page of store.getState().mountedPages) {
        const pageFrame = scroller.getPageFrame(page.id);
        if (!pageFrame || !containsPoint(pageFrame, panePoint)) continue;
        const pagePoint = convertPanePointToPage(panePoint, pageFrame, page);
        return { page, pagePoint, pageFrame, scale: getPageScale(pageFrame, page) };
      }
      return null;
    },
    async measureWindowFrame() {
      const view = captureRef.current;
      return view && new Promise((resolve) => view.measureInWindow((x, y, w, h) => resolve({ x, y, w, h })));
    },
    setMasksRevealed(maskIds, isRevealed) {
      const otherIds = [...store.getState().revealedMaskIds].filter((id) => !maskIds.includes(id));
      store.setState({ revealedMaskIds: new Set(isRevealed ? [...otherIds, ...maskIds] : otherIds) });
    },
    setPageFailure(pageId, failure) {
      store.setState({ pageFailures: new Map(store.getState().pageFailures).set(pageId, failure) });
    },
    clearPageFailures: () => store.setState({ pageFailures: new Map() }),
  };
}
