import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { PrerequisiteError } from '../runner/prerequisites';
import type { BackendConfig } from './backendConfig';

const SERVER_DIRECTORY = resolve(__dirname, '../../server');

/** Asks Poetry once, because each `poetry run` costs about a second. */
function findVirtualenvBinDirectory(): string {
  const result = spawnSync('poetry', ['env', 'info', '--path'], { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  if (result.error) throw new PrerequisiteError('Poetry is not on PATH. Install Poetry 2.2 or later.');

  const binDirectory = join(result.stdout.trim(), 'bin');
  if (!existsSync(join(binDirectory, 'daphne'))) {
    throw new PrerequisiteError("The server's packages are not installed. Run: poetry -C server install");
  }
  return binDirectory;
}

/** Returns the environment of a server process, with the server's virtualenv first on PATH. */
export function createServerEnvironment(config: BackendConfig): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PATH: [findVirtualenvBinDirectory(), process.env.PATH].join(delimiter),
    PYTHONPATH: [SERVER_DIRECTORY, __dirname].join(delimiter),
    PYTHONUNBUFFERED: '1',
    DJANGO_SETTINGS_MODULE: 'galpi_dev.settings',
    SECRET_KEY: 'development-only',
    ALLOWED_HOSTS: '*',
    PROXY_COUNT: '0',
    DATABASE_URL: config.databaseUrl,
    REDIS_URL: process.env.REDIS_URL ?? 'redis://localhost:6379/0',
    REDIS_KEY_PREFIX: config.redisKeyPrefix,
    EMAIL_URL: `smtp://127.0.0.1:${config.smtpPort}`,
    DEFAULT_FROM_EMAIL: 'Galpi <no-reply@galpi.test>',
    MEDIA_ROOT: join(config.dataDirectory, 'media'),
  };
}
