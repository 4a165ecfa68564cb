import type { Rect } from '../geometry';

/** A rectangle in 0–1 coordinates from the top left of the page at `pageIndex` of the detector's input. */
export interface QuestionRegion extends Rect {
  pageIndex: number;
}

export interface DetectedQuestion<Region = QuestionRegion> {
  questionNumber: number;
  /** True on a page without a text layer, where `questionNumber` is only the position in reading order. */
  isInferred: boolean;
  /** Starts at 0 and increases wherever the numbering restarts, as it does for a chapter or an elective. */
  sectionIndex: number;
  /** One region for each column that the question occupies, in reading order. Never empty. */
  regions: Region[];
  /** The passage that the question shares with its neighbours, or an empty array when it has none. */
  passageRegions: Region[];
}
