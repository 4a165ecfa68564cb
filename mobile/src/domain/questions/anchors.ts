import { groupByKey } from '../collections';
import { findNumberCandidates } from './numberCandidates';
import { chooseNumberSequence } from './numberSequence';
import { findRasterAnchors } from './rasterAnchors';
import type { FlowBlock, QuestionAnchor } from './readingFlow';

/** A scan may still have a header or a watermark as text. */
const MAX_SCANNED_TEXT_SHARE = 0.2;

export interface Anchors {
  /** In reading order. */
  questionAnchors: QuestionAnchor[];
  scannedPassageHeadings: Set<FlowBlock>;
}

function selectScannedBlocks(flow: readonly FlowBlock[], textAnchors: readonly QuestionAnchor[]): FlowBlock[] {
  const numberedPages = new Set(textAnchors.map(({ block }) => block.column.page));
  return [...groupByKey(flow, (block) => block.column.page)].flatMap(([page, blocks]) => {
    const textShare = blocks.filter((block) => block.text !== '').length / blocks.length;
    return textShare <= MAX_SCANNED_TEXT_SHARE && !numberedPages.has(page) ? blocks : [];
  });
}

/** Finds where questions start: from the text where a page has some, and from the raster where it has none. */
export function findAnchors(flow: readonly FlowBlock[]): Anchors {
  const textAnchors = chooseNumberSequence(findNumberCandidates(flow));
  const { questionBlocks, passageBlocks } = findRasterAnchors(flow, selectScannedBlocks(flow, textAnchors));
  const inferredAnchors = questionBlocks.map((block) => ({
    block,
    questionNumber: 1,
    isInferred: true,
    startsSection: true,
  }));

  const questionAnchors: QuestionAnchor[] = [];
  for (const anchor of [...textAnchors, ...inferredAnchors].sort(
    (first, second) => first.block.index - second.block.index,
  )) {
    const previous = questionAnchors.at(-1);
    if (!previous) questionAnchors.push(anchor);
    else if (anchor.isInferred)
      questionAnchors.push({ ...anchor, questionNumber: previous.questionNumber + 1, startsSection: false });
    else questionAnchors.push({ ...anchor, startsSection: anchor.questionNumber <= previous.questionNumber });
  }
  return { questionAnchors, scannedPassageHeadings: new Set(passageBlocks) };
}
