import { findNameError, normalizeName, sortByName } from './itemNames';

test('composes a decomposed Korean name', () => {
  expect(normalizeName('수능 국어'.normalize('NFD'))).toBe('수능 국어');
});

test('collapses pasted whitespace', () => {
  expect(normalizeName('  Week\u00A0 1\n')).toBe('Week 1');
});

test.each([
  ['', 'empty'],
  [' \u3000\u3164', 'empty'],
  ['가'.repeat(61), 'tooLong'],
  ['한'.repeat(60).normalize('NFD'), null],
  ['📚'.repeat(60), null],
])('validates the name %j as %s', (name, expectedError) => {
  expect(findNameError(name, 60)).toBe(expectedError);
});

test.each([
  ['numbers by value', ['Week 2', 'Week 09', 'Week 10']],
  ['letters without case or accents', ['apple', 'Éclair', 'fig', 'Zebra']],
  ['Hangul in dictionary order', ['가나', '각도', '국어 2강', '국어 10강', '한국사']],
])('sorts %s', (_, expectedNames) => {
  expect(sortByName([...expectedNames].reverse(), (name) => name)).toEqual(expectedNames);
});
