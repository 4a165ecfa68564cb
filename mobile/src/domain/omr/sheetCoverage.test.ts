import { coversQuestion } from './sheetCoverage';

const RECT = { x: 0.1, y: 0.1, w: 0.4, h: 0.2 };
const SHEET = { questionLocations: [{ questionNumber: 1, pageId: 'first-page', ...RECT }] };
const SOURCE = { questionNumber: 1, fromPageId: 'first-page', sourceRect: RECT };

test('a sheet covers its question when the clip has another frame', () => {
  expect(coversQuestion(SHEET, { ...SOURCE, sourceRect: { ...RECT, y: 0.05, h: 0.1 } })).toBe(true);
});

test.each([
  ['the same number on another page', { fromPageId: 'second-page' }],
  ['the same number elsewhere on the page', { sourceRect: { ...RECT, y: 0.6 } }],
  ['the adjacent question', { questionNumber: 2, sourceRect: { ...RECT, y: 0.29 } }],
])('a sheet does not cover %s', (_description, fields) => {
  expect(coversQuestion(SHEET, { ...SOURCE, ...fields })).toBe(false);
});
