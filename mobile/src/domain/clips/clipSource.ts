import type { Page } from '../entities/page';
import type { PastPaper } from '../entities/pastPaper';
import { isPaperPage } from '../papers/paperPages';

/** The values that a clip's source label shows. */
export interface ClipSource {
  title: string;
  pageNumber: number;
  questionNumber: number | null;
}

export type SourceLabelFormatter = (source: ClipSource) => string;

/**
 * Returns the answer that the key of `paper` gives for a question on `page`. A merged page, or a page of another
 * elective in the same file, repeats the question numbers and so has none.
 */
export function findPaperAnswer(paper: PastPaper, page: Page, questionNumber: number): string | null {
  if (!isPaperPage(paper, page)) return null;
  const accepted = paper.acceptedAnswers?.find((entry) => entry.questionNumber === questionNumber);
  return accepted?.answers.join(', ') ?? paper.answerKey?.[questionNumber - 1]?.toString() ?? null;
}
