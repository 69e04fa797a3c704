import { runWithClient } from '@amberlane/backend/src/config/databaseClient';
import { ConfigurationError } from '@amberlane/backend/src/config/environment';
import { migrateDatabase } from '@amberlane/backend/src/migrate';

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  if (!databaseName)
    throw new ConfigurationError('DATABASE_URL must end with a database name, such as /amberlane_dev.');

  url.pathname = 'postgres';
  await runWithClient(url.href, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount) return;
    await client
      .query(`create database ${client.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`)
      .catch((error: Error) => {
        throw new ConfigurationError(
          `Cannot create database ${databaseName} (${error.message}). Create it, or give user ${client.user} the CREATEDB attribute.`,
        );
      });
  });
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
}
