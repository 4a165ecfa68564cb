import { createNumberedLines, typesetLines } from '../../../test/examLayout';
import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildOmrSetup } from '../../../test/omrFixtures';
import { createTestServices } from '../../../test/testServices';
import { findOmrSession } from '../../db/repositories/omrSessionRepository';
import { createPageRanges } from '../../domain/omr/sheetPages';
import { locateSheetQuestions } from './locateSheetQuestions';
import { startOmrSession } from './startOmrSession';

/** Returns the page index of each located question of a sheet for 1–3, in a workbook with a chapter on each page. */
async function locateInWorkbook(chapterCount: number, sheetPageIndexes: number[] = []) {
  const services = await createTestServices();
  const chapter = { runs: typesetLines(createNumberedLines(1, 2, 3, 4)) };
  const { document, pages } = await createTestPdfDocument(services, { pages: Array(chapterCount).fill(chapter) });
  const pageRanges = createPageRanges(pages.filter((page) => sheetPageIndexes.includes(page.index)));
  const { id } = await startOmrSession(services, buildOmrSetup({ documentId: document.id, pageRanges }));

  await locateSheetQuestions(services, id);

  const { questionLocations } = (await findOmrSession(services.database, id))!;
  return questionLocations.map(({ pageId }) => pages.findIndex((page) => page.id === pageId));
}

test('locates the questions of a paper in which no number repeats', async () => {
  expect(await locateInWorkbook(1)).toEqual([0, 0, 0]);
});

test('locates no question when the numbers restart and no section has been chosen', async () => {
  expect(await locateInWorkbook(2)).toEqual([]);
});

test('locates the chapter in the page range when the numbers restart', async () => {
  expect(await locateInWorkbook(2, [1])).toEqual([1, 1, 1]);
});
