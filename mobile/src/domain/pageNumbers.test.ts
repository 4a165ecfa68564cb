import { parsePageBounds, parsePageNumber } from './pageNumbers';

test.each(['1200', ' 1200 ', '1,200', '01200', '１２００'])('reads %j as page index 1199', (text) => {
  expect(parsePageNumber(text, 1200)).toBe(1199);
});

test.each(['', '0', '-1', '1.5', '1e2', '1201', 'ten'])('finds no page numbered %j', (text) => {
  expect(parsePageNumber(text, 1200)).toBeNull();
});

test('accepts equal bounds as a range of one page', () => {
  expect(parsePageBounds('3', '3', 10)).toEqual({ firstIndex: 2, lastIndex: 2 });
});

test('refuses reversed bounds', () => {
  expect(parsePageBounds('4', '3', 10)).toBeNull();
});
