import type { createFakeLocationProvider } from '@amberlane/driver/test/support/fakes/createFakeLocationProvider';
import { DRIVING_SPEED_M_PER_S, getRouteCoordinates } from '../../common/drivingRoute';
import { environmentStore } from './environmentStore';

const UPDATE_INTERVAL_S = 5;

/** Delivers a position to the app's background task at the interval that the phone build requests. */
export function simulateGps(locationProvider: ReturnType<typeof createFakeLocationProvider>): void {
  async function deliverNextPosition(): Promise<void> {
    const { motion, routeDistanceM } = environmentStore.getState();
    const access = await locationProvider.getAccess();
    if (!locationProvider.isUpdating() || access !== 'granted' || motion === 'no_signal') return;

    if (motion === 'driving') {
      const nextDistanceM = routeDistanceM + DRIVING_SPEED_M_PER_S * UPDATE_INTERVAL_S;
      environmentStore.setState({ routeDistanceM: nextDistanceM });
      locationProvider.setCoordinates(getRouteCoordinates(nextDistanceM));
    }
    await locationProvider.deliverPositions([await locationProvider.getCurrentPosition()]);
  }

  setInterval(deliverNextPosition, UPDATE_INTERVAL_S * 1000);
}
