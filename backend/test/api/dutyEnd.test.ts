import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import type { ApiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

async function getVehicleOdometerKm(client: ApiClient): Promise<number> {
  return (await client.get('/profile')).body.vehicles[0].lastOdometerKm;
}

describe('POST /duty/end', () => {
  it('ends the session with the closing reading', async () => {
    const { client, session } = await server.createOnDutyDriver();
    const occurredAt = getMinutesAgo(5).toISOString();

    const response = await client.post('/duty/end', {
      sessionId: session.id,
      endOdometerKm: 1085,
      occurredAt,
    });

    expect(response.body).toMatchObject({ state: 'ended', endOdometerKm: 1085, endedAt: occurredAt });
    expect((await client.get('/duty/current')).body).toEqual({ session: null });
  });

  it('writes the closing reading to the vehicle', async () => {
    const { client, session } = await server.createOnDutyDriver();

    await client.post('/duty/end', { sessionId: session.id, endOdometerKm: 1085 });

    expect(await getVehicleOdometerKm(client)).toBe(1085);
  });

  it.each([1005, 2505])('accepts reading %i after a start reading of 1005', async (endOdometerKm) => {
    const { client, session } = await server.createOnDutyDriver({ startOdometerKm: 1005 });

    const response = await client.post('/duty/end', { sessionId: session.id, endOdometerKm });

    expect(response.status).toBe(200);
  });

  it.each([
    [1004, 'odometer_below_start'],
    [2506, 'odometer_above_limit'],
  ])('rejects reading %i after a start reading of 1005', async (endOdometerKm, code) => {
    const { client, session } = await server.createOnDutyDriver({ startOdometerKm: 1005 });

    const response = await client.post('/duty/end', { sessionId: session.id, endOdometerKm });

    expect(response.status).toBe(422);
    expect(response.body).toMatchObject({ code, field: 'endOdometerKm', session: { state: 'online' } });
  });

  it('is blocked on a break', async () => {
    const { client, session } = await server.createOnDutyDriver({ state: 'break' });

    const response = await client.post('/duty/end', { sessionId: session.id, endOdometerKm: 1085 });

    expect(response.body).toMatchObject({ code: 'on_break', session: { state: 'break' } });
  });

  it('is blocked by a trip in progress', async () => {
    const { client, driver, session } = await server.createOnDutyDriver();
    await server.createTrip({ driverId: driver.id, status: 'in_progress' });

    const response = await client.post('/duty/end', { sessionId: session.id, endOdometerKm: 1085 });

    expect(response).toMatchObject({ status: 409, body: { code: 'trip_in_progress' } });
  });

  it("does not undo the office's correction when replayed", async () => {
    const { client, session } = await server.createOnDutyDriver();
    const request = { sessionId: session.id, endOdometerKm: 1850 };
    const firstResponse = await client.post('/duty/end', request);
    await server.updateSession(session.id, { endOdometerKm: 1085 });

    const response = await client.post('/duty/end', request);

    expect(response.body).toEqual({ ...firstResponse.body, endOdometerKm: 1085 });
  });
});

describe('queued actions that arrive after the office ended the session', () => {
  const beforeEnd = getMinutesAgo(30).toISOString();
  const justBeforeEnd = getMinutesAgo(20).toISOString();
  const officeEnd = getMinutesAgo(10).toISOString();
  const afterEnd = getMinutesAgo(5).toISOString();

  async function createOfficeEndedSession(endOdometerKm?: number) {
    const scenario = await server.createOnDutyDriver();
    await server.updateSession(scenario.session.id, { endedAt: new Date(officeEnd), endOdometerKm });
    return { ...scenario, sessionId: scenario.session.id };
  }

  it('records a break that occurred before the end', async () => {
    const { client, sessionId } = await createOfficeEndedSession();
    const request = { sessionId, breakPeriodId: randomUUID() };

    await client.post('/duty/break', { ...request, action: 'start', occurredAt: beforeEnd });
    const response = await client.post('/duty/break', {
      ...request,
      action: 'end',
      occurredAt: justBeforeEnd,
    });

    expect(response.body).toMatchObject({
      state: 'ended',
      breaks: [{ startedAt: beforeEnd, endedAt: justBeforeEnd }],
    });
  });

  it('rejects a break that started after the end', async () => {
    const { client, sessionId } = await createOfficeEndedSession();

    const response = await client.post('/duty/break', { sessionId, action: 'start', occurredAt: afterEnd });

    expect(response.body).toMatchObject({ code: 'session_ended', session: { breaks: [] } });
  });

  it('rejects a resume after the end, and leaves the break closed at the end', async () => {
    const { client, sessionId } = await createOfficeEndedSession();
    const request = { sessionId, breakPeriodId: randomUUID() };
    await client.post('/duty/break', { ...request, action: 'start', occurredAt: beforeEnd });

    const response = await client.post('/duty/break', { ...request, action: 'end', occurredAt: afterEnd });

    expect(response.body).toMatchObject({
      code: 'session_ended',
      session: { breaks: [{ endedAt: officeEnd }] },
    });
  });

  it('accepts the replay of a resume that a backdated end now precedes', async () => {
    const { client, session } = await server.createOnDutyDriver();
    const request = {
      sessionId: session.id,
      breakPeriodId: randomUUID(),
      action: 'end',
      occurredAt: afterEnd,
    };
    await client.post('/duty/break', { ...request, action: 'start', occurredAt: beforeEnd });
    await client.post('/duty/break', request);
    await server.updateSession(session.id, { endedAt: new Date(officeEnd) });

    const response = await client.post('/duty/break', request);

    expect(response).toMatchObject({ status: 200, body: { breaks: [{ endedAt: officeEnd }] } });
  });

  it('completes a trip that ran before the end', async () => {
    const { client, driver, sessionId } = await createOfficeEndedSession();
    const trip = await server.createTrip({ driverId: driver.id });

    await client.post(`/trips/${trip.id}/start`, { code: trip.startCode, sessionId, occurredAt: beforeEnd });
    const response = await client.post(`/trips/${trip.id}/finish`, {
      code: trip.finishCode,
      sessionId,
      occurredAt: justBeforeEnd,
    });

    expect(response.body).toMatchObject({
      status: 'completed',
      startedAt: beforeEnd,
      finishedAt: justBeforeEnd,
    });
  });

  it('rejects a trip start after the end', async () => {
    const { client, driver, sessionId } = await createOfficeEndedSession();
    const trip = await server.createTrip({ driverId: driver.id });

    const response = await client.post(`/trips/${trip.id}/start`, {
      code: trip.startCode,
      sessionId,
      occurredAt: afterEnd,
    });

    expect(response.body).toMatchObject({ code: 'session_ended', trip: { status: 'assigned' } });
  });

  it.each([
    ['before', beforeEnd, beforeEnd],
    ['after', afterEnd, officeEnd],
  ])(
    'keeps the reading and the earlier time for an End duty %s the end',
    async (_name, occurredAt, endedAt) => {
      const { client, sessionId } = await createOfficeEndedSession();

      const response = await client.post('/duty/end', { sessionId, endOdometerKm: 1085, occurredAt });

      expect(response.body).toMatchObject({ endOdometerKm: 1085, endedAt });
    },
  );

  it('keeps a closing reading that the office entered', async () => {
    const { client, sessionId } = await createOfficeEndedSession(1090);

    const response = await client.post('/duty/end', { sessionId, endOdometerKm: 1085 });

    expect(response.body.endOdometerKm).toBe(1090);
  });

  it("never lowers the vehicle's reading", async () => {
    const { client, sessionId, vehicle } = await createOfficeEndedSession();
    await server.updateVehicle(vehicle.id, { lastOdometerKm: 1200 });

    await client.post('/duty/end', { sessionId, endOdometerKm: 1085 });

    expect(await getVehicleOdometerKm(client)).toBe(1200);
  });

  it("rejects a backdated action after the driver's own End duty", async () => {
    const { client, sessionId } = await createOfficeEndedSession();
    await client.post('/duty/end', { sessionId, endOdometerKm: 1085 });

    const response = await client.post('/duty/break', { sessionId, action: 'start', occurredAt: beforeEnd });

    expect(response.body.code).toBe('session_ended');
  });
});
