import type { Page } from '@amberlane/contracts';
import type { Override, OverrideQuery } from '@amberlane/contracts/admin';
import { and, desc, eq } from 'drizzle-orm';
import { type Queryable, runTransaction } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { dispatchers, overrides } from '../../models';
import { createPage, isPastCursor } from '../pagination';

export interface OverrideContext {
  dispatcherId: string;
  reason: string;
}

type OverrideRecord = Pick<Override, 'action' | 'subjectId' | 'summary'>;

/** Runs `applyOverride` and logs the record that it returns, in one transaction. */
export function runOverride(
  { database }: Dependencies,
  { dispatcherId, reason }: OverrideContext,
  applyOverride: (transaction: Queryable) => Promise<OverrideRecord>,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction
      .insert(overrides)
      .values({ ...(await applyOverride(transaction)), dispatcherId, reason });
  });
}

export async function listOverrides(
  { database }: Dependencies,
  { subjectId, cursor, limit }: OverrideQuery,
): Promise<Page<Override>> {
  const rows = await database
    .select({ override: overrides, dispatcherName: dispatchers.fullName })
    .from(overrides)
    .innerJoin(dispatchers, eq(dispatchers.id, overrides.dispatcherId))
    .where(
      and(
        subjectId ? eq(overrides.subjectId, subjectId) : undefined,
        isPastCursor(cursor, overrides.createdAt, overrides.id, 'descending'),
      ),
    )
    .orderBy(desc(overrides.createdAt), desc(overrides.id))
    .limit(limit + 1);
  return createPage(rows, {
    limit,
    getSortKey: ({ override }) => [override.createdAt.toISOString(), override.id],
    toItem: ({ override: { dispatcherId, createdAt, ...override }, dispatcherName }) => ({
      dispatcherName,
      createdAt: createdAt.toISOString(),
      ...override,
    }),
  });
}
