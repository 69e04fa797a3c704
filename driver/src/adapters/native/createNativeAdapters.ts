import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Adapters } from '../index';
import { createAppLifecycle } from './appLifecycle';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createAudioSession } from './audioSession';
import { backgroundScheduler } from './backgroundScheduler';
import { camera } from './camera';
import { DatePickerDialog } from './DatePickerDialog';
import { DatePickerSheet } from './DatePickerSheet';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { links } from './links';
import { locationProvider } from './locationProvider';
import type { NativeConfig } from './nativeConfig';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { tokenStore } from './tokenStore';
import { TripMap } from './TripMap';

/** Registers background handlers, so call it once, while the entry module is evaluated. */
export function createNativeAdapters({ apiUrl, hasGoogleMapsApiKey }: NativeConfig): Adapters {
  const isAndroid = Platform.OS === 'android';
  const audioSession = createAudioSession();

  return {
    appLifecycle: createAppLifecycle(),
    audioPlayer: createAudioPlayer(audioSession),
    audioRecorder: createAudioRecorder(audioSession),
    backgroundScheduler,
    camera,
    createUuid: randomUUID,
    DatePicker: isAndroid ? DatePickerDialog : DatePickerSheet,
    fileStore,
    haptics,
    keyValueStore: AsyncStorage,
    links,
    locationProvider,
    networkMonitor: createNetworkMonitor(apiUrl),
    notifier: createNotifier(),
    photoPicker,
    tokenStore,
    // Mounting a Google map without an API key crashes the process.
    TripMap: isAndroid && !hasGoogleMapsApiKey ? null : TripMap,
  };
}
