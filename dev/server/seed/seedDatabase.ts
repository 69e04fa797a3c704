import type { Queryable } from '@amberlane/backend/src/config/database';
import type { Dependencies } from '@amberlane/backend/src/dependencies';
import { drivers, driverVehicles } from '@amberlane/backend/src/models/index';
import { getLocalDate } from '@amberlane/contracts';
import { and, eq, sql } from 'drizzle-orm';
import { DRIVER_LOGINS } from '../../common/testLogins';
import { seedAccounts } from './seedAccounts';
import type { SeedContext } from './seedContext';
import { seedRecentExpenses } from './seedExpenses';
import { seedHistory } from './seedHistory';
import { isSeedId } from './seedIds';
import { writeMissingMedia } from './seedMedia';
import { endStaleSessions, extendTracks, seedOpenSession } from './seedOpenSessions';
import { seedSchedule } from './seedSchedule';
import { seedVoiceClips } from './seedVoiceClips';
import { STAFF } from './staff';

/** Checks every table except the migration log, so that another application's data also counts. */
async function hasAnyRow(database: Queryable): Promise<boolean> {
  const { rows: tables } = await database.execute<{ schemaname: string; tablename: string }>(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'drizzle')`);
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await database.execute(
      sql`select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} limit 1`,
    );
    if (rowCount) return true;
  }
  return false;
}

async function seedActivity(context: SeedContext, isFirstRun: boolean): Promise<void> {
  await endStaleSessions(context);
  for (const [driverIndex, member] of STAFF.entries()) {
    const [assignment] = await context.transaction
      .select({ driverId: drivers.id, vehicleId: driverVehicles.vehicleId })
      .from(drivers)
      .innerJoin(
        driverVehicles,
        and(eq(driverVehicles.driverId, drivers.id), isSeedId(driverVehicles.vehicleId)),
      )
      .where(and(isSeedId(drivers.id), eq(drivers.staffId, member.login.staffId), eq(drivers.active, true)));
    if (!assignment) continue;

    const driver = { ...assignment, driverIndex };
    if (member.hasHistory) await seedHistory(context, driver);
    if (member.dutyState !== 'off_duty') await seedOpenSession(context, driver, member.dutyState);
    if (isFirstRun && member.login === DRIVER_LOGINS.rashid)
      await seedRecentExpenses(context, driver.driverId);
    await seedSchedule(context, driver, member.todayTripCount);
  }
  await extendTracks(context.transaction, context.now);
  await seedVoiceClips(context);
}

/**
 * Creates the sample salon in an empty database, or brings an earlier seed up to `now`.
 * Resolves to false, having written nothing, when the database holds data but no seed.
 */
export async function seedDatabase(
  { config, database }: Pick<Dependencies, 'config' | 'database'>,
  now: Date,
): Promise<boolean> {
  const { salon, mediaDirectory } = config;
  const isSeeded = await database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('amberlane_seed'))`);
    const isFirstRun = (await transaction.$count(drivers, isSeedId(drivers.id))) === 0;
    if (isFirstRun && (await hasAnyRow(transaction))) return false;

    const context = { transaction, salon, now, today: getLocalDate(now, salon.timeZone) };
    if (isFirstRun) await seedAccounts(context);
    await seedActivity(context, isFirstRun);
    return true;
  });
  if (isSeeded) await writeMissingMedia(database, mediaDirectory);
  return isSeeded;
}
