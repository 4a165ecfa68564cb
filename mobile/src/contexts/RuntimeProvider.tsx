import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { createThumbnailCache } from '../services/thumbnails/thumbnailCache';
import type { AppRuntime } from './appRuntime';
import { PlatformContext } from './PlatformContext';
import { PresentationProvider } from './PresentationProvider';
import { ServicesContext } from './ServicesContext';
import { SettingsContext } from './SettingsContext';
import { ThumbnailCacheContext } from './ThumbnailCacheContext';

export function RuntimeProvider({ runtime, children }: { runtime: AppRuntime; children: ReactNode }): ReactNode {
  const appearance = useStore(runtime.settingsStore, (settings) => settings.appearance);
  const language = useStore(runtime.settingsStore, (settings) => settings.language);
  const [thumbnailCache] = useState(() => createThumbnailCache(runtime.services));
  return (
    <PlatformContext value={runtime.platform}>
      <ServicesContext value={runtime.services}>
        <SettingsContext value={runtime.settingsStore}>
          <QueryClientProvider client={runtime.queryClient}>
            <PresentationProvider appearance={appearance} language={language}>
              <ThumbnailCacheContext value={thumbnailCache}>{children}</ThumbnailCacheContext>
            </PresentationProvider>
          </QueryClientProvider>
        </SettingsContext>
      </ServicesContext>
    </PlatformContext>
  );
}
