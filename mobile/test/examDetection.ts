import type { QuestionRegion } from '../src/domain/questions/detectedQuestion';
import { detectQuestions } from '../src/domain/questions/detectQuestions';
import type { DetectionPage } from '../src/domain/questions/pageLayout';
import { containsItem, createDetectionPage, type PageItem } from './examLayout';

/** Returns the text of the runs that lie wholly inside `regions`. */
function readRegionText(pages: readonly DetectionPage[], regions: readonly QuestionRegion[]) {
  return regions.flatMap(
    (region) =>
      pages[region.pageIndex]?.text.runs.filter((run) => containsItem(region, run)).map((run) => run.text) ?? [],
  );
}

/** Returns the questions on generated pages, each with the text inside its regions. */
export function detectOnPages(...pageItems: PageItem[][]) {
  const pages = pageItems.map(createDetectionPage);
  return detectQuestions(pages).map((question) => ({
    ...question,
    text: readRegionText(pages, question.regions),
    passageText: readRegionText(pages, question.passageRegions),
  }));
}

export function listNumbers(...pageItems: PageItem[][]) {
  return detectOnPages(...pageItems).map((question) => question.questionNumber);
}

export function trimLines(lines: readonly string[]) {
  return lines.map((line) => line.trim()).filter((line) => line !== '');
}
