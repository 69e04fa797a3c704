import { type ClientEvents, type ServerEvents, SOCKET_UNAUTHORIZED_MESSAGE } from '@amberlane/contracts';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { type Credentials, REQUEST_TIMEOUT_MS } from './apiClient';
import type { ReadonlyStore } from './persistedStore';
import { createRetryTimer } from './retryTimer';

export interface Realtime {
  socket: Socket<ServerEvents, ClientEvents>;
  store: ReadonlyStore<{ isConnected: boolean }>;
  start(): void;
  stop(): void;
  /** Skips the remaining backoff delay. Does nothing while connected or stopped. */
  reconnect(): void;
}

export function createRealtime(apiUrl: string, credentials: Credentials): Realtime {
  const socket: Realtime['socket'] = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    // The library does not reconnect after a handshake error or a server disconnect, so retryTimer
    // handles every case.
    reconnection: false,
  });
  const store = createStore(() => ({ isConnected: false }));
  const retryTimer = createRetryTimer(connectSocket);
  let handshakeToken: string | null = null;
  let isStarted = false;

  async function connectSocket(): Promise<void> {
    handshakeToken = await credentials.loadToken();
    if (!isStarted || socket.connected) return;
    if (handshakeToken === null) return retryTimer.schedule();
    socket.auth = { token: handshakeToken };
    // disconnect() abandons an attempt that is still in progress.
    socket.disconnect().connect();
  }

  function reconnect(): void {
    retryTimer.reset();
    void connectSocket();
  }

  socket.on('connect', () => {
    retryTimer.reset();
    store.setState({ isConnected: true });
  });
  socket.on('disconnect', () => {
    store.setState({ isConnected: false });
    if (isStarted) retryTimer.schedule();
  });
  socket.on('connect_error', (error) => {
    if (error.message === SOCKET_UNAUTHORIZED_MESSAGE && handshakeToken !== null) {
      credentials.handleRejectedToken(handshakeToken);
    }
    if (isStarted) retryTimer.schedule();
  });

  return {
    socket,
    store,
    start() {
      isStarted = true;
      reconnect();
    },
    stop() {
      isStarted = false;
      retryTimer.reset();
      socket.disconnect();
    },
    reconnect,
  };
}
