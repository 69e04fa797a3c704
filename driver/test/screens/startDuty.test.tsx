/** @jest-environment ./test/support/screenEnvironment.mjs */
import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { pressButton, pressDigits, server } from '../support/renderApp';
import {
  findStep,
  openLocationStep,
  openOdometerStep,
  openSelfieStep,
  openVehicleStep,
  reactivateApp,
  renderOffDutyDriver,
  scanQrCode,
  submitReading,
} from '../support/startDutySteps';

describe('camera', () => {
  it('opens the scanner once the driver allows the camera', async () => {
    const { adapters } = await renderOffDutyDriver();
    adapters.camera.setPermission('undetermined');
    await pressButton('Start duty');

    await pressButton('Allow camera');

    expect(await screen.findByText('Scan your vehicle')).toBeOnTheScreen();
  });

  it('links to Settings when the permission is denied', async () => {
    const { adapters } = await renderOffDutyDriver();
    adapters.camera.setPermission('denied');
    await pressButton('Start duty');

    await pressButton('Open Settings');

    expect(adapters.links.getOpenedLinks()).toEqual([{ kind: 'app_settings' }]);
  });

  it('mounts the scanner again after a camera error', async () => {
    const { adapters } = await openVehicleStep();
    await act(async () => adapters.camera.failMount());

    await pressButton('Try again');

    expect(adapters.camera.isScannerMounted()).toBe(true);
  });

  it('turns the torch on', async () => {
    const { adapters } = await openVehicleStep();

    await pressButton('Turn torch on');

    expect(adapters.camera.getScannerProps().isTorchOn).toBe(true);
  });
});

describe('vehicle step', () => {
  it('looks up an unknown code once while it stays in view', async () => {
    const { adapters, proxy } = await openVehicleStep();

    await act(async () => ['POSTER', 'POSTER'].forEach(adapters.camera.scanQrCode));
    await screen.findByText('This QR code is not from a salon vehicle.');
    await scanQrCode(adapters, 'POSTER');
    await screen.findByText('This QR code is not from a salon vehicle.');

    expect(proxy.requestLog.filter((request) => request.includes('/vehicles/lookup'))).toHaveLength(1);
  });

  it('accepts the assigned vehicle after an unassigned one, without a press', async () => {
    const { adapters, vehicle } = await openVehicleStep();
    await scanQrCode(adapters, (await server.createVehicle()).qrCode);
    await screen.findByText('This vehicle is not assigned to you.');

    await scanQrCode(adapters, vehicle.qrCode);

    expect(await screen.findByText(vehicle.plate)).toBeOnTheScreen();
  });

  it('names the driver who is on duty with the vehicle', async () => {
    const { adapters, driver } = await openVehicleStep();
    const { vehicle } = await server.createOnDutyDriver({}, { fullName: 'Omar Farouk' });
    await server.assignVehicle(driver.id, vehicle.id);

    await scanQrCode(adapters, vehicle.qrCode);

    expect(await screen.findByText('Omar Farouk is on duty with this vehicle.')).toBeOnTheScreen();
  });

  it('shows progress during a slow lookup', async () => {
    const { adapters, vehicle, proxy } = await openVehicleStep();
    proxy.setMode('stalled');

    await scanQrCode(adapters, vehicle.qrCode);

    expect(await screen.findByText('Checking vehicle…')).toBeOnTheScreen();
  });

  it('continues with a code scanned offline once the connection returns', async () => {
    const { adapters, vehicle, setNetworkMode } = await openVehicleStep();
    await setNetworkMode('offline');
    await scanQrCode(adapters, vehicle.qrCode);
    await screen.findByText(/Your scan is kept/);

    await setNetworkMode('online');

    expect(await findStep('Odometer')).toBeOnTheScreen();
  });
});

describe('odometer step', () => {
  it('shows no error for the first digits of a likely reading', async () => {
    await openOdometerStep();

    await pressDigits('100');

    expect(screen.queryByText(/Must be at least/)).toBeNull();
  });

  it('blocks a low reading as soon as it is typed', async () => {
    await openOdometerStep();

    await pressDigits('990');

    expect(screen.getByText('Must be at least 1,000 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it.each([
    ['', 'Enter the reading on the dashboard'],
    ['100', 'Must be at least 1,000 km'],
  ])('rejects the incomplete reading "%s" on Continue', async (digits, expectedMessage) => {
    await openOdometerStep();

    await submitReading(digits);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('drops leading zeros', async () => {
    await openOdometerStep();

    await pressDigits('00001005');

    expect(screen.getByLabelText('Odometer now: 1,005 km')).toBeOnTheScreen();
  });

  it('enters the last reading with one press', async () => {
    await openOdometerStep();

    await pressButton('Same as last reading');

    expect(screen.getByLabelText('Odometer now: 1,000 km')).toBeOnTheScreen();
  });

  it('accepts 200 km above the last reading without a confirmation', async () => {
    await openOdometerStep();

    await submitReading('1200');

    expect(await findStep('Selfie')).toBeOnTheScreen();
  });

  it('accepts 201 km above the last reading after a confirmation', async () => {
    await openOdometerStep();
    await submitReading('1201');

    await pressButton("Yes, it's right");

    expect(await findStep('Selfie')).toBeOnTheScreen();
  });
});

describe('location step', () => {
  it('explains background access before it requests it', async () => {
    const { adapters } = await openLocationStep('undetermined');

    await pressButton('Allow location');

    expect(await screen.findByText('Allow location all the time')).toBeOnTheScreen();
    expect(await adapters.locationProvider.getAccess()).toBe('foreground_only');
  });

  it('offers Settings and starts no duty when "Always" is refused', async () => {
    const { proxy } = await openLocationStep('foreground_only');

    await pressButton('Allow always');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(proxy.requestLog).not.toContain('POST /duty/start');
  });

  it.each(['denied', 'approximate'] as const)(
    "links to the app's settings when access is %s",
    async (permission) => {
      const { adapters } = await openLocationStep(permission);

      await pressButton('Open Settings');

      expect(adapters.links.getOpenedLinks()).toEqual([{ kind: 'app_settings' }]);
    },
  );

  it('links to the location switch when location is off', async () => {
    const { adapters } = await openSelfieStep();
    adapters.locationProvider.setServicesEnabled(false);
    await pressButton('Take selfie');

    await pressButton('Open Settings');

    expect(adapters.links.getOpenedLinks()).toEqual([{ kind: 'location_settings' }]);
  });

  it('starts duty on return from Settings with access granted', async () => {
    const { adapters } = await openLocationStep('denied');
    await pressButton('Open Settings');

    adapters.locationProvider.setPermission('granted');
    await reactivateApp(adapters);

    expect(await screen.findByText("You're on duty")).toBeOnTheScreen();
  });
});

describe('back navigation', () => {
  it('returns from the selfie to the entered reading', async () => {
    await openSelfieStep();

    await pressButton('Back');

    expect(await screen.findByLabelText('Odometer now: 1,005 km')).toBeOnTheScreen();
  });

  it('keeps a passed selfie', async () => {
    await openLocationStep('denied');
    await pressButton('Back');

    await pressButton('Continue');

    expect(await findStep('Location')).toBeOnTheScreen();
  });

  it('leaves the wizard although the sticker is still in view', async () => {
    const { adapters, vehicle } = await openOdometerStep();
    await pressButton('Back');
    await scanQrCode(adapters, vehicle.qrCode);

    await pressButton('Back');

    expect(await screen.findByText("You're off duty")).toBeOnTheScreen();
    expect(adapters.camera.isScannerMounted()).toBe(false);
  });
});
