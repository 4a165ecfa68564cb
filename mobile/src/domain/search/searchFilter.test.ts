import fc from 'fast-check';
import { createSearchFilter, listFilterProbes } from './searchFilter';

const hangulSyllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));

function passesFilter(filter: Uint8Array, searchKey: string) {
  return listFilterProbes(searchKey).every(({ byteIndex, mask }) => (filter[byteIndex]! & mask) === mask);
}

test('passes every substring of its text', () => {
  const text = fc.string({ unit: fc.oneof(hangulSyllable, fc.constantFrom('a', 'b', '1', '𝑥')), maxLength: 20 });
  fc.assert(
    fc.property(text, text, text, (prefix, searchKey, suffix) =>
      passesFilter(createSearchFilter(prefix + searchKey + suffix), searchKey),
    ),
    { seed: 1 },
  );
});

test('rejects at least four in five absent words for a page of 750 syllable pairs', () => {
  const filter = createSearchFilter(fc.sample(fc.noBias(hangulSyllable), { seed: 1, numRuns: 751 }).join(''));
  const words = fc.sample(fc.noBias(fc.string({ unit: hangulSyllable, minLength: 2, maxLength: 2 })), {
    seed: 2,
    numRuns: 500,
  });
  expect(words.filter((word) => passesFilter(filter, word)).length).toBeLessThan(words.length / 5);
});
