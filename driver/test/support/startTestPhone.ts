import type { TestServer } from '@amberlane/backend/test/support/testServer';
import type { LoginRequest } from '@amberlane/contracts';
import { expect, onTestFinished, vi } from 'vitest';
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters, type FakeAdapters } from './fakes/createFakeAdapters';
import { type NetworkMode, startFaultProxy } from './startFaultProxy';

const WAIT_OPTIONS = { timeout: 10_000, interval: 10 };

/** Repeats `assertion` until it passes. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, WAIT_OPTIONS);
}

/** Runs the app's services as one process would. After `kill`, they reach neither device nor network. */
async function launchProcess(serverUrl: string, adapters: FakeAdapters) {
  const proxy = await startFaultProxy(serverUrl);
  let isKilled = false;

  function blockAfterKill<Adapter extends object>(adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get: (target, name) => (isKilled ? () => new Promise(() => {}) : Reflect.get(target, name)),
    });
  }

  const services = createServices(
    {
      ...adapters,
      fileStore: blockAfterKill(adapters.fileStore),
      keyValueStore: blockAfterKill(adapters.keyValueStore),
      locationProvider: blockAfterKill(adapters.locationProvider),
      notifier: blockAfterKill(adapters.notifier),
      tokenStore: blockAfterKill(adapters.tokenStore),
    },
    { apiUrl: proxy.url },
  );
  adapters.locationProvider.defineTask(services.handlePositions);

  async function kill() {
    if (isKilled) return;
    isKilled = true;
    const state = services.auth.store.getState();
    // Ends the timers and subscriptions. Its device calls never complete.
    if (state.status === 'signed_in') void state.account.stop();
    await proxy.close();
  }

  return { proxy, services, kill };
}

/**
 * Starts the real services on fake adapters, behind a fault proxy, until the end of the test. With
 * `login`, it signs in and waits for the first sync.
 */
export async function startTestPhone(server: Pick<TestServer, 'url'>, login?: LoginRequest) {
  const adapters = createFakeAdapters();
  let appProcess = await launchProcess(server.url, adapters);

  const phone = {
    adapters,
    get services() {
      return appProcess.services;
    },
    get authState() {
      return appProcess.services.auth.store.getState();
    },
    get account() {
      const state = appProcess.services.auth.store.getState();
      if (state.status !== 'signed_in') throw new Error(`Expected status signed_in, got ${state.status}`);
      return state.account;
    },
    /** The HTTP requests since the latest launch. */
    get requestLog() {
      return appProcess.proxy.requestLog;
    },
    /** The device itself reports only `offline` as unreachable. */
    setNetwork(mode: NetworkMode) {
      appProcess.proxy.setMode(mode);
      adapters.networkMonitor.setReachable(mode !== 'offline');
    },
    async signIn(request: LoginRequest) {
      await appProcess.services.auth.signIn(request);
      await phone.waitUntilSynced();
    },
    /** Restores the network and synchronizes without waiting for a backoff delay. */
    async reconnect() {
      phone.setNetwork('online');
      phone.account.realtime.reconnect();
      await waitUntil(() => phone.account.outbox.drain());
      await phone.account.queryCache.refresh();
      await phone.waitUntilSynced();
    },
    /** Resolves when the socket is connected, nothing is pending, and the read cache is on disk. */
    async waitUntilSynced() {
      const { outbox, queryCache, realtime } = phone.account;
      await waitUntil(() => {
        expect(realtime.socket.connected).toBe(true);
        expect(outbox.entries.getState()).toEqual([]);
        expect(queryCache.client.isFetching()).toBe(0);
      });
      await queryCache.save();
    },
    /** Kills the process and launches a new one with the same storage and network mode. */
    async restart({ isHeadless = false } = {}) {
      const mode = appProcess.proxy.getMode();
      await appProcess.kill();
      appProcess = await launchProcess(server.url, adapters);
      appProcess.proxy.setMode(mode);
      if (!isHeadless) await appProcess.services.start();
    },
    close: () => appProcess.kill(),
  };

  onTestFinished(phone.close);
  await appProcess.services.start();
  if (login) await phone.signIn(login);
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;
