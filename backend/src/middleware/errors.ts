import type { ErrorCode } from '@amberlane/contracts';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createFieldError, ServiceError, toServiceError } from '../services/serviceError';

/** The status of every code that HTTP_STATUSES omits: those report an invalid value. */
const DEFAULT_HTTP_STATUS = 422;

const HTTP_STATUSES: Partial<Record<ErrorCode, number>> = {
  unauthorized: 401,
  invalid_credentials: 401,

  forbidden: 403,
  account_inactive: 403,
  vehicle_not_assigned: 403,
  not_on_duty: 403,

  not_found: 404,
  vehicle_unknown: 404,

  vehicle_in_use: 409,
  face_check_locked: 409,
  already_on_duty: 409,
  still_on_duty: 409,
  on_break: 409,
  not_on_break: 409,
  session_ended: 409,
  trip_in_progress: 409,
  trip_cancelled: 409,
  trip_completed: 409,
  trip_already_started: 409,
  trip_not_started: 409,
  trip_locked: 409,
  expense_reviewed: 409,
  expense_edited: 409,
  conflict: 409,

  payload_too_large: 413,
  image_too_large: 413,

  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** A client error from Express itself: its router, JSON parser or file sender. */
const httpErrorSchema = z.object({ status: z.int().min(400).max(499), type: z.string().optional() });

// The original message is dropped, because it can quote the request body or a file path.
function convertHttpError({ status, type }: z.infer<typeof httpErrorSchema>): ServiceError {
  if (status === 404) return new ServiceError('not_found');
  if (status === 413) return new ServiceError('payload_too_large');
  if (type === 'entity.parse.failed') return createFieldError('body', 'Must be a JSON object');
  return new ServiceError('invalid_request');
}

export function rejectUnknownRoute(): never {
  throw new ServiceError('not_found');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const requestLogger = logger.child({
      method: request.method,
      path: request.path,
      accountId: response.locals.account?.id,
    });
    const httpError = httpErrorSchema.safeParse(error).data;
    const serviceError = httpError ? convertHttpError(httpError) : toServiceError(error, requestLogger);
    const status = httpError?.status ?? HTTP_STATUSES[serviceError.code] ?? DEFAULT_HTTP_STATUS;
    requestLogger.info(
      { status, errorCode: serviceError.code, field: serviceError.details.field },
      'Request failed',
    );
    // A failed download has already set the file's Content-Type and Cache-Control.
    response.status(status).type('json').set('Cache-Control', 'no-store').json(serviceError.toResponse());
  };
}
