import { createPdfClient } from '@galpi/mobile/src/pdf/createPdfClient';
import type { AppPlatform } from '@galpi/mobile/src/platform/appPlatform';
import { getDevelopmentApiUrl } from '../developmentApiUrl';
import { createBrowserFileExchange } from './browserFileExchange';
import { createBrowserFileStorage } from './browserFileStorage';
import { createBrowserPdfPageView } from './browserPdfPageView';
import { createBrowserPdfWorkerHost } from './browserPdfWorkerHost';
import { createBrowserSecureStorage } from './browserSecureStorage';
import { BrowserWebPageView } from './BrowserWebPageView';
import { captureBrowserView } from './captureBrowserView';
import { createFetchFileTransfer } from './fetchFileTransfer';

export function createBrowserPlatform(): AppPlatform {
  const fileStorage = createBrowserFileStorage();
  const secureStorage = createBrowserSecureStorage();
  const pdfWorkerHost = createBrowserPdfWorkerHost();
  return {
    apiUrl: getDevelopmentApiUrl(location.host),
    fileStorage,
    fileTransfer: createFetchFileTransfer(fileStorage, fetch),
    fileExchange: createBrowserFileExchange(),
    secureStorage,
    pdfWorkerHost,
    captureView: captureBrowserView,
    // Pages have a worker of their own, because on a device they never wait for the app's worker.
    PdfPageView: createBrowserPdfPageView(createPdfClient({ pdfWorkerHost, fileStorage, secureStorage })),
    WebPageView: BrowserWebPageView,
    applyAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
  };
}
