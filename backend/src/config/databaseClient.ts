import { Client } from 'pg';
import { CONNECTION_TIMEOUT_MS } from './database';
import { ConfigurationError } from './environment';

function describeConnectionFailure(client: Client, error: NodeJS.ErrnoException): string {
  // A host name with several addresses fails with an AggregateError, whose message is empty.
  const reason = error.message || error.code;
  return (
    `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user ${client.user} (${reason}). ` +
    'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.'
  );
}

/** Runs `operation` on a connection of its own, whose advisory locks are released when it closes. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the current or next query, which reports it.
  client.on('error', () => undefined);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(describeConnectionFailure(client, error));
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
