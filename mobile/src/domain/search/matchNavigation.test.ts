import { findMatchAt, findMatchFrom, getOverallIndex, type PageMatch } from './matchNavigation';

const PAGES: PageMatch[] = [
  { documentId: 'book', pageId: 'second', pageIndex: 1, matchCount: 2 },
  { documentId: 'book', pageId: 'ninth', pageIndex: 8, matchCount: 3 },
];

test('numbers matches across pages', () => {
  expect(getOverallIndex(PAGES, { pageId: 'ninth', matchIndex: 1 })).toBe(3);
});

test('has no index for a match that was removed', () => {
  expect(getOverallIndex(PAGES, { pageId: 'second', matchIndex: 2 })).toBe(-1);
});

test('wraps from the last match to the first', () => {
  expect(findMatchAt(PAGES, 5)).toEqual({ pageId: 'second', matchIndex: 0 });
});

test('wraps from the first match to the last', () => {
  expect(findMatchAt(PAGES, -1)).toEqual({ pageId: 'ninth', matchIndex: 2 });
});

test('starts from the page that is being read', () => {
  expect(findMatchFrom(PAGES, 4)).toEqual({ pageId: 'ninth', matchIndex: 0 });
});

test('finds no position without matches', () => {
  expect(findMatchFrom([], 0)).toBeNull();
});
