import { type ChannelMember, getDutyState } from '@amberlane/contracts';
import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { drivers, dutySessions } from '../models';
import { isOnDuty } from './dutySessions';
import { ServiceError } from './serviceError';
import type { Account } from './tokens';

/** The voice channel is open to dispatchers, and to drivers who are online or on break. */
export async function requireChannelAccess({ database }: Dependencies, account: Account): Promise<void> {
  if (account.role === 'driver' && !(await isOnDuty(database, account.id)))
    throw new ServiceError('not_on_duty');
}

export async function listDriverMembers({ database }: Dependencies): Promise<ChannelMember[]> {
  const rows = await database
    .select({ id: drivers.id, name: drivers.fullName, session: { state: dutySessions.state } })
    .from(drivers)
    .leftJoin(dutySessions, and(eq(dutySessions.driverId, drivers.id), isNull(dutySessions.endedAt)))
    .where(eq(drivers.active, true))
    .orderBy(drivers.fullName, drivers.id);
  return rows.map(({ id, name, session }) => ({ id, name, state: getDutyState(session) }));
}
