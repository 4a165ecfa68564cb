import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { API_URL, BASE_PORT } from './environment';

/** Writes the production build of the browser preview. */
export async function exportPreview(outputDirectory: string) {
  await promisify(execFile)('npm', ['run', 'build:preview', '--', '--output-dir', outputDirectory], {
    cwd: resolve(__dirname, '../../dev'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1' },
  });
}

export async function servePreview(exportDirectory: string) {
  const server = createServer(sirv(exportDirectory, { single: true }));
  await once(server.listen(BASE_PORT, 'localhost'), 'listening');
  return server;
}
