// A test file that imports this module starts with a docblock that selects its environment:
// @jest-environment ./test/support/screenEnvironment.mjs
import type { LoginRequest } from '@amberlane/contracts';
import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import type { TestServer } from '../../../backend/test/support/testServer';
import type { Adapters } from '../../src/adapters';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters, type FakeAdapters } from './fakes/createFakeAdapters';
import { type NetworkMode, startFaultProxy } from './startFaultProxy';

jest.mock('../../global.css', () => ({}));

// An upper bound for findBy queries and waitFor, which wait on real HTTP requests.
configure({ asyncUtilTimeout: 15_000 });

declare const testServer: TestServer;

/** The real backend and its factories, shared by the tests of one file. */
export const server = testServer;

const cleanupTasks: (() => Promise<void>)[] = [];

beforeEach(() => {
  // Responses and socket events arrive between a test's steps, where no act() scope can enclose them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  for (const cleanUp of cleanupTasks.splice(0)) await cleanUp();
});

interface RenderAppOptions {
  /** Signs in before the first render. Without it the app starts signed out. */
  login?: LoginRequest;
  /** Fakes that the test has already configured. */
  adapters?: FakeAdapters;
  TripMap?: Adapters['TripMap'];
  /** Applies after `login` and before the first render. */
  networkMode?: NetworkMode;
}

/** Renders the whole app with real services and fake adapters, connected to `server` through a fault proxy. */
export async function renderApp({
  login,
  adapters = createFakeAdapters(),
  TripMap = null,
  networkMode = 'online',
}: RenderAppOptions = {}) {
  const proxy = await startFaultProxy(server.url);
  const services = createServices({ ...adapters, TripMap }, { apiUrl: proxy.url });
  if (login) await services.auth.signIn(login);
  proxy.setMode(networkMode);
  render(<App services={services} />);
  await act(() => services.start());

  cleanupTasks.push(async () => {
    const auth = services.auth.store.getState();
    if (auth.status === 'signed_in') {
      await auth.account.stop();
      await auth.account.queryCache.clear();
    }
    await proxy.close();
  });

  /** Changes what requests experience, and reports the reachability as the device would. */
  async function setNetworkMode(mode: NetworkMode) {
    proxy.setMode(mode);
    await act(async () => adapters.networkMonitor.setReachable(mode !== 'offline'));
  }

  return { adapters, services, proxy, setNetworkMode };
}

/** Waits until the button is displayed and enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function openTab(name: string | RegExp) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

/** Enters `digits` on the on-screen keypad. */
export async function pressDigits(digits: string) {
  for (const digit of digits) await pressButton(digit);
}
