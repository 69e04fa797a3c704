/** @jest-environment ./test/support/screenEnvironment.mjs */
import { nativeNotifee } from './support/nativeModules';
import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import type { TestServer } from '../../../backend/test/support/testServer';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters } from '../support/fakes/createFakeAdapters';

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../src/App', () => ({ App: jest.fn() }));

declare const testServer: TestServer;

const location = jest.mocked(Location);
const readKeychain = jest.mocked(SecureStore.getItemAsync);

/** Leaves AsyncStorage and the keychain as a process that died on duty would. */
async function storeOnDutyDriver() {
  const scenario = await testServer.createOnDutyDriver();
  const adapters = { ...createFakeAdapters(), keyValueStore: AsyncStorage };
  const { auth } = createServices(adapters, { apiUrl: testServer.url });
  await auth.signIn(scenario.login);
  const state = auth.store.getState();
  if (state.status !== 'signed_in') throw new Error(`Expected status signed_in, got ${state.status}`);
  await state.account.queryCache.client.fetchQuery(state.account.duty.queryOptions);
  await state.account.queryCache.save();
  readKeychain.mockResolvedValue(await adapters.tokenStore.readToken());
  return scenario;
}

/** Evaluates the entry module in a new module registry, then runs its task with one position. */
async function runHeadlessTask(timestamp = Date.now()) {
  jest.isolateModules(() => void jest.requireActual('../../index'));
  const locations = [{ timestamp, coords: { latitude: 25.2, longitude: 55.3, accuracy: 6 } }];
  const runTask = jest.mocked(TaskManager.defineTask).mock.lastCall?.[1];
  await runTask?.({ data: { locations } } as TaskManager.TaskManagerTaskBody);
}

function selectPoints(sessionId: string) {
  return testServer.runSql('select lat, lon, accuracy_m from location_points where session_id = $1', [
    sessionId,
  ]);
}

beforeEach(async () => {
  process.env.EXPO_PUBLIC_API_URL = testServer.url;
  AppState.currentState = 'background';
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  readKeychain.mockResolvedValue(null);
  await AsyncStorage.clear();
});

it('uploads the position before the task resolves, without rendering the app', async () => {
  const { session } = await storeOnDutyDriver();

  await runHeadlessTask();

  expect(await selectPoints(session.id)).toEqual([{ lat: 25.2, lon: 55.3, accuracy_m: 6 }]);
  expect(App).not.toHaveBeenCalled();
});

it('leaves the task running and starts no service', async () => {
  await storeOnDutyDriver();

  await runHeadlessTask();

  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(nativeNotifee.displayNotification).not.toHaveBeenCalledWith(expect.objectContaining({ id: 'duty' }));
});

it('applies the 30 s rule across launches', async () => {
  const { session } = await storeOnDutyDriver();

  for (const offsetMs of [1000, 6000, 32_000]) await runHeadlessTask(session.startedAt.getTime() + offsetMs);

  expect(await selectPoints(session.id)).toHaveLength(2);
});

it('keeps a point for the next launch while the keychain is locked', async () => {
  const { session } = await storeOnDutyDriver();
  await readKeychain.withImplementation(
    () => Promise.reject(new Error('Keychain is locked')),
    () => runHeadlessTask(Date.now() - 60_000),
  );
  expect(await selectPoints(session.id)).toHaveLength(0);

  await runHeadlessTask();

  expect(await selectPoints(session.id)).toHaveLength(2);
});

it('stops the task when the upload reports an ended session', async () => {
  const { session } = await storeOnDutyDriver();
  await testServer.updateSession(session.id, { state: 'ended' });

  await runHeadlessTask();

  expect(location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

it('stops the task when the upload gets a 401', async () => {
  const { driver } = await storeOnDutyDriver();
  await testServer.updateDriver(driver.id, { active: false });

  await runHeadlessTask();

  expect(location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

it('stops the task when nobody is signed in', async () => {
  await runHeadlessTask();

  expect(location.stopLocationUpdatesAsync).toHaveBeenCalled();
});
