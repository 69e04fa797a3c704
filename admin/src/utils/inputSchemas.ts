import { dateSchema, formatKilometres, MAX_ODOMETER_KM, normalizeDigits } from '@amberlane/contracts';
import { z } from 'zod';

export const dateInputSchema = z.iso.date('Enter a full date').pipe(dateSchema);

export const driverInputSchema = z.string().min(1, 'Choose a driver');

/** Accepts "48210", "48,210" and "48 210 km". A full stop could be a decimal point, so it is refused. */
export const odometerInputSchema = z
  .string()
  .overwrite((text) =>
    normalizeDigits(text)
      .replace(/km\s*$/i, '')
      .trim(),
  )
  .min(1, 'Enter the reading')
  .regex(/^(\d+|\d{1,3}([,\s]\d{3})+)$/, 'Use whole kilometres, like 48210')
  .transform((text) => Number(text.replace(/\D/g, '')))
  .refine((readingKm) => readingKm <= MAX_ODOMETER_KM, `Enter at most ${formatKilometres(MAX_ODOMETER_KM)}`);

export const optionalOdometerInputSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(odometerInputSchema.nullable());
