import { getItemAt, splitAtBoundaries } from '../../domain/collections';
import type { Page, PdfPage } from '../../domain/entities/page';
import type { DetectedQuestion, QuestionRegion } from '../../domain/questions/detectedQuestion';
import { detectQuestionsInLayouts } from '../../domain/questions/detectQuestions';
import type { PageLayout } from '../../domain/questions/pageLayout';
import { findSectionTitle } from '../../domain/questions/sectionTitle';
import type { SwipeTarget } from '../../domain/questions/swipeTarget';
import { splitIntoConsecutiveRuns } from './pageSequences';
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

/** Detects each consecutive run of `pages` separately, so that no question or passage continues across a gap. */
function detectQuestionsInRuns(pages: readonly PdfPage[], layouts: readonly PageLayout[]): DetectedQuestion[] {
  return splitIntoConsecutiveRuns(pages).flatMap((run) => {
    const startIndex = pages.indexOf(getItemAt(run, 0));
    const offsetRegion = (region: QuestionRegion): QuestionRegion => ({
      ...region,
      pageIndex: startIndex + region.pageIndex,
    });
    return detectQuestionsInLayouts(layouts.slice(startIndex, startIndex + run.length)).map((question) => ({
      ...question,
      regions: question.regions.map(offsetRegion),
      passageRegions: question.passageRegions.map(offsetRegion),
    }));
  });
}

/** Returns the sections of `pages` from one file, whose layouts are `layouts`, numbered from `firstSectionIndex`. */
export function detectSections(
  pages: readonly PdfPage[],
  layouts: readonly PageLayout[],
  firstSectionIndex: number,
): QuestionSection[] {
  const questionsBySection = splitAtBoundaries(
    detectQuestionsInRuns(pages, layouts),
    (previous, next) => next.questionNumber <= previous.questionNumber,
  );
  return questionsBySection.map((questions, index) => {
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
