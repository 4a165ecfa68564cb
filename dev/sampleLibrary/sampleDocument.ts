import type { OmrSetup } from '@galpi/mobile/src/domain/entities/omrSession';
import type { TemplateOptions } from '@galpi/mobile/src/domain/entities/page';
import type { Rect } from '@galpi/mobile/src/domain/geometry';
import type { Ink } from '@galpi/mobile/src/domain/ink/inkPoint';

/** The file in dev/public that holds the `SampleDocument` array. Node generates it, and the app loads it. */
export const SAMPLE_LIBRARY_FILE_NAME = 'sample-library.json';

/** Coordinates are in page points. */
export interface SamplePage {
  inks: Ink[];
  masks?: Rect[];
  links?: (Rect & { targetTitle: string; targetPageIndex: number })[];
  isBookmarked?: boolean;
}

export interface SampleAttempt {
  ageInDays: number;
  answers: (number | null)[];
  flaggedIndexes?: number[];
  isSubmitted: boolean;
}

export interface SampleExam {
  setup: Pick<OmrSetup, 'questionCount' | 'choiceCount' | 'durationSec' | 'answerKey'>;
  attempts: SampleAttempt[];
}

export interface ErrorNoteSource {
  kind: 'errorNote';
  paperTitle: string;
  questions: { questionNumber: number; answer: string }[];
}

/** A document refers to others by title, and only to those that precede it. */
export interface SampleDocument {
  title: string;
  /** Folder names from the root. */
  folderPath: string[];
  source: { kind: 'pdf'; base64: string } | { kind: 'note'; template: TemplateOptions } | ErrorNoteSource;
  /** The annotations of the first pages, by page index. */
  pages: SamplePage[];
  hoursSinceOpened: number;
  readingPageIndex?: number;
  /** The documents whose pages are appended to this one. */
  mergedTitles?: string[];
  exam?: SampleExam;
  isInTrash?: boolean;
}
