import { createNumberedLines, createRun, normalizePoint, typesetLines } from '../../../test/examLayout';
import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildPage } from '../../../test/fixtures';
import { paintRaster } from '../../../test/paintRaster';
import { createTestServices } from '../../../test/testServices';
import type { TextRun } from '../../domain/pageText';
import { PdfError } from '../../domain/pdfError';

/** A horizontal swipe over the line at `lineIndex` of the left column. */
function createSwipe(lineIndex: number) {
  const y = 95 + 16 * lineIndex;
  return [normalizePoint(70, y), normalizePoint(170, y)];
}

function createWorkbookRuns(pageCount: number) {
  return Array.from({ length: pageCount }, (_, index) =>
    typesetLines(createNumberedLines(2 * index + 1, 2 * index + 2)),
  );
}

async function createFixture(pageRuns: TextRun[][]) {
  const services = await createTestServices({ reportError: jest.fn() });
  const { pages } = await createTestPdfDocument(services, { pages: pageRuns.map((runs) => ({ runs })) });
  return { services, pages, finder: services.questionFinder, getText: jest.spyOn(services.pdfClient, 'getText') };
}

/** Questions 2 and 4 start at the foot of a page and have their choices on the next. The middle page is omitted. */
async function createFixtureWithGap() {
  const createStem = (questionNumber: number) => createRun(`${questionNumber}. Which one is correct?`, 60, 700);
  const choiceLines = createNumberedLines(1).slice(1);
  const { finder, pages } = await createFixture([
    [...typesetLines(createNumberedLines(1)), createStem(2)],
    [...typesetLines([...choiceLines, ...createNumberedLines(3)]), createStem(4)],
    typesetLines([...choiceLines, ...createNumberedLines(5, 6)]),
  ]);
  return { finder, pages: pages.filter((page) => page.index !== 1) };
}

/** The fake PDF client uses no timer, so its pending work is done before the next task. */
function waitForPrefetch() {
  return new Promise((resolve) => setImmediate(resolve));
}

describe('findSwipeSelection', () => {
  const passagePage = typesetLines([
    '[1~2] Read the text.',
    '  Once upon a time.',
    '',
    ...createNumberedLines(1, 2, 3),
  ]);

  test('selects the question under the swipe, on its document page', async () => {
    const { finder, pages } = await createFixture(createWorkbookRuns(4));
    expect(await finder.findSwipeSelection(pages, 3, createSwipe(5))).toMatchObject({
      kind: 'question',
      questionNumber: 8,
      regions: [{ pageId: pages[3]?.id }],
    });
  });

  test('selects the question that holds most of a swipe over two', async () => {
    const { finder, pages } = await createFixture(createWorkbookRuns(1));
    const swipe = [normalizePoint(100, 128), normalizePoint(100, 129), normalizePoint(100, 195)];
    expect(await finder.findSwipeSelection(pages, 0, swipe)).toMatchObject({ questionNumber: 2 });
  });

  test('selects nothing over blank space', async () => {
    const { finder, pages } = await createFixture(createWorkbookRuns(1));
    expect(await finder.findSwipeSelection(pages, 0, createSwipe(30))).toBeNull();
  });

  test('selects nothing on a template page', async () => {
    const { finder } = await createFixture(createWorkbookRuns(1));
    expect(await finder.findSwipeSelection([buildPage('note', 0)], 0, createSwipe(0))).toBeNull();
  });

  test('selects a swiped passage', async () => {
    const { finder, pages } = await createFixture([passagePage]);
    expect(await finder.findSwipeSelection(pages, 0, createSwipe(1))).toMatchObject({
      kind: 'passage',
      regions: [{ pageId: pages[0].id }],
    });
  });

  test('finds a passage on an earlier page, across an inserted template page', async () => {
    const { finder, pages } = await createFixture([
      typesetLines(['[1~2] Read the text.', '  Once upon a time.']),
      typesetLines(createNumberedLines(1, 2)),
    ]);
    const documentPages = [...pages.slice(0, 1), buildPage('note', 1), ...pages.slice(1)];
    expect(await finder.findSwipeSelection(documentPages, 2, createSwipe(0))).toMatchObject({
      passageRegions: [{ pageId: pages[0]?.id }],
    });
  });

  test('ends a question where the next page of its file is omitted', async () => {
    const { finder, pages } = await createFixtureWithGap();
    expect(await finder.findSwipeSelection(pages, 0, createSwipe(38))).toMatchObject({
      regions: [{ pageId: pages[0]?.id }],
    });
  });

  test('gives no number to a question on a scan', async () => {
    const { services, finder, pages } = await createFixture([[]]);
    const ink = [
      createRun('7', 60, 90),
      ...typesetLines(['  Which one is correct?', '  one two three', '  four five']),
    ];
    jest
      .spyOn(services.pdfClient, 'renderGrayscale')
      .mockImplementation(async (_, size) => paintRaster(pages[0]!, size, ink));
    expect(await finder.findSwipeSelection(pages, 0, createSwipe(1))).toMatchObject({
      kind: 'question',
      questionNumber: null,
    });
  });

  test('reads five pages of a 1,000-page workbook', async () => {
    const { finder, pages, getText } = await createFixture(createWorkbookRuns(1000));
    await finder.findSwipeSelection(pages, 500, createSwipe(0));
    expect(getText.mock.calls.map(([page]) => page.sourcePageIndex)).toEqual([498, 499, 500, 501, 502]);
  });

  test('skips a neighbouring page that cannot be read', async () => {
    const { finder, pages, getText } = await createFixture(createWorkbookRuns(2));
    getText.mockRejectedValueOnce(new PdfError('damaged', 'page 0 cannot be parsed'));
    expect(await finder.findSwipeSelection(pages, 1, createSwipe(0))).toMatchObject({ questionNumber: 3 });
  });

  test('reads the swiped page again after a failure', async () => {
    const { finder, pages, getText } = await createFixture(createWorkbookRuns(1));
    getText.mockRejectedValueOnce(new PdfError('workerFailed', 'the worker timed out'));
    await expect(finder.findSwipeSelection(pages, 0, createSwipe(0))).rejects.toThrow('the worker timed out');
    expect(await finder.findSwipeSelection(pages, 0, createSwipe(0))).toMatchObject({ questionNumber: 1 });
  });
});

