import { encodeWav } from '@amberlane/contracts';
import type { AudioRecorder } from '../../../src/adapters/audioRecorder';
import type { FakeFileStore } from './createFakeFileStore';
import { createFakePermission } from './createFakePermission';

const SAMPLE_RATE_HZ = 8000;

/** Records silence as a valid WAV file. Its duration follows Date.now() unless setDurationMs was called. */
export function createFakeAudioRecorder(fileStore: FakeFileStore) {
  const permission = createFakePermission();
  let isRecording = false;
  let inputLevel = 0.5;
  let fixedDurationMs: number | null = null;
  let failingStep: 'start' | 'stop' | null = null;
  let readiness = Promise.resolve();

  function createSilentFile(durationMs: number) {
    const samples = new Float32Array(Math.round((durationMs / 1000) * SAMPLE_RATE_HZ));
    return fileStore.createTemporaryFile(encodeWav(samples, SAMPLE_RATE_HZ), 'audio/wav');
  }

  const startRecording: AudioRecorder['startRecording'] = async (maxDurationMs) => {
    await readiness;
    if (permission.store.getState().status !== 'granted') throw new Error('Microphone permission is missing');
    if (isRecording) throw new Error('startRecording was called before the previous recording stopped');
    if (failingStep === 'start') throw new Error('Simulated recorder failure');
    isRecording = true;
    const startedAtMs = Date.now();

    return {
      getInputLevel: () => inputLevel,
      async stop() {
        if (!isRecording) throw new Error('stop was called twice');
        isRecording = false;
        if (failingStep === 'stop') return null;
        const durationMs = Math.min(fixedDurationMs ?? Date.now() - startedAtMs, maxDurationMs);
        return { file: createSilentFile(durationMs), durationMs };
      },
    };
  };

  return {
    ...permission,
    startRecording,

    isRecording: () => isRecording,
    setInputLevel(level: number) {
      inputLevel = level;
    },
    setDurationMs(durationMs: number | null) {
      fixedDurationMs = durationMs;
    },
    setFailingStep(step: 'start' | 'stop' | null) {
      failingStep = step;
    },
    /** Keeps startRecording pending until the returned function is called. */
    blockStart() {
      let unblockStart = () => {};
      readiness = new Promise((resolve) => {
        unblockStart = resolve;
      });
      return unblockStart;
    },
  };
}
