import { spawnSync } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { assertPortsAreFree, PrerequisiteError } from '../runner/prerequisites';
import { writeSamplePapers } from '../samplePapers/writeSamplePapers';
import { getMailboxPath, type BackendConfig } from './backendConfig';
import { createServerEnvironment } from './serverEnvironment';

export const ADMIN_LOGIN = { email: 'editor@galpi.test', password: 'galpi-editor' };

export interface PrepareOptions {
  /** Deletes the database, Redis keys and files of an earlier run. */
  shouldReset?: boolean;
  /** Writes the `catalogue.csv` and PDFs to import. Defaults to the sample papers. */
  writeCatalogue?: (outputDirectory: string) => Promise<void>;
}

/** Creates, migrates and seeds the database, and returns the environment of the server's processes. */
export async function prepareBackend(
  config: BackendConfig,
  { shouldReset = false, writeCatalogue = writeSamplePapers }: PrepareOptions = {},
): Promise<NodeJS.ProcessEnv> {
  await assertPortsAreFree([config.apiPort, config.smtpPort]);
  const env = createServerEnvironment(config);

  if (shouldReset) await rm(config.dataDirectory, { recursive: true, force: true });
  const catalogueDirectory = join(config.dataDirectory, 'catalogue');
  await mkdir(catalogueDirectory, { recursive: true });
  await writeCatalogue(catalogueDirectory);
  await writeFile(getMailboxPath(config), '');

  const args = ['-m', 'galpi_dev.prepare', '--catalogue', join(catalogueDirectory, 'catalogue.csv')];
  args.push('--admin', ADMIN_LOGIN.email, ADMIN_LOGIN.password);
  if (shouldReset) args.push('--reset');
  const result = spawnSync('python', args, { env, encoding: 'utf8' });
  if (result.error) throw result.error;
  if (result.status !== 0) throw new PrerequisiteError(result.stderr.trim());
  return env;
}
