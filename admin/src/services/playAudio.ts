import type { MediaSource } from '@amberlane/contracts';
import type { Playback, PlaybackListener } from '@amberlane/contracts/talk';

/** An audio element cannot send the Authorization header itself. */
async function downloadAudio({ uri, headers }: MediaSource, signal: AbortSignal): Promise<Blob> {
  const response = await fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

export function playAudio(
  audio: HTMLAudioElement,
  source: MediaSource,
  listener: PlaybackListener,
): Playback {
  const releaseController = new AbortController();
  const { signal } = releaseController;

  function reportError(error: Error): void {
    if (!signal.aborted) listener.onError(error);
  }

  async function startPlayback(): Promise<void> {
    audio.src = URL.createObjectURL(await downloadAudio(source, signal));
    await audio.play();
    audio.addEventListener('timeupdate', () => listener.onProgress(audio.currentTime * 1000), { signal });
    audio.addEventListener('ended', () => listener.onFinish(), { signal });
    audio.addEventListener('error', () => reportError(new Error(audio.error?.message)));
  }

  startPlayback().catch(reportError);
  return {
    release() {
      releaseController.abort();
      URL.revokeObjectURL(audio.src);
      // Stops playback, and also a load that has not read the URL yet.
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
