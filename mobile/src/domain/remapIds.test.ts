import { remapIds } from './remapIds';

const NEW_IDS = new Map([
  ['a', 'x'],
  ['b', 'y'],
]);

test('replaces the id and references to copied records', () => {
  expect(remapIds({ id: 'a', pageId: 'b' }, NEW_IDS)).toEqual({ id: 'x', pageId: 'y' });
});

test('keeps a reference to a record that is not copied', () => {
  expect(remapIds({ id: 'a', targetPageId: 'c' }, NEW_IDS).targetPageId).toBe('c');
});

test('keeps text that equals an id', () => {
  expect(remapIds({ id: 'a', text: 'b' }, NEW_IDS).text).toBe('b');
});
