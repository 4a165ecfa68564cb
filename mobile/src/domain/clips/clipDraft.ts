import type { Clip } from '../entities/clip';
import type { Page } from '../entities/page';
import type { Rect, Size } from '../geometry';

/** A clip is never positioned smaller than this fraction of its printed size. */
export const MIN_CLIP_SCALE = 0.7;

/** The vertical gap between the parts of one clip. */
export const PART_GAP_PT = 6;

/** The intersection over union above which two source rectangles show the same question. */
const SAME_SOURCE_OVERLAP = 0.7;

/** One stored image. Its size is the printed size of `sourceRect`, in points. */
export type ClipPart = Pick<Clip, 'imagePath' | 'fromDocId' | 'fromPageId' | 'sourceRect'> & Size;

export interface ClipContent {
  /** More than one when the content continues in another column or page. */
  parts: readonly ClipPart[];
  sourceLabel: string;
}

/** A question or region that has been captured but not yet positioned in a note. */
export interface ClipDraft extends ClipContent, Pick<Clip, 'questionNumber' | 'answer'> {
  passage: ClipContent | null;
}

export interface PartPosition {
  part: ClipPart;
  page: Page;
  /** In page points. */
  rect: Rect;
  isWide: boolean;
}

/** Positions clip parts one after another in a note. */
export interface ClipLayout {
  positionParts(parts: readonly ClipPart[]): PartPosition[];
  /** Returns the pages that were added or changed to make room. */
  listChangedPages(): Page[];
}

export function hasSameSource(clip: Clip, part: ClipPart): boolean {
  if (clip.fromPageId !== part.fromPageId) return false;
  const [first, second] = [clip.sourceRect, part.sourceRect];
  const overlapWidth = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const overlapHeight = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  const overlapArea = Math.max(overlapWidth, 0) * Math.max(overlapHeight, 0);
  return overlapArea / (first.w * first.h + second.w * second.h - overlapArea) > SAME_SOURCE_OVERLAP;
}
