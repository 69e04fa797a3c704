import { afterAll, describe, expect, it } from 'vitest';
import { raceRequests } from '../support/locks';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { client: office } = await server.createSignedInDispatcher();
afterAll(server.close);

const REASON = { reason: 'Typo' };
const DETAILS = { make: 'Toyota', model: 'Innova', lastOdometerKm: 48_210 };

it('creates a vehicle whose QR code its driver can scan', async () => {
  const { client, driver } = await server.createOffDutyDriver();
  const { body: vehicle } = await office.post('/admin/api/vehicles', { ...DETAILS, plate: 'K 40217' });
  await server.assignVehicle(driver.id, vehicle.id);

  const { body } = await client.get(`/vehicles/lookup?qrCode=${vehicle.qrCode}`);

  expect(body).toEqual(vehicle);
});

it('refuses another spelling of an existing plate', async () => {
  await server.createVehicle({ plate: 'M 18834' });

  const response = await office.post('/admin/api/vehicles', { ...DETAILS, plate: 'm-18834' });

  expect(response.body.field).toBe('plate');
});

it('creates one vehicle from simultaneous equal requests', async () => {
  const createVehicle = () => office.post('/admin/api/vehicles', { ...DETAILS, plate: 'P 77120' });

  const responses = await raceRequests(server, 'lock vehicles in share mode', createVehicle, createVehicle);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('keeps the QR code and reading of an edited vehicle', async () => {
  const vehicle = await server.createVehicle();

  const { body } = await office.patch(`/admin/api/vehicles/${vehicle.id}`, {
    ...DETAILS,
    plate: vehicle.plate,
  });

  expect(body).toEqual({ ...vehicle, model: DETAILS.model });
});

describe('odometer correction', () => {
  function createMistypedSession() {
    return server.createOnDutyDriver({ state: 'ended', startOdometerKm: 1005, endOdometerKm: 1850 });
  }

  function correctSession(sessionId: string, endOdometerKm: number | null) {
    return office.post(`/admin/api/sessions/${sessionId}/odometer`, {
      ...REASON,
      startOdometerKm: 1005,
      endOdometerKm,
    });
  }

  async function getLastOdometerKm(vehicleId: string) {
    const { body } = await office.get('/admin/api/vehicles');
    return body.items.find(({ id }: { id: string }) => id === vehicleId).lastOdometerKm;
  }

  it('fixes the session and its vehicle together', async () => {
    const { session, vehicle } = await createMistypedSession();
    await server.updateVehicle(vehicle.id, { lastOdometerKm: 1850 });

    await correctSession(session.id, 1085);

    const { body } = await office.get(`/admin/api/vehicles/${vehicle.id}/sessions`);
    expect(body.items).toMatchObject([{ endOdometerKm: 1085 }]);
    expect(await getLastOdometerKm(vehicle.id)).toBe(1085);
  });

  it("keeps the vehicle's reading from a later session", async () => {
    const { driver, session, vehicle } = await createMistypedSession();
    const laterSession = await server.createSession({
      driverId: driver.id,
      vehicleId: vehicle.id,
      startedAt: new Date(),
    });
    await server.updateSession(laterSession.id, { state: 'ended', endOdometerKm: 1900 });

    await correctSession(session.id, 1085);

    expect(await getLastOdometerKm(vehicle.id)).toBe(1900);
  });

  it('lets a driver with a mistyped start reading end the duty', async () => {
    const { client, session } = await server.createOnDutyDriver({ startOdometerKm: 10_050 });

    await correctSession(session.id, null);

    expect((await client.post('/duty/end', { sessionId: session.id, endOdometerKm: 1085 })).status).toBe(200);
  });

  it('refuses a closing reading for an open session', async () => {
    const { session } = await server.createOnDutyDriver();

    expect((await correctSession(session.id, 1085)).body.field).toBe('endOdometerKm');
  });

  it('refuses to remove a closing reading', async () => {
    const { session } = await createMistypedSession();

    expect((await correctSession(session.id, null)).body.field).toBe('endOdometerKm');
  });

  it('names the valid range for a closing reading below the start', async () => {
    const { session } = await createMistypedSession();

    const response = await correctSession(session.id, 900);

    expect(response.body.message).toBe('endOdometerKm: Must be from 1,005 km to 2,505 km');
  });

  it('lowers the reading of a vehicle without sessions', async () => {
    const vehicle = await server.createVehicle({ lastOdometerKm: 482_100 });

    await office.post(`/admin/api/vehicles/${vehicle.id}/odometer`, { ...REASON, lastOdometerKm: 48_210 });

    expect(await getLastOdometerKm(vehicle.id)).toBe(48_210);
  });
});
