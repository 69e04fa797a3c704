/** @jest-environment ./test/support/screenEnvironment.mjs */
import { MAX_FACE_ATTEMPT_COUNT } from '@amberlane/contracts';
import { describe, expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { TEST_SALON } from '../../../backend/test/support/testSalon';
import { pressButton, server } from '../support/renderApp';
import {
  findStep,
  openLocationStep,
  openSelfieStep,
  renderOffDutyDriver,
  scanQrCode,
  submitReading,
} from '../support/startDutySteps';

/** Opens the selfie step of a driver who used the last attempt in an earlier visit to the wizard. */
async function openLockedSelfieStep() {
  const context = await renderOffDutyDriver();
  const faceCheck = await server.createFaceCheck({
    driverId: context.driver.id,
    status: 'failed',
    failureReason: 'no_match',
    attemptNumber: MAX_FACE_ATTEMPT_COUNT,
  });
  await pressButton('Start duty');
  await scanQrCode(context.adapters, context.vehicle.qrCode);
  await submitReading('1005');
  await screen.findByText('Waiting for the office');
  return { ...context, faceCheck };
}

/** Pressing "Allow always" then sends POST /duty/start. */
function openLastPrompt() {
  return openLocationStep('foreground_only', 'granted');
}

function expireFaceChecks(driverId: string) {
  return server.runSql(
    "update face_checks set resolved_at = now() - interval '16 minutes' where driver_id = $1",
    [driverId],
  );
}

describe('selfie step', () => {
  it.each([
    ['no_face', /Hold the phone at eye level/],
    ['several_faces', /nobody else is in the picture/],
    ['too_dark', /switch on the cabin light/],
    ['no_match', /Take off sunglasses/],
    ['error', /The fault is on our side/],
  ] as const)('gives advice and the remaining tries after the result %s', async (result, expectedAdvice) => {
    const { driver } = await openSelfieStep();
    server.faceVerifier.setResult(result, driver.id);

    await pressButton('Take selfie');

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
    expect(screen.getByText('3 tries left')).toBeOnTheScreen();
  });

  it('polls a pending check until it passes', async () => {
    const { driver, proxy } = await openSelfieStep();
    server.faceVerifier.setResult('pending', driver.id);
    proxy.requestLog.length = 0;
    await pressButton('Take selfie');
    await waitFor(() => expect(proxy.requestLog).toContain('GET /duty/face/latest'));

    server.faceVerifier.setResult('passed', driver.id);

    expect(await screen.findByText("You're on duty")).toBeOnTheScreen();
  });

  it('reports a photo that the camera could not take', async () => {
    const { adapters } = await openSelfieStep();
    adapters.camera.setPhotoResult(new Error('Capture failed'));

    await pressButton('Take selfie');

    expect(await screen.findByText('No photo was taken')).toBeOnTheScreen();
  });

  it('does not count a failed upload as an attempt', async () => {
    const { driver, setNetworkMode } = await openSelfieStep();
    server.faceVerifier.setResult('no_match', driver.id);
    await setNetworkMode('offline');
    await pressButton('Take selfie');
    await screen.findByText('Connection needed');

    await setNetworkMode('online');
    await pressButton('Retry');

    expect(await screen.findByText('3 tries left')).toBeOnTheScreen();
  });

  it('shows the result of an upload whose response was lost', async () => {
    const { driver, setNetworkMode } = await openSelfieStep();
    server.faceVerifier.setResult('too_dark', driver.id);
    await setNetworkMode('lost_response');
    await pressButton('Take selfie');
    await screen.findByText('Selfie not sent');

    await setNetworkMode('online');

    expect(await screen.findByText('Too dark to see you')).toBeOnTheScreen();
  });
});

describe('Contact office', () => {
  it('dials the office', async () => {
    const { adapters } = await openLockedSelfieStep();

    await pressButton('Contact office');

    expect(adapters.links.getOpenedLinks()).toEqual([{ kind: 'phone', phoneNumber: TEST_SALON.officePhone }]);
  });

  it('starts duty when the office approves the selfie', async () => {
    const { faceCheck } = await openLockedSelfieStep();

    await server.updateFaceCheck(faceCheck.id, { status: 'passed' });

    expect(await screen.findByText("You're on duty")).toBeOnTheScreen();
  });

  it('returns to the camera when the lock expires', async () => {
    const { driver } = await openLockedSelfieStep();

    await expireFaceChecks(driver.id);

    expect(await screen.findByText('Take a selfie')).toBeOnTheScreen();
  });

  it('accepts another selfie once the office has enrolled the driver', async () => {
    const { driver } = await openSelfieStep();
    await server.runSql('delete from enrolment_photos where driver_id = $1', [driver.id]);
    await pressButton('Take selfie');
    await screen.findByText(/The office has no staff photo/);
    await server.createEnrolmentPhoto({ driverId: driver.id });

    await pressButton('Take another selfie');
    await pressButton('Take selfie');

    expect(await screen.findByText("You're on duty")).toBeOnTheScreen();
  });
});

describe('start request', () => {
  it('is sent after the notification prompt', async () => {
    const { adapters, proxy } = await openSelfieStep();
    const requestsBeforePrompt: string[] = [];
    jest.spyOn(adapters.notifier, 'requestPermission').mockImplementation(async () => {
      requestsBeforePrompt.push(...proxy.requestLog.filter((request) => request.startsWith('POST /duty')));
    });

    await pressButton('Take selfie');
    await screen.findByText("You're on duty");

    expect(requestsBeforePrompt).toEqual(['POST /duty/face']);
  });

  it('is retried with the session id and reading of the first attempt', async () => {
    const { account, setNetworkMode } = await openLastPrompt();
    const startDuty = jest.spyOn(account.duty, 'startDuty');
    await setNetworkMode('offline');
    await pressButton('Allow always');
    await screen.findByText('Connection needed');

    await setNetworkMode('online');
    await pressButton('Retry');
    await screen.findByText("You're on duty");

    const [firstRequest, ...retries] = startDuty.mock.calls.flat();
    expect(firstRequest).toMatchObject({ id: expect.any(String), startOdometerKm: 1005 });
    expect(retries).toEqual([firstRequest]);
  });

  it('is confirmed without a press when only its response was lost', async () => {
    const { setNetworkMode } = await openLastPrompt();
    await setNetworkMode('lost_response');
    await pressButton('Allow always');
    await screen.findByText('Connection needed');

    await setNetworkMode('online');

    expect(await screen.findByText("You're on duty")).toBeOnTheScreen();
  });

  it('reopens the vehicle step when another driver took the vehicle', async () => {
    const { vehicle } = await openLastPrompt();
    const colleague = await server.createDriver({ fullName: 'Omar Farouk' });
    await server.createSession({ driverId: colleague.id, vehicleId: vehicle.id });

    await pressButton('Allow always');

    expect(await findStep('Vehicle')).toBeOnTheScreen();
    expect(await screen.findByText('Omar Farouk is on duty with this vehicle.')).toBeOnTheScreen();
  });

  it('reopens the odometer step when the last reading has increased', async () => {
    const { vehicle } = await openLastPrompt();
    await server.updateVehicle(vehicle.id, { lastOdometerKm: 1040 });

    await pressButton('Allow always');

    expect(await screen.findByText('Must be at least 1,040 km')).toBeOnTheScreen();
  });

  it('reopens the selfie step when the pass has expired', async () => {
    const { driver } = await openLastPrompt();
    await expireFaceChecks(driver.id);

    await pressButton('Allow always');

    expect(await screen.findByText('The last one is over 15 minutes old.')).toBeOnTheScreen();
  });
});
