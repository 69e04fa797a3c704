import { idSchema, type Page, timestampSchema } from '@amberlane/contracts';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createFieldError } from './serviceError';

/** Fills the id position in the sort key that precedes a first page. */
export const NIL_ID = '00000000-0000-0000-0000-000000000000';

// PostgreSQL rejects UTC offsets above 15:59, which ISO 8601 allows.
export const cursorTimestampSchema = timestampSchema.transform((value) => new Date(value).toISOString());

/** A cursor is the sort key of the last row on the previous page. */
export function parseCursor<SortKey>(sortKeySchema: z.ZodType<SortKey>, cursor: string): SortKey {
  const result = sortKeySchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(','));
  if (!result.success) throw createFieldError('cursor', 'Must be the nextCursor of an earlier page');
  return result.data;
}

export const timeSortKeySchema = z.tuple([cursorTimestampSchema, idSchema]);

/** The keyset condition of a list that is sorted by a time and an id. Undefined for the first page. */
export function isPastCursor(
  cursor: string | undefined,
  timeColumn: Column,
  idColumn: Column,
  direction: 'ascending' | 'descending',
): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = parseCursor(timeSortKeySchema, cursor);
  return sql`(${timeColumn}, ${idColumn}) ${direction === 'ascending' ? sql`>` : sql`<`} (${time}, ${id})`;
}

export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

interface PageOptions<Row, Item> {
  limit: number;
  getSortKey: (row: Row) => string[];
  toItem: (row: Row) => Item;
}

/** `rows` comes from a query for `limit + 1` rows: the extra row shows that a next page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  { limit, getSortKey, toItem }: PageOptions<Row, Item>,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow ? Buffer.from(getSortKey(lastRow).join(',')).toString('base64url') : null,
  };
}
