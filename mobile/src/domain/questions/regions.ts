import { getItemAt, groupByKey } from '../collections';
import { getUnionRect, type Rect, type Size } from '../geometry';
import type { QuestionRegion } from './detectedQuestion';
import type { FlowBlock } from './readingFlow';
import { skewRect } from './skew';

const PADDING_EM = 0.45;

/** Converts `rect` from pixels to 0–1 coordinates, cropped to the page. */
function normalizeRect(rect: Rect, { width, height }: Size): Rect {
  const x = Math.max(0, rect.x / width);
  const y = Math.max(0, rect.y / height);
  return { x, y, w: Math.min(1, (rect.x + rect.w) / width) - x, h: Math.min(1, (rect.y + rect.h) / height) - y };
}

/** Returns one padded region for each column of `blocks`. The padding stops halfway to a neighbouring block. */
export function createRegions(flow: readonly FlowBlock[], blocks: readonly FlowBlock[]): QuestionRegion[] {
  return [...groupByKey(blocks, (block) => block.column)].map(([{ pageIndex, page, area }, columnBlocks]) => {
    const bounds = getUnionRect(columnBlocks);
    const first = getItemAt(columnBlocks, 0);
    const gapBelowEm = flow[first.index + columnBlocks.length]?.gapAboveEm ?? Infinity;
    const left = Math.max(area.x, bounds.x - PADDING_EM * page.em);
    const right = Math.min(area.x + area.w, bounds.x + bounds.w + PADDING_EM * page.em);
    const top = bounds.y - Math.min(PADDING_EM, first.gapAboveEm / 2) * page.em;
    const bottom = bounds.y + bounds.h + Math.min(PADDING_EM, gapBelowEm / 2) * page.em;
    const rect = skewRect({ x: left, y: top, w: right - left, h: bottom - top }, page.skew, page);
    return { pageIndex, ...normalizeRect(rect, page) };
  });
}
