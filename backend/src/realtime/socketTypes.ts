import type { ClientEvents, ServerEvents } from '@amberlane/contracts';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Account } from '../services/tokens';

/** Holds every dispatcher's socket. Each socket is also in a room named by its account's id. */
export const DISPATCHER_ROOM = 'dispatchers';

interface SocketData {
  account: Account;
  token: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type AccountSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
