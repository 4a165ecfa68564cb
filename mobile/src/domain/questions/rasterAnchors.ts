import { groupByKey } from '../collections';
import { type FlowBlock, startsParagraph } from './readingFlow';

/** A boxed title may reach further left than the numbers under it. */
const MAX_COLUMN_INDENT_EM = 1.5;
const ALIGNMENT_TOLERANCE_EM = 0.7;
const MIN_HANG_EM = 0.4;
/** Comparing with this many blocks keeps a choice whose text wraps from counting as hanging. */
const HANG_BLOCK_COUNT = 3;
/** Tightly set lines form one block. A taller block is a figure. */
const MAX_STEM_HEIGHT_EM = 7;
const QUESTION_GAP_EM = 1.5;
const MAX_HEADING_HEIGHT_EM = 1.6;
const MIN_PASSAGE_BOX_HEIGHT_EM = 4;

export interface RasterAnchors {
  questionBlocks: FlowBlock[];
  passageBlocks: FlowBlock[];
}

/** Returns whether `block` starts to the left of the `blockCount` blocks that follow it in its column. */
function isHanging(flow: readonly FlowBlock[], block: FlowBlock, blockCount: number): boolean {
  const following = flow
    .slice(block.index + 1, block.index + 1 + blockCount)
    .filter(({ column }) => column === block.column);
  const end = following.findIndex(
    (other, index) => index > 0 && other.gapAboveEm > QUESTION_GAP_EM && other.tokenShape !== 'circled',
  );
  const body = end < 0 ? following : following.slice(0, end);
  return body.length > 0 && body.every(({ indentEm }) => indentEm - block.indentEm >= MIN_HANG_EM);
}

function isBesideChoice(flow: readonly FlowBlock[], { index }: FlowBlock): boolean {
  return [flow[index - 1], flow[index + 1]].some((block) => block?.tokenShape === 'circled');
}

/** Leaves out a first page that has no choices when the second has them, since its numbers are instructions. */
function omitCover(blocks: readonly FlowBlock[]): readonly FlowBlock[] {
  const firstChoice = blocks.find((block) => block.tokenShape === 'circled');
  return firstChoice?.column.pageIndex === 1 ? blocks.filter((block) => block.column.pageIndex > 0) : blocks;
}

/** Returns the blocks whose first word is at the left edge of their column. */
function selectEdgeBlocks(blocks: readonly FlowBlock[]): FlowBlock[] {
  const tokenBlocks = blocks.filter((block) => block.tokenShape !== 'other' && block.indentEm <= MAX_COLUMN_INDENT_EM);
  return [...groupByKey(tokenBlocks, (block) => block.column).values()].flatMap((columnBlocks) => {
    const edgeEm = Math.min(...columnBlocks.map((block) => block.indentEm));
    return columnBlocks.filter((block) => block.indentEm - edgeEm <= ALIGNMENT_TOLERANCE_EM);
  });
}

function isPassageHeading(flow: readonly FlowBlock[], block: FlowBlock): boolean {
  const next = flow[block.index + 1];
  const precedesBox = next?.column === block.column && next.h > MIN_PASSAGE_BOX_HEIGHT_EM * block.em;
  return (
    block.tokenShape === 'other' &&
    block.h < MAX_HEADING_HEIGHT_EM * block.em &&
    (precedesBox || isHanging(flow, block, HANG_BLOCK_COUNT))
  );
}

/** Returns those of `blocks`, a part of `flow`, that start a paragraph with the shape of a number and a period. */
export function selectNumberedBlocks(flow: readonly FlowBlock[], blocks: readonly FlowBlock[]): FlowBlock[] {
  return selectEdgeBlocks(blocks).filter(
    (block) =>
      block.tokenShape === 'numberWithPeriod' &&
      (startsParagraph(block) || isHanging(flow, block, 1) || isBesideChoice(flow, block)),
  );
}

/** Finds question numbers by their shape and position among `unreadableBlocks`, the blocks of `flow` without readable text. */
export function findRasterAnchors(flow: readonly FlowBlock[], unreadableBlocks: readonly FlowBlock[]): RasterAnchors {
  const blocks = omitCover(unreadableBlocks);
  const edgeBlocks = selectEdgeBlocks(blocks);
  const numberedBlocks = selectNumberedBlocks(flow, blocks);
  const hangingCount = numberedBlocks.filter((block) => isHanging(flow, block, HANG_BLOCK_COUNT)).length;
  const numberedColumns = groupByKey(numberedBlocks, (block) => block.column);
  const flushChoiceCount = edgeBlocks.filter(
    (block) =>
      block.tokenShape === 'circled' &&
      numberedColumns.get(block.column)?.every(({ indentEm }) => block.indentEm - indentEm < MIN_HANG_EM),
  ).length;
  // Where choices are flush with the numbers, only the period tells them apart.
  if (hangingCount < numberedBlocks.length / 2 || flushChoiceCount > numberedBlocks.length) {
    return { questionBlocks: numberedBlocks, passageBlocks: [] };
  }

  const hangingBlocks = edgeBlocks.filter(
    (block) =>
      block.tokenShape === 'short' &&
      block.h <= MAX_STEM_HEIGHT_EM * block.em &&
      startsParagraph(block) &&
      isHanging(flow, block, HANG_BLOCK_COUNT),
  );
  return {
    questionBlocks: [...numberedBlocks, ...hangingBlocks],
    passageBlocks: blocks.filter(
      (block) => block.indentEm < MIN_HANG_EM && startsParagraph(block) && isPassageHeading(flow, block),
    ),
  };
}
