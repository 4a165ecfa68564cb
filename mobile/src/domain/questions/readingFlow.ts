import { getUnionRect, type Rect } from '../geometry';
import { isHorizontalRule } from './headersAndFooters';
import type { Block, PageLayout } from './pageLayout';

export interface FlowColumn {
  pageIndex: number;
  page: PageLayout;
  area: Rect;
  /** The bounds of the column's blocks. */
  bounds: Rect;
  /** The usual gap between two lines, in ems. */
  lineGapEm: number;
}

/** A block with its position in reading order. */
export interface FlowBlock extends Block {
  /** The index in the flow. */
  index: number;
  column: FlowColumn;
  em: number;
  /** Infinity for the first block of a column. */
  gapAboveEm: number;
  indentEm: number;
}

/** The block that starts a question. */
export interface QuestionAnchor {
  block: FlowBlock;
  questionNumber: number;
  isInferred: boolean;
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** Returns the blocks of `pages` in reading order, without horizontal rules. */
export function createReadingFlow(pages: readonly PageLayout[]): FlowBlock[] {
  const flow: FlowBlock[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    const { em } = page;
    for (const { area, blocks: columnBlocks } of page.columns) {
      const blocks = columnBlocks.filter((block) => !isHorizontalRule(block, em));
      if (blocks.length === 0) continue;
      const gapsEm = blocks.map((block, index) => {
        const previous = blocks[index - 1];
        return previous ? (block.y - previous.y - previous.h) / em : Infinity;
      });
      const bounds = getUnionRect(blocks);
      const column = {
        pageIndex,
        page,
        area,
        bounds,
        lineGapEm: getMedian(gapsEm.filter((gap) => gap > 0 && gap < 1.5)),
      };
      for (const [index, block] of blocks.entries()) {
        const gapAboveEm = gapsEm[index] ?? Infinity;
        flow.push({ ...block, index: flow.length, column, em, gapAboveEm, indentEm: (block.x - bounds.x) / em });
      }
    }
  }
  return flow;
}

/** Returns whether more than the usual line gap lies above `block`. */
export function startsParagraph(block: FlowBlock): boolean {
  return block.gapAboveEm > block.column.lineGapEm + 0.4;
}
