import { randomUUID } from 'node:crypto';
import { voiceClipSchema } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { type ApiClient, listPageIds } from '../support/apiClient';
import { runConcurrently } from '../support/concurrency';
import { createWav } from '../support/mediaSamples';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

async function joinChannel<Scenario extends { client: ApiClient; token: string }>(scenario: Scenario) {
  const socketClient = await connectSocket(server.url, scenario.token);
  return {
    ...scenario,
    ...socketClient,
    async uploadClip(durationMs = 3000) {
      const { body } = await scenario.client.uploadFile('/media', createWav(durationMs), {
        kind: 'voice_clip',
      });
      return { id: randomUUID(), audioUrl: body.url, durationMs };
    },
    sendClip: (request: unknown) => socketClient.socket.emitWithAck('clip:send', request),
  };
}

async function createSender() {
  return joinChannel(await server.createOnDutyDriver({}, { fullName: 'Joseph Mathew' }));
}

describe('clip:send', () => {
  it.each(['online', 'break'] as const)('delivers the clip to a driver in state %s', async (state) => {
    const sender = await createSender();
    const listener = await joinChannel(await server.createOnDutyDriver({ state }));
    const request = await sender.uploadClip();

    const { clip } = await sender.sendClip(request);

    expect(clip).toMatchObject({
      ...request,
      senderId: sender.driver.id,
      senderName: 'Joseph Mathew',
      senderRole: 'driver',
    });
    expect(await listener.waitForEvent('clip:new')).toEqual(voiceClipSchema.parse(clip));
  });

  it("delivers a driver's clip to a dispatcher", async () => {
    const sender = await createSender();
    const office = await joinChannel(await server.createSignedInDispatcher());

    const { clip } = await sender.sendClip(await sender.uploadClip());

    expect(await office.waitForEvent('clip:new')).toEqual(clip);
  });

  it("delivers a dispatcher's clip to a driver", async () => {
    const office = await joinChannel(await server.createSignedInDispatcher({ fullName: 'Noura Haddad' }));
    const listener = await joinChannel(await server.createOnDutyDriver());

    await office.sendClip(await office.uploadClip());

    expect(await listener.waitForEvent('clip:new')).toMatchObject({
      senderName: 'Noura Haddad',
      senderRole: 'dispatcher',
    });
  });

  it('delivers clips in the order of sending', async () => {
    const sender = await createSender();
    const requests = await runConcurrently(5, () => sender.uploadClip());

    await Promise.all(requests.map(sender.sendClip));

    await expect.poll(() => sender.getEvents('clip:new')).toMatchObject(requests);
  });

  it('delivers nothing to a socket whose duty has ended', async () => {
    const sender = await createSender();
    const listener = await joinChannel(await server.createOnDutyDriver());
    await server.updateSession(listener.session.id, { state: 'ended' });

    await sender.sendClip(await sender.uploadClip());

    // Events arrive in commit order, so the clip would precede this one.
    await server.createTrip({ driverId: listener.driver.id });
    await listener.waitForEvent('trip:changed');
    expect(listener.getEvents('clip:new')).toEqual([]);
  });

  it('is rejected on a socket whose duty has ended', async () => {
    const sender = await createSender();
    const request = await sender.uploadClip();
    await server.updateSession(sender.session.id, { state: 'ended' });

    const { error } = await sender.sendClip(request);

    expect(error.code).toBe('not_on_duty');
  });

  it('delivers a resent clip once', async () => {
    const sender = await createSender();
    const [request, nextRequest] = [await sender.uploadClip(), await sender.uploadClip()];

    const [firstResult, resendResult] = await Promise.all(
      [request, request, nextRequest].map(sender.sendClip),
    );

    expect(resendResult).toEqual(firstResult);
    await expect.poll(() => sender.getEvents('clip:new')).toMatchObject([request, nextRequest]);
  });

  it('stores the measured duration, not the claimed one', async () => {
    const sender = await createSender();

    const { clip } = await sender.sendClip({ ...(await sender.uploadClip(2000)), durationMs: 9000 });

    expect(clip.durationMs).toBe(2000);
  });

  it('stores a recording with encoder padding as 60 s', async () => {
    const sender = await createSender();

    const { clip } = await sender.sendClip(await sender.uploadClip(60_400));

    expect(clip.durationMs).toBe(60_000);
  });

  it("rejects another driver's upload", async () => {
    const [sender, uploader] = [await createSender(), await createSender()];

    const { error } = await sender.sendClip(await uploader.uploadClip());

    expect(error).toMatchObject({ code: 'media_not_found', field: 'audioUrl' });
  });

  it('names the invalid field of a malformed request', async () => {
    const sender = await createSender();

    const { error } = await sender.sendClip({ id: randomUUID(), audioUrl: 'clip.m4a', durationMs: 3000 });

    expect(error).toMatchObject({ code: 'invalid_request', field: 'audioUrl' });
  });

  it('keeps working after an event without arguments', async () => {
    const sender = await createSender();
    sender.socket.emit('clip:send');

    const result = await sender.sendClip(await sender.uploadClip());

    expect(result).toHaveProperty('clip');
  });
});

describe('GET /clips', () => {
  it('returns the latest 50 clips, newest first', async () => {
    const { client, driver } = await server.createOnDutyDriver();
    await server.runSql('delete from voice_clips');
    const clips = await runConcurrently(51, (index) =>
      server.createVoiceClip({ senderId: driver.id, sentAt: getMinutesAgo(index) }),
    );

    const pages = await listPageIds(client, '/clips?');

    expect(pages).toEqual([clips.slice(0, 50).map(({ id }) => id)]);
  });

  it('requires duty', async () => {
    const { client } = await server.createOffDutyDriver();

    const response = await client.get('/clips');

    expect(response).toMatchObject({ status: 403, body: { code: 'not_on_duty' } });
  });
});
