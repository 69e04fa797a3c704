/** @jest-environment ./test/support/screenEnvironment.mjs */
import { MINUTE_MS } from '@amberlane/contracts';
import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressDigits, renderApp, server } from '../support/renderApp';
import { reactivateApp } from '../support/startDutySteps';

function getPastDate(minuteCount: number) {
  return new Date(Date.now() - minuteCount * MINUTE_MS);
}

/** Opens End duty for a session from 1005 km, with 7 h worked, a 1 h break and one trip. */
async function openEndDuty() {
  const scenario = await server.createOnDutyDriver({ startedAt: getPastDate(480.1) });
  const { driver, session } = scenario;
  await server.createBreakPeriod({
    sessionId: session.id,
    startedAt: getPastDate(240),
    endedAt: getPastDate(180),
  });
  // The first trip finished before the session started.
  for (const finishedAt of [getPastDate(600), getPastDate(60)]) {
    await server.createTrip({ driverId: driver.id, status: 'completed', startedAt: finishedAt, finishedAt });
  }
  const app = await renderApp(scenario);
  await pressButton('End duty');
  await screen.findByText('Started at 1,005 km');
  await screen.findByLabelText('Trips: 1');
  return { ...scenario, ...app };
}

async function submitReading(digits: string) {
  await pressDigits(digits);
  await pressButton('End duty');
}

function listEndReadings(driverId: string) {
  return server.runSql('select end_odometer_km from duty_sessions where driver_id = $1', [driverId]);
}

describe('End duty', () => {
  it('shows the distance while the driver types', async () => {
    await openEndDuty();

    await pressDigits('1085');

    expect(screen.getByLabelText('Distance: 80 km')).toBeOnTheScreen();
  });

  it('excludes breaks from the worked time', async () => {
    await openEndDuty();

    expect(screen.getByLabelText('Worked: 7h 00m')).toBeOnTheScreen();
  });

  it.each([
    ['1004', 'Must be at least 1,005 km'],
    ['2506', 'Must be at most 2,505 km'],
  ])('blocks the reading %s', async (digits, expectedMessage) => {
    await openEndDuty();

    await pressDigits(digits);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End duty' })).toBeDisabled();
  });

  it('accepts 400 km without a confirmation', async () => {
    await openEndDuty();

    await submitReading('1405');

    expect(await screen.findByText('Duty ended')).toBeOnTheScreen();
  });

  it('accepts 401 km after a confirmation', async () => {
    await openEndDuty();
    await submitReading('1406');

    await pressButton("Yes, it's right");

    expect(await screen.findByText('Duty ended')).toBeOnTheScreen();
  });

  it('keeps the duty open when the driver declines the confirmation', async () => {
    const { driver } = await openEndDuty();
    await submitReading('1406');

    await pressButton('Change reading');

    expect(await screen.findByLabelText('Closing odometer: 1,406 km')).toBeOnTheScreen();
    expect(await listEndReadings(driver.id)).toEqual([{ end_odometer_km: null }]);
  });

  it('is blocked while a trip is in progress', async () => {
    const { driver } = await openEndDuty();

    await server.createTrip({ driverId: driver.id, status: 'in_progress', startedAt: new Date() });

    expect(await screen.findByText('A trip is in progress')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End duty' })).toBeNull();
  });

  it('is blocked during a break until the driver resumes', async () => {
    const { adapters, session } = await openEndDuty();
    await server.createBreakPeriod({ sessionId: session.id });
    await server.updateSession(session.id, { state: 'break' });
    await reactivateApp(adapters);
    await screen.findByText('Resume from your break first.');

    await pressButton('Resume');

    expect(await screen.findByText('Started at 1,005 km')).toBeOnTheScreen();
  });

  it('explains that the office ended the session', async () => {
    const { session } = await openEndDuty();

    await server.updateSession(session.id, { state: 'ended', endedAt: new Date() });

    expect(await screen.findByText('Your duty has already ended')).toBeOnTheScreen();
  });
});

describe('duty summary', () => {
  it("shows the session's figures", async () => {
    await openEndDuty();

    await submitReading('1085');
    await screen.findByText('Duty ended');

    expect(screen.getByText('80 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Worked: 7h 00m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Breaks: 1h 00m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trips: 1')).toBeOnTheScreen();
  });

  it('reports that location sharing has stopped, also offline', async () => {
    const { adapters, setNetworkMode } = await openEndDuty();
    await waitFor(() => expect(adapters.locationProvider.isUpdating()).toBe(true));
    await setNetworkMode('offline');

    await submitReading('1085');

    expect(await screen.findByText('Location sharing has stopped')).toBeOnTheScreen();
    expect(adapters.locationProvider.isUpdating()).toBe(false);
  });

  it('shows "Waiting to send" until the server has the reading', async () => {
    const { driver, setNetworkMode } = await openEndDuty();
    await setNetworkMode('offline');
    await submitReading('1085');
    await screen.findByText('Waiting to send');

    await setNetworkMode('online');

    expect(await screen.findByText('Sent to the office')).toBeOnTheScreen();
    expect(await listEndReadings(driver.id)).toEqual([{ end_odometer_km: 1085 }]);
  });

  it('gives the reason when the server rejects the reading', async () => {
    const { session } = await openEndDuty();
    await pressDigits('1085');
    await server.updateSession(session.id, { startOdometerKm: 1100 });

    await pressButton('End duty');

    expect(await screen.findByText('Your duty is still open')).toBeOnTheScreen();
    expect(screen.getByText('The reading is below the one you started with.')).toBeOnTheScreen();
  });

  it('returns to Home off duty', async () => {
    await openEndDuty();
    await submitReading('1085');

    await pressButton('Done');

    expect(await screen.findByText("You're off duty")).toBeOnTheScreen();
  });
});
