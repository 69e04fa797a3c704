import { uploadResponseSchema, type VoiceClip } from '@amberlane/contracts';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RecordedAudio } from '../../adapters/audioRecorder';
import { AppError, createConnectionError, createRuleError, getErrorMessage } from '../../utils/appError';
import type { AccountContext } from '../accountContext';
import { REQUEST_TIMEOUT_MS } from '../apiClient';
import { createPersistedStore, getStorageKey, type ReadonlyStore } from '../persistedStore';

const unsentClipSchema = z.object({
  id: z.string(),
  mimeType: z.string(),
  durationMs: z.number(),
  recordedAt: z.string(),
});
export type UnsentClip = z.infer<typeof unsentClipSchema>;

export type SendStatus = { state: 'sending' } | { state: 'failed'; message: string };

/** A clip stays on disk until the server acknowledges it. Only the driver retries: speech goes stale. */
export interface ClipSender {
  unsentClips: ReadonlyStore<UnsentClip[]>;
  /** A clip that was restored from storage has no status. */
  statusByClipId: ReadonlyStore<Partial<Record<string, SendStatus>>>;
  restore(): Promise<void>;
  /** Resolves when the clip is on disk, and sends it in the background. */
  addClip(audio: RecordedAudio): Promise<void>;
  sendClip(clip: UnsentClip): Promise<void>;
  removeClip(clipId: string): Promise<void>;
}

function getFileName(clipId: string): string {
  return `voice-clip-${clipId}`;
}

export function createClipSender(context: AccountContext, onSent: (clip: VoiceClip) => void): ClipSender {
  const { driverId, api, clock, realtime } = context;
  const { createUuid, fileStore, haptics, keyValueStore } = context.adapters;
  const unsentClips = createPersistedStore(
    keyValueStore,
    getStorageKey(driverId, 'unsent-clips'),
    z.array(unsentClipSchema),
    [],
  );
  const statusByClipId = createStore<Partial<Record<string, SendStatus>>>(() => ({}));
  // Keeps a short clip from overtaking a longer one that was recorded before it.
  const mutex = new Mutex();

  async function publishClip({ id, mimeType, durationMs }: UnsentClip): Promise<VoiceClip> {
    if (!realtime.socket.connected) throw createConnectionError();
    const uri = await fileStore.getFileUri(getFileName(id));
    if (uri === null) throw createRuleError('invalid_audio');

    const { url } = await api.upload(
      '/media',
      uploadResponseSchema,
      { uri, mimeType },
      { fields: { kind: 'voice_clip' } },
    );
    const result = await realtime.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck('clip:send', { id, audioUrl: url, durationMs })
      .catch(() => {
        // After a change of network the socket is dead, but looks connected until its ping timeout.
        realtime.socket.disconnect();
        throw createConnectionError();
      });
    if ('error' in result) throw new AppError('rejected', result.error.message, result.error);
    return result.clip;
  }

  async function removeClip(clipId: string): Promise<void> {
    await unsentClips.update((clips) => clips.filter(({ id }) => id !== clipId));
    statusByClipId.setState(({ [clipId]: _removedStatus, ...statuses }) => statuses, true);
    await fileStore.deleteFile(getFileName(clipId));
  }

  async function sendClip(clip: UnsentClip): Promise<void> {
    statusByClipId.setState({ [clip.id]: { state: 'sending' } });
    try {
      onSent(await mutex.runExclusive(() => publishClip(clip)));
      haptics.play('success');
      await removeClip(clip.id);
    } catch (error) {
      haptics.play('error');
      statusByClipId.setState({ [clip.id]: { state: 'failed', message: getErrorMessage(error) } });
    }
  }

  return {
    unsentClips,
    statusByClipId,
    restore: unsentClips.restore,
    async addClip({ file, durationMs }) {
      const clip = {
        id: createUuid(),
        mimeType: file.mimeType,
        durationMs,
        recordedAt: clock.getTimestamp(),
      };
      // Set before the clip is listed, so that it never appears as failed.
      statusByClipId.setState({ [clip.id]: { state: 'sending' } });
      await fileStore.saveFile(file, getFileName(clip.id));
      await unsentClips.update((clips) => [clip, ...clips]);
      void sendClip(clip);
    },
    sendClip,
    removeClip,
  };
}
