import { createHash, randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type Client, escapeIdentifier } from 'pg';
import { runWithClient } from '../../src/config/databaseClient';
import { ConfigurationError } from '../../src/config/environment';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/migrate';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/amberlane_dev';
const TEMPLATE_NAME = 'amberlane_test_template';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns DATABASE_URL from the environment or the repository's .env, or else the development default. */
export function getDevelopmentDatabaseUrl(): string {
  const path = fileURLToPath(new URL('../../../.env', import.meta.url));
  const { parsed } = dotenv.config({ path, processEnv: {}, quiet: true });
  return process.env.DATABASE_URL || parsed?.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseUrl(databaseName: string): string {
  const serverUrl = getDevelopmentDatabaseUrl();
  if (!URL.canParse(serverUrl)) {
    throw new ConfigurationError(`DATABASE_URL must be a URL, such as ${DEFAULT_DATABASE_URL}`);
  }
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the server's maintenance database, because the one in DATABASE_URL may not exist yet. */
export function runOnDatabaseServer<Result>(operation: (client: Client) => Promise<Result>): Promise<Result> {
  return runWithClient(getDatabaseUrl('postgres'), operation);
}

/** The template's comment is the digest of its migrations, and is written last. */
async function updateTemplate(client: Client): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const digest = createHash('sha256').update(JSON.stringify(migrations)).digest('hex');
  const { rowCount } = await client.query(
    `select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = $2`,
    [TEMPLATE_NAME, digest],
  );
  if (rowCount) return;

  await client.query(`drop database if exists ${TEMPLATE_NAME} with (force)`);
  await client.query(`create database ${TEMPLATE_NAME} template template0 encoding 'UTF8'`);
  await migrateDatabase(getDatabaseUrl(TEMPLATE_NAME));
  await client.query(`comment on database ${TEMPLATE_NAME} is '${digest}'`);
}

/** Creates a throwaway database: a clone of the migrated template or, without `isMigrated`, an empty one. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const name = `amberlane_test_${randomBytes(6).toString('hex')}`;
  await runOnDatabaseServer(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE_NAME]);
    await updateTemplate(client);
    const templateName = isMigrated ? TEMPLATE_NAME : 'template0';
    await client.query(`create database ${escapeIdentifier(name)} template ${templateName} encoding 'UTF8'`);
  });

  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runOnDatabaseServer((client) =>
        client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
      );
    },
  };
}
