import { profileSchema } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { TEST_SALON } from '../support/testSalon';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);

describe('GET /profile', () => {
  it("returns the driver's own documents and vehicles", async () => {
    const { client, driver, vehicle } = await server.createOffDutyDriver();
    const document = await server.createDocument({ driverId: driver.id });
    const other = await server.createOffDutyDriver();
    await server.createDocument({ driverId: other.driver.id });

    const { body } = await client.get('/profile');

    expect(body).toMatchObject({
      driver: { id: driver.id, staffId: driver.staffId, assignedVehicleIds: [vehicle.id] },
      documents: [document],
      vehicles: [vehicle],
      salon: TEST_SALON,
    });
  });

  it('returns no field outside the contract', async () => {
    const { client } = await server.createOffDutyDriver();

    const { body } = await client.get('/profile');

    expect(body).toEqual(profileSchema.parse(body));
  });
});
