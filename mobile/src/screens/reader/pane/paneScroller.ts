import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { getItemAt } from '../../../domain/collections';
import type { ReadingPosition } from '../../../domain/entities/document';
import type { Page } from '../../../domain/entities/page';
import type { Rect, Size } from '../../../domain/geometry';
import type { PageLayout } from '../../../domain/settings';
import { arrangePages } from '../../../domain/viewport/pageArrangement';
import { clampViewport, INITIAL_VIEWPORT, projectFrame, type Viewport } from '../../../domain/viewport/viewport';
import {
  getAnchoredViewport,
  getCurrentRange,
  getScrollAnchor,
  getVisibleRange,
  type IndexRange,
  type ScrollAnchor,
  transferViewport,
} from '../../../domain/viewport/visiblePages';
import type { DocumentStore } from '../../../stores/documentStore';
import type { PaneState } from './paneState';
import { type SharedViewport, writeViewport } from './sharedViewport';

const SETTLE_DELAY_MS = 120;

/** Pages within this many pane heights of the pane are mounted. */
const OVERSCAN_RATIO = 0.75;

/** Keeps the arrangement of the pages and the scroll position on the JavaScript thread. */
export interface PaneScroller {
  /** Jumps to a page, with the fraction `offsetY` of it above the viewport. It can be called before the pane loads. */
  scrollToPage(pageId: string, offsetY?: number): void;
  /** Scrolls right by `distance` dp, as far as the content reaches. */
  scrollHorizontallyBy(distance: number): void;
  getReadingPosition(): ReadingPosition | null;
  /** Returns the current rectangle of a page in the pane, or null when the pane has no such page. */
  getPageFrame(pageId: string): Rect | null;
  /** Called by `ReaderPane`. Arranges the document's pages, and keeps the reading position. */
  updateArrangement(paneSize: Size, layout: PageLayout, footerHeight: number): void;
  /** Called by `ReaderPane` with each viewport that the UI thread displays. */
  trackViewport(viewport: Viewport, revision: number): void;
}

