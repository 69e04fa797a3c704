import * as Audio from 'expo-audio';
import type { AudioPlayer } from '../audioPlayer';
import type { AudioSession } from './audioSession';

const PLAYER_OPTIONS: Audio.AudioPlayerOptions = {
  updateInterval: 200,
  // iOS would deactivate the session 100 ms after a clip ends, while the next clip is still loading.
  keepAudioSessionActive: true,
};

export function createAudioPlayer(audioSession: AudioSession): AudioPlayer {
  return {
    play(source, listener) {
      let player: Audio.AudioPlayer | null = null;
      let isReleased = false;

      function handleStatus(status: Audio.AudioStatus): void {
        if (isReleased) return;
        if (status.error) listener.onError(new Error(status.error));
        else if (status.didJustFinish) listener.onFinish();
        else if (status.playing) listener.onProgress(Math.round(status.currentTime * 1000));
      }

      async function startPlayer(): Promise<void> {
        await audioSession.acquire('playback');
        if (isReleased) return;
        player = Audio.createAudioPlayer(source, PLAYER_OPTIONS);
        player.addListener('playbackStatusUpdate', handleStatus);
        player.play();
      }

      startPlayer().catch((error: Error) => {
        if (!isReleased) listener.onError(error);
      });

      return {
        release() {
          if (isReleased) return;
          isReleased = true;
          // On Android, release alone leaves the player in the module's registry.
          player?.remove();
          player?.release();
          void audioSession.release('playback');
        },
      };
    },
  };
}
