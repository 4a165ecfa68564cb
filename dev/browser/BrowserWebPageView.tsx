import type { WebPageViewProps } from '@galpi/mobile/src/platform/webPageView';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

const FRAME_STYLE = { flex: 1, border: 0, backgroundColor: 'white' };

export function BrowserWebPageView({ url, title, onLoad, onError }: WebPageViewProps): ReactNode {
  const reportFailure = useEffectEvent(onError);

  // An iframe fires `load` for its error page too, so a separate request detects an unreachable site.
  useEffect(() => {
    fetch(url, { method: 'HEAD', mode: 'no-cors' }).catch(() => reportFailure());
  }, [url]);

  return (
    <iframe
      title={title}
      src={url}
      sandbox="allow-scripts allow-same-origin allow-forms"
      allow="autoplay; encrypted-media; fullscreen"
      onLoad={onLoad}
      style={FRAME_STYLE}
    />
  );
}
