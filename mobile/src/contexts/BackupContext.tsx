import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { openRevisionSocket } from '../api/revisionSocket';
import { findRemoteChange } from '../db/repositories/remoteChangeRepository';
import { findSyncAccount } from '../db/repositories/syncAccountRepository';
import { BACKUP_KINDS } from '../domain/backup/backupRecord';
import type { RecordKind } from '../domain/recordKind';
import type { Services } from '../services/services';
import { type BackupState, type BackupStore, createBackupStore } from '../stores/backupStore';
import { createRequiredContext } from './createRequiredContext';
import { useDocumentRegistry } from './DocumentRegistryProvider';
import { usePlatform } from './PlatformContext';
import { useServices } from './ServicesContext';
import { useSetting, useSettingsStore } from './SettingsContext';

const [BackupContext, useBackupStore] = createRequiredContext<BackupStore>('BackupContext');

export function useBackupState<Value>(selectValue: (state: BackupState) => Value): Value {
  return useStore(useBackupStore(), selectValue);
}

/** Syncs now and whenever there may be something new, until the returned function is called. */
function startSyncTriggers(services: Services, store: BackupStore, apiUrl: string, token: string): () => void {
  const { syncNow, scheduleSync, cancelSync } = store.getState();

  function handleRecordsChanged(kinds: readonly RecordKind[]): void {
    if (BACKUP_KINDS.some((kind) => kinds.includes(kind))) scheduleSync();
  }

  /** A deletion on another device is applied only after the document has been closed. */
  function handleDocumentClosed({ documentId }: { documentId: string }): void {
    findRemoteChange(services.database, { kind: 'document', recordId: documentId })
      .then((change) => change && syncNow())
      .catch(services.reportError);
  }

  async function handleRevision(revision: number): Promise<void> {
    if (revision !== (await findSyncAccount(services.database))?.cursor) await syncNow();
  }

  services.events.on('recordsChanged', handleRecordsChanged);
  services.events.on('documentClosed', handleDocumentClosed);
  // Leaving the foreground counts too: the system suspends the app a few seconds later.
  const appStateSubscription = AppState.addEventListener('change', syncNow);
  const unsubscribeFromConnectivity = services.connectivityStore.subscribe(({ isOnline }) => {
    if (isOnline) void syncNow();
  });
  const closeSocket = openRevisionSocket(apiUrl, token, {
    onRevision: (revision) => handleRevision(revision).catch(services.reportError),
    // The 401 of this sync signs the user out.
    onTokenRefused: syncNow,
  });
  void syncNow();

  return () => {
    services.events.off('recordsChanged', handleRecordsChanged);
    services.events.off('documentClosed', handleDocumentClosed);
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    closeSocket();
    cancelSync();
  };
}

export function BackupProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const { apiUrl } = usePlatform();
  const documentRegistry = useDocumentRegistry();
  const [store] = useState(() => createBackupStore(services, settingsStore, documentRegistry));
  const token = useStore(services.sessionStore, (state) => state.session?.token);
  const isBackupOn = useSetting((settings) => settings.backupOn);

  useEffect(() => {
    if (apiUrl && token && isBackupOn) return startSyncTriggers(services, store, apiUrl, token);
  }, [services, store, apiUrl, token, isBackupOn]);

  return <BackupContext value={store}>{children}</BackupContext>;
}
