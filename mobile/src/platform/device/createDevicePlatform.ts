import { Appearance } from 'react-native';
import type { AppPlatform } from '../appPlatform';
import { captureDeviceView } from './captureDeviceView';
import { createDeviceFileExchange } from './deviceFileExchange';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceFileTransfer } from './deviceFileTransfer';
import { createDevicePdfPageView } from './devicePdfPageView';
import { createDevicePdfWorkerHost } from './devicePdfWorkerHost';
import { createDeviceSecureStorage } from './deviceSecureStorage';
import { DeviceWebPageView } from './DeviceWebPageView';

export function createDevicePlatform(): AppPlatform {
  const fileStorage = createDeviceFileStorage();
  const secureStorage = createDeviceSecureStorage();
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? null,
    fileStorage,
    fileTransfer: createDeviceFileTransfer(),
    fileExchange: createDeviceFileExchange(),
    secureStorage,
    pdfWorkerHost: createDevicePdfWorkerHost(),
    captureView: captureDeviceView,
    PdfPageView: createDevicePdfPageView({ fileStorage, secureStorage }),
    WebPageView: DeviceWebPageView,
    applyAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
