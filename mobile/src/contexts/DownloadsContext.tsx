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

/** Resumes downloads and revalidates the catalogue at launch, on sign-in, in the foreground and on reconnection. */
export function DownloadsProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() => createDownloadStore(services));

  useEffect(() => {
    const { sessionStore, connectivityStore, reportError } = services;

    function updatePapers(): void {
      store.getState().resumeDownloads().catch(reportError);
      // Marking needs corrected keys, and those of papers that backup delivers, without a visit to Past papers.
      if (sessionStore.getState().session && connectivityStore.getState().isOnline) {
        void queryClient.prefetchQuery(createRevalidationQuery(services));
      }
    }

    const unsubscribeFromSession = sessionStore.subscribe(updatePapers);
    const unsubscribeFromConnectivity = connectivityStore.subscribe(updatePapers);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updatePapers();
    });
    updatePapers();
    return () => {
      unsubscribeFromSession();
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  }, [queryClient, services, store]);

  return <DownloadsContext value={store}>{children}</DownloadsContext>;
}
