import type { Annotations } from '../documentContent';
import type { Clip } from '../entities/clip';
import type { Page } from '../entities/page';
import { containsPoint, getUnionRect, type Point, type Rect } from '../geometry';
import { decodeBounds } from '../ink/strokeCodec';
import { findSlotClip, getCenterInPoints, getSlotAreas, getSlotFrames } from '../templates/errorNoteLayout';
import type { FreeSlot } from './slotLayout';

/** Returns the bounds of the page's ink, memos and clips, in page points. */
function listContentRects(page: Page, { strokes, memos, clips }: Annotations): Rect[] {
  const { width, height } = page;
  return [
    ...strokes.map((stroke) => decodeBounds(stroke.points, page)),
    ...[...memos, ...clips].map(({ x, y, w, h }) => ({ x: x * width, y: y * height, w: w * width, h: h * height })),
  ];
}

function listContentCenters(page: Page, annotations: Annotations): Point[] {
  return listContentRects(page, annotations).map(({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 }));
}

/** Returns the y coordinate in page points below which the page is unused. A PDF page counts as full. */
export function getContentBottom(page: Page, annotations: Annotations): number {
  if (page.source === 'pdf') return page.height;
  return listContentRects(page, annotations).reduce((bottom, rect) => Math.max(bottom, rect.y + rect.h), 0);
}

/** Returns the slots that hold neither a clipped nor a handwritten question. */
export function listFreeSlots(page: Page, annotations: Annotations): FreeSlot[] {
  const centers = listContentCenters(page, annotations);
  const isUnused = (area: Rect): boolean => !centers.some((center) => containsPoint(area, center));
  return getSlotFrames(page)
    .filter(
      (frame) => !findSlotClip(page, frame, annotations.clips) && isUnused(getSlotAreas(page, frame, false).question),
    )
    .map((frame) => ({ page, frame, isEmpty: isUnused(frame) }));
}

/** Returns the solution or reason area at `point`. A clip that is dropped there stays there. */
export function findAnswerArea(page: Page, { clips }: Annotations, point: Point): Rect | undefined {
  return getSlotFrames(page)
    .map((frame) => getSlotAreas(page, frame, findSlotClip(page, frame, clips)?.isWide ?? false))
    .flatMap(({ solution, reason }) => [solution, reason])
    .find((area) => containsPoint(area, point));
}

/** Returns the solution and reason areas of the slot that holds `clip` as one rectangle, or null when both are unused. */
export function findWrittenSolution(page: Page, annotations: Annotations, clip: Clip): Rect | null {
  const frame = getSlotFrames(page).find((slotFrame) => containsPoint(slotFrame, getCenterInPoints(clip, page)));
  if (!frame) return null;
  const { solution, reason } = getSlotAreas(page, frame, clip.isWide);
  const area = getUnionRect([solution, reason]);
  return listContentCenters(page, annotations).some((center) => containsPoint(area, center)) ? area : null;
}
