import { getItemAt, groupByKey } from '../collections';
import { ALIGNMENT_TOLERANCE_EM, isHeading, isLargeFigure, splitIntoGroups, startsWithLargeType } from './blockGroups';
import type { FlowBlock } from './readingFlow';
import { MIN_CHOICE_COUNT, startsWithTerminator } from './textPatterns';

/** A gap that is working space or the unused end of a column. */
const BLANK_SPACE_EM = 5;
const MAX_PAGE_COUNT = 3;
const MAX_ATTACHED_GAP_EM = 0.5;
const MAX_SMALL_TYPE_EM = 0.9;
const MIN_WRAP_INDENT_EM = 1;
const MAX_WRAP_INDENT_EM = 5;
/** Full columns and the notices under them end below this share of the page height. */
const PAGE_FOOT_RATIO = 0.85;

export interface ExtentContext {
  /** The number of choices that most questions of the paper have, or 0. */
  choiceCount: number;
  /** True for the last question of a section, which a title page or an appendix may follow. */
  endsSection: boolean;
}

/** A group of blocks that may continue a question. */
interface Continuation {
  group: readonly FlowBlock[];
  first: FlowBlock;
  /** The last block of the question so far. */
  previous: FlowBlock;
  /** True when the question already has its last choice. */
  isComplete: boolean;
  isScanned: boolean;
  isLastInColumn: boolean;
  /** True when a choice lies between the start of the group and the next question. */
  hasLaterChoice: boolean;
}

function getLastChoice(blocks: readonly FlowBlock[]): number {
  return blocks.findLast((block) => block.lastChoice > 0)?.lastChoice ?? 0;
}

/** Returns the distance from `block` down to the foot of its page, which is negative within the foot. */
function measureSpaceBelow(block: FlowBlock): number {
  return PAGE_FOOT_RATIO * block.column.page.height - block.y - block.h;
}

/** Returns whether `block` is a scanned choice with a broken circle, judging by its alignment with earlier choices. */
function isUnreadChoice(block: FlowBlock, question: readonly FlowBlock[]): boolean {
  const isAligned = question.some(
    ({ lastChoice, indentEm }) => lastChoice > 0 && Math.abs(indentEm - block.indentEm) < ALIGNMENT_TOLERANCE_EM,
  );
  return isAligned && block.text === '' && block.tokenShape !== 'other';
}

function mayBeWrappedLine({ indentEm, h, em }: FlowBlock): boolean {
  return indentEm > MIN_WRAP_INDENT_EM && indentEm < MAX_WRAP_INDENT_EM && h < 2 * em;
}

function continuesInNextColumn({
  group,
  first,
  previous,
  isComplete,
  isScanned,
  hasLaterChoice,
}: Continuation): boolean {
  const isColumnFull = measureSpaceBelow(previous) < first.h + BLANK_SPACE_EM * first.em;
  // A question can look complete too early, since quoted laws number their clauses with circled digits.
  if (hasLaterChoice) return isScanned || (!startsWithLargeType(first) && (!isComplete || isColumnFull));
  if (isHeading(group)) return false;
  return isComplete ? isColumnFull && mayBeWrappedLine(first) : isColumnFull || isScanned;
}

function continuesInSameColumn(continuation: Continuation): boolean {
  const { group, first, previous, isComplete, isScanned, isLastInColumn, hasLaterChoice } = continuation;
  const keepsLineSpacing = Math.abs(first.gapAboveEm - previous.gapAboveEm) < ALIGNMENT_TOLERANCE_EM;
  if (hasLaterChoice || (keepsLineSpacing && mayBeWrappedLine(first) && !isHeading(group))) return true;

  const isDetached = first.gapAboveEm > BLANK_SPACE_EM;
  const isAtFoot = group.some((block) => measureSpaceBelow(block) < 0);
  if (isScanned) {
    // A notice and a figure look alike on a scan, and only the notice is set at the foot of the column.
    if (isComplete) return isLargeFigure(group) && !isAtFoot;
    return !isLastInColumn || !((isDetached && isAtFoot) || isHeading(group));
  }
  const hasWords = group.some(({ text }) => /[가-힣]|[A-Za-z]{3}/.test(text));
  if (isLargeFigure(group) || (!hasWords && !isDetached)) return true;
  return !isComplete && !(isLastInColumn && isDetached && isAtFoot);
}

