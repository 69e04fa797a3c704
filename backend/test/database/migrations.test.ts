import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { runWithClient } from '../../src/config/databaseClient';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/migrate';
import { runConcurrently } from '../support/concurrency';
import { createTestDatabase } from '../support/testDatabase';

it('applies each migration once when several processes start together', async () => {
  const { url, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);

  await runConcurrently(3, () => migrateDatabase(url));

  const { rowCount } = await runWithClient(url, (client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(rowCount).toBe(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length);
});
