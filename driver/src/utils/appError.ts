import { ERROR_MESSAGES, type ErrorCode, type Rejection } from '@amberlane/contracts';

/**
 * - `connection`: no response came from our API, which includes a captive portal's page.
 * - `timeout`: the response did not arrive in time.
 * - `unavailable`: status 429 or 5xx.
 * - `unauthorized`: status 401.
 * - `rejected`: a rule refused the action, on the phone or on the server.
 */
export type AppErrorKind = 'connection' | 'timeout' | 'unavailable' | 'unauthorized' | 'rejected';

/** An error whose `message` is written for the driver. */
export class AppError extends Error {
  readonly kind: AppErrorKind;
  readonly rejection: Rejection | undefined;

  constructor(kind: AppErrorKind, message: string, rejection?: Rejection) {
    super(message);
    this.kind = kind;
    this.rejection = rejection;
  }
}

export function createConnectionError(): AppError {
  return new AppError('connection', 'Connection needed');
}

export function createRuleError(code: ErrorCode): AppError {
  const message = ERROR_MESSAGES[code];
  return new AppError('rejected', message, { code, message });
}

/** Throws when a validation rule returned an error code. */
export function assertValid(code: ErrorCode | null): void {
  if (code !== null) throw createRuleError(code);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof AppError && (error.kind === 'connection' || error.kind === 'timeout');
}

/** Returns the details of a final refusal, or undefined when the same request may succeed later. */
export function getRejection(error: unknown): Rejection | undefined {
  return error instanceof AppError && error.kind === 'rejected' ? error.rejection : undefined;
}

/** A `catch` handler that turns `not_found` into null and rethrows every other error. */
export function ignoreNotFound(error: unknown): null {
  if (getRejection(error)?.code === 'not_found') return null;
  throw error;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? error.message : 'Something went wrong on this phone. Try again.';
}
