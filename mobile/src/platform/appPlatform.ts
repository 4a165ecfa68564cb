import type { ComponentType } from 'react';
import type { Settings } from '../domain/settings';
import type { FileExchange } from './fileExchange';
import type { FileStorage } from './fileStorage';
import type { FileTransfer } from './fileTransfer';
import type { PdfPageViewProps } from './pdfPageView';
import type { PdfWorkerHost } from './pdfWorkerHost';
import type { SecureStorage } from './secureStorage';
import type { ViewCapture } from './viewCapture';
import type { WebPageViewProps } from './webPageView';

/** The capabilities that need native code. The entry point passes an implementation to `App`. */
export interface AppPlatform {
  /** The server's address. Without one, only the local features work. */
  apiUrl: string | null;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  fileExchange: FileExchange;
  secureStorage: SecureStorage;
  pdfWorkerHost: PdfWorkerHost;
  captureView: ViewCapture;
  PdfPageView: ComponentType<PdfPageViewProps>;
  WebPageView: ComponentType<WebPageViewProps>;
  /** Themes what the system draws for the app, such as the keyboard, pickers and Android's navigation bar. */
  applyAppearance(appearance: Settings['appearance']): void;
}
