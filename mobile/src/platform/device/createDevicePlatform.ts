import type { AppPlatform } from '../appPlatform';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceSecureStorage } from './deviceSecureStorage';

export function createDevicePlatform(): AppPlatform {
  return {
    fileStorage: createDeviceFileStorage(),
    secureStorage: createDeviceSecureStorage(),
    PdfPageView: () => null,
  };
}
