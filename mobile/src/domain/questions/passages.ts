import type { Anchors } from './anchors';
import type { FlowBlock } from './readingFlow';
import { parsePassageRange } from './textPatterns';

/** A scanned heading cannot be read. Its passage serves the questions up to the next heading, within these limits. */
const MIN_INFERRED_QUESTION_COUNT = 2;
const MAX_INFERRED_QUESTION_COUNT = 6;
const MAX_HEADING_BLOCK_COUNT = 3;

/** The heading of a passage that the following questions, up to `lastQuestionNumber`, share. */
export interface PassageStart {
  block: FlowBlock;
  lastQuestionNumber: number;
}

/** A range counts only when it starts at `nextQuestionNumber`, which leaves out intervals in the text of a question. */
function findTextHeading(blocks: readonly FlowBlock[], nextQuestionNumber: number): PassageStart | null {
  for (const [index, block] of blocks.entries()) {
    const range = parsePassageRange(block.text);
    if (range?.first !== nextQuestionNumber) continue;
    // The range of a heading that starts with ※ comes last, and may have wrapped to a later line.
    const earlierBlocks = blocks.slice(Math.max(0, index + 1 - MAX_HEADING_BLOCK_COUNT), index + 1);
    const firstBlock = block.indentEm > 0.5 ? earlierBlocks.findLast(({ text }) => text.startsWith('※')) : block;
    return { block: firstBlock ?? block, lastQuestionNumber: range.last };
  }
  return null;
}

/**
 * Returns, for each anchor, the passage that starts between it and the previous anchor. One more entry is for a passage
 * after the last anchor, whose questions lie beyond the given pages.
 */
export function findPassageStarts(
  flow: readonly FlowBlock[],
  { questionAnchors: anchors, scannedPassageHeadings }: Anchors,
): (PassageStart | null)[] {
  const gaps = [...anchors, undefined].map((anchor, index) => {
    const previous = anchors[index - 1];
    const blocks = flow.slice(previous ? previous.block.index + 1 : 0, anchor?.block.index);
    return {
      blocks,
      nextQuestionNumber: anchor?.questionNumber ?? (previous?.questionNumber ?? 0) + 1,
      scannedHeading: blocks.find((block) => scannedPassageHeadings.has(block)),
    };
  });
  return gaps.map(({ blocks, nextQuestionNumber, scannedHeading }, index) => {
    if (!scannedHeading) return findTextHeading(blocks, nextQuestionNumber);
    const laterGaps = gaps.slice(index + 1, index + 1 + MAX_INFERRED_QUESTION_COUNT);
    const questionCount = Math.max(MIN_INFERRED_QUESTION_COUNT, laterGaps.findIndex((gap) => gap.scannedHeading) + 1);
    return { block: scannedHeading, lastQuestionNumber: nextQuestionNumber + questionCount - 1 };
  });
}
