import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/config/database';
import { runWithClient } from '../../src/config/databaseClient';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/migrate';
import { runConcurrently } from '../support/concurrency';
import { createFactories } from '../support/factories';
import { createTestDatabase } from '../support/testDatabase';

const VERSION_1_0_MIGRATION_COUNT = 4;

async function createVersion1Database() {
  const { url, drop } = await createTestDatabase({ isMigrated: false });
  const database = createDatabase(url);
  const directory = await mkdtemp(path.join(tmpdir(), 'amberlane-migrations-'));
  onTestFinished(async () => {
    await database.$client.end();
    await Promise.all([drop(), rm(directory, { recursive: true })]);
  });

  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, VERSION_1_0_MIGRATION_COUNT) }));
  await migrate(database, { migrationsFolder: directory });
  return { url, factories: createFactories(database, directory) };
}

it('applies each migration once when several processes start together', async () => {
  const { url, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);

  await runConcurrently(3, () => migrateDatabase(url));

  const { rowCount } = await runWithClient(url, (client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(rowCount).toBe(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length);
});

it('keeps the enrolment photos of a version 1.0 database', async () => {
  const { url, factories } = await createVersion1Database();
  const photo = await factories.createEnrolmentPhoto({ driverId: (await factories.createDriver()).id });

  await migrateDatabase(url);

  const rows = await factories.runSql(
    'select media_file_id, features from enrolment_photos left join enrolment_features using (media_file_id)',
  );
  expect(rows).toEqual([{ media_file_id: photo.id, features: null }]);
});