export function createPaneScroller(
  documentStore: DocumentStore,
  store: StoreApi<PaneState>,
  shared: SharedViewport,
  initialPosition?: ReadingPosition,
): PaneScroller {
  let pages: readonly Page[] = [];
  let arrangement = arrangePages(pages, { width: 0, height: 0 }, 1);
  let viewport = INITIAL_VIEWPORT;
  /** Only scrolling changes the anchor, so that a layout change and its reversal return to the same position. */
  let anchor: ScrollAnchor = { pageIndex: 0, offsetY: 0 };
  let requestedPosition = initialPosition;
  let revision = 0;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  function getFramesById(framedPages: readonly Page[], frameViewport: Viewport): Record<string, Rect> {
    const { contentFrames } = arrangement;
    return Object.fromEntries(
      framedPages.map((page) => [page.id, projectFrame(getItemAt(contentFrames, page.index), frameViewport)]),
    );
  }

  function slicePages({ start, end }: IndexRange, previousPages: readonly Page[]): readonly Page[] {
    const slicedPages = pages.slice(start, end);
    return shallow<readonly Page[]>(slicedPages, previousPages) ? previousPages : slicedPages;
  }

  /** A requested page near the end cannot reach the top of the pane, but is still the one being read. */
  function findCurrentRange(): IndexRange {
    if (anchor.offsetY > 0 || arrangement.pagesPerSpread > 1) return getCurrentRange(arrangement, viewport);
    return { start: anchor.pageIndex, end: anchor.pageIndex + 1 };
  }

  function settleView(): void {
    clearTimeout(settleTimer);
    const pageFrames = getFramesById(store.getState().mountedPages, viewport);
    store.setState({
      isMoving: false,
      settledView: { paneSize: arrangement.paneSize, zoom: viewport.zoom, pageFrames },
    });
  }

  function publishContentFrames(): void {
    shared.contentFrames.set(getFramesById(store.getState().mountedPages, INITIAL_VIEWPORT));
  }

  function publishMovement(): void {
    const state = store.getState();
    const overscan = arrangement.paneSize.height * OVERSCAN_RATIO;
    const nextState = {
      ...state,
      currentPages: slicePages(findCurrentRange(), state.currentPages),
      visiblePages: slicePages(getVisibleRange(arrangement, viewport), state.visiblePages),
      mountedPages: slicePages(getVisibleRange(arrangement, viewport, overscan), state.mountedPages),
      isMoving: true,
    };
    if (!shallow(state, nextState)) store.setState(nextState);
    if (nextState.mountedPages !== state.mountedPages) publishContentFrames();
    clearTimeout(settleTimer);
    settleTimer = setTimeout(settleView, SETTLE_DELAY_MS);
  }

  function jumpToViewport(targetViewport: Viewport): void {
    viewport = targetViewport;
    revision += 1;
    shared.revision.set(revision);
    writeViewport(shared, viewport);
    publishMovement();
  }

  function getReadingPosition(): ReadingPosition | null {
    const page = pages[anchor.pageIndex];
    return page ? { pageId: page.id, offsetY: anchor.offsetY } : null;
  }

  /** When the page of `position` has been deleted, the page that took its index is the anchor. */
  function findAnchor(position: ReadingPosition | null | undefined): ScrollAnchor {
    const pageIndex = position ? pages.findIndex((page) => page.id === position.pageId) : -1;
    if (position && pageIndex >= 0) return { pageIndex, offsetY: position.offsetY };
    return { pageIndex: Math.min(anchor.pageIndex, pages.length - 1), offsetY: 0 };
  }

  function updateArrangement(paneSize: Size, layout: PageLayout, footerHeight: number): void {
    const { document, pages: documentPages } = documentStore.getState();
    if (documentPages.length === 0) return;
    const [currentPage] = store.getState().currentPages;
    if (layout !== arrangement.pagesPerSpread && currentPage && currentPage.index > anchor.pageIndex) {
      anchor = { pageIndex: currentPage.index, offsetY: 0 };
    }
    const position = getReadingPosition() ?? requestedPosition ?? document?.readingPosition;
    const previousView = { arrangement, anchor, viewport };

    pages = documentPages;
    arrangement = arrangePages(pages, paneSize, layout);
    arrangement.contentHeight += footerHeight;
    anchor = findAnchor(position);
    const { contentHeight, minZoom, pagesPerSpread } = arrangement;
    shared.bounds.set({ paneSize, contentHeight, minZoom, pagesPerSpread });
    jumpToViewport(transferViewport(previousView, arrangement, anchor));
    publishContentFrames();
    // The first pages load at once, without waiting for the pane to settle.
    if (!currentPage) settleView();
  }

  return {
    getReadingPosition,
    updateArrangement,
    scrollToPage(pageId, offsetY = 0) {
      requestedPosition = { pageId, offsetY };
      if (!pages.some((page) => page.id === pageId)) return;
      anchor = findAnchor(requestedPosition);
      jumpToViewport(getAnchoredViewport(arrangement, anchor, viewport.zoom));
    },
    scrollHorizontallyBy: (distance) =>
      jumpToViewport(clampViewport({ ...viewport, x: viewport.x + distance }, arrangement)),
    getPageFrame(pageId) {
      const hasId = (page: Page): boolean => page.id === pageId;
      const page = store.getState().mountedPages.find(hasId) ?? pages.find(hasId);
      return page ? projectFrame(getItemAt(arrangement.contentFrames, page.index), viewport) : null;
    },
    trackViewport(displayedViewport, displayedRevision) {
      if (pages.length === 0 || displayedRevision !== revision || shallow(displayedViewport, viewport)) return;
      viewport = displayedViewport;
      anchor = getScrollAnchor(arrangement, viewport);
      publishMovement();
    },
  };
}
