import { randomUUID } from 'node:crypto';
import type { TripAction, TripCodeRequest } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import type { trips } from '../../src/models';
import type { Values } from '../support/factories';
import { runConcurrently } from '../support/concurrency';
import { startTestServer } from '../support/testServer';
import { getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

const WRONG_CODE = '1111';

async function createDriverWithTrip(tripValues: Values<typeof trips> = {}) {
  const scenario = await server.createOnDutyDriver();
  const trip = await server.createTrip({ driverId: scenario.driver.id, ...tripValues });
  const correctCodes = { start: trip.startCode, finish: trip.finishCode };
  return {
    ...scenario,
    trip,
    submitCode: (action: TripAction, request: Partial<TripCodeRequest> = {}) =>
      scenario.client.post(`/trips/${trip.id}/${action}`, { code: correctCodes[action], ...request }),
  };
}

function listAttempts(tripId: string) {
  return server.runSql('select * from trip_code_attempts where trip_id = $1', [tripId]);
}

describe('the right code', () => {
  it('starts the trip', async () => {
    const { submitCode } = await createDriverWithTrip();
    const occurredAt = getMinutesAgo(10).toISOString();

    const response = await submitCode('start', { occurredAt });

    expect(response.body).toMatchObject({ status: 'in_progress', startedAt: occurredAt });
  });

  it('finishes the trip, no earlier than its start', async () => {
    const { submitCode } = await createDriverWithTrip();
    const { body: startedTrip } = await submitCode('start');

    const response = await submitCode('finish', { occurredAt: getMinutesAgo(10).toISOString() });

    expect(response.body).toMatchObject({ status: 'completed', finishedAt: startedTrip.startedAt });
  });

  it.each([
    ['start', 'cancelled', 'trip_cancelled'],
    ['start', 'in_progress', 'trip_already_started'],
    ['finish', 'assigned', 'trip_not_started'],
    ['finish', 'completed', 'trip_completed'],
  ] as const)('cannot %s a trip that is %s', async (action, status, code) => {
    const { submitCode } = await createDriverWithTrip({ status });

    const response = await submitCode(action);

    expect(response).toMatchObject({ status: 409, body: { code, trip: { status } } });
  });

  it.each([
    ['break', 'on_break'],
    ['ended', 'not_on_duty'],
  ] as const)('is rejected in session state %s', async (state, code) => {
    const { session, submitCode } = await createDriverWithTrip();
    await server.updateSession(session.id, { state });

    const response = await submitCode('start');

    expect(response.body).toMatchObject({ code, trip: { status: 'assigned' } });
  });

  it('starts only one of several trips that are started together', async () => {
    const { client, driver } = await server.createOnDutyDriver();
    const assignedTrips = await runConcurrently(4, () => server.createTrip({ driverId: driver.id }));

    const responses = await Promise.all(
      assignedTrips.map(({ id, startCode }) => client.post(`/trips/${id}/start`, { code: startCode })),
    );

    expect(responses.map(({ body }) => body.status ?? body.code).sort()).toEqual([
      'in_progress',
      ...Array(3).fill('trip_in_progress'),
    ]);
  });

  it("answers 404 for another driver's trip and stores no attempt", async () => {
    const { trip } = await createDriverWithTrip();
    const { client } = await server.createOnDutyDriver();

    const response = await client.post(`/trips/${trip.id}/start`, { code: trip.startCode });

    expect(response.status).toBe(404);
    expect(await listAttempts(trip.id)).toEqual([]);
  });

  it("answers 404 for another driver's sessionId", async () => {
    const { submitCode } = await createDriverWithTrip();
    const { session } = await server.createOnDutyDriver();

    const response = await submitCode('start', { sessionId: session.id });

    expect(response).toMatchObject({ status: 404, body: { field: 'sessionId' } });
  });
});

describe('a wrong code', () => {
  it('is rejected and counted', async () => {
    const { client, trip, submitCode } = await createDriverWithTrip();

    const response = await submitCode('start', { code: WRONG_CODE });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'wrong_code', trip: { status: 'assigned', codeAttempts: 1 } },
    });
    expect((await client.get(`/trips/${trip.id}`)).body.codeAttempts).toBe(1);
  });

  it('locks the trip at the fifth, counting start and finish together', async () => {
    const { submitCode } = await createDriverWithTrip();
    await runConcurrently(4, () => submitCode('start', { code: WRONG_CODE }));
    await submitCode('start');

    const response = await submitCode('finish', { code: WRONG_CODE });

    expect(response.body).toMatchObject({
      code: 'trip_locked',
      message: 'Call office',
      trip: { codeAttempts: 5 },
    });
  });

  it('is counted five times among 20 simultaneous entries', async () => {
    const { submitCode } = await createDriverWithTrip();

    const responses = await runConcurrently(20, () => submitCode('start', { code: WRONG_CODE }));

    expect(responses.map(({ body }) => body.trip.codeAttempts).sort()).toEqual([
      1,
      2,
      3,
      4,
      ...Array(16).fill(5),
    ]);
  });
});

