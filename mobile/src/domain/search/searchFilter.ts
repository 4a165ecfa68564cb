// A Bloom filter of the short substrings of a search key. Stored filters depend on every constant in this file.

const FILTER_BYTE_COUNT = 512;

/** Keeps each byte in the ASCII range, where SQLite's `unicode` function returns its value. */
const BITS_PER_BYTE = 7;

const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca6b];
const MAX_ASCII_CODE = 0x7f;

/** Bounds the size of the SQL condition for a long search. */
const MAX_PROBE_COUNT = 16;

/** The bits of `mask` must all be set in the filter's byte at `byteIndex`. */
export interface FilterProbe {
  byteIndex: number;
  mask: number;
}

/** Adds every pair of characters, or every triple where the pair is ASCII: most pairs of letters are on every page. */
export function createSearchFilter(searchKey: string): Uint8Array {
  const filter = new Uint8Array(FILTER_BYTE_COUNT);
  for (let start = 0; start < searchKey.length; start += 1) {
    const isAsciiPair = Math.max(searchKey.charCodeAt(start), searchKey.charCodeAt(start + 1)) <= MAX_ASCII_CODE;
    const end = start + (isAsciiPair ? 3 : 2);
    if (end > searchKey.length) continue;
    for (const multiplier of HASH_MULTIPLIERS) {
      let hash = 0;
      for (let index = start; index < end; index += 1) hash = Math.imul(hash ^ searchKey.charCodeAt(index), multiplier);
      const bitIndex = (hash >>> 12) % (FILTER_BYTE_COUNT * BITS_PER_BYTE);
      const byteIndex = Math.floor(bitIndex / BITS_PER_BYTE);
      filter[byteIndex] = (filter[byteIndex] ?? 0) | (1 << (bitIndex % BITS_PER_BYTE));
    }
  }
  return filter;
}

/** Returns tests that the filter of every text that contains `searchKey` passes. A very short key has none. */
export function listFilterProbes(searchKey: string): FilterProbe[] {
  return Array.from(createSearchFilter(searchKey), (mask, byteIndex) => ({ byteIndex, mask }))
    .filter(({ mask }) => mask !== 0)
    .slice(0, MAX_PROBE_COUNT);
}
