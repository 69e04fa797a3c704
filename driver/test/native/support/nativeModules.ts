// Import this module before any native adapter. It supplies the native modules that jest-expo lacks.
// Notifee and expo-audio keep their JavaScript, so their argument validation and platform branches run.
import { jest } from '@jest/globals';
import type { InitialNotification, Notification } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { nativeAudio } from './nativeAudio';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

export const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  cancelDisplayedNotifications: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
  createChannel: jest.fn(async (_channel: object) => {}),
  displayNotification: jest.fn(async (_notification: Notification) => {}),
  getInitialNotification: jest.fn(async (): Promise<Partial<InitialNotification> | null> => null),
  isBatteryOptimizationEnabled: jest.fn(async () => true),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
  stopForegroundService: jest.fn(async () => {}),
};

Object.assign(NativeModules, {
  NotifeeApiModule: nativeNotifee,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
globalThis.expo.modules.ExpoAudio = nativeAudio;
