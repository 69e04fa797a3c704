import { OFFICE_MEMBER_ID, SOCKET_UNAUTHORIZED_MESSAGE } from '@amberlane/contracts';
import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, it } from 'vitest';
import { connectSocket, type SocketClient } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);

function getMemberState(listener: SocketClient, memberId: string) {
  return listener
    .getEvents('presence')
    .at(-1)
    ?.members.find(({ id }) => id === memberId)?.state;
}

describe('the handshake', () => {
  it.each([undefined, 42, 'not a token'])('is refused with token %j', async (token) => {
    await expect(connectSocket(server.url, token)).rejects.toThrow(SOCKET_UNAUTHORIZED_MESSAGE);
  });

  it('is refused for a disabled account', async () => {
    const { driver, token } = await server.createOffDutyDriver();

    await server.updateDriver(driver.id, { active: false });

    await expect(connectSocket(server.url, token)).rejects.toThrow(SOCKET_UNAUTHORIZED_MESSAGE);
  });
});

describe('an open socket', () => {
  it('closes when the office disables the driver', async () => {
    const { driver, token } = await server.createOnDutyDriver();
    const { disconnectReason } = await connectSocket(server.url, token);

    await server.updateDriver(driver.id, { active: false });

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('closes when the driver signs in on a second phone', async () => {
    const { login, token } = await server.createOnDutyDriver();
    const { disconnectReason } = await connectSocket(server.url, token);

    await server.anonymousClient.post('/auth/login', login);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('closes when its dispatcher is disabled', async () => {
    const { dispatcher, token } = await server.createSignedInDispatcher();
    const { disconnectReason } = await connectSocket(server.url, token);

    await server.updateDispatcher(dispatcher.id, { active: false });

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it("closes when its dispatcher's token expires", async () => {
    const { dispatcher } = await server.createSignedInDispatcher();
    const claims = { sub: dispatcher.id, role: 'dispatcher', version: dispatcher.tokenVersion };
    const token = jwt.sign(claims, server.config.jwtKey, { expiresIn: '3s' });

    const { disconnectReason } = await connectSocket(server.url, token);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it("stays open when the office corrects the driver's name", async () => {
    const { driver, token } = await server.createOnDutyDriver();
    const { socket, waitForEvent } = await connectSocket(server.url, token);

    await server.updateDriver(driver.id, { fullName: 'Imran Q. Qureshi' });

    await waitForEvent('presence', ({ members }) => members.some(({ name }) => name === 'Imran Q. Qureshi'));
    expect(socket.connected).toBe(true);
  });
});

describe('presence', () => {
  async function connectListener() {
    return connectSocket(server.url, (await server.createOnDutyDriver()).token);
  }

  it('lists the state of every active driver on connect', async () => {
    const scenarios = [
      await server.createOnDutyDriver(),
      await server.createOnDutyDriver({ state: 'break' }),
      await server.createOffDutyDriver(),
      await server.createOffDutyDriver({ active: false }),
    ];

    const listener = await connectListener();

    expect(scenarios.map(({ driver }) => getMemberState(listener, driver.id))).toEqual([
      'online',
      'break',
      'off_duty',
      undefined,
    ]);
  });

  it("follows a colleague's break", async () => {
    const { client, driver, session } = await server.createOnDutyDriver();
    const listener = await connectListener();

    await client.post('/duty/break', { sessionId: session.id, action: 'start' });

    await expect.poll(() => getMemberState(listener, driver.id)).toBe('break');
  });

  it('shows the office as online only while a dispatcher is connected', async () => {
    const listener = await connectListener();
    const office = await connectSocket(server.url, (await server.createSignedInDispatcher()).token);
    await expect.poll(() => getMemberState(listener, OFFICE_MEMBER_ID)).toBe('online');

    office.socket.close();

    await expect.poll(() => getMemberState(listener, OFFICE_MEMBER_ID)).toBe('off_duty');
  });
});
