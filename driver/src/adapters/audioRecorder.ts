import type { Recording } from '@amberlane/contracts/talk';
import type { PermissionStatus } from './types';

export type { RecordedAudio, Recording } from '@amberlane/contracts/talk';

export interface AudioRecorder {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves when audio is being captured. Capture ends by itself after `maxDurationMs`. */
  startRecording(maxDurationMs: number): Promise<Recording>;
}
