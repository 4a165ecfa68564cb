import { randomUUID } from 'expo-crypto';
import { openDatabase } from '../db/openDatabase';
import type { AppPlatform } from '../platform/appPlatform';
import { createAppEvents } from './appEvents';
import { hashBytes } from './hashBytes';
import { createInputActivity } from './inputActivity';
import type { Services } from './services';

export async function createServices({ fileStorage, secureStorage }: AppPlatform): Promise<Services> {
  return {
    database: await openDatabase(),
    fileStorage,
    secureStorage,
    pdfClient: {} as Services['pdfClient'],
    events: createAppEvents(),
    inputActivity: createInputActivity(),
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    hashBytes,
    reportError: (error) => console.error(error),
  };
}
