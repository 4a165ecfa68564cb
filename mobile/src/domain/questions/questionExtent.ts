import { getItemAt, groupByKey } from '../collections';
import { getUnionRect } from '../geometry';
import { type FlowBlock, startsParagraph } from './readingFlow';
import { isPartTitle, parsePassageRange } from './textPatterns';

/** A gap that separates two items, where smaller gaps separate the parts of one. */
const ITEM_GAP_EM = 1.6;
/** A gap that is working space or the unused end of a column. */
const BLANK_SPACE_EM = 5;
const MIN_BOX_HEIGHT_EM = 2.2;
const ALIGNMENT_TOLERANCE_EM = 0.3;
const MAX_ATTACHED_GAP_EM = 0.5;
const MAX_HEADING_HEIGHT_EM = 4.5;
/** Notices and footers end below this share of the page height. */
const PAGE_FOOT_START = 0.85;
const MAX_FIGURE_TEXT_DENSITY = 0.15;

function isFigure(blocks: readonly FlowBlock[]): boolean {
  const { em } = getItemAt(blocks, 0);
  const { w, h } = getUnionRect(blocks);
  const characterCount = blocks.reduce((total, block) => total + block.text.replace(/\s/g, '').length, 0);
  return h > MAX_HEADING_HEIGHT_EM * em && (characterCount * em * em) / (w * h) < MAX_FIGURE_TEXT_DENSITY;
}

/** Returns whether `blocks` are one short line in large type or in a box, such as the title of a subject. */
function isHeading(blocks: readonly FlowBlock[]): boolean {
  const block = getItemAt(blocks, 0);
  const { em, column } = block;
  if (blocks.some(({ lastChoice }) => lastChoice > 0) || block.h > MAX_HEADING_HEIGHT_EM * em) return false;
  const hasLargeType = block.lines.length > 0 && block.lines.every((line) => line.h > 1.15 * em);
  return (
    hasLargeType ||
    (blocks.length === 1 && block.lines.length <= 1 && block.h > 1.4 * em && block.w < 0.9 * column.bounds.w)
  );
}

function startsItem(block: FlowBlock): boolean {
  const isFullWidthBox = block.h > MIN_BOX_HEIGHT_EM * block.em && block.indentEm < ALIGNMENT_TOLERANCE_EM;
  return block.gapAboveEm > ITEM_GAP_EM || (isFullWidthBox && startsParagraph(block));
}

/** Splits `blocks` at each column break, wide gap and full-width box, which is where a question may end. */
function splitAtGaps(blocks: readonly FlowBlock[]): FlowBlock[][] {
  const groups: FlowBlock[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group && !startsItem(block)) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

function getLastChoice(blocks: readonly FlowBlock[]): number {
  return blocks.reduce((choice, block) => block.lastChoice || choice, 0);
}

function endsAtPageFoot(block: FlowBlock): boolean {
  return block.y + block.h > PAGE_FOOT_START * block.column.page.height;
}

/** Returns whether `block` is a scanned choice with a broken circle, judging by its alignment with earlier choices. */
function isUnreadChoice(block: FlowBlock, question: readonly FlowBlock[]): boolean {
  const isAligned = question.some(
    ({ lastChoice, indentEm }) => lastChoice > 0 && Math.abs(indentEm - block.indentEm) < ALIGNMENT_TOLERANCE_EM,
  );
  return isAligned && block.text === '' && block.tokenShape !== 'other';
}

export interface ExtentContext {
  /** The number of choices that most questions of the paper have, or 0. */
  choiceCount: number;
  /** True when the next question starts another section, so that a title page may come first. */
  endsSection: boolean;
}

function continuesQuestion(
  question: readonly FlowBlock[],
  group: readonly FlowBlock[],
  remainder: readonly FlowBlock[],
  { choiceCount, endsSection }: ExtentContext,
): boolean {
  const previous = getItemAt(question, question.length - 1);
  const first = getItemAt(group, 0);
  const last = getItemAt(group, group.length - 1);
  if (isPartTitle(first.text)) return false;
  const isComplete = choiceCount > 0 && getLastChoice(question) >= choiceCount;
  const columnRemainder = remainder.filter(({ column }) => column === first.column);
  const pageDistance = first.column.pageIndex - previous.column.pageIndex;
  if (pageDistance > 1 || (pageDistance > 0 && endsSection && (isComplete || getLastChoice(columnRemainder) === 0)))
    return false;
  if (getLastChoice(remainder) > 0 || isUnreadChoice(first, question)) return true;

  if (first.column !== previous.column) {
    // Only the wrapped text of the last choice follows a complete question into another column.
    if (isComplete)
      return endsAtPageFoot(previous) && first.indentEm > 1 && first.indentEm < 5 && first.h < 1.4 * first.em;
    return (
      !isHeading(group) &&
      (previous.text === '' ||
        previous.y + previous.h + first.h + 4 * first.em > PAGE_FOOT_START * previous.column.page.height)
    );
  }
  const isFootNotice = first.gapAboveEm > BLANK_SPACE_EM && endsAtPageFoot(last);
  if (isComplete) return isFigure(group) && !isFootNotice;
  if (group.length < columnRemainder.length) return true;
  return !isFootNotice && !(first.text === '' && isHeading(group));
}

/**
 * Returns the leading `blocks` that belong to the question that starts at the first of them. The rest, up to the next
 * question or passage, are titles, notices and footers.
 */
export function selectQuestionBlocks(blocks: readonly FlowBlock[], context: ExtentContext): FlowBlock[] {
  const [question = [], ...groups] = splitAtGaps(blocks);
  for (const group of groups) {
    if (!continuesQuestion(question, group, blocks.slice(question.length), context)) break;
    question.push(...group);
  }
  return question;
}

/** Returns where the question numbered in `anchor` starts: a numerator or a source tag may sit just above the number. */
export function findFirstBlockIndex(flow: readonly FlowBlock[], anchor: FlowBlock): number {
  const above = flow[anchor.index - 1];
  if (!above || anchor.gapAboveEm > MAX_ATTACHED_GAP_EM || above.gapAboveEm <= ITEM_GAP_EM) return anchor.index;
  const isSmallText = above.text !== '' && above.h < 0.95 * above.em && above.w < anchor.column.bounds.w / 2;
  const mayEndPreviousQuestion = above.lastChoice > 0 || (above.gapAboveEm === Infinity && above.indentEm < 3);
  return isSmallText && !mayEndPreviousQuestion && !above.label && !parsePassageRange(above.text)
    ? above.index
    : anchor.index;
}

/** Returns the most common last choice of `questions`, each given as its blocks, or 0 when none has choices. */
export function estimateChoiceCount(questions: readonly (readonly FlowBlock[])[]): number {
  const lastChoices = questions.map(getLastChoice).filter((choice) => choice >= 4);
  const groups = [...groupByKey(lastChoices, (choice) => choice).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0] ?? 0;
}
