import { join, resolve } from 'node:path';
import { DEVELOPMENT_API_PORT } from '../developmentApiUrl';

const DATA_DIRECTORY = resolve(__dirname, '../.data');
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///galpi';
const DEVELOPMENT_SMTP_PORT = 8025;

/** The first of ten consecutive ports that the test servers listen on. */
export const TEST_BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 18080);

export interface BackendConfig {
  apiPort: number;
  smtpPort: number;
  databaseUrl: string;
  redisKeyPrefix: string;
  /** Holds the media files, the catalogue to import and the mailbox. */
  dataDirectory: string;
}

export function getDevelopmentConfig(): BackendConfig {
  return {
    apiPort: DEVELOPMENT_API_PORT,
    smtpPort: DEVELOPMENT_SMTP_PORT,
    databaseUrl: DATABASE_URL,
    redisKeyPrefix: 'galpi-development',
    dataDirectory: join(DATA_DIRECTORY, 'development'),
  };
}

/** Derives every name from `basePort`, so that a test run shares no data with development or with another run. */
export function getTestConfig(basePort: number): BackendConfig {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/galpi_test_${basePort}`;
  return {
    apiPort: basePort + 1,
    smtpPort: basePort + 9,
    databaseUrl: databaseUrl.href,
    redisKeyPrefix: `galpi-test-${basePort}`,
    dataDirectory: join(DATA_DIRECTORY, `test-${basePort}`),
  };
}

export function getMailboxPath(config: BackendConfig): string {
  return join(config.dataDirectory, 'mailbox.jsonl');
}

export function getApiUrl(config: BackendConfig): string {
  return `http://localhost:${config.apiPort}`;
}
