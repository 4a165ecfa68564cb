import type { Page } from '../../../domain/entities/page';
import type { Rect, Size } from '../../../domain/geometry';

/** The pane as it was when scrolling, zooming and resizing last stopped. */
export interface SettledView {
  paneSize: Size;
  zoom: number;
  /** The rectangle in the pane of each page that was mounted, by page id. */
  pageFrames: Readonly<Record<string, Rect>>;
}

export type PageFailure = 'locked' | 'unreadable';

/** Changes only when a page enters or leaves, or when movement starts or stops; never on each frame. */
export interface PaneState {
  /** The page or spread that the user is reading. Empty until the document has loaded. */
  currentPages: readonly Page[];
  visiblePages: readonly Page[];
  /** The visible pages and their neighbours. */
  mountedPages: readonly Page[];
  isMoving: boolean;
  settledView: SettledView;
  revealedMaskIds: ReadonlySet<string>;
  /** The PDF pages that failed to load, by page id. */
  pageFailures: ReadonlyMap<string, PageFailure>;
}

export const INITIAL_PANE_STATE: PaneState = {
  currentPages: [],
  visiblePages: [],
  mountedPages: [],
  isMoving: false,
  settledView: { paneSize: { width: 0, height: 0 }, zoom: 1, pageFrames: {} },
  revealedMaskIds: new Set(),
  pageFailures: new Map(),
};