describe('a locked trip', () => {
  it('rejects the right code', async () => {
    const { submitCode } = await createDriverWithTrip({ codeAttempts: 5 });

    const response = await submitCode('start');

    expect(response.body).toMatchObject({ code: 'trip_locked', trip: { status: 'assigned' } });
  });

  it('starts after the office sets code_attempts to 0', async () => {
    const { trip, submitCode } = await createDriverWithTrip({ codeAttempts: 5 });
    await server.updateTrip(trip.id, { codeAttempts: 0 });

    const response = await submitCode('start');

    expect(response.body.status).toBe('in_progress');
  });
});

describe('a replayed codeAttemptId', () => {
  it('counts a wrong code once', async () => {
    const { submitCode } = await createDriverWithTrip();
    const request = { code: WRONG_CODE, codeAttemptId: randomUUID() };

    const responses = await runConcurrently(3, () => submitCode('start', request));

    expect(responses.map(({ body }) => body.trip.codeAttempts)).toEqual([1, 1, 1]);
  });

  it('stays accepted after the office cancelled the trip', async () => {
    const { trip, submitCode } = await createDriverWithTrip();
    const request = { codeAttemptId: randomUUID() };
    await submitCode('start', request);
    await server.updateTrip(trip.id, { status: 'cancelled' });

    const response = await submitCode('start', request);

    expect(response).toMatchObject({ status: 200, body: { status: 'cancelled' } });
  });

  it('stays rejected, and does not count, after the office unlocked the trip', async () => {
    const { trip, submitCode } = await createDriverWithTrip({ codeAttempts: 4 });
    const request = { code: WRONG_CODE, codeAttemptId: randomUUID() };
    await submitCode('start', request);
    await server.updateTrip(trip.id, { codeAttempts: 0 });

    const response = await submitCode('start', request);

    expect(response.body).toMatchObject({ code: 'trip_locked', trip: { codeAttempts: 0 } });
  });

  it('is rejected for a different action', async () => {
    const { submitCode } = await createDriverWithTrip();
    const request = { codeAttemptId: randomUUID() };
    await submitCode('start', request);

    const response = await submitCode('finish', request);

    expect(response).toMatchObject({ status: 422, body: { field: 'codeAttemptId' } });
  });
});

describe('a start that was entered offline', () => {
  const occurredAt = getMinutesAgo(10).toISOString();

  it('is stored with the time of entry and the time of arrival', async () => {
    const { trip, submitCode } = await createDriverWithTrip();
    const requestMs = Date.now();

    await submitCode('start', { occurredAt });

    const [attempt] = await listAttempts(trip.id);
    expect(attempt).toMatchObject({ outcome: 'accepted', occurred_at: new Date(occurredAt) });
    expect(attempt.received_at.getTime()).toBeGreaterThanOrEqual(requestMs);
  });

  it('loses to a cancellation and is kept for the office', async () => {
    const { trip, submitCode } = await createDriverWithTrip();
    await server.updateTrip(trip.id, { status: 'cancelled' });

    const response = await submitCode('start', { occurredAt });

    expect(response.body).toMatchObject({ code: 'trip_cancelled', trip: { status: 'cancelled' } });
    expect(await listAttempts(trip.id)).toMatchObject([{ outcome: 'trip_cancelled' }]);
  });

  it('loses to a reassignment and is kept for the office', async () => {
    const { driver, trip, submitCode } = await createDriverWithTrip();
    await server.updateTrip(trip.id, { driverId: (await server.createDriver()).id });

    const response = await submitCode('start', { occurredAt });

    expect(response.body).toEqual({
      code: 'not_found',
      message: 'The office gave this trip to another driver.',
    });
    expect(await listAttempts(trip.id)).toMatchObject([{ outcome: 'trip_reassigned', driver_id: driver.id }]);
  });
});
