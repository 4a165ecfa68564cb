import { createSnippet } from './snippet';

test('puts a short text on one line around its match', () => {
  expect(createSnippet('An\nEnzyme  binds', 'enzyme')).toEqual({ before: 'An ', match: 'Enzyme', after: ' binds' });
});

test('starts a long text at a word near the match', () => {
  expect(createSnippet('The activation energy is lowered by an enzyme', 'enzyme')?.before).toBe('…is lowered by an ');
});

test('returns null without a match', () => {
  expect(createSnippet('substrate', 'enzyme')).toBeNull();
});
