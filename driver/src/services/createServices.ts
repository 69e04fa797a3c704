import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../adapters';
import type { Position } from '../adapters/locationProvider';
import type { ConnectionState } from './apiClient';
import { type AuthService, type AuthState, createAuthService } from './auth';
import { type Clock, createClock } from './clock';

export interface ServicesConfig {
  apiUrl: string;
}

export interface Services {
  adapters: Adapters;
  auth: AuthService;
  clock: Clock;
  /** Restores the account and starts its socket and timers. They outlive the UI, as tracking does. */
  start(): Promise<void>;
  /** The handler of the background location task. It needs no earlier call of `start`. */
  handlePositions(positions: Position[]): Promise<void>;
  /** The handler of the periodic background task. It needs no earlier call of `start`. */
  sendUnsentData(): Promise<void>;
}

// A headless launch has no socket or foreground service, and gets only a few positions an hour.
const HEADLESS_REMINDER = {
  title: 'Open Amberlane',
  body: 'Your phone closed the app while you are on duty. Open it to get trips and hear Talk.',
};

/** Starts no socket, timer or storage access, so it is safe to call in a headless launch. */
export function createServices(adapters: Adapters, { apiUrl }: ServicesConfig): Services {
  const clock = createClock(adapters.keyValueStore);
  const connection = createStore<ConnectionState>(() => ({ isOffline: false }));
  const auth = createAuthService(adapters, { apiUrl, clock, connection, fileStore: adapters.fileStore });
  let isStarted = false;
  let hasReminded = false;

  function startAccount(state: AuthState): void {
    if (state.status === 'signed_in') state.account.start();
  }

  return {
    adapters,
    auth,
    clock,
    async start() {
      // Android mounts the UI again, in the same runtime, after the activity was destroyed.
      if (!isStarted) {
        isStarted = true;
        startAccount(auth.store.getState());
        auth.store.subscribe(startAccount);
      }
      await auth.restore();
    },
    async handlePositions(positions) {
      const state = await auth.restore();
      if (state.status === 'signed_out') await adapters.locationProvider.stopUpdates();
      if (state.status !== 'signed_in') return;
      await state.account.tracker.handlePositions(positions);
      if (isStarted) return;
      // A headless launch has no retry timer, so each location event is a retry.
      await state.account.outbox.drain().catch(() => undefined);
      if (!hasReminded && !adapters.appLifecycle.isActive() && state.account.duty.store.getState().session) {
        hasReminded = true;
        await adapters.notifier.setReminder(HEADLESS_REMINDER);
      }
    },
    async sendUnsentData() {
      const state = await auth.restore();
      if (state.status === 'signed_out') await adapters.backgroundScheduler.setEnabled(false);
      if (state.status === 'signed_in') await state.account.backgroundDelivery.sendUnsentData();
    },
  };
}
