import { randomUUID } from 'node:crypto';
import { type Column, like, type SQL, sql } from 'drizzle-orm';

// The prefix distinguishes seeded rows from all others without a column in the production schema.
const SEED_ID_PREFIX = '5eed5eed-5eed';

export function createSeedId(): string {
  return SEED_ID_PREFIX + randomUUID().slice(SEED_ID_PREFIX.length);
}

export function isSeedId(idColumn: Column): SQL {
  return like(sql`${idColumn}::text`, `${SEED_ID_PREFIX}%`);
}
