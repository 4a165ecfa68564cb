import type { ConcurrentlyCommandInput } from 'concurrently';
import { resolve } from 'node:path';
import appConfig from '@galpi/mobile/app.json';

export const APP_PORT = 8081;

/** Serves the browser preview and, over the LAN, a development build. */
export const EXPO_COMMAND: ConcurrentlyCommandInput = {
  name: 'app',
  command: `expo start --dev-client --scheme ${appConfig.expo.scheme} --port ${APP_PORT}`,
  cwd: resolve(__dirname, '..'),
  // A development build needs no Expo account or service.
  env: { EXPO_OFFLINE: '1' },
  // Gives Expo the terminal, for its QR code and keyboard shortcuts.
  raw: true,
};
