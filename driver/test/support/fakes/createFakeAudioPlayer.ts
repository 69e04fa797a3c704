import type { AudioPlayer, PlaybackListener } from '../../../src/adapters/audioPlayer';
import type { MediaSource } from '../../../src/adapters/types';

interface FakePlayback {
  source: MediaSource;
  listener: PlaybackListener;
  isReleased: boolean;
}

/** A playback continues until the test finishes or fails it. */
export function createFakeAudioPlayer() {
  const playbacks: FakePlayback[] = [];
  const getActivePlaybacks = () => playbacks.filter(({ isReleased }) => !isReleased);

  function getActiveListener() {
    const playback = getActivePlaybacks().at(-1);
    if (!playback) throw new Error('No playback is active');
    return playback.listener;
  }

  const adapter: AudioPlayer = {
    play(source, listener) {
      const playback = { source, listener, isReleased: false };
      playbacks.push(playback);
      return {
        release() {
          playback.isReleased = true;
        },
      };
    },
  };

  return {
    ...adapter,
    /** Every source passed to play, oldest first. */
    getPlayedSources: () => playbacks.map(({ source }) => source),
    /** The sources whose playback has not been released. */
    getActiveSources: () => getActivePlaybacks().map(({ source }) => source),
    reportProgress: (positionMs: number) => getActiveListener().onProgress(positionMs),
    finishPlayback: () => getActiveListener().onFinish(),
    failPlayback: () => getActiveListener().onError(new Error('Simulated playback failure')),
  };
}
