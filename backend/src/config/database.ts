import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import * as schema from '../models';

export const CONNECTION_TIMEOUT_MS = 5000;
/** Without it, retries against a row that a forgotten office transaction locks would fill the pool. */
const LOCK_TIMEOUT_MS = 4000;
const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;

export type Database = NodePgDatabase<typeof schema> & { $client: Pool };

/** The database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT, typeof schema>;

/** Opens no connection until the first query. Close it with `database.$client.end()`. */
export function createDatabase(databaseUrl: string, logger?: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    lock_timeout: LOCK_TIMEOUT_MS,
    // Date cannot parse the offsets with seconds that other time zones have in early years.
    options: '-c TimeZone=UTC',
  });
  // An 'error' event without a listener ends the process. The pool emits one for an idle client only,
  // so each client needs its own listener for the time that a transaction holds it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => logger?.warn({ error }, 'Database connection lost'));
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.$client.query('select 1');
}

/** For a statement that always returns a row, such as INSERT ... RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return at least 1 row, received 0');
  return row;
}

/** Calls `createValue` once for each key, such as to prepare a statement once for each Database. */
export function memoize<Key extends object, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

const getClientDatabase = memoize((client: PoolClient) => drizzle(client, DRIZZLE_OPTIONS));

/** Use this instead of `database.transaction`, which leaks its pool client when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await getClientDatabase(client).transaction(operation);
  } finally {
    client.release();
  }
}

const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// The classes of a failed connection, a deadlock, exhausted resources, a lock timeout and a shutdown.
const TRANSIENT_SQLSTATE = /^(08|40|53|55|57)\w{3}$/;
// pg reports these without a code.
const CONNECTION_LOSS_MESSAGE =
  /^Connection terminated|not queryable$|^timeout exceeded when trying to connect/;

/** Whether the same request can succeed later, such as after PostgreSQL has restarted. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isTransientDatabaseError(error.cause);
  if (!(error instanceof Error)) return false;
  const { code = '', message, syscall }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODE.test(code) ||
    TRANSIENT_SQLSTATE.test(code) ||
    CONNECTION_LOSS_MESSAGE.test(message)
  );
}
