import * as Audio from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { AudioRecorder, RecordedAudio } from '../audioRecorder';
import type { AudioSession } from './audioSession';
import { toPermissionStatus } from './permissions';

// LOW_QUALITY is AMR on Android, which browsers cannot play. HIGH_QUALITY is AAC in .m4a on both platforms.
const SPEECH_OPTIONS: Audio.RecordingOptions = {
  ...Audio.RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  sampleRate: 22_050,
  bitRate: 32_000,
  isMeteringEnabled: true,
};
const KEEP_AWAKE_TAG = 'recording';
const SILENCE_LEVEL_DB = -60;
const FINAL_STATUS_TIMEOUT_MS = 2000;

function createRecorder(): Audio.AudioRecorder {
  // Unlike prepareToRecordAsync, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? SPEECH_OPTIONS.ios : SPEECH_OPTIONS.android;
  return new Audio.AudioModule.AudioRecorder({ ...SPEECH_OPTIONS, ...platformOptions });
}

function getInputLevel(recorder: Audio.AudioRecorder): number {
  const levelDb = recorder.getStatus().metering ?? SILENCE_LEVEL_DB;
  return Math.min(Math.max(1 - levelDb / SILENCE_LEVEL_DB, 0), 1);
}

async function stopRecorder(
  recorder: Audio.AudioRecorder,
  finalStatus: Promise<Audio.RecordingStatus>,
  maxDurationMs: number,
): Promise<RecordedAudio | null> {
  // Stopping resets durationMillis. canRecord is false once forDuration has stopped the recorder.
  const { canRecord, durationMillis } = recorder.getStatus();
  const durationMs = canRecord ? Math.min(durationMillis, maxDurationMs) : maxDurationMs;
  if (canRecord) await recorder.stop();

  // Android reports a failed stop only in the status event. iOS sends no event after an interruption.
  const status = await new Promise<Audio.RecordingStatus | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), FINAL_STATUS_TIMEOUT_MS);
    void finalStatus.then(resolve).finally(() => clearTimeout(timer));
  });
  if (!status?.url || status.hasError) return null;
  return { file: { uri: status.url, mimeType: 'audio/mp4' }, durationMs };
}

export function createAudioRecorder(audioSession: AudioSession): AudioRecorder {
  return {
    getPermission: () => Audio.getRecordingPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Audio.requestRecordingPermissionsAsync().then(toPermissionStatus),
    async startRecording(maxDurationMs) {
      let openRecorder: Audio.AudioRecorder | null = null;

      // iOS starts every prepared recorder when the app enters the foreground, so none outlives its press.
      async function closeMicrophone(): Promise<void> {
        openRecorder?.release();
        openRecorder = null;
        deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
        await audioSession.release('recording');
      }

      try {
        await audioSession.acquire('recording');
        const recorder = createRecorder();
        openRecorder = recorder;
        const finalStatus = new Promise<Audio.RecordingStatus>((resolve) => {
          recorder.addListener('recordingStatusUpdate', resolve);
        });
        await recorder.prepareToRecordAsync(SPEECH_OPTIONS);
        recorder.record({ forDuration: maxDurationMs / 1000 });
        // A screen timeout would cancel a hands-free recording. Both calls reject without an activity.
        activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
        return {
          getInputLevel: () => (openRecorder ? getInputLevel(openRecorder) : 0),
          stop: () =>
            stopRecorder(recorder, finalStatus, maxDurationMs)
              .catch(() => null)
              .finally(closeMicrophone),
        };
      } catch (error) {
        await closeMicrophone();
        throw error;
      }
    },
  };
}
