import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { MatchPosition } from '../../../domain/search/matchNavigation';
import type { PaneController } from '../pane/paneController';
import { useMatchRects } from './useMatchRects';

/** Fractions of the pane's height. The keyboard can cover a match below the visible limit. */
const VISIBLE_LIMIT = 0.45;
const TARGET_POSITION = 0.2;

/** Scrolls to each new `match` that is not already in the upper part of the pane. */
export function useScrollToMatch(pane: PaneController, match: MatchPosition | null, searchKey: string): void {
  const pages = useStore(pane.documentStore, (state) => state.pages);
  const page = pages.find(({ id }) => id === match?.pageId);
  const matchRects = useMatchRects(page, searchKey);
  const offsetY = match && page && matchRects ? (matchRects[match.matchIndex]?.[0]?.y ?? 0) / page.height : null;
  const isArranged = useStore(pane.store, (state) => state.mountedPages.length > 0);

  useEffect(() => {
    const frame = match && isArranged ? pane.getPageFrame(match.pageId) : null;
    if (!match || !frame || offsetY === null) return;
    const paneHeight = pane.store.getState().settledView.paneSize.height;
    const paneY = frame.y + offsetY * frame.h;
    if (paneY >= 0 && paneY <= paneHeight * VISIBLE_LIMIT) return;
    pane.scrollToPage(match.pageId, Math.max(0, offsetY - (paneHeight * TARGET_POSITION) / frame.h));
  }, [pane, match, offsetY, isArranged]);
}
