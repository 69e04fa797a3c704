import notifee, {
  type AndroidChannel,
  AndroidForegroundServiceType,
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { getForegroundPermissionsAsync } from 'expo-location';
import { AppState, Platform } from 'react-native';
import { BRAND_COLORS } from '../../constants/tokens';
import type { NotificationContent, Notifier } from '../notifier';
import { NOTIFICATION_ICON_RESOURCE } from './androidResources';
import { registerTripPressHandlers } from './tripPresses';

const DUTY_NOTIFICATION_ID = 'duty';
const DUTY_CHANNEL: AndroidChannel = {
  id: 'duty',
  name: 'Duty status',
  description: 'Shown while you are on duty and sharing your location',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
};
const TRIP_CHANNEL: AndroidChannel = {
  id: 'trips',
  name: 'Trip updates',
  description: 'New, changed and cancelled trips',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const REMINDER_NOTIFICATION_ID = 'reminder';
const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  description: 'Shown when Amberlane needs to be opened',
  sound: 'default',
};

const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: NOTIFICATION_ICON_RESOURCE,
  color: BRAND_COLORS.gold,
  // Without a press action, a press does not open the app.
  pressAction: { id: 'default' },
};
const FOREGROUND_SERVICE_OPTIONS: NotificationAndroid = {
  asForegroundService: true,
  // plugins/withNotifee.ts declares the same types in the manifest.
  foregroundServiceTypes: [
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  ],
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
};

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** On Android, Notifee parses the title and body as HTML. */
function encodeContent({ title, body }: NotificationContent): NotificationContent {
  return Platform.OS === 'android' ? { title: escapeHtml(title), body: escapeHtml(body) } : { title, body };
}

/** Notifee does not catch the exception that Android throws in either case, so the process would crash. */
async function assertServiceCanStart(): Promise<void> {
  const { granted } = await getForegroundPermissionsAsync();
  if (!granted) throw new Error('Cannot start the foreground service without the location permission');
  if (AppState.currentState !== 'active') {
    throw new Error(`Cannot start the foreground service while AppState is ${AppState.currentState}`);
  }
}

/** Call it while the entry module is evaluated, so that a headless start finds Notifee's handlers. */
export function createNotifier(): Notifier {
  const serviceMutex = new Mutex();
  // Created before the service starts, because Notifee may call the runner after a stop request.
  let service: { lifetime: Promise<void>; end(): void } | null = null;

  // Android runs JavaScript timers in the background only while the runner's promise is pending.
  notifee.registerForegroundService(async () => service?.lifetime);

  async function startOrUpdateService(content: NotificationContent): Promise<void> {
    const channelId = await notifee.createChannel(DUTY_CHANNEL);
    const isStarting = service === null;
    if (isStarting) {
      await assertServiceCanStart();
      let end = (): void => {};
      const lifetime = new Promise<void>((resolve) => (end = resolve));
      service = { lifetime, end };
    }
    try {
      await notifee.displayNotification({
        id: DUTY_NOTIFICATION_ID,
        ...encodeContent(content),
        android: { ...ANDROID_DEFAULTS, ...FOREGROUND_SERVICE_OPTIONS, channelId },
      });
    } catch (error) {
      if (isStarting) service = null;
      throw error;
    }
  }

  async function stopService(): Promise<void> {
    service?.end();
    service = null;
    await notifee.stopForegroundService();
  }

  return {
    async requestPermission() {
      await notifee.requestPermission();
    },
    async showDutyNotification(content) {
      // iOS has no foreground service; it shows its own location indicator instead.
      if (Platform.OS === 'android') await serviceMutex.runExclusive(() => startOrUpdateService(content));
    },
    removeDutyNotification: () => serviceMutex.runExclusive(stopService),
    async showTripNotification(tripId, content) {
      await notifee.createChannel(TRIP_CHANNEL);
      await notifee.displayNotification({
        id: `trip-${tripId}`,
        ...encodeContent(content),
        data: { tripId },
        android: { ...ANDROID_DEFAULTS, channelId: TRIP_CHANNEL.id },
        ios: { sound: 'default' },
      });
    },
    async setReminder(content) {
      if (!content) return notifee.cancelNotification(REMINDER_NOTIFICATION_ID);
      await notifee.createChannel(REMINDER_CHANNEL);
      await notifee.displayNotification({
        id: REMINDER_NOTIFICATION_ID,
        ...encodeContent(content),
        android: { ...ANDROID_DEFAULTS, channelId: REMINDER_CHANNEL.id, onlyAlertOnce: true },
      });
    },
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToTripPresses: registerTripPressHandlers(),
    isBatteryOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
