import { sql } from 'drizzle-orm';
import { addMemo, createTextPdf } from '../../../test/libraryFixtures';
import { createTestServices } from '../../../test/testServices';
import { deleteDocuments } from '../../db/repositories/documentRepository';
import { getTextCoverage } from '../../db/repositories/pageTextRepository';
import { getItemAt } from '../../domain/collections';
import { PdfError } from '../../domain/pdfError';
import { savePassword } from '../../pdf/pdfPasswords';
import { INPUT_IDLE_DELAY_MS } from '../inputActivity';
import { createTextIndexer, type IndexProgress, PAGES_PER_COMMIT } from './textIndexer';

async function createIndexer(pageCount: number, password?: string) {
  const services = await createTestServices({ reportError: jest.fn() });
  const pdf = await createTextPdf(services, Array(pageCount).fill('enzyme'), { password });
  const readText = services.pdfClient.getText;
  const getText = jest.spyOn(services.pdfClient, 'getText');
  const countIndexedPages = async () => (await getTextCoverage(services.database, pdf.document.id)).indexedPageCount;
  return { ...pdf, services, readText, getText, countIndexedPages, indexer: createTextIndexer(services) };
}

afterEach(() => jest.useRealTimers());

test('requests text at background priority', async () => {
  const { indexer, getText, filePath } = await createIndexer(1);
  await indexer.indexPages();
  expect(getText.mock.calls).toEqual([[{ filePath, sourcePageIndex: 0 }, { priority: 'background' }]]);
});

test('reads a page once when two documents show it', async () => {
  const { services, indexer, getText } = await createIndexer(1);
  await createTextPdf(services, ['enzyme']);
  await indexer.indexPages();
  expect(getText).toHaveBeenCalledTimes(1);
});

test('reports progress after each commit', async () => {
  const totalPageCount = PAGES_PER_COMMIT + 1;
  const { indexer } = await createIndexer(totalPageCount);
  const reports: (IndexProgress | null)[] = [];
  indexer.store.subscribe(({ progress }) => reports.push(progress));
  await indexer.indexPages();
  const expectedReports = [0, PAGES_PER_COMMIT, totalPageCount].map((processedPageCount) => ({
    processedPageCount,
    totalPageCount,
  }));
  expect(reports).toEqual([...expectedReports, null]);
});

test('resumes after the last commit of an interrupted launch', async () => {
  const { services, indexer, readText, getText } = await createIndexer(PAGES_PER_COMMIT + 2);
  getText.mockImplementation((page) =>
    page.sourcePageIndex > PAGES_PER_COMMIT ? Promise.reject(new Error('interrupted')) : readText(page),
  );
  await indexer.indexPages();
  getText.mockClear().mockImplementation(readText);
  await createTextIndexer(services).indexAddedPages();
  expect(getText.mock.calls.map(([page]) => page.sourcePageIndex)).toEqual([PAGES_PER_COMMIT, PAGES_PER_COMMIT + 1]);
});

test('switches to a document that is searched during a long run', async () => {
  const { services, indexer, readText, getText } = await createIndexer(2 * PAGES_PER_COMMIT);
  let searchedFilePath = '';
  getText.mockImplementationOnce(async (page) => {
    const { document, filePath } = await createTextPdf(services, ['substrate']);
    searchedFilePath = filePath;
    void indexer.indexPages(document.id);
    return readText(page);
  });
  await indexer.indexPages();
  expect(getText.mock.calls.findIndex(([page]) => page.filePath === searchedFilePath)).toBe(PAGES_PER_COMMIT);
});

test('skips a page that crashed the worker for the rest of the launch', async () => {
  const { indexer, getText, countIndexedPages } = await createIndexer(3);
  getText.mockRejectedValueOnce(new PdfError('workerFailed', 'crashed twice'));
  await indexer.indexPages();
  await indexer.indexPages();
  expect(await countIndexedPages()).toBe(2);
});

test('stores a page that two indexers read at once without an error', async () => {
  const { services, indexer } = await createIndexer(2);
  await Promise.all([indexer.indexPages(), createTextIndexer(services).indexPages()]);
  expect(services.reportError).not.toHaveBeenCalled();
});

test('reports no error when the document is deleted while its pages are read', async () => {
  const { services, document, indexer, readText, getText } = await createIndexer(2);
  getText.mockImplementationOnce(async (page) => {
    await deleteDocuments(services.database, [document.id]);
    return readText(page);
  });
  await indexer.indexPages();
  expect(services.reportError).not.toHaveBeenCalled();
});

test('indexes the pages that a full disk refused once there is space', async () => {
  const { services, indexer, countIndexedPages } = await createIndexer(PAGES_PER_COMMIT);
  await services.database.run(sql`VACUUM`);
  // SQLite raises this limit to the database's current size.
  await services.database.run(sql`PRAGMA max_page_count = 1`);
  await indexer.indexAddedPages();
  expect(await countIndexedPages()).toBe(0);
  await services.database.run(sql`PRAGMA max_page_count = 1000`);
  await indexer.indexAddedPages();
  expect(await countIndexedPages()).toBe(PAGES_PER_COMMIT);
});

test('continues with the other files when one cannot be read', async () => {
  const { services, indexer, getText, countIndexedPages } = await createIndexer(2);
  const unreadablePdf = await createTextPdf(services, ['substrate']);
  getText.mockRejectedValueOnce(new Error('EIO'));
  await indexer.indexPages(unreadablePdf.document.id);
  expect(await countIndexedPages()).toBe(2);
});

test('indexes a locked file once it has a password', async () => {
  const { services, indexer, filePath, countIndexedPages } = await createIndexer(2, 'secret');
  await indexer.indexPages();
  expect(await countIndexedPages()).toBe(0);
  await savePassword(services.secureStorage, filePath, 'secret');
  await indexer.indexPages();
  expect(await countIndexedPages()).toBe(2);
});

test('starts no pass after an edit that adds no page', async () => {
  const { services, indexer, pages, getText } = await createIndexer(1, 'secret');
  await indexer.indexAddedPages();
  await addMemo(services, getItemAt(pages, 0), 'memo');
  await indexer.indexAddedPages();
  expect(getText).toHaveBeenCalledTimes(1);
});

test('pauses between pages while the user writes', async () => {
  const { services, indexer, readText, getText } = await createIndexer(2);
  jest.useFakeTimers();
  getText.mockImplementationOnce((page) => {
    services.inputActivity.recordInput();
    return readText(page);
  });
  void indexer.indexPages();
  await jest.advanceTimersByTimeAsync(INPUT_IDLE_DELAY_MS - 1);
  expect(getText).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(getText).toHaveBeenCalledTimes(2);
});

test('records a page without text as scanned', async () => {
  const services = await createTestServices();
  const { document } = await createTextPdf(services, ['', 'enzyme']);
  await createTextIndexer(services).indexPages();
  expect(await getTextCoverage(services.database, document.id)).toEqual({
    pdfPageCount: 2,
    indexedPageCount: 2,
    scannedPageCount: 1,
  });
});
