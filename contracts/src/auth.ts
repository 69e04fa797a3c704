import { z } from 'zod';
import { createTextSchema } from './common';
import { driverSchema, salonSchema } from './profile';

export const loginRequestSchema = z.object({
  identifier: createTextSchema(100).min(1, 'Enter your phone number or staff ID'),
  password: z.string().min(1, 'Enter your password').max(200, 'Use at most 200 characters'),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginResponseSchema = z.object({ token: z.string(), driver: driverSchema, salon: salonSchema });
export type LoginResponse = z.infer<typeof loginResponseSchema>;

/** Every API response carries the server's clock in this header, as epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
