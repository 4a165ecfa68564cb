import type { Page } from '../../../../domain/entities/page';
import type { Rect } from '../../../../domain/geometry';
import { readPageFrame, type SharedViewport } from '../../pane/sharedViewport';

const OFFSCREEN_RECT: Rect = { x: 0, y: -100_000, w: 0, h: 0 };

/** Converts `rect` from page points to the pane on the UI thread. It is off screen while `page` is not mounted. */
export function readPaneRect(viewport: SharedViewport, page: Pick<Page, 'id' | 'width'>, rect: Rect): Rect {
  'worklet';
  const frame = readPageFrame(viewport, page.id);
  if (!frame) return OFFSCREEN_RECT;
  const scale = frame.w / page.width;
  return { x: frame.x + rect.x * scale, y: frame.y + rect.y * scale, w: rect.w * scale, h: rect.h * scale };
}
