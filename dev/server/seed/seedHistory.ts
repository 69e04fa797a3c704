import { getFirstRow } from '@amberlane/backend/src/config/database';
import { breakPeriods, dutySessions, trips, vehicles } from '@amberlane/backend/src/models/index';
import { addDays, countDaysBetween, getLocalDate } from '@amberlane/contracts';
import { eq, max } from 'drizzle-orm';
import { buildTrip, type NewTrip } from './buildTrip';
import { addMinutes, getSalonTime, type SeedContext, type SeededDriver } from './seedContext';
import { insertRoutineExpense } from './seedExpenses';
import { createSeedId } from './seedIds';

const HISTORY_DAY_COUNT = 62;
const PICKUP_HOURS = [8.5, 10.25, 11.5, 14, 15.25, 16.5];

export async function getOdometerKm({ transaction }: SeedContext, vehicleId: string): Promise<number> {
  return getFirstRow(await transaction.select().from(vehicles).where(eq(vehicles.id, vehicleId)))
    .lastOdometerKm;
}

function buildCompletedTrip(driverId: string, scheduledAt: Date, tripIndex: number): NewTrip {
  const startedAt = addMinutes(scheduledAt, tripIndex % 7);
  const finishedAt = addMinutes(startedAt, 18 + (tripIndex % 19));
  return { ...buildTrip(driverId, scheduledAt, tripIndex), status: 'completed', startedAt, finishedAt };
}

/** Remainders of `dayNumber` vary the figures from day to day, reproducibly. */
async function insertWorkday(
  context: SeedContext,
  { driverId, vehicleId }: SeededDriver,
  date: string,
  dayNumber: number,
): Promise<void> {
  const { transaction } = context;
  const sessionId = createSeedId();
  const pickupHours = PICKUP_HOURS.slice(0, 4 + (dayNumber % 3));
  const startOdometerKm = await getOdometerKm(context, vehicleId);
  const endOdometerKm = startOdometerKm + pickupHours.length * 16 + (dayNumber % 23);
  const endedAt = addMinutes(getSalonTime(context, date, Math.max(...pickupHours)), 55 + (dayNumber % 31));
  const breakStartedAt = addMinutes(getSalonTime(context, date, 12.5), dayNumber % 17);
  const breakEndedAt = addMinutes(breakStartedAt, 35 + (dayNumber % 29));

  await transaction.insert(dutySessions).values({
    id: sessionId,
    driverId,
    vehicleId,
    startOdometerKm,
    endOdometerKm,
    startedAt: addMinutes(getSalonTime(context, date, 7.5), dayNumber % 37),
    endedAt,
    driverEndedAt: endedAt,
    state: 'ended',
  });
  await transaction.update(vehicles).set({ lastOdometerKm: endOdometerKm }).where(eq(vehicles.id, vehicleId));
  await transaction
    .insert(breakPeriods)
    .values({ sessionId, startedAt: breakStartedAt, endedAt: breakEndedAt, driverEndedAt: breakEndedAt });
  await transaction
    .insert(trips)
    .values(
      pickupHours.map((hour, index) =>
        buildCompletedTrip(
          driverId,
          getSalonTime(context, date, hour),
          dayNumber * PICKUP_HOURS.length + index,
        ),
      ),
    );
  await insertRoutineExpense(context, { driverId, sessionId, billDate: date }, dayNumber);
}

/** Adds six workdays a week, from the day after the driver's latest session until yesterday. */
export async function seedHistory(context: SeedContext, driver: SeededDriver): Promise<void> {
  const [latestSession] = await context.transaction
    .select({ startedAt: max(dutySessions.startedAt) })
    .from(dutySessions)
    .where(eq(dutySessions.driverId, driver.driverId));
  const latestDate = getLocalDate(latestSession?.startedAt ?? 0, context.salon.timeZone);

  for (let date = addDays(context.today, -HISTORY_DAY_COUNT); date < context.today; date = addDays(date, 1)) {
    const dayNumber = countDaysBetween('2020-01-01', date) + driver.driverIndex * 2;
    const isDayOff = dayNumber % 7 === 0;
    if (date > latestDate && !isDayOff) await insertWorkday(context, driver, date, dayNumber);
  }
}