function continuesQuestion(
  question: readonly FlowBlock[],
  group: readonly FlowBlock[],
  remainder: readonly FlowBlock[],
  { choiceCount, endsSection }: ExtentContext,
): boolean {
  const previous = getItemAt(question, question.length - 1);
  const first = getItemAt(group, 0);
  const isComplete = choiceCount > 0 && getLastChoice(question) >= choiceCount;
  const columnRemainder = remainder.filter(({ column }) => column === first.column);
  const pageDistance = first.column.pageIndex - previous.column.pageIndex;
  if (pageDistance > 1 || startsWithTerminator(first.text)) return false;
  if (pageDistance > 0 && endsSection) return !isComplete && getLastChoice(columnRemainder) > 0;

  const isScanned = question.every(({ text }) => text === '');
  const continuation = {
    group,
    first,
    previous,
    isComplete,
    isScanned,
    hasLaterChoice: getLastChoice(remainder) > 0 || isUnreadChoice(first, question),
    isLastInColumn: group.length === columnRemainder.length,
  };
  return first.column === previous.column ? continuesInSameColumn(continuation) : continuesInNextColumn(continuation);
}

/**
 * Returns the leading `blocks` that belong to the question that starts at the first of them. The rest, up to the next
 * question or passage, are titles, notices and lesson text.
 */
export function selectQuestionBlocks(blocks: readonly FlowBlock[], context: ExtentContext): FlowBlock[] {
  const lastPageIndex = getItemAt(blocks, 0).column.pageIndex + MAX_PAGE_COUNT - 1;
  const nearbyBlocks = blocks.filter(({ column }) => column.pageIndex <= lastPageIndex);
  const [question = [], ...groups] = splitIntoGroups(nearbyBlocks);
  for (const group of groups) {
    if (!continuesQuestion(question, group, nearbyBlocks.slice(question.length), context)) break;
    question.push(...group);
  }
  return question;
}

function isSmallPrint({ lines, h, w, em, column, label, indentEm, lastChoice }: FlowBlock): boolean {
  const isSmall =
    h < MAX_SMALL_TYPE_EM * em && lines.every((line) => line.h < MAX_SMALL_TYPE_EM * em || h < line.h / 2);
  const mayStartQuestion = (label !== null || lines.length === 0) && indentEm < MIN_WRAP_INDENT_EM;
  return isSmall && !mayStartQuestion && lastChoice === 0 && w < column.bounds.w / 2;
}

/**
 * Returns where the question numbered in `anchor` starts. Exponents, the limit of a sum or a source tag may sit just
 * above the number, after `previousAnchor`.
 */
export function findFirstBlockIndex(flow: readonly FlowBlock[], anchor: FlowBlock, previousAnchor?: FlowBlock): number {
  let first = anchor;
  while (first.gapAboveEm <= MAX_ATTACHED_GAP_EM) {
    const above = getItemAt(flow, first.index - 1);
    if (above === previousAnchor || !isSmallPrint(above)) break;
    first = above;
  }
  return first.gapAboveEm > 2 * MAX_ATTACHED_GAP_EM ? first.index : anchor.index;
}

/** Returns the most common last choice of `questions`, each given as its blocks, or 0 when none has choices. */
export function estimateChoiceCount(questions: readonly (readonly FlowBlock[])[]): number {
  const lastChoices = questions.map(getLastChoice).filter((choice) => choice >= MIN_CHOICE_COUNT);
  const groups = [...groupByKey(lastChoices, (choice) => choice).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0] ?? 0;
}
