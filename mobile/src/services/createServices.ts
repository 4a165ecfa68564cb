import { randomUUID } from 'expo-crypto';
import { createApiClient } from '../api/apiClient';
import { loadSessionStore } from '../api/sessionStore';
import { openDatabase } from '../db/openDatabase';
import { createPdfClient } from '../pdf/createPdfClient';
import type { AppPlatform } from '../platform/appPlatform';
import { createAppEvents } from './appEvents';
import { createConnectivityStore } from './connectivityStore';
import { hashBytes } from './hashBytes';
import { createInputActivity } from './inputActivity';
import { createQuestionFinder } from './questions/createQuestionFinder';
import type { Services } from './services';

function reportError(error: unknown): void {
  console.error(error);
  // The console omits `cause`, which holds SQLite's reason for a failed query.
  if (error instanceof Error && error.cause) reportError(error.cause);
}

export async function createServices(platform: AppPlatform): Promise<Services> {
  const { apiUrl, fileStorage, fileTransfer, secureStorage } = platform;
  const [database, sessionStore] = await Promise.all([openDatabase(), loadSessionStore(secureStorage, reportError)]);
  const events = createAppEvents();
  const pdfClient = createPdfClient(platform);
  const inputActivity = createInputActivity();
  return {
    database,
    fileStorage,
    secureStorage,
    pdfClient,
    questionFinder: createQuestionFinder({ pdfClient, inputActivity, reportError }),
    apiClient: createApiClient({
      apiUrl,
      fetch,
      fileTransfer,
      sessionStore,
      onSessionExpired: () => events.emit('sessionExpired'),
    }),
    sessionStore,
    connectivityStore: createConnectivityStore(reportError),
    events,
    inputActivity,
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    hashBytes,
    reportError,
  };
}
