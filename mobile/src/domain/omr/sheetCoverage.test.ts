import { buildOmrSession } from '../../../test/omrFixtures';
import type { OmrSession } from '../entities/omrSession';
import { coversQuestion, shareQuestionLocations } from './sheetCoverage';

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

describe('a question that only the first attempt located', () => {
  type AttemptCase = [string, Partial<OmrSession>, Partial<OmrSession>];
  const answerKey = [[1], [2], [3]];
  const pageRanges = [{ firstPageId: 'first-page', lastPageId: 'second-page' }];
  const secondLocation = { questionNumber: 2, pageId: 'second-page', ...RECT };

  function isCoveredBySecondAttempt(firstFields: Partial<OmrSession>, secondFields: Partial<OmrSession>) {
    const sessions = [buildOmrSession({ ...SHEET, ...firstFields }), buildOmrSession(secondFields)];
    return coversQuestion(shareQuestionLocations(sessions)[1]!, SOURCE);
  }

  test.each<AttemptCase>([
    ['the same section', { sectionKey: 'calculus' }, { sectionKey: 'calculus' }],
    ['the same key and no section choice', { answerKey, sectionKey: 'calculus' }, { answerKey }],
    ['the same page range', { pageRanges }, { pageRanges }],
    [
      'another location in common',
      { questionLocations: [...SHEET.questionLocations, secondLocation] },
      { questionLocations: [secondLocation] },
    ],
  ])('is covered by an attempt with %s', (_description, firstFields, secondFields) => {
    expect(isCoveredBySecondAttempt(firstFields, secondFields)).toBe(true);
  });

  test.each<AttemptCase>([
    ['another section', { answerKey, sectionKey: 'calculus' }, { answerKey, sectionKey: 'geometry' }],
    ['another key', { answerKey }, { answerKey: [[5], [4], [3]] }],
    ['another page range', { answerKey }, { answerKey, pageRanges }],
    ['a page range that holds several sections', { pageRanges, sectionKey: 'calculus' }, { pageRanges }],
    ['only its numbers in common', {}, {}],
  ])('is not covered by an attempt with %s', (_description, firstFields, secondFields) => {
    expect(isCoveredBySecondAttempt(firstFields, secondFields)).toBe(false);
  });
});
