import { once } from 'node:events';
import { createServer } from 'node:net';

/** A missing tool, service or port. The message is one line that says what to do. */
export class PrerequisiteError extends Error {}

export async function assertPortsAreFree(ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new PrerequisiteError(`Port ${port} is in use. Stop the process that listens on it.`, { cause });
    }
    await once(server.close(), 'close');
  }
}

/** Runs the body of a script, and reports a PrerequisiteError without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exitCode = 1;
  });
}
