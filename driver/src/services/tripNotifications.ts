import {
  formatRelativeDate,
  formatTime,
  getLocalDate,
  getTodayWindow,
  isTripInScope,
  isTripLocked,
  isTripOpen,
  MAX_PAGE_SIZE,
  type Trip,
  type TripChange,
  type TripChangeKind,
  tripPageSchema,
} from '@amberlane/contracts';
import { Mutex } from 'async-mutex';
import type { CoreServices } from './account';
import type { ServiceLifecycle } from './accountContext';

type OfficeChangeKind = Exclude<TripChangeKind, 'progressed'>;

const TITLES: Record<OfficeChangeKind, string> = {
  assigned: 'New trip',
  edited: 'Trip changed',
  cancelled: 'Trip cancelled',
  unassigned: 'Trip taken off your list',
  completed: 'Trip completed by the office',
  unlocked: 'Trip unlocked',
};

const EDITABLE_FIELDS = [
  'scheduledAt',
  'pickupAddress',
  'pickupLat',
  'pickupLon',
  'dropAddress',
  'dropLat',
  'dropLon',
  'passengerName',
  'passengerCount',
  'notes',
] as const;

/** A completed trip gives null, because the record does not tell the driver's finish from the office's. */
function inferChangeKind(previousTrip: Trip | undefined, trip: Trip | null): OfficeChangeKind | null {
  if (!trip) return 'unassigned';
  if (!previousTrip) return trip.status === 'assigned' ? 'assigned' : null;
  if (!isTripOpen(trip)) return trip.status === 'cancelled' && isTripOpen(previousTrip) ? 'cancelled' : null;
  if (previousTrip.status === 'cancelled') return 'assigned';
  if (isTripLocked(previousTrip) && !isTripLocked(trip)) return 'unlocked';
  return EDITABLE_FIELDS.some((field) => previousTrip[field] !== trip[field]) ? 'edited' : null;
}

/** Raises a notification for each change that the office makes to a trip while the driver is on duty. */
export function createTripNotifications(core: CoreServices): ServiceLifecycle {
  const { adapters, api, clock, duty, outbox, profile, realtime, trips } = core;
  // Keeps the order of events, so that the notification of a trip shows its latest change.
  const mutex = new Mutex();
  let tripsAtDisconnect: Trip[] | null = null;

  function isOnDuty(): boolean {
    return Boolean(duty.store.getState().session);
  }

  function describeTrip({ scheduledAt, pickupArea, dropArea }: Trip): string {
    const { timeZone } = profile.getIdentity().salon;
    const date = formatRelativeDate(
      getLocalDate(scheduledAt, timeZone),
      getLocalDate(clock.getNowMs(), timeZone),
    );
    return `${date} ${formatTime(scheduledAt, timeZone)} · ${pickupArea} to ${dropArea}`;
  }

  async function showNotification(
    tripId: string,
    kind: OfficeChangeKind,
    trip: Trip | undefined,
  ): Promise<void> {
    if (!isOnDuty()) return;
    const body = trip ? describeTrip(trip) : 'Open Amberlane to see your trips.';
    await adapters.notifier.showTripNotification(tripId, { title: TITLES[kind], body });
  }

  async function reportMissedChanges(previousTrips: Trip[]): Promise<void> {
    await outbox.drain();
    const { items } = await api.get('/trips', tripPageSchema, {
      params: { scope: 'today', limit: MAX_PAGE_SIZE },
    });
    const today = getTodayWindow(clock.getNowMs(), profile.getIdentity().salon.timeZone);
    const expectedTrips = previousTrips.filter(
      (trip) => isTripOpen(trip) && isTripInScope(trip, 'today', today),
    );

    for (const tripId of new Set([...expectedTrips, ...items].map(({ id }) => id))) {
      const previousTrip = previousTrips.find(({ id }) => id === tripId);
      const trip = items.find(({ id }) => id === tripId) ?? (await trips.fetchTrip(tripId));
      const kind = inferChangeKind(previousTrip, trip);
      if (kind) await showNotification(tripId, kind, trip ?? previousTrip);
    }
  }

  function enqueueTask(task: () => Promise<void>): void {
    // The lists show the change even when its notification fails.
    mutex.runExclusive(task).catch(() => undefined);
  }

  function handleTripChange({ tripId, kind }: TripChange): void {
    if (kind === 'progressed' || !isOnDuty()) return;
    // The refresh that this event starts will remove an unassigned trip from the cache.
    const cachedTrip = trips.store.getState().find(({ id }) => id === tripId);
    enqueueTask(async () => {
      const trip = await trips.fetchTrip(tripId).catch(() => null);
      await showNotification(tripId, kind, trip ?? cachedTrip);
    });
  }

  function handleDisconnect(): void {
    tripsAtDisconnect ??= trips.store.getState();
  }

  // Events are not replayed, so today's trips are compared with those from before the disconnection.
  function handleConnect(): void {
    enqueueTask(async () => {
      if (tripsAtDisconnect && isOnDuty()) await reportMissedChanges(tripsAtDisconnect);
      if (realtime.socket.connected) tripsAtDisconnect = null;
    });
  }

  return {
    start() {
      // A session that is known before any request came from the stored cache, as did the trips.
      if (isOnDuty()) handleDisconnect();
      realtime.socket
        .on('trip:changed', handleTripChange)
        .on('disconnect', handleDisconnect)
        .on('connect', handleConnect);
    },
    stop() {
      realtime.socket
        .off('trip:changed', handleTripChange)
        .off('disconnect', handleDisconnect)
        .off('connect', handleConnect);
      tripsAtDisconnect = null;
    },
  };
}
