import { afterAll, describe, expect, it } from 'vitest';
import { raceRequests } from '../support/locks';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { client: office } = await server.createSignedInDispatcher();
afterAll(server.close);

type SendRequest = () => ReturnType<typeof office.post>;
type Winner = 'driver' | 'office';

function sendOverride(path: string, body = {}) {
  return office.post(`/admin/api${path}`, { reason: 'Checked by phone', ...body });
}

/** Lets both requests wait for one row, which `winner` locks first. Each result is an error code or "ok". */
async function raceForRow(
  [tableName, rowId]: [string, string],
  winner: Winner,
  senders: Record<Winner, SendRequest>,
) {
  const loser = winner === 'driver' ? 'office' : 'driver';
  const lockSql = `select from ${tableName} where id = '${rowId}' for update`;
  const responses = await raceRequests(server, lockSql, senders[winner], senders[loser]);
  const [winnerResult, loserResult] = responses.map(({ body }) => body?.code ?? 'ok');
  return { [winner]: winnerResult, [loser]: loserResult };
}

describe('a code entry and a trip override', () => {
  it.each([
    ['start', 'cancel', 'driver', { driver: 'ok', office: 'ok' }, 'cancelled'],
    ['start', 'cancel', 'office', { driver: 'trip_cancelled', office: 'ok' }, 'cancelled'],
    ['start', 'reassign', 'driver', { driver: 'ok', office: 'trip_already_started' }, 'in_progress'],
    ['start', 'reassign', 'office', { driver: 'not_found', office: 'ok' }, 'assigned'],
    ['finish', 'cancel', 'driver', { driver: 'ok', office: 'trip_completed' }, 'completed'],
    ['finish', 'cancel', 'office', { driver: 'trip_cancelled', office: 'ok' }, 'cancelled'],
    ['finish', 'complete', 'driver', { driver: 'ok', office: 'trip_completed' }, 'completed'],
    ['finish', 'complete', 'office', { driver: 'trip_completed', office: 'ok' }, 'completed'],
  ] as const)(
    '%s and %s, %s first, give %j and status %s',
    async (action, override, winner, expectedResults, expectedStatus) => {
      const { client, driver } = await server.createOnDutyDriver();
      const otherDriver = await server.createDriver();
      const trip = await server.createTrip({
        driverId: driver.id,
        status: action === 'start' ? 'assigned' : 'in_progress',
      });

      const results = await raceForRow(['trips', trip.id], winner, {
        driver: () => client.post(`/trips/${trip.id}/${action}`, { code: trip[`${action}Code`] }),
        office: () => sendOverride(`/trips/${trip.id}/${override}`, { driverId: otherDriver.id }),
      });

      expect(results).toEqual(expectedResults);
      expect((await office.get(`/admin/api/trips/${trip.id}`)).body.status).toBe(expectedStatus);
    },
  );
});

describe("the office's end of a duty", () => {
  it.each([
    ['driver', { driver: 'ok', office: 'session_ended' }, 1085],
    ['office', { driver: 'ok', office: 'ok' }, 1050],
  ] as const)(
    "and the driver's, %s first, give %j and reading %i",
    async (winner, expectedResults, expectedKm) => {
      const { client, driver, session, vehicle } = await server.createOnDutyDriver();

      const results = await raceForRow(['drivers', driver.id], winner, {
        driver: () => client.post('/duty/end', { sessionId: session.id, endOdometerKm: 1085 }),
        office: () => sendOverride(`/sessions/${session.id}/end`, { endOdometerKm: 1050 }),
      });

      expect(results).toEqual(expectedResults);
      expect((await client.get(`/vehicles/lookup?qrCode=${vehicle.qrCode}`)).body.lastOdometerKm).toBe(
        expectedKm,
      );
    },
  );

  it.each([
    ['driver', { driver: 'ok', office: 'conflict' }],
    ['office', { driver: 'session_ended', office: 'ok' }],
  ] as const)('and a trip start, %s first, give %j', async (winner, expectedResults) => {
    const { client, driver, session } = await server.createOnDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id });

    const results = await raceForRow(['drivers', driver.id], winner, {
      driver: () => client.post(`/trips/${trip.id}/start`, { code: trip.startCode, sessionId: session.id }),
      office: () => sendOverride(`/sessions/${session.id}/end`, { endOdometerKm: null }),
    });

    expect(results).toEqual(expectedResults);
  });

  it.each([
    ['driver', { driver: 'ok', office: 'ok' }],
    ['office', { driver: 'session_ended', office: 'ok' }],
  ] as const)('and a break, %s first, give %j and no open break', async (winner, expectedResults) => {
    const { client, driver, session } = await server.createOnDutyDriver();

    const results = await raceForRow(['drivers', driver.id], winner, {
      driver: () => client.post('/duty/break', { sessionId: session.id, action: 'start' }),
      office: () => sendOverride(`/sessions/${session.id}/end`, { endOdometerKm: null }),
    });

    expect(results).toEqual(expectedResults);
    const openBreaksSql = 'select from break_periods where session_id = $1 and ended_at is null';
    expect(await server.runSql(openBreaksSql, [session.id])).toEqual([]);
  });
});

