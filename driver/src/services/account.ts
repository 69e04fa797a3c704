import type { Adapters } from '../adapters';
import type { AccountContext, ServiceLifecycle } from './accountContext';
import { type ApiDependencies, createApiClient, type Credentials } from './apiClient';
import { type BackgroundDelivery, createBackgroundDelivery } from './backgroundDelivery';
import { createDutyService, DUTY_KEY, type DutyService } from './duty';
import { createExpenseService, type ExpenseService } from './expenses/expenses';
import { createNoticeService } from './notices';
import { createOutbox } from './outbox/outbox';
import { createProfileService, type Identity, PROFILE_KEY, type ProfileService, STATS_KEY } from './profile';
import { createQueryCache } from './queryCache';
import { createRealtime } from './realtime';
import { createSyncService } from './sync';
import { createTalkService, type TalkService } from './talk/talk';
import { createTracker, type Tracker } from './tracking/tracker';
import { createTripNotifications } from './tripNotifications';
import { createTripService, TRIPS_KEY, type TripService } from './trips';

/** What tracking, Talk and expenses are built on. */
export interface CoreServices extends AccountContext {
  duty: DutyService;
  profile: ProfileService;
  trips: TripService;
}

/** The services of one driver. Their storage keys contain the driver's id, so drivers share no data. */
export interface Account extends CoreServices {
  backgroundDelivery: BackgroundDelivery;
  expenses: ExpenseService;
  talk: TalkService;
  tracker: Tracker;
  restore(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

const OUTBOX_AFFECTED_KEYS = [DUTY_KEY, TRIPS_KEY, STATS_KEY, PROFILE_KEY];

export function createAccount(
  adapters: Adapters,
  apiDependencies: ApiDependencies,
  identity: Identity,
  credentials: Credentials,
): Account {
  const { apiUrl, clock, connection } = apiDependencies;
  const { keyValueStore } = adapters;
  const driverId = identity.driver.id;

  const api = createApiClient(apiDependencies, credentials);
  const realtime = createRealtime(apiUrl, credentials);
  const queryCache = createQueryCache(keyValueStore, driverId);
  const notices = createNoticeService(keyValueStore, driverId);
  const outbox = createOutbox({
    keyValueStore,
    driverId,
    sendEntry: (entry) => (entry.type === 'trip_code' ? trips.sendEntry(entry) : duty.sendEntry(entry)),
    refreshReads: () => OUTBOX_AFFECTED_KEYS.forEach((key) => void queryCache.refresh([key])),
  });
  const context = { driverId, adapters, api, clock, connection, notices, outbox, queryCache, realtime };

  const duty: DutyService = createDutyService(context, () => trips.hasTripInProgress());
  const trips: TripService = createTripService(context, duty.requireSession);
  const core = { ...context, duty, trips, profile: createProfileService(context, identity) };
  const features = {
    expenses: createExpenseService(core),
    talk: createTalkService(core),
    tracker: createTracker(core),
  };
  const backgroundDelivery = createBackgroundDelivery(core, features);

  // Restored in this order: the outbox precedes the cache, so that a session with a pending End duty
  // never appears open.
  const lifecycles: ServiceLifecycle[] = [
    outbox,
    notices,
    duty,
    queryCache,
    createSyncService(core),
    createTripNotifications(core),
    ...Object.values(features),
    backgroundDelivery,
    realtime,
  ];

  return {
    ...core,
    ...features,
    backgroundDelivery,
    async restore() {
      for (const service of lifecycles) await service.restore?.();
    },
    start() {
      for (const service of lifecycles) service.start?.();
    },
    async stop() {
      await Promise.allSettled(lifecycles.map((service) => service.stop?.()));
      // The next person to use the phone must not see this driver's trips.
      await adapters.notifier.clearNotifications().catch(() => undefined);
    },
  };
}
