import type { Clip } from '../entities/clip';
import type { ReadingPosition } from '../entities/document';

/** The fraction of the page's height that stays visible above a clip. It holds the header of an error-note slot. */
const TOP_MARGIN_RATIO = 0.1;

/** Returns the reading position that displays `clip` near the top of a pane. */
export function getClipPosition({ pageId, y }: Clip): ReadingPosition {
  return { pageId, offsetY: Math.max(y - TOP_MARGIN_RATIO, 0) };
}
