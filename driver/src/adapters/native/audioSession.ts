import { Mutex } from 'async-mutex';
import { type AudioMode, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

// setAudioModeAsync resets every field that a call omits.
const BASE_AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};

type AudioUsage = 'playback' | 'recording';

/** The process-wide audio mode, which the player and the recorder share by reference counting. */
export interface AudioSession {
  /** Resolves when the mode allows `usage`. Each call needs one release call, even if it rejects. */
  acquire(usage: AudioUsage): Promise<void>;
  /** Never rejects. */
  release(usage: AudioUsage): Promise<void>;
}

async function stopDuckingOtherApps(lastUsage: AudioUsage): Promise<void> {
  if (Platform.OS === 'ios') {
    await setIsAudioActiveAsync(false);
  } else if (lastUsage === 'playback') {
    // Android keeps the audio focus of a player that never started. Deactivating abandons the focus,
    // but also blocks all playback until audio is activated again.
    await setIsAudioActiveAsync(false);
    await setIsAudioActiveAsync(true);
  }
}

export function createAudioSession(): AudioSession {
  const mutex = new Mutex();
  const referenceCounts: Record<AudioUsage, number> = { playback: 0, recording: 0 };
  let appliedMode: Partial<AudioMode> | null = null;

  async function applyMode(): Promise<void> {
    // On iOS, allowsRecording moves Bluetooth audio to the call profile, so it is set only while recording.
    // Android ignores it, and each mode change there turns the speakerphone on.
    const allowsRecording = Platform.OS === 'ios' && referenceCounts.recording > 0;
    const mode = { ...BASE_AUDIO_MODE, allowsRecording };
    if (mode.allowsRecording === appliedMode?.allowsRecording) return;
    await setAudioModeAsync(mode);
    appliedMode = mode;
  }

  return {
    acquire(usage) {
      referenceCounts[usage] += 1;
      return mutex.runExclusive(applyMode);
    },
    release(usage) {
      referenceCounts[usage] -= 1;
      return mutex
        .runExclusive(async () => {
          await applyMode();
          if (referenceCounts.playback + referenceCounts.recording === 0) await stopDuckingOtherApps(usage);
        })
        .catch((error: unknown) => console.warn('Releasing the audio session failed', error));
    },
  };
}
