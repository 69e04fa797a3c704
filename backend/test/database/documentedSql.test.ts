import { readFile } from 'node:fs/promises';
import { afterAll, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

const manual = await readFile(new URL('../../../docs/database.md', import.meta.url), 'utf8');
const statements = [...manual.matchAll(/```sql\n(.*?);\n```/gs)].flatMap(([, block = '']) =>
  block.split(';\n'),
);
const firstDutyIndex = statements.findIndex((statement) => statement.includes('duty_sessions'));

/** Runs each statement in order, and returns those that neither changed nor selected a row. */
async function listIneffectiveStatements(examples: string[]) {
  const ineffectiveStatements = [];
  for (const statement of examples) {
    if ((await server.database.$client.query(statement)).rowCount === 0)
      ineffectiveStatements.push(statement);
  }
  return ineffectiveStatements;
}

/** Signs in as the documented driver and creates the rows that only a phone writes. */
async function createDriverActivity() {
  const { body } = await server.anonymousClient.post('/auth/login', {
    identifier: 'DRV-014',
    password: 'a password of your choice',
  });
  const driverId = body.driver.id;
  const session = await server.createSession({
    driverId,
    vehicleId: body.driver.assignedVehicleIds[0],
    startOdometerKm: 48_210,
  });
  await server.createLocationPoint({ sessionId: session.id });
  await server.createFaceCheck({ driverId, status: 'failed' });
  await server.createExpense({ driverId, billDate: '2027-03-01' });
  const trip = await server.createTrip({ driverId });
  await createApiClient(server.url, body.token).post(`/trips/${trip.id}/start`, {
    code: trip.startCode,
    occurredAt: getMinutesAgo(10),
  });
}

it('runs every SQL example in docs/database.md with effect', async () => {
  const setupFailures = await listIneffectiveStatements(statements.slice(0, firstDutyIndex));
  await createDriverActivity();
  const dutyFailures = await listIneffectiveStatements(statements.slice(firstDutyIndex));

  expect([...setupFailures, ...dutyFailures]).toEqual([]);
});
