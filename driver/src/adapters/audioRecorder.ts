import type { LocalFile, PermissionStatus } from './types';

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

export interface AudioRecorder {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves when audio is being captured. Capture ends by itself after `maxDurationMs`. */
  startRecording(maxDurationMs: number): Promise<Recording>;
}
