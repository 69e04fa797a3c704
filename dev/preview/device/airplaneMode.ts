// A page cannot switch its own network off, so this module wraps the three browser APIs that reach the server.
import { previewConfig } from '../previewConfig';
import { environmentStore } from './environmentStore';

const apiHost = new URL(previewConfig.apiUrl).host;
const disconnectCallbacks = new Set<() => void>();

/** Reaches the server in airplane mode too. For simulation code, never for the app. */
export const fetchUnrestricted = window.fetch.bind(window);

// Metro's hot-reload connection has another host and stays open.
function isApiUrl(url: string | URL): boolean {
  return new URL(url, window.location.href).host === apiHost;
}

function isAirplaneModeOn(): boolean {
  return environmentStore.getState().isAirplaneModeOn;
}

function trackConnection(connection: EventTarget, endEventName: string, disconnect: () => void): void {
  disconnectCallbacks.add(disconnect);
  connection.addEventListener(endEventName, () => disconnectCallbacks.delete(disconnect));
}

window.fetch = async (input, init) => {
  const url = input instanceof Request ? input.url : input;
  if (isAirplaneModeOn() && isApiUrl(url)) throw new TypeError('Failed to fetch');
  return fetchUnrestricted(input, init);
};

window.XMLHttpRequest = class extends XMLHttpRequest {
  private isApiRequest = false;

  override open(method: string, url: string | URL): void {
    this.isApiRequest = isApiUrl(url);
    super.open(method, url);
  }

  override send(body?: Document | XMLHttpRequestBodyInit | null): void {
    const failRequest = (): void => {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    };
    if (this.isApiRequest && isAirplaneModeOn()) {
      queueMicrotask(failRequest);
      return;
    }
    if (this.isApiRequest) trackConnection(this, 'loadend', failRequest);
    super.send(body);
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    // Socket.IO reports an exception from this constructor as a connection error.
    if (isAirplaneModeOn() && isApiUrl(url)) throw new DOMException('Airplane mode is on', 'NetworkError');
    super(url, protocols);
    if (isApiUrl(url)) trackConnection(this, 'close', () => this.close());
  }
};

environmentStore.subscribe(() => {
  if (isAirplaneModeOn()) disconnectCallbacks.forEach((disconnect) => disconnect());
});
