import { randomUUID } from 'node:crypto';
import { dutySessionSchema } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import type { faceChecks } from '../../src/models';
import type { Values } from '../support/factories';
import { runConcurrently } from '../support/concurrency';
import { startTestServer } from '../support/testServer';
import { getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

async function createVerifiedDriver(checkValues: Values<typeof faceChecks> = {}) {
  const scenario = await server.createOffDutyDriver();
  const check = await server.createFaceCheck({ driverId: scenario.driver.id, ...checkValues });
  const request = {
    id: randomUUID(),
    qrCode: scenario.vehicle.qrCode,
    startOdometerKm: 1005,
    faceCheckId: check.id,
  };
  return { ...scenario, request };
}

describe('POST /duty/start', () => {
  it('creates an online session', async () => {
    const { client, request, vehicle } = await createVerifiedDriver();

    const { body } = await client.post('/duty/start', request);

    expect(body).toMatchObject({
      id: request.id,
      vehicleId: vehicle.id,
      startOdometerKm: 1005,
      state: 'online',
      faceCheck: 'passed',
    });
    expect((await client.get('/duty/current')).body.session).toEqual(dutySessionSchema.parse(body));
  });

  it("accepts a reading equal to the vehicle's last", async () => {
    const { client, request } = await createVerifiedDriver();

    const response = await client.post('/duty/start', { ...request, startOdometerKm: 1000 });

    expect(response.status).toBe(201);
  });

  it("rejects a reading below the vehicle's last", async () => {
    const { client, request } = await createVerifiedDriver();

    const response = await client.post('/duty/start', { ...request, startOdometerKm: 990 });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'odometer_below_last', field: 'startOdometerKm' },
    });
  });

  it('creates no session for an unassigned vehicle', async () => {
    const { client, request } = await createVerifiedDriver();
    const { qrCode } = await server.createVehicle();

    const response = await client.post('/duty/start', { ...request, qrCode });

    expect(response.body.code).toBe('vehicle_not_assigned');
    expect((await client.get('/duty/current')).body).toEqual({ session: null });
  });

  it('rejects a second session and returns the open one', async () => {
    const { client, request } = await createVerifiedDriver();
    await client.post('/duty/start', request);

    const response = await client.post('/duty/start', { ...request, id: randomUUID() });

    expect(response.body).toMatchObject({ code: 'already_on_duty', session: { id: request.id } });
  });

  it('answers a replay with the current record, even after the office ended the session', async () => {
    const { client, request } = await createVerifiedDriver();
    await client.post('/duty/start', request);
    await server.updateSession(request.id, { state: 'ended' });

    const response = await client.post('/duty/start', request);

    expect(response).toMatchObject({ status: 201, body: { id: request.id, state: 'ended' } });
  });

  it("rejects the id of another driver's session", async () => {
    const { client, request } = await createVerifiedDriver();
    const { session } = await server.createOnDutyDriver();

    const response = await client.post('/duty/start', { ...request, id: session.id });

    expect(response).toMatchObject({ status: 422, body: { field: 'id' } });
  });

  it('creates one session from 20 simultaneous starts', async () => {
    const { client, request } = await createVerifiedDriver();

    const responses = await runConcurrently(20, () =>
      client.post('/duty/start', { ...request, id: undefined }),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  it('gives a shared vehicle to one of several drivers who start together', async () => {
    const { id: vehicleId, qrCode } = await server.createVehicle();
    const scenarios = await runConcurrently(4, () => createVerifiedDriver());
    await Promise.all(scenarios.map(({ driver }) => server.assignVehicle(driver.id, vehicleId)));

    const responses = await Promise.all(
      scenarios.map(({ client, request }) => client.post('/duty/start', { ...request, qrCode })),
    );

    expect(responses.map(({ body }) => body.state ?? body.code).sort()).toEqual([
      'online',
      ...Array(3).fill('vehicle_in_use'),
    ]);
  });
});

describe('the face check of a duty start', () => {
  it.each([
    ['failed', { status: 'failed' }],
    ['is pending', { status: 'pending' }],
    ['passed over 15 minutes ago', { createdAt: getMinutesAgo(16) }],
  ] as const)('is rejected when it %s', async (_name, checkValues) => {
    const { client, request } = await createVerifiedDriver(checkValues);

    const response = await client.post('/duty/start', request);

    expect(response.body).toMatchObject({ code: 'face_check_required', field: 'faceCheckId' });
  });

  it("is rejected when it is another driver's", async () => {
    const { client, request } = await createVerifiedDriver();
    const { faceCheckId } = (await createVerifiedDriver()).request;

    const response = await client.post('/duty/start', { ...request, faceCheckId });

    expect(response.body.code).toBe('face_check_required');
  });

  it('starts only one session', async () => {
    const { client, request } = await createVerifiedDriver();
    await client.post('/duty/start', request);
    await server.updateSession(request.id, { state: 'ended' });

    const response = await client.post('/duty/start', { ...request, id: randomUUID() });

    expect(response.body.code).toBe('face_check_required');
  });

  it('stays usable after a rejected start', async () => {
    const { client, request } = await createVerifiedDriver();
    await client.post('/duty/start', { ...request, startOdometerKm: 990 });

    const response = await client.post('/duty/start', request);

    expect(response.status).toBe(201);
  });

  it("is valid for 15 minutes from the office's approval", async () => {
    const { client, request } = await createVerifiedDriver({
      status: 'failed',
      createdAt: getMinutesAgo(40),
    });
    await server.updateFaceCheck(request.faceCheckId, { status: 'passed' });

    const response = await client.post('/duty/start', request);

    expect(response.status).toBe(201);
  });
});
