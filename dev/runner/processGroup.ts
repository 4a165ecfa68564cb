import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

export interface ProcessGroup {
  /** Resolves when every process has exited: to 0 if the first to exit succeeded or was interrupted, otherwise to 1. */
  exitCode: Promise<number>;
  hasExited: () => boolean;
  findProcessId: (commandName: string) => number | undefined;
  stop: () => Promise<void>;
}

/** Runs `commands` side by side with prefixed output. When one exits, the others are stopped. */
export function startProcessGroup(
  commands: ConcurrentlyCommandInput[],
  outputOptions: { hide?: string[]; outputStream?: NodeJS.WriteStream } = {},
): ProcessGroup {
  const group = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    prefixColors: ['auto'],
    padPrefix: true,
    ...outputOptions,
  });
  // concurrently has already printed which process failed.
  const exitCode = group.result.then(
    () => 0,
    () => 1,
  );

  return {
    exitCode,
    hasExited: () => group.commands.some((command) => command.state !== 'started'),
    findProcessId: (commandName) => group.commands.find((command) => command.name === commandName)?.pid,
    async stop() {
      group.commands.forEach((command) => command.kill('SIGTERM'));
      await exitCode;
    },
  };
}
