import { spawnSync } from 'node:child_process';
import { runScript } from '../runner/prerequisites';
import { getDevelopmentConfig } from './backendConfig';
import { createServerEnvironment } from './serverEnvironment';

// Runs a Django management command against the development data.
runScript(async () => {
  const env = createServerEnvironment(getDevelopmentConfig());
  process.exitCode =
    spawnSync('python', ['-m', 'django', ...process.argv.slice(2)], { env, stdio: 'inherit' }).status ?? 1;
});
