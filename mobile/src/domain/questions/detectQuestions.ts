import { findAnchors } from './anchors';
import type { DetectedQuestion, QuestionRegion } from './detectedQuestion';
import { removeHeadersAndFooters } from './headersAndFooters';
import { analyzePage, type DetectionPage, type PageLayout } from './pageLayout';
import { findPassageStart } from './passages';
import { estimateChoiceCount, selectQuestionBlocks } from './questionExtent';
import { createReadingFlow } from './readingFlow';
import { createRegions } from './regions';

/** Returns the questions on consecutive pages that `analyzePage` has reduced, in reading order. */
export function detectQuestionsInLayouts(layouts: readonly PageLayout[]): DetectedQuestion[] {
  const flow = createReadingFlow(removeHeadersAndFooters(layouts));
  const { questionAnchors: anchors, scannedPassageHeadings } = findAnchors(flow);
  const lastAnchor = anchors.at(-1);
  if (!lastAnchor) return [];

  // The passage before each question, and one more before the question that would follow the last page.
  const passageStarts = [...anchors, undefined].map((anchor, index) =>
    findPassageStart(
      flow.slice((anchors[index - 1]?.block.index ?? -1) + 1, anchor?.block.index),
      anchor?.questionNumber ?? lastAnchor.questionNumber + 1,
      scannedPassageHeadings,
    ),
  );
  const questionBlocks = anchors.map(({ block }, index) =>
    flow.slice(block.index, (passageStarts[index + 1] ?? anchors[index + 1])?.block.index),
  );
  const choiceCount = estimateChoiceCount(questionBlocks);

  let sectionIndex = -1;
  let passage: { regions: QuestionRegion[]; lastQuestionNumber: number } | null = null;
  return anchors.map(({ block, questionNumber, isInferred, startsSection }, index) => {
    if (startsSection) {
      sectionIndex++;
      passage = null;
    }
    const passageStart = passageStarts[index];
    if (passageStart) {
      const regions = createRegions(flow, flow.slice(passageStart.block.index, block.index));
      passage = { regions, lastQuestionNumber: passageStart.lastQuestionNumber };
    }
    const endsSection = anchors[index + 1]?.startsSection ?? true;
    return {
      questionNumber,
      isInferred,
      sectionIndex,
      regions: createRegions(flow, selectQuestionBlocks(questionBlocks[index] ?? [], { choiceCount, endsSection })),
      passageRegions: passage && questionNumber <= passage.lastQuestionNumber ? passage.regions : [],
    };
  });
}

/** Returns the questions on consecutive `pages`, in reading order. */
export function detectQuestions(pages: readonly DetectionPage[]): DetectedQuestion[] {
  return detectQuestionsInLayouts(pages.map(analyzePage));
}
