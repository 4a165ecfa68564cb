import { getItemAt, groupByKey } from '../collections';
import { getUnionRect } from '../geometry';
import type { QuestionRegion } from './detectedQuestion';
import type { FlowBlock } from './readingFlow';

const PADDING_EM = 0.45;

/** Returns one padded region for each column of `blocks`. The padding stops halfway to a neighbouring block. */
export function createRegions(flow: readonly FlowBlock[], blocks: readonly FlowBlock[]): QuestionRegion[] {
  return [...groupByKey(blocks, (block) => block.column)].map(([{ pageIndex, page, area }, columnBlocks]) => {
    const bounds = getUnionRect(columnBlocks);
    const first = getItemAt(columnBlocks, 0);
    const gapBelowEm = flow[first.index + columnBlocks.length]?.gapAboveEm ?? Infinity;
    const left = Math.max(area.x, bounds.x - PADDING_EM * page.em);
    const right = Math.min(area.x + area.w, bounds.x + bounds.w + PADDING_EM * page.em);
    const top = Math.max(0, bounds.y - Math.min(PADDING_EM, first.gapAboveEm / 2) * page.em);
    const bottom = Math.min(page.height, bounds.y + bounds.h + Math.min(PADDING_EM, gapBelowEm / 2) * page.em);
    return {
      pageIndex,
      x: left / page.width,
      y: top / page.height,
      w: (right - left) / page.width,
      h: (bottom - top) / page.height,
    };
  });
}
