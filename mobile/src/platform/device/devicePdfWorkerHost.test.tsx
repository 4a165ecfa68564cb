import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { createDevicePdfWorkerHost } from './devicePdfWorkerHost';

jest.mock('../../../assets/generated/pdfWorker.html', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/worker.html' }) }) },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function startWorker() {
  const host = createDevicePdfWorkerHost();
  const listeners = { onMessage: jest.fn(), onCrash: jest.fn() };
  render(<host.HostView />);
  const handle = await act(async () => host.startWorker(listeners));
  return { host, handle, listeners, webView: screen.UNSAFE_getByType(WebView) };
}

test("passes the page's messages to the listener", async () => {
  const { webView, listeners } = await startWorker();

  fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });

  expect(listeners.onMessage).toHaveBeenCalledWith('ready');
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])('reports %s as a crash', async (eventName) => {
  const { webView, listeners } = await startWorker();

  fireEvent(webView, eventName, { nativeEvent: {} });

  expect(listeners.onCrash).toHaveBeenCalled();
});

test('reports the unmounting of its view as a crash', async () => {
  const { listeners } = await startWorker();

  screen.unmount();

  expect(listeners.onCrash).toHaveBeenCalled();
});

test('gives a restarted worker a new WebView', async () => {
  const { host, handle, listeners, webView } = await startWorker();

  await act(async () => {
    handle.terminate();
    host.startWorker(listeners);
  });

  expect(screen.UNSAFE_getByType(WebView) === webView).toBe(false);
});
