import { trips } from '@amberlane/backend/src/models/index';
import { addDays, getDayRange, MINUTE_MS } from '@amberlane/contracts';
import { and, eq, gte, lt } from 'drizzle-orm';
import { buildTrip, type NewTrip } from './buildTrip';
import { addMinutes, getSalonTime, type SeedContext, type SeededDriver } from './seedContext';
import { isSeedId } from './seedIds';

const OPENING_HOUR = 8.5;
const PICKUP_OFFSETS_MIN = [35, 125, 190, 260, 350];
const SCHEDULE_LENGTH_MIN = 380;
const PICKUP_STEP_MS = 5 * MINUTE_MS;
const MAX_OVERDUE_MIN = 30;
const CANCELLED_TRIP_INDEX = 2;
const UPCOMING_DAY_COUNT = 3;
const UPCOMING_TRIP_COUNT = 2;

/** Late in the day the intervals shrink, so that every pickup is still on `date`. */
function getPickupTimes(context: SeedContext, date: string): Date[] {
  const startMs = Math.max(context.now.getTime(), getSalonTime(context, date, OPENING_HOUR).getTime());
  const remainingMs = getSalonTime(context, date, 24).getTime() - startMs;
  const scaledMinuteMs = Math.min(MINUTE_MS, remainingMs / SCHEDULE_LENGTH_MIN);
  return PICKUP_OFFSETS_MIN.map((offsetMin) => {
    const pickupMs = startMs + offsetMin * scaledMinuteMs;
    return new Date(Math.floor(pickupMs / PICKUP_STEP_MS) * PICKUP_STEP_MS);
  });
}

async function scheduleEmptyDay(
  context: SeedContext,
  { driverId, driverIndex }: SeededDriver,
  dayOffset: number,
  tripCount: number,
): Promise<void> {
  const { transaction, salon, today } = context;
  const date = addDays(today, dayOffset);
  const { start, end } = getDayRange(date, salon.timeZone);
  const assignedCount = await transaction.$count(
    trips,
    and(
      eq(trips.driverId, driverId),
      eq(trips.status, 'assigned'),
      gte(trips.scheduledAt, start),
      lt(trips.scheduledAt, end),
    ),
  );
  if (assignedCount > 0 || tripCount === 0) return;

  const firstTripIndex = driverIndex * 6 + dayOffset * 8;
  const newTrips = getPickupTimes(context, date).map((scheduledAt, index): NewTrip => ({
    ...buildTrip(driverId, scheduledAt, firstTripIndex + index),
    status: index === CANCELLED_TRIP_INDEX ? 'cancelled' : 'assigned',
  }));
  await transaction.insert(trips).values(newTrips.slice(0, tripCount));
}

/** Removes overdue seeded trips, then fills today and the next days where no assigned trip remains. */
export async function seedSchedule(
  context: SeedContext,
  driver: SeededDriver,
  todayTripCount: number,
): Promise<void> {
  await context.transaction
    .delete(trips)
    .where(
      and(
        isSeedId(trips.id),
        eq(trips.driverId, driver.driverId),
        eq(trips.status, 'assigned'),
        lt(trips.scheduledAt, addMinutes(context.now, -MAX_OVERDUE_MIN)),
      ),
    );
  await scheduleEmptyDay(context, driver, 0, todayTripCount);
  for (let dayOffset = 1; dayOffset <= UPCOMING_DAY_COUNT; dayOffset += 1) {
    await scheduleEmptyDay(context, driver, dayOffset, UPCOMING_TRIP_COUNT);
  }
}
