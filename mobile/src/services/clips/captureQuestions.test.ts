import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildOmrSession } from '../../../test/omrFixtures';
import { createTestServices } from '../../../test/testServices';
import { insertOmrSession } from '../../db/repositories/omrSessionRepository';
import { captureQuestions } from './captureQuestions';

async function setUpPaper(pageSize = { width: 720, height: 720 }) {
  const services = await createTestServices();
  const { document, pages } = await createTestPdfDocument(services, { title: 'Paper', pages: [pageSize, pageSize] });
  const region = { pageId: pages[1].id, x: 0, y: 0, w: 0.5, h: 0.2 };
  const question = { questionNumber: 2, regions: [region], passageRegions: [] };
  const formatLabel = ({ title, pageNumber, questionNumber }) => `${title}/${pageNumber}/${questionNumber}`;
  const capture = (questions = [question], options = {}) =>
    captureQuestions(services, { documentId: document.id, questions, formatLabel }, options);
  return { services, document, region, question, capture, renderImage: jest.spyOn(services.pdfClient, 'renderImage') };
}

test('renders a region of 5 × 2 inches at 216 dpi', async () => {
  const { capture, renderImage } = await setUpPaper();
  await capture();
  expect(renderImage.mock.calls[0][1]).toMatchObject({ width: 1080, height: 432 });
});

test('keeps the image of an oversized page within 4,096 pixels', async () => {
  const { capture, renderImage } = await setUpPaper({ width: 7200, height: 7200 });
  await capture();
  expect(renderImage.mock.calls[0][1].width).toBe(4096);
});

test('takes a scan of one point per pixel to be printed on A3', async () => {
  const { capture } = await setUpPaper({ width: 2480, height: 3508 });
  expect(await capture()).toMatchObject([{ parts: [{ width: expect.closeTo(421) }] }]);
});

test('labels a question with its title, page number and question number', async () => {
  const { capture } = await setUpPaper();
  expect(await capture()).toMatchObject([{ sourceLabel: 'Paper/2/2' }]);
});

test('renders a shared passage once', async () => {
  const { capture, question, region, renderImage } = await setUpPaper();
  const passageQuestion = { ...question, passageRegions: [{ ...region, y: 0.5 }] };
  await capture([passageQuestion, structuredClone(passageQuestion)]);
  expect(renderImage).toHaveBeenCalledTimes(3);
});

test('takes the answer from the key of an OMR sheet that covers the question', async () => {
  const { services, document, region, capture } = await setUpPaper();
  const questionLocations = [{ questionNumber: 2, ...region }];
  const session = buildOmrSession({ documentId: document.id, answerKey: [[1], [5]], questionLocations });
  await insertOmrSession(services.database, session);
  expect(await capture()).toMatchObject([{ answer: '5' }]);
});

test('rejects once its signal is aborted', async () => {
  const { capture, question } = await setUpPaper();
  await expect(capture([question], { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'cancelled' });
});
