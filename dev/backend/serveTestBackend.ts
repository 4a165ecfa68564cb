import { runScript } from '../runner/prerequisites';
import { startTestBackend } from './testBackend';

runScript(async () => {
  const basePort = Number(process.argv[2]);
  if (!Number.isInteger(basePort)) throw new Error('Usage: serveTestBackend.ts BASE_PORT');

  const backend = await startTestBackend(basePort);
  console.log(`Test backend: ${backend.apiUrl}`);
  process.exitCode = await backend.exitCode;
});
