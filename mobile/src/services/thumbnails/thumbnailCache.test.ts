import { createTestNote } from '../../../test/fixtures';
import { addMemo } from '../../../test/libraryFixtures';
import { createTestServices } from '../../../test/testServices';
import { deleteDocuments, findDocument } from '../../db/repositories/documentRepository';
import { thumbnails } from '../../db/schema/thumbnails';
import { getItemAt } from '../../domain/collections';
import { INPUT_IDLE_DELAY_MS } from '../inputActivity';
import {
  createThumbnailCache,
  deleteOrphanedThumbnails,
  MAX_THUMBNAIL_COUNT,
  THUMBNAIL_DIRECTORY,
} from './thumbnailCache';

async function createCache(pageCount = 2) {
  const services = await createTestServices();
  const { document, pages } = await createTestNote(services, { pageCount });
  const renderImage = jest.fn(async () => Uint8Array.of(1));
  const { loadThumbnail } = createThumbnailCache(services);
  const loadPage = (index: number, signal?: AbortSignal) =>
    loadThumbnail({ page: getItemAt(pages, index), language: 'en', renderImage, signal });
  const listFiles = () => services.fileStorage.listFiles(THUMBNAIL_DIRECTORY);
  return { services, document, pages, renderImage, loadPage, listFiles };
}

afterEach(() => jest.useRealTimers());

test('does not render a page again when another page changes', async () => {
  const { services, pages, renderImage, loadPage } = await createCache();
  await loadPage(0);
  await addMemo(services, getItemAt(pages, 1), 'memo');
  await loadPage(0);
  expect(renderImage).toHaveBeenCalledTimes(1);
});

test('replaces the file of a page that changed', async () => {
  const { services, pages, loadPage, listFiles } = await createCache();
  const previousPath = await loadPage(0);
  await addMemo(services, getItemAt(pages, 0), 'memo');
  const path = await loadPage(0);
  expect(path).not.toBe(previousPath);
  expect(await listFiles()).toEqual([path]);
});

test("makes the first page's image the document's thumbPath", async () => {
  const { services, document, loadPage } = await createCache();
  const thumbPath = await loadPage(0);
  await loadPage(1);
  expect(await findDocument(services.database, document.id)).toEqual({ ...document, thumbPath });
});

test('renders nothing until pen input has ended', async () => {
  const { services, renderImage, loadPage } = await createCache();
  jest.useFakeTimers();
  services.inputActivity.recordInput();
  const pendingPath = loadPage(0);
  await jest.advanceTimersByTimeAsync(INPUT_IDLE_DELAY_MS - 1);
  expect(renderImage).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await pendingPath;
  expect(renderImage).toHaveBeenCalled();
});

test('does not render a page that left the screen while it was queued', async () => {
  const { renderImage, loadPage } = await createCache();
  const controller = new AbortController();
  const pendingPath = loadPage(0, controller.signal);
  controller.abort();
  await expect(pendingPath).rejects.toThrow('aborted');
  expect(renderImage).not.toHaveBeenCalled();
});

test('returns a cached image while other pages are rendering', async () => {
  const { renderImage, loadPage } = await createCache(4);
  const cachedPath = await loadPage(0);
  renderImage.mockReturnValue(new Promise(() => undefined));
  for (const index of [1, 2, 3]) void loadPage(index);
  expect(await loadPage(0)).toBe(cachedPath);
});

test('evicts the least recently used image that is not a first page', async () => {
  const { services, pages, loadPage, listFiles } = await createCache(MAX_THUMBNAIL_COUNT + 2);
  const firstPagePath = await loadPage(0);
  await loadPage(1);
  services.clock.advanceTime(1000);
  const newerRows = pages.slice(3).map(({ id }) => ({ pageId: id, path: id, usedAt: services.clock.getTime() }));
  await services.database.insert(thumbnails).values(newerRows);
  const newestPath = await loadPage(2);
  expect(await listFiles()).toEqual([firstPagePath, newestPath]);
});

test('deletes the images of a permanently deleted document', async () => {
  const { services, document, loadPage, listFiles } = await createCache();
  await loadPage(0);
  await deleteDocuments(services.database, [document.id]);
  await deleteOrphanedThumbnails(services);
  expect(await listFiles()).toEqual([]);
});
