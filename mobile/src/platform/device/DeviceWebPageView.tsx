import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { isHttpsUrl } from '../../domain/lectureUrl';
import type { WebPageViewProps } from '../webPageView';

/** The web view hands a URL outside this list to another app, so all pass here and `isRequestAllowed` decides. */
const ORIGIN_WHITELIST = ['*'];

/** iOS also asks about the empty frames that video players create. */
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

function isRequestAllowed({ url }: { url: string }): boolean {
  return isHttpsUrl(url) || EMPTY_FRAME_URLS.includes(url);
}

/** Has no `onMessage` prop, without which the web view installs no bridge in the page. */
export function DeviceWebPageView({ url, title, onLoad, onError }: WebPageViewProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isRequestAllowed}
      allowFileAccess={false}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      // Android would load a pop-up player in a second, invisible web view that skips `isRequestAllowed`.
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsProtectedMedia
      allowsBackForwardNavigationGestures
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
