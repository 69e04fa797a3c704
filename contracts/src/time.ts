import type { Moment } from 'moment-timezone';
import moment from 'moment';
// Registers moment.tz. Hermes on iOS has rejected valid time zones, so Intl is not an option.
import 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MONTH_FORMAT = 'YYYY-MM';

/** An ISO 8601 timestamp, a Date, or epoch milliseconds. */
export type Instant = string | Date | number;

/** A half-open interval: `start` is included and `end` is not. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

export function toLocalMoment(instant: Instant, timeZone: string): Moment {
  return moment.tz(instant, timeZone);
}

/** Parses a YYYY-MM-DD date or YYYY-MM month for calendar arithmetic and formatting, without a zone. */
export function toCalendarMoment(dateOrMonth: string): Moment {
  return moment.utc(dateOrMonth);
}

export function getLocalDate(instant: Instant, timeZone: string): string {
  return toLocalMoment(instant, timeZone).format(DATE_FORMAT);
}

export function getLocalMonth(instant: Instant, timeZone: string): string {
  return toLocalMoment(instant, timeZone).format(MONTH_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarMoment(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return toCalendarMoment(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toCalendarMoment(endDate).diff(toCalendarMoment(startDate), 'days');
}

export function getDayRange(date: string, timeZone: string): TimeRange {
  return { start: moment.tz(date, timeZone).toDate(), end: moment.tz(addDays(date, 1), timeZone).toDate() };
}

export function getMonthRange(month: string, timeZone: string): TimeRange {
  return {
    start: moment.tz(month, timeZone).toDate(),
    end: moment.tz(addMonths(month, 1), timeZone).toDate(),
  };
}
