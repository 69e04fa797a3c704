import { createStore } from 'zustand/vanilla';
import type { NotificationContent, Notifier } from '../../../src/adapters/notifier';

export interface TripNotification extends NotificationContent {
  tripId: string;
}

interface NotifierState {
  dutyNotification: NotificationContent | null;
  reminder: NotificationContent | null;
  tripNotifications: TripNotification[];
  wasPermissionRequested: boolean;
  isBatteryOptimizationEnabled: boolean;
}

export function createFakeNotifier() {
  const store = createStore<NotifierState>(() => ({
    dutyNotification: null,
    reminder: null,
    tripNotifications: [],
    wasPermissionRequested: false,
    isBatteryOptimizationEnabled: false,
  }));
  const pressListeners = new Set<(tripId: string) => void>();
  const undeliveredTripIds: string[] = [];
  let serviceError: Error | null = null;

  const getOtherNotifications = (tripId: string) =>
    store.getState().tripNotifications.filter((notification) => notification.tripId !== tripId);

  const adapter: Notifier = {
    requestPermission: async () => store.setState({ wasPermissionRequested: true }),
    async showDutyNotification(content) {
      if (serviceError) throw serviceError;
      store.setState({ dutyNotification: content });
    },
    removeDutyNotification: async () => store.setState({ dutyNotification: null }),
    showTripNotification: async (tripId, content) =>
      store.setState({ tripNotifications: [...getOtherNotifications(tripId), { tripId, ...content }] }),
    setReminder: async (reminder) => store.setState({ reminder }),
    clearNotifications: async () => store.setState({ reminder: null, tripNotifications: [] }),
    subscribeToTripPresses(listener) {
      pressListeners.add(listener);
      undeliveredTripIds.splice(0).forEach((tripId) => listener(tripId));
      return () => {
        pressListeners.delete(listener);
      };
    },
    isBatteryOptimizationEnabled: async () => store.getState().isBatteryOptimizationEnabled,
    // Simulates a driver who switches the optimization off on the settings page.
    openBatterySettings: async () => store.setState({ isBatteryOptimizationEnabled: false }),
  };

  return {
    ...adapter,
    store,
    getDutyNotification: () => store.getState().dutyNotification,
    getReminder: () => store.getState().reminder,
    getTripNotifications: () => store.getState().tripNotifications,
    wasPermissionRequested: () => store.getState().wasPermissionRequested,
    pressTripNotification(tripId: string) {
      store.setState({ tripNotifications: getOtherNotifications(tripId) });
      if (pressListeners.size === 0) undeliveredTripIds.push(tripId);
      pressListeners.forEach((listener) => listener(tripId));
    },
    setBatteryOptimizationEnabled: (isEnabled: boolean) =>
      store.setState({ isBatteryOptimizationEnabled: isEnabled }),
    /** Makes showDutyNotification reject with `error`. */
    setServiceError(error: Error | null) {
      serviceError = error;
    },
  };
}
