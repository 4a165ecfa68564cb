import type { Annotation } from '../entities/annotation';
import type { Page } from '../entities/page';
import { clampValue, type Point, type Rect, type Size } from '../geometry';
import { decodePoints, encodePoints } from '../ink/strokeCodec';
import { denormalizeRect, normalizeRect } from '../pageSpace';
import { remapIds } from '../remapIds';
import { findOnlyMemo, getItemBounds, getItemIds, type SelectedItems } from './selection';
import type { InkToolId } from './toolOptions';

const MIN_SELECTION_SIZE_PT = 8;
export const MIN_MEMO_WIDTH_PT = 40;

/** Items with the page that their 0–1 coordinates refer to. */
export interface PageItems {
  page: Page;
  items: SelectedItems;
}

/** A rectangle on a page, in page points. */
export interface PageBounds {
  page: Page;
  bounds: Rect;
}

export type ResizeMode = 'proportional' | 'free' | 'width';

/** One memo rewraps at a new width, masks and links take any shape, and everything else keeps its proportions. */
export function getResizeMode(items: SelectedItems): ResizeMode {
  if (findOnlyMemo(items)) return 'width';
  return getItemIds(items).length === items.masks.length + items.links.length ? 'free' : 'proportional';
}

/** Moves `rect` the shortest distance that brings it onto the page. */
export function moveOntoPage(rect: Rect, { width, height }: Size): Rect {
  return {
    ...rect,
    x: clampValue(rect.x, 0, Math.max(0, width - rect.w)),
    y: clampValue(rect.y, 0, Math.max(0, height - rect.h)),
  };
}

/** Returns `bounds` after its bottom right corner is dragged by `offset`, without leaving the page. */
export function resizeBounds({ page, bounds }: PageBounds, offset: Point, mode: ResizeMode): Rect {
  const { x, y, w, h } = bounds;
  const maxWidth = Math.max(w, page.width - x);
  const maxHeight = Math.max(h, page.height - y);
  if (mode === 'width') return { ...bounds, w: clampValue(w + offset.x, MIN_MEMO_WIDTH_PT, maxWidth) };
  if (mode === 'free') {
    return {
      ...bounds,
      w: clampValue(w + offset.x, MIN_SELECTION_SIZE_PT, maxWidth),
      h: clampValue(h + offset.y, MIN_SELECTION_SIZE_PT, maxHeight),
    };
  }
  const diagonalScale = 1 + (offset.x * w + offset.y * h) / (w * w + h * h);
  const scale = clampValue(
    diagonalScale,
    MIN_SELECTION_SIZE_PT / Math.max(w, h),
    Math.min(maxWidth / w, maxHeight / h),
  );
  return { ...bounds, w: w * scale, h: h * scale };
}

/** Moves and scales the items as `source` maps onto `target`, which can be on another page. They keep their ids. */
export function transformItems({ page, items }: PageItems, source: Rect, target: PageBounds): SelectedItems {
  const scaleX = target.bounds.w / source.w;
  const scaleY = target.bounds.h / source.h;
  const pageId = target.page.id;
  const transformX = (x: number): number => target.bounds.x + (x - source.x) * scaleX;
  const transformY = (y: number): number => target.bounds.y + (y - source.y) * scaleY;

  function transformBox<Box extends Annotation & Rect>(box: Box): Box {
    const { x, y, w, h } = denormalizeRect(box, page);
    const rect = { x: transformX(x), y: transformY(y), w: w * scaleX, h: h * scaleY };
    return { ...box, ...normalizeRect(rect, target.page), pageId };
  }

  return {
    strokes: items.strokes.map((stroke) => {
      const points = decodePoints(stroke.points, page).map(({ x, y, p }) => ({
        x: transformX(x),
        y: transformY(y),
        p,
      }));
      return { ...stroke, pageId, width: stroke.width * scaleY, points: encodePoints(points, target.page) };
    }),
    memos: items.memos.map((memo) => ({ ...transformBox(memo), fontSize: memo.fontSize * scaleY })),
    clips: items.clips.map(transformBox),
    masks: items.masks.map(transformBox),
    links: items.links.map(transformBox),
  };
}

/** Returns the tool whose palette recolours `items`, or null when they have no colour. */
export function findRecolorTool({ strokes, memos }: SelectedItems): InkToolId | null {
  if (memos.length > 0 || strokes.some((stroke) => stroke.tool !== 'highlighter')) return 'pen';
  return strokes.length > 0 ? 'highlighter' : null;
}

/** Highlights keep their colour when they are selected with writing, which a dark highlight would hide. */
export function recolorItems(items: SelectedItems, color: string): SelectedItems {
  const includesHighlights = findRecolorTool(items) === 'highlighter';
  return {
    ...items,
    strokes: items.strokes.map((stroke) =>
      includesHighlights || stroke.tool !== 'highlighter' ? { ...stroke, color } : stroke,
    ),
    memos: items.memos.map((memo) => ({ ...memo, color })),
  };
}

interface CopyTarget {
  page: Page;
  center: Point;
  omrSessionId: string | null;
  createdAt: number;
  createId(): string;
}

/** Returns copies with new ids around `center`. They keep their size in points unless the page is too small. */
export function copyItems(source: PageItems, target: CopyTarget): SelectedItems {
  const { page, center, omrSessionId, createdAt, createId } = target;
  const sourceBounds = getItemBounds(source.items, source.page);
  const scale = Math.min(1, page.width / sourceBounds.w, page.height / sourceBounds.h);
  const w = sourceBounds.w * scale;
  const h = sourceBounds.h * scale;
  const bounds = moveOntoPage({ x: center.x - w / 2, y: center.y - h / 2, w, h }, page);
  const items = transformItems(source, sourceBounds, { page, bounds });
  const newIds = new Map(getItemIds(items).map((id) => [id, createId()]));

  /** Consecutive timestamps keep the stacking order. */
  function copyItem<Item extends Annotation>(item: Item, index: number): Item {
    return { ...remapIds(item, newIds), createdAt: createdAt + index };
  }

  return {
    strokes: items.strokes.map((stroke, index) => ({ ...copyItem(stroke, index), omrSessionId })),
    memos: items.memos.map(copyItem),
    clips: items.clips.map(copyItem),
    masks: items.masks.map(copyItem),
    links: items.links.map(copyItem),
  };
}
