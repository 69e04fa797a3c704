import type { Queryable } from '@amberlane/backend/src/config/database';
import { getDayRange, MINUTE_MS, type Salon } from '@amberlane/contracts';

export interface SeedContext {
  transaction: Queryable;
  salon: Salon;
  now: Date;
  today: string;
}

export interface SeededDriver {
  driverId: string;
  vehicleId: string;
  /** Varies the generated values between drivers. */
  driverIndex: number;
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

/** `hour` may be fractional: 7.5 is 07:30 in the salon's time zone. */
export function getSalonTime({ salon }: SeedContext, date: string, hour: number): Date {
  return addMinutes(getDayRange(date, salon.timeZone).start, hour * 60);
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Items extends readonly [unknown, ...unknown[]]>(
  items: Items,
  index: number,
): Items[number] {
  return items[index % items.length] ?? items[0];
}
