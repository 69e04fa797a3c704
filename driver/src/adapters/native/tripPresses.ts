import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifier } from '../notifier';

/** Registers Notifee's event handlers. The latest press is retained until there is a listener. */
export function registerTripPressHandlers(): Notifier['subscribeToTripPresses'] {
  const listeners = new Set<(tripId: string) => void>();
  let pendingTripId: string | null = null;

  function deliverPendingPress(): void {
    if (pendingTripId === null || listeners.size === 0) return;
    const tripId = pendingTripId;
    pendingTripId = null;
    for (const listener of listeners) listener(tripId);
  }

  function handlePress(notification: Notification | undefined): void {
    const tripId = notification?.data?.tripId;
    if (typeof tripId !== 'string') return;
    pendingTripId = tripId;
    deliverPendingPress();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS replays the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initialPress) => handlePress(initialPress?.notification));
  }

  return (listener) => {
    listeners.add(listener);
    deliverPendingPress();
    return () => listeners.delete(listener);
  };
}
