import type { AppLifecycle } from './appLifecycle';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { Camera } from './camera';
import type { DatePicker } from './datePicker';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { LocationProvider } from './locationProvider';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { TokenStore } from './tokenStore';
import type { TripMap } from './tripMap';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  backgroundScheduler: BackgroundScheduler;
  camera: Camera;
  createUuid: () => string;
  DatePicker: DatePicker;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  links: Links;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  tokenStore: TokenStore;
  /** Null where map tiles are unavailable; Trip detail then draws a pin diagram. */
  TripMap: TripMap | null;
}
