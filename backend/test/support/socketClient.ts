import type { ServerEvents } from '@amberlane/contracts';
import { io } from 'socket.io-client';

type EventName = keyof ServerEvents;
type Payload<Name extends EventName> = Parameters<ServerEvents[Name]>[0];

/** Opens a socket that records every event and never reconnects. Rejects with the `connect_error`. */
export async function connectSocket(baseUrl: string, token: unknown) {
  const socket = io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events: { name: EventName; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const disconnectReason = new Promise<string>((resolve) => socket.once('disconnect', resolve));

  function getEvents<Name extends EventName>(name: Name): Payload<Name>[] {
    return events.filter((event) => event.name === name).map((event) => event.payload as Payload<Name>);
  }

  /** Resolves to the first matching payload, which may have arrived before the call. */
  async function waitForEvent<Name extends EventName>(
    name: Name,
    isMatch: (payload: Payload<Name>) => boolean = () => true,
  ): Promise<Payload<Name>> {
    const payload = getEvents(name).find(isMatch);
    if (payload) return payload;
    await new Promise((resolve) => socket.once<string>(name, resolve));
    return waitForEvent(name, isMatch);
  }

  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  await waitForEvent('presence');
  return { socket, getEvents, waitForEvent, disconnectReason };
}

export type SocketClient = Awaited<ReturnType<typeof connectSocket>>;
