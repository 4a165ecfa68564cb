import { getItemAt } from '../collections';
import { getUnionRect } from '../geometry';
import type { FlowBlock } from './readingFlow';
import { startsWithTerminator } from './textPatterns';

/** A gap that separates two items, where smaller gaps separate the parts of one. */
const ITEM_GAP_EM = 1.6;
export const ALIGNMENT_TOLERANCE_EM = 0.3;
const MIN_BOXED_LINE_HEIGHT_EM = 1.4;
const MIN_BOX_HEIGHT_EM = 2.2;
const MIN_BOX_GAP_EM = 0.4;
const MIN_HEADING_SIZE_EM = 1.15;
const MAX_HEADING_HEIGHT_EM = 4.5;
const MAX_HEADING_WIDTH_RATIO = 0.9;
/** The share of a figure's area that its labels cover. */
const MAX_FIGURE_TEXT_RATIO = 0.15;

export function startsWithLargeType({ lines: [firstLine], em, lastChoice }: FlowBlock): boolean {
  if (!firstLine || lastChoice > 0) return false;
  return firstLine.h > MIN_HEADING_SIZE_EM * em && /[가-힣]|[A-Za-z]{4}/.test(firstLine.text);
}

function startsItem(block: FlowBlock): boolean {
  const isFullWidthBox = block.h > MIN_BOX_HEIGHT_EM * block.em && block.indentEm < ALIGNMENT_TOLERANCE_EM;
  return (
    block.gapAboveEm > ITEM_GAP_EM ||
    (isFullWidthBox && block.gapAboveEm > MIN_BOX_GAP_EM) ||
    startsWithLargeType(block) ||
    startsWithTerminator(block.text)
  );
}

/** Splits `blocks` at each column break, wide gap, full-width box and title, which is where a question may end. */
export function splitIntoGroups(blocks: readonly FlowBlock[]): FlowBlock[][] {
  const groups: FlowBlock[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group && !startsItem(block)) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

export function isLargeFigure(group: readonly FlowBlock[]): boolean {
  const { em } = getItemAt(group, 0);
  const { w, h } = getUnionRect(group);
  const characterCount = group.reduce((total, block) => total + block.text.replace(/\s/g, '').length, 0);
  return h > MAX_HEADING_HEIGHT_EM * em && (characterCount * em * em) / (w * h) < MAX_FIGURE_TEXT_RATIO;
}

/** Returns whether `group` starts with a short line in large type or in a box, such as the title of a subject. */
export function isHeading(group: readonly FlowBlock[]): boolean {
  const block = getItemAt(group, 0);
  const { w, h, em, lines, column } = block;
  const isBoxedLine =
    lines.length <= 1 && h > MIN_BOXED_LINE_HEIGHT_EM * em && w < MAX_HEADING_WIDTH_RATIO * column.bounds.w;
  return h <= MAX_HEADING_HEIGHT_EM * em && (startsWithLargeType(block) || (group.length === 1 && isBoxedLine));
}
