import { createNumberedLines, PAGE_SIZE, typesetLines } from '../../../test/examLayout';
import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { createTestServices } from '../../../test/testServices';
import { normalizeRect } from '../../domain/pageSpace';
import { PdfError } from '../../domain/pdfError';
import { captureLasso } from './captureLasso';

const SCREENSHOT = Uint8Array.of(1, 2, 3);
const SECOND_QUESTION_RECT = { x: 50, y: 148, w: 170, h: 56 };

async function setUpPaper() {
  const services = await createTestServices({ reportError: jest.fn() });
  const runs = typesetLines(createNumberedLines(1, 2, 3));
  const { document, pages } = await createTestPdfDocument(services, { pages: [{ runs }] });
  const input = { document, documentPages: pages, page: pages[0], screenshot: SCREENSHOT, formatLabel: () => '' };
  return { services, capture: (rect) => captureLasso(services, { ...input, rect: normalizeRect(rect, PAGE_SIZE) }) };
}

test('stores the screenshot as the image of the clip', async () => {
  const { services, capture } = await setUpPaper();
  const { parts } = await capture(SECOND_QUESTION_RECT);
  expect(await services.fileStorage.readBytes(parts[0].imagePath)).toEqual(SCREENSHOT);
});

test('a lasso around a question gets its number', async () => {
  const { capture } = await setUpPaper();
  expect(await capture(SECOND_QUESTION_RECT)).toMatchObject({ questionNumber: 2 });
});

test('a lasso around one choice gets no number', async () => {
  const { capture } = await setUpPaper();
  expect(await capture({ x: 70, y: 165, w: 40, h: 20 })).toMatchObject({ questionNumber: null });
});

test('clips a screenshot when the PDF worker fails', async () => {
  const { services, capture } = await setUpPaper();
  jest.spyOn(services.pdfClient, 'getText').mockRejectedValue(new PdfError('workerFailed', 'the worker crashed'));
  expect((await capture(SECOND_QUESTION_RECT)).parts).toHaveLength(1);
});
