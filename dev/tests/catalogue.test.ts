import { findPastPaper } from '@galpi/mobile/src/db/repositories/pastPaperRepository';
import { loadCatalogue, refreshCatalogue } from '@galpi/mobile/src/services/papers/catalogue';
import { createFakeBackend } from '../fakeBackend/createFakeBackend';
import { publishPaper, unpublishPaper } from '../fakeBackend/paperRoutes';
import { createTestDevice, signInDevice } from './support/testDevice';
import { buildPaperFile, buildPaperSource } from './support/testPapers';

async function setUpCachedCatalogue() {
  const backend = createFakeBackend();
  const fetch = jest.fn(backend.fetch);
  const device = await createTestDevice(fetch);
  publishPaper(backend.state, buildPaperSource('korean'));
  await signInDevice(device, backend);
  await refreshCatalogue(device);
  return { backend, fetch, device };
}

test('revalidates an unchanged catalogue with its ETag', async () => {
  const { fetch, device } = await setUpCachedCatalogue();

  await refreshCatalogue(device);

  expect((await fetch.mock.results.at(-1)?.value).status).toBe(304);
  expect(await loadCatalogue(device)).toMatchObject([{ id: 'korean', isPublished: true }]);
});

test('keeps the answer key of a paper that is unpublished', async () => {
  const { backend, device } = await setUpCachedCatalogue();
  unpublishPaper(backend.state, 'korean');

  await refreshCatalogue(device);

  expect(await findPastPaper(device.database, 'korean')).toMatchObject({ isPublished: false, answerKey: [1, 3, 2] });
});

test('keeps the cache when a captive portal answers in place of the server', async () => {
  const { fetch, device } = await setUpCachedCatalogue();
  fetch.mockResolvedValue(new Response('<h1>Accept the Wi-Fi terms</h1>'));

  await expect(refreshCatalogue(device)).rejects.toMatchObject({ code: 'unreachable' });

  expect(await loadCatalogue(device)).toMatchObject([{ id: 'korean', isPublished: true }]);
});

test('lists 600 papers with the latest year first', async () => {
  const { backend, device } = await setUpCachedCatalogue();
  for (let index = 1; index < 600; index += 1) {
    publishPaper(backend.state, buildPaperSource(`paper-${index}`, buildPaperFile(), 2000 + (index % 25)));
  }

  await refreshCatalogue(device);

  const years = (await loadCatalogue(device)).map((paper) => paper.year);
  expect(years).toHaveLength(600);
  expect(years).toEqual([...years].sort((first, second) => second - first));
});
