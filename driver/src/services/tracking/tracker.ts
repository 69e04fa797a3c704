import { getDutyState } from '@amberlane/contracts';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { LocationAccess, Position } from '../../adapters/locationProvider';
import type { Unsubscribe } from '../../adapters/types';
import type { CoreServices } from '../account';
import type { ServiceLifecycle } from '../accountContext';
import { DUTY_KEY } from '../duty';
import type { ReadonlyStore } from '../persistedStore';
import { canReadLocation, startLocationUpdates, stopLocationUpdates } from './locationUpdates';
import { POINT_INTERVAL_MS, shouldRecordPoint } from './pointFilter';
import { createPointQueue } from './pointQueue';
import { createPointUploader } from './pointUploader';
import { createTrackedSessionStore, type TrackedSession } from './trackedSession';

// Android's quick settings switch location off and on without an app activation.
export const ACCESS_CHECK_INTERVAL_MS = 10_000;

/** Off duty, the problem fields have their neutral values. */
export interface TrackingStatus {
  access: LocationAccess;
  isBatteryOptimizationEnabled: boolean;
  hasStartFailed: boolean;
  /** True from a failed write of a point until the next successful one. */
  hasWriteFailed: boolean;
  unsentPointCount: number;
}

export interface Tracker extends Required<ServiceLifecycle> {
  store: ReadonlyStore<TrackingStatus>;
  /** Starts, restarts or stops the location task to match the duty state. Never rejects. */
  reconcile(): Promise<void>;
  /** The body of the location task. It needs `restore` but not `start`, and never rejects. */
  handlePositions(positions: Position[]): Promise<void>;
  uploadPoints(): Promise<void>;
}

const NO_PROBLEMS = {
  access: 'granted',
  isBatteryOptimizationEnabled: false,
  hasStartFailed: false,
  hasWriteFailed: false,
} as const;

export function createTracker(core: CoreServices): Tracker {
  const { adapters, api, clock, driverId, duty, queryCache } = core;
  const { appLifecycle, locationProvider, notifier } = adapters;
  const store = createStore<TrackingStatus>(() => ({ ...NO_PROBLEMS, unsentPointCount: 0 }));
  const sessionStore = createTrackedSessionStore(core);
  const queue = createPointQueue(adapters.keyValueStore, driverId);
  const uploader = createPointUploader(api, queue, sessionStore.endSession);
  const reconcileMutex = new Mutex();
  const recordMutex = new Mutex();
  let positionTimer: ReturnType<typeof setInterval> | undefined;
  let accessTimer: ReturnType<typeof setInterval> | undefined;
  let subscriptions: Unsubscribe[] = [];

  queue.subscribe(() => store.setState({ unsentPointCount: queue.getPointCount() }));

  function stopTimers(): void {
    clearInterval(positionTimer);
    clearInterval(accessTimer);
    positionTimer = accessTimer = undefined;
  }

  function restartPositionTimer(): void {
    clearInterval(positionTimer);
    positionTimer = setInterval(requestPosition, POINT_INTERVAL_MS);
  }

  // A parked iPhone may deliver no updates.
  async function requestPosition(): Promise<void> {
    // The request fails underground, and the timer repeats it.
    const position = await locationProvider.getCurrentPosition().catch(() => null);
    if (position) await handlePositions([position]);
  }

  async function checkAccess(): Promise<void> {
    const access = await locationProvider.getAccess().catch(() => null);
    if (access && access !== store.getState().access) await reconcile();
  }

  async function startTracking(session: TrackedSession): Promise<void> {
    accessTimer ??= setInterval(checkAccess, ACCESS_CHECK_INTERVAL_MS);
    if (positionTimer === undefined) restartPositionTimer();

    const access = await locationProvider.getAccess();
    const isBatteryOptimizationEnabled = await notifier.isBatteryOptimizationEnabled().catch(() => false);
    store.setState({ access, isBatteryOptimizationEnabled });
    if (canReadLocation(access)) await startLocationUpdates(adapters, getDutyState(session), access);
    store.setState({ hasStartFailed: false });
  }

  async function stopTracking(): Promise<void> {
    stopTimers();
    store.setState(NO_PROBLEMS);
    await stopLocationUpdates(adapters);
  }

  function reconcile(): Promise<void> {
    return reconcileMutex.runExclusive(async () => {
      // A full disk must prevent neither the start nor the stop.
      await sessionStore.saveSession().catch(() => undefined);
      const session = sessionStore.getSession();
      if (session) await startTracking(session).catch(() => store.setState({ hasStartFailed: true }));
      // After a failed stop, the next position is discarded and repeats the stop.
      else await stopTracking().catch(() => undefined);
    });
  }

  /** Resolves to whether `position` passed the filter. */
  async function recordPosition({ timestampMs, ...position }: Position): Promise<boolean> {
    const session = sessionStore.getSession();
    const point = { ...position, recordedAtMs: clock.toServerTimeMs(timestampMs) };
    if (!session || !shouldRecordPoint(point, queue.getLastPoint(session.id), session.startedAt))
      return false;

    // A headless launch has no timers.
    if (positionTimer !== undefined) restartPositionTimer();
    await queue.appendPoint(session.id, point).then(
      () => store.setState({ hasWriteFailed: false }),
      () => store.setState({ hasWriteFailed: true }),
    );
    return true;
  }

  async function handlePositions(positions: Position[]): Promise<void> {
    const sortedPositions = [...positions].sort((first, second) => first.timestampMs - second.timestampMs);
    let hasNewPoints = false;
    await recordMutex.runExclusive(async () => {
      for (const position of sortedPositions) {
        if (await recordPosition(position)) hasNewPoints = true;
      }
    });
    if (hasNewPoints) await uploader.uploadPoints();
    // In a headless launch nothing else observes the end of the session. After a sign-out, the task may
    // already belong to another driver.
    if (sessionStore.isOpen() && !sessionStore.getSession()) await reconcile();
  }

  return {
    store,
    reconcile,
    handlePositions,
    uploadPoints: uploader.uploadPoints,
    async restore() {
      await queue.restore();
      await sessionStore.restore();
    },
    start() {
      subscriptions = [
        duty.store.subscribe(({ session }, previous) => {
          // A duty that began on another phone has skipped the wizard, which asks for this permission.
          if (session && previous.session === undefined) notifier.requestPermission().catch(() => undefined);
          void reconcile();
        }),
        appLifecycle.subscribe((isActive) => isActive && void reconcile()),
        // The duty is read on each reconnection and activation, and a success shows that the API is back.
        queryCache.subscribe(DUTY_KEY, () => void uploader.uploadPoints()),
      ];
      uploader.start();
      void reconcile();
    },
    async stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      sessionStore.close();
      uploader.stop();
      await reconcile();
    },
  };
}
