import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** Simulates outages of the PostgreSQL server at `databaseUrl` without affecting its other clients. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target.port, target.host), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    /** Closes every connection and refuses new ones. */
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    async restart() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    /** Leaves the current connections open, but discards what their clients send. */
    discardTraffic() {
      for (const socket of sockets) socket.unpipe().resume();
    },
  };
}
