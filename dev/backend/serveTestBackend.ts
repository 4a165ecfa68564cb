import { runScript } from '../runner/prerequisites';
import { TEST_BASE_PORT } from './backendConfig';
import { startTestBackend } from './testBackend';

runScript(async () => {
  const backend = await startTestBackend(TEST_BASE_PORT);
  console.log(`Test backend: ${backend.apiUrl}`);
  process.exitCode = await backend.exitCode;
});
