import { afterAll, describe, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency';
import { startTestServer } from '../support/testServer';
import { getDaysAgo, getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

function createPoint(recordedAt: Date | string = getMinutesAgo(1)) {
  return { lat: 25.2048, lon: 55.2708, accuracyM: 8.5, recordedAt };
}

function listStoredPoints(sessionId: string) {
  return server.runSql(
    `select lat, lon, accuracy_m as "accuracyM", recorded_at as "recordedAt"
     from location_points where session_id = $1 order by recorded_at`,
    [sessionId],
  );
}

describe('POST /location/batch', () => {
  it.each(['online', 'break'] as const)('stores points in state %s', async (state) => {
    const { client, session } = await server.createOnDutyDriver({ state });
    const points = [createPoint(getMinutesAgo(2)), createPoint(getMinutesAgo(1))];

    const response = await client.post('/location/batch', { sessionId: session.id, points });

    expect(response.body).toEqual({ acceptedCount: 2, rejectedCount: 0, sessionState: state });
    expect(await listStoredPoints(session.id)).toEqual(points);
  });

  it('stores each point once when a batch is sent three times', async () => {
    const { client, session } = await server.createOnDutyDriver();
    const points = [createPoint()];

    const responses = await runConcurrently(3, () =>
      client.post('/location/batch', { sessionId: session.id, points }),
    );

    expect(responses.map(({ body }) => body.acceptedCount)).toEqual([1, 1, 1]);
    expect(await listStoredPoints(session.id)).toEqual(points);
  });

  it.each([
    ['has latitude 999', { ...createPoint(), lat: 999 }],
    ['precedes the session', createPoint(getDaysAgo(1))],
    ['is in the future', createPoint(getDaysAgo(-1))],
    ['has a UTC offset that PostgreSQL rejects', createPoint('2020-01-01T00:00:00+23:59')],
    ['is null', null],
  ])('rejects a point that %s and stores the rest', async (_name, invalidPoint) => {
    const { client, session } = await server.createOnDutyDriver();
    const validPoint = createPoint(getMinutesAgo(30));

    const response = await client.post('/location/batch', {
      sessionId: session.id,
      points: [invalidPoint, validPoint],
    });

    expect(response.body).toMatchObject({ acceptedCount: 1, rejectedCount: 1 });
    expect(await listStoredPoints(session.id)).toEqual([validPoint]);
  });

  it('stores only the points before the end of an ended session', async () => {
    const { client, session } = await server.createOnDutyDriver();
    await server.updateSession(session.id, { endedAt: getMinutesAgo(10) });
    const points = [createPoint(getMinutesAgo(11)), createPoint(getMinutesAgo(9))];

    const response = await client.post('/location/batch', { sessionId: session.id, points });

    expect(response.body).toEqual({ acceptedCount: 1, rejectedCount: 1, sessionState: 'ended' });
    expect(await listStoredPoints(session.id)).toEqual([points[0]]);
  });

  it('stores a point that arrives after a later one', async () => {
    const { client, session } = await server.createOnDutyDriver();
    const [earlierPoint, laterPoint] = [createPoint(getMinutesAgo(5)), createPoint(getMinutesAgo(1))];
    await client.post('/location/batch', { sessionId: session.id, points: [laterPoint] });

    await client.post('/location/batch', { sessionId: session.id, points: [earlierPoint] });

    expect(await listStoredPoints(session.id)).toEqual([earlierPoint, laterPoint]);
  });

  it.each([
    [500, 200],
    [501, 422],
  ])('answers a batch of %i points with status %i', async (pointCount, status) => {
    const { client, session } = await server.createOnDutyDriver();
    const points = Array.from({ length: pointCount }, (_, index) => createPoint(getMinutesAgo(index / 10)));

    const response = await client.post('/location/batch', { sessionId: session.id, points });

    expect(response.status).toBe(status);
  });

  it("stores nothing in another driver's session", async () => {
    const { client } = await server.createOnDutyDriver();
    const { session } = await server.createOnDutyDriver();

    const response = await client.post('/location/batch', { sessionId: session.id, points: [createPoint()] });

    expect(response.status).toBe(404);
    expect(await listStoredPoints(session.id)).toEqual([]);
  });
});
