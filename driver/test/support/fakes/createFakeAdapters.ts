import { randomUUID } from 'node:crypto';
import type { Adapters } from '../../../src/adapters';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeAudioRecorder } from './createFakeAudioRecorder';
import { createFakeBackgroundScheduler } from './createFakeBackgroundScheduler';
import { createFakeCamera } from './createFakeCamera';
import { createFakeDatePicker } from './createFakeDatePicker';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocationProvider } from './createFakeLocationProvider';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakeTokenStore } from './createFakeTokenStore';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/**
 * A device in the foreground with every permission granted and empty storage.
 * To simulate a restart, pass the same adapters to createServices again.
 */
export function createFakeAdapters() {
  const fileStore = createFakeFileStore();

  return {
    appLifecycle: createFakeAppLifecycle(),
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(fileStore),
    backgroundScheduler: createFakeBackgroundScheduler(),
    camera: createFakeCamera(fileStore),
    createUuid: (): string => randomUUID(),
    DatePicker: createFakeDatePicker(),
    fileStore,
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(),
    links: createFakeLinks(),
    locationProvider: createFakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    notifier: createFakeNotifier(),
    photoPicker: createFakePhotoPicker(fileStore),
    tokenStore: createFakeTokenStore(),
    TripMap: null,
  } satisfies Adapters;
}
