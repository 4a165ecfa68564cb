import { groupByKey } from '../collections';
import type { BlockLabel } from './pageLayout';
import { type FlowBlock, startsParagraph } from './readingFlow';
import { containsPrompt, MIN_CHOICE_COUNT } from './textPatterns';

/** Right-aligned numbers, as in "9." above "10.", differ by the width of a digit. */
const ALIGNMENT_TOLERANCE_EM = 0.75;
const MAX_INDENT_EM = 5;
const MIN_NUMBER_SIZE_EM = 0.85;
const MIN_HEADING_SIZE_EM = 1.18;
/** Gives 0 to a number that only starts a paragraph at the left edge. */
const BASE_SCORE = -2;
const STEM_BLOCK_COUNT = 4;

type LabelledBlock = FlowBlock & { label: BlockLabel };

export interface NumberCandidate {
  block: LabelledBlock;
  /** Positive when the block looks like the start of a question, whatever its number. */
  score: number;
  /** True when a prompt or choices follow the number. */
  hasQuestionContent: boolean;
}

function isLabelled(block: FlowBlock): block is LabelledBlock {
  return block.label !== null && block.indentEm < MAX_INDENT_EM;
}

/** Returns whether `block` is indented from an earlier or later number of its column, as a list item is. */
function isNested(block: LabelledBlock, columnBlocks: readonly LabelledBlock[]): boolean {
  return columnBlocks.some(
    (other) =>
      (other.label.style !== 'bare' || block.label.style === 'bare') &&
      other.label.lastValue === other.label.value &&
      startsParagraph(other) &&
      block.label.x - other.label.x > ALIGNMENT_TOLERANCE_EM * block.em,
  );
}

/** Returns every block that starts with a number, scored on its layout and on the text around it. */
export function findNumberCandidates(flow: readonly FlowBlock[]): NumberCandidate[] {
  const labelledBlocks = flow.filter(isLabelled);
  const blocksByColumn = groupByKey(labelledBlocks, (block) => block.column);
  return labelledBlocks.map((block, index) => {
    const { label } = block;
    const body = flow.slice(block.index, labelledBlocks[index + 1]?.index);
    const hasPrompt = body.slice(0, STEM_BLOCK_COUNT).some(({ text }) => containsPrompt(text));
    const followsChoices = flow
      .slice(Math.max(0, block.index - 2), block.index)
      .some(({ lastChoice }) => lastChoice >= MIN_CHOICE_COUNT);
    const hasQuestionContent = body.some(({ text, lastChoice }) => lastChoice > 0 || containsPrompt(text));
    const isChapterHeading =
      !hasQuestionContent && label.fontSize > MIN_HEADING_SIZE_EM * block.em && !block.text.startsWith('0');
    const evidence: [isPresent: boolean, weight: number][] = [
      [block.indentEm <= ALIGNMENT_TOLERANCE_EM, 1],
      [startsParagraph(block), 1],
      [hasPrompt, 1],
      [followsChoices, 1],
      [label.style === 'prefixed', 1],
      [label.style === 'bare' || label.style === 'parenthesis', -0.5],
      [isChapterHeading, -2],
      [label.isEnclosed, -1.5],
      [label.fontSize < MIN_NUMBER_SIZE_EM * block.em, -2],
      [isNested(block, blocksByColumn.get(block.column) ?? []), -2],
    ];
    return {
      block,
      score: evidence.reduce((total, [isPresent, weight]) => total + (isPresent ? weight : 0), BASE_SCORE),
      hasQuestionContent,
    };
  });
}
