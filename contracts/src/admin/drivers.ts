import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { dateSchema, idSchema } from '../common';
import { DOCUMENT_TYPES, type Driver, type DriverDocument } from '../profile';
import { createRequiredTextSchema } from './fields';
import { overrideRequestSchema } from './overrides';

export const MAX_ENROLMENT_PHOTO_COUNT = 3;
export const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores every byte after this many.
const MAX_PASSWORD_BYTES = 72;

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine((password) => utf8ToBytes(password).length <= MAX_PASSWORD_BYTES, 'Use a shorter password');

export const driverDetailsSchema = z.object({
  fullName: createRequiredTextSchema(100, 'Enter the full name'),
  phone: createRequiredTextSchema(40, 'Enter the phone number'),
  staffId: createRequiredTextSchema(40, 'Enter the staff ID'),
  role: createRequiredTextSchema(60, 'Enter the role'),
  employmentStart: dateSchema,
  assignedVehicleIds: z.array(idSchema).max(200),
});
export type DriverDetails = z.infer<typeof driverDetailsSchema>;

export const createDriverRequestSchema = driverDetailsSchema.extend({ password: passwordSchema });
export type CreateDriverRequest = z.infer<typeof createDriverRequestSchema>;

export const resetPasswordRequestSchema = overrideRequestSchema.extend({ password: passwordSchema });
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const documentDetailsSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  number: createRequiredTextSchema(60, 'Enter the number'),
  expiry: dateSchema,
});
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

export interface EnrolmentPhoto {
  id: string;
  url: string;
}

export interface AdminDriver extends Driver {
  documents: DriverDocument[];
  enrolmentPhotos: EnrolmentPhoto[];
}
