import { EventEmitter } from 'node:events';
import type { Clock } from '@galpi/mobile/src/services/services';
import type { AccountBackup } from './backupRecords';
import type { Schemas } from './responses';

export interface SignInMail {
  email: string;
  code: string;
}

export interface BackendOptions {
  clock: Clock;
  /** Receives what the real server would send by SMTP. */
  sendMail(mail: SignInMail): void;
}

interface SignInCode {
  code: string;
  expiresAt: number;
  resendAt: number;
  remainingAttempts: number;
  /** When each of the address's recent codes was sent, oldest first. */
  sendTimes: number[];
}

export interface ServedFile {
  bytes: Uint8Array;
  sha256: string;
}

/** Everything that the route modules share. */
export interface BackendState extends BackendOptions {
  accountsByEmail: Map<string, Schemas['Account']>;
  accountsByToken: Map<string, Schemas['Account']>;
  codesByEmail: Map<string, SignInCode>;
  papersById: Map<string, Schemas['Paper']>;
  filesByUrl: Map<string, ServedFile>;
  backupsByAccountId: Map<string, AccountBackup>;
  backupQuotaBytes: number;
  /** Emits each new backup revision, with the account id as the event name. */
  revisionEvents: EventEmitter;
}

export function createBackendState(options: BackendOptions): BackendState {
  return {
    ...options,
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    codesByEmail: new Map(),
    papersById: new Map(),
    filesByUrl: new Map(),
    backupsByAccountId: new Map(),
    backupQuotaBytes: 5 * 1024 ** 3,
    revisionEvents: new EventEmitter(),
  };
}
