// A stand-in for expo-audio's native module. It follows AudioRecorder.kt and AudioRecorder.swift.
import { jest } from '@jest/globals';
import { SharedObject } from 'expo';

export const RECORDING_URL = 'file:///cache/recording.m4a';

type StatusEvents = Record<string, (status: object) => void>;

export class FakeNativeRecorder extends SharedObject<StatusEvents> {
  static instances: FakeNativeRecorder[] = [];
  status = { canRecord: false, isRecording: false, durationMillis: 0, metering: -160 };
  /** The event that follows a stop, or null for none. */
  finalStatus: object | null = { isFinished: true, hasError: false, url: RECORDING_URL };
  preparedOptions?: object;
  recordOptions?: object;
  isReleased = false;

  constructor(readonly constructorOptions: object) {
    super();
    FakeNativeRecorder.instances.push(this);
  }

  async prepareToRecordAsync(options?: object) {
    this.preparedOptions = options;
    this.status.canRecord = true;
  }

  record(options: object) {
    this.recordOptions = options;
    this.status.isRecording = this.status.canRecord;
  }

  getStatus() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
    return { ...this.status };
  }

  async stop() {
    this.status = { ...this.status, canRecord: false, isRecording: false, durationMillis: 0 };
    // The event is sent from the main thread, after the promise has resolved.
    setImmediate(() => this.finalStatus && this.emit('recordingStatusUpdate', this.finalStatus));
  }

  override release() {
    this.isReleased = true;
  }
}

export class FakeNativePlayer extends SharedObject<StatusEvents> {
  static instances: FakeNativePlayer[] = [];
  isPlaying = false;
  isRegistered = true;
  isReleased = false;

  constructor(readonly source: object) {
    super();
    FakeNativePlayer.instances.push(this);
  }

  play() {
    this.isPlaying = true;
  }

  remove() {
    this.isRegistered = false;
  }

  override release() {
    this.isReleased = true;
  }
}

export const nativeAudio = {
  AudioPlayer: FakeNativePlayer,
  AudioRecorder: FakeNativeRecorder,
  setAudioModeAsync: jest.fn(async (_mode: object) => {}),
  setIsAudioActiveAsync: jest.fn(async (_isActive: boolean) => {}),
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
};
