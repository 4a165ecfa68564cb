import type { Rect } from '../../../domain/geometry';
import type { PaneController } from '../pane/paneController';

/** Fractions of the pane's height. The keyboard can cover a match below the visible limit. */
const VISIBLE_LIMIT = 0.45;
const TARGET_POSITION = 0.2;

/** In 0–1 coordinates over the page. */
type MatchBounds = Pick<Rect, 'x' | 'y' | 'w'>;

function revealVertically(pane: PaneController, pageId: string, { y }: MatchBounds): void {
  const frame = pane.getPageFrame(pageId);
  if (!frame) return;
  const paneHeight = pane.store.getState().settledView.paneSize.height;
  const top = frame.y + y * frame.h;
  if (top >= 0 && top <= paneHeight * VISIBLE_LIMIT) return;
  pane.scrollToPage(pageId, Math.max(0, y - (paneHeight * TARGET_POSITION) / frame.h));
}

function revealHorizontally(pane: PaneController, pageId: string, { x, w }: MatchBounds): void {
  const frame = pane.getPageFrame(pageId);
  if (!frame) return;
  const left = frame.x + x * frame.w;
  const maxLeft = Math.max(0, pane.store.getState().settledView.paneSize.width - w * frame.w);
  if (left < 0 || left > maxLeft) pane.scrollHorizontallyBy(left - maxLeft / 2);
}

/** Scrolls to a match that is not already in the upper part of the pane. */
export function revealMatch(pane: PaneController, pageId: string, bounds: MatchBounds): void {
  revealVertically(pane, pageId, bounds);
  revealHorizontally(pane, pageId, bounds);
}
