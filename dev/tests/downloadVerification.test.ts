import { listPaperCopies } from '@galpi/mobile/src/db/repositories/paperCopyRepository';
import { PaperUnavailableError } from '@galpi/mobile/src/services/papers/downloadErrors';
import { publishPaper, unpublishPaper } from '../fakeBackend/paperRoutes';
import { FIRST_RANGE, getStoredPath, SECOND_RANGE, setUpDownload, TWO_SEGMENT_FILE } from './support/downloadDevice';
import { buildPaperFile, buildPaperSource } from './support/testPapers';

function replaceBody(transformBody: (body: Uint8Array<ArrayBuffer>) => Uint8Array<ArrayBuffer>) {
  return async (response: Response) =>
    new Response(transformBody(new Uint8Array(await response.arrayBuffer())), response);
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['a short body', replaceBody((body) => body.slice(0, 10))],
  ['an empty body', replaceBody(() => new Uint8Array())],
  ['a corrupted body', replaceBody((body) => body.fill(0x20))],
  ['an empty 200 response', async () => new Response(null, { status: 200 })],
])('%s', (_description, damageResponse) => {
  test('yields the correct file when it occurs once', async () => {
    const { backend, fetchSecondSegment, runDownload } = await setUpDownload();
    fetchSecondSegment.mockImplementationOnce((request) => backend.fetch(request).then(damageResponse));

    expect((await runDownload())?.filePath).toBe(getStoredPath(TWO_SEGMENT_FILE));
  });

  test('yields an error and no document when it persists', async () => {
    const { backend, device, failures, fetchSecondSegment, runDownload } = await setUpDownload();
    fetchSecondSegment.mockImplementation((request) => backend.fetch(request).then(damageResponse));

    await runDownload();

    expect(failures).toHaveLength(1);
    expect((await listPaperCopies(device.database)).size).toBe(0);
  });
});

test('accepts the whole file in answer to a range request', async () => {
  const { requestedRanges, fetchSecondSegment, runDownload } = await setUpDownload();
  fetchSecondSegment.mockResolvedValueOnce(new Response(TWO_SEGMENT_FILE));

  expect((await runDownload())?.filePath).toBe(getStoredPath(TWO_SEGMENT_FILE));
  expect(requestedRanges).toEqual([FIRST_RANGE, SECOND_RANGE]);
});

test.each([
  ['the same size', TWO_SEGMENT_FILE.length],
  ['a smaller size', 500],
  ['a larger size', TWO_SEGMENT_FILE.length + 500],
])('downloads the new file when one of %s replaces it mid-download', async (_description, sizeBytes) => {
  const { backend, fetchSecondSegment, runDownload } = await setUpDownload();
  const newFile = buildPaperFile({ pageCount: 3, sizeBytes, padding: 'xyz' });
  fetchSecondSegment.mockImplementationOnce((request) => {
    publishPaper(backend.state, buildPaperSource('korean', newFile));
    return backend.fetch(request);
  });

  expect((await runDownload())?.filePath).toBe(getStoredPath(newFile));
});

test('reports a paper that was unpublished after the catalogue was cached', async () => {
  const { backend, failures, runDownload, expectNothingStored } = await setUpDownload();
  unpublishPaper(backend.state, 'korean');

  await runDownload();

  expect(failures).toEqual([expect.any(PaperUnavailableError)]);
  await expectNothingStored();
});
