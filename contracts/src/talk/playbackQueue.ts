import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaSource } from '../media';
import type { VoiceClip } from '../voiceClips';
import type { AudioPlayer, Playback } from './audio';

/** A clip whose position does not advance for this long has failed to load or lost audio focus. */
export const PLAYBACK_STALL_TIMEOUT_MS = 10_000;

export interface PlaybackState {
  clip: VoiceClip | null;
  positionMs: number;
  failedClipIds: string[];
}

/** Plays clips one at a time, in order. */
export interface PlaybackQueue {
  store: StoreApi<PlaybackState>;
  enqueueClip(clip: VoiceClip): void;
  /** Replaces the current clip. The rest of the queue follows it. */
  playClipNow(clip: VoiceClip): void;
  skipClip(): void;
  /** Stops playback until `resume`, which restarts an interrupted clip from its beginning. */
  suspend(): void;
  resume(): void;
  clear(): void;
}

interface PlaybackDependencies {
  audioPlayer: AudioPlayer;
  getMediaSource(mediaUrl: string): MediaSource;
  onPlayed(clipId: string): void;
}

export function createPlaybackQueue({
  audioPlayer,
  getMediaSource,
  onPlayed,
}: PlaybackDependencies): PlaybackQueue {
  const store = createStore<PlaybackState>(() => ({ clip: null, positionMs: 0, failedClipIds: [] }));
  let queuedClips: VoiceClip[] = [];
  let playback: Playback | null = null;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isSuspended = false;

  function stopPlayback(): void {
    clearTimeout(stallTimer);
    playback?.release();
    playback = null;
    store.setState({ clip: null, positionMs: 0 });
  }

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(failClip, PLAYBACK_STALL_TIMEOUT_MS);
  }

  function playNextClip(): void {
    stopPlayback();
    const clip = isSuspended ? undefined : queuedClips.shift();
    if (!clip) return;

    store.setState(({ failedClipIds }) => ({
      clip,
      failedClipIds: failedClipIds.filter((id) => id !== clip.id),
    }));
    restartStallTimer();
    playback = audioPlayer.play(getMediaSource(clip.audioUrl), {
      onProgress(positionMs) {
        if (positionMs <= store.getState().positionMs) return;
        restartStallTimer();
        store.setState({ positionMs });
      },
      onFinish: finishClip,
      onError: failClip,
    });
  }

  function finishClip(): void {
    const { clip } = store.getState();
    if (clip) onPlayed(clip.id);
    playNextClip();
  }

  function failClip(): void {
    const { clip, failedClipIds } = store.getState();
    if (clip) store.setState({ failedClipIds: [...failedClipIds, clip.id] });
    playNextClip();
  }

  return {
    store,
    enqueueClip(clip) {
      queuedClips.push(clip);
      if (!playback) playNextClip();
    },
    playClipNow(clip) {
      queuedClips = [clip, ...queuedClips.filter(({ id }) => id !== clip.id)];
      playNextClip();
    },
    skipClip: finishClip,
    suspend() {
      const { clip } = store.getState();
      if (clip) queuedClips.unshift(clip);
      isSuspended = true;
      stopPlayback();
    },
    resume() {
      isSuspended = false;
      if (!playback) playNextClip();
    },
    clear() {
      queuedClips = [];
      stopPlayback();
    },
  };
}
