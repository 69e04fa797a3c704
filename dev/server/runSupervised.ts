import { ConfigurationError } from '@amberlane/backend/src/config/environment';

export interface Supervisor {
  /** Cleanups run in reverse order of registration. */
  addCleanup(cleanup: () => Promise<void>): void;
  shutDown(exitCode: number): Promise<void>;
}

/** Calls `startServers`, and stops what it started on a signal or an error. */
export async function runSupervised(startServers: (supervisor: Supervisor) => Promise<void>): Promise<void> {
  const cleanups: (() => Promise<void>)[] = [];
  let isShuttingDown = false;

  async function shutDown(exitCode: number): Promise<void> {
    if (isShuttingDown) return;
    isShuttingDown = true;
    for (const cleanup of cleanups) await cleanup();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(0));
  try {
    await startServers({ addCleanup: (cleanup) => cleanups.unshift(cleanup), shutDown });
  } catch (error) {
    if (!isShuttingDown) console.error(error instanceof ConfigurationError ? error.message : error);
    await shutDown(1);
  }
}
