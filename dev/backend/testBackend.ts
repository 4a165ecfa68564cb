import pWaitFor from 'p-wait-for';
import { startProcessGroup, type ProcessGroup } from '../runner/processGroup';
import { getTestCommands } from './backendCommands';
import { getApiUrl, getTestConfig, type BackendConfig } from './backendConfig';
import { prepareBackend, type PrepareOptions } from './prepareBackend';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export interface TestBackend extends ProcessGroup {
  apiUrl: string;
  config: BackendConfig;
  /** The environment in which the server's Python tools run against this backend. */
  env: NodeJS.ProcessEnv;
}

function isHealthy(apiUrl: string): Promise<boolean> {
  // The connection is refused until daphne listens.
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts daphne, Celery and the mail sink over a fresh database, and resolves when the API answers. */
export async function startTestBackend(
  basePort: number,
  options: Pick<PrepareOptions, 'writeCatalogue'> = {},
): Promise<TestBackend> {
  const config = getTestConfig(basePort);
  const apiUrl = getApiUrl(config);
  const env = await prepareBackend(config, { ...options, shouldReset: true });
  const processes = startProcessGroup(getTestCommands(config, env), { hide: ['mail'], outputStream: process.stderr });

  try {
    await pWaitFor(
      () => {
        if (processes.hasExited()) throw new Error(`The test backend exited before ${apiUrl} answered`);
        return isHealthy(apiUrl);
      },
      { interval: POLL_INTERVAL_MS, timeout: START_TIMEOUT_MS },
    );
  } catch (error) {
    await processes.stop();
    throw error;
  }
  return { ...processes, apiUrl, config, env };
}
