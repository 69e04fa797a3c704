import { randomInt, randomUUID } from 'node:crypto';
import type {
  AdminExpenseQuery,
  AdminTripQuery,
  OverrideQuery,
  TripDetails,
} from '@amberlane/contracts/admin';
import { getSalonToday } from '../testSalon';
import {
  encodeCursor,
  getIdParams,
  type RouteDefinition,
  type RouteFixture,
  type RouteRequest,
} from './route';

const REASON = { reason: 'Checked by phone' };
const PAGE_QUERY = { cursor: encodeCursor('2020-01-01T00:00:00Z', randomUUID()), limit: 20 };
const MONTH_QUERY = { month: '2026-06' };
const DOCUMENT_DETAILS = { type: 'visa', number: '7731902', expiry: '2029-02-02' };
export const TRIP_DETAILS: Required<TripDetails> = {
  scheduledAt: '2030-03-05T06:15:00.000Z',
  pickup: { area: 'Al Barsha', address: '23rd Street', lat: 25.11, lon: 55.2 },
  drop: { area: 'Dubai Marina', address: 'Marina Gate 2', lat: 25.08, lon: 55.14 },
  passengerType: 'customer',
  passengerName: 'Mariam Haddad',
  passengerCount: 2,
  notes: 'Side entrance',
};

function createDriverDetails({ vehicle }: RouteFixture) {
  const serialNumber = randomInt(1_000_000, 10_000_000);
  return {
    fullName: 'Samir Bashir',
    phone: `050 ${serialNumber}`,
    staffId: `DRV-${serialNumber}`,
    role: 'Driver',
    employmentStart: '2026-05-03',
    assignedVehicleIds: [vehicle.id],
  };
}

function createVehicleDetails() {
  return { plate: `K ${randomInt(1_000_000_000)}`, make: 'Toyota', model: 'Innova' };
}

function defineRead(path: string, query?: RouteRequest['query']): RouteDefinition {
  return { name: `GET /admin/api${path}`, createRequest: () => ({ query }) };
}

/** Defines a route whose `:id` is that of the record from `getRecord`. */
function defineRecordRoute(
  name: string,
  getRecord: (fixture: RouteFixture) => Parameters<typeof getIdParams>[0],
  createBody?: (fixture: RouteFixture) => RouteRequest['body'] | Promise<RouteRequest['body']>,
): RouteDefinition {
  return {
    name,
    createRequest: async (fixture) => ({
      params: await getIdParams(getRecord(fixture)),
      body: await createBody?.(fixture),
    }),
  };
}

const getReason = () => REASON;
const getDriver = (fixture: RouteFixture) => fixture.driver;
const getVehicle = (fixture: RouteFixture) => fixture.vehicle;
const createSession = (fixture: RouteFixture) => fixture.createSession();
const createTrip = (fixture: RouteFixture) => fixture.createTrip();
const createDocument = (fixture: RouteFixture) => fixture.createDocument();

const EDITED_AT = '2026-06-10T08:00:00.000Z';

