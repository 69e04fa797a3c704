import type { Unsubscribe } from './types';

export interface NotificationContent {
  title: string;
  body: string;
}

export interface Notifier {
  /** Resolves whether or not the driver allows notifications. */
  requestPermission(): Promise<void>;
  /**
   * Starts Android's foreground service or updates its text, and does nothing on iOS.
   * A start rejects unless the app is active and has the location permission.
   */
  showDutyNotification(content: NotificationContent): Promise<void>;
  removeDutyNotification(): Promise<void>;
  /** Plays a sound, and replaces an earlier notification for `tripId`. */
  showTripNotification(tripId: string, content: NotificationContent): Promise<void>;
  /** Shows the one notification that asks the driver to open the app, or removes it for null. */
  setReminder(content: NotificationContent | null): Promise<void>;
  /** Removes the reminder and every trip notification. */
  clearNotifications(): Promise<void>;
  /** Also delivers a press that launched the app or arrived while there was no listener. */
  subscribeToTripPresses(listener: (tripId: string) => void): Unsubscribe;
  isBatteryOptimizationEnabled(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
