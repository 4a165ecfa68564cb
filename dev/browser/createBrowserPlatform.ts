import type { AppPlatform } from '@galpi/mobile/src/platform/appPlatform';
import { createBrowserFileStorage } from './browserFileStorage';
import { createBrowserSecureStorage } from './browserSecureStorage';
import { BrowserWebPageView } from './BrowserWebPageView';

export function createBrowserPlatform(): AppPlatform {
  return {
    fileStorage: createBrowserFileStorage(),
    secureStorage: createBrowserSecureStorage(),
    PdfPageView: () => null,
    WebPageView: BrowserWebPageView,
  };
}
