import type { AudioPlayer } from '@amberlane/driver/src/adapters/audioPlayer';
import type { MediaSource } from '@amberlane/driver/src/adapters/types';

export interface PlayedClip {
  uri: string;
  /** The duration that the browser decoded from the downloaded bytes. */
  durationMs: number;
  isFinished: boolean;
}

async function downloadAudio({ uri, headers }: MediaSource, signal: AbortSignal): Promise<Blob> {
  const response = await fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

export function createBrowserAudioPlayer(): AudioPlayer & { getPlayedClips(): PlayedClip[] } {
  const playedClips: PlayedClip[] = [];

  return {
    getPlayedClips: () => playedClips,
    play(source, listener) {
      const audio = new Audio();
      const releaseController = new AbortController();
      const { signal } = releaseController;

      function reportError(error: Error): void {
        if (!signal.aborted) listener.onError(error);
      }

      async function startPlayback(): Promise<void> {
        audio.src = URL.createObjectURL(await downloadAudio(source, signal));
        await audio.play();

        const playedClip = { uri: source.uri, durationMs: audio.duration * 1000, isFinished: false };
        playedClips.push(playedClip);
        function reportFinish(): void {
          playedClip.isFinished = true;
          listener.onFinish();
        }
        audio.addEventListener('timeupdate', () => listener.onProgress(audio.currentTime * 1000), { signal });
        audio.addEventListener('ended', reportFinish, { signal });
        audio.addEventListener('error', () => reportError(new Error(audio.error?.message)));
      }

      startPlayback().catch(reportError);
      return {
        release() {
          releaseController.abort();
          audio.pause();
          URL.revokeObjectURL(audio.src);
        },
      };
    },
  };
}
