import { readdir, readFile, rm } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@amberlane/contracts';
import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { MAX_UPLOADS_PER_MINUTE } from '../../src/routes/media';
import { getMediaPath, getUploadDirectory, toMediaId } from '../../src/services/mediaStorage';
import { runConcurrently } from '../support/concurrency';
import { createJpeg, createWav } from '../support/mediaSamples';
import { startPartialUpload } from '../support/partialUpload';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const { client, driver, token } = await server.createOnDutyDriver();

function uploadPhoto(content: Buffer) {
  return client.uploadFile('/media', content, { kind: 'expense_photo' });
}

function uploadClip(content: Buffer) {
  return client.uploadFile('/media', content, { kind: 'voice_clip' });
}

/**
 * Each fixture is a 1 s sine tone encoded by FFmpeg. aac-android.m4a imitates MediaRecorder's layout:
 * brand mp42, a 64-bit `mdat` size, and a trailing `moov` with a QuickTime-style `meta` box.
 */
function readAudioFixture(fileName: string) {
  return readFile(new URL(`../fixtures/${fileName}`, import.meta.url));
}

describe('POST /media with a photo', async () => {
  it('has written the file when it responds', async () => {
    const response = await uploadPhoto(await createJpeg({ width: 320 }));

    const filePath = getMediaPath(server.config.mediaDirectory, toMediaId(response.body.url));
    expect(await sharp(filePath).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
  });

  it('applies the EXIF orientation and drops the metadata', async () => {
    const photo = await sharp(await createJpeg({ width: 320, height: 240 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { body } = await uploadPhoto(photo);

    const { width, height, exif } = await sharp((await client.get(body.url)).content).metadata();
    expect({ width, height, exif }).toEqual({ width: 240, height: 320, exif: undefined });
  });

  it('converts a PNG to JPEG', async () => {
    const { body } = await uploadPhoto(
      await sharp(await createJpeg())
        .png()
        .toBuffer(),
    );

    const download = await client.get(body.url);

    expect(download.headers.get('content-type')).toBe('image/jpeg');
    expect((await sharp(download.content).metadata()).format).toBe('jpeg');
  });

  it.each([
    ['text', Buffer.from('not a photo')],
    ['an empty file', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', (await createJpeg()).subarray(0, 400)],
  ])('rejects %s', async (_name, content) => {
    const response = await uploadPhoto(content);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_image', field: 'file' } });
  });

  it('rejects a file over 15 MB', async () => {
    const response = await uploadPhoto(Buffer.alloc(MAX_UPLOAD_BYTES + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
  });

  it('rejects a photo over 50 megapixels', async () => {
    const response = await uploadPhoto(await createJpeg({ width: 7100, height: 7100 }));

    expect(response).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
  });

  it('answers 503 when the photo worker fails', async () => {
    vi.spyOn(server.photoNormalizer, 'normalizePhoto').mockRejectedValueOnce(new Error('worker exited'));

    const response = await uploadPhoto(await createJpeg());

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('does not let a driver upload an enrolment photo', async () => {
    const response = await client.uploadFile('/media', await createJpeg(), { kind: 'enrolment_photo' });

    expect(response).toMatchObject({ status: 422, body: { field: 'kind' } });
  });

  it('limits the uploads of each account separately', async () => {
    const other = await server.createOffDutyDriver();

    await runConcurrently(MAX_UPLOADS_PER_MINUTE, () => other.client.post('/media'));

    expect((await other.client.post('/media')).status).toBe(429);
    expect((await uploadPhoto(await createJpeg())).status).toBe(201);
  });
});

describe('POST /media with a clip', async () => {
  it.each([
    ['PCM WAV', 'audio/wav', createWav()],
    ['AAC with brand M4A', 'audio/mp4', await readAudioFixture('aac-ios.m4a')],
    ["AAC in Android's layout", 'audio/mp4', await readAudioFixture('aac-android.m4a')],
  ])('serves %s unchanged as %s', async (_name, contentType, content) => {
    const { body } = await uploadClip(content);

    const download = await client.get(body.url);

    expect(download.headers.get('content-type')).toBe(contentType);
    expect(download.content.equals(content)).toBe(true);
  });

  it.each([
    ['Opus in WebM', await readAudioFixture('opus.webm')],
    ['Opus in MP4', await readAudioFixture('opus.mp4')],
    ['a video with an AAC track', await readAudioFixture('video.mp4')],
    ['an unfinished recording', (await readAudioFixture('aac-android.m4a')).subarray(0, 1000)],
    ['a photo', await createJpeg()],
    ['an empty file', Buffer.alloc(0)],
  ])('rejects %s', async (_name, content) => {
    const response = await uploadClip(content);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_audio' } });
  });

  it.each([
    [300, 'clip_too_short'],
    [61_000, 'clip_too_long'],
  ])('rejects %i ms of audio', async (durationMs, code) => {
    const response = await uploadClip(createWav(durationMs));

    expect(response).toMatchObject({ status: 422, body: { code } });
  });

  it('measures the samples that a WAV contains, not those that its header claims', async () => {
    const response = await uploadClip(createWav(3000).subarray(0, 1000));

    expect(response.body.code).toBe('clip_too_short');
  });

  it('requires duty', async () => {
    const offDuty = await server.createOffDutyDriver();

    const response = await offDuty.client.uploadFile('/media', createWav(), { kind: 'voice_clip' });

    expect(response).toMatchObject({ status: 403, body: { code: 'not_on_duty' } });
  });
});

describe('the temporary file of an upload', async () => {
  function listTemporaryFiles() {
    return readdir(getUploadDirectory(server.config.mediaDirectory));
  }

  it.each([
    ['a stored photo', await createJpeg()],
    ['an invalid photo', Buffer.from('not a photo')],
    ['an oversized file', Buffer.alloc(MAX_UPLOAD_BYTES + 1)],
  ])('is removed after %s', async (_name, content) => {
    await uploadPhoto(content);

    await expect.poll(listTemporaryFiles).toEqual([]);
  });

  it('is removed when the client disconnects', async () => {
    const request = await startPartialUpload(`${server.url}/media`, token);
    await expect.poll(listTemporaryFiles).toHaveLength(1);

    request.destroy();

    await expect.poll(listTemporaryFiles).toEqual([]);
  });
});

describe('GET /media/:id', () => {
  it('serves a byte range', async () => {
    const media = await server.createMedia({ ownerId: driver.id, kind: 'voice_clip' });

    const response = await client.get(media.url, { range: 'bytes=0-3' });

    expect(response.status).toBe(206);
    expect(response.content.toString()).toBe('RIFF');
  });

  it('answers 416 for a range beyond the file', async () => {
    const media = await server.createMedia({ ownerId: driver.id, kind: 'voice_clip' });

    const response = await client.get(media.url, { range: 'bytes=9000000-' });

    expect(response).toMatchObject({ status: 416, body: { code: 'invalid_request' } });
  });

  it.each(['expense_photo', 'selfie', 'voice_clip'] as const)(
    "answers 404 for another driver's unsent %s",
    async (kind) => {
      const media = await server.createMedia({ ownerId: (await server.createDriver()).id, kind });

      const response = await client.get(media.url);

      expect(response.status).toBe(404);
    },
  );

  it.each(['expense_photo', 'selfie', 'voice_clip'] as const)(
    "serves a driver's %s to a dispatcher",
    async (kind) => {
      const media = await server.createMedia({ ownerId: driver.id, kind });
      const office = await server.createSignedInDispatcher();

      const response = await office.client.get(media.url);

      expect(response.status).toBe(200);
    },
  );

  it.each([
    ['break', 200],
    ['ended', 403],
  ] as const)('answers a listener in state %s with %i for a sent clip', async (state, status) => {
    const clip = await server.createVoiceClip({ senderId: driver.id });
    const listener = await server.createOnDutyDriver({ state });

    const response = await listener.client.get(clip.audioUrl);

    expect(response.status).toBe(status);
  });

  it('answers 404 when the file is missing from the disk', async () => {
    const media = await server.createMedia({ ownerId: driver.id, kind: 'expense_photo' });
    await rm(media.path);

    const response = await client.get(media.url);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
