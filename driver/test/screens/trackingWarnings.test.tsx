/** @jest-environment ./test/support/screenEnvironment.mjs */
import { expect, it, jest } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters, type FakeAdapters } from '../support/fakes/createFakeAdapters';
import { pressButton, renderApp, server } from '../support/renderApp';

const SHARING_TEXT = 'Sharing your location with the office';
const NOT_SHARING_TEXT = 'Your location is not being shared';

async function reactivateApp({ appLifecycle }: FakeAdapters) {
  await act(async () => appLifecycle.setActive(false));
  await act(async () => appLifecycle.setActive(true));
}

/** Renders Home on duty, then applies `changeDevice` as if during a visit to Settings. */
async function renderAfterDeviceChange(changeDevice: (adapters: FakeAdapters) => void) {
  const { adapters } = await renderApp(await server.createOnDutyDriver());
  await screen.findByText(SHARING_TEXT);
  changeDevice(adapters);
  await reactivateApp(adapters);
  return adapters;
}

it('opens the location switch when location is off', async () => {
  const { links } = await renderAfterDeviceChange(({ locationProvider }) =>
    locationProvider.setServicesEnabled(false),
  );

  await pressButton(/Location is switched off/);

  expect(links.getOpenedLinks()).toEqual([{ kind: 'location_settings' }]);
});

it("opens the app's settings when the permission is lost", async () => {
  const { links } = await renderAfterDeviceChange(({ locationProvider }) =>
    locationProvider.setPermission('denied'),
  );

  await pressButton(/Location is not allowed/);

  expect(links.getOpenedLinks()).toEqual([{ kind: 'app_settings' }]);
});

it.each([
  ['denied', NOT_SHARING_TEXT],
  ['approximate', 'Location sharing is limited'],
] as const)('describes the permission %s in the duty panel', async (permission, expectedText) => {
  await renderAfterDeviceChange(({ locationProvider }) => locationProvider.setPermission(permission));

  expect(await screen.findByText(expectedText)).toBeTruthy();
});

it('shares again after the driver allows location all the time', async () => {
  const adapters = await renderAfterDeviceChange(({ locationProvider }) =>
    locationProvider.setPermission('foreground_only', 'granted'),
  );

  await pressButton(/Allow location all the time/);
  await reactivateApp(adapters);

  expect(await screen.findByText(SHARING_TEXT)).toBeTruthy();
});

it('removes the battery warning after a visit to the battery settings', async () => {
  const adapters = await renderAfterDeviceChange(({ notifier }) =>
    notifier.setBatteryOptimizationEnabled(true),
  );

  await pressButton(/Battery optimisation is on/);
  await reactivateApp(adapters);

  await waitFor(() => expect(screen.queryByText('Battery optimisation is on')).toBeNull());
});

it('recovers from a failed start through Retry', async () => {
  await renderAfterDeviceChange(({ locationProvider }) =>
    jest.spyOn(locationProvider, 'startUpdates').mockRejectedValueOnce(new Error('Start failed')),
  );
  await screen.findByText(NOT_SHARING_TEXT);

  await pressButton('Retry');

  expect(await screen.findByText(SHARING_TEXT)).toBeTruthy();
});

it('says what to do when Retry fails too', async () => {
  await renderAfterDeviceChange(({ locationProvider }) =>
    jest.spyOn(locationProvider, 'startUpdates').mockRejectedValue(new Error('Start failed')),
  );

  await pressButton('Retry');

  expect(await screen.findByText(/Restart your phone/)).toBeTruthy();
});

it('shows no warning off duty', async () => {
  const adapters = createFakeAdapters();
  adapters.locationProvider.setServicesEnabled(false);

  await renderApp({ ...(await server.createOffDutyDriver()), adapters });
  await screen.findByRole('button', { name: 'Start duty' });

  expect(screen.queryByText('Location is switched off')).toBeNull();
});
