import { getItemAt } from '../collections';

/** Whitespace, invisible characters, and hyphens, which also split a word at the end of a line. */
const IGNORED_CHARACTERS = /[\s\0-\x1F\u00AD\u200B-\u200D\u2060\u2010-]/g;

/** Korean typesetting uses these for the middle dot of terms such as 3·1 운동. U+119E is the normalised arae-a. */
const MIDDLE_DOTS = /[\u119E\u2022\u2027\u2219\u22C5\u30FB]/g;

/** Returns the form in which text is compared: without case, spacing, or differences of Unicode composition and width. */
export function createSearchKey(text: string): string {
  // Lowercasing gives a sigma its final form at the end of a word, which would make the key depend on spacing.
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(MIDDLE_DOTS, '·')
    .replace(IGNORED_CHARACTERS, '');
}

/** A character with the marks and Hangul jamo that normalisation can compose with it. */
const CHARACTER_CLUSTER = /[^][\uDC00-\uDFFF\u0300-\u036F\u1160-\u11FF\u3099\u309A\u314F-\u3163\uFF9E\uFF9F]*/g;

/** Offsets in a string. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Returns the non-overlapping ranges of `text` that match `searchKey`. */
export function findMatchRanges(text: string, searchKey: string): TextRange[] {
  if (searchKey === '') return [];
  const keysByCluster = new Map<string, string>();
  const rangesByKeyOffset: TextRange[] = [];
  let textKey = '';
  let start = 0;
  for (const cluster of text.match(CHARACTER_CLUSTER) ?? []) {
    const clusterKey = keysByCluster.get(cluster) ?? createSearchKey(cluster);
    keysByCluster.set(cluster, clusterKey);
    textKey += clusterKey;
    while (rangesByKeyOffset.length < textKey.length) rangesByKeyOffset.push({ start, end: start + cluster.length });
    start += cluster.length;
  }

  const ranges: TextRange[] = [];
  let offset = textKey.indexOf(searchKey);
  while (offset >= 0) {
    const endOffset = offset + searchKey.length;
    ranges.push({
      start: getItemAt(rangesByKeyOffset, offset).start,
      end: getItemAt(rangesByKeyOffset, endOffset - 1).end,
    });
    offset = textKey.indexOf(searchKey, endOffset);
  }
  return ranges;
}
