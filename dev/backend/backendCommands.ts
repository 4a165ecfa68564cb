import type { ConcurrentlyCommandInput } from 'concurrently';
import { basename } from 'node:path';
import { getMailboxPath, type BackendConfig } from './backendConfig';

const WORKER_COMMAND = 'celery --app config --quiet worker --pool solo --without-mingle --without-gossip';

/** Daphne on every interface, reloading on changes, with Celery and its scheduler. */
export function getDevelopmentCommands(config: BackendConfig, env: NodeJS.ProcessEnv): ConcurrentlyCommandInput[] {
  return createCommands(config, env, {
    api: `django runserver 0.0.0.0:${config.apiPort}`,
    worker: `${WORKER_COMMAND} --beat`,
  });
}

/** Daphne on the loopback interface, logging only warnings, with Celery. */
export function getTestCommands(config: BackendConfig, env: NodeJS.ProcessEnv): ConcurrentlyCommandInput[] {
  return createCommands(config, env, {
    api: `daphne --verbosity 0 --port ${config.apiPort} galpi_dev.asgi:application`,
    worker: WORKER_COMMAND,
  });
}

function createCommands(
  config: BackendConfig,
  env: NodeJS.ProcessEnv,
  commands: { api: string; worker: string },
): ConcurrentlyCommandInput[] {
  const handler = `galpi_dev.mail_sink.MailSink ${basename(getMailboxPath(config))}`;
  const mail = `aiosmtpd --nosetuid --listen 127.0.0.1:${config.smtpPort} --class ${handler}`;
  return Object.entries({ ...commands, mail }).map(([name, command]) => ({
    name,
    // Without exec, a signal ends the shell and its exit is reported before the process has stopped.
    // Console scripts would not run from this directory: Poetry can give them a relative interpreter path.
    command: `exec python -m ${command}`,
    env,
    cwd: config.dataDirectory,
  }));
}
