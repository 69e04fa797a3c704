import type { Adapters } from '../adapters';
import type { ApiClient, ConnectionState } from './apiClient';
import type { Clock } from './clock';
import type { NoticeService } from './notices';
import type { Outbox } from './outbox/outbox';
import type { ReadonlyStore } from './persistedStore';
import type { QueryCache } from './queryCache';
import type { Realtime } from './realtime';

/** The infrastructure that the feature services of one driver share. */
export interface AccountContext {
  driverId: string;
  adapters: Adapters;
  api: ApiClient;
  clock: Clock;
  connection: ReadonlyStore<ConnectionState>;
  notices: NoticeService;
  outbox: Outbox;
  queryCache: QueryCache;
  realtime: Realtime;
}

/**
 * A service is created once per driver and process. `restore` runs at launch and at each sign-in;
 * `start` follows unless the launch is headless; `stop` runs at sign-out, even without a `start`.
 */
export interface ServiceLifecycle {
  restore?(): Promise<void>;
  start?(): void;
  stop?(): void | Promise<void>;
}
