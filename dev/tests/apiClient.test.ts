import { REQUEST_TIMEOUT_MS } from '@galpi/mobile/src/api/apiClient';
import { findDocument } from '@galpi/mobile/src/db/repositories/documentRepository';
import type { Services } from '@galpi/mobile/src/services/services';
import { createTestNote } from '@galpi/mobile/test/fixtures';
import { createFakeBackend } from '../fakeBackend/createFakeBackend';
import { createTestDevice, signInDevice } from './support/testDevice';

async function setUpDevice() {
  const backend = createFakeBackend();
  const fetch = jest.fn(backend.fetch);
  const device = await createTestDevice(fetch);
  await signInDevice(device, backend);
  return { backend, fetch, device };
}

function listPapers({ apiClient }: Services, signal?: AbortSignal) {
  return apiClient.sendRequest((api) => api.GET('/papers'), { signal });
}

function downloadFile({ apiClient }: Services, url = '/files/paper.pdf') {
  const { signal } = new AbortController();
  return apiClient.downloadFile({ url, headers: {}, destinationPath: 'body', signal, onProgress: jest.fn() });
}

/** Returns a response that delivers one byte every `intervalMs`. */
function createSlowResponse(byteCount: number, intervalMs: number) {
  let sentCount = 0;
  return new Response(
    new ReadableStream({
      async pull(controller) {
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        controller.enqueue(Uint8Array.of(0x20));
        sentCount += 1;
        if (sentCount === byteCount) controller.close();
      },
    }),
  );
}

afterEach(() => jest.useRealTimers());

test('times out after 15 seconds without a response', async () => {
  const { backend, device } = await setUpDevice();
  const onError = jest.fn();
  backend.setFault('timeout');
  jest.useFakeTimers();

  listPapers(device).catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test.each([listPapers, downloadFile])('times out when the body of %p stalls', async (sendRequest) => {
  const { fetch, device } = await setUpDevice();
  jest.useFakeTimers();
  fetch.mockResolvedValue(createSlowResponse(1, 2 * REQUEST_TIMEOUT_MS));

  const outcome = sendRequest(device).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test('lets a slow download run while bytes keep arriving', async () => {
  const { fetch, device } = await setUpDevice();
  jest.useFakeTimers();
  fetch.mockResolvedValue(createSlowResponse(4, REQUEST_TIMEOUT_MS - 1000));

  const download = downloadFile(device);
  await jest.advanceTimersByTimeAsync(4 * REQUEST_TIMEOUT_MS);

  expect((await download).status).toBe(200);
});

test.each([
  ['offline', 'unreachable'],
  ['500', 'server_error'],
] as const)('reports the %s fault as %s and stays signed in', async (fault, code) => {
  const { backend, device } = await setUpDevice();
  backend.setFault(fault);

  await expect(listPapers(device)).rejects.toMatchObject({ code });
  expect(device.sessionStore.getState().session).not.toBeNull();
});

test('reports the HTML error page of a proxy as a server error', async () => {
  const { fetch, device } = await setUpDevice();
  fetch.mockResolvedValue(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(listPapers(device)).rejects.toMatchObject({ code: 'server_error', status: 502 });
});

test('rejects with cancelled when the signal aborts', async () => {
  const { device } = await setUpDevice();
  const controller = new AbortController();

  const request = listPapers(device, controller.signal);
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test.each([listPapers, downloadFile])('a 401 from %p signs out and keeps local data', async (sendRequest) => {
  const { backend, device } = await setUpDevice();
  const { document } = await createTestNote(device);
  backend.setFault('401');

  await expect(sendRequest(device)).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(device.sessionStore.getState().session).toBeNull();
  expect(await findDocument(device.database, document.id)).toEqual(document);
});

test('a late 401 for an earlier token keeps the new session', async () => {
  const { backend, fetch, device } = await setUpDevice();
  fetch.mockImplementation(async () => {
    await signInDevice(device, backend, 'second@example.com');
    return new Response(null, { status: 401 });
  });

  await expect(listPapers(device)).rejects.toMatchObject({ status: 401 });

  expect(device.sessionStore.getState().session?.account.email).toBe('second@example.com');
});

test.each(['https://other.test/paper.pdf', '//other.test/paper.pdf', 'http://api.galpi.test/paper.pdf'])(
  'sends no request to the other origin of %s',
  async (url) => {
    const { fetch, device } = await setUpDevice();

    await expect(downloadFile(device, url)).rejects.toThrow('outside the API origin');

    expect(fetch).not.toHaveBeenCalled();
  },
);
