import debounce from 'lodash.debounce';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isApiError } from '../api/apiError';
import { findSyncAccount, resetSyncAccount } from '../db/repositories/syncAccountRepository';
import { runSync, type SyncProgress } from '../services/backup/runSync';
import { RecordChangedError } from '../services/backup/syncErrors';
import { classifySyncError, type SyncFailure } from '../services/backup/syncFailure';
import type { Services } from '../services/services';
import type { DocumentRegistry } from './documentRegistry';
import type { SettingsStore } from './settingsStore';

const EDIT_SYNC_DELAY_MS = 3000;
const MAX_EDIT_SYNC_DELAY_MS = 60_000;
const MIN_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 600_000;

export interface BackupState {
  isSyncing: boolean;
  /** Null until a run has records to transfer. */
  progress: SyncProgress | null;
  /** Why the last run failed. */
  failure: SyncFailure | null;
  usage: { usedBytes: number; quotaBytes: number } | null;
  /** Runs a sync after the one in progress. It does nothing unless the user is signed in with backup on. */
  syncNow(): Promise<void>;
  /** Runs a sync shortly after the last of a series of calls. */
  scheduleSync(): void;
  cancelSync(): void;
  /** Links the library to the signed-in account, and turns backup on. */
  enableBackup(): Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(
  services: Services,
  settingsStore: SettingsStore,
  { isDocumentOpen }: DocumentRegistry,
): BackupStore {
  const { database, sessionStore } = services;
  const enqueue = pLimit(1);
  const scheduleSync = debounce(syncNow, EDIT_SYNC_DELAY_MS, { maxWait: MAX_EDIT_SYNC_DELAY_MS });
  let abortController = new AbortController();
  let queuedSync: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  /** A network is often reported as connected a few seconds before requests succeed. */
  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(syncNow, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function recordFailure(error: unknown): void {
    const failure = classifySyncError(error);
    if (failure === 'unreachable' || failure === 'serverFailed') scheduleRetry();
    if (failure === 'unexpected') services.reportError(error);
    store.setState({ failure });
  }

  async function syncAccount(accountId: string, signal: AbortSignal): Promise<void> {
    if ((await findSyncAccount(database))?.accountId !== accountId) {
      // The library belongs to another account until the user confirms otherwise.
      settingsStore.setState({ backupOn: false });
      return;
    }
    const onProgress = (progress: SyncProgress): void => store.setState({ progress });
    const { recordErrors, ...usage } = await runSync(services, { accountId, signal, isDocumentOpen, onProgress });
    store.setState({ usage, failure: null });
    const failures = recordErrors.filter((error) => !(error instanceof RecordChangedError));
    failures.forEach(recordFailure);
    if (failures.length > 0) return;
    retryDelayMs = MIN_RETRY_DELAY_MS;
    if (recordErrors.length === 0) settingsStore.setState({ lastSyncAt: services.clock.getTime() });
    else void scheduleSync();
  }

  async function runQueuedSync(): Promise<void> {
    queuedSync = null;
    const { session } = sessionStore.getState();
    if (!session || !settingsStore.getState().backupOn) return;
    abortController = new AbortController();
    store.setState({ isSyncing: true });
    try {
      await syncAccount(session.account.id, abortController.signal);
    } catch (error) {
      if (isApiError(error, 'sync_epoch_mismatch')) void scheduleSync();
      else if (!isApiError(error, 'cancelled', 'not_authenticated')) recordFailure(error);
    } finally {
      store.setState({ isSyncing: false, progress: null });
    }
  }

  function syncNow(): Promise<void> {
    scheduleSync.cancel();
    queuedSync ??= enqueue(runQueuedSync);
    return queuedSync;
  }

  function cancelSync(): void {
    scheduleSync.cancel();
    clearTimeout(retryTimer);
    abortController.abort();
    store.setState({ failure: null, usage: null });
  }

  async function enableBackup(): Promise<void> {
    const account = sessionStore.getState().session?.account;
    if (!account) throw new Error('backup needs a session');
    if ((await findSyncAccount(database))?.accountId !== account.id) {
      const syncAccountFields = { accountId: account.id, email: account.email, syncEpoch: null };
      await database.runTransaction((transaction) => resetSyncAccount(transaction, syncAccountFields));
      settingsStore.setState({ lastSyncAt: null });
    }
    settingsStore.setState({ backupOn: true });
  }

  const store = createStore<BackupState>(() => ({
    isSyncing: false,
    progress: null,
    failure: null,
    usage: null,
    syncNow,
    scheduleSync,
    cancelSync,
    enableBackup: () => enqueue(enableBackup),
  }));
  // A run must never continue with the token of a later session.
  sessionStore.subscribe(cancelSync);
  return store;
}
