import { type ChannelMember, OFFICE_MEMBER_ID } from '@amberlane/contracts';
import type { Client } from 'pg';
import type { Dependencies } from '../dependencies';
import { listDriverMembers } from '../services/channel';

// A process holds this shared advisory lock while it has a dispatcher's socket. Every other process sees
// the lock in pg_locks, and PostgreSQL releases it when its holder dies.
const OFFICE_LOCK_KEY = 1;

/** `client` must be a long-lived connection that holds no other advisory lock. */
export async function publishOfficePresence(client: Client, hasDispatcher: boolean): Promise<void> {
  const lockCall = hasDispatcher ? `pg_advisory_lock_shared(${OFFICE_LOCK_KEY})` : 'pg_advisory_unlock_all()';
  await client.query(`select ${lockCall}, publish_change('{"entity": "office_presence"}')`);
}

async function isOfficeOnline({ database }: Dependencies): Promise<boolean> {
  const { rows } = await database.$client.query(
    `select from pg_locks join pg_database on pg_database.oid = pg_locks.database
     where locktype = 'advisory' and classid = 0 and objid = $1 and datname = current_database()`,
    [OFFICE_LOCK_KEY],
  );
  return rows.length > 0;
}

/** Lists the office, then every active driver by name. */
export async function listChannelMembers(dependencies: Dependencies): Promise<ChannelMember[]> {
  const [isOnline, driverMembers] = await Promise.all([
    isOfficeOnline(dependencies),
    listDriverMembers(dependencies),
  ]);
  return [
    { id: OFFICE_MEMBER_ID, name: 'Office', state: isOnline ? 'online' : 'off_duty' },
    ...driverMembers,
  ];
}
