import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import type { ServerOptions } from 'socket.io';
import { ConfigurationError } from './config/environment';
import type { Dependencies } from './dependencies';
import { attachRealtime } from './realtime/socketServer';

/** Longer than a reverse proxy's idle timeout, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  port: number;
  /** Stops accepting connections and waits for requests in progress. The dependencies stay open. */
  close(): Promise<void>;
}

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`MEDIA_DIRECTORY must be a writable directory (${String(error)}).`);
  }
}

/** Serves `app` and Socket.IO on the configured host and port. */
export async function startHttpServer(
  dependencies: Dependencies,
  app: RequestListener,
  socketOptions?: Partial<ServerOptions>,
): Promise<RunningServer> {
  const { config } = dependencies;
  await prepareMediaDirectory(config.mediaDirectory);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const realtime = await attachRealtime(httpServer, dependencies, socketOptions);

  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await realtime.close();
    throw new ConfigurationError(
      `Cannot listen on HOST ${config.host}, PORT ${config.port} (${String(error)}).`,
    );
  }

  const { address, port } = httpServer.address() as AddressInfo;
  return {
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    port,
    async close() {
      // Node closes only the keep-alive connections that are idle at the moment of the call.
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await realtime.close();
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
