/** Whitespace, control characters, soft hyphens and zero-width characters. */
const IGNORED_CHARACTERS = /[\s\0-\x1F\u00AD\u200B-\u200D\u2060]/g;

/** Returns the form in which text is compared: without case, spacing, or differences of Unicode composition and width. */
export function createSearchKey(text: string): string {
  // Lowercasing gives a sigma its final form at the end of a word, which would make the key depend on spacing.
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(IGNORED_CHARACTERS, '');
}
