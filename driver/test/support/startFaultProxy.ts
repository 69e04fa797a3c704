import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';
import { ERROR_MESSAGES, SERVER_TIME_HEADER } from '@amberlane/contracts';

/**
 * - `lost_response`: the server handles each request, but the connection drops before the response.
 * - `stalled`: requests get no answer.
 * The WebSocket works only in `online`, `lost_response` and `server_error`.
 */
export type NetworkMode =
  'online' | 'offline' | 'lost_response' | 'server_error' | 'captive_portal' | 'stalled';

const WEBSOCKET_MODES: NetworkMode[] = ['online', 'lost_response', 'server_error'];

/** Starts a loopback proxy that forwards HTTP and WebSocket traffic to `serverUrl`, or injects a fault. */
export async function startFaultProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const webSockets = new Set<Duplex>();
  const stalledResponses: ServerResponse[] = [];
  const requestLog: string[] = [];
  let mode: NetworkMode = 'online';

  function forwardRequest(request: IncomingMessage, response: ServerResponse, isResponseLost: boolean) {
    const { url: path, method, headers } = request;
    const upstream = sendRequest({ hostname, port, path, method, headers }, (upstreamResponse) => {
      if (isResponseLost) return void upstreamResponse.resume().on('end', () => response.destroy());
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => {});
    });
    upstream.on('error', () => response.destroy());
    pipeline(request, upstream, () => {});
  }

  const proxy = createServer((request, response) => {
    requestLog.push(`${request.method} ${request.url}`);
    switch (mode) {
      case 'offline':
        return response.destroy();
      case 'stalled':
        return stalledResponses.push(response);
      case 'captive_portal':
        return response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Car park Wi-Fi</h1>');
      case 'server_error':
        return response
          .writeHead(503, { 'content-type': 'application/json', [SERVER_TIME_HEADER]: Date.now() })
          .end(JSON.stringify({ code: 'service_unavailable', message: ERROR_MESSAGES.service_unavailable }));
      default:
        return forwardRequest(request, response, mode === 'lost_response');
    }
  });

  proxy.on('upgrade', (request, socket) => {
    if (!WEBSOCKET_MODES.includes(mode)) return socket.destroy();
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    webSockets.add(socket);
    pipeline(socket, upstream, socket, () => webSockets.delete(socket));
  });

  function setMode(nextMode: NetworkMode) {
    mode = nextMode;
    for (const response of stalledResponses.splice(0)) response.destroy();
    if (!WEBSOCKET_MODES.includes(mode)) webSockets.forEach((socket) => socket.destroy());
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Each HTTP request as "METHOD /path", oldest first. */
    requestLog,
    getMode: () => mode,
    setMode,
    async close() {
      setMode('offline');
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
}
