import { type FlowBlock, startsParagraph } from './readingFlow';

const MAX_EDGE_INDENT_EM = 0.7;
const MIN_HANG_EM = 0.4;
/** A question has at least this many blocks under its number, so a wrapped choice does not count as hanging. */
const HANG_BLOCK_COUNT = 3;

export interface RasterAnchors {
  questionBlocks: FlowBlock[];
  passageBlocks: FlowBlock[];
}

/** Returns whether `block` starts to the left of the blocks that follow it in its column. */
function isHanging(flow: readonly FlowBlock[], block: FlowBlock, blockCount: number): boolean {
  const following = flow
    .slice(block.index + 1, block.index + 1 + blockCount)
    .filter(({ column }) => column === block.column);
  return following.length > 0 && following.every(({ indentEm }) => indentEm - block.indentEm >= MIN_HANG_EM);
}

/** Finds question numbers by their shape and position among `blocks`, the blocks of `flow` that have no text. */
export function findRasterAnchors(flow: readonly FlowBlock[], blocks: readonly FlowBlock[]): RasterAnchors {
  const edgeBlocks = blocks.filter((block) => block.indentEm <= MAX_EDGE_INDENT_EM);
  const numberedBlocks = edgeBlocks.filter(
    (block) => block.tokenShape === 'numberWithPeriod' && (startsParagraph(block) || isHanging(flow, block, 1)),
  );
  const hangingCount = numberedBlocks.filter((block) => isHanging(flow, block, HANG_BLOCK_COUNT)).length;
  // Where choices are flush with the numbers, only the period tells them apart.
  if (hangingCount < numberedBlocks.length / 2) return { questionBlocks: numberedBlocks, passageBlocks: [] };

  const hangingBlocks = edgeBlocks.filter(
    (block) =>
      block.tokenShape !== 'numberWithPeriod' &&
      block.indentEm < MIN_HANG_EM &&
      startsParagraph(block) &&
      isHanging(flow, block, 1),
  );
  return {
    questionBlocks: [...numberedBlocks, ...hangingBlocks.filter((block) => block.tokenShape === 'short')],
    passageBlocks: hangingBlocks.filter((block) => block.tokenShape === 'long' && block.h < 2 * block.em),
  };
}
