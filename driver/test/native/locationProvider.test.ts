import { describe, expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { locationProvider } from '../../src/adapters/native/locationProvider';
import { getPromiseState } from './support/getPromiseState';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = jest.mocked(Location);
const CONTENT = { title: 'Online', body: 'Sharing your location' };

function setLocationAccess({
  isEnabled = true,
  granted = true,
  canAskAgain = true,
  isPrecise = true,
  isAlways = true,
}) {
  const details =
    Platform.OS === 'ios'
      ? { ios: { accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
  location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  location.getForegroundPermissionsAsync.mockResolvedValue({
    granted,
    canAskAgain,
    ...details,
  } as Location.LocationPermissionResponse);
  location.getBackgroundPermissionsAsync.mockResolvedValue({
    granted: isAlways,
  } as Location.PermissionResponse);
}

function runTask(body: object) {
  return jest.mocked(TaskManager.defineTask).mock.lastCall?.[1](body as TaskManager.TaskManagerTaskBody);
}

describe('locationProvider', () => {
  it.each([
    ['granted', {}],
    ['services_disabled', { isEnabled: false }],
    ['undetermined', { granted: false }],
    ['denied', { granted: false, canAskAgain: false }],
    ['approximate', { isPrecise: false }],
    ['foreground_only', { isAlways: false }],
  ])('reports the access %s for %j', async (expectedAccess, deviceState) => {
    setLocationAccess(deviceState);

    expect(await locationProvider.getAccess()).toBe(expectedAccess);
  });

  it('requests continuous updates without a distance filter', async () => {
    await locationProvider.startUpdates();

    expect(location.startLocationUpdatesAsync.mock.lastCall?.[1]).toMatchObject({
      accuracy: Location.Accuracy.High,
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it('omits the foregroundService key without a notification', async () => {
    await locationProvider.startUpdates();

    expect(location.startLocationUpdatesAsync.mock.lastCall?.[1]).not.toHaveProperty('foregroundService');
  });

  it('requests a foreground service with a notification', async () => {
    await locationProvider.startUpdates(CONTENT);

    expect(location.startLocationUpdatesAsync.mock.lastCall?.[1]?.foregroundService).toEqual({
      notificationTitle: CONTENT.title,
      notificationBody: CONTENT.body,
    });
  });

  it('passes every location of a batch to the handler', async () => {
    const handlePositions = jest.fn(async (_positions: unknown) => {});
    locationProvider.defineTask(handlePositions);
    const coords = { latitude: 25.2, longitude: 55.3, accuracy: 8 };

    await runTask({ data: { locations: [1000.4, 6000].map((timestamp) => ({ coords, timestamp })) } });

    expect(handlePositions).toHaveBeenCalledWith([
      { lat: 25.2, lon: 55.3, accuracyM: 8, timestampMs: 1000 },
      { lat: 25.2, lon: 55.3, accuracyM: 8, timestampMs: 6000 },
    ]);
  });

  it('keeps the task pending while the handler runs', async () => {
    locationProvider.defineTask(() => new Promise(() => {}));

    const task = runTask({ data: { locations: [] } });

    expect(await getPromiseState(task)).toBe('pending');
  });

  it('does not call the handler for an error event', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const handlePositions = jest.fn(async () => {});
    locationProvider.defineTask(handlePositions);

    await runTask({ data: null, error: { message: 'Location unknown' } });

    expect(handlePositions).not.toHaveBeenCalled();
  });

  it('stops a registered task', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await locationProvider.stopUpdates();

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it('does not stop an unregistered task', async () => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await locationProvider.stopUpdates();

    expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
