import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { runScript } from '../runner/prerequisites';
import { TEST_BASE_PORT } from './backendConfig';
import { requestToken } from './requestToken';
import { startTestBackend, type TestBackend } from './testBackend';

const SCHEMA_PATH = resolve(__dirname, '../../server/openapi.yaml');
const CONFIG_PATH = resolve(__dirname, 'schemathesis.toml');

// signOut and deleteAccount revoke the token that they are called with, so each has a run of its own.
const OPERATION_FILTERS = [
  '--exclude-operation-id-regex=^(signOut|deleteAccount)$',
  '--include-operation-id=signOut',
  '--include-operation-id=deleteAccount',
];

async function runSchemathesis({ apiUrl, config, env }: TestBackend, operationFilter: string): Promise<boolean> {
  const token = await requestToken(config, 'schemathesis@example.com');
  const args = ['--config-file', CONFIG_PATH, 'run', SCHEMA_PATH, '--url', apiUrl, operationFilter];
  args.push('--header', `Authorization: Token ${token}`);
  const [exitCode] = await once(
    spawn('python', ['-m', 'schemathesis.cli', ...args], { env, cwd: config.dataDirectory, stdio: 'inherit' }),
    'exit',
  );
  return exitCode === 0;
}

runScript(async () => {
  const backend = await startTestBackend(TEST_BASE_PORT);
  try {
    for (const operationFilter of OPERATION_FILTERS) {
      const hasPassed = await runSchemathesis(backend, operationFilter);
      if (!hasPassed) process.exitCode = 1;
    }
  } finally {
    await backend.stop();
  }
});
