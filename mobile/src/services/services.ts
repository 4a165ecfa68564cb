import type { ApiClient } from '../api/apiClient';
import type { SessionStore } from '../api/sessionStore';
import type { Database } from '../db/database';
import type { PdfClient } from '../pdf/pdfClient';
import type { FileStorage } from '../platform/fileStorage';
import type { SecureStorage } from '../platform/secureStorage';
import type { AppEvents } from './appEvents';
import type { ConnectivityStore } from './connectivityStore';
import type { InputActivity } from './inputActivity';
import type { QuestionFinder } from './questions/questionFinder';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

/** The dependencies of the use cases. Each use case takes the ones that it needs as its first argument. */
export interface Services {
  database: Database;
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
  pdfClient: PdfClient;
  questionFinder: QuestionFinder;
  apiClient: ApiClient;
  sessionStore: SessionStore;
  connectivityStore: ConnectivityStore;
  events: AppEvents;
  inputActivity: InputActivity;
  clock: Clock;
  createId(): string;
  /** Returns the SHA-256 of `bytes` in lowercase hexadecimal. */
  hashBytes(bytes: Uint8Array): Promise<string>;
  /** Logs an error that has no better handler, such as the failure of background work. */
  reportError(error: unknown): void;
}
