import { vi } from 'vitest';
import { runWithClient } from '../../src/config/databaseClient';
import type { TestServer } from './testServer';

const BLOCKED_QUERIES_SQL = `
  from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

export async function waitForBlockedQueries(server: TestServer, queryCount: number): Promise<void> {
  const isReached = async () => (await server.runSql(`select ${BLOCKED_QUERIES_SQL}`)).length >= queryCount;
  await vi.waitUntil(isReached, { timeout: 10_000, interval: 5 });
}

export async function terminateBlockedConnections(server: TestServer): Promise<void> {
  await server.runSql(`select pg_terminate_backend(pid) ${BLOCKED_QUERIES_SQL}`);
}

/** Runs `operation` while an open transaction holds the locks of `statement`, then commits. */
export function runDuringTransaction<Result>(
  server: TestServer,
  statement: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runWithClient(server.config.databaseUrl, async (client) => {
    await client.query(`begin; ${statement}`);
    const result = await operation();
    await client.query('commit');
    return result;
  });
}

/** Commits `statement` once every request waits for its locks. They acquire the locks in the given order. */
export async function raceRequests<Response>(
  server: TestServer,
  statement: string,
  ...requestSenders: (() => Promise<Response>)[]
): Promise<Response[]> {
  const pendingResponses: Promise<Response>[] = [];
  await runDuringTransaction(server, statement, async () => {
    for (const sendRequest of requestSenders) {
      pendingResponses.push(sendRequest());
      await waitForBlockedQueries(server, pendingResponses.length);
    }
  });
  return Promise.all(pendingResponses);
}
