import { buildPage } from '../../../test/fixtures';
import { buildOmrSession, createAnswerKey } from '../../../test/omrFixtures';
import type { OmrSession } from '../entities/omrSession';
import { filterSessionsByQuestion } from './sheetCoverage';

/** Each page is a chapter whose numbers start at 1. */
const pages = [buildPage('workbook', 0), buildPage('workbook', 1)];
const answerKey = createAnswerKey([1, 2, 3]);

function buildChapterSession(pageIndex: number) {
  return buildOmrSession({ answerKey, sectionKey: `chapter-${pageIndex}`, sectionPageIds: [pages[pageIndex]!.id] });
}

function filterSessions(sessions: OmrSession[], pageIndex: number) {
  return filterSessionsByQuestion(sessions, pages, { pageId: pages[pageIndex]!.id, questionNumber: 1 });
}

test('a sheet does not cover the same number in a later chapter', () => {
  expect(filterSessions([buildChapterSession(0)], 1)).toEqual([]);
});

test('a sheet does not cover the same number in an earlier chapter', () => {
  expect(filterSessions([buildChapterSession(1)], 0)).toEqual([]);
});

test('a repeated attempt covers the chapter of the attempt with its key', () => {
  const repeatedAttempt = buildOmrSession({ answerKey });
  expect(filterSessions([repeatedAttempt, buildChapterSession(0)], 0)).toContain(repeatedAttempt);
});

test('an attempt with another key covers no chapter until its section is chosen', () => {
  const newAttempt = buildOmrSession({ answerKey: createAnswerKey([5, 4, 3]) });
  expect(filterSessions([newAttempt, buildChapterSession(0)], 0)).not.toContain(newAttempt);
});

test('a sheet whose last page was deleted does not cover another chapter', () => {
  const pageRanges = [{ firstPageId: pages[1]!.id, lastPageId: 'deleted-page' }];
  expect(filterSessions([buildOmrSession({ answerKey, pageRanges })], 0)).toEqual([]);
});
