import { getLocalMonth, TRIP_SCOPES } from '@amberlane/contracts';
import { InfiniteQueryObserver, noop, QueryObserver } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../adapters/types';
import type { AccountContext, ServiceLifecycle } from './accountContext';
import type { ConnectionState } from './apiClient';
import { DUTY_KEY, type DutyService } from './duty';
import { type ProfileService, STATS_KEY } from './profile';
import { createRetryTimer } from './retryTimer';
import { TRIPS_KEY, type TripService } from './trips';

interface SyncDependencies extends AccountContext {
  connection: StoreApi<ConnectionState>;
  duty: DutyService;
  profile: ProfileService;
  trips: TripService;
}

/** Keeps the read cache current, whichever screens are open, so that every list also opens offline. */
export function createSyncService(dependencies: SyncDependencies): ServiceLifecycle {
  const { adapters, api, clock, connection, duty, profile, queryCache, realtime, trips } = dependencies;
  const probeTimer = createRetryTimer(() => api.get('/health', z.unknown()).catch(noop));
  let subscriptions: Unsubscribe[] = [];

  // Events are not replayed, so each connection starts with a full refresh.
  realtime.socket.on('connect', () => void queryCache.refresh());
  realtime.socket.on('disconnect', (reason) => {
    // The server disconnects a revoked token. The request gets the 401 without a backoff delay.
    if (reason === 'io server disconnect') void queryCache.refresh([DUTY_KEY]);
  });
  realtime.socket.on('duty:ended', ({ sessionId }) => void duty.handleRemoteEnd(sessionId));
  realtime.socket.on('trip:changed', ({ kind }) => {
    // The outbox refreshes the reads after the driver's own code entry.
    if (kind === 'progressed' && dependencies.outbox.entries.getState().length > 0) return;
    void queryCache.refresh([TRIPS_KEY]);
    if (kind === 'completed') void queryCache.refresh([STATS_KEY]);
  });

  function resumeSync(): void {
    realtime.reconnect();
    void queryCache.refresh();
  }

  function handleReachability(isReachable: boolean): void {
    if (isReachable && connection.getState().isOffline) resumeSync();
    connection.setState({ isOffline: !isReachable });
  }

  // One failed request sets isOffline. While the socket stays connected, no reconnect would clear it.
  function handleConnectionChange({ isOffline }: ConnectionState): void {
    if (isOffline && realtime.socket.connected) probeTimer.schedule();
    else probeTimer.reset();
  }

  function observeQueries(): Unsubscribe[] {
    const { client } = queryCache;
    const month = getLocalMonth(clock.getNowMs(), profile.getIdentity().salon.timeZone);
    return [
      new QueryObserver(client, duty.queryOptions),
      ...TRIP_SCOPES.map((scope) => new InfiniteQueryObserver(client, trips.getListOptions(scope))),
      new QueryObserver(client, profile.queryOptions),
      new QueryObserver(client, profile.getStatsOptions(month)),
    ].map((observer) => observer.subscribe(noop));
  }

  return {
    start() {
      subscriptions = [
        ...observeQueries(),
        connection.subscribe(handleConnectionChange),
        adapters.networkMonitor.subscribe(handleReachability),
        adapters.appLifecycle.subscribe((isActive) => isActive && resumeSync()),
      ];
    },
    stop() {
      probeTimer.reset();
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
  };
}
