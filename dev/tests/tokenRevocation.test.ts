import { requestCode, signOut } from '@galpi/mobile/src/services/account/authentication';
import {
  REVOCATION_RETRY_INTERVAL_MS,
  revokeDiscardedTokens,
  startTokenRevocation,
} from '@galpi/mobile/src/services/account/tokenRevocation';
import { createFakeBackend } from '../fakeBackend/createFakeBackend';
import { createTestDevice, signInDevice, TEST_EMAIL } from './support/testDevice';

/** Signs out while the server is unreachable, then restarts the app. */
async function signOutOffline() {
  const backend = createFakeBackend({ sendMail: jest.fn() });
  const previousLaunch = await createTestDevice(backend.fetch);
  await signInDevice(previousLaunch, backend);
  backend.setFault('offline');
  await signOut(previousLaunch);
  backend.setFault('none');

  const fetch = jest.fn(backend.fetch);
  const device = await createTestDevice(fetch, { secureStorage: previousLaunch.secureStorage });
  jest.useFakeTimers();
  return { backend, fetch, device };
}

afterEach(() => jest.useRealTimers());

test('revokes the token at the next launch', async () => {
  const { backend, device } = await signOutOffline();

  startTokenRevocation(device);
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.state.accountsByToken.size).toBe(0);
});

test('revokes the token when the network returns', async () => {
  const { backend, device } = await signOutOffline();
  device.connectivityStore.setState({ isOnline: false });
  startTokenRevocation(device);

  device.connectivityStore.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.state.accountsByToken.size).toBe(0);
});

test('retries after a server error', async () => {
  const { backend, fetch, device } = await signOutOffline();
  fetch.mockResolvedValueOnce(new Response(null, { status: 500 }));

  startTokenRevocation(device);
  await jest.advanceTimersByTimeAsync(REVOCATION_RETRY_INTERVAL_MS);

  expect(backend.state.accountsByToken.size).toBe(0);
});

test.each([204, 401])('sends no further request after status %i', async (status) => {
  const { fetch, device } = await signOutOffline();
  fetch.mockResolvedValueOnce(new Response(null, { status }));

  startTokenRevocation(device);
  await jest.advanceTimersByTimeAsync(REVOCATION_RETRY_INTERVAL_MS);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('keeps a later session', async () => {
  const { backend, device } = await signOutOffline();
  await signInDevice(device, backend);

  await revokeDiscardedTokens(device);

  expect([...backend.state.accountsByToken.keys()]).toEqual([device.sessionStore.getState().session?.token]);
});

test('sends the token with no other request', async () => {
  const { fetch, device } = await signOutOffline();

  await requestCode(device, TEST_EMAIL, 'en');

  expect(fetch.mock.calls.map(([request]) => request.headers.get('Authorization'))).toEqual([null]);
});
