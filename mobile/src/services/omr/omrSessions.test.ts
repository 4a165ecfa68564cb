import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildOmrSetup, createAnswerKey } from '../../../test/omrFixtures';
import { buildStroke } from '../../../test/strokeFixtures';
import { createTestServices } from '../../../test/testServices';
import { listAnnotations } from '../../db/repositories/annotationRepository';
import { updateDocument } from '../../db/repositories/documentRepository';
import { updateOmrSession } from '../../db/repositories/omrSessionRepository';
import { replaceCatalogue } from '../../db/repositories/pastPaperRepository';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import { moveToTrash } from '../library/trash';
import { changeOmrSession } from './changeOmrSession';
import { deleteOmrSession } from './deleteOmrSession';
import { loadSetupDefaults } from './loadSetupDefaults';
import { startOmrSession } from './startOmrSession';

const answerKey = createAnswerKey([1, 2, 3]);

const PAST_PAPER: PastPaper = {
  id: 'mathematics',
  title: 'Mathematics',
  category: 'csat',
  year: 2026,
  fileUrl: '/files/mathematics.pdf',
  sizeBytes: 1,
  questionCount: 2,
  choiceCount: 5,
  durationMinutes: 100,
  numericQuestionNumbers: [2],
  answerKey: [4, 120],
  acceptedAnswers: [{ questionNumber: 1, answers: [4, 5] }],
  questionPoints: [2, 4],
  pageRanges: [{ firstPage: 2, lastPage: 3 }],
};

async function setUpAttempt() {
  const services = await createTestServices();
  const { document, pages } = await createTestPdfDocument(services, { pages: [{}, {}, {}] });
  const session = await startOmrSession(services, buildOmrSetup({ documentId: document.id, answerKey }));
  return { services, database: services.database, documentId: document.id, pages, session };
}

test('the repository refuses to change the answers of a submitted session', async () => {
  const { services, database, session } = await setUpAttempt();
  const submittedSession = await changeOmrSession(services, session.id, { kind: 'submit' });

  await expect(updateOmrSession(database, { ...submittedSession!, answers: [1, 2, 3] })).rejects.toThrow('read-only');
});

test('deleting a session deletes its ink and no other', async () => {
  const { services, database, documentId, pages, session } = await setUpAttempt();
  const pageId = pages[0]!.id;
  const strokes = [null, session.id, 'other'].map((omrSessionId, index) =>
    buildStroke(pageId, { id: `stroke-${index}`, omrSessionId }),
  );
  await applyDocumentEdit(services, { documentId, before: {}, after: { strokes } });

  await deleteOmrSession(services, session);

  expect((await listAnnotations(database, [pageId])).strokes.map((stroke) => stroke.omrSessionId)).toEqual([
    null,
    'other',
  ]);
});

test('the key of the last attempt prefills the next', async () => {
  const { database, documentId } = await setUpAttempt();

  expect((await loadSetupDefaults(database, { documentId })).setup.answerKey).toEqual(answerKey);
});

test('a catalogue record fills in the sheet', async () => {
  const { database, documentId, pages } = await setUpAttempt();
  await replaceCatalogue(database, [PAST_PAPER], null);
  await updateDocument(database, documentId, { sourcePaperId: PAST_PAPER.id });

  expect((await loadSetupDefaults(database, { documentId })).setup).toMatchObject({
    questionCount: 2,
    durationSec: 6000,
    numericQuestionNumbers: [2],
    answerKey: [[4, 5], [120]],
    questionPoints: [2, 4],
    pageRanges: [{ firstPageId: pages[1]!.id, lastPageId: pages[2]!.id }],
  });
});

test('repeating an attempt whose paper is in Trash keeps the key and drops the paper', async () => {
  const { services, database, documentId, session } = await setUpAttempt();
  await moveToTrash(services, { folderIds: [], documentIds: [documentId] });

  expect((await loadSetupDefaults(database, { previousSessionId: session.id })).setup).toMatchObject({
    documentId: null,
    answerKey,
  });
});
