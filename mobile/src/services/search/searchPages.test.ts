import { addMemo, createTextPdf } from '../../../test/libraryFixtures';
import { createTestServices } from '../../../test/testServices';
import { getItemAt } from '../../domain/collections';
import { loadPagePreview, locateMatches, searchPages } from './searchPages';
import { createTextIndexer } from './textIndexer';

async function createAnnotatedPage() {
  const services = await createTestServices();
  const page = getItemAt((await createTextPdf(services, ['효소와 조효소'])).pages, 0);
  await addMemo(services, page, '효소 복습');
  await createTextIndexer(services).indexPages();
  return { services, page };
}

test('counts every match in the PDF text and the memos of a page', async () => {
  const { services, page } = await createAnnotatedPage();
  expect(await searchPages(services, [page.documentId], '효소')).toMatchObject([{ pageId: page.id, matchCount: 3 }]);
});

test('locates the matches in the PDF text before those in memos', async () => {
  const { services, page } = await createAnnotatedPage();
  expect(await locateMatches(services, page, '효소')).toMatchObject([
    [{ y: 100 }],
    [{ y: 100 }],
    [{ y: page.height / 2 }],
  ]);
});

test('previews a memo when the PDF text has no match', async () => {
  const { services, page } = await createAnnotatedPage();
  expect(await loadPagePreview(services, page.id, '복습')).toMatchObject({
    isMemo: true,
    snippet: { before: '효소 ', match: '복습' },
  });
});
