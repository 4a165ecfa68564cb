import type { Page } from '../entities/page';
import { clampValue, type Point, type Rect, type Size } from '../geometry';
import { isErrorNotePage } from '../templates/errorNoteLayout';
import { type ClipLayout, type ClipPart, MIN_CLIP_SCALE, PART_GAP_PT, type PartPosition } from './clipDraft';
import { createMatchingPage, enlargePage } from './clipPages';

const FLOW_MARGIN_PT = 28;

/** Where the first part goes: centred on a drop point and kept inside `area`, or below the page's existing content. */
export type FlowStart = { page: Page; dropPoint: Point; area: Rect } | { page: Page; contentBottom: number };

export function getContentArea({ width, height }: Size): Rect {
  return { x: FLOW_MARGIN_PT, y: FLOW_MARGIN_PT, w: width - 2 * FLOW_MARGIN_PT, h: height - 2 * FLOW_MARGIN_PT };
}

function getLegibleSize(part: ClipPart, area: Rect): Pick<Rect, 'w' | 'h'> {
  const scale = clampValue(Math.min(area.w / part.width, area.h / part.height), MIN_CLIP_SCALE, 1);
  return { w: part.width * scale, h: part.height * scale };
}

function getStartRect(start: FlowStart, part: ClipPart): Rect {
  if ('dropPoint' in start) {
    const { dropPoint, area } = start;
    const { w, h } = getLegibleSize(part, area);
    const x = clampValue(dropPoint.x - w / 2, area.x, area.x + area.w - w);
    const y = clampValue(dropPoint.y - h / 2, area.y, area.y + area.h - h);
    return { x, y, w, h };
  }
  const area = getContentArea(start.page);
  return { x: area.x, y: Math.max(area.y, start.contentBottom + PART_GAP_PT), ...getLegibleSize(part, area) };
}

function isOnPage(rect: Rect, page: Size): boolean {
  return rect.x >= 0 && rect.y >= 0 && rect.x + rect.w <= page.width && rect.y + rect.h <= page.height;
}

/** Stacks parts downward from `start`, and inserts a page whenever the next part does not fit. */
export function createFlowLayout(start: FlowStart, createId: () => string): ClipLayout {
  const insertedPages: Page[] = [];
  let previous: PartPosition | undefined;

  function insertPageAfter(page: Page, part: ClipPart): PartPosition {
    const getTopRect = (emptyPage: Page): Rect => getStartRect({ page: emptyPage, contentBottom: 0 }, part);
    const templateId = isErrorNotePage(page) ? 'blank' : (page.templateId ?? 'blank');
    const insertedPage = enlargePage(createMatchingPage(page, createId(), page.index + 1, templateId), (candidate) =>
      isOnPage(getTopRect(candidate), candidate),
    );
    insertedPages.push(insertedPage);
    return { part, page: insertedPage, rect: getTopRect(insertedPage), isWide: false };
  }

  function getRectBelow({ part: previousPart, rect }: PartPosition, part: ClipPart): Rect {
    const scale = rect.w / previousPart.width;
    return { x: rect.x, y: rect.y + rect.h + PART_GAP_PT, w: part.width * scale, h: part.height * scale };
  }

  function positionPart(part: ClipPart): PartPosition {
    const { page } = previous ?? start;
    const rect = previous ? getRectBelow(previous, part) : getStartRect(start, part);
    previous = isOnPage(rect, page) ? { part, page, rect, isWide: false } : insertPageAfter(page, part);
    return previous;
  }

  return { positionParts: (parts) => parts.map(positionPart), listChangedPages: () => insertedPages };
}
