import { ERROR_MESSAGES, type ErrorCode, type Rejection } from '@amberlane/contracts';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { isTransientDatabaseError } from '../config/database';

type ErrorDetails = Partial<Omit<Rejection, 'code'>>;

/** An expected failure, which the client receives in an HTTP response or a socket acknowledgement. */
export class ServiceError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(details.message ?? ERROR_MESSAGES[code]);
    this.code = code;
    this.details = details;
  }

  toResponse(): Rejection {
    return { code: this.code, message: this.message, ...this.details };
  }
}

type ConstraintConflict = ErrorDetails & { code?: ErrorCode };

/** Constraints that valid input can violate, and that only the database can check without a race. */
const CONSTRAINT_CONFLICTS: Partial<Record<string, ConstraintConflict>> = {
  drivers_phone_unique: { field: 'phone', message: 'Another driver has this phone number.' },
  drivers_staff_id_unique: { field: 'staffId', message: 'Another driver has this staff ID.' },
  enrolment_photos_at_most_three: {
    field: 'file',
    message: 'A driver can have three photos. Remove one first.',
  },
  // A direct write by the office does not take the driver's row lock.
  trips_in_progress_unique: { code: 'trip_in_progress' },
  duty_sessions_open_driver_unique: { code: 'already_on_duty' },
  duty_sessions_open_vehicle_unique: { code: 'vehicle_in_use', field: 'qrCode' },
  break_periods_open_unique: { code: 'on_break' },
};

function findConstraintConflict(error: unknown): ConstraintConflict | undefined {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError && cause.constraint
    ? CONSTRAINT_CONFLICTS[cause.constraint]
    : undefined;
}

/** Logs an unexpected `error` and replaces it with one that reveals no internals. */
export function toServiceError(error: unknown, logger: Logger): ServiceError {
  if (error instanceof ServiceError) return error;
  const conflict = findConstraintConflict(error);
  if (conflict) return new ServiceError(conflict.code ?? 'conflict', conflict);
  logger.error({ error }, 'Unexpected error');
  return new ServiceError(isTransientDatabaseError(error) ? 'service_unavailable' : 'internal_error');
}

export function createFieldError(field: string, reason: string): ServiceError {
  return new ServiceError('invalid_request', { field, message: `${field}: ${reason}` });
}

export function createConflictError(message: string, field?: string): ServiceError {
  return new ServiceError('conflict', { field, message });
}

/** For a client-generated id that is already the key of an unrelated row. */
export function createIdConflictError(field: string): ServiceError {
  return createFieldError(field, 'Already identifies another record');
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createFieldError(issue?.path.join('.') || 'body', issue?.message ?? ERROR_MESSAGES.invalid_request);
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ServiceError('not_found');
  return value;
}
