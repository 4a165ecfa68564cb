import type { Rect } from '../geometry';
import type { PositionedText, TextRun } from '../pageText';
import { findMatchRanges, type TextRange } from './searchKey';

/** The smallest gap between two runs that reads as a space, in font sizes. */
const WORD_GAP_EM = 0.15;

const NARROW_CHARACTER = /[\sfijlrtI.,:;'!|()[\]-]/;
const WIDE_CHARACTER = /[mwA-Z]/;
const FIRST_FULL_WIDTH_CHARACTER = '\u2460';

interface JoinedText {
  text: string;
  /** Each run, with its range in `text`. */
  spans: (TextRange & { run: TextRun })[];
}

function continuesWord(previousRun: TextRun, run: TextRun): boolean {
  const gap = run.x - (previousRun.x + previousRun.w);
  return Math.abs(run.y - previousRun.y) < run.h / 2 && gap > -run.h && gap < run.h * WORD_GAP_EM;
}

/** Joins a page's runs, with a space between those that are apart. */
export function joinTextRuns(runs: readonly TextRun[]): JoinedText {
  let text = '';
  const spans = runs.map((run, index) => {
    const previousRun = runs[index - 1];
    if (previousRun && !continuesWord(previousRun, run)) text += ' ';
    // On iOS, expo-sqlite truncates a string at a null character.
    text += run.text.replace(/\0/g, ' ');
    return { run, start: text.length - run.text.length, end: text.length };
  });
  return { text, spans };
}

function estimateCharacterWidth(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1;
  if (NARROW_CHARACTER.test(character)) return 0.3;
  return WIDE_CHARACTER.test(character) ? 0.72 : 0.52;
}

function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** The text layer gives only the box of a whole run, so the position of a part is estimated from its characters. */
function getPartialRunRect({ text, x, y, w, h }: TextRun, { start, end }: TextRange): Rect {
  const textWidth = estimateTextWidth(text);
  const offset = estimateTextWidth(text.slice(0, start)) / textWidth;
  const extent = estimateTextWidth(text.slice(start, end)) / textWidth;
  // The direction of a vertical run is unknown, so all of it is marked.
  const isVertical = h > w && textWidth > 1.5;
  return isVertical ? { x, y, w, h } : { x: x + offset * w, y, w: extent * w, h };
}

/** Returns each match of `searchKey` on the page as one rectangle per run that it covers, in page points. */
export function findMatchRects({ runs }: PositionedText, searchKey: string): Rect[][] {
  const { text, spans } = joinTextRuns(runs);
  return findMatchRanges(text, searchKey).map((match) =>
    spans
      .filter((span) => span.start < match.end && match.start < span.end)
      .map(({ run, start }) =>
        getPartialRunRect(run, { start: Math.max(0, match.start - start), end: match.end - start }),
      ),
  );
}
