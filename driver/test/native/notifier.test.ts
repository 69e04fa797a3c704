import { nativeNotifee } from './support/nativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import notifee, { AndroidForegroundServiceType, AndroidImportance, EventType } from '@notifee/react-native';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';
import { createNotifier } from '../../src/adapters/native/notifier';
import { getPromiseState } from './support/getPromiseState';
import { describeOn } from './support/platform';

jest.mock('expo-location');

const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const registerForegroundService = jest.spyOn(notifee, 'registerForegroundService');

const CONTENT = { title: 'Online', body: 'Sharing your location' };
const TRIP_PRESS = { type: EventType.PRESS, detail: { notification: { data: { tripId: 'trip-1' } } } };

function setLocationPermission(response: { granted: boolean }) {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);
}

function runForegroundService() {
  return registerForegroundService.mock.lastCall?.[0]({});
}

function getDisplayedNotifications() {
  return nativeNotifee.displayNotification.mock.calls.map(([notification]) => notification);
}

beforeEach(() => {
  AppState.currentState = 'active';
  setLocationPermission({ granted: true });
});

describe('notifier', () => {
  it('tolerates a denied notification permission', async () => {
    await expect(createNotifier().requestPermission()).resolves.toBeUndefined();
  });

  it('uses one notification id per trip', async () => {
    const notifier = createNotifier();

    for (const tripId of ['a', 'b', 'a']) await notifier.showTripNotification(tripId, CONTENT);

    expect(getDisplayedNotifications().map(({ id }) => id)).toEqual(['trip-a', 'trip-b', 'trip-a']);
  });

  it('delivers a press on a displayed trip notification', async () => {
    const notifier = createNotifier();
    const listener = jest.fn();
    notifier.subscribeToTripPresses(listener);
    await notifier.showTripNotification('trip-1', CONTENT);
    const [notification] = getDisplayedNotifications();

    onForegroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });

    expect(listener.mock.calls).toEqual([['trip-1']]);
  });

  it('delivers an earlier background press to the first listener only', async () => {
    const notifier = createNotifier();
    const listener = jest.fn();
    await onBackgroundEvent.mock.lastCall?.[0](TRIP_PRESS);

    const unsubscribe = notifier.subscribeToTripPresses(listener);
    unsubscribe();
    notifier.subscribeToTripPresses(listener);

    expect(listener.mock.calls).toEqual([['trip-1']]);
  });

  it.each([
    ['a dismissal', { ...TRIP_PRESS, type: EventType.DISMISSED }],
    ['a press on the duty notification', { type: EventType.PRESS, detail: { notification: { id: 'duty' } } }],
  ])('does not report %s as a trip press', (_description, event) => {
    const listener = jest.fn();
    createNotifier().subscribeToTripPresses(listener);

    onForegroundEvent.mock.lastCall?.[0](event);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports battery optimization on Android only', async () => {
    expect(await createNotifier().isBatteryOptimizationEnabled()).toBe(Platform.OS === 'android');
  });
});

describeOn('ios', 'notifier', () => {
  it('displays no duty notification', async () => {
    await createNotifier().showDutyNotification(CONTENT);

    expect(getDisplayedNotifications()).toEqual([]);
  });

  it('plays a sound for a trip notification', async () => {
    await createNotifier().showTripNotification('trip-1', CONTENT);

    expect(getDisplayedNotifications()).toMatchObject([{ ios: { sound: 'default' } }]);
  });

  it('leaves HTML characters in the text unchanged', async () => {
    await createNotifier().showTripNotification('trip-1', { title: 'New trip', body: 'H&M <rear gate>' });

    expect(getDisplayedNotifications()).toMatchObject([{ body: 'H&M <rear gate>' }]);
  });
});

describeOn('android', 'notifier', () => {
  it('starts a location and media playback service', async () => {
    await createNotifier().showDutyNotification(CONTENT);

    expect(getDisplayedNotifications()[0]?.android).toMatchObject({
      asForegroundService: true,
      ongoing: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
    });
  });

  it('updates the running service under the same id, also in the background', async () => {
    const notifier = createNotifier();
    await notifier.showDutyNotification(CONTENT);
    AppState.currentState = 'background';

    await notifier.showDutyNotification({ ...CONTENT, title: 'On break' });

    expect(getDisplayedNotifications()).toMatchObject([{ id: 'duty' }, { id: 'duty', title: 'On break' }]);
  });

  it('refuses to start the service in the background', async () => {
    AppState.currentState = 'background';

    await expect(createNotifier().showDutyNotification(CONTENT)).rejects.toThrow('AppState is background');

    expect(getDisplayedNotifications()).toEqual([]);
  });

  it('refuses to start the service without the location permission', async () => {
    setLocationPermission({ granted: false });

    await expect(createNotifier().showDutyNotification(CONTENT)).rejects.toThrow('location permission');

    expect(getDisplayedNotifications()).toEqual([]);
  });

  it('does not treat a failed start as a running service', async () => {
    const notifier = createNotifier();
    nativeNotifee.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));
    await notifier.showDutyNotification(CONTENT).catch(() => {});
    AppState.currentState = 'background';

    await expect(notifier.showDutyNotification(CONTENT)).rejects.toThrow('AppState is background');
  });

  it('keeps the runner pending while the service runs', async () => {
    await createNotifier().showDutyNotification(CONTENT);

    expect(await getPromiseState(runForegroundService())).toBe('pending');
  });

  it('ends the service by resolving the runner and stopping it', async () => {
    const notifier = createNotifier();
    await notifier.showDutyNotification(CONTENT);
    const runner = runForegroundService();

    await notifier.removeDutyNotification();

    expect(await getPromiseState(runner)).toBe('resolved');
    expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('ends a service that is removed while it is still starting', async () => {
    const notifier = createNotifier();

    await Promise.all([notifier.showDutyNotification(CONTENT), notifier.removeDutyNotification()]);

    expect(await getPromiseState(runForegroundService())).toBe('resolved');
  });

  it('posts a trip notification to a high-importance channel with sound', async () => {
    await createNotifier().showTripNotification('trip-1', CONTENT);

    expect(nativeNotifee.createChannel.mock.lastCall).toMatchObject([
      { id: 'trips', importance: AndroidImportance.HIGH, sound: 'default' },
    ]);
    expect(getDisplayedNotifications()).toMatchObject([{ android: { channelId: 'trips' } }]);
  });

  it('escapes HTML characters in the text', async () => {
    await createNotifier().showTripNotification('trip-1', { title: 'New trip', body: 'H&M <rear gate>' });

    expect(getDisplayedNotifications()).toMatchObject([{ body: 'H&amp;M &lt;rear gate>' }]);
  });

  it('delivers the press that launched the app', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValueOnce(TRIP_PRESS.detail);
    const listener = jest.fn();

    createNotifier().subscribeToTripPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['trip-1']]);
  });
});
