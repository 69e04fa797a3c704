import { act, screen, waitFor } from '@testing-library/react-native';
import type { FakeAdapters } from './fakes/createFakeAdapters';
import type { LocationPermission } from './fakes/createFakeLocationProvider';
import { pressButton, pressDigits, renderApp, server } from './renderApp';

export async function renderOffDutyDriver() {
  const scenario = await server.createOffDutyDriver();
  const app = await renderApp(scenario);
  const auth = app.services.auth.store.getState();
  if (auth.status !== 'signed_in')
    throw new Error(`Expected auth status "signed_in", received "${auth.status}"`);
  return { ...scenario, ...app, account: auth.account };
}

export function findStep(label: 'Vehicle' | 'Odometer' | 'Selfie' | 'Location') {
  return screen.findByLabelText(new RegExp(`^Step \\d of 4: ${label}$`));
}

export async function scanQrCode({ camera }: FakeAdapters, qrCode: string) {
  await waitFor(camera.getScannerProps);
  await act(async () => camera.scanQrCode(qrCode));
}

export async function submitReading(digits: string) {
  await pressDigits(digits);
  await pressButton('Continue');
}

/** Simulates a return from Settings. */
export async function reactivateApp({ appLifecycle }: FakeAdapters) {
  await act(async () => appLifecycle.setActive(false));
  await act(async () => appLifecycle.setActive(true));
}

export async function openVehicleStep() {
  const context = await renderOffDutyDriver();
  await pressButton('Start duty');
  await waitFor(context.adapters.camera.getScannerProps);
  return context;
}

/** The vehicle's last reading is 1000. */
export async function openOdometerStep() {
  const context = await openVehicleStep();
  await scanQrCode(context.adapters, context.vehicle.qrCode);
  await findStep('Odometer');
  return context;
}

/** The entered reading is 1005. */
export async function openSelfieStep() {
  const context = await openOdometerStep();
  await submitReading('1005');
  await screen.findByText('Take a selfie');
  return context;
}

export async function openLocationStep(permission: LocationPermission, promptResult?: LocationPermission) {
  const context = await openSelfieStep();
  context.adapters.locationProvider.setPermission(permission, promptResult);
  await pressButton('Take selfie');
  await findStep('Location');
  return context;
}
