import { playAudio } from '@amberlane/admin/src/services/playAudio';
import type { AudioPlayer } from '@amberlane/driver/src/adapters/audioPlayer';

export interface PlayedClip {
  uri: string;
  /** The duration that the browser decoded from the downloaded bytes. */
  durationMs: number;
  isFinished: boolean;
}

/** Plays clips as the office console does, and records them for end-to-end tests. */
export function createBrowserAudioPlayer(): AudioPlayer & { getPlayedClips(): PlayedClip[] } {
  const playedClips: PlayedClip[] = [];

  return {
    getPlayedClips: () => playedClips,
    play(source, listener) {
      const audio = new Audio();
      const playedClip = { uri: source.uri, durationMs: 0, isFinished: false };
      audio.addEventListener(
        'playing',
        () => {
          playedClip.durationMs = audio.duration * 1000;
          playedClips.push(playedClip);
        },
        { once: true },
      );
      audio.addEventListener('ended', () => {
        playedClip.isFinished = true;
      });
      return playAudio(audio, source, listener);
    },
  };
}
