import fc from 'fast-check';
import { createSearchKey, findMatchRanges } from './searchKey';

function findMatchedTexts(text: string, searchText: string) {
  return findMatchRanges(text, createSearchKey(searchText)).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['a two-syllable word before a particle', '세포의 효소는', '효소', '효소'],
  ['another case', 'The ENZYME', 'enzyme', 'ENZYME'],
  ['text with extra spacing', '생명 과\n학 I', '생명과학', '생명 과\n학'],
  ['a search with extra spacing', '생명과학', ' 생명\u3000과학 ', '생명과학'],
  ['decomposed text', '대한 국어'.normalize('NFD'), '국어', '국어'.normalize('NFD')],
  ['a decomposed search', '대한 국어', '국어'.normalize('NFD'), '국어'],
  ['full-width letters', 'ＤＮＡ 복제', 'dna', 'ＤＮＡ'],
  ['a ligature', 'a speciﬁc site', 'specific', 'speciﬁc'],
  ['a word hyphenated across lines', 'the mito- chondria', 'mitochondria', 'mito- chondria'],
  ['a typographic apostrophe', "Ohm's law", 'Ohm’s', "Ohm's"],
  ['another middle dot', '3ㆍ1 운동', '3·1운동', '3ㆍ1 운동'],
  ['a mathematical letter', 'let 𝑥 = 2', 'x=2', '𝑥 = 2'],
])('finds %s', (_, text, searchText, expectedText) => {
  expect(findMatchedTexts(text, searchText)).toEqual([expectedText]);
});

test('does not match part of a decomposed syllable', () => {
  expect(findMatchedTexts('국'.normalize('NFD'), '구')).toEqual([]);
});

test('finds nothing for a blank search', () => {
  expect(findMatchedTexts('text', '  ')).toEqual([]);
});

test('finds as many ranges as the key of the whole text has occurrences', () => {
  const unit = fc.constantFrom(
    'a',
    'A',
    ' ',
    '-',
    'ﬁ',
    'i',
    '가',
    '각',
    'ㄱ',
    'ㅏ',
    '각'.normalize('NFD'),
    'Σ',
    'e\u0301',
    '𝑥',
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30 }),
      fc.string({ unit, minLength: 1, maxLength: 2 }),
      (text, searchText) => {
        const searchKey = createSearchKey(searchText);
        fc.pre(searchKey !== '');
        expect(findMatchRanges(text, searchKey)).toHaveLength(createSearchKey(text).split(searchKey).length - 1);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
