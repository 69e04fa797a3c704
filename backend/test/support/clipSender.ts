import { randomUUID } from 'node:crypto';
import type { SendClipRequest } from '@amberlane/contracts';
import { connectSocket } from './socketClient';
import type { TestServer } from './testServer';

/** Connects an on-duty driver, and returns the socket with a valid `clip:send` request. */
export async function connectClipSender(server: TestServer, baseUrl = server.url) {
  const { driver, token } = await server.createOnDutyDriver();
  const { url: audioUrl } = await server.createMedia({ ownerId: driver.id, kind: 'voice_clip' });
  const request: Required<SendClipRequest> = { id: randomUUID(), audioUrl, durationMs: 1000 };
  return { ...(await connectSocket(baseUrl, token)), request };
}
