import type { Server } from 'node:http';
import { type HttpBindings, serve, type ServerType } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { FakeBackend } from './createFakeBackend';
import { FAULTS } from './faults';
import { serveRevisionSocket } from './revisionSocket';

/** Serves `backend` over HTTP, with CORS for the browser preview and `PUT /fault/<name>` to switch faults. */
export function serveFakeBackend(backend: FakeBackend, address: { port: number; hostname?: string }): ServerType {
  const app = new Hono<{ Bindings: HttpBindings }>();
  app.use(cors({ origin: '*', exposeHeaders: ['ETag', 'Content-Range'] }));

  app.put('/fault/:name', (context) => {
    const fault = FAULTS.find((name) => name === context.req.param('name'));
    if (!fault) return context.text(`The fault must be one of: ${FAULTS.join(', ')}\n`, 400);
    backend.setFault(fault);
    return context.text(`Fault: ${fault}\n`);
  });

  app.all('*', (context) =>
    backend.fetch(context.req.raw).catch(() => {
      // The backend is offline, which a client sees as a dropped connection.
      context.env.incoming.socket.destroy();
      return context.body(null);
    }),
  );

  const server = serve({ ...address, fetch: app.fetch, overrideGlobalObjects: false });
  serveRevisionSocket(server as Server, backend.state);
  return server;
}
