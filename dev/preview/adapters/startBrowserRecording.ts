import {
  type AudioCapture,
  CAPTURE_SAMPLE_RATE_HZ,
  captureAudio,
  createWavRecording,
} from '@amberlane/admin/src/services/captureAudio';
import type { AudioRecorder } from '@amberlane/driver/src/adapters/audioRecorder';
import { synthesizeChime } from '../../common/synthesizeChime';

/** Keeps Talk usable on a computer that has no microphone or blocks it. */
function captureChime(maxDurationMs: number): AudioCapture {
  const startedAtMs = Date.now();
  return {
    getLevel: () => Math.random(),
    stop: async () =>
      synthesizeChime(Math.min(Date.now() - startedAtMs, maxDurationMs), CAPTURE_SAMPLE_RATE_HZ),
  };
}

export const startBrowserRecording: AudioRecorder['startRecording'] = async (maxDurationMs) => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  return createWavRecording(stream ? captureAudio(stream, maxDurationMs) : captureChime(maxDurationMs));
};
