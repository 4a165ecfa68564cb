import { App } from '@galpi/mobile/App';
import type { ReactNode } from 'react';
import { createBrowserPlatform } from './createBrowserPlatform';

const platform = createBrowserPlatform();

export default function BrowserRoot(): ReactNode {
  return <App platform={platform} />;
}
