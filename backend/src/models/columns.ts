import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through Date and page cursors. */
export function createInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

// The conditions below inline their constants, because DDL takes no bind parameters.

export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

export function isInRange(column: SQLWrapper, minimum: number, maximum: number): SQL {
  return sql`${column} between ${minimum} and ${maximum}`.inlineParams();
}

export function isPosition(latitude: SQLWrapper, longitude: SQLWrapper): SQL {
  return sql`${isInRange(latitude, -90, 90)} and ${isInRange(longitude, -180, 180)}`;
}