async function createVerifiedDriver() {
  const scenario = await server.createOffDutyDriver();
  const { id: faceCheckId } = await server.createFaceCheck({ driverId: scenario.driver.id });
  const request = { qrCode: scenario.vehicle.qrCode, startOdometerKm: 1005, faceCheckId };
  return { ...scenario, startDuty: () => scenario.client.post('/duty/start', request) };
}

describe('a duty start', () => {
  it.each([
    ['driver', { driver: 'ok', office: 'ok' }],
    ['office', { driver: 'unauthorized', office: 'ok' }],
  ] as const)(
    'and disabling the driver, %s first, give %j and no open session',
    async (winner, expectedResults) => {
      const { driver, startDuty } = await createVerifiedDriver();

      const results = await raceForRow(['drivers', driver.id], winner, {
        driver: startDuty,
        office: () => sendOverride(`/drivers/${driver.id}/disable`),
      });

      expect(results).toEqual(expectedResults);
      const openSessionsSql = 'select from duty_sessions where driver_id = $1 and ended_at is null';
      expect(await server.runSql(openSessionsSql, [driver.id])).toEqual([]);
    },
  );

  it("is validated against a correction of the vehicle's reading that commits first", async () => {
    const { vehicle, startDuty } = await createVerifiedDriver();

    const results = await raceForRow(['vehicles', vehicle.id], 'office', {
      driver: startDuty,
      office: () => sendOverride(`/vehicles/${vehicle.id}/odometer`, { lastOdometerKm: 1200 }),
    });

    expect(results).toEqual({ driver: 'odometer_below_last', office: 'ok' });
  });
});

it.each([
  ['PATCH', 'driver', { driver: 'ok', office: 'expense_edited' }],
  ['PATCH', 'office', { driver: 'expense_reviewed', office: 'ok' }],
  ['DELETE', 'driver', { driver: 'ok', office: 'not_found' }],
  ['DELETE', 'office', { driver: 'expense_reviewed', office: 'ok' }],
] as const)(
  '%s of an expense and its approval, %s first, give %j',
  async (method, winner, expectedResults) => {
    const { client, driver } = await server.createOffDutyDriver();
    const expense = await server.createExpense({ driverId: driver.id });
    const path = `/expenses/${expense.id}`;

    const results = await raceForRow(['expenses', expense.id], winner, {
      driver: () => (method === 'PATCH' ? client.patch(path, { amount: '900.00' }) : client.delete(path)),
      office: () => sendOverride(`${path}/decision`, { status: 'approved', editedAt: null }),
    });

    expect(results).toEqual(expectedResults);
  },
);

// Such a write does not lock the driver's row, so only a unique index detects the conflict.
describe('a direct database write that commits during the request', () => {
  it('rejects a trip start when it has started another trip', async () => {
    const { client, driver } = await server.createOnDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id });
    const otherTrip = await server.createTrip({ driverId: driver.id });

    const [response] = await raceRequests(
      server,
      `update trips set status = 'in_progress' where id = '${otherTrip.id}'`,
      () => client.post(`/trips/${trip.id}/start`, { code: trip.startCode }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'trip_in_progress' } });
  });

  function getSessionSql(driverId: string, vehicleId: string) {
    return `insert into duty_sessions (driver_id, vehicle_id, start_odometer_km)
      values ('${driverId}', '${vehicleId}', 1005)`;
  }

  it('rejects a duty start when it has opened a session for the driver', async () => {
    const { driver, startDuty } = await createVerifiedDriver();
    const otherVehicle = await server.createVehicle();

    const [response] = await raceRequests(server, getSessionSql(driver.id, otherVehicle.id), startDuty);

    expect(response).toMatchObject({ status: 409, body: { code: 'already_on_duty' } });
  });

  it('rejects a duty start when it has opened a session for the vehicle', async () => {
    const { vehicle, startDuty } = await createVerifiedDriver();
    const otherDriver = await server.createDriver();

    const [response] = await raceRequests(server, getSessionSql(otherDriver.id, vehicle.id), startDuty);

    expect(response).toMatchObject({ status: 409, body: { code: 'vehicle_in_use' } });
  });

  it('rejects a break when it has opened another break', async () => {
    const { client, session } = await server.createOnDutyDriver();

    const [response] = await raceRequests(
      server,
      `insert into break_periods (session_id) values ('${session.id}')`,
      () => client.post('/duty/break', { sessionId: session.id, action: 'start' }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'on_break' } });
  });
});