describe('prefetchPage', () => {
  test('leaves a swipe nothing to read', async () => {
    const { finder, pages, getText } = await createFixture(createWorkbookRuns(4));
    finder.prefetchPage(pages, 1);
    await waitForPrefetch();
    getText.mockClear();
    await finder.findSwipeSelection(pages, 1, createSwipe(0));
    expect(getText).not.toHaveBeenCalled();
  });

  test('drops the pages that a fast scroll has passed', async () => {
    const { finder, pages, getText } = await createFixture(createWorkbookRuns(40));
    for (const pageIndex of pages.keys()) finder.prefetchPage(pages, pageIndex);
    await waitForPrefetch();
    expect(getText.mock.calls[0]?.[0].sourcePageIndex).toBe(30);
  });
});

describe('listSections', () => {
  test('lists an elective as a section with its title', async () => {
    const { finder, pages } = await createFixture(
      ['Calculus', 'Geometry'].map((title) => [
        createRun(title, 250, 40, 18),
        ...typesetLines(createNumberedLines(23, 24)),
      ]),
    );
    const questions = [{ questionNumber: 23 }, { questionNumber: 24 }];
    expect(await finder.listSections(pages)).toMatchObject([
      { title: 'Calculus', questions },
      { title: 'Geometry', questions },
    ]);
  });

  test('lists each paper of a merged document as its own section', async () => {
    const { services, finder, pages } = await createFixture(createWorkbookRuns(1));
    const other = await createTestPdfDocument(services, { pages: [{ runs: typesetLines(createNumberedLines(3)) }] });
    expect(await finder.listSections([...pages, ...other.pages])).toMatchObject([
      { sectionIndex: 0 },
      { sectionIndex: 1, questions: [{ sectionIndex: 1, regions: [{ pageId: other.pages[0]?.id }] }] },
    ]);
  });

  test('ends a question where the next page of its file is omitted', async () => {
    const { finder, pages } = await createFixtureWithGap();
    const sections = await finder.listSections(pages);
    expect(sections?.[0]?.questions[1]).toMatchObject({ questionNumber: 2, regions: [{ pageId: pages[0]?.id }] });
  });

  test('continues a section across an omitted page', async () => {
    const { finder, pages } = await createFixtureWithGap();
    const questions = [1, 2, 5, 6].map((questionNumber) => ({ questionNumber }));
    expect(await finder.listSections(pages)).toMatchObject([{ questions }]);
  });

  test('reports progress after each page', async () => {
    const { finder, pages } = await createFixture(createWorkbookRuns(2));
    const onProgress = jest.fn();
    await finder.listSections(pages, { onProgress });
    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });

  test('stops reading pages when it is cancelled', async () => {
    const { finder, pages, getText } = await createFixture(createWorkbookRuns(10));
    const controller = new AbortController();
    const sections = await finder.listSections(pages, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(sections).toBeNull();
    expect(getText.mock.calls.length).toBeLessThan(4);
  });
});