export const DISPATCHER_ROUTES: RouteDefinition[] = [
  { name: 'POST /admin/api/auth/logout', createRequest: () => ({}) },
  defineRead('/account'),
  defineRead('/overrides', { ...PAGE_QUERY, subjectId: randomUUID() } satisfies Required<OverrideQuery>),

  defineRead('/today'),
  defineRecordRoute('GET /admin/api/sessions/:id/track', createSession),
  defineRecordRoute('POST /admin/api/sessions/:id/end', createSession, () => ({
    ...REASON,
    endOdometerKm: 1085,
  })),
  defineRecordRoute(
    'POST /admin/api/sessions/:id/odometer',
    (fixture) => fixture.createSession({ state: 'ended', endOdometerKm: 1850 }),
    () => ({ ...REASON, startOdometerKm: 1005, endOdometerKm: 1085 }),
  ),
  defineRecordRoute(
    'POST /admin/api/face-checks/:id/approve',
    (fixture) => fixture.createFaceCheck({ status: 'failed' }),
    getReason,
  ),

  defineRead('/trips', {
    ...PAGE_QUERY,
    date: getSalonToday(),
    driverId: randomUUID(),
  } satisfies Required<AdminTripQuery>),
  defineRead('/trips/recent', { search: 'Mariam' }),
  defineRead('/trips/overlaps', { driverId: randomUUID(), scheduledAt: TRIP_DETAILS.scheduledAt }),
  {
    name: 'POST /admin/api/trips',
    createRequest: ({ driver }) => ({ body: { ...TRIP_DETAILS, id: randomUUID(), driverId: driver.id } }),
  },
  defineRecordRoute('GET /admin/api/trips/:id', createTrip),
  defineRecordRoute('PATCH /admin/api/trips/:id', createTrip, () => TRIP_DETAILS),
  defineRecordRoute('POST /admin/api/trips/:id/reassign', createTrip, async ({ server }) => ({
    ...REASON,
    driverId: (await server.createDriver()).id,
  })),
  defineRecordRoute('POST /admin/api/trips/:id/cancel', createTrip, getReason),
  defineRecordRoute('POST /admin/api/trips/:id/complete', createTrip, getReason),
  defineRecordRoute('POST /admin/api/trips/:id/resolve-conflict', createTrip, getReason),
  defineRecordRoute(
    'POST /admin/api/trips/:id/unlock',
    (fixture) => fixture.createTrip({ codeAttempts: 5 }),
    getReason,
  ),

  defineRead('/drivers'),
  {
    name: 'POST /admin/api/drivers',
    createRequest: (fixture) => ({ body: { ...createDriverDetails(fixture), password: 'first password' } }),
  },
  defineRecordRoute('PATCH /admin/api/drivers/:id', getDriver, createDriverDetails),
  defineRecordRoute('POST /admin/api/drivers/:id/password', getDriver, () => ({
    ...REASON,
    password: 'second password',
  })),
  defineRecordRoute('POST /admin/api/drivers/:id/disable', getDriver, getReason),
  defineRecordRoute(
    'POST /admin/api/drivers/:id/enable',
    ({ server, driver }) => server.updateDriver(driver.id, { active: false }),
    getReason,
  ),
  {
    name: 'POST /admin/api/drivers/:id/photos',
    createRequest: ({ driver }) => ({ params: { id: driver.id }, form: {} }),
  },
  defineRecordRoute('DELETE /admin/api/enrolment-photos/:id', ({ server, driver }) =>
    server.createEnrolmentPhoto({ driverId: driver.id }),
  ),
  defineRecordRoute('POST /admin/api/drivers/:id/documents', getDriver, () => DOCUMENT_DETAILS),
  defineRecordRoute('PATCH /admin/api/documents/:id', createDocument, () => DOCUMENT_DETAILS),
  defineRecordRoute('DELETE /admin/api/documents/:id', createDocument),

  defineRead('/vehicles'),
  {
    name: 'POST /admin/api/vehicles',
    createRequest: () => ({ body: { ...createVehicleDetails(), lastOdometerKm: 48_210 } }),
  },
  defineRecordRoute('PATCH /admin/api/vehicles/:id', getVehicle, createVehicleDetails),
  defineRecordRoute('GET /admin/api/vehicles/:id/sessions', getVehicle),
  defineRecordRoute('POST /admin/api/vehicles/:id/odometer', getVehicle, () => ({
    ...REASON,
    lastOdometerKm: 900,
  })),

  defineRead('/expenses', { ...PAGE_QUERY, status: 'submitted' } satisfies Required<AdminExpenseQuery>),
  defineRecordRoute(
    'POST /admin/api/expenses/:id/decision',
    (fixture) => fixture.createExpense({ editedAt: new Date(EDITED_AT) }),
    () => ({ status: 'rejected', reason: 'Blurry', editedAt: EDITED_AT }),
  ),

  defineRead('/reports', MONTH_QUERY),
  defineRead('/reports/hours.csv', MONTH_QUERY),
  defineRead('/reports/bills.csv', MONTH_QUERY),
];
