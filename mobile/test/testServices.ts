import { randomUUID } from 'node:crypto';
import { createAppEvents } from '../src/services/appEvents';
import { createInputActivity } from '../src/services/inputActivity';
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

export async function createTestServices<Overrides extends Partial<Services>>(overrides = {} as Overrides) {
  const fileStorage = overrides.fileStorage ?? createMemoryFileStorage();
  const secureStorage = overrides.secureStorage ?? createMemoryKeyValueStorage();
  return {
    database: overrides.database ?? (await createTestDatabase()),
    fileStorage,
    secureStorage,
    pdfClient: createFakePdfClient({ fileStorage, secureStorage }),
    events: createAppEvents(),
    inputActivity: createInputActivity(),
    clock: createTestClock(),
    createId: (): string => randomUUID(),
    hashBytes: async (bytes: Uint8Array) => hashBytesSync(bytes),
    reportError: (error: unknown) => console.error(error),
    ...overrides,
  };
}
