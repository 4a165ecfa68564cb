import type { AppPlatform } from '../appPlatform';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceSecureStorage } from './deviceSecureStorage';
import { DeviceWebPageView } from './DeviceWebPageView';

export function createDevicePlatform(): AppPlatform {
  return {
    fileStorage: createDeviceFileStorage(),
    secureStorage: createDeviceSecureStorage(),
    PdfPageView: () => null,
    WebPageView: DeviceWebPageView,
  };
}
