export const MAX_TITLE_LENGTH = 200;

const SORT_KEY_DIGIT_COUNT = 20;

export type NameError = 'empty' | 'tooLong';

/** Composes Hangul and collapses whitespace, so that names that look the same are the same. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200B\u3164]+/g, ' ')
    .trim();
}

/** `maxLength` counts the code points of the normalised `name`. */
export function findNameError(name: string, maxLength: number): NameError | null {
  const { length } = [...normalizeName(name)];
  if (length === 0) return 'empty';
  return length > maxLength ? 'tooLong' : null;
}

/** Returns the normalised `name`, and throws a RangeError when it is empty or too long. */
export function parseName(name: string, maxLength: number): string {
  if (findNameError(name, maxLength)) throw new RangeError(`name "${name}" must have 1 to ${maxLength} characters`);
  return normalizeName(name);
}

function createSortKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

/**
 * Sorts in natural order ("Week 2" before "Week 10"), ignoring case and accents. It compares precomputed keys, because
 * on Hermes each `Intl.Collator` comparison is a native call.
 */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: createSortKey(getName(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
