import which from 'which';
import { getApiUrl, getTestConfig, TEST_BASE_PORT } from '../../dev/backend/backendConfig';

export const BASE_PORT = TEST_BASE_PORT;

export const APP_URL = `http://localhost:${BASE_PORT}`;

export const BACKEND_CONFIG = getTestConfig(BASE_PORT);
export const API_URL = getApiUrl(BACKEND_CONFIG);

const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}

export const TABLET_VIEWPORT = { width: 1194, height: 834 };
export const PHONE_VIEWPORT = { width: 390, height: 844 };
