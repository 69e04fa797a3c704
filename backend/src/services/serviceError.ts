import { ERROR_MESSAGES, type ErrorCode, type Rejection } from '@amberlane/contracts';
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

/** Logs an unexpected `error` and replaces it with one that reveals no internals. */
export function toServiceError(error: unknown, logger: Logger): ServiceError {
  if (error instanceof ServiceError) return error;
  logger.error({ error }, 'Unexpected error');
  return new ServiceError(isTransientDatabaseError(error) ? 'service_unavailable' : 'internal_error');
}

export function createFieldError(field: string, reason: string): ServiceError {
  return new ServiceError('invalid_request', { field, message: `${field}: ${reason}` });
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
