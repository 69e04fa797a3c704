import './support/nativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';
import type { AudioPlayer } from '../../src/adapters/audioPlayer';
import type { AudioRecorder } from '../../src/adapters/audioRecorder';
import { createAudioPlayer } from '../../src/adapters/native/audioPlayer';
import { createAudioRecorder } from '../../src/adapters/native/audioRecorder';
import { createAudioSession } from '../../src/adapters/native/audioSession';
import { FakeNativePlayer, FakeNativeRecorder, nativeAudio, RECORDING_URL } from './support/nativeAudio';
import { describeOn } from './support/platform';

const SOURCE = { uri: 'https://api.test/media/1', headers: { Authorization: 'Bearer token' } };
const BASE_MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' };

let audioRecorder: AudioRecorder;
let audioPlayer: AudioPlayer;

beforeEach(() => {
  jest.useRealTimers();
  FakeNativeRecorder.instances = [];
  FakeNativePlayer.instances = [];
  const audioSession = createAudioSession();
  audioRecorder = createAudioRecorder(audioSession);
  audioPlayer = createAudioPlayer(audioSession);
});

async function startRecording() {
  const recording = await audioRecorder.startRecording(60_000);
  return { recording, nativeRecorder: FakeNativeRecorder.instances.at(-1) as FakeNativeRecorder };
}

function createListener() {
  return { onProgress: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
}

async function startPlayback() {
  const listener = createListener();
  const playback = audioPlayer.play(SOURCE, listener);
  await flushPromises();
  return { playback, listener, nativePlayer: FakeNativePlayer.instances.at(-1) as FakeNativePlayer };
}

function getAppliedModes() {
  return nativeAudio.setAudioModeAsync.mock.calls.flat();
}

describe('audioRecorder', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reports the permission %j as %s', async (response, expectedStatus) => {
    nativeAudio.getRecordingPermissionsAsync.mockResolvedValueOnce(response);

    expect(await audioRecorder.getPermission()).toBe(expectedStatus);
  });

  it('creates and prepares the recorder for mono AAC in an .m4a file', async () => {
    const codec = Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { audioEncoder: 'aac' };
    const expectedOptions = { ...codec, extension: '.m4a', numberOfChannels: 1, isMeteringEnabled: true };

    const { nativeRecorder } = await startRecording();

    expect(nativeRecorder.constructorOptions).toMatchObject(expectedOptions);
    expect(nativeRecorder.preparedOptions).toMatchObject(expectedOptions);
  });

  it('starts capture with a native duration limit', async () => {
    const { nativeRecorder } = await startRecording();

    expect(nativeRecorder.status.isRecording).toBe(true);
    expect(nativeRecorder.recordOptions).toEqual({ forDuration: 60 });
  });

  it('returns the duration from before the stop', async () => {
    const { recording, nativeRecorder } = await startRecording();
    nativeRecorder.status.durationMillis = 3000;

    const audio = await recording.stop();

    expect(audio).toEqual({ file: { uri: RECORDING_URL, mimeType: 'audio/mp4' }, durationMs: 3000 });
  });

  it('returns the maximum duration after the native limit stopped the recorder', async () => {
    const { recording, nativeRecorder } = await startRecording();
    await nativeRecorder.stop();

    const audio = await recording.stop();

    expect(audio?.durationMs).toBe(60_000);
  });

  it('discards a recording whose failure is reported after stop has resolved', async () => {
    const { recording, nativeRecorder } = await startRecording();
    nativeRecorder.finalStatus = { isFinished: true, hasError: true, url: RECORDING_URL };

    expect(await recording.stop()).toBeNull();
  });

  it('discards a recording that never reports a final status', async () => {
    const { recording, nativeRecorder } = await startRecording();
    nativeRecorder.finalStatus = null;
    jest.useFakeTimers();

    const audio = recording.stop();
    await jest.runAllTimersAsync();

    expect(await audio).toBeNull();
  });

  it('releases the recorder after the stop', async () => {
    const { recording, nativeRecorder } = await startRecording();

    await recording.stop();

    expect(nativeRecorder.isReleased).toBe(true);
  });

  it('releases the recorder when capture cannot start', async () => {
    jest.spyOn(FakeNativeRecorder.prototype, 'record').mockImplementationOnce(() => {
      throw new Error('Microphone in use');
    });

    await expect(startRecording()).rejects.toThrow('Microphone in use');

    expect(FakeNativeRecorder.instances).toMatchObject([{ isReleased: true }]);
  });

  it.each([
    [-160, 0],
    [-30, 0.5],
    [3, 1],
  ])('maps %d dB to the input level %d', async (levelDb, expectedLevel) => {
    const { recording, nativeRecorder } = await startRecording();
    nativeRecorder.status.metering = levelDb;

    expect(recording.getInputLevel()).toBe(expectedLevel);
  });

  it('reports the input level 0 after the stop', async () => {
    const { recording } = await startRecording();

    await recording.stop();

    expect(recording.getInputLevel()).toBe(0);
  });
});

