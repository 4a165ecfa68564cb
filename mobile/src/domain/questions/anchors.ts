import { groupByKey } from '../collections';
import { findNumberCandidates } from './numberCandidates';
import { chooseNumberSequence } from './numberSequence';
import { findRasterAnchors, selectNumberedBlocks } from './rasterAnchors';
import type { FlowBlock, QuestionAnchor } from './readingFlow';

/** A scan may still have a header or a watermark as text. */
const MAX_SCANNED_TEXT_RATIO = 0.2;
const MIN_GARBLED_CHOICE_COUNT = 4;

export interface Anchors {
  /** In reading order. */
  questionAnchors: QuestionAnchor[];
  scannedPassageHeadings: Set<FlowBlock>;
}

/** Returns whether a page has no text, or has text that misses its visible choices because a font maps to nonsense. */
function isUnreadablePage(blocks: readonly FlowBlock[]): boolean {
  const textBlocks = blocks.filter((block) => block.text !== '');
  const isGarbled =
    textBlocks.every((block) => block.lastChoice === 0) &&
    textBlocks.filter((block) => block.tokenShape === 'circled').length >= MIN_GARBLED_CHOICE_COUNT;
  return isGarbled || textBlocks.length <= MAX_SCANNED_TEXT_RATIO * blocks.length;
}

function selectUnreadableBlocks(flow: readonly FlowBlock[], textAnchors: readonly QuestionAnchor[]): FlowBlock[] {
  const numberedPages = new Set(textAnchors.map(({ block }) => block.column.page));
  return [...groupByKey(flow, (block) => block.column.page)].flatMap(([page, blocks]) =>
    !numberedPages.has(page) && isUnreadablePage(blocks) ? blocks : [],
  );
}

/** Finds in the raster the numbers that the text skips, as it does where OCR has misread one. */
function findSkippedNumbers(flow: readonly FlowBlock[], textAnchors: readonly QuestionAnchor[]): FlowBlock[] {
  return textAnchors.flatMap((anchor, index) => {
    const next = textAnchors[index + 1];
    const skippedCount = next ? next.questionNumber - anchor.questionNumber - 1 : 0;
    if (skippedCount <= 0) return [];
    const blocks = selectNumberedBlocks(flow, flow.slice(anchor.block.index + 1, next?.block.index));
    return blocks.length === skippedCount ? blocks : [];
  });
}

/** Orders both kinds of anchor, and numbers each inferred one after the question before it. */
function mergeAnchors(
  textAnchors: readonly QuestionAnchor[],
  inferredBlocks: ReadonlySet<FlowBlock>,
): QuestionAnchor[] {
  const inferredAnchors = [...inferredBlocks].map((block) => ({ block, questionNumber: 0, isInferred: true }));
  let questionNumber = 0;
  return [...textAnchors, ...inferredAnchors]
    .sort((first, second) => first.block.index - second.block.index)
    .map((anchor) => {
      questionNumber = anchor.isInferred ? questionNumber + 1 : anchor.questionNumber;
      return { ...anchor, questionNumber };
    });
}

/** Finds where questions start: from the text where a page has some, and from the raster where it has none. */
export function findAnchors(flow: readonly FlowBlock[]): Anchors {
  const textAnchors = chooseNumberSequence(findNumberCandidates(flow));
  const unreadableBlocks = selectUnreadableBlocks(flow, textAnchors);
  if (textAnchors.length === 0) {
    const { questionBlocks, passageBlocks } = findRasterAnchors(flow, unreadableBlocks);
    return {
      questionAnchors: mergeAnchors([], new Set(questionBlocks)),
      scannedPassageHeadings: new Set(passageBlocks),
    };
  }
  // Among pages with text, a page without it is more often a figure than a scan, so only a clear number counts.
  const inferredBlocks = new Set([
    ...selectNumberedBlocks(flow, unreadableBlocks),
    ...findSkippedNumbers(flow, textAnchors),
  ]);
  return { questionAnchors: mergeAnchors(textAnchors, inferredBlocks), scannedPassageHeadings: new Set() };
}
