import type { Annotations } from '../documentContent';
import type { Page } from '../entities/page';
import type { Point, Rect } from '../geometry';
import { getClipArea, getSlotAreas, isErrorNotePage } from '../templates/errorNoteLayout';
import { getContentArea } from './flowLayout';
import { findAnswerArea, listFreeSlots } from './pageOccupancy';
import type { FreeSlot } from './slotLayout';

/** The area in which a dropped clip stays, or the free slots of its page from the drop point downward. */
export type DropTarget = { area: Rect } | { freeSlots: FreeSlot[] };

/** `point` and the result are in page points. */
export function findDropTarget(page: Page, annotations: Annotations, point: Point): DropTarget {
  if (!isErrorNotePage(page)) return { area: getContentArea(page) };
  const answerArea = findAnswerArea(page, annotations, point);
  if (answerArea) return { area: getClipArea(answerArea) };
  return { freeSlots: listFreeSlots(page, annotations).filter(({ frame }) => frame.y + frame.h >= point.y) };
}

/** Returns the area that receives the clip, or null when the clip goes to a later page. */
export function getDropArea(target: DropTarget): Rect | null {
  if ('area' in target) return target.area;
  const [slot] = target.freeSlots;
  return slot ? getSlotAreas(slot.page, slot.frame, false).clipArea : null;
}
