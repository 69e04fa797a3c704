import { encodeWav } from '@amberlane/contracts';
import type { Recording } from '@amberlane/contracts/talk';

export const CAPTURE_SAMPLE_RATE_HZ = 16_000;

export interface AudioCapture {
  /** Returns the peak amplitude of the latest samples, from 0 to 1. */
  getLevel(): number;
  /** Closes the stream and resolves to its mono samples at CAPTURE_SAMPLE_RATE_HZ. */
  stop(): Promise<Float32Array>;
}

/** Browsers record Opus, which iPhones cannot play, so the recording is decoded to samples for a WAV file. */
export function captureAudio(stream: MediaStream, maxDurationMs: number): AudioCapture {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream);
  const recording = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', (event) => resolve(event.data));
  });
  const limitTimer = setTimeout(() => recorder.stop(), maxDurationMs);
  recorder.addEventListener('stop', () => {
    clearTimeout(limitTimer);
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
  });
  recorder.start();

  return {
    getLevel() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.max(...samples.map(Math.abs)));
    },
    async stop() {
      recorder.stop();
      const encodedBytes = await (await recording).arrayBuffer();
      if (encodedBytes.byteLength === 0) return new Float32Array();
      const decoder = new OfflineAudioContext({ length: 1, sampleRate: CAPTURE_SAMPLE_RATE_HZ });
      const audioBuffer = await decoder.decodeAudioData(encodedBytes);
      return audioBuffer.getChannelData(0).subarray(0, (maxDurationMs / 1000) * CAPTURE_SAMPLE_RATE_HZ);
    },
  };
}

/** The recorded file's `uri` is an object URL, which the caller revokes. */
export function createWavRecording(capture: AudioCapture): Recording {
  return {
    getInputLevel: capture.getLevel,
    async stop() {
      const samples = await capture.stop().catch(() => null);
      if (!samples) return null;
      const wavBlob = new Blob([encodeWav(samples, CAPTURE_SAMPLE_RATE_HZ)], { type: 'audio/wav' });
      const durationMs = Math.round((samples.length / CAPTURE_SAMPLE_RATE_HZ) * 1000);
      return { file: { uri: URL.createObjectURL(wavBlob), mimeType: wavBlob.type }, durationMs };
    },
  };
}
