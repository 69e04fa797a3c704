import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { listPageIds } from '../support/apiClient';
import { TRIP_DETAILS } from '../support/routes/dispatcherRoutes';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { client: office, dispatcher } = await server.createSignedInDispatcher();
afterAll(server.close);

const REASON = { reason: 'Passenger called' };

async function createAssignedTrip(values = {}) {
  return server.createTrip({ driverId: (await server.createDriver()).id, ...values });
}

describe('booking', () => {
  it('stores the details with two different four-digit codes', async () => {
    const driver = await server.createDriver();

    const { body } = await office.post('/admin/api/trips', { ...TRIP_DETAILS, driverId: driver.id });

    const code = expect.stringMatching(/^\d{4}$/);
    expect(body).toMatchObject({ ...TRIP_DETAILS, startCode: code, finishCode: code });
    expect(body.startCode).not.toBe(body.finishCode);
  });

  it('returns the stored trip for a repeated request', async () => {
    const request = { ...TRIP_DETAILS, id: randomUUID(), driverId: (await server.createDriver()).id };
    const firstResponse = await office.post('/admin/api/trips', request);

    const secondResponse = await office.post('/admin/api/trips', request);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('refuses a disabled driver', async () => {
    const driver = await server.createDriver({ active: false });

    const response = await office.post('/admin/api/trips', { ...TRIP_DETAILS, driverId: driver.id });

    expect(response.body.field).toBe('driverId');
  });

  it.each(['completed', 'cancelled'])('refuses to edit a trip that is %s', async (status) => {
    const trip = await createAssignedTrip({ status });

    expect((await office.patch(`/admin/api/trips/${trip.id}`, TRIP_DETAILS)).status).toBe(409);
  });

  it('keeps the codes of an edited trip', async () => {
    const { id, startCode, finishCode } = await createAssignedTrip();

    const { body } = await office.patch(`/admin/api/trips/${id}`, TRIP_DETAILS);

    expect(body).toMatchObject({ ...TRIP_DETAILS, startCode, finishCode });
  });

  it.each([
    ['06:59', 1],
    ['07:00', 0],
  ])('finds that a pickup at %s overlaps %i trips at 06:15', async (time, expectedCount) => {
    const { driverId } = await createAssignedTrip({ scheduledAt: new Date(TRIP_DETAILS.scheduledAt) });

    const { body } = await office.get(
      `/admin/api/trips/overlaps?driverId=${driverId}&scheduledAt=2030-03-05T${time}:00Z`,
    );

    expect(body.items).toHaveLength(expectedCount);
  });

  it("offers a returning passenger's route once", async () => {
    await createAssignedTrip({ passengerName: 'Grace Okafor' });
    await createAssignedTrip({ passengerName: 'Grace Okafor' });

    const { body } = await office.get('/admin/api/trips/recent?search=okaf');

    expect(body.trips).toMatchObject([{ passengerName: 'Grace Okafor' }]);
  });

  it('finds a recent address by text that contains a percent sign', async () => {
    await createAssignedTrip({ dropAddress: '100% Beauty, Mirdif' });

    const { body } = await office.get('/admin/api/trips/recent?search=%25');

    expect(body.stops).toMatchObject([{ address: '100% Beauty, Mirdif' }]);
  });
});

describe('listing', () => {
  it("pages through one day in the salon's time zone", async () => {
    const times = ['2031-01-01T23:59', '2031-01-02T00:00', '2031-01-02T23:59', '2031-01-03T00:00'];
    const trips = await Promise.all(
      times.map((time) => createAssignedTrip({ scheduledAt: new Date(`${time}+04:00`) })),
    );

    const firstPage = await office.get('/admin/api/trips?date=2031-01-02&limit=1');
    const secondPage = await office.get(
      `/admin/api/trips?date=2031-01-02&cursor=${firstPage.body.nextCursor}`,
    );

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
      { id: trips[1]?.id },
      { id: trips[2]?.id },
    ]);
  });

  it("lists each of one driver's trips once when they have the same time", async () => {
    const scheduledAt = new Date(TRIP_DETAILS.scheduledAt);
    const { id, driverId } = await createAssignedTrip({ scheduledAt });
    const secondTrip = await server.createTrip({ driverId, scheduledAt });
    await createAssignedTrip({ scheduledAt });

    const pages = await listPageIds(office, `/admin/api/trips?date=2030-03-05&driverId=${driverId}&limit=1`);

    expect(pages.flat()).toEqual([id, secondTrip.id].sort());
  });

  it('marks a handover that was confirmed offline', async () => {
    const { client, driver, session } = await server.createOnDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id });
    await client.post(`/trips/${trip.id}/start`, { code: trip.startCode, occurredAt: session.startedAt });

    const { body } = await office.get(`/admin/api/trips/${trip.id}`);

    expect(body.isConfirmedOffline).toBe(true);
  });
});

describe('overrides', () => {
  it.each([
    ['cancel', { status: 'in_progress' }, { status: 'cancelled' }],
    ['complete', { status: 'in_progress' }, { status: 'completed' }],
    ['unlock', { codeAttempts: 5 }, { codeAttempts: 0 }],
  ])('%s changes %j to %j', async (action, values, expectedValues) => {
    const trip = await createAssignedTrip(values);

    const { body } = await office.post(`/admin/api/trips/${trip.id}/${action}`, REASON);

    expect(body).toMatchObject(expectedValues);
  });

  it.each([
    ['assigned', 200],
    ['in_progress', 409],
  ])('answers the reassignment of a trip with status %s with %i', async (status, expectedStatus) => {
    const trip = await createAssignedTrip({ status });
    const { id: driverId } = await server.createDriver();

    const response = await office.post(`/admin/api/trips/${trip.id}/reassign`, { ...REASON, driverId });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['cancel', 'completed'],
    ['complete', 'completed'],
    ['unlock', 'assigned'],
  ])('neither applies nor records %s for a trip that is %s', async (action, status) => {
    const trip = await createAssignedTrip({ status });

    const response = await office.post(`/admin/api/trips/${trip.id}/${action}`, REASON);

    expect(response.status).toBe(409);
    expect((await office.get(`/admin/api/overrides?subjectId=${trip.id}`)).body.items).toEqual([]);
  });

  it('lets the new driver start a reassigned trip that was locked', async () => {
    const trip = await createAssignedTrip({ codeAttempts: 5 });
    const { client, driver } = await server.createOnDutyDriver();

    await office.post(`/admin/api/trips/${trip.id}/reassign`, { ...REASON, driverId: driver.id });

    expect((await client.post(`/trips/${trip.id}/start`, { code: trip.startCode })).status).toBe(200);
  });

  it('records who, when and why', async () => {
    const trip = await createAssignedTrip();
    await office.post(`/admin/api/trips/${trip.id}/cancel`, REASON);

    const { body } = await office.get(`/admin/api/overrides?subjectId=${trip.id}`);

    expect(body.items).toMatchObject([
      {
        ...REASON,
        action: 'cancel_trip',
        dispatcherName: dispatcher.fullName,
        createdAt: expect.any(String),
      },
    ]);
  });

  it('requires a reason', async () => {
    const trip = await createAssignedTrip();

    const response = await office.post(`/admin/api/trips/${trip.id}/cancel`, { reason: ' ' });

    expect(response.body.field).toBe('reason');
  });
});
