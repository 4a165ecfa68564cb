import type { AppPlatform } from '../appPlatform';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceFileTransfer } from './deviceFileTransfer';
import { createDeviceSecureStorage } from './deviceSecureStorage';
import { DeviceWebPageView } from './DeviceWebPageView';

export function createDevicePlatform(): AppPlatform {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? null,
    fileStorage: createDeviceFileStorage(),
    fileTransfer: createDeviceFileTransfer(),
    secureStorage: createDeviceSecureStorage(),
    PdfPageView: () => null,
    WebPageView: DeviceWebPageView,
  };
}
