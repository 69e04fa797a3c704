import { afterAll, describe, expect, it } from 'vitest';
import type { trips } from '../../src/models';
import type { Values } from '../support/factories';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { getDaysAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

async function createConnectedDriver() {
  const scenario = await server.createOnDutyDriver();
  return { ...scenario, ...(await connectSocket(server.url, scenario.token)) };
}

/** `waitForChangeKind` resolves to the kind of the first event after the trip's own assignment. */
async function createConnectedDriverWithTrip(tripValues: Values<typeof trips> = {}) {
  const scenario = await createConnectedDriver();
  const trip = await server.createTrip({ driverId: scenario.driver.id, ...tripValues });
  const assignment = await scenario.waitForEvent('trip:changed');
  const waitForChangeKind = async () =>
    (await scenario.waitForEvent('trip:changed', (change) => change !== assignment)).kind;
  return { ...scenario, trip, waitForChangeKind };
}

describe('trip:changed', () => {
  it('announces a new trip to its driver and to no other', async () => {
    const { driver, waitForEvent } = await createConnectedDriver();
    await server.createTrip({ driverId: (await server.createDriver()).id });

    const trip = await server.createTrip({ driverId: driver.id });

    expect(await waitForEvent('trip:changed')).toEqual({ tripId: trip.id, kind: 'assigned' });
  });

  it.each([
    ['edited', {}, { notes: 'Use the side gate' }],
    ['cancelled', {}, { status: 'cancelled' }],
    ['completed', { status: 'in_progress' }, { status: 'completed' }],
    ['unlocked', { codeAttempts: 5 }, { codeAttempts: 0 }],
  ] as const)('has kind %s after that change by the office', async (kind, tripValues, changes) => {
    const { trip, waitForChangeKind } = await createConnectedDriverWithTrip(tripValues);

    await server.updateTrip(trip.id, changes);

    expect(await waitForChangeKind()).toBe(kind);
  });

  it("has kind progressed after the driver's own finish code", async () => {
    const { client, trip, waitForChangeKind } = await createConnectedDriverWithTrip({
      status: 'in_progress',
    });

    await client.post(`/trips/${trip.id}/finish`, { code: trip.finishCode });

    expect(await waitForChangeKind()).toBe('progressed');
  });

  it('has kind unassigned after a deletion', async () => {
    const { trip, waitForChangeKind } = await createConnectedDriverWithTrip();

    await server.runSql('delete from trips where id = $1', [trip.id]);

    expect(await waitForChangeKind()).toBe('unassigned');
  });

  it('has kind progressed for a recent closed trip, and is not sent for an old one', async () => {
    const { driver, waitForEvent } = await createConnectedDriver();
    await server.createTrip({ driverId: driver.id, status: 'completed', scheduledAt: getDaysAgo(30) });

    const trip = await server.createTrip({ driverId: driver.id, status: 'completed' });

    expect(await waitForEvent('trip:changed')).toEqual({ tripId: trip.id, kind: 'progressed' });
  });

  it('reaches both drivers of a reassignment', async () => {
    const { trip, waitForChangeKind } = await createConnectedDriverWithTrip();
    const successor = await createConnectedDriver();

    await server.updateTrip(trip.id, { driverId: successor.driver.id });

    expect(await waitForChangeKind()).toBe('unassigned');
    expect(await successor.waitForEvent('trip:changed')).toEqual({ tripId: trip.id, kind: 'assigned' });
  });

  it('reaches a dispatcher', async () => {
    const office = await connectSocket(server.url, (await server.createSignedInDispatcher()).token);

    const trip = await server.createTrip({ driverId: (await server.createDriver()).id });

    expect((await office.waitForEvent('trip:changed')).tripId).toBe(trip.id);
  });
});

describe('duty:ended', () => {
  it.each([`state = 'ended'`, 'ended_at = now()'])('follows a direct write of %s', async (assignment) => {
    const { session, waitForEvent } = await createConnectedDriver();

    await server.runSql(`update duty_sessions set ${assignment} where id = $1`, [session.id]);

    expect(await waitForEvent('duty:ended')).toEqual({ sessionId: session.id });
  });

  it('is not sent when the office corrects an earlier session', async () => {
    const { driver, vehicle, session, waitForEvent } = await createConnectedDriver();
    const earlierSession = await server.createSession({
      driverId: driver.id,
      vehicleId: vehicle.id,
      state: 'ended',
    });

    await server.updateSession(earlierSession.id, { endOdometerKm: 1085 });
    await server.updateSession(session.id, { state: 'ended' });

    expect(await waitForEvent('duty:ended')).toEqual({ sessionId: session.id });
  });
});

describe('expense:changed', () => {
  it("follows the submission and the office's decision", async () => {
    const { driver, getEvents } = await createConnectedDriver();
    const { id: expenseId } = await server.createExpense({ driverId: driver.id });

    await server.updateExpense(expenseId, { status: 'approved' });

    await expect.poll(() => getEvents('expense:changed')).toEqual([{ expenseId }, { expenseId }]);
  });
});

it('keeps relaying after a malformed NOTIFY payload', async () => {
  const { driver, waitForEvent } = await createConnectedDriver();
  await server.runSql(`notify amberlane_changes, 'not JSON'`);

  const trip = await server.createTrip({ driverId: driver.id });

  expect((await waitForEvent('trip:changed')).tripId).toBe(trip.id);
});
