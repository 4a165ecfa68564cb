import { getItemAt } from '../collections';
import { findAnchors } from './anchors';
import type { DetectedQuestion, QuestionRegion } from './detectedQuestion';
import { removeHeadersAndFooters } from './headersAndFooters';
import { analyzePage, type DetectionPage, type PageLayout } from './pageLayout';
import { findPassageStarts } from './passages';
import { estimateChoiceCount, findFirstBlockIndex, selectQuestionBlocks } from './questionExtent';
import { createReadingFlow } from './readingFlow';
import { createRegions } from './regions';

/** Returns the questions on consecutive pages that `analyzePage` has reduced, in reading order. */
export function detectQuestionsInLayouts(layouts: readonly PageLayout[]): DetectedQuestion[] {
  const flow = createReadingFlow(removeHeadersAndFooters(layouts));
  const anchors = findAnchors(flow);
  const { questionAnchors } = anchors;
  const passageStarts = findPassageStarts(flow, anchors);
  const startIndexes = questionAnchors.map(({ block }, index) =>
    findFirstBlockIndex(flow, block, questionAnchors[index - 1]?.block),
  );
  const questionBlocks = startIndexes.map((startIndex, index) =>
    flow.slice(startIndex, passageStarts[index + 1]?.block.index ?? startIndexes[index + 1]),
  );
  const choiceCount = estimateChoiceCount(questionBlocks);

  const questions: DetectedQuestion[] = [];
  let sectionIndex = 0;
  let passage: { regions: QuestionRegion[]; lastQuestionNumber: number } | null = null;
  for (const [index, { questionNumber, isInferred }] of questionAnchors.entries()) {
    const passageStart = passageStarts[index];
    if (passageStart) {
      const regions = createRegions(flow, flow.slice(passageStart.block.index, startIndexes[index]));
      passage = { regions, lastQuestionNumber: passageStart.lastQuestionNumber };
    }
    const endsSection = (questionAnchors[index + 1]?.questionNumber ?? 0) <= questionNumber;
    const blocks = selectQuestionBlocks(getItemAt(questionBlocks, index), { choiceCount, endsSection });
    questions.push({
      questionNumber,
      isInferred,
      sectionIndex,
      regions: createRegions(flow, blocks),
      passageRegions: passage && questionNumber <= passage.lastQuestionNumber ? passage.regions : [],
    });
    if (endsSection) {
      sectionIndex++;
      passage = null;
    }
  }
  return questions;
}

/** Returns the questions on consecutive `pages`, in reading order. */
export function detectQuestions(pages: readonly DetectionPage[]): DetectedQuestion[] {
  return detectQuestionsInLayouts(pages.map(analyzePage));
}
