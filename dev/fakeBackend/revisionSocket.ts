import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { BackendState } from './backendState';
import { getAccountBackup } from './backupRoutes';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Serves the socket whose first message is a token, and which then receives the account's revisions. */
export function serveRevisionSocket(server: Server, state: BackendState): void {
  new WebSocketServer({ server, path: '/backup/socket' }).on('connection', (socket) => {
    socket.once('message', (token) => {
      const account = state.accountsByToken.get(String(token));
      if (!account) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
      const sendRevision = (revision: number): void => socket.send(String(revision));
      state.revisionEvents.on(account.id, sendRevision);
      socket.on('close', () => state.revisionEvents.off(account.id, sendRevision));
      sendRevision(getAccountBackup(state, account.id).revision);
    });
  });
}
