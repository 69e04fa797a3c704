import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@amberlane/contracts';
import type { Alert } from '@amberlane/contracts/admin';
import { afterAll, describe, expect, it } from 'vitest';
import { getSalonToday } from '../support/testSalon';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { client: office } = await server.createSignedInDispatcher();
afterAll(server.close);

const REASON = { reason: 'Checked by phone' };
const getPastTime = (ageMs: number) => new Date(Date.now() - ageMs);

async function getAlerts(driverId: string) {
  const { body } = await office.get('/admin/api/today');
  return body.alerts.filter((alert: Alert) => alert.driverId === driverId);
}

it("reports a driver's latest position, whatever the order of arrival", async () => {
  const { driver, session } = await server.createOnDutyDriver();
  await server.createLocationPoint({ sessionId: session.id, lat: 25.2 });
  await server.createLocationPoint({ sessionId: session.id, lat: 25.1, recordedAt: getPastTime(MINUTE_MS) });

  const { body } = await office.get('/admin/api/today');

  expect(body.drivers.find(({ id }: { id: string }) => id === driver.id).position.lat).toBe(25.2);
});

describe('track', () => {
  it.each([
    ['an inaccurate point', [{ lat: 25.1 }, { lat: 25.101, accuracyM: 900 }, { lat: 25.102 }]],
    ['an impossible jump', [{ lat: 25.1 }, { lat: 26.5 }, { lat: 25.102 }]],
    ['an impossible first point', [{ lat: 26.5 }, { lat: 25.1 }, { lat: 25.102 }]],
  ])('skips %s', async (_description, points) => {
    const { session } = await server.createOnDutyDriver();
    for (const [index, point] of points.entries()) {
      await server.createLocationPoint({
        ...point,
        sessionId: session.id,
        recordedAt: getPastTime((3 - index) * MINUTE_MS),
      });
    }

    const { body } = await office.get(`/admin/api/sessions/${session.id}/track`);

    expect(body.items).toMatchObject([{ lat: 25.1 }, { lat: 25.102 }]);
  });
});

describe('alerts', () => {
  it.each([
    [[{ type: 'locked_trip' }], 'five wrong codes', { codeAttempts: 5 }],
    [[{ type: 'late_pickup' }], 'a pickup 11 minutes ago', { scheduledAt: getPastTime(11 * MINUTE_MS) }],
    [[], 'a pickup 2 minutes ago', { scheduledAt: getPastTime(2 * MINUTE_MS) }],
  ])('lists %j for a trip with %s', async (expectedAlerts, _description, values) => {
    const driver = await server.createDriver();

    await server.createTrip({ driverId: driver.id, ...values });

    expect(await getAlerts(driver.id)).toMatchObject(expectedAlerts);
  });

  it.each([
    [[{ type: 'disabled_driver_trip' }], 'next week', { scheduledAt: getPastTime(-7 * DAY_MS) }],
    [[{ type: 'disabled_driver_trip' }], 'late', { scheduledAt: getPastTime(11 * MINUTE_MS) }],
    [[], 'cancelled', { status: 'cancelled' as const }],
  ])("lists %j for a disabled driver's trip that is %s", async (expectedAlerts, _description, values) => {
    const driver = await server.createDriver({ active: false });

    await server.createTrip({ driverId: driver.id, ...values });

    expect(await getAlerts(driver.id)).toMatchObject(expectedAlerts);
  });

  it('lists a duty of more than 12 hours', async () => {
    const { driver } = await server.createOnDutyDriver({ startedAt: getPastTime(13 * HOUR_MS) });

    expect(await getAlerts(driver.id)).toMatchObject([{ type: 'long_duty' }]);
  });

  it('lists a document that expires within 30 days', async () => {
    const driver = await server.createDriver();

    await server.createDocument({ driverId: driver.id, expiry: addDays(getSalonToday(), 30) });

    expect(await getAlerts(driver.id)).toMatchObject([{ type: 'expiring_document' }]);
  });

  it('lists a failed face check with the enrolment photo', async () => {
    const driver = await server.createDriver();
    const photo = await server.createEnrolmentPhoto({ driverId: driver.id });

    await server.createFaceCheck({ driverId: driver.id, status: 'failed' });

    expect(await getAlerts(driver.id)).toMatchObject([
      { type: 'failed_face_check', enrolmentPhotoUrls: [photo.url] },
    ]);
  });

  it('omits a failed face check that a passed one followed', async () => {
    const { id: driverId } = await server.createDriver();
    await server.createFaceCheck({ driverId, status: 'failed', createdAt: getPastTime(MINUTE_MS) });

    await server.createFaceCheck({ driverId, status: 'passed' });

    expect(await getAlerts(driverId)).toEqual([]);
  });

  it('lists no offline conflict when the driver has entered the finish code twice', async () => {
    const { client, driver } = await server.createOnDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id, status: 'in_progress' });
    await client.post(`/trips/${trip.id}/finish`, { code: trip.finishCode });

    await client.post(`/trips/${trip.id}/finish`, { code: trip.finishCode });

    expect(await getAlerts(driver.id)).toEqual([]);
  });

  it('lists an offline conflict until the office settles it', async () => {
    const { client, driver } = await server.createOnDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id, status: 'cancelled' });
    await client.post(`/trips/${trip.id}/start`, { code: trip.startCode });
    expect(await getAlerts(driver.id)).toMatchObject([
      { type: 'offline_conflict', outcome: 'trip_cancelled' },
    ]);

    await office.post(`/admin/api/trips/${trip.id}/resolve-conflict`, REASON);

    expect(await getAlerts(driver.id)).toEqual([]);
  });
});

describe('selfie approval', () => {
  it('lets the driver start duty', async () => {
    const { client, driver, vehicle } = await server.createOffDutyDriver();
    const check = await server.createFaceCheck({ driverId: driver.id, status: 'failed', attemptNumber: 4 });

    await office.post(`/admin/api/face-checks/${check.id}/approve`, REASON);

    const response = await client.post('/duty/start', {
      qrCode: vehicle.qrCode,
      startOdometerKm: 1005,
      faceCheckId: check.id,
    });
    expect(response.status).toBe(201);
  });

  it('is refused when the driver has sent a newer selfie', async () => {
    const { id: driverId } = await server.createDriver();
    const check = await server.createFaceCheck({
      driverId,
      status: 'failed',
      createdAt: getPastTime(MINUTE_MS),
    });
    await server.createFaceCheck({ driverId, status: 'failed' });

    const response = await office.post(`/admin/api/face-checks/${check.id}/approve`, REASON);

    expect(response.body.code).toBe('conflict');
  });
});

describe('ending a duty', () => {
  it('takes the driver off duty', async () => {
    const { client, session } = await server.createOnDutyDriver();

    await office.post(`/admin/api/sessions/${session.id}/end`, { ...REASON, endOdometerKm: null });

    expect((await client.get('/duty/current')).body.session).toBeNull();
  });

  it('is refused while a trip is in progress', async () => {
    const { driver, session } = await server.createOnDutyDriver();
    await server.createTrip({ driverId: driver.id, status: 'in_progress' });

    const response = await office.post(`/admin/api/sessions/${session.id}/end`, {
      ...REASON,
      endOdometerKm: null,
    });

    expect(response.body.code).toBe('conflict');
  });
});
