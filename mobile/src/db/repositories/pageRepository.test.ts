import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { createTestServices } from '../../../test/testServices';
import { listPages } from './pageRepository';

test('lists pages of alternating sizes in order', async () => {
  const services = await createTestServices();
  const pageSizes = [842, 595.2199999999999, 842, 595.2199999999999].map((width) => ({ width }));
  const { document, pages } = await createTestPdfDocument(services, { pages: pageSizes });
  expect(await listPages(services.database, document.id)).toEqual(pages);
});
