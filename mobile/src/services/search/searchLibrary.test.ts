import { createTestNote } from '../../../test/fixtures';
import { addMemo, buildItemIds, createTextPdf } from '../../../test/libraryFixtures';
import { createTestServices } from '../../../test/testServices';
import { getItemAt } from '../../domain/collections';
import { createSearchKey } from '../../domain/search/searchKey';
import { moveToTrash } from '../library/trash';
import type { Services } from '../services';
import { MAX_DOCUMENTS_PER_RESULT_BATCH, searchLibrary } from './searchLibrary';
import { createTextIndexer } from './textIndexer';

async function listAllResults(services: Services, searchText: string) {
  await createTextIndexer(services).indexPages();
  let batch = await searchLibrary(services, createSearchKey(searchText));
  const results = [...batch.results];
  while (batch.remainingDocuments.length > 0) {
    batch = await searchLibrary(services, createSearchKey(searchText), batch);
    results.push(...batch.results);
  }
  return results;
}

test('lists a matching title before matching pages', async () => {
  const services = await createTestServices();
  await createTextPdf(services, ['세포', '효소는 단백질이다'], { title: '효소 정리' });
  expect(await listAllResults(services, '효소')).toMatchObject([{ kind: 'title' }, { kind: 'page', pageIndex: 1 }]);
});

test('finds a decomposed title by typed text', async () => {
  const services = await createTestServices();
  await createTestNote(services, { title: '수능 국어'.normalize('NFD') });
  expect(await listAllResults(services, '수능국어')).toMatchObject([{ kind: 'title' }]);
});

test('finds a memo', async () => {
  const services = await createTestServices();
  const { pages } = await createTestNote(services, { pageCount: 2 });
  await addMemo(services, getItemAt(pages, 1), 'Revise the Krebs cycle');
  expect(await listAllResults(services, 'KREBS')).toMatchObject([{ kind: 'page', pageIndex: 1 }]);
});

test('omits documents in Trash', async () => {
  const services = await createTestServices();
  const { document } = await createTextPdf(services, ['enzyme'], { title: 'Enzymes' });
  await moveToTrash(services, buildItemIds({ documents: [document] }));
  expect(await listAllResults(services, 'enzyme')).toEqual([]);
});

test.each(['%', '_', "'", '"', '\\', '.*'])('treats %s as ordinary text', async (searchText) => {
  const services = await createTestServices();
  await createTextPdf(services, ['enzyme', `50${searchText}`]);
  expect(await listAllResults(services, searchText)).toMatchObject([{ pageIndex: 1 }]);
});

test("summarises a document's matching pages after the third", async () => {
  const services = await createTestServices();
  const { pages } = await createTextPdf(services, Array(10).fill('enzyme'));
  const results = await listAllResults(services, 'enzyme');
  expect(results.slice(3)).toMatchObject([{ kind: 'morePages', pageId: getItemAt(pages, 3).id, pageCount: 7 }]);
});

test('returns the first results without searching older documents', async () => {
  const services = await createTestServices();
  await createTestNote(services, { title: 'Older', pageCount: 500 });
  services.clock.advanceTime(1);
  await createTextPdf(services, ['enzyme']);
  await createTextIndexer(services).indexPages();
  expect(await searchLibrary(services, 'enzyme')).toMatchObject({
    results: [{ kind: 'page' }],
    remainingDocuments: [{ title: 'Older' }],
  });
});

test('returns the snippet of a matching page', async () => {
  const services = await createTestServices();
  await createTextPdf(services, ['An Enzyme binds']);
  expect(await listAllResults(services, 'enzyme')).toMatchObject([{ preview: { snippet: { match: 'Enzyme' } } }]);
});

test('continues past recent documents that have no match', async () => {
  const services = await createTestServices();
  await createTextPdf(services, ['enzyme']);
  services.clock.advanceTime(1);
  await createTestNote(services, { pageCount: 500 });
  await createTextIndexer(services).indexPages();
  expect(await searchLibrary(services, 'enzyme')).toMatchObject({
    results: [{ kind: 'page' }],
    remainingDocuments: [],
  });
});

test('lists each matching document once and in order when they span several batches', async () => {
  const services = await createTestServices();
  const titles = Array.from({ length: MAX_DOCUMENTS_PER_RESULT_BATCH + 2 }, (_, index) => `Book ${index}`);
  for (const title of titles) {
    services.clock.advanceTime(1);
    await createTextPdf(services, ['enzyme'], { title });
  }
  const results = await listAllResults(services, 'enzyme');
  expect(results.map(({ document }) => document.title)).toEqual(titles.reverse());
});
