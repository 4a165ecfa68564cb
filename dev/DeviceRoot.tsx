import { App } from '@galpi/mobile/App';
import { createDevicePlatform } from '@galpi/mobile/src/platform/device/createDevicePlatform';
import type { ReactNode } from 'react';

const platform = createDevicePlatform();

export default function DeviceRoot(): ReactNode {
  return <App platform={platform} />;
}
