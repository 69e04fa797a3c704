import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/**
 * Logs an allowlist of properties. Errors carry secrets elsewhere: Drizzle puts the bind parameters in its
 * message, PostgreSQL puts the failing row in `detail`, and pg attaches the client with its credentials.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...serializeError(error.cause) };
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack }: NodeJS.ErrnoException = error;
  return { name, message, code, stack };
}

/** Writes JSON lines, by default to stdout. Pass an exception as `{ error }`. */
export function createLogger(level: LevelWithSilent = 'info', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
