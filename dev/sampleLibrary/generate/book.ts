export interface BookFigure {
  caption: string;
  /** Each labelled curve maps x in 0–1 to y in 0–1. */
  curves: Record<string, (x: number) => number>;
  handwrittenNote?: string;
}

/** One page of a book. */
export interface BookSection {
  title: string;
  /** In a paragraph, the student's marks are written as ==highlight==, __underline__ and [[mask]]. */
  blocks: (string | BookFigure)[];
  handwrittenNote?: string;
  isBookmarked?: boolean;
}

export interface Book {
  title: string;
  /** Without it, the book has no cover. */
  coverSubtitle?: string;
  color: string;
  chapters: { title: string; sections: BookSection[] }[];
}
