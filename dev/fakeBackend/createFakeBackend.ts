import { Hono } from 'hono';
import { createAccountRoutes } from './accountRoutes';
import { type BackendOptions, type BackendState, createBackendState } from './backendState';
import { createBackupRoutes } from './backupRoutes';
import { createFaultMiddleware, type Fault } from './faults';
import { createPaperRoutes } from './paperRoutes';
import { createHttpError } from './responses';

export interface FakeBackend {
  state: BackendState;
  /** Handles a request in this process. Like `fetch`, it rejects while the fault is `offline`. */
  fetch(request: Request): Promise<Response>;
  setFault(fault: Fault): void;
}

/** Creates an in-memory implementation of the server's API. */
export function createFakeBackend({
  clock = { getTime: () => Date.now() },
  sendMail = ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
}: Partial<BackendOptions> = {}): FakeBackend {
  const state = createBackendState({ clock, sendMail });
  let activeFault: Fault = 'none';

  const app = new Hono();
  app.use(createFaultMiddleware(() => activeFault));
  app.route('/', createAccountRoutes(state));
  app.route('/', createPaperRoutes(state));
  app.route('/', createBackupRoutes(state));
  app.notFound(() => createHttpError(404, 'not_found').getResponse());

  return {
    state,
    async fetch(request) {
      if (activeFault === 'offline') throw new TypeError('the fake backend is offline');
      return app.fetch(request);
    },
    setFault(fault) {
      activeFault = fault;
    },
  };
}
