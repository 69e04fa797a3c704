import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestPhone, type TestPhone, waitUntil } from '../support/startTestPhone';

const server = await startTestServer();
afterAll(server.close);

async function createOnDutyPhone() {
  return startTestPhone(server, (await server.createOnDutyDriver()).login);
}

async function recordClip(phone: TestPhone) {
  const { pushToTalk } = phone.account.talk;
  phone.adapters.audioRecorder.setDurationMs(3000);
  const press = pushToTalk.startPress();
  await waitUntil(() => expect(pushToTalk.store.getState().recording).not.toBeNull());
  pushToTalk.releasePress();
  await press;
}

async function recordFailedClip(phone: TestPhone) {
  const { sender } = phone.account.talk;
  await recordClip(phone);
  await waitUntil(() =>
    expect(Object.values(sender.statusByClipId.getState())).toMatchObject([{ state: 'failed' }]),
  );
  return sender.unsentClips.getState()[0];
}

function waitForNextClip(phone: TestPhone) {
  return new Promise((resolve) => phone.account.realtime.socket.once('clip:new', resolve));
}

describe('receiving', () => {
  it('plays a clip on a phone in the background', async () => {
    const [speaker, listener] = await Promise.all([createOnDutyPhone(), createOnDutyPhone()]);
    listener.adapters.appLifecycle.setActive(false);

    await Promise.all([waitForNextClip(listener), recordClip(speaker)]);

    expect(listener.account.talk.playbackQueue.store.getState().clip).toMatchObject({
      senderId: speaker.account.driverId,
      durationMs: 3000,
    });
  });

  it("does not play the driver's own clip", async () => {
    const speaker = await createOnDutyPhone();

    await Promise.all([waitForNextClip(speaker), recordClip(speaker)]);

    expect(speaker.adapters.audioPlayer.getPlayedSources()).toEqual([]);
  });

  it('does not play a clip while End duty is waiting to send', async () => {
    const [speaker, listener] = await Promise.all([createOnDutyPhone(), createOnDutyPhone()]);
    listener.setNetwork('server_error');
    await listener.account.duty.endDuty(1085);

    await Promise.all([waitForNextClip(listener), recordClip(speaker)]);

    expect(listener.adapters.audioPlayer.getPlayedSources()).toEqual([]);
  });

  it('stops a playing clip at End duty', async () => {
    const [speaker, listener] = await Promise.all([createOnDutyPhone(), createOnDutyPhone()]);
    await Promise.all([waitForNextClip(listener), recordClip(speaker)]);

    await listener.account.duty.endDuty(1085);

    expect(listener.adapters.audioPlayer.getActiveSources()).toEqual([]);
  });
});

describe('sending', () => {
  it('keeps a failed clip across a restart and sends it on retry', async () => {
    const phone = await createOnDutyPhone();
    phone.setNetwork('server_error');
    const { id } = await recordFailedClip(phone);
    phone.adapters.fileStore.purgeTemporaryFiles();
    await phone.restart();
    await phone.reconnect();

    const { sender } = phone.account.talk;
    await sender.sendClip(sender.unsentClips.getState()[0]);

    expect(await server.runSql('select id from voice_clips where id = $1', [id])).toEqual([{ id }]);
  });

  it('deletes the audio file of a discarded clip', async () => {
    const phone = await createOnDutyPhone();
    phone.setNetwork('server_error');
    const { id } = await recordFailedClip(phone);

    await phone.account.talk.sender.removeClip(id);

    expect(phone.adapters.fileStore.getSavedFileNames()).toEqual([]);
  });

  it('cancels a recording when the app leaves the foreground', async () => {
    const phone = await createOnDutyPhone();
    const press = phone.account.talk.pushToTalk.startPress();

    phone.adapters.appLifecycle.setActive(false);

    expect(await press).toBe('cancelled');
  });
});
