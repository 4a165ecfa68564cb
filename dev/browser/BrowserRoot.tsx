import { App } from '@galpi/mobile/App';
import type { ReactNode } from 'react';
import { createBrowserPlatform } from './createBrowserPlatform';
import { exposeDatabaseQuery } from './exposeDatabaseQuery';
import { translateWheelEvents } from './translateWheelEvents';

const platform = createBrowserPlatform();
translateWheelEvents();
exposeDatabaseQuery();

export default function BrowserRoot(): ReactNode {
  return <App platform={platform} />;
}
