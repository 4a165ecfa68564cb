import { App } from '@galpi/mobile/App';
import type { ReactNode } from 'react';
import { SampleLibraryLoader } from '../sampleLibrary/load/SampleLibraryLoader';
import { createBrowserPlatform } from './createBrowserPlatform';
import { exposeDatabaseQuery } from './exposeDatabaseQuery';
import { exposeDatabaseSeeding } from './exposeDatabaseSeeding';
import { prefetchPageFonts } from './prefetchPageFonts';
import { translateWheelEvents } from './translateWheelEvents';

// Benchmarks time the launch from here, because a device downloads neither the bundle nor CanvasKit.
performance.mark('bundle-loaded');

const platform = createBrowserPlatform();
prefetchPageFonts();
translateWheelEvents();
exposeDatabaseQuery();
exposeDatabaseSeeding();

export default function BrowserRoot(): ReactNode {
  const app = <App platform={platform} />;
  if (!process.env.EXPO_PUBLIC_SAMPLE_LIBRARY && !new URLSearchParams(location.search).has('sample-library'))
    return app;
  return (
    <SampleLibraryLoader createPlatform={createBrowserPlatform} origin={location.origin}>
      {app}
    </SampleLibraryLoader>
  );
}
