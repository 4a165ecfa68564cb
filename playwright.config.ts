import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { API_URL, APP_URL, BASE_PORT, getLaunchOptions, TABLET_VIEWPORT } from './e2e/support/environment';

/** Set E2E_REUSE_SERVERS to run against servers that are already listening, such as a live Metro bundler. */
const shouldReuseServers = Boolean(process.env.E2E_REUSE_SERVERS);

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'Backend',
    command: 'npx tsx dev/backend/serveTestBackend.ts',
    url: `${API_URL}/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
  {
    name: 'Preview',
    command: `npm run build:preview && npx sirv dist --single --quiet --port ${BASE_PORT}`,
    cwd: 'dev',
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1' },
    port: BASE_PORT,
    timeout: 900_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: TABLET_VIEWPORT,
    locale: 'en-GB',
    hasTouch: true,
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: shouldReuseServers ? [] : webServers,
});
