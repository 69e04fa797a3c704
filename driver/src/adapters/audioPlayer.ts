import type { MediaSource } from './types';

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onFinish(): void;
  onError(error: Error): void;
}

export interface Playback {
  /** Stops the audio and frees the player. The listener is not called afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** Ducks other audio. Losing audio focus calls neither onFinish nor onError, so callers need a timeout. */
  play(source: MediaSource, listener: PlaybackListener): Playback;
}
