import type { FlowBlock } from './readingFlow';
import { parsePassageRange } from './textPatterns';

/** A scanned heading cannot be read, and a shared passage has at least this many questions. */
const INFERRED_QUESTION_COUNT = 2;
const MAX_HEADING_BLOCK_COUNT = 3;

/** The heading of a passage that the following questions, up to `lastQuestionNumber`, share. */
export interface PassageStart {
  block: FlowBlock;
  lastQuestionNumber: number;
}

/** Returns the first line of a heading whose range has wrapped to the block at `index`. */
function findHeadingStart(blocks: readonly FlowBlock[], index: number): FlowBlock | undefined {
  return blocks
    .slice(Math.max(0, index + 1 - MAX_HEADING_BLOCK_COUNT), index + 1)
    .find(({ text }) => text.startsWith('※'));
}

/**
 * Finds the passage heading among `blocks`, which lie between two question numbers. A range counts only when it starts
 * at `nextQuestionNumber`, which leaves out intervals and years in the text of a question.
 */
export function findPassageStart(
  blocks: readonly FlowBlock[],
  nextQuestionNumber: number,
  scannedHeadings: ReadonlySet<FlowBlock>,
): PassageStart | null {
  for (const [index, block] of blocks.entries()) {
    if (scannedHeadings.has(block))
      return { block, lastQuestionNumber: nextQuestionNumber + INFERRED_QUESTION_COUNT - 1 };
    const range = parsePassageRange(block.text);
    if (range?.first === nextQuestionNumber) {
      return { block: findHeadingStart(blocks, index) ?? block, lastQuestionNumber: range.last };
    }
  }
  return null;
}
