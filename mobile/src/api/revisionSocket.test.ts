import { openRevisionSocket } from './revisionSocket';

interface FakeSocket {
  url: string;
  send: jest.Mock;
  close(): void;
  onopen?(): void;
  onclose?(event: { code: number }): void;
}

function openSocket() {
  const sockets: FakeSocket[] = [];
  globalThis.WebSocket = jest.fn((url: string) => {
    const socket: FakeSocket = { url, send: jest.fn(), close: () => socket.onclose?.({ code: 1000 }) };
    sockets.push(socket);
    return socket;
  }) as unknown as typeof WebSocket;
  const listener = { onRevision: jest.fn(), onTokenRefused: jest.fn() };
  return { sockets, listener, closeSocket: openRevisionSocket('https://api.galpi.test', 'token', listener) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token as the first message, not in the URL', () => {
  const [socket] = openSocket().sockets;
  socket?.onopen?.();
  expect([socket?.url, socket?.send.mock.calls]).toEqual(['wss://api.galpi.test/backup/socket', [['token']]]);
});

test('reconnects after the connection drops', () => {
  const { sockets } = openSocket();
  sockets[0]?.onclose?.({ code: 1006 });
  jest.runAllTimers();
  expect(sockets).toHaveLength(2);
});

test('does not reconnect after it is closed', () => {
  const { sockets, closeSocket } = openSocket();
  closeSocket();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});

test('reports a refused token', () => {
  const { sockets, listener } = openSocket();
  sockets[0]?.onclose?.({ code: 4401 });
  expect(listener.onTokenRefused).toHaveBeenCalled();
});
