import { readdir, rm } from 'node:fs/promises';
import { createApiClient } from '@amberlane/backend/test/support/apiClient';
import { startTestServer, type TestServer } from '@amberlane/backend/test/support/testServer';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { seedDatabase } from '../server/seed/seedDatabase';
import { DRIVER_LOGINS, TEST_PASSWORD } from '../common/testLogins';

const MORNING = new Date('2027-01-12T09:41+04:00');
const NINE_DAYS_LATER = new Date('2027-01-21T15:00+04:00');

let server: TestServer;

async function startServer() {
  server = await startTestServer();
}

function signIn({ staffId }: { staffId: string }) {
  return server.anonymousClient.post('/auth/login', { identifier: staffId, password: TEST_PASSWORD });
}

async function createClient(login: { staffId: string }) {
  return createApiClient(server.url, (await signIn(login)).body.token);
}

function countRows() {
  const tableNames = [
    'drivers',
    'dispatchers',
    'vehicles',
    'duty_sessions',
    'trips',
    'expenses',
    'voice_clips',
    'location_points',
  ];
  return server.runSql(
    `select ${tableNames.map((name) => `(select count(*) from ${name}) as ${name}`).join()}`,
  );
}

function listAssignedTrips({ staffId }: { staffId: string }, date: string) {
  return server.runSql(
    `select trips.* from trips join drivers on drivers.id = driver_id
     where staff_id = $1 and status = 'assigned' and (scheduled_at at time zone 'Asia/Dubai')::date = $2`,
    [staffId, date],
  );
}

describe('a new seed', () => {
  beforeAll(async () => {
    await startServer();
    await seedDatabase(server, new Date());
  });
  afterAll(() => server.close());

  it('gives the first test login a trip to start today', async () => {
    const client = await createClient(DRIVER_LOGINS.rashid);

    const response = await client.get('/trips?scope=today');

    expect(response.body.items[0].status).toBe('assigned');
  });

  it('has a photo for a bill', async () => {
    const client = await createClient(DRIVER_LOGINS.rashid);
    const [expense] = (await client.get('/expenses')).body.items;

    const response = await client.get(expense.photoUrl);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  it('has audio for a clip', async () => {
    const client = await createClient(DRIVER_LOGINS.joseph);
    const [clip] = (await client.get('/clips')).body.items;

    const response = await client.get(clip.audioUrl);

    expect(response.content.toString('ascii', 8, 12)).toBe('WAVE');
  });

  it('has a disabled account', async () => {
    const response = await signIn(DRIVER_LOGINS.farid);

    expect(response.body.code).toBe('account_inactive');
  });
});

describe('seedDatabase', () => {
  beforeEach(startServer);
  afterEach(() => server.close());

  it.each([
    [
      'a driver with the staff ID of a test login',
      () => server.createDriver({ staffId: DRIVER_LOGINS.rashid.staffId }),
    ],
    ['only a dispatcher', () => server.createDispatcher()],
    ["another application's table", () => server.runSql('create table "Orders" as select 1 as id')],
  ])('writes nothing to a database that holds %s', async (_description, insertData) => {
    await insertData();
    const expectedCounts = await countRows();

    const isSeeded = await seedDatabase(server, MORNING);

    expect(isSeeded).toBe(false);
    expect(await countRows()).toEqual(expectedCounts);
  });

  it.each(['00:00:00', '23:59:59'])('schedules trips for today at %s', async (time) => {
    await seedDatabase(server, new Date(`2027-01-12T${time}+04:00`));

    expect(await listAssignedTrips(DRIVER_LOGINS.rashid, '2027-01-12')).toHaveLength(4);
  });

  it('adds nothing when it runs again at once', async () => {
    await seedDatabase(server, MORNING);
    const expectedCounts = await countRows();

    await seedDatabase(server, MORNING);

    expect(await countRows()).toEqual(expectedCounts);
  });

  it('schedules trips for today when it runs again on a later day', async () => {
    await seedDatabase(server, MORNING);

    await seedDatabase(server, NINE_DAYS_LATER);

    expect(await listAssignedTrips(DRIVER_LOGINS.rashid, '2027-01-21')).toHaveLength(4);
  });

  it('leaves no session longer than a workday when it runs again on a later day', async () => {
    await seedDatabase(server, MORNING);

    await seedDatabase(server, NINE_DAYS_LATER);

    const longSessions = await server.runSql(
      `select id from duty_sessions where coalesce(ended_at, $1) - started_at > interval '12 hours'`,
      [NINE_DAYS_LATER],
    );
    expect(longSessions).toEqual([]);
  });

  it('removes its own overdue trips and keeps one that the office added', async () => {
    await seedDatabase(server, MORNING);
    const { driver } = (await signIn(DRIVER_LOGINS.rashid)).body;
    const trip = await server.createTrip({ driverId: driver.id, scheduledAt: MORNING });

    await seedDatabase(server, NINE_DAYS_LATER);

    expect(await listAssignedTrips(DRIVER_LOGINS.rashid, '2027-01-12')).toMatchObject([{ id: trip.id }]);
  });

  it('restores a deleted media directory', async () => {
    const { mediaDirectory } = server.config;
    await seedDatabase(server, MORNING);
    const expectedFileNames = (await readdir(mediaDirectory)).filter((name) => name !== 'incoming');
    await rm(mediaDirectory, { recursive: true });

    await seedDatabase(server, MORNING);

    expect(await readdir(mediaDirectory)).toEqual(expectedFileNames);
  });
});
