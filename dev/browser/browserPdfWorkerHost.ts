import workerPage from '@galpi/mobile/assets/generated/pdfWorker.html';
import type { PdfWorkerHost } from '@galpi/mobile/src/platform/pdfWorkerHost';
import { Asset } from 'expo-asset';

const BRIDGE_SCRIPT = `<script>ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>`;

async function loadWorkerHtml(): Promise<string> {
  const response = await fetch(Asset.fromModule(workerPage).uri);
  return (await response.text()).replace('<body>', `<body>${BRIDGE_SCRIPT}`);
}

/** Stands in for the WebView with a sandboxed iframe, which Chromium also runs in a separate process. */
export function createBrowserPdfWorkerHost(): PdfWorkerHost {
  // Loaded at launch, because a device has the page without a network.
  const workerHtml = loadWorkerHtml();

  return {
    HostView: () => null,
    startWorker({ onMessage, onCrash }) {
      const frame = document.createElement('iframe');
      frame.sandbox.add('allow-scripts');
      frame.inert = true;
      frame.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; border: 0; opacity: 0';

      function handleMessage(event: MessageEvent<string>): void {
        if (event.source === frame.contentWindow) onMessage(event.data);
      }

      window.addEventListener('message', handleMessage);
      document.body.append(frame);
      workerHtml.then(
        (html) => (frame.srcdoc = html),
        (error) => onCrash(String(error)),
      );
      return {
        postMessage: (message) => frame.contentWindow?.postMessage(message, '*'),
        terminate() {
          window.removeEventListener('message', handleMessage);
          frame.remove();
        },
      };
    },
  };
}
