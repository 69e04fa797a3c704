import { z } from 'zod';
import { dateSchema, idSchema, monthSchema } from './common';
import { countDaysBetween } from './time';

export const DOCUMENT_WARNING_DAYS = 30;

export const driverSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  phone: z.string(),
  staffId: z.string(),
  photoUrl: z.string().nullable(),
  employmentStart: dateSchema,
  role: z.string(),
  active: z.boolean(),
  assignedVehicleIds: z.array(idSchema),
});
export type Driver = z.infer<typeof driverSchema>;

export const DOCUMENT_TYPES = ['license', 'id', 'visa', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  license: 'Driving licence',
  id: 'Identity card',
  visa: 'Visa',
  other: 'Document',
};

export const documentSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  number: z.string(),
  expiry: z.iso.date(),
});
export type DriverDocument = z.infer<typeof documentSchema>;

export const vehicleSchema = z.object({
  id: idSchema,
  qrCode: z.string(),
  plate: z.string(),
  make: z.string(),
  model: z.string(),
  lastOdometerKm: z.number(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const salonSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  country: z.string(),
  officePhone: z.string(),
});
export type Salon = z.infer<typeof salonSchema>;

export const profileSchema = z.object({
  driver: driverSchema,
  documents: z.array(documentSchema),
  vehicles: z.array(vehicleSchema),
  salon: salonSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const statsQuerySchema = z.object({ month: monthSchema });

export const monthlyStatsSchema = z.object({
  month: monthSchema,
  dutyDays: z.number(),
  trips: z.number(),
  km: z.number(),
  hours: z.number(),
});
export type MonthlyStats = z.infer<typeof monthlyStatsSchema>;

export interface DocumentValidity {
  status: 'valid' | 'expiring' | 'expired';
  remainingDayCount: number;
}

/** A document is still valid on its `expiry` date. */
export function getDocumentValidity(expiry: string, today: string): DocumentValidity {
  const remainingDayCount = countDaysBetween(today, expiry);
  if (remainingDayCount < 0) return { status: 'expired', remainingDayCount };
  return { status: remainingDayCount <= DOCUMENT_WARNING_DAYS ? 'expiring' : 'valid', remainingDayCount };
}
