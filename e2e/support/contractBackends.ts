import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { test as baseTest } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';
import { receiveSignInCode } from '../../dev/backend/mailbox';
import { createFakeBackend } from '../../dev/fakeBackend/createFakeBackend';
import { publishPaper } from '../../dev/fakeBackend/paperRoutes';
import { serveFakeBackend } from '../../dev/fakeBackend/serveFakeBackend';
import { generateSamplePapers } from '../../dev/samplePapers/generateSamplePapers';
import type { paths } from '../../mobile/src/api/schema';
import { createEmailAddress } from './account';
import { API_URL, BACKEND_CONFIG } from './environment';

export const BACKEND_NAMES = ['django', 'fake'] as const;

export interface ContractBackend {
  url: string;
  /** Runs `requestCode`, and returns the code that the backend then delivers to `email`. */
  receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string>;
}

const DJANGO_BACKEND: ContractBackend = {
  url: API_URL,
  receiveCode: (email, sendRequest) => receiveSignInCode(BACKEND_CONFIG, email, sendRequest),
};

function createGuestClient(backend: ContractBackend) {
  return createClient<paths>({ baseUrl: backend.url });
}

export function requestCode(backend: ContractBackend, email: string) {
  return backend.receiveCode(email, () => createGuestClient(backend).POST('/auth/request-code', { body: { email } }));
}

/** Signs in as one more device of `email`. */
export async function createSignedInClient(backend: ContractBackend, email = createEmailAddress()) {
  const code = await requestCode(backend, email);
  const { data, error } = await createGuestClient(backend).POST('/auth/verify', { body: { email, code } });
  if (error) throw new Error(`sign-in as ${email} failed with ${error.code}`);
  return createClient<paths>({ baseUrl: backend.url, headers: { Authorization: `Token ${data.token}` } });
}

interface ContractFixtures {
  backendName: (typeof BACKEND_NAMES)[number];
  backend: ContractBackend;
  guest: Client<paths>;
  /** A client that is signed in to a new account. */
  student: Client<paths>;
}

/** A test against the backend that `test.use({ backendName })` selects. Both hold the sample papers. */
export const test = baseTest.extend<ContractFixtures, { fakeBackend: ContractBackend }>({
  backendName: ['django', { option: true }],
  fakeBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const codesByEmail = new Map<string, string>();
      const backend = createFakeBackend({ sendMail: ({ email, code }) => codesByEmail.set(email, code) });
      for (const source of await generateSamplePapers()) publishPaper(backend.state, source);
      const server = serveFakeBackend(backend, { hostname: '127.0.0.1', port: 0 });
      await once(server, 'listening');
      await provide({
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        async receiveCode(email, sendRequest) {
          await sendRequest();
          const code = codesByEmail.get(email);
          if (!code) throw new Error(`no code was sent to ${email}`);
          return code;
        },
      });
      server.close();
    },
    { scope: 'worker' },
  ],
  backend: ({ backendName, fakeBackend }, provide) => provide(backendName === 'fake' ? fakeBackend : DJANGO_BACKEND),
  guest: ({ backend }, provide) => provide(createGuestClient(backend)),
  student: async ({ backend }, provide) => provide(await createSignedInClient(backend)),
});
