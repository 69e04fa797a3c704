import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationAccess, LocationProvider, Position } from '../locationProvider';
import { toPermissionStatus } from './permissions';

// The system stores this name across app updates, and unregisters a task that is no longer defined.
const TASK_NAME = 'amberlane.duty-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android delivers an update only when timeInterval and distanceInterval have both elapsed, and iOS
  // ignores timeInterval, so the location tracker applies the "30 s or 100 m" rule itself.
  timeInterval: 5000,
  distanceInterval: 0,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
};

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(timestamp),
  };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_disabled';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return toPermissionStatus(foreground);
  const isPrecise = foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
  if (!isPrecise) return 'approximate';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'granted' : 'foreground_only';
}

export const locationProvider: LocationProvider = {
  getAccess,
  requestForegroundAccess: () => Location.requestForegroundPermissionsAsync().then(getAccess),
  requestBackgroundAccess: () => Location.requestBackgroundPermissionsAsync().then(getAccess),
  defineTask(handlePositions) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) console.warn(`Task ${TASK_NAME} received an error: ${error.message}`);
      // Android destroys a headless runtime shortly after this promise settles.
      else await handlePositions(data.locations.map(toPosition));
    });
  },
  startUpdates(notification) {
    // Android tests for the presence of the foregroundService key, so it must not be set to undefined.
    if (!notification) return Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    const foregroundService = { notificationTitle: notification.title, notificationBody: notification.body };
    return Location.startLocationUpdatesAsync(TASK_NAME, { ...TASK_OPTIONS, foregroundService });
  },
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android's dialog needs an activity, and this call also runs in the background.
      mayShowUserSettingsDialog: false,
    }).then(toPosition),
};
