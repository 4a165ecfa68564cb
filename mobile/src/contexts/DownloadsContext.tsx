import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createRevalidationQuery } from '../stores/catalogueRevalidation';
import { createDownloadStore, type DownloadProgress, type DownloadStore } from '../stores/downloadStore';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [DownloadsContext, useDownloadStore] = createRequiredContext<DownloadStore>('DownloadsContext');

export { useDownloadStore };

/** Returns the progress of an unfinished download. `fileId` comes from `getPaperFileId`. */
export function useDownloadProgress(fileId: string): DownloadProgress | undefined {
  return useStore(useDownloadStore(), ({ progressByFileId }) => progressByFileId.get(fileId));
}

/** Resumes interrupted downloads at launch, on sign-in, in the foreground and when the network returns. */
export function DownloadsProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() => createDownloadStore(services));

  useEffect(() => {
    const resumeDownloads = (): void => void store.getState().resumeDownloads().catch(services.reportError);
    const unsubscribeFromSession = services.sessionStore.subscribe(resumeDownloads);
    const unsubscribeFromConnectivity = services.connectivityStore.subscribe(resumeDownloads);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resumeDownloads();
    });
    resumeDownloads();
    return () => {
      unsubscribeFromSession();
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  }, [services, store]);

  useEffect(() => {
    // Papers that backup restores need their answer keys before the Past papers screen is first opened.
    return services.sessionStore.subscribe(({ session }) => {
      if (session) void queryClient.prefetchQuery(createRevalidationQuery(services));
    });
  }, [queryClient, services]);

  return <DownloadsContext value={store}>{children}</DownloadsContext>;
}
