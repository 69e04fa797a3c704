import type { Server as HttpServer } from 'node:http';
import pLimit from 'p-limit';
import { Server, type ServerOptions } from 'socket.io';
import type { Dependencies } from '../dependencies';
import { ChangeListener } from './changeListener';
import { ChangeRelay } from './changeRelay';
import { publishOfficePresence } from './presence';
import { authenticateSocket, disconnectOnTokenExpiry, registerClientEvents } from './socketHandlers';
import { DISPATCHER_ROOM, type SocketServer } from './socketTypes';

/** Audio travels over HTTP, so a socket message holds only a token or a few ids. */
const MAX_MESSAGE_BYTES = 16_384;

export interface Realtime {
  /** Also closes the HTTP server, and resolves when its last connection has ended. */
  close(): Promise<void>;
}

export async function attachRealtime(
  httpServer: HttpServer,
  dependencies: Dependencies,
  socketOptions?: Partial<ServerOptions>,
): Promise<Realtime> {
  const { logger } = dependencies;
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    ...socketOptions,
  });
  const relay = new ChangeRelay(dependencies, io, enqueueTask);
  // One task at a time, so that events are emitted in commit order.
  const taskQueue = pLimit(1);

  /** Clients reconnect and refetch after a closed transport, which recovers any event that they missed. */
  function closeTransports(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  function enqueueTask(task: () => Promise<void> | undefined): void {
    taskQueue(task).catch((error: unknown) => {
      logger.error({ error }, 'Socket event was not delivered');
      closeTransports();
    });
  }

  const listener = new ChangeListener(dependencies, {
    onChange: (change) => enqueueTask(() => relay.relayChange(change)),
    onReconnect: () => {
      logger.info('LISTEN connection restored');
      closeTransports();
    },
  });

  function updateOfficePresence(): void {
    enqueueTask(
      () =>
        listener.client &&
        publishOfficePresence(listener.client, io.sockets.adapter.rooms.has(DISPATCHER_ROOM)),
    );
  }

  io.use(async (socket, next) => {
    const error = await authenticateSocket(dependencies, socket);
    // A socket that connects while the listener is down would miss events after its refetch.
    if (!error) await listener.waitUntilConnected();
    next(error);
  });

  io.on('connection', (socket) => {
    const { account } = socket.data;
    void socket.join(account.id);
    if (account.role === 'dispatcher') {
      void socket.join(DISPATCHER_ROOM);
      updateOfficePresence();
      socket.on('disconnect', updateOfficePresence);
    }
    disconnectOnTokenExpiry(socket);
    registerClientEvents(dependencies, socket);
    enqueueTask(() => relay.initializeSocket(socket));
  });

  await listener.connect();

  return {
    async close() {
      await io.close();
      await taskQueue(() => listener.close().finally(taskQueue.clearQueue));
    },
  };
}
