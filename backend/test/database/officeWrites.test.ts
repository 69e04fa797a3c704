import { afterAll, describe, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency';
import { startTestServer } from '../support/testServer';
import { getDaysAgo, getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

async function expectViolation(write: Promise<unknown>, constraint: string) {
  await expect(write).rejects.toMatchObject({ cause: { constraint } });
}

describe('ending a session', () => {
  it('sets ended_at when only state is written', async () => {
    const { session } = await server.createOnDutyDriver();

    const row = await server.updateSession(session.id, { state: 'ended' });

    expect(row.endedAt).toBeInstanceOf(Date);
  });

  it('sets state when only ended_at is written', async () => {
    const { session } = await server.createOnDutyDriver();

    const row = await server.updateSession(session.id, { endedAt: new Date() });

    expect(row.state).toBe('ended');
  });

  it.each([
    ['an open break', null],
    ['a break that a backdated end overlaps', getMinutesAgo(5)],
  ])('closes %s at the end', async (_name, breakEndedAt) => {
    const { session } = await server.createOnDutyDriver();
    const { id } = await server.createBreakPeriod({
      sessionId: session.id,
      startedAt: getMinutesAgo(30),
      endedAt: breakEndedAt,
    });

    const { endedAt } = await server.updateSession(session.id, { endedAt: getMinutesAgo(20) });

    expect(await server.runSql('select ended_at from break_periods where id = $1', [id])).toEqual([
      { ended_at: endedAt },
    ]);
  });

  it("writes the office's closing reading to the vehicle", async () => {
    const { client, session } = await server.createOnDutyDriver();

    await server.updateSession(session.id, { state: 'ended', endOdometerKm: 1085 });

    expect((await client.get('/profile')).body.vehicles).toMatchObject([{ lastOdometerKm: 1085 }]);
  });

  it('follows from disabling the driver, which frees the vehicle', async () => {
    const { driver, vehicle } = await server.createOnDutyDriver({ state: 'break' });
    const colleague = await server.createOffDutyDriver();
    await server.assignVehicle(colleague.driver.id, vehicle.id);

    await server.updateDriver(driver.id, { active: false });

    expect((await colleague.client.get(`/vehicles/lookup?qrCode=${vehicle.qrCode}`)).status).toBe(200);
  });
});

describe('writing a trip', () => {
  it('sets finished_at when the office completes it', async () => {
    const trip = await server.createTrip({
      driverId: (await server.createDriver()).id,
      status: 'in_progress',
    });

    const row = await server.updateTrip(trip.id, { status: 'completed' });

    expect(row.finishedAt).toBeInstanceOf(Date);
  });

  it('dates an imported completed trip by its schedule', async () => {
    const { id: driverId } = await server.createDriver();

    const trip = await server.createTrip({ driverId, status: 'completed', scheduledAt: getDaysAgo(90) });

    expect(trip.finishedAt).toEqual(trip.scheduledAt);
  });

  it('stores null notes as empty text', async () => {
    const { id } = await server.createTrip({
      driverId: (await server.createDriver()).id,
      notes: 'Side gate',
    });

    const rows = await server.runSql('update trips set notes = null where id = $1 returning notes', [id]);

    expect(rows).toEqual([{ notes: '' }]);
  });
});

describe('the database rejects', async () => {
  const { driver, vehicle, session } = await server.createOnDutyDriver(
    { state: 'break' },
    { phone: '+971501234567', staffId: 'DRV-007' },
  );
  const trip = await server.createTrip({ driverId: driver.id, status: 'in_progress' });
  const other = await server.createOffDutyDriver();

  it("another driver's phone number in a different format", async () => {
    await expectViolation(server.createDriver({ phone: '050 123 4567' }), 'drivers_phone_unique');
  });

  it("another driver's staff ID in a different case", async () => {
    await expectViolation(server.createDriver({ staffId: 'drv-007 ' }), 'drivers_staff_id_unique');
  });

  it('a second open session for a driver', async () => {
    const write = server.createSession({ driverId: driver.id, vehicleId: other.vehicle.id });

    await expectViolation(write, 'duty_sessions_open_driver_unique');
  });

  it('a second open session for a vehicle', async () => {
    const write = server.createSession({ driverId: other.driver.id, vehicleId: vehicle.id });

    await expectViolation(write, 'duty_sessions_open_vehicle_unique');
  });

  it('a second open break', async () => {
    await expectViolation(server.createBreakPeriod({ sessionId: session.id }), 'break_periods_open_unique');
  });

  it.each([1004, 2506])('closing reading %i after a start reading of 1005', async (endOdometerKm) => {
    await expectViolation(
      server.updateSession(session.id, { endOdometerKm }),
      'duty_sessions_distance_in_range',
    );
  });

  it('a second trip in progress', async () => {
    await expectViolation(
      server.createTrip({ driverId: driver.id, status: 'in_progress' }),
      'trips_in_progress_unique',
    );
  });

  it('the reassignment of a trip in progress', async () => {
    await expectViolation(
      server.updateTrip(trip.id, { driverId: other.driver.id }),
      'trips_in_progress_not_reassigned',
    );
  });

  it('a code that has lost its leading zero', async () => {
    await expectViolation(server.updateTrip(trip.id, { startCode: '482' }), 'trips_start_code_four_digits');
  });

  it.each(['0', '5000.01'])('expense amount %s', async (amount) => {
    await expectViolation(server.createExpense({ driverId: driver.id, amount }), 'expenses_amount_in_range');
  });

  it('a fourth enrolment photo', async () => {
    const { id: driverId } = await server.createDriver();

    await runConcurrently(3, () => server.createEnrolmentPhoto({ driverId }));

    await expectViolation(server.createEnrolmentPhoto({ driverId }), 'enrolment_photos_at_most_three');
  });
});
