import type { LocalFile, MediaSource } from '../media';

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

export interface RecordedAudio {
  file: LocalFile;
  durationMs: number;
}

export interface Recording {
  /** Returns the current microphone level, from 0 to 1. */
  getInputLevel(): number;
  /** Closes the microphone. Resolves to null when the recording failed. Call it exactly once. */
  stop(): Promise<RecordedAudio | null>;
}
