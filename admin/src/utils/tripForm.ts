import { dateSchema, formatTime, getLocalDate, toLocalMoment } from '@amberlane/contracts';
import {
  type AdminTrip,
  type CreateTripRequest,
  tripDetailsSchema,
  type TripStop,
  tripStopSchema,
} from '@amberlane/contracts/admin';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { dateInputSchema, driverInputSchema } from './inputSchemas';
import { formatCoordinates, parsePosition } from './positions';

export const STOP_LABELS = { pickup: 'Pickup', drop: 'Drop' };
export type StopName = keyof typeof STOP_LABELS;
export const STOP_NAMES: StopName[] = ['pickup', 'drop'];

const positionInputSchema = z.string().transform((text, context) => {
  const position = parsePosition(text);
  if ('coordinates' in position) return position.coordinates;
  context.addIssue({ code: 'custom', message: position.errorMessage });
  return z.NEVER;
});

const stopInputSchema = tripStopSchema
  .pick({ address: true, area: true })
  .extend({ position: positionInputSchema })
  .transform(({ position, ...names }) => ({ ...names, ...position }));

const tripInputSchema = tripDetailsSchema.omit({ scheduledAt: true }).extend({
  passengerCount: z.string().transform(Number).pipe(tripDetailsSchema.shape.passengerCount),
  pickup: stopInputSchema,
  drop: stopInputSchema,
  date: dateInputSchema,
  time: z.iso.time('Enter the time'),
  driverId: driverInputSchema,
});
export type TripInput = z.input<typeof tripInputSchema>;
export type TripForm = UseFormReturn<TripInput, unknown, CreateTripRequest>;

/** Makes `setValue` count as typed input, and shows the field's error at once. */
export const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Returns null for incomplete input, and for a time that a daylight saving change skips. */
export function toTimestamp(date: string, time: string, timeZone: string): string | null {
  if (!dateSchema.safeParse(date).success || time === '') return null;
  const timestamp = toLocalMoment(`${date}T${time}`, timeZone).toISOString();
  return formatTime(timestamp, timeZone) === time ? timestamp : null;
}

export function createTripFormSchema(timeZone: string): z.ZodType<CreateTripRequest, TripInput> {
  return tripInputSchema.transform(({ date, time, ...trip }, context) => {
    const scheduledAt = toTimestamp(date, time, timeZone);
    if (scheduledAt) return { ...trip, scheduledAt };
    context.addIssue({ code: 'custom', path: ['time'], message: 'The clocks skip this time on that day' });
    return z.NEVER;
  });
}

export function toStopInput(stop: TripStop): TripInput[StopName] {
  return { address: stop.address, area: stop.area, position: formatCoordinates(stop) };
}

export function createEmptyTripInput(date: string): TripInput {
  const stop = { address: '', area: '', position: '' };
  return {
    passengerName: '',
    passengerType: 'customer',
    passengerCount: '1',
    pickup: stop,
    drop: stop,
    date,
    time: '',
    driverId: '',
    notes: '',
  };
}

/** Copies everything except the pickup time. */
export function createRepeatTripInput(trip: AdminTrip, date: string): TripInput {
  const { passengerName, passengerType, driverId, notes } = trip;
  return {
    passengerName,
    passengerType,
    passengerCount: String(trip.passengerCount),
    pickup: toStopInput(trip.pickup),
    drop: toStopInput(trip.drop),
    date,
    time: '',
    driverId,
    notes,
  };
}

export function toTripInput(trip: AdminTrip, timeZone: string): TripInput {
  const date = getLocalDate(trip.scheduledAt, timeZone);
  return { ...createRepeatTripInput(trip, date), time: formatTime(trip.scheduledAt, timeZone) };
}

export function createReturnTripInput(trip: AdminTrip, timeZone: string): TripInput {
  const input = toTripInput(trip, timeZone);
  return { ...input, pickup: input.drop, drop: input.pickup, time: '' };
}
