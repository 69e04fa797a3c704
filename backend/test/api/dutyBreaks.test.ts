import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { getDaysAgo, getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

async function createDriverOnBreak() {
  const { client, session } = await server.createOnDutyDriver();
  const startRequest = {
    sessionId: session.id,
    breakPeriodId: randomUUID(),
    action: 'start',
    occurredAt: getMinutesAgo(30).toISOString(),
  };
  const endRequest = { ...startRequest, action: 'end', occurredAt: getMinutesAgo(20).toISOString() };
  const startResponse = await client.post('/duty/break', startRequest);
  return { client, session, startRequest, endRequest, startResponse };
}

describe('starting a break', () => {
  it('opens a break at the time of the action', async () => {
    const { startRequest, startResponse } = await createDriverOnBreak();

    expect(startResponse.body).toMatchObject({
      state: 'break',
      breaks: [{ id: startRequest.breakPeriodId, startedAt: startRequest.occurredAt, endedAt: null }],
    });
  });

  it('is blocked by a trip in progress', async () => {
    const { client, driver, session } = await server.createOnDutyDriver();
    await server.createTrip({ driverId: driver.id, status: 'in_progress' });

    const response = await client.post('/duty/break', { sessionId: session.id, action: 'start' });

    expect(response.body).toMatchObject({ code: 'trip_in_progress', session: { state: 'online' } });
  });

  it('is rejected during another break', async () => {
    const { client, startRequest } = await createDriverOnBreak();

    const response = await client.post('/duty/break', { ...startRequest, breakPeriodId: randomUUID() });

    expect(response).toMatchObject({ status: 409, body: { code: 'on_break' } });
  });

  it('has no effect when replayed after the resume', async () => {
    const { client, startRequest, endRequest } = await createDriverOnBreak();
    const endResponse = await client.post('/duty/break', endRequest);

    const response = await client.post('/duty/break', startRequest);

    expect(response.body).toEqual(endResponse.body);
  });

  it("answers 404 for another driver's session", async () => {
    const { client } = await server.createOnDutyDriver();
    const { session } = await server.createOnDutyDriver();

    const response = await client.post('/duty/break', { sessionId: session.id, action: 'start' });

    expect(response.status).toBe(404);
  });

  it("rejects the id of another session's break", async () => {
    const { startRequest } = await createDriverOnBreak();
    const { client, session } = await server.createOnDutyDriver();

    const response = await client.post('/duty/break', { ...startRequest, sessionId: session.id });

    expect(response).toMatchObject({ status: 422, body: { field: 'breakPeriodId' } });
  });
});

describe('resuming', () => {
  it('closes the break at the time of the action', async () => {
    const { client, endRequest } = await createDriverOnBreak();

    const response = await client.post('/duty/break', endRequest);

    expect(response.body).toMatchObject({ state: 'online', breaks: [{ endedAt: endRequest.occurredAt }] });
  });

  it('closes the open break when breakPeriodId is omitted', async () => {
    const { client, session } = await createDriverOnBreak();

    const response = await client.post('/duty/break', { sessionId: session.id, action: 'end' });

    expect(response.body).toMatchObject({ state: 'online', breaks: [{ endedAt: expect.any(String) }] });
  });

  it('does not close a later break when replayed', async () => {
    const { client, session, endRequest } = await createDriverOnBreak();
    await client.post('/duty/break', endRequest);
    await client.post('/duty/break', { sessionId: session.id, action: 'start' });

    const response = await client.post('/duty/break', endRequest);

    expect(response).toMatchObject({ status: 200, body: { state: 'break' } });
  });

  it('is rejected for a break that never started', async () => {
    const { client, session } = await server.createOnDutyDriver();

    const response = await client.post('/duty/break', {
      sessionId: session.id,
      breakPeriodId: randomUUID(),
      action: 'end',
    });

    expect(response.body).toMatchObject({ code: 'not_on_break', session: { state: 'online' } });
  });

  it('works after the office set only the state to break', async () => {
    const { client, session } = await server.createOnDutyDriver();
    await server.updateSession(session.id, { state: 'break' });

    const response = await client.post('/duty/break', { sessionId: session.id, action: 'end' });

    expect(response.body.state).toBe('online');
  });
});

describe('the time of an action', () => {
  it("is clamped to the session's start", async () => {
    const { client, session } = await server.createOnDutyDriver();

    const { body } = await client.post('/duty/break', {
      sessionId: session.id,
      action: 'start',
      occurredAt: getDaysAgo(3),
    });

    expect(body.breaks[0].startedAt).toBe(session.startedAt.toISOString());
  });

  it('is clamped to the previous event', async () => {
    const { client, startRequest, endRequest } = await createDriverOnBreak();

    const { body } = await client.post('/duty/break', { ...endRequest, occurredAt: getMinutesAgo(45) });

    expect(body.breaks[0].endedAt).toBe(startRequest.occurredAt);
  });

  it('is clamped to now', async () => {
    const { client, endRequest } = await createDriverOnBreak();

    const { body } = await client.post('/duty/break', { ...endRequest, occurredAt: '2999-01-01T00:00:00Z' });

    expect(Date.parse(body.breaks[0].endedAt)).toBeLessThanOrEqual(Date.now());
  });
});
