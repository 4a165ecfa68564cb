import type { Page } from '../entities/page';
import type { Rect } from '../geometry';
import { getSlotAreas, getSlotFrames } from '../templates/errorNoteLayout';
import { type ClipLayout, type ClipPart, MIN_CLIP_SCALE, PART_GAP_PT, type PartPosition } from './clipDraft';
import { createMatchingPage, enlargePage } from './clipPages';

/** A slot whose question area is unused. */
export interface FreeSlot {
  page: Page;
  frame: Rect;
  /** Whether the rest of the slot is unused too, so that its areas may be rearranged. */
  isEmpty: boolean;
}

interface SlotFit {
  slot: FreeSlot;
  clipArea: Rect;
  isWide: boolean;
  scale: number;
}

function listEmptySlots(page: Page): FreeSlot[] {
  return getSlotFrames(page).map((frame) => ({ page, frame, isEmpty: true }));
}

/** Returns the first of `slots` that shows all of `parts` legibly. */
function findFit(slots: readonly FreeSlot[], parts: readonly ClipPart[]): SlotFit | undefined {
  const width = Math.max(...parts.map((part) => part.width));
  const height = parts.reduce((sum, part) => sum + part.height + PART_GAP_PT, -PART_GAP_PT);
  for (const slot of slots) {
    for (const isWide of slot.isEmpty ? [false, true] : [false]) {
      const { clipArea } = getSlotAreas(slot.page, slot.frame, isWide);
      const scale = Math.min(1, clipArea.w / width, clipArea.h / height);
      if (scale >= MIN_CLIP_SCALE) return { slot, clipArea, isWide, scale };
    }
  }
  return undefined;
}

function stackParts({ slot, clipArea, isWide, scale }: SlotFit, parts: readonly ClipPart[]): PartPosition[] {
  let y = clipArea.y;
  return parts.map((part) => {
    const rect = { x: clipArea.x, y, w: part.width * scale, h: part.height * scale };
    y += rect.h + PART_GAP_PT * scale;
    return { part, page: slot.page, rect, isWide };
  });
}

function canHoldParts(page: Page, parts: readonly ClipPart[]): boolean {
  return findFit(listEmptySlots(page), parts) !== undefined;
}

/** Returns `page` with the full-page layout, enlarged if `parts` need it. */
function createFullPage(page: Page, parts: readonly ClipPart[]): Page {
  return enlargePage({ ...page, templateId: 'errorNoteFull' }, (candidate) => canHoldParts(candidate, parts));
}

/** Returns the first two-slot page of `freeSlots` that is entirely unused. */
function findUnusedPage(freeSlots: readonly FreeSlot[]): Page | undefined {
  const emptySlots = freeSlots.filter((slot) => slot.isEmpty);
  return emptySlots.find((slot, index) => slot.page === emptySlots[index + 1]?.page)?.page;
}

/** Fills `initialSlots` in order, then appends error-note pages after `lastPage`. */
export function createSlotLayout(
  initialSlots: readonly FreeSlot[],
  lastPage: Page,
  createId: () => string,
): ClipLayout {
  const changedPages: Page[] = [];
  let freeSlots = [...initialSlots];
  let pageCount = lastPage.index + 1;

  function convertPage(parts: readonly ClipPart[]): SlotFit | undefined {
    const unusedPage = findUnusedPage(freeSlots);
    if (!unusedPage) return undefined;
    const page = createFullPage(unusedPage, parts);
    changedPages.push(page);
    return findFit(listEmptySlots(page), parts);
  }

  function appendPage(parts: readonly ClipPart[]): void {
    const twoSlotPage = createMatchingPage(lastPage, createId(), pageCount, 'errorNote');
    const page = canHoldParts(twoSlotPage, parts) ? twoSlotPage : createFullPage(twoSlotPage, parts);
    changedPages.push(page);
    freeSlots.push(...listEmptySlots(page));
    pageCount += 1;
  }

  function fillNextSlot(parts: readonly ClipPart[]): PartPosition[] {
    const fit = findFit(freeSlots, parts) ?? convertPage(parts);
    if (!fit) {
      appendPage(parts);
      return fillNextSlot(parts);
    }
    // Slots that were skipped stay unused, so that the note keeps the order of its questions.
    const { page, frame } = fit.slot;
    freeSlots = freeSlots.filter((slot) =>
      slot.page.id === page.id ? slot.frame.y > frame.y + frame.h : slot.page.index > page.index,
    );
    return stackParts(fit, parts);
  }

  /** Groups consecutive parts that fit on one page together. */
  function groupParts(parts: readonly ClipPart[]): ClipPart[][] {
    const fullPageSlots = listEmptySlots(createMatchingPage(lastPage, lastPage.id, pageCount, 'errorNoteFull'));
    const groups: ClipPart[][] = [];
    for (const part of parts) {
      const group = groups.at(-1);
      if (group && findFit(fullPageSlots, [...group, part])) group.push(part);
      else groups.push([part]);
    }
    return groups;
  }

  return {
    positionParts: (parts) => groupParts(parts).flatMap(fillNextSlot),
    listChangedPages: () => changedPages,
  };
}
