import { parsePageSelection } from './pageSelection';

test.each(['1-3, 8', '1 ~ 3 8', '１－３，８', '8,3–1,', '1,2,3,2,8'])('reads "%s" as pages 1, 2, 3 and 8', (text) => {
  expect(parsePageSelection(text, 10)).toEqual(new Set([0, 1, 2, 7]));
});

test('continues a range without an end to the last page', () => {
  expect(parsePageSelection('9-', 10)).toEqual(new Set([8, 9]));
});

test.each(['', '0', '11', '5-11', '1-2-3', '-2', '1.5', 'abc'])('refuses "%s" for 10 pages', (text) => {
  expect(parsePageSelection(text, 10)).toBeNull();
});
