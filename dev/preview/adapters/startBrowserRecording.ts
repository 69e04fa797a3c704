import type { Recording } from '@amberlane/driver/src/adapters/audioRecorder';
import { encodeWav } from '@amberlane/contracts';
import { synthesizeChime } from '../../shared/synthesizeChime';
import { type AudioCapture, CAPTURE_SAMPLE_RATE_HZ, captureAudio } from '../audio/captureAudio';
import { createTemporaryFile } from './browserFileStore';

/** Keeps Talk usable on a computer that has no microphone or blocks it. */
function captureChime(maxDurationMs: number): AudioCapture {
  const startedAtMs = Date.now();
  return {
    getLevel: () => Math.random(),
    stop: async () =>
      synthesizeChime(Math.min(Date.now() - startedAtMs, maxDurationMs), CAPTURE_SAMPLE_RATE_HZ),
  };
}

export async function startBrowserRecording(maxDurationMs: number): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  const capture = stream ? captureAudio(stream, maxDurationMs) : captureChime(maxDurationMs);

  return {
    getInputLevel: capture.getLevel,
    async stop() {
      const samples = await capture.stop().catch(() => null);
      if (!samples) return null;
      const wavBlob = new Blob([encodeWav(samples, CAPTURE_SAMPLE_RATE_HZ)], { type: 'audio/wav' });
      const durationMs = Math.round((samples.length / CAPTURE_SAMPLE_RATE_HZ) * 1000);
      return { file: createTemporaryFile(wavBlob), durationMs };
    },
  };
}
