import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { getTasks } from 'node-cron';
import { afterAll, expect, it } from 'vitest';
import { startScheduledJobs } from '../../src/scheduledJobs';
import { startTestServer } from '../support/testServer';
import { getDaysAgo, getMinutesAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);
afterAll(startScheduledJobs(server));

async function runJob(name: string) {
  await [...getTasks().values()].find((task) => task.name === name)?.execute();
}

it('fails a face check that a restart left pending', async () => {
  await server.createFaceCheck({
    driverId: (await server.createDriver()).id,
    status: 'pending',
    createdAt: getMinutesAgo(1),
  });

  await runJob('expire_face_checks');

  expect(await server.runSql('select status, failure_reason from face_checks')).toEqual([
    { status: 'failed', failure_reason: 'timeout' },
  ]);
});

it('removes an expired upload', async () => {
  const media = await server.createMedia({ ownerId: randomUUID(), kind: 'selfie', createdAt: getDaysAgo(8) });

  await runJob('remove_expired_data');

  expect(existsSync(media.path)).toBe(false);
});
