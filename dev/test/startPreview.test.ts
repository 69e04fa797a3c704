import { spawnSync } from 'node:child_process';
import path from 'node:path';
import getPort from 'get-port';
import { expect, it } from 'vitest';

const ENTRY_PATH = path.join(import.meta.dirname, '../server/startPreview.ts');

it('exits with one line that names the address and the fix when PostgreSQL is unreachable', async () => {
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const env = { ...process.env, DATABASE_URL: `postgres://salon:secret@${address}/amberlane_dev` };

  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env,
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toBe(
    `Cannot connect to PostgreSQL at ${address} as user salon (connect ECONNREFUSED ${address}). ` +
      'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.\n',
  );
});
