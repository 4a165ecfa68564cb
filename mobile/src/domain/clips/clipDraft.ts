import type { Clip } from '../entities/clip';
import type { Page } from '../entities/page';
import { getOverlapRatio, type Rect, type Size } from '../geometry';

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
  /** Whether the draft is itself a shared passage, clipped without a question. */
  isPassage?: boolean;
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
  return clip.fromPageId === part.fromPageId && getOverlapRatio(clip.sourceRect, part.sourceRect) > SAME_SOURCE_OVERLAP;
}
