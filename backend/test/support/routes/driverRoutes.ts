import { randomUUID } from 'node:crypto';
import type {
  BreakRequest,
  CreateExpenseRequest,
  EndDutyRequest,
  StartDutyRequest,
  TripCodeRequest,
  TripListQuery,
} from '@amberlane/contracts';
import { getSalonToday } from '../testSalon';
import { encodeCursor, getIdParams, type RouteDefinition, type RouteFixture } from './route';

async function createCodeRequest(fixture: RouteFixture, status: 'assigned' | 'in_progress') {
  const session = await fixture.createSession();
  const trip = await fixture.createTrip({ status });
  const body: Required<TripCodeRequest> = {
    code: status === 'assigned' ? trip.startCode : trip.finishCode,
    codeAttemptId: randomUUID(),
    sessionId: session.id,
    occurredAt: new Date().toISOString(),
  };
  return { params: { id: trip.id }, body };
}

async function createExpenseFields({
  createPhoto,
}: RouteFixture): Promise<Required<Omit<CreateExpenseRequest, 'id'>>> {
  const { url: photoUrl } = await createPhoto();
  return { type: 'toll', amount: '4.00', billDate: getSalonToday(), note: 'Al Safa gate', photoUrl };
}

export const DRIVER_ROUTES: RouteDefinition[] = [
  { name: 'POST /auth/logout', createRequest: () => ({}) },
  { name: 'GET /profile', createRequest: () => ({}) },
  {
    name: 'GET /stats',
    async createRequest({ createTrip }) {
      await createTrip({ status: 'completed', scheduledAt: new Date('2026-06-10') });
      return { query: { month: '2026-06' } };
    },
  },
  {
    name: 'GET /vehicles/lookup',
    otherDriverError: 'vehicle_not_assigned',
    createRequest: ({ vehicle }) => ({ query: { qrCode: vehicle.qrCode } }),
  },
  { name: 'GET /duty/current', createRequest: ({ createSession }) => createSession().then(() => ({})) },
  {
    name: 'POST /duty/start',
    otherDriverError: 'vehicle_not_assigned',
    createRequest: async ({ vehicle, createFaceCheck }) => ({
      body: {
        id: randomUUID(),
        qrCode: vehicle.qrCode,
        startOdometerKm: 1005,
        faceCheckId: (await createFaceCheck()).id,
      } satisfies Required<StartDutyRequest>,
    }),
  },
  {
    name: 'POST /duty/break',
    otherDriverError: 'not_found',
    createRequest: async ({ createSession }) => ({
      body: {
        sessionId: (await createSession()).id,
        breakPeriodId: randomUUID(),
        action: 'start',
        occurredAt: new Date().toISOString(),
      } satisfies Required<BreakRequest>,
    }),
  },
  {
    name: 'POST /duty/end',
    otherDriverError: 'not_found',
    createRequest: async ({ createSession }) => ({
      body: {
        sessionId: (await createSession()).id,
        endOdometerKm: 1085,
        occurredAt: new Date().toISOString(),
      } satisfies Required<EndDutyRequest>,
    }),
  },
  { name: 'POST /duty/face', createRequest: () => ({ form: {} }) },
  {
    name: 'GET /duty/face/latest',
    createRequest: ({ createFaceCheck }) => createFaceCheck().then(() => ({})),
  },
  {
    name: 'GET /duty/face/:id',
    otherDriverError: 'not_found',
    createRequest: async ({ createFaceCheck }) => ({ params: await getIdParams(createFaceCheck()) }),
  },
  {
    name: 'POST /location/batch',
    otherDriverError: 'not_found',
    createRequest: async ({ createSession }) => ({
      body: {
        sessionId: (await createSession()).id,
        points: [{ lat: 25.2, lon: 55.27, accuracyM: 8, recordedAt: new Date().toISOString() }],
      },
    }),
  },
  {
    name: 'GET /trips',
    async createRequest({ createTrip }) {
      const cursor = encodeCursor('2020-01-01T00:00:00Z', (await createTrip()).id);
      return { query: { scope: 'today', cursor, limit: 20 } satisfies Required<TripListQuery> };
    },
  },
  {
    name: 'GET /trips/:id',
    otherDriverError: 'not_found',
    createRequest: async ({ createTrip }) => ({ params: await getIdParams(createTrip()) }),
  },
  {
    name: 'POST /trips/:id/start',
    otherDriverError: 'not_found',
    createRequest: (fixture) => createCodeRequest(fixture, 'assigned'),
  },
  {
    name: 'POST /trips/:id/finish',
    otherDriverError: 'not_found',
    createRequest: (fixture) => createCodeRequest(fixture, 'in_progress'),
  },
  {
    name: 'GET /expenses',
    async createRequest({ createExpense }) {
      const cursor = encodeCursor('2999-01-01', '2999-01-01T00:00:00Z', (await createExpense()).id);
      return { query: { cursor, limit: 20 } };
    },
  },
  {
    name: 'POST /expenses',
    otherDriverError: 'media_not_found',
    createRequest: async (fixture) => ({
      body: { id: randomUUID(), ...(await createExpenseFields(fixture)) },
    }),
  },
  { name: 'GET /expenses/summary', createRequest: ({ createExpense }) => createExpense().then(() => ({})) },
  {
    name: 'POST /expenses/suggestion',
    otherDriverError: 'media_not_found',
    createRequest: async ({ createPhoto }) => ({ body: { photoUrl: (await createPhoto()).url } }),
  },
  {
    name: 'PATCH /expenses/:id',
    otherDriverError: 'not_found',
    createRequest: async (fixture) => ({
      params: await getIdParams(fixture.createExpense()),
      body: await createExpenseFields(fixture),
    }),
  },
  ...['GET /expenses/:id', 'DELETE /expenses/:id', 'POST /expenses/:id/read'].map(
    (name): RouteDefinition => ({
      name,
      otherDriverError: 'not_found',
      createRequest: async ({ createExpense }) => ({
        params: await getIdParams(createExpense({ isUnread: true })),
      }),
    }),
  ),
];

/** Open to drivers and dispatchers. */
export const SHARED_ROUTES: RouteDefinition[] = [
  { name: 'POST /media', createRequest: () => ({ form: { kind: 'expense_photo' } }) },
  {
    name: 'GET /media/:id',
    otherDriverError: 'not_found',
    createRequest: async ({ createPhoto }) => ({ params: await getIdParams(createPhoto()) }),
  },
  {
    name: 'GET /clips',
    otherDriverError: 'not_on_duty',
    createRequest: ({ createSession }) => createSession().then(() => ({})),
  },
];
