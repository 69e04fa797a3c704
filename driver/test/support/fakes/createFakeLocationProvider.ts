import type { Coordinates } from '@amberlane/contracts';
import { createStore } from 'zustand/vanilla';
import type { LocationAccess, LocationProvider, Position } from '../../../src/adapters/locationProvider';
import type { NotificationContent } from '../../../src/adapters/notifier';

export type LocationPermission = Exclude<LocationAccess, 'services_disabled'>;

interface LocationState {
  areServicesEnabled: boolean;
  permission: LocationPermission;
  promptResult: LocationPermission;
  isStartBroken: boolean;
  isUpdating: boolean;
  serviceNotification: NotificationContent | null;
  coordinates: Coordinates;
}

export function createFakeLocationProvider() {
  const store = createStore<LocationState>(() => ({
    areServicesEnabled: true,
    permission: 'granted',
    promptResult: 'granted',
    isStartBroken: false,
    isUpdating: false,
    serviceNotification: null,
    coordinates: { lat: 25.1124, lon: 55.1986 },
  }));
  let taskHandler: ((positions: Position[]) => Promise<void>) | null = null;

  function getAccess(): LocationAccess {
    const { areServicesEnabled, permission } = store.getState();
    return areServicesEnabled ? permission : 'services_disabled';
  }

  function createPosition(overrides: Partial<Position> = {}): Position {
    return { ...store.getState().coordinates, accuracyM: 8, timestampMs: Date.now(), ...overrides };
  }

  const adapter: LocationProvider = {
    getAccess: async () => getAccess(),
    async requestForegroundAccess() {
      const { permission, promptResult } = store.getState();
      if (permission === 'undetermined') {
        store.setState({ permission: promptResult === 'granted' ? 'foreground_only' : promptResult });
      }
      return getAccess();
    },
    async requestBackgroundAccess() {
      const { permission, promptResult } = store.getState();
      if (permission === 'foreground_only' && promptResult === 'granted') {
        store.setState({ permission: 'granted' });
      }
      return getAccess();
    },
    defineTask(handlePositions) {
      taskHandler = handlePositions;
    },
    async startUpdates(notification) {
      if (store.getState().isStartBroken) throw new Error('Simulated failure of startUpdates');
      store.setState({ isUpdating: true, serviceNotification: notification ?? null });
    },
    stopUpdates: async () => store.setState({ isUpdating: false, serviceNotification: null }),
    async getCurrentPosition() {
      const access = getAccess();
      if (['services_disabled', 'undetermined', 'denied'].includes(access)) {
        throw new Error(`No position is available while access is "${access}"`);
      }
      return createPosition();
    },
  };

  return {
    ...adapter,
    store,
    isUpdating: () => store.getState().isUpdating,
    getServiceNotification: () => store.getState().serviceNotification,
    setStartBroken: (isStartBroken: boolean) => store.setState({ isStartBroken }),
    setServicesEnabled: (areServicesEnabled: boolean) => store.setState({ areServicesEnabled }),
    /** `promptResult` is the most that prompts grant. By default only an undetermined permission changes. */
    setPermission(
      permission: LocationPermission,
      promptResult: LocationPermission = permission === 'undetermined' ? 'granted' : permission,
    ) {
      store.setState({ permission, promptResult });
    },
    setCoordinates: (coordinates: Coordinates) => store.setState({ coordinates }),
    /** Runs the task even after stopUpdates, as Android does for a batch that was already scheduled. */
    async deliverPositions(positions: Partial<Position>[]) {
      if (!taskHandler) throw new Error('deliverPositions was called before defineTask');
      await taskHandler(positions.map((overrides) => createPosition(overrides)));
    },
  };
}
