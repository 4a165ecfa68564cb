import type { Page } from '../../domain/entities/page';
import type { Point, Rect } from '../../domain/geometry';
import type { DetectedQuestion } from '../../domain/questions/detectedQuestion';

/** A rectangle in 0–1 coordinates on a document page. */
export interface PageRegion extends Rect {
  pageId: string;
}

export type DocumentQuestion = DetectedQuestion<PageRegion>;

/** A run of questions with ascending numbers, such as a chapter or an elective. */
export interface QuestionSection {
  sectionIndex: number;
  /** The text in large type above the first question, or null when there is none. */
  title: string | null;
  /** In reading order. Never empty. */
  questions: DocumentQuestion[];
}

export interface QuestionSelection {
  kind: 'question';
  /** Null on a scan, where the printed number cannot be read. */
  questionNumber: number | null;
  regions: PageRegion[];
  passageRegions: PageRegion[];
}

export interface PassageSelection {
  kind: 'passage';
  regions: PageRegion[];
}

export type SwipeSelection = QuestionSelection | PassageSelection;

export interface ListSectionsOptions {
  onProgress?(completedPageCount: number, totalPageCount: number): void;
  signal?: AbortSignal;
}

/** Finds questions on the PDF pages of a document. */
export interface QuestionFinder {
  /**
   * Analyses `documentPages[pageIndex]` and its neighbours, so that a later swipe on that page is answered from the
   * cache. A failure is reported, and is retried by the swipe.
   */
  prefetchPage(documentPages: readonly Page[], pageIndex: number): void;
  /** Returns the question or shared passage under `swipePoints` (0–1 page coordinates), or null when there is none. */
  findSwipeSelection(
    documentPages: readonly Page[],
    pageIndex: number,
    swipePoints: readonly Point[],
  ): Promise<SwipeSelection | null>;
  /** Returns every question on `pages`, grouped by section, or null when `signal` aborts first. */
  listSections(pages: readonly Page[], options?: ListSectionsOptions): Promise<QuestionSection[] | null>;
}
