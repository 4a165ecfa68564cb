import type { Clip } from '../entities/clip';
import type { Page } from '../entities/page';
import { containsPoint, type Point, type Rect, type Size } from '../geometry';

// All rectangles are page points from the top left.

const PAGE_MARGIN_PT = 28;
const SLOT_GAP_PT = 16;
const HEADER_HEIGHT_PT = 26;
export const AREA_PADDING_PT = 8;
export const AREA_LABEL_HEIGHT_PT = 24;

/** The question's share of a slot's width, or of its height when the slot is wide. */
const QUESTION_FRACTIONS = {
  errorNote: { narrow: 0.52, wide: 0.6 },
  errorNoteFull: { narrow: 0.6, wide: 0.76 },
};

/** The solution's share of the space beside or below the question. */
const SOLUTION_FRACTION = 0.65;

export type TemplatePage = Pick<Page, 'templateId' | 'width' | 'height'>;

export interface SlotAreas {
  header: Rect;
  question: Rect;
  /** The part of `question` that clips fill. */
  clipArea: Rect;
  solution: Rect;
  reason: Rect;
}

export function isErrorNotePage(page: Pick<Page, 'templateId'>): boolean {
  return page.templateId === 'errorNote' || page.templateId === 'errorNoteFull';
}

/** Returns the outline of each question slot, from top to bottom. Other templates have none. */
export function getSlotFrames(page: TemplatePage): Rect[] {
  if (!isErrorNotePage(page)) return [];
  const slotCount = page.templateId === 'errorNote' ? 2 : 1;
  const h = (page.height - 2 * PAGE_MARGIN_PT - (slotCount - 1) * SLOT_GAP_PT) / slotCount;
  return Array.from({ length: slotCount }, (_, slotIndex) => ({
    x: PAGE_MARGIN_PT,
    y: PAGE_MARGIN_PT + slotIndex * (h + SLOT_GAP_PT),
    w: page.width - 2 * PAGE_MARGIN_PT,
    h,
  }));
}

function splitIntoRows(rect: Rect, topHeight: number): [Rect, Rect] {
  return [
    { ...rect, h: topHeight },
    { ...rect, y: rect.y + topHeight, h: rect.h - topHeight },
  ];
}

function splitIntoColumns(rect: Rect, leftWidth: number): [Rect, Rect] {
  return [
    { ...rect, w: leftWidth },
    { ...rect, x: rect.x + leftWidth, w: rect.w - leftWidth },
  ];
}

/** Returns the part of a slot's area that is below its label and inside its padding. */
export function getClipArea(area: Rect): Rect {
  return {
    x: area.x + AREA_PADDING_PT,
    y: area.y + AREA_LABEL_HEIGHT_PT,
    w: area.w - 2 * AREA_PADDING_PT,
    h: area.h - AREA_LABEL_HEIGHT_PT - AREA_PADDING_PT,
  };
}

export function getSlotAreas(page: TemplatePage, frame: Rect, isWide: boolean): SlotAreas {
  const fractions = QUESTION_FRACTIONS[page.templateId === 'errorNoteFull' ? 'errorNoteFull' : 'errorNote'];
  const [header, body] = splitIntoRows(frame, HEADER_HEIGHT_PT);
  const [question, remainder] = isWide
    ? splitIntoRows(body, body.h * fractions.wide)
    : splitIntoColumns(body, body.w * fractions.narrow);
  const [solution, reason] = isWide
    ? splitIntoColumns(remainder, remainder.w * SOLUTION_FRACTION)
    : splitIntoRows(remainder, remainder.h * SOLUTION_FRACTION);
  return { header, question, clipArea: getClipArea(question), solution, reason };
}

/** Returns the centre of a 0–1 rectangle in page points. */
export function getCenterInPoints(rect: Rect, page: Size): Point {
  return { x: (rect.x + rect.w / 2) * page.width, y: (rect.y + rect.h / 2) * page.height };
}

/** Returns the question or passage clip that fills the slot, from the clips of `page`. */
export function findSlotClip(page: Size, frame: Rect, clips: readonly Clip[]): Clip | undefined {
  return clips.find((clip) => clip.role !== 'image' && containsPoint(frame, getCenterInPoints(clip, page)));
}
