import { expect, it, onTestFinished } from 'vitest';
import { runWithClient } from '../../src/config/databaseClient';
import { prepareCall } from '../support/routes/routeTable';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

/** initdb takes such defaults from the time zone and locale of its host. */
async function startServerWithSetting(setting: string) {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await runWithClient(url, (client) => client.query(`alter database ${client.database} set ${setting}`));
  const server = await startTestServer({ environment: { DATABASE_URL: url } });
  onTestFinished(server.close);
  return server;
}

it("reads a time whose offset in PostgreSQL's default time zone has seconds", async () => {
  const server = await startServerWithSetting(`timezone = 'Asia/Dubai'`);
  const { request, send } = await prepareCall(server, 'POST /admin/api/trips');
  const scheduledAt = '1919-03-05T06:15:00.000Z';

  const { body } = await send({ request: { body: { ...request.body, scheduledAt } } });

  expect(body).toMatchObject({ scheduledAt });
});
