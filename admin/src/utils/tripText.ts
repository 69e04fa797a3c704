import {
  formatTime,
  formatWeekdayDate,
  getAreaName,
  getFirstName,
  getLocalDate,
  type Salon,
} from '@amberlane/contracts';
import type { AdminTrip, TripStop } from '@amberlane/contracts/admin';

export function getStopArea({ area, address }: TripStop): string {
  return getAreaName(area, address);
}

export function formatRoute({ pickup, drop }: AdminTrip): string {
  // The left-to-right mark keeps two Arabic names from swapping sides around the arrow.
  return `${getStopArea(pickup)} \u200E→ ${getStopArea(drop)}`;
}

/** The date is absolute, because the passenger may read the message on another day. */
export function formatPassengerMessage(trip: AdminTrip, { name, timeZone, officePhone }: Salon): string {
  const date = formatWeekdayDate(getLocalDate(trip.scheduledAt, timeZone));
  const time = formatTime(trip.scheduledAt, timeZone);
  return [
    `Hello ${getFirstName(trip.passengerName)}, ${getFirstName(trip.driverName)} from ${name} will pick you up on ${date} at ${time}.`,
    `Pickup: ${trip.pickup.address}`,
    `When you get in, give the driver the code ${trip.startCode}.`,
    `When you arrive, give the code ${trip.finishCode}.`,
    `Questions? Call ${officePhone}.`,
  ].join('\n');
}
