import type { Annotations } from '../documentContent';
import type { Annotation } from '../entities/annotation';
import type { Memo } from '../entities/memo';
import type { Stroke } from '../entities/stroke';
import {
  containsPoint,
  getBoundingRect,
  getUnionRect,
  inflateRect,
  intersectsRect,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import { getPolylineLength, isInsidePolygon, thinPoints } from '../ink/polyline';
import { isStrokeNearPoint, sampleStroke } from '../ink/strokeHitTest';
import { getStrokeBounds } from '../ink/strokeOutline';
import { denormalizeRect } from '../pageSpace';

const TAP_TOLERANCE_DP = 8;
const MAX_LASSO_VERTEX_COUNT = 64;
const STROKE_SAMPLE_COUNT = 7;
const BOX_SAMPLE_FRACTIONS = [0.15, 0.5, 0.85];

/** The kinds of annotation that the lasso selects. */
export type SelectedItems = Pick<Annotations, 'strokes' | 'memos' | 'clips' | 'masks' | 'links'>;

/** Returns the items that are rectangles. */
export function listBoxes({ memos, clips, masks, links }: SelectedItems): (Annotation & Rect)[] {
  return [...memos, ...clips, ...masks, ...links];
}

export function getItemIds(items: SelectedItems): string[] {
  return [...items.strokes, ...listBoxes(items)].map((item) => item.id);
}

/** Returns the memo when it is the only item. */
export function findOnlyMemo(items: SelectedItems): Memo | undefined {
  return getItemIds(items).length === 1 ? items.memos[0] : undefined;
}

export function filterItems(
  { strokes, memos, clips, masks, links }: SelectedItems,
  ids: readonly string[],
): SelectedItems {
  const idSet = new Set(ids);
  const isSelected = (item: { id: string }): boolean => idSet.has(item.id);
  return {
    strokes: strokes.filter(isSelected),
    memos: memos.filter(isSelected),
    clips: clips.filter(isSelected),
    masks: masks.filter(isSelected),
    links: links.filter(isSelected),
  };
}

/** Returns the bounds of `items`, which must not be empty, in page points. */
export function getItemBounds(items: SelectedItems, pageSize: Size): Rect {
  return getUnionRect([
    ...items.strokes.map((stroke) => getStrokeBounds(stroke, pageSize)),
    ...listBoxes(items).map((box) => denormalizeRect(box, pageSize)),
  ]);
}

interface PageView {
  page: Size;
  /** The dp per page point. */
  scale: number;
}

/** Returns the topmost of `boxes` that contains `point`, or else the topmost one that `point` narrowly misses. */
export function findBoxAt<Box extends Rect>(boxes: readonly Box[], point: Point, view: PageView): Box | undefined {
  const findWithin = (margin: number): Box | undefined =>
    boxes.findLast((box) => containsPoint(inflateRect(denormalizeRect(box, view.page), margin), point));
  return findWithin(0) ?? findWithin(TAP_TOLERANCE_DP / view.scale);
}

/** Returns the id of the topmost item at `point`. */
export function findItemIdAt(items: SelectedItems, point: Point, view: PageView): string | undefined {
  const item =
    findBoxAt([...items.memos, ...items.masks], point, view) ??
    items.strokes.findLast((stroke) => isStrokeNearPoint(stroke, view.page, point, TAP_TOLERANCE_DP / view.scale)) ??
    findBoxAt([...items.clips, ...items.links], point, view);
  return item?.id;
}

/** Returns the items that are mostly inside `lasso`, which is closed by a straight line. */
export function findEnclosedItems(items: SelectedItems, lasso: readonly Point[], pageSize: Size): SelectedItems {
  const polygon = thinPoints(lasso, getPolylineLength(lasso) / MAX_LASSO_VERTEX_COUNT);
  const edgeBounds = polygon.map((vertex, index) => getBoundingRect([polygon.at(index - 1) ?? vertex, vertex]));

  function areMostlyEnclosed(points: readonly Point[]): boolean {
    return points.filter((point) => isInsidePolygon(point, polygon)).length * 2 >= points.length;
  }

  /** Decodes only a stroke that the lasso passes through: any other is wholly on the same side as its bounds. */
  function isStrokeEnclosed(stroke: Stroke): boolean {
    const bounds = getStrokeBounds(stroke, pageSize);
    if (!edgeBounds.some((edge) => intersectsRect(edge, bounds))) return isInsidePolygon(bounds, polygon);
    return areMostlyEnclosed(sampleStroke(stroke, pageSize, STROKE_SAMPLE_COUNT));
  }

  function isBoxEnclosed(box: Rect): boolean {
    const { x, y, w, h } = denormalizeRect(box, pageSize);
    return areMostlyEnclosed(
      BOX_SAMPLE_FRACTIONS.flatMap((row) =>
        BOX_SAMPLE_FRACTIONS.map((column) => ({ x: x + w * column, y: y + h * row })),
      ),
    );
  }

  return {
    strokes: items.strokes.filter(isStrokeEnclosed),
    // The user circles the visible text, and a short text fills only the left of its box.
    memos: items.memos.filter((memo) =>
      isBoxEnclosed({ ...memo, w: Math.min(memo.w, (memo.text.length * memo.fontSize) / 2 / pageSize.width) }),
    ),
    clips: items.clips.filter(isBoxEnclosed),
    masks: items.masks.filter(isBoxEnclosed),
    links: items.links.filter(isBoxEnclosed),
  };
}
