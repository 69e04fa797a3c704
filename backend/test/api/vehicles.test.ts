import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);

describe('GET /vehicles/lookup', () => {
  it('returns an assigned vehicle', async () => {
    const { client, vehicle } = await server.createOffDutyDriver();

    const response = await client.get(`/vehicles/lookup?qrCode=${vehicle.qrCode}`);

    expect(response.body).toEqual(vehicle);
  });

  it('rejects an unknown code', async () => {
    const { client } = await server.createOffDutyDriver();

    const response = await client.get('/vehicles/lookup?qrCode=restaurant-menu');

    expect(response).toMatchObject({ status: 404, body: { code: 'vehicle_unknown', field: 'qrCode' } });
  });

  it('rejects a vehicle that is assigned only to another driver', async () => {
    const { client } = await server.createOffDutyDriver();
    const { vehicle } = await server.createOnDutyDriver();

    const response = await client.get(`/vehicles/lookup?qrCode=${vehicle.qrCode}`);

    expect(response).toMatchObject({ status: 403, body: { code: 'vehicle_not_assigned' } });
  });

  it('names the driver who is on duty with a shared vehicle', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const { vehicle } = await server.createOnDutyDriver({}, { fullName: 'Joseph Mathew' });
    await server.assignVehicle(driver.id, vehicle.id);

    const response = await client.get(`/vehicles/lookup?qrCode=${vehicle.qrCode}`);

    expect(response.body).toMatchObject({
      code: 'vehicle_in_use',
      message: 'Joseph Mathew is on duty with this vehicle.',
    });
  });
});
