import { countDaysBetween, type Instant, MINUTE_MS, toCalendarMoment, toLocalMoment } from './time';

/** Inserts thousands separators: 48210 becomes "48,210" and "1250.00" becomes "1,250.00". */
export function formatNumber(value: number | string): string {
  return String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Rounds a monthly figure to at most one decimal place. */
export function formatFigure(value: number): string {
  return formatNumber(Number(value.toFixed(1)));
}

export function formatKilometres(distanceKm: number): string {
  return `${formatNumber(distanceKm)} km`;
}

export function formatMoney(amount: string, currency: string): string {
  return `${currency} ${formatNumber(amount)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "12 min" below one hour and "7h 05m" from one hour on. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)}h ${String(minuteCount % 60).padStart(2, '0')}m`;
}

/** Returns minutes and seconds, such as "0:08". */
export function formatClipDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function formatTime(instant: Instant, timeZone: string): string {
  return toLocalMoment(instant, timeZone).format('HH:mm');
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return toLocalMoment(instant, timeZone).format('D MMM YYYY, HH:mm');
}

export function formatDate(date: string): string {
  return toCalendarMoment(date).format('D MMM YYYY');
}

export function formatWeekdayDate(date: string): string {
  return toCalendarMoment(date).format('ddd D MMM');
}

export function formatMonth(month: string): string {
  return toCalendarMoment(month).format('MMMM YYYY');
}

/** Returns "Today", "Tomorrow", "Yesterday", or a date such as "Mon 11 Jan". */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  return formatWeekdayDate(date);
}

/** Returns the end of a sentence that starts with a document's name. */
export function formatExpiry(remainingDayCount: number): string {
  if (remainingDayCount < 0) return 'has expired';
  return remainingDayCount === 0 ? 'expires today' : `expires in ${formatCount(remainingDayCount, 'day')}`;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/, 1).join('');
}

/** Returns the first letters of the first and last word of `fullName`. */
export function getInitials(fullName: string): string {
  const letters = fullName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
