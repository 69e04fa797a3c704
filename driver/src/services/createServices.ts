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

/** Starts no socket, timer or storage access, so it is safe to call in a headless launch. */
export function createServices(adapters: Adapters, { apiUrl }: ServicesConfig): Services {
  const clock = createClock(adapters.keyValueStore);
  const connection = createStore<ConnectionState>(() => ({ isOffline: false }));
  const auth = createAuthService(adapters, { apiUrl, clock, connection, fileStore: adapters.fileStore });
  let isStarted = false;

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
      if (!isStarted) await state.account.backgroundDelivery.handleHeadlessEvent();
    },
    async sendUnsentData() {
      const state = await auth.restore();
      if (state.status === 'signed_out') await adapters.backgroundScheduler.setEnabled(false);
      if (state.status === 'signed_in') await state.account.backgroundDelivery.sendUnsentData();
    },
  };
}
