import { ConfigurationError } from '../../src/config/environment';
import { runOnDatabaseServer } from './testDatabase';

/** A Vitest global setup: reports an unreachable server once, instead of once for each test file. */
export async function setup(): Promise<void> {
  try {
    await runOnDatabaseServer((client) => client.query('select 1'));
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
