import type { Adapters } from '@amberlane/driver/src/adapters';
import { createFakeAppLifecycle } from '@amberlane/driver/test/support/fakes/createFakeAppLifecycle';
import { createFakeBackgroundScheduler } from '@amberlane/driver/test/support/fakes/createFakeBackgroundScheduler';
import { createFakeHaptics } from '@amberlane/driver/test/support/fakes/createFakeHaptics';
import { createFakeLinks } from '@amberlane/driver/test/support/fakes/createFakeLinks';
import { createFakeLocationProvider } from '@amberlane/driver/test/support/fakes/createFakeLocationProvider';
import { createFakeNetworkMonitor } from '@amberlane/driver/test/support/fakes/createFakeNetworkMonitor';
import { createFakeNotifier } from '@amberlane/driver/test/support/fakes/createFakeNotifier';
import { createFakePermission } from '@amberlane/driver/test/support/fakes/createFakePermission';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFileStore } from './browserFileStore';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserKeyValueStore, browserTokenStore } from './browserStorage';
import { SimulatedPhotoCamera } from './SimulatedPhotoCamera';
import { SimulatedQrScanner } from './SimulatedQrScanner';
import { startBrowserRecording } from './startBrowserRecording';

/** Browser implementations where a browser has an equivalent, and the test fakes elsewhere. */
export const previewAdapters = {
  appLifecycle: createFakeAppLifecycle(),
  audioPlayer: createBrowserAudioPlayer(),
  audioRecorder: { ...createFakePermission(), startRecording: startBrowserRecording },
  backgroundScheduler: createFakeBackgroundScheduler(),
  camera: { ...createFakePermission(), QrScanner: SimulatedQrScanner, PhotoCamera: SimulatedPhotoCamera },
  createUuid: () => crypto.randomUUID(),
  DatePicker: BrowserDatePicker,
  fileStore: createBrowserFileStore(),
  haptics: createFakeHaptics(),
  keyValueStore: browserKeyValueStore,
  links: createFakeLinks(),
  locationProvider: createFakeLocationProvider(),
  networkMonitor: createFakeNetworkMonitor(),
  notifier: createFakeNotifier(),
  photoPicker: browserPhotoPicker,
  tokenStore: browserTokenStore,
  TripMap: null,
} satisfies Adapters;
