import {
  sendClipRequestSchema,
  type SendClipResult,
  SOCKET_UNAUTHORIZED_MESSAGE,
} from '@amberlane/contracts';
import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies';
import { parseInput, ServiceError, toServiceError } from '../services/serviceError';
import { findAccountByToken, getRemainingValidityMs } from '../services/tokens';
import { sendVoiceClip } from '../services/voiceClips';
import type { AccountSocket } from './socketTypes';

/** Resolves to the client's `connect_error`, or to undefined to accept the socket. */
export async function authenticateSocket(
  dependencies: Dependencies,
  socket: AccountSocket,
): Promise<Error | undefined> {
  const { token } = socket.handshake.auth;
  try {
    const account = typeof token === 'string' && (await findAccountByToken(dependencies, token));
    if (!account) return new Error(SOCKET_UNAUTHORIZED_MESSAGE);
    socket.data = { account, token };
    return undefined;
  } catch (error) {
    // The phone signs out on SOCKET_UNAUTHORIZED_MESSAGE, so an outage needs a different message.
    return new Error(toServiceError(error, dependencies.logger).code);
  }
}

/** An open socket receives clips without any further check of its token. */
export function disconnectOnTokenExpiry(socket: AccountSocket): void {
  const remainingMs = getRemainingValidityMs(socket.data.token);
  if (remainingMs === undefined) return;
  const timer = setTimeout(() => socket.disconnect(true), remainingMs);
  socket.on('disconnect', () => clearTimeout(timer));
}

async function handleClipSend(
  dependencies: Dependencies,
  token: string,
  input: unknown,
): Promise<SendClipResult> {
  try {
    const account = await findAccountByToken(dependencies, token);
    if (!account) throw new ServiceError('unauthorized');
    return { clip: await sendVoiceClip(dependencies, account, parseInput(sendClipRequestSchema, input)) };
  } catch (error) {
    return { error: toServiceError(error, dependencies.logger).toResponse() };
  }
}

export function registerClientEvents(dependencies: Dependencies, socket: AccountSocket): void {
  // Stores a sender's clips in the order of their arrival.
  const enqueue = pLimit(1);
  // The arguments are untrusted: a client can omit the request or the acknowledgement callback.
  socket.on('clip:send', async (...eventArguments: unknown[]) => {
    const result = await enqueue(() => handleClipSend(dependencies, socket.data.token, eventArguments[0]));
    const acknowledge = eventArguments.at(-1);
    if (typeof acknowledge === 'function') acknowledge(result);
  });
}
