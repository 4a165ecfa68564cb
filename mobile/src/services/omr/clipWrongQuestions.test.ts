import { createNumberedLines, typesetLines } from '../../../test/examLayout';
import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildOmrSession, createAnswerKey } from '../../../test/omrFixtures';
import { createTestServices } from '../../../test/testServices';
import { listDocumentClips } from '../../db/repositories/clipRepository';
import { listDocumentSummaries } from '../../db/repositories/libraryRepository';
import { findOmrSession, insertOmrSession } from '../../db/repositories/omrSessionRepository';
import type { OmrSession } from '../../domain/entities/omrSession';
import { createPageRanges } from '../../domain/omr/sheetPages';
import { clipSheetQuestions, clipWrongQuestions, type NoteTarget } from './clipWrongQuestions';
import { findSheetQuestions } from './findSheetQuestions';
import { listSheetPages } from './sheetPaper';

const NEW_NOTE = { newNoteTitle: 'Errors' };
const OTHER_ANSWER_KEY = createAnswerKey([1, 1, 3, 3]);

/** Creates a paper with the given question numbers on each page, and a sheet whose questions 2 and 4 are wrong. */
async function setUpAttempt(numbersByPage: number[][], firstPageIndex = 0) {
  const services = await createTestServices();
  const { document, pages } = await createTestPdfDocument(services, {
    pages: numbersByPage.map((numbers) => ({ runs: typesetLines(createNumberedLines(...numbers)) })),
  });
  const initialSession = buildOmrSession({
    documentId: document.id,
    pageRanges: firstPageIndex > 0 ? createPageRanges(pages.slice(firstPageIndex)) : [],
    answerKey: createAnswerKey([1, 2, 3, 4]),
    answers: [1, 5, 3, null],
  });
  await insertOmrSession(services.database, initialSession);
  let sessionId = initialSession.id;
  const readSession = async () => (await findOmrSession(services.database, sessionId))!;

  /** Makes the other functions use a new attempt with the same answers. */
  async function startNextAttempt(fields: Partial<OmrSession> = {}) {
    sessionId = services.createId();
    await insertOmrSession(services.database, { ...initialSession, ...fields, id: sessionId });
  }

  /** Clips an area of the first page as question 4. */
  async function addManualClip(target: NoteTarget = NEW_NOTE, y = 0.8) {
    const region = { pageId: pages[0]!.id, x: 0.1, y, w: 0.4, h: 0.1 };
    return clipSheetQuestions(services, {
      session: await readSession(),
      target,
      questions: [{ questionNumber: 4, regions: [region], passageRegions: [] }],
      formatLabel: () => '',
    });
  }

  async function runClipping(target: NoteTarget = NEW_NOTE, signal?: AbortSignal) {
    const session = await readSession();
    const sections = await services.questionFinder.listSections(await listSheetPages(services.database, session));
    const sheetQuestions = findSheetQuestions(sections!, session);
    const result = await clipWrongQuestions(
      services,
      { session, sheetQuestions, target, formatLabel: () => '' },
      { signal },
    );
    return { ...result, clips: await listDocumentClips(services.database, result.noteId) };
  }

  return { services, pages, readSession, startNextAttempt, addManualClip, runClipping };
}

test('clips each wrong question with its correct answer', async () => {
  const { runClipping } = await setUpAttempt([[1, 2, 3, 4]]);

  expect((await runClipping()).clips).toMatchObject([
    { role: 'question', questionNumber: 2, answer: '2' },
    { role: 'question', questionNumber: 4, answer: '4' },
  ]);
});

test('takes the questions from within the sheet’s page ranges', async () => {
  const { runClipping, pages } = await setUpAttempt(
    [
      [1, 2, 3, 4],
      [1, 2, 3, 4],
    ],
    1,
  );

  expect((await runClipping()).clips.map((clip) => clip.fromPageId)).toEqual([pages[1]!.id, pages[1]!.id]);
});

test('a second run adds no duplicate', async () => {
  const { runClipping } = await setUpAttempt([[1, 2, 3, 4]]);
  const { noteId, clips } = await runClipping();

  expect(await runClipping({ noteId })).toMatchObject({ addedCount: 0, clips });
});

test('lists a question that the paper lacks instead of clipping another', async () => {
  const { runClipping } = await setUpAttempt([[1, 2, 3]]);

  expect(await runClipping()).toMatchObject({
    clips: [{ questionNumber: 2 }],
    missingQuestions: [{ questionNumber: 4 }],
  });
});

test('does not ask again for a question that was clipped manually', async () => {
  const { addManualClip, runClipping } = await setUpAttempt([[1, 2, 3]]);
  const { noteId } = await addManualClip();

  expect((await runClipping({ noteId })).missingQuestions).toEqual([]);
});

test('does not ask for a question that an earlier attempt clipped manually', async () => {
  const { addManualClip, startNextAttempt, runClipping } = await setUpAttempt([[1, 2, 3]]);
  const { noteId } = await addManualClip();
  await startNextAttempt();

  expect((await runClipping({ noteId })).missingQuestions).toEqual([]);
});

test('a second manual clip of a question adds no duplicate although its frame differs', async () => {
  const { addManualClip, startNextAttempt } = await setUpAttempt([[]]);
  const { noteId } = await addManualClip();
  await startNextAttempt({ answerKey: OTHER_ANSWER_KEY });

  expect((await addManualClip({ noteId }, 0.75)).addedCount).toBe(0);
});

test('asks for a question although a sheet for another chapter clipped one with its number', async () => {
  const { addManualClip, startNextAttempt, runClipping } = await setUpAttempt([[]]);
  const { noteId } = await addManualClip();
  await startNextAttempt({ answerKey: OTHER_ANSWER_KEY });

  expect((await runClipping({ noteId })).missingQuestions).toMatchObject([
    { questionNumber: 2 },
    { questionNumber: 4 },
  ]);
});

test('stores the locations of the correct questions too', async () => {
  const { readSession, runClipping } = await setUpAttempt([[1, 2, 3, 4]]);

  await runClipping();

  expect((await readSession()).questionLocations).toHaveLength(4);
});

test('a cancelled run creates no note', async () => {
  const { services, runClipping } = await setUpAttempt([[1, 2, 3, 4]]);

  await expect(runClipping(undefined, AbortSignal.abort())).rejects.toThrow();

  expect(await listDocumentSummaries(services.database, { kind: 'all' })).toHaveLength(1);
});
