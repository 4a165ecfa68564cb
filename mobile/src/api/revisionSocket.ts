const MIN_RECONNECTION_DELAY_MS = 2000;
const MAX_RECONNECTION_DELAY_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export interface RevisionListener {
  /** Receives the backup's revision after connecting and after every commit. */
  onRevision(revision: number): void;
  onTokenRefused(): void;
}

/** Keeps a socket to the server open, and returns the function that closes it. */
export function openRevisionSocket(apiUrl: string, token: string, listener: RevisionListener): () => void {
  const url = new URL('/backup/socket', apiUrl).href.replace(/^http/, 'ws');
  let reconnectionDelayMs = MIN_RECONNECTION_DELAY_MS;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: WebSocket;

  function connectSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(token);
    socket.onmessage = (event) => {
      reconnectionDelayMs = MIN_RECONNECTION_DELAY_MS;
      listener.onRevision(Number(event.data));
    };
    socket.onclose = (event) => {
      if (event.code === UNAUTHENTICATED_CLOSE_CODE) listener.onTokenRefused();
      reconnectionTimer = setTimeout(connectSocket, reconnectionDelayMs);
      reconnectionDelayMs = Math.min(2 * reconnectionDelayMs, MAX_RECONNECTION_DELAY_MS);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectionTimer);
    socket.onclose = null;
    socket.close();
  };
}
