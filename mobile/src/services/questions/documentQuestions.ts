import { getItemAt, groupByKey } from '../../domain/collections';
import type { Page } from '../../domain/entities/page';
import type { DetectedQuestion, QuestionRegion } from '../../domain/questions/detectedQuestion';
import { detectQuestionsInLayouts } from '../../domain/questions/detectQuestions';
import type { PageLayout } from '../../domain/questions/pageLayout';
import { findSectionTitle } from '../../domain/questions/sectionTitle';
import type { SwipeTarget } from '../../domain/questions/swipeTarget';
import type { PageRegion, QuestionSection, QuestionSelection, SwipeSelection } from './questionFinder';

function toPageRegions(regions: readonly QuestionRegion[], pages: readonly Page[]): PageRegion[] {
  return regions.map(({ pageIndex, ...rect }) => ({ ...rect, pageId: getItemAt(pages, pageIndex).id }));
}

function toQuestionSelection(question: DetectedQuestion, pages: readonly Page[]): QuestionSelection {
  return {
    kind: 'question',
    // An inferred number counts from the start of the window, not of the paper.
    questionNumber: question.isInferred ? null : question.questionNumber,
    regions: toPageRegions(question.regions, pages),
    passageRegions: toPageRegions(question.passageRegions, pages),
  };
}

export function toSwipeSelection(target: SwipeTarget, pages: readonly Page[]): SwipeSelection {
  if (target.kind === 'question') return toQuestionSelection(target.question, pages);
  return { kind: 'passage', regions: toPageRegions(target.regions, pages) };
}

/** Returns the sections of `pages`, whose layouts are `layouts`, numbered from `firstSectionIndex`. */
export function detectSections(
  pages: readonly Page[],
  layouts: readonly PageLayout[],
  firstSectionIndex: number,
): QuestionSection[] {
  const questionsBySection = groupByKey(detectQuestionsInLayouts(layouts), (question) => question.sectionIndex);
  return [...questionsBySection.values()].map((questions, index) => {
    const sectionIndex = firstSectionIndex + index;
    const { passageRegions, regions } = getItemAt(questions, 0);
    const firstRegion = passageRegions[0] ?? getItemAt(regions, 0);
    return {
      sectionIndex,
      title: findSectionTitle(getItemAt(layouts, firstRegion.pageIndex), firstRegion),
      questions: questions.map((question) => ({
        ...question,
        sectionIndex,
        regions: toPageRegions(question.regions, pages),
        passageRegions: toPageRegions(question.passageRegions, pages),
      })),
    };
  });
}
