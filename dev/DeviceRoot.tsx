import { App } from '@galpi/mobile/App';
import { createDevicePlatform } from '@galpi/mobile/src/platform/device/createDevicePlatform';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { getDevelopmentApiUrl } from './developmentApiUrl';

const platform = { ...createDevicePlatform(), apiUrl: getDevelopmentApiUrl(Constants.expoConfig?.hostUri) };

export default function DeviceRoot(): ReactNode {
  return <App platform={platform} />;
}
