import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { type LocationPoint, MAX_CODE_ATTEMPT_COUNT } from '@amberlane/contracts';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import type { DutyEntry } from '../../../src/services/outbox/entries';
import { INITIAL_CODE_ATTEMPT_COUNT, type Simulation, startSimulation } from './startSimulation';
import { stepsArbitrary } from './steps';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 5000;

// The server refuses a point from after the end, so only the requests show whether the phone recorded one.
const uploadedBatches: { sessionId: string; points: LocationPoint[] }[] = [];
const server = await startTestServer({
  middleware: [
    (request, response, next) => {
      response.on('close', () => request.body?.points && uploadedBatches.push(request.body));
      next();
    },
  ],
});
afterAll(server.close);
const otherDriver = await server.createDriver();

async function selectRows({ driverId, tripRows }: Simulation) {
  const ownSessions = 'session_id in (select id from duty_sessions where driver_id = $1)';
  return {
    sessions: await server.runSql('select * from duty_sessions where driver_id = $1', [driverId]),
    breaks: await server.runSql(`select * from break_periods where ${ownSessions}`, [driverId]),
    points: await server.runSql(`select * from location_points where ${ownSessions}`, [driverId]),
    attempts: await server.runSql('select * from trip_code_attempts where driver_id = $1', [driverId]),
    trips: await server.runSql('select * from trips where id = any($1)', [tripRows.map(({ id }) => id)]),
  };
}

type Rows = Awaited<ReturnType<typeof selectRows>>;

function hasNotice({ phone }: Simulation, noticeId: string) {
  return phone.account.notices.store.getState().some(({ id }) => id === noticeId);
}

function isDutyEntryApplied(entry: DutyEntry, { sessions, breaks }: Rows) {
  if (entry.type === 'end_duty') {
    return sessions.some((row) => row.id === entry.sessionId && row.end_odometer_km === entry.endOdometerKm);
  }
  const breakRow = breaks.find(({ id }) => id === entry.breakPeriodId);
  return Boolean(entry.action === 'start' ? breakRow : breakRow?.driver_ended_at);
}

function expectDutyActionsAppliedOrReported(simulation: Simulation, rows: Rows) {
  const entries = simulation.acceptedEntries.filter((entry) => entry.type !== 'trip_code');
  for (const entry of entries) {
    expect(isDutyEntryApplied(entry, rows), JSON.stringify(entry)).toBe(!hasNotice(simulation, entry.id));
  }
  const breakPeriodIds = entries.flatMap((entry) => (entry.type === 'break' ? entry.breakPeriodId : []));
  for (const { id } of rows.breaks) expect(breakPeriodIds).toContain(id);
}

function expectCodesAppliedOrReported(simulation: Simulation, { attempts, trips }: Rows) {
  const entries = simulation.acceptedEntries.filter((entry) => entry.type === 'trip_code');
  const appliedEntries = entries.filter((entry) => {
    const expectedOutcomes = entry.isCorrect ? ['accepted'] : ['wrong_code', 'trip_locked'];
    return attempts.some(({ id, outcome }) => id === entry.id && expectedOutcomes.includes(outcome));
  });

  expect(attempts.map(({ id }) => id).sort()).toEqual(entries.map(({ id }) => id).sort());
  for (const entry of entries) {
    expect(appliedEntries.includes(entry) || hasNotice(simulation, entry.tripId), JSON.stringify(entry)).toBe(
      true,
    );
  }
  for (const trip of trips) {
    const wrongCodeCount = appliedEntries.filter(
      (entry) => entry.tripId === trip.id && !entry.isCorrect,
    ).length;
    expect(trip.code_attempts).toBe(
      Math.min(INITIAL_CODE_ATTEMPT_COUNT + wrongCodeCount, MAX_CODE_ATTEMPT_COUNT),
    );
  }
}

function expectNoPointAfterEndDuty({ positions }: Simulation) {
  for (const { lat, endedSessionIds } of positions) {
    const batches = uploadedBatches.filter(({ sessionId }) => endedSessionIds.includes(sessionId));
    expect(batches.flatMap(({ points }) => points.map((point) => point.lat))).not.toContain(lat);
  }
}

function expectOnDutyPointsStored({ positions }: Simulation, { sessions, points }: Rows) {
  for (const { lat, timestampMs, trackedSessionId } of positions) {
    const session = sessions.find(({ id }) => id === trackedSessionId);
    if (!session || (session.ended_at && timestampMs > session.ended_at.getTime())) continue;
    expect(points.filter((point) => point.lat === lat)).toMatchObject([{ session_id: session.id }]);
  }
}

function expectPhoneMatchesServer({ driverId, phone }: Simulation, { sessions, trips }: Rows) {
  const { session } = phone.account.duty.store.getState();
  const openSession = sessions.find((row) => row.ended_at === null);
  const shownTrips = phone.account.trips.store
    .getState()
    .map((trip) => [trip.id, trip.status, trip.codeAttempts]);
  const ownTrips = trips
    .filter((row) => row.driver_id === driverId)
    .map((row) => [row.id, row.status, row.code_attempts]);

  expect([session?.id, session?.state]).toEqual([openSession?.id, openSession?.state]);
  expect(shownTrips.sort()).toEqual(ownTrips.sort());
}

it(
  'applies every action once or reports it, and records no point after End duty',
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = await startSimulation(server, otherDriver.id);
      try {
        for (const step of steps) await simulation.runStep(step);
        await simulation.synchronize();

        const rows = await selectRows(simulation);
        expectDutyActionsAppliedOrReported(simulation, rows);
        expectCodesAppliedOrReported(simulation, rows);
        expectNoPointAfterEndDuty(simulation);
        expectOnDutyPointsStored(simulation, rows);
        expectPhoneMatchesServer(simulation, rows);
      } finally {
        await simulation.phone.close();
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
);
