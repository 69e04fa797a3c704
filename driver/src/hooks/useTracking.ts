import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../context/ServicesContext';
import { canReadLocation } from '../services/tracking/locationUpdates';
import type { TrackingStatus } from '../services/tracking/tracker';

/** `limited`: the office gets only approximate positions, or gets them only while the app is open. */
export type LocationSharing = 'on' | 'limited' | 'off';

export function useTrackingProblems(): Omit<TrackingStatus, 'unsentPointCount'> {
  return useStore(
    useAccount().tracker.store,
    useShallow(({ unsentPointCount, ...problems }) => problems),
  );
}

export function useLocationSharing(): LocationSharing {
  const { access, hasStartFailed, hasWriteFailed } = useTrackingProblems();
  const isExpected = useStore(
    useAccount().duty.store,
    (duty) => Boolean(duty.session) && !duty.isTrackingSuspended,
  );
  if (!isExpected || hasStartFailed || hasWriteFailed || !canReadLocation(access)) return 'off';
  return access === 'granted' ? 'on' : 'limited';
}

export function useUnsentPointCount(): number {
  return useStore(useAccount().tracker.store, (status) => status.unsentPointCount);
}

/** The returned function resolves to whether tracking started. */
export function useRestartTracking(): () => Promise<boolean> {
  const { tracker } = useAccount();
  return () => tracker.reconcile().then(() => !tracker.store.getState().hasStartFailed);
}
