import { App } from '@galpi/mobile/App';
import { createDevicePlatform } from '@galpi/mobile/src/platform/device/createDevicePlatform';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { getDevelopmentApiUrl } from './developmentApiUrl';
import { SampleLibraryLoader } from './sampleLibrary/load/SampleLibraryLoader';

const platform = { ...createDevicePlatform(), apiUrl: getDevelopmentApiUrl(Constants.expoConfig?.hostUri) };

export default function DeviceRoot(): ReactNode {
  const app = <App platform={platform} />;
  if (!process.env.EXPO_PUBLIC_SAMPLE_LIBRARY) return app;
  return (
    <SampleLibraryLoader createPlatform={createDevicePlatform} origin={`http://${Constants.expoConfig?.hostUri}`}>
      {app}
    </SampleLibraryLoader>
  );
}
