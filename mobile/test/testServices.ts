import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../src/api/apiClient';
import { ApiError } from '../src/api/apiError';
import { loadSessionStore } from '../src/api/sessionStore';
import { createAppEvents } from '../src/services/appEvents';
import { createInputActivity } from '../src/services/inputActivity';
import { createQuestionFinder } from '../src/services/questions/createQuestionFinder';
import type { Services } from '../src/services/services';
import { createFakePdfClient } from './fakePdfClient';
import { createMemoryFileStorage, createMemoryKeyValueStorage, hashBytesSync } from './memoryStorage';
import { createTestDatabase } from './testDatabase';

/** A clock that moves only when the test advances it. */
export function createTestClock(startTime = Date.UTC(2027, 0, 4, 9)) {
  let time = startTime;
  return {
    getTime: () => time,
    advanceTime(durationMs: number) {
      time += durationMs;
    },
  };
}

function createUnreachableApiClient(): ApiClient {
  const rejectRequest = () => Promise.reject(new ApiError('unreachable', 'test services have no backend'));
  return { sendRequest: rejectRequest, downloadFile: rejectRequest };
}

export async function createTestServices<Overrides extends Partial<Services>>(overrides = {} as Overrides) {
  const fileStorage = overrides.fileStorage ?? createMemoryFileStorage();
  const secureStorage = overrides.secureStorage ?? createMemoryKeyValueStorage();
  const pdfClient = overrides.pdfClient ?? createFakePdfClient({ fileStorage, secureStorage });
  const inputActivity = overrides.inputActivity ?? createInputActivity();
  const reportError = overrides.reportError ?? ((error: unknown) => console.error(error));
  return {
    database: overrides.database ?? (await createTestDatabase()),
    fileStorage,
    secureStorage,
    pdfClient,
    questionFinder: createQuestionFinder({ pdfClient, inputActivity, reportError }),
    apiClient: createUnreachableApiClient(),
    sessionStore: await loadSessionStore(secureStorage, console.error),
    connectivityStore: createStore(() => ({ isOnline: true })),
    events: createAppEvents(),
    inputActivity,
    clock: createTestClock(),
    createId: (): string => randomUUID(),
    hashBytes: async (bytes: Uint8Array) => hashBytesSync(bytes),
    reportError,
    ...overrides,
  };
}
