import type { VoiceClip } from '@amberlane/contracts';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createPlaybackQueue, PLAYBACK_STALL_TIMEOUT_MS } from '@amberlane/contracts/talk';
import { createFakeAudioPlayer } from '../support/fakes/createFakeAudioPlayer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createClip = (id: string) => ({ id, audioUrl: id }) as VoiceClip;

/** A queue that is playing "first", with "second" waiting. */
function createPlayingQueue() {
  const player = createFakeAudioPlayer();
  const onPlayed = vi.fn();
  const queue = createPlaybackQueue({
    audioPlayer: player,
    getMediaSource: (uri) => ({ uri, headers: {} }),
    onPlayed,
  });
  queue.enqueueClip(createClip('first'));
  queue.enqueueClip(createClip('second'));
  return { queue, player, onPlayed, getPlayingIds: () => player.getActiveSources().map(({ uri }) => uri) };
}

it('plays one clip at a time', () => {
  expect(createPlayingQueue().getPlayingIds()).toEqual(['first']);
});

it('plays the next clip when one finishes', () => {
  const { player, getPlayingIds } = createPlayingQueue();

  player.finishPlayback();

  expect(getPlayingIds()).toEqual(['second']);
});

it('plays the next clip when one fails to load', () => {
  const { player, getPlayingIds } = createPlayingQueue();

  player.failPlayback();

  expect(getPlayingIds()).toEqual(['second']);
});

it('marks only finished clips as played', () => {
  const { player, onPlayed } = createPlayingQueue();

  player.failPlayback();
  player.finishPlayback();

  expect(onPlayed.mock.calls).toEqual([['second']]);
});

it('plays the next clip when the position stops advancing', () => {
  const { getPlayingIds } = createPlayingQueue();

  vi.advanceTimersByTime(PLAYBACK_STALL_TIMEOUT_MS);

  expect(getPlayingIds()).toEqual(['second']);
});

it('lets a long clip continue while its position advances', () => {
  const { player, getPlayingIds } = createPlayingQueue();

  vi.advanceTimersByTime(PLAYBACK_STALL_TIMEOUT_MS - 1);
  player.reportProgress(9000);
  vi.advanceTimersByTime(PLAYBACK_STALL_TIMEOUT_MS - 1);

  expect(getPlayingIds()).toEqual(['first']);
});

it('plays nothing while suspended', () => {
  const { queue, getPlayingIds } = createPlayingQueue();

  queue.suspend();
  queue.enqueueClip(createClip('third'));

  expect(getPlayingIds()).toEqual([]);
});

it('restarts the interrupted clip on resume', () => {
  const { queue, getPlayingIds } = createPlayingQueue();

  queue.suspend();
  queue.resume();

  expect(getPlayingIds()).toEqual(['first']);
});

it('does not repeat a waiting clip that the driver played early', () => {
  const { queue, player, getPlayingIds } = createPlayingQueue();

  queue.playClipNow(createClip('second'));
  player.finishPlayback();

  expect(getPlayingIds()).toEqual([]);
});
