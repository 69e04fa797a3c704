import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createPushToTalk } from '@amberlane/contracts/talk';
import { createFakeAdapters } from '../support/fakes/createFakeAdapters';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createFixture() {
  const { audioRecorder, haptics } = createFakeAdapters();
  const playbackQueue = { suspend: vi.fn(), resume: vi.fn() };
  const recordedDurations: number[] = [];
  const pushToTalk = createPushToTalk({
    audioRecorder,
    haptics,
    playbackQueue,
    onRecorded: async ({ durationMs }) => void recordedDurations.push(durationMs),
  });

  async function holdButton(durationMs: number, endPress = pushToTalk.releasePress) {
    const press = pushToTalk.startPress();
    await vi.advanceTimersByTimeAsync(durationMs);
    endPress();
    return press;
  }

  return { audioRecorder, playbackQueue, pushToTalk, recordedDurations, holdButton };
}

it('records for as long as the button is held', async () => {
  const { holdButton, recordedDurations } = createFixture();

  await holdButton(3000);

  expect(recordedDurations).toEqual([3000]);
});

it('discards a press of 0.3 s', async () => {
  const { holdButton, recordedDurations } = createFixture();

  expect(await holdButton(300)).toBe('too_short');
  expect(recordedDurations).toEqual([]);
});

it('records one 60 s clip for a press of 70 s', async () => {
  const { holdButton, recordedDurations } = createFixture();

  await holdButton(70_000);

  expect(recordedDurations).toEqual([60_000]);
});

it('closes the microphone without a clip when the press is cancelled', async () => {
  const { audioRecorder, holdButton, pushToTalk, recordedDurations } = createFixture();

  await holdButton(3000, pushToTalk.cancelPress);

  expect(audioRecorder.isRecording()).toBe(false);
  expect(recordedDurations).toEqual([]);
});

it('closes the microphone without a clip when released before the recorder is ready', async () => {
  const { audioRecorder, pushToTalk, recordedDurations } = createFixture();
  const unblockStart = audioRecorder.blockStart();

  const press = pushToTalk.startPress();
  await vi.advanceTimersByTimeAsync(1000);
  pushToTalk.releasePress();
  unblockStart();
  await press;

  expect(audioRecorder.isRecording()).toBe(false);
  expect(recordedDurations).toEqual([]);
});

it('records a press that starts before the previous one has closed the microphone', async () => {
  const { holdButton, pushToTalk, recordedDurations } = createFixture();
  void pushToTalk.startPress();
  pushToTalk.releasePress();

  await holdButton(2000);

  expect(recordedDurations).toEqual([2000]);
});

it('suspends playback during a press', async () => {
  const { playbackQueue, pushToTalk } = createFixture();

  void pushToTalk.startPress();
  await vi.advanceTimersByTimeAsync(1000);

  expect(playbackQueue.suspend).toHaveBeenCalledOnce();
  expect(playbackQueue.resume).not.toHaveBeenCalled();
});

it.each(['start', 'stop'] as const)('resumes playback when the recorder fails to %s', async (step) => {
  const { audioRecorder, holdButton, playbackQueue } = createFixture();
  audioRecorder.setFailingStep(step);

  expect(await holdButton(1000)).toBe('failed');
  expect(playbackQueue.resume).toHaveBeenCalledOnce();
});
