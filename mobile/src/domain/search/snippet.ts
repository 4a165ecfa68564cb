import { findMatchRanges } from './searchKey';

/** Short enough that the match is on the first line of a phone's row. */
const DEFAULT_LEADING_LENGTH = 20;
const TRAILING_LENGTH = 140;

/** One line of text around a match. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Hangul word processors put some brackets and symbols in these ranges, for which the app's font has no glyphs. */
const PRIVATE_USE_CHARACTERS = /[\uE000-\uF8FF]|[\uDB80-\uDBFF][\uDC00-\uDFFF]/g;

function formatAsLine(text: string): string {
  return text.replace(PRIVATE_USE_CHARACTERS, ' ').replace(/\s+/g, ' ').normalize('NFC');
}

/** Returns the context of the first match of `searchKey`, or null when `text` has none. */
export function createSnippet(text: string, searchKey: string, leadingLength = DEFAULT_LEADING_LENGTH): Snippet | null {
  const [range] = findMatchRanges(text, searchKey);
  if (!range) return null;
  const leading = [...formatAsLine(text.slice(0, range.start)).trimStart()];
  const trailing = [...formatAsLine(text.slice(range.end)).trimEnd()];
  const before = leading.slice(-leadingLength).join('');
  const after = trailing.slice(0, TRAILING_LENGTH).join('');
  return {
    before: leading.length > leadingLength ? `…${before.slice(before.indexOf(' ') + 1)}` : before,
    match: formatAsLine(text.slice(range.start, range.end)),
    after: trailing.length > TRAILING_LENGTH ? `${after}…` : after,
  };
}
