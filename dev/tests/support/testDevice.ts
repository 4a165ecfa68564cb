import { createApiClient } from '@galpi/mobile/src/api/apiClient';
import type { Services } from '@galpi/mobile/src/services/services';
import { createTestServices } from '@galpi/mobile/test/testServices';
import { createFetchFileTransfer } from '../../browser/fetchFileTransfer';
import { createSession } from '../../fakeBackend/accountRoutes';
import type { FakeBackend } from '../../fakeBackend/createFakeBackend';

export const TEST_EMAIL = 'student@example.com';

/** Returns the services of a signed-out device whose requests go to `fetch`. Wrap `backend.fetch` to inject faults. */
export async function createTestDevice<Overrides extends Partial<Services>>(
  fetch: FakeBackend['fetch'],
  overrides = {} as Overrides,
) {
  const services = await createTestServices(overrides);
  const apiClient = createApiClient({
    apiUrl: 'https://api.galpi.test',
    fetch,
    fileTransfer: createFetchFileTransfer(services.fileStorage, fetch),
    sessionStore: services.sessionStore,
    onSessionExpired: () => services.events.emit('sessionExpired'),
  });
  return { ...services, apiClient };
}

/** Gives the device a token without the exchange of a code. */
export async function signInDevice({ sessionStore }: Services, backend: FakeBackend, email = TEST_EMAIL) {
  await sessionStore.getState().startSession(createSession(backend.state, email));
}
