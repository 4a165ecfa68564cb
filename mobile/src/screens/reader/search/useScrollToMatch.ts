import { useEffect } from 'react';
import { useStore } from 'zustand';
import { normalizeRect } from '../../../domain/pageSpace';
import type { MatchPosition } from '../../../domain/search/matchNavigation';
import type { PaneController } from '../pane/paneController';
import { revealMatch } from './revealMatch';
import { useMatchRects } from './useMatchRects';

/** The bounds of a match that cannot be located on its page. */
const PAGE_ORIGIN = { x: 0, y: 0, w: 0 };

/** Reveals each new `match`, once its rectangles have loaded. */
export function useScrollToMatch(pane: PaneController, match: MatchPosition | null, searchKey: string): void {
  const pages = useStore(pane.documentStore, (state) => state.pages);
  const page = pages.find(({ id }) => id === match?.pageId);
  const matchRects = useMatchRects(page, searchKey);
  const rect = match && matchRects?.[match.matchIndex]?.[0];
  const { x, y, w } = rect && page ? normalizeRect(rect, page) : PAGE_ORIGIN;
  const isArranged = useStore(pane.store, (state) => state.mountedPages.length > 0);
  const isReady = isArranged && matchRects !== undefined;

  useEffect(() => {
    if (match && isReady) revealMatch(pane, match.pageId, { x, y, w });
  }, [pane, match, isReady, x, y, w]);
}