describe('audioPlayer', () => {
  it('streams the source with its headers', async () => {
    const { nativePlayer } = await startPlayback();

    expect(nativePlayer).toMatchObject({ source: SOURCE, isPlaying: true });
  });

  it('reports progress in milliseconds', async () => {
    const { nativePlayer, listener } = await startPlayback();

    nativePlayer.emit('playbackStatusUpdate', { playing: true, currentTime: 1.25 });

    expect(listener.onProgress).toHaveBeenCalledWith(1250);
  });

  it('reports the end of the clip', async () => {
    const { nativePlayer, listener } = await startPlayback();

    nativePlayer.emit('playbackStatusUpdate', { didJustFinish: true });

    expect(listener.onFinish).toHaveBeenCalledTimes(1);
  });

  it('reports a source that fails to load', async () => {
    const { nativePlayer, listener } = await startPlayback();

    nativePlayer.emit('playbackStatusUpdate', { error: 'Source error' });

    expect(listener.onError).toHaveBeenCalledWith(new Error('Source error'));
  });

  it('reports an exception from play', async () => {
    const error = new Error('Session activation failed');
    jest.spyOn(FakeNativePlayer.prototype, 'play').mockImplementationOnce(() => {
      throw error;
    });

    const { listener } = await startPlayback();

    expect(listener.onError).toHaveBeenCalledWith(error);
  });

  it('frees the native player on release', async () => {
    const { playback, nativePlayer } = await startPlayback();

    playback.release();

    expect(nativePlayer).toMatchObject({ isRegistered: false, isReleased: true });
  });

  it('ignores a status that arrives after release', async () => {
    const { playback, nativePlayer, listener } = await startPlayback();
    playback.release();

    nativePlayer.emit('playbackStatusUpdate', { didJustFinish: true });

    expect(listener.onFinish).not.toHaveBeenCalled();
  });

  it('creates no player when released before the audio mode is set', async () => {
    audioPlayer.play(SOURCE, createListener()).release();
    await flushPromises();

    expect(FakeNativePlayer.instances).toEqual([]);
  });
});

describe('audioSession', () => {
  it('passes the complete mode in every call', async () => {
    const { recording } = await startRecording();

    await recording.stop();

    // Only iOS needs a second call, to leave its recording mode.
    const expectedModes = Platform.OS === 'ios' ? [BASE_MODE, BASE_MODE] : [BASE_MODE];
    expect(getAppliedModes()).toMatchObject(expectedModes);
  });

  it('sets the mode before the first playback', async () => {
    await startPlayback();

    expect(getAppliedModes()).toMatchObject([BASE_MODE]);
  });

  it('stays active between consecutive clips', async () => {
    const { playback } = await startPlayback();

    playback.release();
    await startPlayback();

    expect(nativeAudio.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('stays active when a playback is released during a recording', async () => {
    const { playback } = await startPlayback();
    await startRecording();

    playback.release();
    await flushPromises();

    expect(nativeAudio.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });
});

describeOn('ios', 'audioSession', () => {
  it('allows recording only during a press', async () => {
    const { recording } = await startRecording();

    await recording.stop();

    expect(getAppliedModes()).toMatchObject([{ allowsRecording: true }, { allowsRecording: false }]);
  });

  it('stops ducking other apps after a recording', async () => {
    const { recording } = await startRecording();

    await recording.stop();

    expect(nativeAudio.setIsAudioActiveAsync.mock.calls).toEqual([[false]]);
  });

  it('keeps the recording when deactivation fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    nativeAudio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session is busy'));
    const { recording } = await startRecording();

    const audio = await recording.stop();

    expect(audio?.file.uri).toBe(RECORDING_URL);
  });
});

describeOn('android', 'audioSession', () => {
  it('does not deactivate audio after a recording', async () => {
    const { recording } = await startRecording();

    await recording.stop();

    expect(nativeAudio.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('abandons the audio focus after the last clip and leaves audio activated', async () => {
    const { playback } = await startPlayback();

    playback.release();
    await flushPromises();

    expect(nativeAudio.setIsAudioActiveAsync.mock.calls).toEqual([[false], [true]]);
  });
});
