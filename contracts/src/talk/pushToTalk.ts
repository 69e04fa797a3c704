import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from '../voiceClips';
import type { RecordedAudio, Recording } from './audio';
import type { PlaybackQueue } from './playbackQueue';

// The recorder stops itself at the limit. On Android, a second stop at the same moment loses the clip.
const MAX_PRESS_DURATION_MS = MAX_CLIP_DURATION_MS + 500;

export type PressOutcome = 'recorded' | 'cancelled' | 'too_short' | 'failed';
type PressEnd = 'released' | 'cancelled';

export interface ActiveRecording {
  startedAtMs: number;
  getInputLevel(): number;
}

export interface PushToTalkState {
  isPressed: boolean;
  /** Set from the moment that the microphone is open. */
  recording: ActiveRecording | null;
}

export interface PushToTalk {
  store: StoreApi<PushToTalkState>;
  /** Resolves after the press has ended and the microphone has closed. */
  startPress(): Promise<PressOutcome>;
  releasePress(): void;
  cancelPress(): void;
}

interface PushToTalkDependencies {
  audioRecorder: { startRecording(maxDurationMs: number): Promise<Recording> };
  haptics?: { play(pattern: 'impact' | 'error'): void };
  playbackQueue: Pick<PlaybackQueue, 'suspend' | 'resume'>;
  onRecorded(audio: RecordedAudio): Promise<void>;
}

export function createPushToTalk({
  audioRecorder,
  haptics,
  playbackQueue,
  onRecorded,
}: PushToTalkDependencies): PushToTalk {
  const store = createStore<PushToTalkState>(() => ({ isPressed: false, recording: null }));
  // Android throws when a recorder is prepared before the previous one has stopped.
  const mutex = new Mutex();
  let activePress: Promise<PressEnd> | null = null;
  let resolveActivePress: ((pressEnd: PressEnd) => void) | undefined;

  function endPress(pressEnd: PressEnd): void {
    activePress = null;
    store.setState({ isPressed: false, recording: null });
    resolveActivePress?.(pressEnd);
  }

  async function recordPress(press: Promise<PressEnd>): Promise<PressOutcome> {
    const recording = await audioRecorder.startRecording(MAX_CLIP_DURATION_MS);
    if (press !== activePress) {
      await recording.stop();
      return (await press) === 'cancelled' ? 'cancelled' : 'too_short';
    }

    store.setState({ recording: { startedAtMs: Date.now(), getInputLevel: recording.getInputLevel } });
    const limitTimer = setTimeout(() => endPress('released'), MAX_PRESS_DURATION_MS);
    const pressEnd = await press;
    clearTimeout(limitTimer);
    const audio = await recording.stop();

    if (pressEnd === 'cancelled') return 'cancelled';
    if (!audio) return 'failed';
    if (audio.durationMs < MIN_CLIP_DURATION_MS) return 'too_short';
    await onRecorded(audio);
    return 'recorded';
  }

  return {
    store,
    startPress() {
      endPress('released');
      const press = new Promise<PressEnd>((resolve) => {
        resolveActivePress = resolve;
      });
      activePress = press;
      store.setState({ isPressed: true });
      // iOS suppresses haptics while the microphone is open, so they play before and after.
      haptics?.play('impact');

      return mutex.runExclusive(async () => {
        playbackQueue.suspend();
        const outcome = await recordPress(press).catch((): PressOutcome => 'failed');
        playbackQueue.resume();
        haptics?.play(outcome === 'recorded' ? 'impact' : 'error');
        return outcome;
      });
    },
    releasePress: () => endPress('released'),
    cancelPress: () => endPress('cancelled'),
  };
}
