import { loadSessionStore } from '@galpi/mobile/src/api/sessionStore';
import { deleteAccount, requestCode, signOut, verifyCode } from '@galpi/mobile/src/services/account/authentication';
import { createMemoryKeyValueStorage } from '@galpi/mobile/test/memoryStorage';
import { createTestClock } from '@galpi/mobile/test/testServices';
import { createFakeBackend } from '../fakeBackend/createFakeBackend';
import { createTestDevice, signInDevice, TEST_EMAIL } from './support/testDevice';

async function setUpDevice() {
  const clock = createTestClock();
  const sendMail = jest.fn();
  const backend = createFakeBackend({ clock, sendMail });
  const fetch = jest.fn(backend.fetch);
  return { backend, fetch, sendMail, device: await createTestDevice(fetch, { clock }) };
}

test('restores the session from secure storage at the next launch', async () => {
  const { device, sendMail } = await setUpDevice();
  await requestCode(device, TEST_EMAIL, 'en');
  await verifyCode(device, TEST_EMAIL, sendMail.mock.lastCall[0].code);

  const sessionStore = await loadSessionStore(device.secureStorage, device.reportError);

  expect(sessionStore.getState().session?.account.email).toBe(TEST_EMAIL);
});

test('starts as a guest when the stored session is unreadable', async () => {
  const secureStorage = {
    ...createMemoryKeyValueStorage(),
    getItem: () => Promise.reject(new Error('cannot decrypt')),
  };

  const sessionStore = await loadSessionStore(secureStorage, jest.fn());

  expect(sessionStore.getState().session).toBeNull();
});

test('requests the mail in the language of the app', async () => {
  const { device, fetch } = await setUpDevice();

  await requestCode(device, TEST_EMAIL, 'ko');

  expect(fetch.mock.lastCall?.[0].headers.get('Accept-Language')).toBe('ko');
});

test('returns the remaining wait when a code was sent recently', async () => {
  const { device } = await setUpDevice();
  const { resendAt } = await requestCode(device, TEST_EMAIL, 'en');
  device.clock.advanceTime(18_000);

  expect(await requestCode(device, TEST_EMAIL, 'en')).toEqual({ email: TEST_EMAIL, isThrottled: true, resendAt });
});

test('signing out revokes the token on the server', async () => {
  const { backend, device } = await setUpDevice();
  await signInDevice(device, backend);

  await signOut(device);

  expect(backend.state.accountsByToken.size).toBe(0);
});

test('signs out while offline', async () => {
  const { backend, device } = await setUpDevice();
  await signInDevice(device, backend);
  backend.setFault('offline');

  await signOut(device);

  expect((await loadSessionStore(device.secureStorage, device.reportError)).getState().session).toBeNull();
});

test('starts as a guest after a sign-out that failed to delete the stored session', async () => {
  const { backend, device } = await setUpDevice();
  await signInDevice(device, backend);
  jest.spyOn(device.secureStorage, 'deleteItem').mockRejectedValueOnce(new Error('the keychain is locked'));

  await expect(signOut(device)).rejects.toThrow('the keychain is locked');

  expect((await loadSessionStore(device.secureStorage, device.reportError)).getState().session).toBeNull();
});

test('stays signed in when account deletion fails', async () => {
  const { backend, device } = await setUpDevice();
  await signInDevice(device, backend);
  backend.setFault('500');

  await expect(deleteAccount(device)).rejects.toMatchObject({ code: 'server_error' });

  expect(device.sessionStore.getState().session).not.toBeNull();
});
