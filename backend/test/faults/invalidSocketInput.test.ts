import { randomUUID } from 'node:crypto';
import { SOCKET_UNAUTHORIZED_MESSAGE } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { connectClipSender } from '../support/clipSender';
import { INVALID_VALUES, listEdgeValues, listFields, replaceField } from '../support/inputMutations';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const { socket, request } = await connectClipSender(server);

describe.each(listFields(request))('clip:send field $path.0', (field) => {
  async function getErrorCode(value: unknown) {
    const mutatedRequest = replaceField({ ...request, id: randomUUID() }, field.path, value);
    return (await socket.emitWithAck('clip:send', mutatedRequest)).error?.code;
  }

  it('rejects a NUL character, oversized text and an array of text', async () => {
    const errorCodes = await Promise.all(INVALID_VALUES.map(getErrorCode));

    expect(errorCodes).toEqual(INVALID_VALUES.map(() => 'invalid_request'));
  });

  it('has no server error for an edge value', async () => {
    const errorCodes = await Promise.all(listEdgeValues(field).map(getErrorCode));

    expect(errorCodes).not.toContain('internal_error');
  });
});

it.each([[null], [7], ['clip'], [[]], [Buffer.alloc(2)]])(
  'rejects the clip:send request %j',
  async (input) => {
    const result = await socket.emitWithAck('clip:send', input);

    expect(result.error.code).toBe('invalid_request');
  },
);

it.each(['unknown', 'error', 'clip:new', '__proto__'])('ignores an event named %s', async (eventName) => {
  const sender = await connectClipSender(server);

  sender.socket.emit(eventName, sender.request);

  expect(await sender.socket.emitWithAck('clip:send', sender.request)).toHaveProperty('clip');
});

it.each([
  ['an oversized message', `2["clip:send","${'x'.repeat(20_000)}"]`],
  ['truncated JSON', '2["clip:send",{'],
  ['an unknown packet type', '9'],
  ['an object as the event name', '2[{"toString":7}]'],
  ['unannounced binary data', Buffer.alloc(8)],
])('closes only the socket that sends %s', async (_description, packet) => {
  const sender = await connectClipSender(server);

  sender.socket.io.engine.send(packet);

  await sender.disconnectReason;
  expect(await socket.emitWithAck('clip:send', request)).toHaveProperty('clip');
});

it.each([['a\0b'], ['\ud83d'], ['a.b.c'], [{}], [['a']]])(
  'refuses a handshake with token %j',
  async (token) => {
    await expect(connectSocket(server.url, token)).rejects.toThrow(SOCKET_UNAUTHORIZED_MESSAGE);
  },
);
