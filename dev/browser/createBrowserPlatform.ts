import type { AppPlatform } from '@galpi/mobile/src/platform/appPlatform';
import { getDevelopmentApiUrl } from '../developmentApiUrl';
import { createBrowserFileStorage } from './browserFileStorage';
import { createBrowserSecureStorage } from './browserSecureStorage';
import { BrowserWebPageView } from './BrowserWebPageView';
import { createFetchFileTransfer } from './fetchFileTransfer';

export function createBrowserPlatform(): AppPlatform {
  const fileStorage = createBrowserFileStorage();
  return {
    apiUrl: getDevelopmentApiUrl(location.host),
    fileStorage,
    fileTransfer: createFetchFileTransfer(fileStorage, fetch),
    secureStorage: createBrowserSecureStorage(),
    PdfPageView: () => null,
    WebPageView: BrowserWebPageView,
  };
}
