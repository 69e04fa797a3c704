import { type ClientEvents, type ServerEvents, SOCKET_UNAUTHORIZED_MESSAGE } from '@amberlane/contracts';
import { io, type Socket } from 'socket.io-client';
import { authStore, clearToken } from './authStore';
import { queryClient } from './queryClient';

const RECONNECT_DELAY_MS = 3000;

export const socket: Socket<ServerEvents, ClientEvents> = io({
  autoConnect: false,
  transports: ['websocket'],
  auth: (sendAuth) => sendAuth({ token: authStore.getState().token }),
});

let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

/** The library does not reconnect after a handshake error or a disconnect by the server. */
function scheduleReconnect(): void {
  if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
}

function invalidateResources(...resourceNames: string[]): void {
  for (const name of resourceNames) void queryClient.invalidateQueries({ queryKey: [name] });
}

export function disconnectSocket(): void {
  socket.disconnect();
  clearTimeout(reconnectTimer);
}

socket.on('connect', () => void queryClient.invalidateQueries());
socket.on('disconnect', scheduleReconnect);
socket.on('connect_error', (error) => {
  if (error.message === SOCKET_UNAUTHORIZED_MESSAGE) clearToken();
  else scheduleReconnect();
});
socket.on('trip:changed', () => invalidateResources('trips', 'today'));
socket.on('expense:changed', () => invalidateResources('expenses', 'today'));
socket.on('presence', () => invalidateResources('vehicles', 'today'));
socket.on('duty:ended', () => invalidateResources('reports'));
