import { Asset } from 'expo-asset';
import { createRef, type ReactNode, type RefObject, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';
import workerPage from '../../../assets/generated/pdfWorker.html';
import type { PdfWorkerHost, PdfWorkerListeners } from '../pdfWorkerHost';

interface WorkerInstance extends PdfWorkerListeners {
  id: number;
  uri: string;
  webViewRef: RefObject<WebView | null>;
}

function WorkerWebView({ uri, webViewRef, onMessage, onCrash }: WorkerInstance): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      <WebView
        ref={webViewRef}
        source={{ uri }}
        allowFileAccess
        // The library opens any URL outside this list in the system browser, so the handler below does the refusing.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => onCrash(`page failed to load: ${nativeEvent.description}`)}
        onContentProcessDidTerminate={() => onCrash('WebView content process terminated')}
        onRenderProcessGone={() => onCrash('WebView render process terminated')}
      />
    </View>
  );
}

async function loadWorkerUri(): Promise<string> {
  const { localUri } = await Asset.fromModule(workerPage).downloadAsync();
  if (!localUri) throw new Error('the PDF worker asset has no localUri');
  return localUri;
}

export function createDevicePdfWorkerHost(): PdfWorkerHost {
  const store = createStore<{ instance: WorkerInstance | null }>(() => ({ instance: null }));
  let lastInstanceId = 0;

  function HostView(): ReactNode {
    const instance = useStore(store, (state) => state.instance);
    // Android unmounts the app when it recreates the activity, and the client would wait for the lost page to answer.
    useEffect(() => () => store.getState().instance?.onCrash('HostView was unmounted'), []);
    // Android cannot reuse a WebView whose process has ended, so each instance gets a new one.
    return instance && <WorkerWebView key={instance.id} {...instance} />;
  }

  return {
    HostView,
    startWorker(listeners) {
      lastInstanceId += 1;
      const id = lastInstanceId;
      const webViewRef = createRef<WebView>();
      let isTerminated = false;
      loadWorkerUri().then(
        (uri) => !isTerminated && store.setState({ instance: { ...listeners, id, uri, webViewRef } }),
        (error) => listeners.onCrash(String(error)),
      );
      return {
        postMessage: (message) => webViewRef.current?.postMessage(message),
        terminate() {
          isTerminated = true;
          store.setState({ instance: null });
        },
      };
    },
  };
}

const styles = StyleSheet.create({
  // The system suspends a WebView that has no size or is fully transparent.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
